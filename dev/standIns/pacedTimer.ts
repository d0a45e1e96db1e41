import type { Timer } from '@/runtime/ports';
import { createAlarm } from '@/runtime/timing';

export type PacedTimer = Timer & {
  /** `agoMs` is how long the news took, so that two apps that hear it at different moments stay in step. */
  setSpeed: (speed: number, agoMs: number) => void;
};

type Alarm = { dueMs: number; callback: () => void };

/** A timer that can run fast. It then gives more ticks and not longer ones: its time waits at each alarm. */
export function createPacedTimer(real: Timer): PacedTimer {
  const alarms = new Set<Alarm>();
  const setNextRing = createAlarm(real, ring);
  let pace = { speed: 1, realMs: 0, pacedMs: 0 };
  let latestMs = 0;

  const targetMs = (): number => pace.pacedMs + (real.now() - pace.realMs) * pace.speed;
  const earliest = (): Alarm | undefined => [...alarms].sort((a, b) => a.dueMs - b.dueMs)[0];

  function now(): number {
    const limitMs = pace.speed > 1 ? (earliest()?.dueMs ?? Infinity) : Infinity;
    latestMs = Math.max(latestMs, Math.min(targetMs(), limitMs));
    return latestMs;
  }

  function schedule(): void {
    const alarm = earliest();
    setNextRing(alarm ? pace.realMs + (alarm.dueMs - pace.pacedMs) / pace.speed : null);
  }

  function ring(): void {
    const untilMs = targetMs();
    for (let alarm = earliest(); alarm && alarm.dueMs <= untilMs; alarm = earliest()) {
      try {
        alarm.callback();
      } finally {
        alarms.delete(alarm);
      }
    }
    schedule();
  }

  return {
    now,
    after(delayMs, callback) {
      const alarm = { dueMs: now() + delayMs, callback };
      alarms.add(alarm);
      schedule();
      return () => void alarms.delete(alarm);
    },
    setSpeed(speed, agoMs) {
      pace = { speed, realMs: real.now() - agoMs, pacedMs: targetMs() - agoMs * pace.speed };
      schedule();
    },
  };
}
