/** The rows of the Emergency screen's progress card that describe location sharing. */
import type { TFunction } from 'i18next';
import type { LocationReason } from '../../api/generatedApi';
import {
  isBlockingProblem,
  type LocationProblem,
} from '../../store/selectors/trackingSelectors';
import { isAlertOpen, type LocalAlert } from '../../utils/localAlert';
import { MINUTE_MS } from '../../utils/time';
import type { Step } from '../common/StepList';

export const CURRENT_POSITION_MAX_AGE_MS = 5 * MINUTE_MS;

export interface SharingStepInput {
  alert: LocalAlert;
  now: number;
  isConnectionLost: boolean;
  locationProblem: LocationProblem | null;
  lastSharedAt: number | null;
  trackingReason: LocationReason | null;
  onResolveLocationProblem(): void;
  t: TFunction;
}

function describeLocationProblem(
  problem: LocationProblem,
  { onResolveLocationProblem, t }: SharingStepInput,
): Pick<Step, 'detail' | 'action'> {
  return {
    detail: t(`emergency.step.locationProblem.${problem}`),
    action: {
      label: t(`tracking.problem.${problem}.action`),
      onPress: onResolveLocationProblem,
    },
  };
}

export function buildSharingStep(input: SharingStepInput): Step | null {
  const { alert, now, locationProblem, lastSharedAt, t } = input;
  // After a late cancellation the alert stays open, and so sharing continues.
  const isEnding =
    alert.cancelledAt !== null && !alert.server?.cancelRequestedAt;
  if (!isAlertOpen(alert) || isEnding) {
    return null;
  }
  if (isBlockingProblem(locationProblem)) {
    return {
      status: 'failed',
      title: t('emergency.step.notSharing'),
      ...describeLocationProblem(locationProblem, input),
    };
  }
  if (alert.deliveredAt === null || input.isConnectionLost) {
    return null;
  }
  if (now - (lastSharedAt ?? 0) >= CURRENT_POSITION_MAX_AGE_MS) {
    return {
      status: 'running',
      title: t('emergency.step.locating'),
      detail: t('emergency.step.locatingDetail'),
    };
  }
  const title = t('emergency.step.sharing');
  return locationProblem
    ? {
        status: 'limited',
        title,
        ...describeLocationProblem(locationProblem, input),
      }
    : { status: 'done', title, detail: t('emergency.step.sharingDetail') };
}

export function buildTrackingOutcomeStep({
  alert,
  trackingReason,
  t,
}: SharingStepInput): Step | null {
  if (isAlertOpen(alert)) {
    return null;
  }
  return trackingReason
    ? {
        status: 'done',
        title: t('emergency.step.sharingContinues'),
        detail: t(`emergency.step.sharingContinuesDetail.${trackingReason}`),
      }
    : {
        status: 'done',
        title: t('emergency.step.sharingEnded'),
        detail: t('emergency.step.sharingEndedDetail'),
      };
}
