import type { TFunction } from 'i18next';
import type { AreaRead, CountrySummary } from '../api/generatedApi';
import type { Position } from '../services/LocationService';
import { isRiskLevel } from '../theme/riskLevels';
import { isPositionApproximate } from './distanceOrigin';
import { formatServiceLabel } from './emergencyServices';

/** An approximate `position` does not prove that the traveller is inside `area`. */
export function formatAreaTitle(
  t: TFunction,
  area: AreaRead,
  position: Position,
): string {
  const certainty = isPositionApproximate(position)
    ? 'possiblyInside'
    : 'inside';
  return t(`extras.area.${certainty}.${area.level === 5 ? 'extreme' : 'high'}`);
}

export function formatRiskLevel(t: TFunction, level: number | null): string {
  return isRiskLevel(level)
    ? t('common.risk.label', { level, name: t(`common.risk.level${level}`) })
    : t('common.risk.notAssessed');
}

/** "Police, Ambulance: 999 · Fire: 112" */
export function formatEmergencyNumbers(
  t: TFunction,
  { emergencyNumbers }: CountrySummary,
): string {
  const labelsByNumber = new Map<string, string[]>();
  for (const { label, number } of emergencyNumbers) {
    labelsByNumber.set(number, [
      ...(labelsByNumber.get(number) ?? []),
      formatServiceLabel(t, label),
    ]);
  }
  return [...labelsByNumber]
    .map(([number, labels]) => `${labels.join(', ')}: ${number}`)
    .join(' · ');
}
