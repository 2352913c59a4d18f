import type { ColorName } from './colors';

export const RISK_LEVELS = [1, 2, 3, 4, 5] as const;

export type RiskLevel = (typeof RISK_LEVELS)[number];

/** The same on badges and map areas, in both themes. */
export const RISK_COLORS: Record<RiskLevel, { fill: string; text: ColorName }> =
  {
    1: { fill: '#15803D', text: 'onFill' },
    2: { fill: '#FACC15', text: 'onLightFill' },
    3: { fill: '#F97316', text: 'onLightFill' },
    4: { fill: '#DC2626', text: 'onFill' },
    5: { fill: '#86198F', text: 'onFill' },
  };

export function isRiskLevel(
  level: number | null | undefined,
): level is RiskLevel {
  return RISK_LEVELS.some(riskLevel => riskLevel === level);
}
