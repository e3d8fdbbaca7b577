import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Easing, Platform } from 'react-native';

let still = false;
void AccessibilityInfo.isReduceMotionEnabled().then((reduced) => (still = reduced));
AccessibilityInfo.addEventListener('reduceMotionChanged', (reduced) => (still = reduced));

/** Runs from 0 to 1 as something appears. With reduced motion it starts at 1. */
export function useEntrance(duration: number, delay = 0) {
  const [progress] = useState(() => new Animated.Value(still ? 1 : 0));
  useEffect(() => {
    if (still) return;
    const animation = Animated.timing(progress, {
      toValue: 1,
      duration,
      delay,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    });
    animation.start();
    return () => animation.stop();
  }, [progress, duration, delay]);
  return progress;
}
