import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../hooks/useRuntime';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectLocationProblem } from '../../store/selectors/trackingSelectors';
import { selectPermission } from '../../store/slices/deviceSlice';
import { selectHasFeature } from '../../store/slices/sessionSlice';
import { requestPermissionOrOpenSettings } from '../../store/thunks/permissionThunks';
import { resolveLocationProblem } from '../../store/thunks/positionThunks';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { PermissionRow } from './PermissionRow';

export function ReachabilityRows(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { permissions } = useRuntime().services;
  const canNotify = useAppSelector(
    state => selectPermission(state, 'notifications') === 'granted',
  );
  const problem = useAppSelector(selectLocationProblem);
  const hasSelfTest = useAppSelector(state =>
    selectHasFeature(state, 'alert_self_test'),
  );
  return (
    <RowGroup>
      <PermissionRow
        icon={canNotify ? 'bell-outline' : 'bell-off-outline'}
        title={t('settings.notifications.title')}
        subtitle={t(
          canNotify
            ? 'settings.notifications.granted'
            : 'settings.notifications.denied',
        )}
        hasProblem={!canNotify}
        onPress={() =>
          canNotify
            ? permissions.openSystemSettings()
            : dispatch(requestPermissionOrOpenSettings('notifications'))
        }
      />
      <PermissionRow
        icon={problem ? 'map-marker-alert-outline' : 'map-marker-outline'}
        title={t('settings.location.title')}
        subtitle={t(`settings.location.${problem ?? 'granted'}`)}
        hasProblem={problem !== null}
        onPress={() => dispatch(resolveLocationProblem(problem))}
      />
      {hasSelfTest && (
        <ListRow
          leading={<IconTile icon="shield-check-outline" />}
          title={t('settings.selfTest.title')}
          subtitle={t('settings.selfTest.subtitle')}
          onPress={() => navigation.navigate('SelfTest')}
        />
      )}
    </RowGroup>
  );
}
