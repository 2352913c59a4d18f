import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  selectLastSharedAt,
  selectTrackingReason,
} from '../../store/selectors/trackingSelectors';
import { selectPermission } from '../../store/slices/deviceSlice';
import { requestPermissionOrOpenSettings } from '../../store/thunks/permissionThunks';
import type { RootState } from '../../store/types';
import { AppText } from '../common/AppText';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';

function selectPositionFact(
  state: RootState,
): 'position' | 'nothingShared' | 'noPosition' {
  if (selectTrackingReason(state) === null) {
    return 'noPosition';
  }
  return selectLastSharedAt(state) === null ? 'nothingShared' : 'position';
}

/** Lists the timer's guarantees, given the phone's permissions and the tracking switch. */
export function TimerFacts(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const canNotify = useAppSelector(
    state => selectPermission(state, 'notifications') === 'granted',
  );
  const positionFact = useAppSelector(selectPositionFact);
  const hasPosition = positionFact === 'position';
  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon="cloud-check-outline" />}
        title={t('extras.checkIn.fact.server.title')}
        subtitle={t('extras.checkIn.fact.server.detail')}
      />
      {canNotify ? (
        <ListRow
          leading={<IconTile icon="bell-outline" />}
          title={t('extras.checkIn.fact.reminder.title')}
          subtitle={t('extras.checkIn.fact.reminder.detail')}
        />
      ) : (
        <ListRow
          leading={<IconTile icon="bell-off-outline" tone="warning" />}
          title={t('extras.checkIn.fact.noReminder.title')}
          subtitle={t('extras.checkIn.fact.noReminder.detail')}
          trailing={
            <AppText variant="bodyStrong" color="link">
              {t('extras.checkIn.fact.noReminder.action')}
            </AppText>
          }
          onPress={() =>
            dispatch(requestPermissionOrOpenSettings('notifications'))
          }
        />
      )}
      <ListRow
        leading={
          <IconTile
            icon={hasPosition ? 'map-marker-outline' : 'map-marker-off-outline'}
            tone={hasPosition ? 'info' : 'neutral'}
          />
        }
        title={t(`extras.checkIn.fact.${positionFact}.title`)}
        subtitle={t(`extras.checkIn.fact.${positionFact}.detail`)}
      />
    </RowGroup>
  );
}
