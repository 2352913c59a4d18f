import { selectWarningPosition } from '../selectors/areaWarningSelectors';
import { contentLoaded } from '../slices/contentSlice';
import { evaluateAreaWarnings } from '../thunks/areaWarningThunks';
import {
  observeAction,
  observeState,
  type ListenerContext,
} from './listenerSupport';

export function startAreaWarningListeners({ store }: ListenerContext): void {
  observeState(
    store,
    state => selectWarningPosition(state, Date.now()),
    () => {
      store.dispatch(evaluateAreaWarnings());
    },
  );
  // A new area can be drawn around a traveller who does not move.
  observeAction(store, contentLoaded.match, ({ payload }) => {
    if (payload.id.resource === 'areas') {
      store.dispatch(evaluateAreaWarnings());
    }
  });
}
