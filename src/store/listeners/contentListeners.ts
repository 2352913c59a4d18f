import { removeAllContent } from '../contentStorage';
import { selectPinnedCountryCodes } from '../selectors/countrySelectors';
import { selectIsStorageLoaded } from '../slices/deviceSlice';
import { selectUserId } from '../slices/sessionSlice';
import { downloadPinnedCountries } from '../thunks/destinationThunks';
import { observeState, type ListenerContext } from './listenerSupport';

export function startContentListeners({
  store,
  services,
}: ListenerContext): void {
  // This also runs at start, which completes a removal that failed or was interrupted.
  observeState(store, selectUserId, userId => {
    if (userId === null) {
      removeAllContent(services.storage);
    }
  });

  observeState(
    store,
    state => selectPinnedCountryCodes(state, Date.now()).join(),
    () => {
      // At start, the first sync downloads instead, after any pending alert.
      if (selectIsStorageLoaded(store.getState())) {
        store.dispatch(downloadPinnedCountries());
      }
    },
  );
}
