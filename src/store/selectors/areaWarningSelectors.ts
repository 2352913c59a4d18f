import { lruMemoize } from '@reduxjs/toolkit';
import type { AreaRead } from '../../api/generatedApi';
import type { Position } from '../../services/LocationService';
import { isAreaExpired, isPointInArea } from '../../utils/areaGeometry';
import { DAY_MS, HOUR_MS } from '../../utils/time';
import { selectClockOffsetMs } from '../slices/deviceSlice';
import { selectLastKnownPosition } from '../slices/positionSlice';
import { selectHasFeature } from '../slices/sessionSlice';
import type { RootState } from '../types';
import { selectCountryAreas } from './contentSelectors';
import { selectCurrentCountry } from './countrySelectors';
import { selectCurrentStay } from './staySelectors';

const MIN_WARNING_LEVEL = 4;
const MAX_POSITION_AGE_MS = HOUR_MS;

/** The fix that warnings are based on. It is null when it is stale or the feature is off. */
export function selectWarningPosition(
  state: RootState,
  now: number,
): Position | null {
  const position = selectLastKnownPosition(state);
  const isRecent =
    position && Math.abs(now - position.recordedAt) < MAX_POSITION_AGE_MS;
  return isRecent && selectHasFeature(state, 'area_warnings') ? position : null;
}

/** The stay's country counts too, because the country lookup is imprecise near a border. */
export function selectWarningCountryCodes(
  state: RootState,
  now: number,
): string[] {
  const countryCodes = new Set([
    selectCurrentCountry(state, now)?.countryCode,
    selectCurrentStay(state, now)?.countryCode,
  ]);
  return [...countryCodes].filter(code => code !== undefined);
}

const findWarningAreas = lruMemoize(
  (position: Position, areas: AreaRead[] = []) =>
    areas.filter(
      area => area.level >= MIN_WARNING_LEVEL && isPointInArea(position, area),
    ),
  { maxSize: 2 },
);

/** The level 4 and 5 areas that the traveller is in, highest level first. */
export function selectCurrentWarningAreas(
  state: RootState,
  now: number,
): AreaRead[] {
  const position = selectWarningPosition(state, now);
  if (!position) {
    return [];
  }
  return selectWarningCountryCodes(state, now)
    .flatMap(code =>
      findWarningAreas(position, selectCountryAreas(state, code)),
    )
    .filter(area => !isAreaExpired(area, now + selectClockOffsetMs(state)))
    .sort((first, second) => second.level - first.level);
}

/** The country in which the traveller arrived within the last day and still is. */
export function selectArrivalCountryCode(
  state: RootState,
  now: number,
): string | undefined {
  const { arrival } = state.areaWarnings;
  const isCurrent =
    arrival !== null &&
    selectHasFeature(state, 'area_warnings') &&
    now - arrival.arrivedAt < DAY_MS &&
    arrival.countryCode === selectCurrentCountry(state, now)?.countryCode;
  return isCurrent ? arrival.countryCode : undefined;
}
