import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import type { Position } from '../../services/LocationService';
import { formatCalendarDate } from '../../utils/calendarDate';
import { findCountryCode } from '../../utils/countryLookup';
import { HOUR_MS } from '../../utils/time';
import { selectSavedCountryCodes } from '../slices/countriesSlice';
import { selectLastKnownPosition } from '../slices/positionSlice';
import type { RootState } from '../types';
import { selectCurrentStay, selectStays } from './staySelectors';

const MAX_POSITION_AGE_MS = HOUR_MS;
/** Admits the approximate position that both platforms offer, which is accurate to about 20 km. */
const MAX_POSITION_ACCURACY_M = 25_000;

export interface CurrentCountry {
  countryCode: string;
  source: 'position' | 'stay';
}

function isPositionUsable(
  { recordedAt, accuracyM }: Position,
  now: number,
): boolean {
  return (
    Math.abs(now - recordedAt) < MAX_POSITION_AGE_MS &&
    accuracyM <= MAX_POSITION_ACCURACY_M
  );
}

const findPositionCountryCode = lruMemoize(findCountryCode);

const createCurrentCountry = lruMemoize(
  (countryCode: string, source: CurrentCountry['source']): CurrentCountry => ({
    countryCode,
    source,
  }),
  // Callers pass different times, so both sources can be in use at once.
  { maxSize: 2 },
);

/** The country of a usable recent fix, else of the current stay. Equal results are identical. */
export function selectCurrentCountry(
  state: RootState,
  now: number,
): CurrentCountry | null {
  const position = selectLastKnownPosition(state);
  const positionCountryCode =
    position && isPositionUsable(position, now)
      ? findPositionCountryCode(position)
      : null;
  if (positionCountryCode) {
    return createCurrentCountry(positionCountryCode, 'position');
  }
  const stay = selectCurrentStay(state, now);
  return stay ? createCurrentCountry(stay.countryCode, 'stay') : null;
}

/** The current and upcoming stays at time `now`, earliest start first. */
export const selectUnfinishedStays = createSelector(
  [selectStays, (_state: RootState, now: number) => formatCalendarDate(now)],
  (stays, today) =>
    stays
      .filter(stay => stay.endDate >= today)
      .sort((first, second) => first.startDate.localeCompare(second.startDate)),
);

/** The current, stay and saved countries, most urgent first. They are downloaded and never evicted. */
export const selectPinnedCountryCodes = createSelector(
  [selectCurrentCountry, selectUnfinishedStays, selectSavedCountryCodes],
  (currentCountry, stays, savedCountryCodes) => [
    ...new Set([
      ...(currentCountry ? [currentCountry.countryCode] : []),
      ...stays.map(stay => stay.countryCode),
      ...savedCountryCodes,
    ]),
  ],
);
