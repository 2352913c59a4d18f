import type { LocationReason } from '../../api/generatedApi';
import { isAlertOpen, isCancelledBeforeDelivery } from '../../utils/localAlert';
import { MINUTE_MS } from '../../utils/time';
import { POINT_INTERVALS_MS } from '../../utils/trackingRules';
import { selectPermission } from '../slices/deviceSlice';
import type { RootState } from '../types';
import { selectOwnAlerts } from './alertSelectors';

const MAX_SHARING_DELAY_MS = 4 * MINUTE_MS;

/** A setting of the phone that prevents or limits sharing. */
export type LocationProblem =
  'servicesOff' | 'noPermission' | 'foregroundOnly' | 'approximate';

export type TrackingStatus =
  LocationProblem | 'off' | 'waiting' | 'locating' | 'sharing';

/** Why the position is being shared, or null when it is not. */
export function selectTrackingReason(state: RootState): LocationReason | null {
  const isEmergency = selectOwnAlerts(state).some(
    alert => isAlertOpen(alert) && !isCancelledBeforeDelivery(alert),
  );
  if (isEmergency) {
    return 'emergency';
  }
  return state.tracking.isOptedIn ? 'tracking' : null;
}

/** When the newest position that the server has was recorded. */
export function selectLastSharedAt(state: RootState): number | null {
  return state.tracking.lastSharedAt;
}

export function selectHasPendingUpload({ tracking }: RootState): boolean {
  return tracking.pendingChanges.length + tracking.pendingPoints.length > 0;
}

/** The number of points whose upload has failed. */
export function selectWaitingPointCount({ tracking }: RootState): number {
  return tracking.hasUploadFailed ? tracking.pendingPoints.length : 0;
}

export function isBlockingProblem(
  status: TrackingStatus | null,
): status is 'servicesOff' | 'noPermission' {
  return status === 'servicesOff' || status === 'noPermission';
}

/** The most severe problem. A permission that has not been checked yet is not a problem. */
export function selectLocationProblem(
  state: RootState,
): LocationProblem | null {
  const { provider, hasTrackerFailed } = state.position;
  const foreground = selectPermission(state, 'location') ?? 'granted';
  const background = selectPermission(state, 'backgroundLocation') ?? 'granted';
  if (!provider.isEnabled && foreground !== 'requestable') {
    return 'servicesOff';
  }
  if (foreground !== 'granted') {
    return 'noPermission';
  }
  if (background !== 'granted' || hasTrackerFailed) {
    return 'foregroundOnly';
  }
  return provider.isPrecise ? null : 'approximate';
}

export function selectTrackingStatus(
  state: RootState,
  now: number,
): TrackingStatus {
  const reason = selectTrackingReason(state);
  const problem = selectLocationProblem(state);
  if (!reason) {
    return 'off';
  }
  if (isBlockingProblem(problem)) {
    return problem;
  }
  if (state.tracking.hasUploadFailed && selectHasPendingUpload(state)) {
    return 'waiting';
  }
  const sharedAgeMs = now - (selectLastSharedAt(state) ?? 0);
  if (sharedAgeMs > POINT_INTERVALS_MS[reason] + MAX_SHARING_DELAY_MS) {
    return 'locating';
  }
  return problem ?? 'sharing';
}
