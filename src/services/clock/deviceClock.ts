import type { Clock, Timer } from '@/runtime/ports';

type Alarm = { dueMs: number; callback: () => void; timeout?: ReturnType<typeof setTimeout> };

export type DeviceClock = Clock & {
  /** Rings the alarms that are due. Android stops JavaScript timers in the background, but native events go on. */
  pulse: () => void;
};

export function createDeviceClock(): DeviceClock {
  const alarms = new Set<Alarm>();

  function cancel(alarm: Alarm): boolean {
    clearTimeout(alarm.timeout);
    return alarms.delete(alarm);
  }

  function ringIfDue(alarm: Alarm): boolean {
    const isDue = performance.now() >= alarm.dueMs;
    if (isDue && cancel(alarm)) alarm.callback();
    return isDue;
  }

  // A timeout can fire a little early, and a tick before its second would show the old number again.
  function arm(alarm: Alarm): void {
    alarm.timeout = setTimeout(
      () => ringIfDue(alarm) || arm(alarm),
      Math.ceil(alarm.dueMs - performance.now()),
    );
  }

  const timer: Timer = {
    now: () => performance.now(),
    after(delayMs, callback) {
      const alarm = { dueMs: performance.now() + delayMs, callback };
      alarms.add(alarm);
      arm(alarm);
      return () => void cancel(alarm);
    },
  };

  return {
    wallMs: () => Date.now(),
    utcOffsetMinutes: (wallMs) => -new Date(wallMs).getTimezoneOffset(),
    workout: timer,
    timeouts: timer,
    pulse: () => [...alarms].forEach(ringIfDue),
  };
}
