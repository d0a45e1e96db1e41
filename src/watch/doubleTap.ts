import { DOUBLE_TAP_MS } from '@/domain/device';
import type { Timer } from '@/runtime/ports';
import { createAlarm } from '@/runtime/timing';

import type { WatchAction } from './watchView';

/** What the second tap of a double tap would hit on the next screen, where that would do harm. */
const BENEATH: Partial<Record<WatchAction, WatchAction[]>> = {
  // After these two comes the idle screen, or a second open workout.
  done: ['start', 'pause', 'resume', 'skip'],
  discard: ['start', 'pause', 'resume', 'skip'],
  end: ['keepForLater'],
  skip: ['done'],
  start: ['skip'],
  resume: ['skip'],
  takeOver: ['skip'],
};

type DoubleTapGuard = { admits: (action: WatchAction) => boolean; deafTo: () => WatchAction[] };

export function guardDoubleTaps(timer: Timer, onLifted: () => void): DoubleTapGuard {
  let deafTo: WatchAction[] = [];
  const setLift = createAlarm(timer, () => {
    deafTo = [];
    onLifted();
  });
  return {
    admits(action) {
      if (deafTo.includes(action)) return false;
      deafTo = BENEATH[action] ?? [];
      setLift(timer.now() + DOUBLE_TAP_MS);
      return true;
    },
    deafTo: () => deafTo,
  };
}
