import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { AreaRead, PlaceRead } from '../../api/generatedApi';
import { useRuntime } from '../../hooks/useRuntime';
import type { DistanceOrigin } from '../../utils/distanceOrigin';
import { FeatureSheet } from './FeatureSheet';

interface FeatureSheetLayoutProps {
  feature: PlaceRead | AreaRead | undefined;
  origin: DistanceOrigin | null;
  onClose(): void;
  children: ReactNode;
}

/** Shows the modal sheet of `feature`, if there is one, over the screen in `children`. */
export function FeatureSheetLayout({
  feature,
  origin,
  onClose,
  children,
}: FeatureSheetLayoutProps): ReactElement {
  const navigation = useNavigation();
  const { map } = useRuntime().services;

  function showOnMap({ countryCode, id }: PlaceRead | AreaRead): void {
    navigation.navigate(
      'Tabs',
      { screen: 'Map', params: { countryCode, featureId: id } },
      { pop: true },
    );
  }

  return (
    <View style={styles.layer}>
      <View
        importantForAccessibility={feature ? 'no-hide-descendants' : 'auto'}
        style={styles.layer}
      >
        {children}
      </View>
      {feature && (
        <FeatureSheet
          isModal
          feature={feature}
          origin={origin}
          onClose={onClose}
          onShowOnMap={map.isAvailable() ? () => showOnMap(feature) : undefined}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ layer: { flex: 1, overflow: 'hidden' } });
