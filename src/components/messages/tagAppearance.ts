import type { Tone } from '../../theme/colors';
import type { MessageTagName } from '../../utils/messageText';
import type { IconName } from '../common/Icon';

export interface Appearance {
  icon: IconName;
  tone: Tone;
}

export const TAG_APPEARANCES: Record<MessageTagName, Appearance> = {
  critical: { icon: 'alert-octagon', tone: 'danger' },
  warning: { icon: 'alert', tone: 'warning' },
  info: { icon: 'information', tone: 'info' },
  allClear: { icon: 'check-circle', tone: 'success' },
};
