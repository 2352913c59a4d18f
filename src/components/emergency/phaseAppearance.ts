import type { ColorName } from '../../theme/colors';
import type { AlertPhase } from '../../utils/alertPhase';
import type { IconName } from '../common/Icon';

interface PhaseAppearance {
  icon: IconName;
  fill: ColorName;
  text: ColorName;
}

export const PHASE_APPEARANCES: Record<AlertPhase, PhaseAppearance> = {
  sending: {
    icon: 'access-point',
    fill: 'alertUndelivered',
    text: 'onLightFill',
  },
  notDelivered: {
    icon: 'cloud-off-outline',
    fill: 'alertUndelivered',
    text: 'onLightFill',
  },
  sent: { icon: 'check-bold', fill: 'alertSent', text: 'onFill' },
  unanswered: { icon: 'phone-alert', fill: 'alertSent', text: 'onFill' },
  acknowledged: {
    icon: 'shield-account',
    fill: 'alertAcknowledged',
    text: 'onFill',
  },
  cancellationPending: {
    icon: 'timer-sand',
    fill: 'alertUndelivered',
    text: 'onLightFill',
  },
  cancellationUnconfirmed: {
    icon: 'timer-sand',
    fill: 'alertUndelivered',
    text: 'onLightFill',
  },
  cancelled: { icon: 'bell-cancel', fill: 'header', text: 'onFill' },
  resolved: { icon: 'shield-check', fill: 'header', text: 'onFill' },
};
