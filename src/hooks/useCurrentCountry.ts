import { useMemo } from 'react';
import { useAppSelector } from '../store/hooks';
import { selectCurrentStay } from '../store/selectors/staySelectors';
import { selectLastKnownPosition } from '../store/slices/positionSlice';
import { findCountryCode } from '../utils/countryLookup';
import { HOUR_MS } from '../utils/time';
import { useCurrentTime } from './useCurrentTime';

export interface CurrentCountry {
  countryCode: string;
  source: 'position' | 'stay';
}

export function useCurrentCountry(): CurrentCountry | null {
  const now = useCurrentTime();
  const position = useAppSelector(selectLastKnownPosition);
  const stay = useAppSelector(state => selectCurrentStay(state, now));
  const recentPosition =
    position && now - position.recordedAt < HOUR_MS ? position : null;

  return useMemo(() => {
    const countryCode = recentPosition && findCountryCode(recentPosition);
    if (countryCode) {
      return { countryCode, source: 'position' };
    }
    return stay ? { countryCode: stay.countryCode, source: 'stay' } : null;
  }, [recentPosition, stay]);
}
