import {useLayoutEffect, useState} from 'react';
import {AccessibilityInfo, Animated, Easing, Platform} from 'react-native';

const DEFAULT_DURATION_MS = 600;

/**
 * Tracks changes of `value`. After each, `progress` runs from 0 to 1, or jumps to 1 if the user
 * prefers reduced motion. It starts at 1, so nothing animates on mount.
 */
export function useChangeAnimation<Value>(value: Value, {durationMs = DEFAULT_DURATION_MS} = {}) {
  const [change, setChange] = useState(() => ({
    value,
    previousValue: value,
    progress: new Animated.Value(1),
  }));
  if (change.value !== value) {
    setChange({value, previousValue: change.value, progress: new Animated.Value(0)});
  }

  useLayoutEffect(() => {
    if (change.value === change.previousValue) {
      return;
    }
    AccessibilityInfo.isReduceMotionEnabled().then(isReduced =>
      Animated.timing(change.progress, {
        toValue: 1,
        duration: isReduced ? 0 : durationMs,
        easing: Easing.inOut(Easing.cubic),
        useNativeDriver: Platform.OS !== 'web',
      }).start(),
    );
  }, [change, durationMs]);

  return change;
}
