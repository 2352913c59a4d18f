import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PlaceRead } from '../../api/generatedApi';
import { Notice } from '../../components/common/Notice';
import { RowGroup } from '../../components/common/RowGroup';
import { Screen } from '../../components/common/Screen';
import { SectionTitle } from '../../components/common/SectionTitle';
import { Skeleton } from '../../components/common/Skeleton';
import { CacheAgeNotice } from '../../components/map/CacheAgeNotice';
import { EmergencyCallButton } from '../../components/map/EmergencyCallButton';
import { FeatureSheetLayout } from '../../components/map/FeatureSheetLayout';
import { HospitalCard } from '../../components/map/HospitalCard';
import { NoHospitalCard } from '../../components/map/NoHospitalCard';
import { OriginNotice } from '../../components/map/OriginNotice';
import { PlaceRow } from '../../components/map/PlaceRow';
import { useFormatters } from '../../hooks/useFormatters';
import { useNearestHospitals } from '../../hooks/useNearestHospitals';
import { useAppDispatch } from '../../store/hooks';
import { refreshPositionWithTimeout } from '../../store/thunks/locateThunks';

export function NearestHospitalScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatCountryName, formatDistance } = useFormatters();
  const dispatch = useAppDispatch();
  const search = useNearestHospitals();
  const [selectedPlace, setSelectedPlace] = useState<PlaceRead>();
  const {
    status,
    origin,
    countryCode,
    countryPlaces,
    nearestHospital,
    otherHospitals,
  } = search;
  const hasNoHospital = status !== 'found' && status !== 'loading';

  function describeBorder(place: PlaceRead): string | undefined {
    return countryCode && place.countryCode !== countryCode
      ? t('places.hospital.acrossBorder', {
          country: formatCountryName(place.countryCode),
        })
      : undefined;
  }

  return (
    <FeatureSheetLayout
      feature={selectedPlace}
      origin={origin}
      onClose={() => setSelectedPlace(undefined)}
    >
      <Screen
        title={t('common.nearestHospital')}
        onRefresh={() =>
          Promise.all([
            countryPlaces.refresh(),
            dispatch(refreshPositionWithTimeout()),
          ])
        }
        footer={
          !hasNoHospital && (
            <EmergencyCallButton
              medicalNumber={search.medicalNumber}
              variant="dangerOutline"
            />
          )
        }
      >
        {hasNoHospital && <NoHospitalCard reason={status} search={search} />}
        {(origin || status === 'loading') && (
          <OriginNotice origin={origin} isLocating={search.isLocating} />
        )}
        {status === 'loading' && <Skeleton />}
        {nearestHospital && countryCode && !countryPlaces.data && (
          <Notice
            icon="cloud-off-outline"
            tone="warning"
            message={t('places.hospital.incomplete', {
              country: formatCountryName(countryCode),
            })}
          />
        )}
        {nearestHospital && origin && (
          <HospitalCard
            hospital={nearestHospital}
            origin={origin}
            borderText={describeBorder(nearestHospital.place)}
            onPress={() => setSelectedPlace(nearestHospital.place)}
          />
        )}
        {status !== 'loading' && otherHospitals.length > 0 && (
          <>
            <SectionTitle title={t('places.hospital.further')} />
            <RowGroup>
              {otherHospitals.map(({ place, distanceMeters }) => (
                <PlaceRow
                  key={place.id}
                  place={place}
                  details={[
                    formatDistance(distanceMeters),
                    describeBorder(place),
                  ]}
                  onPress={() => setSelectedPlace(place)}
                />
              ))}
            </RowGroup>
          </>
        )}
        <CacheAgeNotice content={countryPlaces} />
      </Screen>
    </FeatureSheetLayout>
  );
}
