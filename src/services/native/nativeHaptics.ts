import { trigger } from 'react-native-haptic-feedback';
import type { HapticsService } from '../HapticsService';

const FEEDBACK_TYPES = {
  tick: 'impactLight',
  impact: 'impactHeavy',
  success: 'notificationSuccess',
} as const;

export const nativeHaptics: HapticsService = {
  playPattern: pattern => trigger(FEEDBACK_TYPES[pattern]),
};
