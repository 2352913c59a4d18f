import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { sizes, spacing } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Globe } from './Globe';

/** The height that the rest of the screen needs. The sheet covers what is left of the globe. */
const RESERVED_HEIGHT = 590;
const MIN_VISIBLE_HEIGHT = 56;
const MAX_GLOBE_SIZE = 420;

interface WelcomeHeroProps {
  isCompact: boolean;
}

export function WelcomeHero({ isCompact }: WelcomeHeroProps): ReactElement {
  const { t } = useTranslation();
  const frame = useSafeAreaFrame();
  const size = Math.min(frame.width - 2 * spacing.xl, MAX_GLOBE_SIZE);
  const availableHeight = Math.min(frame.height - RESERVED_HEIGHT, size * 0.76);
  const height = isCompact
    ? Math.max(availableHeight * 0.8, 0)
    : Math.max(availableHeight, MIN_VISIBLE_HEIGHT);
  return (
    <>
      <View style={styles.brand}>
        <Icon name="shield-airplane" size={28} color="onFill" />
        <AppText variant="headline" color="onFill">
          {t('common.appName')}
        </AppText>
      </View>
      {height > 0 && (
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
