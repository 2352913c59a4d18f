import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../theme/metrics';
import { BottomSheetFrame } from './BottomSheetFrame';

interface BottomSheetProps {
  title: string;
  onClose(): void;
  children: ReactNode;
}

/** Open while it is mounted. */
export function BottomSheet({
  title,
  onClose,
  children,
}: BottomSheetProps): ReactElement {
  const paddingBottom = useSafeAreaInsets().bottom + spacing.lg;
  return (
    <BottomSheetFrame title={title} onClose={onClose}>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        {children}
      </ScrollView>
    </BottomSheetFrame>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
});
