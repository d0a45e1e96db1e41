import { useEffect, useState, useSyncExternalStore } from 'react';
import { AccessibilityInfo, Animated, Platform } from 'react-native';

import { createSignal } from '@/runtime/signal';

// Reanimated has both of these too, but loading it for them would slow the first screen.
const changes = createSignal();
let isReduced = false;

function noteSetting(reduced: boolean): void {
  isReduced = reduced;
  changes.emit();
}

void AccessibilityInfo.isReduceMotionEnabled().then(noteSetting);
AccessibilityInfo.addEventListener('reduceMotionChanged', noteSetting);

export function useReducedMotion(): boolean {
  return useSyncExternalStore(changes.on, () => isReduced);
}

const SPRING = {
  damping: 26,
  stiffness: 300,
  overshootClamping: true,
  useNativeDriver: Platform.OS !== 'web',
};

/** A value that springs to `target`, or with reduced motion jumps there. */
export function useSpring(target: number, from = target): Animated.Value {
  const isMotionReduced = useReducedMotion();
  const [value] = useState(() => new Animated.Value(isMotionReduced ? target : from));
  useEffect(() => {
    if (isMotionReduced) value.setValue(target);
    else Animated.spring(value, { ...SPRING, toValue: target }).start();
  }, [isMotionReduced, target, value]);
  return value;
}
