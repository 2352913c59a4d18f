import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  selectIsOnline,
  selectPermission,
} from '../../store/slices/deviceSlice';
import {
  selectMessagesSyncedAt,
  selectMessageSyncError,
} from '../../store/slices/messagesSlice';
import { requestPermissionOrOpenSettings } from '../../store/thunks/permissionThunks';
import { Notice } from '../common/Notice';
import { OfflineNotice } from '../common/OfflineNotice';

/** The reasons why a warning might not reach the traveller now. */
export function MessageNotices(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const syncError = useAppSelector(selectMessageSyncError);
  const syncedAt = useAppSelector(selectMessagesSyncedAt);
  const permission = useAppSelector(state =>
    selectPermission(state, 'notifications'),
  );
  return (
    <>
      {(!isOnline || syncError) && syncedAt !== null && (
        <OfflineNotice fetchedAt={syncedAt} />
      )}
      {permission && permission !== 'granted' && (
        <Notice
          icon="bell-off-outline"
          tone="warning"
          title={t('messages.notificationsOff.title')}
          message={t('messages.notificationsOff.message')}
          action={{
            label: t('messages.notificationsOff.action'),
            onPress: () =>
              dispatch(requestPermissionOrOpenSettings('notifications')),
          }}
        />
      )}
    </>
  );
}
