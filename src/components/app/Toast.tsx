import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectToast, toastHidden } from '../../store/slices/feedbackSlice';
import { radii, shadows, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';
import { AppText } from '../common/AppText';

const TOAST_DURATION_MS = 4_000;
/** Positions the toast above the tab bar and a footer button. */
const BOTTOM_OFFSET = 84;

export function Toast(): ReactElement | null {
  const dispatch = useAppDispatch();
  const toast = useAppSelector(selectToast);
  const { colors } = useTheme();
  const bottom = useSafeAreaInsets().bottom + BOTTOM_OFFSET;

  useEffect(() => {
    if (toast) {
      AccessibilityInfo.announceForAccessibility(toast.message);
      const timer = setTimeout(
        () => dispatch(toastHidden()),
        TOAST_DURATION_MS,
      );
      return () => clearTimeout(timer);
    }
  }, [dispatch, toast]);

  return (
    toast && (
      <View
        role="status"
        style={[styles.toast, { backgroundColor: colors.text, bottom }]}
      >
        <AppText color="background" align="center">
          {toast.message}
        </AppText>
      </View>
    )
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    alignSelf: 'center',
    maxWidth: '90%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
    boxShadow: shadows.floating,
    pointerEvents: 'none',
  },
});
