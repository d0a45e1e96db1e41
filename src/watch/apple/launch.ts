import type { Vibration } from '@/domain/device';

import { startWatchCore } from '../watchCore';

import { createClock } from './clock';
import { followWithRuntime } from './extendedRuntime';
import { createHealth } from './health';
import type { Host } from './host';
import type { Haptic } from './protocol';
import { createStorage } from './storage';
import { createTransport } from './transport';
import { createWorkoutSession } from './workoutSession';

// watchOS plays only its own patterns.
const HAPTICS: Record<Vibration, Haptic> = {
  work: 'start',
  rest: 'stop',
  switch: 'retry',
  finish: 'success',
};
const COUNTER_DIGITS = 4;

/** QuickJS seeds its random numbers from the clock, so ids count up from one random UUID a launch. */
function idsFrom(uuid: string): () => string {
  const stem = uuid.toLowerCase().slice(0, -COUNTER_DIGITS);
  let made = 0;
  return () => stem + (made++).toString(16).padStart(COUNTER_DIGITS, '0');
}

export function launch(host: Host, { localeTag, uuid }: { localeTag: string; uuid: string }): void {
  const clock = createClock(host);
  const session = createWorkoutSession(host, clock.timeouts);
  const health = createHealth(host, clock, session);
  const core = startWatchCore({
    clock,
    health,
    storage: createStorage(host),
    transport: createTransport(host),
    // One prompt covers both the sensors and Health.
    sensors: { ...session, requestAccess: async () => (await health.requestAccess()) === 'granted' },
    vibrate: (vibration) => host.tell({ kind: 'play', haptic: HAPTICS[vibration] }),
    // A change of language restarts the app.
    locale: { tag: () => localeTag, onChange: () => () => undefined },
    newId: idsFrom(uuid),
  });
  core.onView((view) => host.tell({ kind: 'show', view }));
  core.onView(followWithRuntime(host, clock.timeouts, session));
  host.on('tapped', ({ action }) => core.act(action));
}
