import { type Copy, deletedMark, type Held, isDeleted, type Result, type Run } from './copy';

const LEADER_RANK = { phone: 0, watch: 1 };
const STATE_RANK = { running: 0, paused: 1, ended: 2 };
const KIND_RANK = { partial: 1, completed: 2 };
const HEALTH_RANK = { watch: 0, phone: 1, written: 2 };

export function compareRuns(a: Run, b: Run): number {
  return (
    a.turn - b.turn ||
    LEADER_RANK[a.leader] - LEADER_RANK[b.leader] ||
    a.stepIndex - b.stepIndex ||
    a.stepMs - b.stepMs ||
    STATE_RANK[a.state] - STATE_RANK[b.state]
  );
}

function compareResults(a: Result | null, b: Result | null): number {
  if (!a || !b) return Number(a !== null) - Number(b !== null);
  return (
    KIND_RANK[a.kind] - KIND_RANK[b.kind] ||
    a.activeSec - b.activeSec ||
    HEALTH_RANK[a.health] - HEALTH_RANK[b.health] ||
    a.endedAt - b.endedAt
  );
}

export function betterResult(own: Result | null, other: Result | null): Result | null {
  return compareResults(own, other) >= 0 ? own : other;
}

/** Order and repetition make no difference to it, so the link may lose, double and reorder messages. */
export function mergeCopies(own: Copy, other: Copy): Copy {
  if (isDeleted(own)) return own;
  if (isDeleted(other)) return deletedMark(own);
  const run = compareRuns(own.run, other.run) >= 0 ? own.run : other.run;
  const result = betterResult(own.result, other.result);
  return run === own.run && result === own.result ? own : { ...own, run, result };
}

export function sameCopy(a: Copy, b: Copy): boolean {
  if (isDeleted(a) || isDeleted(b)) return isDeleted(a) && isDeleted(b);
  return compareRuns(a.run, b.run) === 0 && compareResults(a.result, b.result) === 0;
}

/** Joins two records of one workout on one device, as a kill between two writes leaves them. */
export function mergeHeld(own: Held, other: Held | undefined): Held {
  const copy = other ? mergeCopies(own.copy, other.copy) : own.copy;
  if (copy === own.copy) return own;
  return { copy, sync: own.sync === 'local' && other?.sync === 'local' ? 'local' : 'unconfirmed' };
}
