import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { RiskBadge } from '../common/RiskBadge';
import { TextLink, type TextLinkProps } from '../common/TextLink';

interface RegionCardProps {
  leading: ReactNode;
  title: string;
  detail?: string;
  level: number | null;
  action: TextLinkProps;
  onDismiss?(): void;
}

/** An area or country that the traveller is in, with its risk level. */
export function RegionCard({
  leading,
  title,
  detail,
  level,
  action,
  onDismiss,
}: RegionCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card aria-live="polite" style={styles.card}>
      <View style={styles.row}>
        {leading}
        <View style={styles.text}>
          <AppText variant="bodyStrong">{title}</AppText>
          {detail ? (
            <AppText variant="caption" color="textSecondary">
              {detail}
            </AppText>
          ) : null}
        </View>
        {onDismiss && (
          <IconButton
            icon="close"
            label={t('common.dismiss')}
            color="textSecondary"
            onPress={onDismiss}
            style={styles.dismissButton}
          />
        )}
      </View>
      <View style={[styles.row, styles.footer]}>
        <RiskBadge level={level} />
        <TextLink {...action} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  dismissButton: { alignSelf: 'flex-start', margin: -spacing.sm },
  footer: { flexWrap: 'wrap', justifyContent: 'space-between' },
});
