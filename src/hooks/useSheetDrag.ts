import { useEffect, useMemo, useState } from 'react';
import {
  Animated,
  Easing,
  PanResponder,
  type GestureResponderHandlers,
} from 'react-native';
import { useReducedMotion } from './useReducedMotion';

const ENTRY_OFFSET = 48;
const SLIDE_DURATION_MS = 180;
const DISMISS_DISTANCE = 72;
const DISMISS_VELOCITY = 0.8;

interface SheetDrag {
  translateY: Animated.Value;
  panHandlers: GestureResponderHandlers;
}

function animateToOpenPosition(
  translateY: Animated.Value,
  duration: number,
): void {
  // The drag sets `translateY` from JavaScript, so the animation runs there too.
  Animated.timing(translateY, {
    toValue: 0,
    duration,
    easing: Easing.out(Easing.cubic),
    useNativeDriver: false,
  }).start();
}

/** Slides a sheet in, and calls `onDismiss` when it is dragged down. */
export function useSheetDrag(onDismiss: () => void): SheetDrag {
  const duration = useReducedMotion() ? 0 : SLIDE_DURATION_MS;
  const [translateY] = useState(() => new Animated.Value(ENTRY_OFFSET));

  useEffect(
    () => animateToOpenPosition(translateY, duration),
    [translateY, duration],
  );

  const { panHandlers } = useMemo(
    () =>
      PanResponder.create({
        onStartShouldSetPanResponder: () => true,
        onPanResponderMove: (_event, { dy }) =>
          translateY.setValue(Math.max(0, dy)),
        onPanResponderRelease: (_event, { dy, vy }) =>
          dy > DISMISS_DISTANCE || vy > DISMISS_VELOCITY
            ? onDismiss()
            : animateToOpenPosition(translateY, duration),
        onPanResponderTerminate: () =>
          animateToOpenPosition(translateY, duration),
      }),
    [translateY, duration, onDismiss],
  );

  return { translateY, panHandlers };
}
