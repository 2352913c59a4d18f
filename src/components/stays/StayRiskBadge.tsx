import type { ReactElement } from 'react';
import { useAppSelector } from '../../store/hooks';
import { selectCountrySummary } from '../../store/slices/countriesSlice';
import { RiskBadge } from '../common/RiskBadge';

interface StayRiskBadgeProps {
  countryCode: string;
}

/** Renders nothing until the country list is loaded, because the level is unknown until then. */
export function StayRiskBadge({
  countryCode,
}: StayRiskBadgeProps): ReactElement | null {
  const summary = useAppSelector(state =>
    selectCountrySummary(state, countryCode),
  );
  return summary ? <RiskBadge level={summary.level} /> : null;
}
