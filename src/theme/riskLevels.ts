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

/** Lighter tints of RISK_COLORS, each with a contrast of at least 3 on the navy header. */
export const RISK_SCALE_COLORS: Record<RiskLevel, string> = {
  1: '#4ADE80',
  2: '#FACC15',
  3: '#F97316',
  4: '#FF6B6B',
  5: '#E879F9',
};

export function isRiskLevel(
  level: number | null | undefined,
): level is RiskLevel {
  return RISK_LEVELS.some(riskLevel => riskLevel === level);
}
