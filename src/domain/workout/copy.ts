import type { Step } from '../course';
import type { CourseId } from '../courseId';
import type { Day } from '../day';
import type { Device } from '../device';
import type { MoveId } from '../moveId';
import type { Position } from '../steps';

/** What the watch has measured so far. Totals survive a kill and a hand-over; a list of readings would not fit. */
type Measured = { ms: number; kcal: number; bpmSum: number; bpmCount: number };

type Standing = Position & {
  /** Grows with every tap, so that the later tap wins a merge. 0 until the workout is first continued. */
  turn: number;
  leader: Device;
  /** Every millisecond played. Unlike `activeMs`, a skip never lowers it. */
  playedMs: number;
};

export type OpenRun = Standing & {
  state: 'running' | 'paused';
  steps: readonly Step[];
  activeMs: number;
  /** The last tap or tick, from which the 24 hours run. */
  usedAt: number;
  /** The last tick, at which a result ends. */
  playedAt: number;
  playedDay: Day;
  skippedSteps: readonly number[];
  measured: Measured;
};

export type EndedRun = Standing & { state: 'ended' };
export type Run = OpenRun | EndedRun;

/** `written`, or the device that owes the write. */
export type HealthMark = 'written' | Device;

export type Result = {
  kind: 'partial' | 'completed';
  activeSec: number;
  endedAt: number;
  day: Day;
  health: HealthMark;
  device: Device;
  movesDone: number;
  moves: number;
  skipped: readonly MoveId[];
  kcal: number;
  /** Whether the watch measured most of `kcal`. */
  measured: boolean;
  bpm: number | null;
};

type Identity = { id: string; startedAt: number };

type KeptCopy<R extends Run = Run> = Identity & { courseId: CourseId; run: R; result: Result | null };
export type OpenCopy = KeptCopy<OpenRun>;
export type DeletedCopy = Identity & { deleted: true };

/** One device's knowledge of one workout. */
export type Copy = KeptCopy | DeletedCopy;

/** `local` has never crossed the link; `confirmed` equals what the other device last sent. */
export type Sync = 'local' | 'unconfirmed' | 'confirmed';
export type Held<C extends Copy = Copy> = { copy: C; sync: Sync };

export function isDeleted(copy: Copy): copy is DeletedCopy {
  return 'deleted' in copy;
}

export function isOpen(copy: Copy): copy is OpenCopy {
  return !isDeleted(copy) && copy.run.state !== 'ended';
}

/** False for the run that "Start on watch" makes, until the watch takes it up. */
export function hasBegun(copy: OpenCopy): boolean {
  return copy.run.turn > 0;
}

export function isRunBy(device: Device, copy: Copy): boolean {
  return isOpen(copy) && copy.run.state === 'running' && copy.run.leader === device;
}

export function resultOf(copy: Copy): Result | null {
  return isDeleted(copy) ? null : copy.result;
}

export function deletedMark({ id, startedAt }: Copy): DeletedCopy {
  return { id, startedAt, deleted: true };
}
