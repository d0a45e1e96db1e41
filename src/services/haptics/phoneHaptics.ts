import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import type { Vibration } from '@/domain/device';

const REPEAT_MS = 400;

// The system's own patterns of three, two and one beats, as on the watch. They need no timer, and Android
// stops timers behind a locked screen.
const PATTERNS: Record<Vibration, { play: () => Promise<void>; times: number }> = {
  work: { play: () => notificationAsync(NotificationFeedbackType.Error), times: 1 },
  switch: { play: () => notificationAsync(NotificationFeedbackType.Warning), times: 1 },
  rest: { play: () => impactAsync(ImpactFeedbackStyle.Heavy), times: 1 },
  finish: { play: () => notificationAsync(NotificationFeedbackType.Success), times: 3 },
};

export function vibratePhone(vibration: Vibration): void {
  const { play, times } = PATTERNS[vibration];
  const staleAt = Date.now() + times * REPEAT_MS;

  function repeat(left: number): void {
    if (Date.now() > staleAt) return;
    play().catch(() => undefined);
    if (left > 1) setTimeout(() => repeat(left - 1), REPEAT_MS);
  }
  repeat(times);
}
