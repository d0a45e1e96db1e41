import type { Course } from '../course';
import type { CourseId } from '../courseId';
import type { Day } from '../day';
import type { Device, Reach, Vibration } from '../device';
import type { HealthAccess } from '../health';

import { type Copy, hasBegun, type Held, isRunBy, type OpenCopy, type Result } from './copy';

export const TAP_KINDS = ['continue', 'pause', 'skip', 'savePartial', 'discard'] as const;
export type TapKind = (typeof TAP_KINDS)[number];

/** `stepIndex` is the step that the user was looking at. */
export type Tap = { kind: TapKind; stepIndex: number };

export type CopyMessage = { copy: Copy; tap?: Tap; answer?: true };

/** One reading of the clocks, in whole milliseconds. */
export type Now = { wallMs: number; day: Day; workoutMs: number; timeoutsMs: number };

/** A tap on its way to the other device. */
export type Ask = {
  id: string;
  tap: Tap;
  turn: number;
  status: 'waking' | 'sent' | 'unanswered';
  deadlineMs: number;
};

/** When the other device was last heard running a workout, and how far the display has run on since. */
type Heard = { atMs: number; aheadMs: number };

export type Preferences = { vibrationOn: boolean; weightKg: number | null };

export type State = Preferences & {
  device: Device;
  now: Now;
  /** Apart from the closed copies, so that a tick costs the same however long the history is. */
  open: Readonly<Record<string, Held<OpenCopy>>>;
  closed: Readonly<Record<string, Held>>;
  /** False on a phone whose Player is not in view. Nobody would hear it, and it may be suspended at any moment. */
  canLead: boolean;
  /** The workout that ran here beside another open one. Pausing it must not swap it for the other. */
  pinnedId: string | null;
  reach: Reach;
  resentAtMs: number;
  heard: Readonly<Record<string, Heard>>;
  ask: Ask | null;
  heartRate: { bpm: number; atMs: number } | null;
  playedSinceEnergyMs: number;
  /** The last step that vibrated, so that none does twice. */
  felt: { id: string; stepIndex: number } | null;
  /** Null until the health store has said. */
  healthAccess: HealthAccess | null;
  healthFailedIds: readonly string[];
};

/** What a user, a sensor or a setting can tell the workout. */
export type Command =
  | { type: 'start'; id: string; course: Course; on: Device }
  | { type: 'retryStart' }
  | { type: 'cancelStart' }
  | { type: 'tap'; id: string; kind: TapKind }
  | { type: 'move'; id: string; to: Device }
  | { type: 'interrupt' }
  | { type: 'delete'; id: string }
  | { type: 'heartRate'; bpm: number }
  | { type: 'energy'; kcal: number }
  | { type: 'prefer'; preferences: Partial<Preferences & Pick<State, 'canLead'>> };

export type Input =
  | Command
  | { type: 'tick' }
  | { type: 'loaded'; records: readonly Held[] }
  | { type: 'received'; message: CopyMessage }
  | { type: 'reach'; reach: Reach }
  | { type: 'healthAccess'; access: HealthAccess }
  | { type: 'healthWrite'; id: string; version: number; written: boolean };

export type Effect =
  | { type: 'save'; held: Held }
  | { type: 'forget'; copy: Copy }
  | { type: 'send'; message: CopyMessage }
  | { type: 'queue'; message: CopyMessage }
  | { type: 'sendHeartRate'; bpm: number }
  | { type: 'wake' }
  | { type: 'writeHealth'; id: string; courseId: CourseId; result: Result }
  | { type: 'vibrate'; vibration: Vibration };

export function initialState(device: Device, now: Now): State {
  return {
    device,
    now,
    open: {},
    closed: {},
    canLead: true,
    pinnedId: null,
    reach: 'outOfReach',
    resentAtMs: now.timeoutsMs,
    heard: {},
    ask: null,
    heartRate: null,
    playedSinceEnergyMs: 0,
    felt: null,
    healthAccess: null,
    healthFailedIds: [],
    vibrationOn: true,
    weightKg: null,
  };
}

export function findHeld(state: State, id: string): Held | undefined {
  return state.open[id] ?? state.closed[id];
}

export function allHeld(state: State): Held[] {
  return [...Object.values(state.open), ...Object.values(state.closed)];
}

export function openCopies(state: State): OpenCopy[] {
  return Object.values(state.open).map((held) => held.copy);
}

export function runningHere(state: State): OpenCopy | undefined {
  return openCopies(state).find((copy) => isRunBy(state.device, copy));
}

/** The one workout on screen: the one this device runs or has pinned, else a running one, else the last used. */
export function shownCopy(state: State): OpenCopy | undefined {
  const ownId = runningHere(state)?.id ?? state.pinnedId;
  const urgency = ({ id, run }: OpenCopy): number =>
    id === ownId && run.leader === state.device ? 2 : Number(run.state === 'running');
  return openCopies(state)
    .filter(hasBegun)
    .sort((a, b) => urgency(b) - urgency(a) || b.run.usedAt - a.run.usedAt || (a.id < b.id ? 1 : -1))[0];
}
