import { AppState } from 'react-native';
import type { LifecycleService } from '../LifecycleService';

export const nativeLifecycle: LifecycleService = {
  isForeground: () => AppState.currentState === 'active',
  onForegroundChange(listener) {
    AppState.addEventListener('change', state => listener(state === 'active'));
  },
};
