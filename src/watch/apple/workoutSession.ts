import type { WorkoutType } from '@/domain/health';
import type { Timer } from '@/runtime/ports';
import { createSignal } from '@/runtime/signal';
import { createAlarm, withTimeout } from '@/runtime/timing';
import type { Sensors } from '@/services/sensors/sensors';
import { createInOrder } from '@/storage/inOrder';

import type { Host } from './host';
import type { SessionFacts, SessionRequest } from './protocol';

export const HEALTHKIT_LIMIT_MS = 8000;

/** How long a session is kept while no countdown runs. */
export const KEEP_MS = {
  /** For the phone's Continue, and its Try again. */
  woken: 30_000,
  /** A pause can last a day. After this, Resume on the phone wakes the app again. */
  paused: 30 * 60_000,
  /** To save, to tell the phone, and to begin the health entry if there is to be one. */
  stopped: 10_000,
  /** To save and send that the entry is written. */
  written: 3000,
};

type Order = (request: SessionRequest) => Promise<void>;

export type WorkoutSession = Omit<Sensors, 'requestAccess'> & {
  isOpen: () => boolean;
  /** A builder collects only what was allowed when it began, so it waits for this. */
  noteAccessAnswered: () => void;
  /** Keeps the app running through `write`, which is given the session that a closed workout has left, if any. */
  whileWriting: (write: (left: SessionFacts | null, order: Order) => Promise<void>) => Promise<void>;
};

/**
 * The HKWorkoutSession, which is all that keeps the app running with the wrist down. watchOS refuses a new one
 * in the background unless the phone woke the app, so a workout takes over whatever session is still there.
 */
export function createWorkoutSession(host: Host, timer: Timer): WorkoutSession {
  const inOrder = createInOrder();
  const heartRates = createSignal<number>();
  const energies = createSignal<number>();
  const setRelease = createAlarm(timer, apply);
  let workout: { type: WorkoutType; running: boolean; kcal: number } | null = null;
  let session: SessionFacts | null = null;
  let isAccessAnswered = false;
  let awaitedUntilMs = 0;
  let keptUntilMs = 0;

  async function order(request: SessionRequest): Promise<void> {
    session = (await withTimeout(timer, HEALTHKIT_LIMIT_MS, host.ask(request, 'session'))).facts;
  }

  async function bringInStep(): Promise<void> {
    const isRunning = workout?.running ?? false;
    const isNeeded = isRunning || timer.now() < awaitedUntilMs;
    // Also with no session known, since a start that was given up on may have gone through.
    if (!isNeeded && timer.now() >= keptUntilMs) return order({ kind: 'endSession' });

    if (isNeeded && (!session || session.state === 'stopped')) {
      await order({ kind: 'endSession' });
      await order({ kind: 'startSession', activity: workout?.type ?? 'functionalStrength' });
    }
    if (isRunning) {
      if (session?.state === 'paused') await order({ kind: 'resumeSession' });
      if (isAccessAnswered && !session?.isCollecting) await order({ kind: 'collectInSession' });
    } else if (session?.state === 'running' && session.isCollecting) {
      await order({ kind: 'pauseSession' });
    }
  }

  /** Safe to repeat, so it also makes up for a start that was refused. The workout goes on whatever fails. */
  function apply(): void {
    inOrder(bringInStep).catch(() => undefined);
  }

  function applyAndReleaseLater(): void {
    setRelease(Math.max(awaitedUntilMs, keptUntilMs));
    apply();
  }

  function keepFor(ms: number): void {
    keptUntilMs = timer.now() + ms;
    applyAndReleaseLater();
  }

  function resume(): void {
    if (workout) workout.running = true;
    awaitedUntilMs = 0;
    setRelease(null);
    apply();
  }

  host.on('cameToFront', apply);
  host.on('wokenByPhone', () => {
    awaitedUntilMs = timer.now() + KEEP_MS.woken;
    applyAndReleaseLater();
  });
  // Not started again here: that would end the workout that another app has just begun.
  host.on('sessionLost', () => (session = null));
  host.on('heartRate', ({ bpm }) => workout && heartRates.emit(Math.round(bpm)));
  host.on('energy', ({ totalKcal }) => {
    if (!session || totalKcal <= session.kcal) return;
    if (workout?.running) energies.emit((workout.kcal += totalKcal - session.kcal));
    session.kcal = totalKcal;
  });

  // A crash leaves its session behind. The workout reopens paused, and the phone should hear of that.
  inOrder(() => order({ kind: 'recoverSession' })).catch(() => undefined);
  keepFor(KEEP_MS.stopped);

  return {
    start(type) {
      workout = { type, running: true, kcal: 0 };
      resume();
    },
    pause() {
      if (workout) workout.running = false;
      keepFor(KEEP_MS.paused);
    },
    resume,
    stop() {
      workout = null;
      keepFor(KEEP_MS.stopped);
    },
    onHeartRate: heartRates.on,
    onEnergy: energies.on,
    isOpen: () => session !== null,
    noteAccessAnswered() {
      isAccessAnswered = true;
      apply();
    },
    whileWriting: (write) =>
      inOrder(() =>
        write(workout ? null : session, order).finally(() => workout || keepFor(KEEP_MS.written)),
      ),
  };
}
