import * as v from 'valibot';

import { courseById } from '@/data/courses';
import { type HealthAccess, type HealthEntry, workoutTypeOf } from '@/domain/health';
import { healthVersion } from '@/domain/workout/result';
import type { Effect, Input } from '@/domain/workout/state';
import { createInOrder } from '@/storage/inOrder';
import { WeightKg } from '@/storage/smallFiles';

import type { Ports } from './ports';
import { withTimeout } from './timing';

const WRITE_LIMIT_MS = 20_000;

type WriteHealth = Extract<Effect, { type: 'writeHealth' }>;

export type HealthWriter = {
  write: (effect: WriteHealth) => void;
  /** Reads how access stands, without asking. If it is granted, what is owed gets written. */
  refreshAccess: () => Promise<HealthAccess>;
  requestAccess: () => Promise<HealthAccess>;
  /** Asks if it never has, and otherwise retries what is owed. */
  askOnce: () => Promise<void>;
};

function entryOf({ id, courseId, result }: WriteHealth): HealthEntry {
  return {
    id,
    version: healthVersion(result),
    type: workoutTypeOf(courseById(courseId).category),
    start: result.endedAt - result.activeSec * 1000,
    end: result.endedAt,
    kcal: result.kcal,
    durationSec: result.activeSec,
  };
}

/** Talks to the health store on a line of its own, so that a slow store never holds up a save. */
export function createHealthWriter({ health, clock }: Ports, report: (input: Input) => void): HealthWriter {
  const inOrder = createInOrder();
  // An effect waits for its save, so it can arrive when the same write is under way or already done.
  const takenOn = new Set<string>();

  async function learnAccess(answer: Promise<HealthAccess>): Promise<HealthAccess> {
    const access = await answer.catch((): HealthAccess => 'unavailable');
    report({ type: 'healthAccess', access });
    const weightKg = access === 'granted' ? await health.getBodyWeightKg().catch(() => null) : null;
    if (v.is(WeightKg, weightKg)) report({ type: 'prefer', preferences: { weightKg } });
    return access;
  }

  async function tryWrite(entry: HealthEntry): Promise<boolean> {
    try {
      await withTimeout(clock.timeouts, WRITE_LIMIT_MS, health.writeWorkout(entry));
      return true;
    } catch {
      // Access may have been taken away since it was last read.
      const access = await health.getAccess().catch(() => null);
      if (access && access !== 'granted') report({ type: 'healthAccess', access });
      return false;
    }
  }

  function write(effect: WriteHealth): void {
    const entry = entryOf(effect);
    const key = `${entry.id}/${entry.version}`;
    if (takenOn.has(key)) return;
    takenOn.add(key);
    void inOrder(async () => {
      const written = await tryWrite(entry);
      if (!written) takenOn.delete(key);
      report({ type: 'healthWrite', id: entry.id, version: entry.version, written });
    });
  }

  const refreshAccess = (): Promise<HealthAccess> => learnAccess(health.getAccess());
  const requestAccess = (): Promise<HealthAccess> => learnAccess(health.requestAccess());

  async function askOnce(): Promise<void> {
    if ((await refreshAccess()) === 'notAsked') await requestAccess();
  }

  return { write, refreshAccess, requestAccess, askOnce };
}
