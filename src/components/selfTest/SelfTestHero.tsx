import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { radii, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';
import { AppText } from '../common/AppText';
import { HeroTitleBar } from '../common/HeroTitleBar';
import { Icon } from '../common/Icon';

export type SelfTestPhase = 'idle' | 'running' | 'passed' | 'failed';

interface SelfTestHeroProps {
  phase: SelfTestPhase;
  failureCount: number;
}

/** Navy and labelled in every phase, to distinguish it from a real alert's header. */
export function SelfTestHero({
  phase,
  failureCount,
}: SelfTestHeroProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const title = t(`extras.selfTest.phase.${phase}.title`, {
    count: failureCount,
  });

  useAnnouncement(title);

  return (
    <View style={styles.hero}>
      <HeroTitleBar title={t('extras.selfTest.title')} />
      <View style={[styles.badge, { backgroundColor: colors.onFillOverlay }]}>
        <Icon name="flask-outline" size={16} color="onFill" />
        <AppText variant="captionStrong" color="onFill" style={styles.label}>
          {t('extras.selfTest.badge')}
        </AppText>
      </View>
      <AppText role="heading" variant="display" color="onFill" align="center">
        {title}
      </AppText>
      <AppText color="onFillSecondary" align="center">
        {t(`extras.selfTest.phase.${phase}.summary`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { gap: spacing.sm, paddingBottom: spacing.sm },
  badge: {
    alignSelf: 'center',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
