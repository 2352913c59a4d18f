import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../theme/metrics';

/** The padding that keeps a screen's last element clear of the home indicator or the tab bar. */
export function useBottomPadding(): number {
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const { bottom } = useSafeAreaInsets();
  return isAboveTabBar ? spacing.lg : Math.max(bottom + spacing.xs, spacing.lg);
}
