import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Platform } from 'react-native';

/** Reanimated has such a hook too, but loading that library for it would slow the first screen. */
export function useReducedMotion(): boolean {
  const [isReduced, setIsReduced] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsReduced);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsReduced);
    return () => subscription.remove();
  }, []);
  return isReduced;
}

export function springTo(value: Animated.Value, toValue: number): void {
  const useNativeDriver = Platform.OS !== 'web';
  Animated.spring(value, { toValue, damping: 22, stiffness: 240, useNativeDriver }).start();
}
