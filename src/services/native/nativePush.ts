import { AppState, Platform } from 'react-native';
import type { OngoingNotice } from '../BackgroundService';
import type { MessageListener, PushGateway } from '../PushGateway';
import { acquireForegroundService } from './foregroundService';

/** Android can refuse a start from the background, so each return to the app starts it again. */
function holdForegroundService(notice: OngoingNotice): () => void {
  let releaseService = acquireForegroundService(notice, 'low');
  const subscription = AppState.addEventListener('change', state => {
    if (state === 'active') {
      const releasePrevious = releaseService;
      releaseService = acquireForegroundService(notice, 'low');
      releasePrevious();
    }
  });
  return () => {
    subscription.remove();
    releaseService();
  };
}

/**
 * On Android a foreground service keeps the connection open. iOS suspends it with the app, which
 * then catches up on each background refresh and location event.
 */
export function createNativePush(): PushGateway {
  let messageListener: MessageListener | undefined;
  const cleanups: (() => void)[] = [];
  return {
    register({ openConnection, notice }) {
      cleanups.push(openConnection(message => messageListener?.(message)));
      if (Platform.OS === 'android') {
        cleanups.push(holdForegroundService(notice));
      }
    },
    onMessage(listener) {
      messageListener = listener;
    },
    unregister: () => cleanups.splice(0).forEach(cleanup => cleanup()),
  };
}
