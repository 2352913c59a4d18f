import type { ColorName, Tone } from '../../theme/colors';
import type { TimerPhase } from '../../utils/checkInTimer';
import type { IconName } from '../common/Icon';

interface TimerAppearance {
  icon: IconName;
  /** For Home's card. */
  tone: Tone;
  /** For the header of the timer's screen. */
  fill: ColorName;
  text: ColorName;
}

const NORMAL_COLORS = { tone: 'info', fill: 'header', text: 'onFill' } as const;
const WARNING_COLORS = {
  tone: 'warning',
  fill: 'alertUndelivered',
  text: 'onLightFill',
} as const;
const ALERT_COLORS = {
  tone: 'danger',
  fill: 'alertSent',
  text: 'onFill',
} as const;

export const TIMER_APPEARANCES: Record<TimerPhase, TimerAppearance> = {
  running: { icon: 'timer-outline', ...NORMAL_COLORS },
  dueSoon: { icon: 'timer-alert-outline', ...WARNING_COLORS },
  undelivered: { icon: 'cloud-off-outline', ...WARNING_COLORS },
  undeliveredOverdue: { icon: 'cloud-off-outline', ...ALERT_COLORS },
  overdue: { icon: 'timer-alert-outline', ...ALERT_COLORS },
  missed: { icon: 'alarm-light', ...ALERT_COLORS },
};
