import { isAnyOf } from '@reduxjs/toolkit';

import { crashName, type UsageName } from '@/domain/usage';
import { createAlarm, withTimeout } from '@/runtime/timing';
import { openUsageFile } from '@/storage/smallFiles';

import { launched, settingsChanged, usageCleared, usageLoaded, usageQueued, usageSent } from './slices';
import type { Thunk, Wiring } from './wiring';

const GATHER_MS = 1000;
const FLUSH_LIMIT_MS = 5000;
const RETRY_MS = 15_000;

/** Nothing is counted before the notice has said so, or once sharing is switched off. */
export function count(name: UsageName): Thunk {
  return (dispatch, getState, { services: { newId, clock, appVersion } }) => {
    const { shareUsage, acceptedNoticeAt } = getState().settings;
    if (!shareUsage || acceptedNoticeAt === null) return;
    dispatch(usageQueued({ id: newId(), name, count: 1, at: clock.wallMs(), appVersion }));
  };
}

function sendUsage({ services: { usage: sink, clock }, dispatch, getState, listen }: Wiring): void {
  const { timeouts } = clock;
  const setFlush = createAlarm(timeouts, () => void flush());
  let isFlushing = false;

  async function flush(): Promise<void> {
    const batch = getState().usage;
    if (!sink || isFlushing || batch.length === 0) return;
    isFlushing = true;
    try {
      for (const event of batch) sink.track(event.name, event.count);
      await withTimeout(timeouts, FLUSH_LIMIT_MS, sink.flush());
      dispatch(usageSent(batch.map(({ id }) => id)));
    } catch {
      setFlush(timeouts.now() + RETRY_MS);
    }
    isFlushing = false;
  }

  listen({ matcher: isAnyOf(usageQueued, usageSent), effect: () => setFlush(timeouts.now() + GATHER_MS) });
}

export async function keepUsage(wiring: Wiring): Promise<void> {
  const { services, runtime, dispatch, getState, listen } = wiring;
  const file = openUsageFile(runtime.shelf);
  // Counts are not worth troubling the user over: if this fails, the next count writes the queue again.
  const write = (): Promise<void> => file.update(() => getState().usage).catch(() => undefined);

  sendUsage(wiring);
  listen({ matcher: isAnyOf(usageQueued, usageSent, usageCleared), effect: write });
  listen({ actionCreator: launched, effect: () => dispatch(count('app_opened')) });
  listen({
    matcher: isAnyOf(launched, settingsChanged),
    effect() {
      if (!getState().settings.shareUsage) dispatch(usageCleared());
    },
  });
  services.lifecycle.onCrash((error) => {
    dispatch(count(crashName(error)));
    return write();
  });
  dispatch(usageLoaded(await file.read().catch(() => [])));
}
