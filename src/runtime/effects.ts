import type { Effect } from '@/domain/workout/state';
import type { WorkoutStore } from '@/storage/workoutStore';

import type { HealthWriter } from './healthWriter';
import type { Ports } from './ports';
import type { Save } from './saving';
import type { WatchLink } from './watchLink';

type Outward = Extract<Effect, { type: 'send' | 'queue' | 'writeHealth' }>;

type Parts = { ports: Ports; store: WorkoutStore; link: WatchLink; health: HealthWriter; save: Save };

/** Carries out effects. Nothing about a workout leaves the device before the saves that precede it are stored. */
export function createEffectRunner({ ports, store, link, health, save }: Parts): (effects: Effect[]) => void {
  let waiting: Outward[] = [];

  function release(effect: Outward): void {
    if (effect.type === 'writeHealth') health.write(effect);
    else if (effect.type === 'queue') link.queueCopy(effect.message);
    else if (link.isReachable()) link.sendCopy(effect.message);
  }

  async function saveThenRelease(): Promise<void> {
    const due = waiting;
    waiting = [];
    try {
      await store.flush();
    } catch (error) {
      // A live message is only worth sending now, and the resend makes up for it.
      waiting.push(...due.filter((effect) => effect.type !== 'send'));
      throw error;
    }
    due.forEach(release);
  }

  return (effects) => {
    for (const effect of effects) {
      if (effect.type === 'save') store.stage(effect.held);
      else if (effect.type === 'forget') store.stageForgetting(effect.copy);
      else if (effect.type === 'vibrate') ports.vibrate(effect.vibration);
      else if (effect.type === 'wake') ports.transport.wake();
      else if (effect.type === 'sendHeartRate') link.sendHeartRate(effect.bpm);
      else waiting.push(effect);
    }
    if (store.hasStaged() || waiting.length > 0) void save(saveThenRelease);
  };
}
