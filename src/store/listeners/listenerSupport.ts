import { addListener, type UnknownAction } from '@reduxjs/toolkit';
import type { Persistor } from 'redux-persist';
import type { OngoingNotice } from '../../services/BackgroundService';
import type { Dependencies } from '../Dependencies';
import type { AppStore, AppThunk, RootState } from '../types';

export interface ListenerContext extends Dependencies {
  store: AppStore;
  persistor: Persistor;
}

type Cleanup = (() => void) | void;

/**
 * Like `useEffect`, without a component: runs `effect` now and whenever the selected value changes,
 * after the cleanup function of its previous run.
 */
export function observeState<Value>(
  store: AppStore,
  selector: (state: RootState) => Value,
  effect: (value: Value) => Cleanup,
): void {
  let lastRun: { value: Value; cleanup: Cleanup } | undefined;
  let isRunning = false;

  function hasValueChanged(): boolean {
    return !lastRun || lastRun.value !== selector(store.getState());
  }

  function runEffectIfChanged(): void {
    // An effect that dispatches re-enters here; the loop below handles the new value.
    if (isRunning) {
      return;
    }
    isRunning = true;
    try {
      while (hasValueChanged()) {
        lastRun?.cleanup?.();
        lastRun = { value: selector(store.getState()), cleanup: undefined };
        lastRun.cleanup = effect(lastRun.value);
      }
    } finally {
      isRunning = false;
    }
  }

  store.dispatch(
    addListener({ predicate: hasValueChanged, effect: runEffectIfChanged }),
  );
  runEffectIfChanged();
}

/** Runs `effect` after the reducers of each action that `matcher` accepts. */
export function observeAction<Action extends UnknownAction>(
  store: AppStore,
  matcher: (action: UnknownAction) => action is Action,
  effect: (action: Action) => unknown,
): void {
  store.dispatch(
    addListener({
      predicate: matcher,
      effect: action => {
        effect(action as Action);
      },
    }),
  );
}

/** Calls `task` every `intervalMs`, and returns the function that stops it. */
export function startInterval(
  task: () => unknown,
  intervalMs: number,
): () => void {
  const timer = setInterval(task, intervalMs);
  return () => clearInterval(timer);
}

/** Dispatches `createAttempt()` every `intervalMs` while `selectIsPending` is true. */
export function retryWhilePending(
  store: AppStore,
  selectIsPending: (state: RootState) => boolean,
  createAttempt: () => AppThunk<unknown>,
  intervalMs: number,
): void {
  observeState(store, selectIsPending, isPending => {
    if (isPending) {
      return startInterval(() => store.dispatch(createAttempt()), intervalMs);
    }
  });
}

/** Keeps timers running in the background while `selectIsPending` is true. */
export function keepRunningWhilePending(
  { store, services }: ListenerContext,
  selectIsPending: (state: RootState) => boolean,
  getNotice: () => OngoingNotice,
): void {
  observeState(store, selectIsPending, isPending => {
    if (isPending) {
      return services.background.keepRunning(getNotice());
    }
  });
}
