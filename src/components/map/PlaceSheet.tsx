import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PlaceRead } from '../../api/generatedApi';
import { useFormatters } from '../../hooks/useFormatters';
import { useAppDispatch } from '../../store/hooks';
import { copyText } from '../../store/thunks/handOffThunks';
import { formatCoordinates } from '../../utils/coordinates';
import { calculateDistanceMeters } from '../../utils/distance';
import type { DistanceOrigin } from '../../utils/distanceOrigin';
import { formatPhoneNumber } from '../../utils/formatPhoneNumber';
import { IconButton } from '../common/IconButton';
import { TextLink } from '../common/TextLink';
import { ContainingAreaNotice } from './ContainingAreaNotice';
import { DetailRow } from './DetailRow';
import { PlaceActions } from './PlaceActions';
import { formatPlaceType } from './placeAppearance';
import { PlaceSourceLabel } from './PlaceSourceLabel';
import { SheetPanel, type SheetHostProps } from './SheetPanel';

interface PlaceSheetProps extends SheetHostProps {
  place: PlaceRead;
  origin: DistanceOrigin | null;
  onShowOnMap?(): void;
}

export function PlaceSheet({
  place,
  origin,
  onShowOnMap,
  ...hostProps
}: PlaceSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const dispatch = useAppDispatch();
  const address = place.addressText || formatCoordinates(place);
  const distanceText =
    origin &&
    t(`places.distanceFrom.${origin.source}`, {
      distance: formatDistance(calculateDistanceMeters(origin.point, place)),
    });
  return (
    <SheetPanel
      title={place.name}
      subtitle={[formatPlaceType(t, place), distanceText]
        .filter(Boolean)
        .join(' · ')}
      footer={<PlaceActions place={place} />}
      {...hostProps}
    >
      <PlaceSourceLabel source={place.source} />
      <ContainingAreaNotice point={place} />
      <DetailRow
        icon="map-marker-outline"
        text={address}
        action={
          <IconButton
            icon="content-copy"
            label={t('places.sheet.copyAddress')}
            color="link"
            onPress={() => dispatch(copyText(address))}
          />
        }
      />
      {place.notes ? (
        <DetailRow icon="clock-outline" text={place.notes} />
      ) : null}
      {place.phone ? (
        <DetailRow icon="phone-outline" text={formatPhoneNumber(place.phone)} />
      ) : null}
      {onShowOnMap && (
        <TextLink
          icon="map-outline"
          label={t('common.showOnMap')}
          onPress={onShowOnMap}
        />
      )}
    </SheetPanel>
  );
}
