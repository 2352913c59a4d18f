import { useWindowDimensions } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

const MIN_REGULAR_HEIGHT = 700;

/** Large text counts as a shorter screen, because fewer lines fit. */
export function useIsShortScreen(): boolean {
  const { fontScale } = useWindowDimensions();
  return useSafeAreaFrame().height / fontScale < MIN_REGULAR_HEIGHT;
}
