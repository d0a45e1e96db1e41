import type { HealthEntry } from '@/domain/health';
import type { Timer } from '@/runtime/ports';
import { createAlarm } from '@/runtime/timing';
import type { HostEvent, SessionFacts, SessionRequest } from '@/watch/apple/protocol';

const READING_EVERY_MS = 3000;
const KCAL_A_READING = 0.24;

type Wrist = {
  mayStart: () => boolean;
  mayMeasure: () => boolean;
  wallMs: () => number;
  report: (event: HostEvent) => void;
};

export type WorkoutDaemon = {
  session: SessionFacts | null;
  obey: (request: SessionRequest, save: (entry: HealthEntry) => Promise<void>) => Promise<void>;
  giveToAnotherApp: () => void;
};

/** HealthKit's one workout session, as we read its documentation. It outlives the app, and refuses a wrong order. */
export function createWorkoutDaemon(time: Timer, wrist: Wrist): WorkoutDaemon {
  const setReading = createAlarm(time, read);
  let runningSinceMs = 0;

  function read(): void {
    const { session } = daemon;
    if (session?.state !== 'running' || !session.isCollecting || !wrist.mayMeasure()) return;
    setReading(time.now() + READING_EVERY_MS);
    session.kcal += KCAL_A_READING;
    wrist.report({ kind: 'heartRate', bpm: 111.6 });
    wrist.report({ kind: 'energy', totalKcal: session.kcal });
  }

  function collect(): void {
    runningSinceMs = time.now();
    setReading(time.now() + READING_EVERY_MS);
  }

  function sessionThatIs(state: SessionFacts['state']): SessionFacts {
    if (daemon.session?.state !== state) throw new Error(`The session is not ${state}`);
    return daemon.session;
  }

  const daemon: WorkoutDaemon = {
    session: null,
    async obey(request, save) {
      switch (request.kind) {
        case 'recoverSession':
          return;
        case 'startSession':
          if (daemon.session || !wrist.mayStart()) throw new Error('No session may start now');
          daemon.session = {
            activity: request.activity,
            state: 'running',
            isCollecting: false,
            seconds: 0,
            kcal: 0,
          };
          return;
        case 'collectInSession': {
          const session = sessionThatIs('running');
          if (session.isCollecting) throw new Error('Collection has begun already');
          session.isCollecting = true;
          return collect();
        }
        case 'pauseSession': {
          const session = sessionThatIs('running');
          session.state = 'paused';
          session.seconds += (time.now() - runningSinceMs) / 1000;
          return;
        }
        case 'resumeSession':
          sessionThatIs('paused').state = 'running';
          return collect();
        case 'finishSession': {
          const { activity, seconds, kcal } = Object.assign(sessionThatIs('paused'), { state: 'stopped' });
          const end = wrist.wallMs();
          return save({
            ...request.key,
            type: activity,
            start: end - seconds * 1000,
            end,
            kcal,
            durationSec: seconds,
          });
        }
        case 'endSession':
          daemon.session = null;
      }
    },
    giveToAnotherApp() {
      daemon.session = null;
      wrist.report({ kind: 'sessionLost' });
    },
  };
  return daemon;
}
