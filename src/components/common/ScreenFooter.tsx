import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import { spacing } from '../../theme/metrics';

/** Holds a screen's main action below the scrolling content and above the keyboard. */
export function ScreenFooter({ children }: PropsWithChildren): ReactElement {
  const paddingBottom = useBottomPadding();
  return <View style={[styles.footer, { paddingBottom }]}>{children}</View>;
}

const styles = StyleSheet.create({
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
  },
});
