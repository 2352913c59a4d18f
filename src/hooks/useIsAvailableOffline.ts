import { useAppSelector } from '../store/hooks';
import { selectIsAvailableOffline } from '../store/selectors/contentSelectors';

export function useIsAvailableOffline(
  countryCode: string | undefined,
): boolean {
  return useAppSelector(state => selectIsAvailableOffline(state, countryCode));
}
