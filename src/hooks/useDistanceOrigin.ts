import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { shallowEqual } from 'react-redux';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectCurrentStay } from '../store/selectors/staySelectors';
import { selectPermission } from '../store/slices/deviceSlice';
import { selectLastKnownPosition } from '../store/slices/positionSlice';
import { refreshPositionWithTimeout } from '../store/thunks/locateThunks';
import {
  resolveDistanceOrigin,
  type DistanceOrigin,
} from '../utils/distanceOrigin';
import { useCurrentTime } from './useCurrentTime';

export interface DistanceOriginResult {
  origin: DistanceOrigin | null;
  /** True until the fix that the screen requested on focus arrives or times out. */
  isLocating: boolean;
}

export function useDistanceOrigin(): DistanceOriginResult {
  const dispatch = useAppDispatch();
  const now = useCurrentTime();
  const isPermitted = useAppSelector(
    state => selectPermission(state, 'location') === 'granted',
  );
  const origin = useAppSelector(
    state =>
      resolveDistanceOrigin(
        selectLastKnownPosition(state),
        selectCurrentStay(state, now),
        now,
      ),
    shallowEqual,
  );
  const [isLocating, setIsLocating] = useState(isPermitted);

  useFocusEffect(
    useCallback(() => {
      if (isPermitted) {
        setIsLocating(true);
        dispatch(refreshPositionWithTimeout()).then(() => setIsLocating(false));
      }
    }, [dispatch, isPermitted]),
  );

  return { origin, isLocating };
}
