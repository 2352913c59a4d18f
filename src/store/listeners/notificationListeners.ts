import { routeRequested } from '../slices/navigationSlice';
import { isSignOutAction, selectUserId } from '../slices/sessionSlice';
import { observeAction, type ListenerContext } from './listenerSupport';

export function startNotificationListeners({
  store,
  services: { notifications },
  i18n,
}: ListenerContext): void {
  function applyChannelNames(): void {
    notifications.setChannelNames(
      i18n.t('messages.channels', { returnObjects: true }),
    );
  }
  applyChannelNames();
  i18n.on('languageChanged', applyChannelNames);

  notifications.onPress(target => {
    if (selectUserId(store.getState()) !== null) {
      store.dispatch(routeRequested(target));
    }
  });
  observeAction(store, isSignOutAction, () =>
    notifications.cancelAllNotifications(),
  );
}
