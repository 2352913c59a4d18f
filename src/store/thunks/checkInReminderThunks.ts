import { resolveLanguage } from '../../locales/createI18n';
import { REMINDER_LEAD_TIME_MS, roundToMinute } from '../../utils/checkInTimer';
import { createFormatters } from '../../utils/formatters';
import { selectHasOpenAlert } from '../selectors/alertSelectors';
import type { AppThunk } from '../types';

/** Each reminder has the text of the phase that the timer is in when it is displayed. */
const REMINDERS = [
  {
    id: 'check-in-due-soon',
    leadTimeMs: REMINDER_LEAD_TIME_MS,
    phase: 'dueSoon',
    pendingPhase: 'undelivered',
  },
  {
    id: 'check-in-overdue',
    leadTimeMs: 0,
    phase: 'overdue',
    pendingPhase: 'undeliveredOverdue',
  },
] as const;

/** Schedules the reminders with the system, which displays them even if the app is not running. */
export function updateCheckInReminders(): AppThunk {
  return (_dispatch, getState, { services, i18n }) => {
    const { notifications, locale } = services;
    const { timer, delivery } = getState().checkIn;
    if (!timer) {
      REMINDERS.forEach(({ id }) => notifications.cancelNotification(id));
      return;
    }

    const time = createFormatters(
      i18n.t,
      resolveLanguage([i18n.language]),
      locale.getLocale(),
    ).formatTime(roundToMinute(timer.dueAt));
    for (const { id, leadTimeMs, phase, pendingPhase } of REMINDERS) {
      const displayTime = timer.dueAt - leadTimeMs;
      const textKey = delivery ? pendingPhase : phase;
      if (displayTime > Date.now()) {
        // After an extension, this removes the displayed reminder of the earlier deadline.
        notifications.cancelNotification(id);
        notifications.scheduleNotification(
          {
            id,
            title: i18n.t(`extras.checkIn.phase.${textKey}.title`, { time }),
            body: i18n.t(`extras.checkIn.phase.${textKey}.summary`, { time }),
            // During an alert the traveller may be hiding.
            channel: selectHasOpenAlert(getState()) ? 'silent' : 'critical',
            target: { name: 'CheckInTimer' },
          },
          displayTime,
        );
      }
    }
  };
}
