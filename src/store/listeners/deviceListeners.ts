import { resolveLanguage } from '../../locales/createI18n';
import { MINUTE_MS } from '../../utils/time';
import {
  connectivityChanged,
  foregroundChanged,
  selectIsForeground,
  selectPermission,
} from '../slices/deviceSlice';
import { selectUserId } from '../slices/sessionSlice';
import { selectLanguageSetting } from '../slices/settingsSlice';
import { refreshPermissions } from '../thunks/permissionThunks';
import { refreshPosition } from '../thunks/positionThunks';
import type { RootState } from '../types';
import {
  observeState,
  startInterval,
  type ListenerContext,
} from './listenerSupport';

const FOREGROUND_POSITION_INTERVAL_MS = MINUTE_MS;

function selectNeedsForegroundPosition(state: RootState): boolean {
  return (
    selectUserId(state) !== null &&
    selectIsForeground(state) &&
    selectPermission(state, 'location') === 'granted'
  );
}

/** Mirrors the phone's state in the store. */
export function startDeviceListeners({
  store,
  services,
  i18n,
}: ListenerContext): void {
  const { dispatch } = store;

  function applyLanguage(): void {
    const { languageCodes } = services.locale.getLocale();
    const language = resolveLanguage([
      selectLanguageSetting(store.getState()),
      ...languageCodes,
    ]);
    if (language !== i18n.language) {
      i18n.changeLanguage(language);
    }
  }

  dispatch(foregroundChanged(services.lifecycle.isForeground()));
  services.lifecycle.onForegroundChange(isForeground =>
    dispatch(foregroundChanged(isForeground)),
  );
  services.network.onConnectivityChange(isOnline =>
    dispatch(connectivityChanged(isOnline)),
  );

  observeState(store, selectLanguageSetting, applyLanguage);
  // Permissions and the language change in the system settings, while the app is in the background.
  observeState(store, selectIsForeground, () => {
    dispatch(refreshPermissions());
    applyLanguage();
  });
  observeState(store, selectNeedsForegroundPosition, isNeeded => {
    if (isNeeded) {
      dispatch(refreshPosition());
      return startInterval(
        () => dispatch(refreshPosition()),
        FOREGROUND_POSITION_INTERVAL_MS,
      );
    }
  });
}
