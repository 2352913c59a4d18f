import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { sizes, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';
import { MAX_BAR_FONT_SCALE } from '../../theme/typography';
import { getAlertPhase } from '../../utils/alertPhase';
import type { LocalAlert } from '../../utils/localAlert';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Touchable } from '../common/Touchable';
import { PHASE_APPEARANCES } from './phaseAppearance';

interface AlertBannerProps {
  alert: LocalAlert;
  onPress(): void;
  /** Offered once the alert is closed. */
  onDismiss(): void;
  onHeightChange(height: number): void;
}

export function AlertBanner({
  alert,
  onPress,
  onDismiss,
  onHeightChange,
}: AlertBannerProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const paddingTop = useSafeAreaInsets().top;
  const phase = getAlertPhase(alert, useCurrentTime(1_000));
  const { icon, fill, text } = PHASE_APPEARANCES[phase];
  const title = t(`emergency.title.${phase}`);
  const isClosed = phase === 'cancelled' || phase === 'resolved';
  const summary = isClosed ? t(`emergency.summary.${phase}`) : null;
  const description = summary ? `${title}. ${summary}` : `${title}.`;
  useAnnouncement(description);
  return (
    <View
      onLayout={event => onHeightChange(event.nativeEvent.layout.height)}
      style={{ backgroundColor: colors[fill], paddingTop }}
    >
      <StatusBar
        barStyle={text === 'onFill' ? 'light-content' : 'dark-content'}
      />
      <View style={[styles.bar, { borderColor: colors.onFillOverlay }]}>
        <Touchable
          aria-label={`${description} ${t('emergency.openAlert')}`}
          onPress={onPress}
          style={styles.row}
        >
          <Icon name={isClosed ? icon : 'alarm-light'} size={20} color={text} />
          <View style={styles.text}>
            <AppText
              variant="bodyStrong"
              color={text}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {title}
            </AppText>
            {summary && (
              <AppText
                variant="caption"
                color={text}
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              >
                {summary}
              </AppText>
            )}
          </View>
          {!isClosed && <Icon name="chevron-right" color={text} />}
        </Touchable>
        {isClosed && (
          <IconButton
            icon="close"
            label={t('common.dismiss')}
            color={text}
            onPress={onDismiss}
            style={styles.dismissButton}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', borderBottomWidth: 1 },
  row: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
  dismissButton: { marginRight: spacing.sm },
});
