import type { Timer, Unsubscribe } from './ports';

/** Rejects if `work` has not settled in time. */
export function withTimeout<T>(timer: Timer, limitMs: number, work: Promise<T>): Promise<T> {
  return new Promise((resolve, reject) => {
    const cancel = timer.after(limitMs, () => reject(new Error(`No answer in ${limitMs} ms`)));
    work.then(resolve, reject).finally(cancel);
  });
}

/** One alarm that can be moved: call the result with a time on the timer's clock, or with null for never. */
export function createAlarm(timer: Timer, ring: () => void): (atMs: number | null) => void {
  let set: { atMs: number; cancel: Unsubscribe } | null = null;
  return (atMs) => {
    if (set?.atMs === atMs) return;
    set?.cancel();
    set = null;
    if (atMs === null) return;
    const cancel = timer.after(Math.max(0, atMs - timer.now()), () => {
      set = null;
      ring();
    });
    set = { atMs, cancel };
  };
}
