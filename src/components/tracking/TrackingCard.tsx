import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectTrackingReason } from '../../store/selectors/trackingSelectors';
import { setTrackingOptIn } from '../../store/thunks/trackingThunks';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { Toggle } from '../common/Toggle';

export function TrackingCard(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const reason = useAppSelector(selectTrackingReason);
  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon="map-marker-radius" />}
        title={t('tracking.title')}
        subtitle={t(reason ? 'tracking.sharing' : 'tracking.off')}
        trailing={
          <Toggle
            label={t('tracking.title')}
            isOn={reason !== null}
            isDisabled={reason === 'emergency'}
            onChange={isOn => dispatch(setTrackingOptIn(isOn))}
          />
        }
      />
    </RowGroup>
  );
}
