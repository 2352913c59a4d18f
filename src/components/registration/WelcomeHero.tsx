import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { sizes, spacing } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Globe } from './Globe';

/** The heights that the rest of the screen needs. */
const RESERVED_HEIGHTS = { regular: 590, shortScreen: 520, message: 640 };
/** The sheet covers the rest of the globe. */
const VISIBLE_GLOBE_FRACTION = 0.74;
const MIN_GLOBE_SIZE = 120;
const MAX_GLOBE_SIZE = 420;

interface WelcomeHeroProps {
  /** Whether the sheet explains an ended session. */
  hasMessage: boolean;
}

export function WelcomeHero({ hasMessage }: WelcomeHeroProps): ReactElement {
  const { t } = useTranslation();
  const frame = useSafeAreaFrame();
  const { fontScale } = useWindowDimensions();
  const layout = useIsShortScreen() ? 'shortScreen' : 'regular';
  const availableHeight =
    frame.height -
    RESERVED_HEIGHTS[hasMessage ? 'message' : layout] * fontScale;
  const size = Math.min(
    frame.width - 2 * spacing.xl,
    availableHeight / VISIBLE_GLOBE_FRACTION,
    MAX_GLOBE_SIZE,
  );
  const height = size * VISIBLE_GLOBE_FRACTION;
  return (
    <>
      <View style={styles.brand}>
        <Icon name="shield-airplane" size={28} color="onFill" />
        <AppText variant="headline" color="onFill">
          {t('common.appName')}
        </AppText>
      </View>
      {size >= MIN_GLOBE_SIZE && (
        <View aria-hidden style={{ height }}>
          <View style={styles.globe}>
            <Globe size={size} />
          </View>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  brand: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  globe: { position: 'absolute', alignSelf: 'center' },
});
