import { useAppSelector } from '../store/hooks';
import {
  selectCurrentCountry,
  type CurrentCountry,
} from '../store/selectors/countrySelectors';
import { useCurrentTime } from './useCurrentTime';

export function useCurrentCountry(): CurrentCountry | null {
  const now = useCurrentTime();
  return useAppSelector(state => selectCurrentCountry(state, now));
}
