import {
  createAction,
  type Dispatch,
  type StoreEnhancer,
} from '@reduxjs/toolkit';
import { alertRaised } from './slices/alertsSlice';

const renderingResumed = createAction('renderingResumed');

/**
 * A store enhancer that notifies React of a new alert in the next task. The alert's request leaves
 * after several microtasks, and React would otherwise render in the first of them.
 */
export const deferRenderingOnAlert: StoreEnhancer =
  createStore => (reducer, preloadedState) => {
    const store = createStore(reducer, preloadedState);
    let isDeferring = false;

    function resumeRendering(): void {
      isDeferring = false;
      (store.dispatch as Dispatch)(renderingResumed());
    }

    return {
      ...store,
      dispatch(action) {
        if (alertRaised.match(action)) {
          isDeferring = true;
          setTimeout(resumeRendering, 0);
        }
        return store.dispatch(action);
      },
      subscribe: listener =>
        store.subscribe(() => {
          if (!isDeferring) {
            listener();
          }
        }),
    };
  };
