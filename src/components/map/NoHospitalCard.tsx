import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { useLocateAction } from '../../hooks/useLocateAction';
import type { HospitalSearch } from '../../hooks/useNearestHospitals';
import { TONES } from '../../theme/colors';
import { spacing } from '../../theme/metrics';
import { NEARBY_HOSPITAL_RADIUS_METERS } from '../../utils/placeRanking';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { HaloIcon } from '../common/HaloIcon';
import { CallHotlineButton } from '../emergency/CallHotlineButton';
import { EmergencyCallButton } from './EmergencyCallButton';

const APPEARANCES = {
  noneNearby: { icon: 'ambulance', ...TONES.danger },
  notDownloaded: { icon: 'cloud-off-outline', ...TONES.warning },
  noOrigin: { icon: 'crosshairs-question', ...TONES.warning },
} as const;

interface NoHospitalCardProps {
  reason: keyof typeof APPEARANCES;
  search: HospitalSearch;
}

/** Explains `reason`. The first button calls the emergency number. */
export function NoHospitalCard({
  reason,
  search: { countryCode, countryPlaces, medicalNumber },
}: NoHospitalCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatCountryName, formatDistance } = useFormatters();
  const { label, isBusy, requestPosition } = useLocateAction();
  return (
    <Card>
      <HaloIcon size={88} {...APPEARANCES[reason]} />
      <AppText role="heading" variant="title" align="center">
        {t(`places.hospital.${reason}.title`)}
      </AppText>
      <AppText color="textSecondary" align="center" style={styles.message}>
        {t(`places.hospital.${reason}.message`, {
          country: countryCode && formatCountryName(countryCode),
          distance: formatDistance(NEARBY_HOSPITAL_RADIUS_METERS),
        })}
      </AppText>
      <EmergencyCallButton medicalNumber={medicalNumber} variant="danger" />
      {medicalNumber && <CallHotlineButton variant="secondary" />}
      {reason === 'noOrigin' && (
        <Button
          label={label}
          icon="crosshairs-gps"
          variant="secondary"
          isBusy={isBusy}
          onPress={requestPosition}
        />
      )}
      {reason === 'notDownloaded' && (
        <Button
          label={t('common.retry')}
          icon="refresh"
          variant="plain"
          isBusy={countryPlaces.isRefreshing}
          onPress={countryPlaces.refresh}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ message: { marginBottom: spacing.sm } });
