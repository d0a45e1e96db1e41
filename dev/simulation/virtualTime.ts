import { setImmediate } from 'node:timers/promises';

import type { Timer } from '@/runtime/ports';

export type VirtualTime = Timer & {
  /** Runs everything that falls due, in order, and lets its promises settle. */
  pass: (ms: number) => Promise<void>;
};

type Event = { atMs: number; callback: (() => void) | null };

export function createVirtualTime(): VirtualTime {
  /** Latest first. */
  const events: Event[] = [];
  let nowMs = 0;
  return {
    now: () => nowMs,
    after(delayMs, callback) {
      const event: Event = { atMs: nowMs + delayMs, callback };
      events.splice(events.findLastIndex(({ atMs }) => atMs > event.atMs) + 1, 0, event);
      return () => void (event.callback = null);
    },
    async pass(ms) {
      const untilMs = nowMs + ms;
      await setImmediate();
      for (let event = events.at(-1); event && event.atMs <= untilMs; event = events.at(-1)) {
        events.pop();
        if (!event.callback) continue;
        nowMs = event.atMs;
        event.callback();
        await setImmediate();
      }
      nowMs = untilMs;
    },
  };
}
