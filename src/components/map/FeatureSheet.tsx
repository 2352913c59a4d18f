import type { ReactElement } from 'react';
import type { DistanceOrigin } from '../../utils/distanceOrigin';
import { isArea, isStay, type MapFeature } from '../../utils/mapFeatures';
import { AreaSheet } from './AreaSheet';
import { PlaceSheet } from './PlaceSheet';
import type { SheetHostProps } from './SheetPanel';
import { StaySheet } from './StaySheet';

interface FeatureSheetProps extends SheetHostProps {
  feature: MapFeature;
  origin: DistanceOrigin | null;
  onShowOnMap?(): void;
}

export function FeatureSheet({
  feature,
  origin,
  onShowOnMap,
  ...hostProps
}: FeatureSheetProps): ReactElement {
  if (isStay(feature)) {
    return <StaySheet stay={feature} {...hostProps} />;
  }
  const sheetProps = { origin, onShowOnMap, ...hostProps };
  return isArea(feature) ? (
    <AreaSheet area={feature} {...sheetProps} />
  ) : (
    <PlaceSheet place={feature} {...sheetProps} />
  );
}
