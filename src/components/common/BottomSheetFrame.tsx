import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';
import { AppText } from './AppText';
import { CloseButton } from './CloseButton';
import { Overlay } from './Overlay';

interface BottomSheetFrameProps {
  title: string;
  background?: 'surface' | 'background';
  /** Keeps the maximum height when the content is shorter. */
  isFullHeight?: boolean;
  onClose(): void;
  children: ReactNode;
}

/** A modal sheet with a title and a close button, for `children` that scroll themselves. */
export function BottomSheetFrame({
  title,
  background = 'surface',
  isFullHeight = false,
  onClose,
  children,
}: BottomSheetFrameProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Overlay label={title} onClose={onClose} alignment="flex-end">
      <View
        style={[
          styles.sheet,
          isFullHeight && styles.fullHeight,
          { backgroundColor: colors[background] },
        ]}
      >
        <View style={styles.header}>
          <AppText role="heading" variant="title" style={styles.title}>
            {title}
          </AppText>
          <CloseButton onPress={onClose} />
        </View>
        {children}
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  sheet: {
    maxHeight: '88%',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  fullHeight: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.sm,
    paddingLeft: spacing.lg,
    paddingTop: spacing.md,
  },
  title: { flex: 1 },
});
