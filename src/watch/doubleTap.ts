import { DOUBLE_TAP_MS } from '@/domain/device';
import type { Timer } from '@/runtime/ports';
import { createAlarm } from '@/runtime/timing';

import type { WatchAction } from './watchView';

/** What the second tap of a double tap would hit on the next screen, where that would do harm. */
const BENEATH: Partial<Record<WatchAction, WatchAction>> = {
  done: 'start',
  discard: 'start',
  end: 'keepForLater',
  skip: 'done',
  start: 'skip',
  resume: 'skip',
  takeOver: 'skip',
};

type DoubleTapGuard = { admits: (action: WatchAction) => boolean; deafTo: () => WatchAction | null };

export function guardDoubleTaps(timer: Timer, onLifted: () => void): DoubleTapGuard {
  let deafTo: WatchAction | null = null;
  const setLift = createAlarm(timer, () => {
    deafTo = null;
    onLifted();
  });
  return {
    admits(action) {
      if (action === deafTo) return false;
      deafTo = BENEATH[action] ?? null;
      setLift(deafTo && timer.now() + DOUBLE_TAP_MS);
      return true;
    },
    deafTo: () => deafTo,
  };
}
