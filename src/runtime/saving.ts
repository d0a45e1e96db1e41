import type { Timer, Unsubscribe } from './ports';

export const STORAGE_RETRY_MS = 3000;

/** Runs a write, and again every few seconds until it works. The write must store what is current when it runs. */
export type Save = (write: () => Promise<void>) => Promise<boolean>;

export function createSaver(timer: Timer, onFailing: (failing: boolean) => void): Save {
  const retries = new Map<() => Promise<void>, Unsubscribe>();
  return async function save(write) {
    const worked = await write().then(
      () => true,
      () => false,
    );
    retries.get(write)?.();
    if (worked) retries.delete(write);
    else
      retries.set(
        write,
        timer.after(STORAGE_RETRY_MS, () => void save(write)),
      );
    onFailing(retries.size > 0);
    return worked;
  };
}
