import { useEffect } from 'react';
import { Pressable, View } from 'react-native';

/** A MapView of plain views. Its viewport is exactly `frame`. */
export function PlainMapView({
  frame,
  markers,
  polygons,
  polylines,
  onViewportChange,
  onPress,
}) {
  useEffect(() => {
    onViewportChange?.(frame);
  }, [frame, onViewportChange]);

  return (
    <View testID="map" frame={frame} onMapPress={onPress}>
      {polygons.map(({ key, ...polygon }) => (
        <View key={key} testID="map-polygon" {...polygon} />
      ))}
      {polylines.map(({ key, ...polyline }) => (
        <View key={key} testID="map-polyline" {...polyline} />
      ))}
      {markers.map(marker => (
        <Pressable
          key={marker.key}
          testID="map-marker"
          role={marker.onPress ? 'button' : 'img'}
          aria-label={marker.accessibilityLabel}
          onPress={marker.onPress}
        >
          {marker.content}
        </Pressable>
      ))}
    </View>
  );
}
