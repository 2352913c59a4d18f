import type { TFunction } from 'i18next';
import { isRiskLevel } from '../../theme/riskLevels';

/** "Risk level 4 of 5, High" */
export function formatRiskLabel(t: TFunction, level: number): string {
  return isRiskLevel(level)
    ? t('common.risk.label', { level, name: t(`common.risk.level${level}`) })
    : t('common.risk.notAssessed');
}
