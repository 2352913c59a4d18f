/** The rows of the Emergency screen's progress card. Each states only what is confirmed. */
import { formatCoordinates } from '../../utils/coordinates';
import type { Formatters } from '../../utils/formatters';
import {
  getPendingRequestType,
  isAlertOpen,
  RETRY_INTERVAL_MS,
} from '../../utils/localAlert';
import type { Step } from '../common/StepList';
import {
  buildSharingStep,
  buildTrackingOutcomeStep,
  CURRENT_POSITION_MAX_AGE_MS,
  type SharingStepInput,
} from './sharingSteps';

interface AlertStepInput extends SharingStepInput {
  isSaved: boolean;
  formatters: Formatters;
}

function buildSavedStep({
  alert,
  isSaved,
  t,
  formatters,
}: AlertStepInput): Step {
  if (!isSaved) {
    return {
      status: 'failed',
      title: t('emergency.step.unsaved'),
      detail: t('emergency.step.unsavedDetail'),
    };
  }
  const position = alert.position
    ? formatCoordinates(alert.position)
    : t('emergency.step.noPosition');
  const detail = `${formatters.formatTime(alert.createdAt)} · ${position}`;
  return { status: 'done', title: t('emergency.step.saved'), detail };
}

function describeDeliveredPosition({
  alert: { server },
  t,
  formatters,
}: AlertStepInput): string | null {
  if (!server) {
    return null;
  }
  const { positionRecordedAt: recordedAt, accuracyM, stayCity } = server;
  if (!recordedAt) {
    return stayCity
      ? t('emergency.step.withStay', { city: stayCity })
      : t('emergency.step.noPosition');
  }
  const parts = [t('emergency.step.withPosition')];
  if (
    Date.parse(server.receivedAt) - Date.parse(recordedAt) >
    CURRENT_POSITION_MAX_AGE_MS
  ) {
    parts.push(
      t('emergency.step.positionTime', {
        time: formatters.formatDateTime(recordedAt),
      }),
    );
  } else if (accuracyM !== null) {
    parts.push(
      t('emergency.step.accuracy', {
        distance: formatters.formatDistance(accuracyM),
      }),
    );
  }
  return parts.join(', ');
}

function buildDeliveryStep(input: AlertStepInput): Step {
  const { alert, t, formatters } = input;
  if (alert.deliveredAt === null) {
    return buildSavedStep(input);
  }
  const details = [
    formatters.formatTime(alert.deliveredAt),
    describeDeliveredPosition(input),
  ];
  return {
    status: 'done',
    title: t('emergency.step.delivered'),
    detail: details.filter(Boolean).join(' · '),
  };
}

function buildConnectionStep({
  isConnectionLost,
  t,
}: AlertStepInput): Step | null {
  return isConnectionLost
    ? {
        status: 'failed',
        title: t('emergency.step.connectionLost'),
        detail: t('emergency.step.connectionLostDetail'),
      }
    : null;
}

function buildOfficerStep({
  alert,
  isConnectionLost,
  t,
  formatters,
}: AlertStepInput): Step | null {
  if (alert.server?.acknowledgedAt) {
    const title = t(
      isAlertOpen(alert)
        ? 'emergency.step.responding'
        : 'emergency.step.responded',
    );
    return {
      status: 'done',
      title,
      detail: formatters.formatTime(alert.server.acknowledgedAt),
    };
  }
  return alert.deliveredAt !== null &&
    isAlertOpen(alert) &&
    alert.cancelledAt === null &&
    !isConnectionLost
    ? {
        status: 'upcoming',
        title: t('emergency.step.waiting'),
        detail: t('emergency.step.waitingDetail'),
      }
    : null;
}

function buildTravellerUpdateStep({
  alert,
  t,
  formatters,
}: AlertStepInput): Step | null {
  if (alert.cancelledAt !== null) {
    return {
      status: 'done',
      title: t('emergency.step.cancelled'),
      detail: formatters.formatTime(alert.cancelledAt),
    };
  }
  if (!isAlertOpen(alert)) {
    return null;
  }
  if (alert.server?.safeReportedAt) {
    return {
      status: 'done',
      title: t('emergency.step.safeReported'),
      detail: t('emergency.step.safeReportedDetail'),
    };
  }
  return alert.isSafeReported
    ? { status: 'running', title: t('emergency.step.safePending') }
    : null;
}

function buildRetryStep({ alert, now, t }: AlertStepInput): Step | null {
  const requestType = getPendingRequestType(alert);
  if (requestType !== 'raise' && requestType !== 'cancel') {
    return null;
  }
  if (!alert.hasFailedAttempt) {
    return { status: 'running', title: t('emergency.step.sending') };
  }
  const remainingMs = (alert.lastAttemptAt ?? now) + RETRY_INTERVAL_MS - now;
  return {
    status: 'running',
    title: t('emergency.step.nextTry', {
      count: Math.max(1, Math.ceil(remainingMs / 1000)),
    }),
    detail: t('emergency.step.attempts', { count: alert.attemptCount }),
  };
}

function buildResolutionStep({
  alert: { server, cancelledAt },
  t,
  formatters,
}: AlertStepInput): Step | null {
  const title = t('emergency.step.resolved');
  if (server?.state === 'resolved') {
    return {
      status: 'done',
      title,
      detail: server.closedAt
        ? formatters.formatTime(server.closedAt)
        : undefined,
    };
  }
  return server?.state === 'acknowledged' && cancelledAt === null
    ? { status: 'upcoming', title, detail: t('emergency.step.resolvedDetail') }
    : null;
}

export function buildAlertSteps(input: AlertStepInput): Step[] {
  return [
    buildDeliveryStep(input),
    buildConnectionStep(input),
    buildSharingStep(input),
    buildOfficerStep(input),
    buildTravellerUpdateStep(input),
    buildRetryStep(input),
    buildResolutionStep(input),
    buildTrackingOutcomeStep(input),
  ].filter(step => step !== null);
}
