import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { spacing } from '../../theme/metrics';
import { ScreenFooter } from './ScreenFooter';
import { ScreenFrame } from './ScreenFrame';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

interface ScreenProps extends ScreenHeaderProps {
  /** Pass false when `children` is a list that scrolls and pads itself. */
  isScrollable?: boolean;
  scrollRef?: Ref<ScrollView>;
  onRefresh?(): Promise<unknown>;
  footer?: ReactNode;
  children: ReactNode;
}

/** A screen with a plain header. */
export function Screen({
  isScrollable = true,
  scrollRef,
  onRefresh,
  footer,
  children,
  ...headerProps
}: ScreenProps): ReactElement {
  const bottomPadding = useBottomPadding();
  const refreshControl = useRefreshControl(onRefresh);
  const paddingBottom = footer ? spacing.lg : bottomPadding;
  return (
    <ScreenFrame>
      <ScreenHeader {...headerProps} />
      {isScrollable ? (
        <ScrollView
          ref={scrollRef}
          contentContainerStyle={[styles.content, { paddingBottom }]}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.fixedContent}>{children}</View>
      )}
      {footer && <ScreenFooter>{footer}</ScreenFooter>}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
  },
  fixedContent: { flex: 1 },
});
