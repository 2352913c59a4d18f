import BackgroundGeolocation, {
  type Config,
} from 'react-native-background-geolocation';
import type { TrackingOptions } from '../LocationService';

export function buildTrackingConfig({
  intervalSeconds,
  distanceMeters,
  isContinuous,
  notice,
}: TrackingOptions): Config {
  return {
    geolocation: {
      desiredAccuracy: BackgroundGeolocation.DesiredAccuracy.High,
      distanceFilter: distanceMeters,
      // By default, distanceFilter grows with speed.
      disableElasticity: true,
      // The default filter smooths fixes and drops those worse than 100 m, so all approximate ones.
      filter: {
        policy: BackgroundGeolocation.LocationFilterPolicy.PassThrough,
        trackingAccuracyThreshold: 0,
      },
      pausesLocationUpdatesAutomatically: !isContinuous,
      // The app requests and explains the permission itself.
      disableLocationAuthorizationAlert: true,
      locationAuthorizationRequest: 'Any',
    },
    activity: { disableStopDetection: isContinuous },
    app: {
      stopOnTerminate: false,
      startOnBoot: true,
      enableHeadless: true,
      heartbeatInterval: intervalSeconds,
      // iOS has heartbeats only with preventSuspend. Otherwise background refresh takes the fix.
      preventSuspend: isContinuous,
      notification: {
        title: notice.title,
        text: notice.body,
        channelName: notice.title,
        smallIcon: 'drawable/ic_notification',
      },
    },
    persistence: { persistMode: BackgroundGeolocation.PersistMode.None },
  };
}
