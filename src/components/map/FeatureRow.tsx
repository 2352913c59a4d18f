import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { isArea } from '../../utils/mapFeatures';
import type { PlaceListItem } from '../../utils/placeListItems';
import { ListRow } from '../common/ListRow';
import { RiskBadge } from '../common/RiskBadge';
import { formatPlaceType } from './placeAppearance';
import { PlaceRow } from './PlaceRow';

interface FeatureRowProps {
  item: PlaceListItem;
  onSelect(featureId: string): void;
}

function FeatureRowView({
  item: { feature, distanceMeters },
  onSelect,
}: FeatureRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const distanceText =
    distanceMeters === undefined ? undefined : formatDistance(distanceMeters);
  return isArea(feature) ? (
    <ListRow
      title={feature.label}
      subtitle={distanceMeters === 0 ? t('places.area.inside') : distanceText}
      trailing={<RiskBadge level={feature.level} />}
      onPress={() => onSelect(feature.id)}
    />
  ) : (
    <PlaceRow
      place={feature}
      details={[formatPlaceType(t, feature), distanceText]}
      onPress={() => onSelect(feature.id)}
    />
  );
}

export const FeatureRow = memo(FeatureRowView);
