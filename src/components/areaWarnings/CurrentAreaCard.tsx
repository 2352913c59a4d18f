import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useAppSelector } from '../../store/hooks';
import {
  selectCurrentWarningAreas,
  selectWarningPosition,
} from '../../store/selectors/areaWarningSelectors';
import { formatAreaTitle } from '../../utils/areaWarningText';
import { IconTile } from '../common/IconTile';
import { RegionCard } from './RegionCard';

export function CurrentAreaCard(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useCurrentTime();
  const position = useAppSelector(state => selectWarningPosition(state, now));
  const area = useAppSelector(
    state => selectCurrentWarningAreas(state, now)[0],
  );
  if (!position || !area) {
    return null;
  }
  return (
    <RegionCard
      leading={<IconTile icon="map-marker-alert" tone="danger" />}
      title={formatAreaTitle(t, area, position)}
      detail={area.label}
      level={area.level}
      action={{
        label: t('common.showOnMap'),
        onPress: () =>
          navigation.navigate('Tabs', {
            screen: 'Map',
            params: { countryCode: area.countryCode, featureId: area.id },
          }),
      }}
    />
  );
}
