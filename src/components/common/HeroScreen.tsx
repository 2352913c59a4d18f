import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import type { ColorName } from '../../theme/colors';
import { radii, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';
import { ScreenFooter } from './ScreenFooter';
import { ScreenFrame } from './ScreenFrame';

interface HeroScreenProps {
  /** Stays at the top while the rest scrolls. */
  toolbar?: ReactNode;
  hero: ReactNode;
  heroColor?: ColorName;
  sheetColor?: 'background' | 'surface';
  onRefresh?(): Promise<unknown>;
  footer?: ReactNode;
  children: ReactNode;
}

/** A screen with a coloured header under a rounded sheet. Both scroll together. */
export function HeroScreen({
  toolbar,
  hero,
  heroColor = 'header',
  sheetColor = 'background',
  onRefresh,
  footer,
  children,
}: HeroScreenProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const bottomPadding = useBottomPadding();
  const refreshControl = useRefreshControl(onRefresh);
  const heroFill = { backgroundColor: colors[heroColor] };
  const paddingBottom = footer ? spacing.lg : bottomPadding;
  return (
    <ScreenFrame
      background={sheetColor}
      hasDarkTop={heroColor !== 'alertUndelivered'}
    >
      <View style={[styles.scrollArea, { paddingTop: insets.top }]}>
        <View style={[styles.overscrollBackdrop, heroFill]} />
        {toolbar}
        <ScrollView
          tabIndex={0}
          contentContainerStyle={styles.scrollContent}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
        >
          <View style={[styles.hero, heroFill]}>{hero}</View>
          <View
            style={[
              styles.sheet,
              { backgroundColor: colors[sheetColor], paddingBottom },
            ]}
          >
            {children}
          </View>
        </ScrollView>
      </View>
      {footer && <ScreenFooter>{footer}</ScreenFooter>}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  scrollArea: { flex: 1 },
  overscrollBackdrop: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: '50%',
  },
  scrollContent: { flexGrow: 1 },
  hero: {
    paddingHorizontal: spacing.lg,
    paddingBottom: radii.sheet + spacing.lg,
    overflow: 'hidden',
  },
  sheet: {
    flexGrow: 1,
    gap: spacing.md,
    marginTop: -radii.sheet,
    padding: spacing.lg,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
});
