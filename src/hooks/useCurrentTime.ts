import { useEffect, useReducer } from 'react';
import { useAppSelector } from '../store/hooks';
import { selectIsForeground } from '../store/slices/deviceSlice';
import { MINUTE_MS } from '../utils/time';

/** The time of this render. Renders again every `intervalMs` and on return to the foreground. */
export function useCurrentTime(intervalMs: number = MINUTE_MS / 2): number {
  const isForeground = useAppSelector(selectIsForeground);
  const [, requestRender] = useReducer(
    (renderCount: number) => renderCount + 1,
    0,
  );

  useEffect(() => {
    if (isForeground) {
      const timer = setInterval(requestRender, intervalMs);
      return () => clearInterval(timer);
    }
  }, [intervalMs, isForeground]);

  return Date.now();
}
