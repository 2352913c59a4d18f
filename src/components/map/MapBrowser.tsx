import {
  useEffect,
  useEffectEvent,
  useMemo,
  useState,
  type ReactElement,
} from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { PlaceRead } from '../../api/generatedApi';
import { useMapCamera } from '../../hooks/useMapCamera';
import { useMapContent } from '../../hooks/useMapContent';
import { useAppSelector } from '../../store/hooks';
import { selectLastKnownPosition } from '../../store/slices/positionSlice';
import { sizes, spacing } from '../../theme/metrics';
import type { Coordinates } from '../../utils/coordinates';
import {
  filterFeatures,
  type MapFeature,
  type PlaceFilter,
} from '../../utils/mapFeatures';
import { arePlacesColocated } from '../../utils/placeClusters';
import { ScreenFrame } from '../common/ScreenFrame';
import { ClusterSheet } from './ClusterSheet';
import { FeatureMap } from './FeatureMap';
import { FeatureSheet } from './FeatureSheet';
import { FilterChips } from './FilterChips';
import { MapControls } from './MapControls';
import { MapSummaryPanel } from './MapSummaryPanel';

const FILTERS: PlaceFilter[] = ['all', 'hospital', 'company', 'areas'];
const CHIP_ROW_HEIGHT = sizes.touchTarget + 2 * spacing.sm;
const INITIAL_PANEL_HEIGHT = sizes.control + 2 * spacing.md;
/** The chips are hidden once the panel reaches this fraction of the window's height. */
const MAX_PANEL_FRACTION_WITH_CHIPS = 0.5;

interface MapBrowserProps {
  requestedCountryCode: string | undefined;
  selectedId: string | undefined;
  /** Called with undefined to return to the current country. */
  onCountryChange(countryCode: string | undefined): void;
  onSelectionChange(featureId: string | undefined): void;
}

/** A whole screen: the map of a country with its filters, controls and sheets. */
export function MapBrowser({
  requestedCountryCode,
  selectedId,
  onCountryChange,
  onSelectionChange,
}: MapBrowserProps): ReactElement {
  const topInset = useSafeAreaInsets().top;
  const position = useAppSelector(selectLastKnownPosition);
  const content = useMapContent(requestedCountryCode);
  const camera = useMapCamera(content);
  const [filter, setFilter] = useState<PlaceFilter>('all');
  const [colocatedPlaces, setColocatedPlaces] = useState<PlaceRead[]>();
  const [panelHeight, setPanelHeight] = useState(INITIAL_PANEL_HEIGHT);
  const hasChips =
    panelHeight < useWindowDimensions().height * MAX_PANEL_FRACTION_WITH_CHIPS;

  const { places, areas, stay } = content;
  const features = useMemo(
    () => filterFeatures({ places, areas }, filter, selectedId),
    [places, areas, filter, selectedId],
  );
  const selectedFeature = [...places, ...areas, stay].find(
    feature => feature?.id === selectedId,
  );

  // `panelHeight` is known only after the sheet's layout, so its change centres the selection again.
  const showSelection = useEffectEvent(
    () => selectedFeature && camera.showFeature(selectedFeature),
  );
  useEffect(() => {
    showSelection();
  }, [selectedFeature?.id, panelHeight, content.isLoading]);

  function selectFeature(feature?: MapFeature): void {
    setColocatedPlaces(undefined);
    onSelectionChange(feature?.id);
  }

  function selectFilter(selectedFilter: PlaceFilter): void {
    selectFeature();
    setFilter(selectedFilter);
    camera.revealFeatures(filterFeatures(content, selectedFilter));
  }

  function openCluster(clusterPlaces: PlaceRead[]): void {
    selectFeature();
    if (arePlacesColocated(clusterPlaces)) {
      setColocatedPlaces(clusterPlaces);
    } else {
      camera.showPoints(clusterPlaces);
    }
  }

  function showPosition(point: Coordinates): void {
    onCountryChange(undefined);
    camera.showPoint(point);
  }

  const sheetProps = {
    onClose: () => selectFeature(),
    onHeightChange: setPanelHeight,
  };
  return (
    <ScreenFrame>
      <View style={[styles.layers, { paddingTop: topInset }]}>
        <FeatureMap
          {...features}
          stay={stay}
          position={position}
          selectedId={selectedId}
          camera={camera}
          insets={{
            top: topInset + (hasChips ? CHIP_ROW_HEIGHT : 0),
            bottom: panelHeight,
          }}
          onSelect={selectFeature}
          onClusterPress={openCluster}
        />
        {hasChips && (
          <FilterChips
            filters={FILTERS}
            selectedFilter={filter}
            onSelect={selectFilter}
          />
        )}
        {selectedFeature && (
          <FeatureSheet
            feature={selectedFeature}
            origin={content.origin}
            {...sheetProps}
          />
        )}
        {!selectedFeature && colocatedPlaces && (
          <ClusterSheet
            places={colocatedPlaces}
            onSelect={selectFeature}
            {...sheetProps}
          />
        )}
        {!selectedFeature && !colocatedPlaces && (
          <>
            <MapSummaryPanel
              content={content}
              onCountryChange={onCountryChange}
              onHeightChange={setPanelHeight}
            />
            <MapControls
              position={position}
              bottomInset={panelHeight}
              onLocate={showPosition}
            />
          </>
        )}
      </View>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ layers: { flex: 1, overflow: 'hidden' } });
