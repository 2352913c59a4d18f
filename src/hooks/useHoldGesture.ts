import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { holdChanged, selectIsForeground } from '../store/slices/deviceSlice';
import { refreshPosition } from '../store/thunks/positionThunks';
import { useRuntime } from './useRuntime';

export const HOLD_DURATION_MS = 2_000;
const HAPTIC_TICK_DELAYS_MS = [0, 500, 1_000, 1_500];

interface HoldGesture {
  /** When the current hold began, or null between holds. */
  startedAt: number | null;
  startHold(): void;
  resetHold(): void;
}

/** Calls `onComplete` after one uninterrupted hold of HOLD_DURATION_MS. */
export function useHoldGesture(onComplete: () => void): HoldGesture {
  const dispatch = useAppDispatch();
  const { haptics } = useRuntime().services;
  const isForeground = useAppSelector(selectIsForeground);
  const isFocused = useIsFocused();
  const [startedAt, setStartedAt] = useState<number | null>(null);
  const timers = useRef<ReturnType<typeof setTimeout>[]>([]);

  const resetHold = useCallback(() => {
    if (timers.current.length > 0) {
      timers.current.splice(0).forEach(timer => clearTimeout(timer));
      setStartedAt(null);
      dispatch(holdChanged(false));
    }
  }, [dispatch]);

  // The cleanup runs on an incoming call, and when another screen opens or the button unmounts.
  useEffect(() => resetHold, [resetHold, isForeground, isFocused]);

  function completeHold(): void {
    onComplete();
    resetHold();
    haptics.playPattern('impact');
  }

  function startHold(): void {
    resetHold();
    timers.current = [
      setTimeout(completeHold, HOLD_DURATION_MS),
      ...HAPTIC_TICK_DELAYS_MS.map(delay =>
        setTimeout(() => haptics.playPattern('tick'), delay),
      ),
    ];
    setStartedAt(Date.now());
    dispatch(holdChanged(true));
    // A fix that arrives during the hold is sent with the alert.
    dispatch(refreshPosition());
  }

  return { startedAt, startHold, resetHold };
}
