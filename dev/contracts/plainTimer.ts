import type { Timer } from '@/runtime/ports';

export const plainTimer: Timer = {
  now: () => performance.now(),
  after(delayMs, callback) {
    const timeout = setTimeout(callback, delayMs);
    return () => clearTimeout(timeout);
  },
};
