import type { Dependencies } from '../Dependencies';
import type { AppThunk } from '../types';

interface ActiveRun {
  completion: Promise<void>;
  isRerunRequested: boolean;
}

/**
 * Returns a creator for `thunk` whose runs never overlap in one store. Dispatches during a run
 * cause one more run after it, and resolve when that has finished.
 */
export function serializeThunk(
  thunk: AppThunk<Promise<void>>,
): () => AppThunk<Promise<void>> {
  const activeRuns = new WeakMap<Dependencies, ActiveRun>();

  return () => (dispatch, _getState, dependencies) => {
    const activeRun = activeRuns.get(dependencies);
    if (activeRun) {
      activeRun.isRerunRequested = true;
      return activeRun.completion;
    }
    const run: ActiveRun = {
      completion: Promise.resolve(),
      isRerunRequested: true,
    };

    async function runWhileRequested(): Promise<void> {
      try {
        while (run.isRerunRequested) {
          run.isRerunRequested = false;
          await dispatch(thunk);
        }
      } finally {
        activeRuns.delete(dependencies);
      }
    }

    activeRuns.set(dependencies, run);
    run.completion = runWhileRequested();
    return run.completion;
  };
}
