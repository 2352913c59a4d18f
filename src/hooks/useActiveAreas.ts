import { shallowEqual } from 'react-redux';
import type { AreaRead } from '../api/generatedApi';
import { useAppSelector } from '../store/hooks';
import { selectCountryAreas } from '../store/selectors/contentSelectors';
import { getAreaShape, isAreaExpired } from '../utils/areaGeometry';
import { useServerTime } from './useServerTime';

/** The loaded areas of the country that are well-formed and have not expired. Sends no request. */
export function useActiveAreas(countryCode: string | undefined): AreaRead[] {
  const now = useServerTime();
  return useAppSelector(
    state =>
      (selectCountryAreas(state, countryCode) ?? []).filter(
        area => !isAreaExpired(area, now) && getAreaShape(area) !== null,
      ),
    shallowEqual,
  );
}
