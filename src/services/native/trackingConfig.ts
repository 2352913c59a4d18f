import BackgroundGeolocation, {
  type Config,
} from 'react-native-background-geolocation';
import type { TrackingOptions } from '../LocationService';

export function buildTrackingConfig({
  intervalSeconds,
  distanceMeters,
  isContinuous,
  hasBackgroundPermission,
  notice,
}: TrackingOptions): Config {
  return {
    geolocation: {
      desiredAccuracy: BackgroundGeolocation.DesiredAccuracy.High,
      // Continuous tracking has no heartbeats, so it needs the fixes of a stationary phone too.
      distanceFilter: isContinuous ? 0 : distanceMeters,
      ...(isContinuous && {
        locationUpdateInterval: intervalSeconds * 1000,
        allowIdenticalLocations: true,
      }),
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
      locationAuthorizationRequest: hasBackgroundPermission
        ? 'Any'
        : 'WhenInUse',
    },
    activity: {
      disableStopDetection: isContinuous,
      // Otherwise the motion permission's prompt could cover the Emergency screen.
      disableMotionActivityUpdates: isContinuous,
    },
    app: {
      stopOnTerminate: false,
      startOnBoot: true,
      enableHeadless: true,
      // Android only: on a stationary iPhone, background refresh takes the fix.
      heartbeatInterval: intervalSeconds,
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
