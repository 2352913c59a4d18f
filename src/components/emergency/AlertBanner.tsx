import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { usePhaseAnnouncement } from '../../hooks/usePhaseAnnouncement';
import { sizes, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';
import { getAlertPhase } from '../../utils/alertPhase';
import type { LocalAlert } from '../../utils/localAlert';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { PHASE_APPEARANCES } from './phaseAppearance';

interface AlertBannerProps {
  alert: LocalAlert;
  onPress(): void;
  onHeightChange(height: number): void;
}

export function AlertBanner({
  alert,
  onPress,
  onHeightChange,
}: AlertBannerProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const paddingTop = useSafeAreaInsets().top;
  const phase = getAlertPhase(alert, useCurrentTime(1_000));
  const { fill, text } = PHASE_APPEARANCES[phase];
  const title = t(`emergency.title.${phase}`);
  usePhaseAnnouncement(phase);
  return (
    <View
      onLayout={event => onHeightChange(event.nativeEvent.layout.height)}
      style={{ backgroundColor: colors[fill], paddingTop }}
    >
      <StatusBar
        barStyle={text === 'onFill' ? 'light-content' : 'dark-content'}
      />
      <Touchable
        aria-label={`${title}. ${t('emergency.openAlert')}`}
        onPress={onPress}
        style={styles.row}
      >
        <Icon name="alarm-light" size={20} color={text} />
        <AppText variant="bodyStrong" color={text} style={styles.title}>
          {title}
        </AppText>
        <Icon name="chevron-right" color={text} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  title: { flex: 1 },
});
