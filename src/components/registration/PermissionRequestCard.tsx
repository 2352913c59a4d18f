import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRuntime } from '../../hooks/useRuntime';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectPermission } from '../../store/slices/deviceSlice';
import { requestPermission } from '../../store/thunks/permissionThunks';
import { radii, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { FactRow } from './FactRow';

const ICONS = {
  notifications: 'bell-ring-outline',
  location: 'map-marker-radius-outline',
} as const;

interface PermissionRequestCardProps {
  name: keyof typeof ICONS;
}

export function PermissionRequestCard({
  name,
}: PermissionRequestCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const { permissions } = useRuntime().services;
  const status = useAppSelector(state => selectPermission(state, name));
  return (
    <View style={[styles.card, { borderColor: colors.border }]}>
      <FactRow
        icon={ICONS[name]}
        title={t(`registration.permissions.${name}.title`)}
        description={t(`registration.permissions.${name}.explanation`)}
      />
      {status === 'requestable' && (
        <Button
          label={t(`registration.permissions.${name}.request`)}
          onPress={() => dispatch(requestPermission(name))}
        />
      )}
      {status === 'granted' && (
        <Notice
          icon="check-circle"
          tone="success"
          message={t('registration.permissions.granted')}
        />
      )}
      {(status === 'blocked' || status === 'unavailable') && (
        <Notice
          icon="alert-outline"
          tone="warning"
          message={t(`registration.permissions.${name}.denied`)}
          action={{
            label: t('common.openSettings'),
            onPress: permissions.openSystemSettings,
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
  },
});
