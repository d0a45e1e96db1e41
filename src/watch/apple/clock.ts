import type { Clock, Timer } from '@/runtime/ports';

import type { Host } from './host';

type Alarm = { dueMs: number; callback: () => void };

/** Any number of timers, over the host's one alarm. */
export function createClock(host: Host): Clock {
  const alarms = new Set<Alarm>();
  const now = (): number => host.clocks().monotonicMs;
  const earliest = (): Alarm | undefined => [...alarms].sort((a, b) => a.dueMs - b.dueMs)[0];
  let armedMs = Infinity;

  function arm(): void {
    const next = earliest();
    if (!next || next.dueMs >= armedMs) return;
    armedMs = next.dueMs;
    host.tell({ kind: 'setAlarm', monotonicMs: armedMs });
  }

  // One timer an event, so that its promises settle before the next. An early alarm is only set again.
  host.on('alarm', () => {
    const next = earliest();
    const isDue = next !== undefined && next.dueMs <= now();
    if (isDue) alarms.delete(next);
    armedMs = Infinity;
    arm();
    if (isDue) next.callback();
  });

  const timer: Timer = {
    now,
    after(delayMs, callback) {
      const alarm = { dueMs: now() + delayMs, callback };
      alarms.add(alarm);
      arm();
      return () => void alarms.delete(alarm);
    },
  };

  return {
    wallMs: () => host.clocks().wallMs,
    // The watch asks only about the present.
    utcOffsetMinutes: () => host.clocks().utcOffsetMinutes,
    workout: timer,
    timeouts: timer,
  };
}
