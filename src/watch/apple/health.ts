import type { HealthAccess, HealthEntry } from '@/domain/health';
import type { Clock, HealthPort } from '@/runtime/ports';
import { withTimeout } from '@/runtime/timing';

import type { Host } from './host';
import type { SessionFacts } from './protocol';
import { HEALTHKIT_LIMIT_MS, type WorkoutSession } from './workoutSession';

const TOLERANCE = { seconds: 2, endMs: 5000, kcal: 2 };

/**
 * Whether the live session would tell Health what History shows. It would not after a skip took seconds back,
 * after a hand-over or a kill, when it measured no calories, or when it was opened before the course was known.
 */
function isRecordOf(entry: HealthEntry, session: SessionFacts, wallMs: number): boolean {
  return (
    session.state === 'paused' &&
    session.activity === entry.type &&
    Math.abs(session.seconds - entry.durationSec) <= TOLERANCE.seconds &&
    Math.abs(session.kcal - entry.kcal) <= TOLERANCE.kcal &&
    Math.abs(wallMs - entry.end) <= TOLERANCE.endMs
  );
}

/** An app that the phone woke is not on screen, so its prompt may fail or never show. It then asks again in front. */
function createPrompt({ ask, on }: Host): () => Promise<HealthAccess> {
  const show = async (): Promise<HealthAccess> => (await ask({ kind: 'requestAccess' }, 'access')).workouts;
  let isBehind = false;
  let showAgain: (() => void) | null = null;

  on('wokenByPhone', () => (isBehind = true));
  on('cameToFront', () => {
    isBehind = false;
    showAgain?.();
  });

  return () => {
    if (!isBehind) return show();
    const inFront = new Promise<void>((resolve) => (showAgain = resolve));
    return Promise.any([show(), inFront.then(show)]).finally(() => (showAgain = null));
  };
}

export function createHealth(host: Host, clock: Clock, session: WorkoutSession): HealthPort {
  const { ask } = host;
  const prompt = createPrompt(host);
  const written = new Set<string>();

  async function saveTotals({ id, version, type, start, end, kcal }: HealthEntry): Promise<void> {
    const access = await ask({ kind: 'getAccess' }, 'access');
    // Under the keys that the phone uses, so that a write from either device replaces the other's.
    const energy =
      kcal > 0 && access.energy === 'granted' ? { key: { id: `${id}:energy`, version }, kcal } : null;
    await ask(
      { kind: 'saveWorkout', key: { id, version }, activity: type, startMs: start, endMs: end, energy },
      'done',
    );
  }

  async function writeWorkout(entry: HealthEntry): Promise<void> {
    const { id, version } = entry;
    const fromTotals = (): Promise<void> =>
      withTimeout(clock.timeouts, HEALTHKIT_LIMIT_MS, saveTotals(entry));
    // The core may ask twice, and totals should not displace a session with its heart rate and pauses.
    if (written.has(`${id}/${version}`)) return;
    await session.whileWriting((left, order) =>
      left && isRecordOf(entry, left, clock.wallMs())
        ? order({ kind: 'finishSession', key: { id, version } }).catch(fromTotals)
        : fromTotals(),
    );
    written.add(`${id}/${version}`);
  }

  return {
    getAccess: async () => (await ask({ kind: 'getAccess' }, 'access')).workouts,
    requestAccess: () => prompt().finally(session.noteAccessAnswered),
    // A watch holds only recent samples. The phone sends the weight with the last course.
    getBodyWeightKg: async () => null,
    writeWorkout,
  };
}
