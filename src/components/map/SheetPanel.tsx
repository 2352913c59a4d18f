import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactElement, type ReactNode } from 'react';
import {
  Animated,
  BackHandler,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import { useSheetDrag } from '../../hooks/useSheetDrag';
import { radii, shadows, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';
import { AppText } from '../common/AppText';
import { CloseButton } from '../common/CloseButton';

export interface SheetHostProps {
  /** Dims and blocks the screen behind the sheet. */
  isModal?: boolean;
  onClose(): void;
  onHeightChange?(height: number): void;
}

interface SheetPanelProps extends SheetHostProps {
  title: string;
  subtitle: string;
  footer?: ReactNode;
  children: ReactNode;
}

/**
 * A sheet inside its screen, open while it is mounted. It is not a Modal, so the map stays usable
 * and iOS can present a dialog over it.
 */
export function SheetPanel({
  title,
  subtitle,
  footer,
  isModal = false,
  onClose,
  onHeightChange,
  children,
}: SheetPanelProps): ReactElement {
  const { colors } = useTheme();
  const paddingBottom = useBottomPadding();
  const { translateY, panHandlers } = useSheetDrag(onClose);

  useAnnouncement(title);

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS === 'android') {
        const subscription = BackHandler.addEventListener(
          'hardwareBackPress',
          () => {
            onClose();
            return true;
          },
        );
        return () => subscription.remove();
      }
    }, [onClose]),
  );

  return (
    <>
      {isModal && (
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
        />
      )}
      <Animated.View
        role="dialog"
        aria-label={title}
        aria-modal={isModal}
        onAccessibilityEscape={onClose}
        onLayout={event => onHeightChange?.(event.nativeEvent.layout.height)}
        style={[
          styles.sheet,
          {
            backgroundColor: colors.surface,
            paddingBottom,
            transform: [{ translateY }],
          },
        ]}
      >
        <View style={styles.dragArea} {...panHandlers}>
          <View style={[styles.handle, { backgroundColor: colors.border }]} />
          <View style={styles.header}>
            <View style={styles.titles}>
              <AppText role="heading" variant="title" numberOfLines={3}>
                {title}
              </AppText>
              <AppText color="textSecondary">{subtitle}</AppText>
            </View>
            <CloseButton onPress={onClose} />
          </View>
        </View>
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
        {footer && <View style={styles.footer}>{footer}</View>}
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  sheet: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    maxHeight: '72%',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    boxShadow: shadows.floating,
  },
  dragArea: { paddingVertical: spacing.sm, userSelect: 'none' },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    borderRadius: radii.pill,
  },
  header: {
    flexDirection: 'row',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  titles: { flex: 1, paddingTop: spacing.sm },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
