import { Platform } from 'react-native';
import Config from 'react-native-config';
import type { MapService } from '../MapService';
import { NativeMapView } from './NativeMapView';

export const nativeMap: MapService = {
  // iOS uses Apple Maps, which needs no key.
  isAvailable: () =>
    Platform.OS !== 'android' || Boolean(Config.GOOGLE_MAPS_API_KEY?.trim()),
  MapView: NativeMapView,
};
