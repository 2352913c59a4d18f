import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

const STATUS_APPEARANCES = {
  availableOffline: {
    icon: 'cloud-check-outline',
    iconColor: 'successText',
    textColor: 'textSecondary',
    textKey: 'destinations.availableOffline',
  },
  pending: {
    icon: 'cloud-upload-outline',
    iconColor: 'textSecondary',
    textColor: 'textSecondary',
    textKey: 'stays.status.pending',
  },
  saveRejected: {
    icon: 'alert-circle',
    iconColor: 'warningText',
    textColor: 'warningText',
    textKey: 'stays.status.saveRejected',
  },
  deleteRejected: {
    icon: 'alert-circle',
    iconColor: 'warningText',
    textColor: 'warningText',
    textKey: 'stays.status.deleteRejected',
  },
} as const;

interface StayStatusLabelProps {
  status: keyof typeof STATUS_APPEARANCES;
}

export function StayStatusLabel({
  status,
}: StayStatusLabelProps): ReactElement {
  const { t } = useTranslation();
  const { icon, iconColor, textColor, textKey } = STATUS_APPEARANCES[status];
  return (
    <View style={styles.label}>
      <Icon name={icon} size={16} color={iconColor} />
      <AppText variant="caption" color={textColor} style={styles.text}>
        {t(textKey)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  text: { flexShrink: 1 },
});
