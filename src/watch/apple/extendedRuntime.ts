import type { Timer } from '@/runtime/ports';
import { createAlarm } from '@/runtime/timing';

import type { WatchView } from '../watchView';

import type { Host } from './host';
import { KEEP_MS, type WorkoutSession } from './workoutSession';

/** No app can keep an Apple Watch's screen on, but it can ask to run on behind it. Give the result each view. */
export function followWithRuntime(
  host: Host,
  timer: Timer,
  session: WorkoutSession,
): (view: WatchView) => void {
  const setEnd = createAlarm(timer, () => set(false));
  let isOn = false;

  function set(next: boolean): void {
    isOn = next;
    host.tell({ kind: 'stayAwake', isOn });
  }

  host.on('cameToFront', () => set(isOn));

  // A countdown brings a view every second, and each puts the end off.
  return ({ keepScreenOn, screen }) => {
    // A workout handed over with the wrist down is refused its own session until the wrist comes up.
    const isBridging = isOn && !session.isOpen() && (screen.kind === 'work' || screen.kind === 'rest');
    if (!keepScreenOn && !isBridging) return;
    if (!isOn) set(true);
    setEnd(timer.now() + KEEP_MS.stopped);
  };
}
