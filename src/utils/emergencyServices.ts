import type { TFunction } from 'i18next';

const KNOWN_SERVICES = ['police', 'ambulance', 'fire', 'emergency'] as const;

export type KnownService = (typeof KNOWN_SERVICES)[number];

/** Operators write the `label` of an emergency number as free text. */
export function findKnownService(label: string): KnownService | undefined {
  return KNOWN_SERVICES.find(service => service === label.toLowerCase());
}

/** Translates the `label` of a known service, and returns any other label unchanged. */
export function formatServiceLabel(t: TFunction, label: string): string {
  const service = findKnownService(label);
  return service ? t(`destinations.numbers.${service}`) : label;
}
