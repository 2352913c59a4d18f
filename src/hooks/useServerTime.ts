import { useAppSelector } from '../store/hooks';
import { selectClockOffsetMs } from '../store/slices/deviceSlice';
import { useCurrentTime } from './useCurrentTime';

/** `useCurrentTime` by the server's clock, for comparison with a time that the server set. */
export function useServerTime(): number {
  return useCurrentTime() + useAppSelector(selectClockOffsetMs);
}
