import type { Device } from '../device';
import { countMoves, moveNumberAt, stepAt } from '../steps';

import type { OpenRun, Result } from './copy';

const MET = 3.5;
const DEFAULT_WEIGHT_KG = 65;
const HOUR_MS = 3_600_000;
const VERSION_BASE = { partial: 10_000, completed: 20_000 };

/** A workout shorter than this marks no day, and is dropped when it expires. */
export const COUNTED_SEC = 60;

/** What the watch measured, plus the estimate for the seconds that it did not. */
export function kcalOf({ activeMs, measured }: OpenRun, weightKg: number | null): number {
  const unmeasuredHours = Math.max(0, activeMs - measured.ms) / HOUR_MS;
  return measured.kcal + MET * (weightKg ?? DEFAULT_WEIGHT_KG) * unmeasuredHours;
}

export function makeResult(
  run: OpenRun,
  kind: Result['kind'],
  owedBy: Device,
  weightKg: number | null,
): Result {
  const { steps, measured } = run;
  const moves = countMoves(steps);
  const movesPassed = kind === 'completed' ? moves : Math.max(0, moveNumberAt(run) - 1);
  const skips = run.skippedSteps.map((stepIndex) => ({ steps, stepIndex }));
  const passedBySkip = new Set(
    skips.map(moveNumberAt).filter((number) => number > 0 && number <= movesPassed),
  );
  return {
    kind,
    activeSec: Math.floor(run.activeMs / 1000),
    endedAt: run.playedAt,
    day: run.playedDay,
    health: owedBy,
    device: run.leader,
    movesDone: movesPassed - passedBySkip.size,
    moves,
    skipped: [...new Set(skips.map((place) => stepAt(place).moveId))],
    kcal: Math.round(kcalOf(run, weightKg) * 10) / 10,
    measured: measured.ms * 2 > run.activeMs,
    bpm: measured.bpmCount > 0 ? Math.round(measured.bpmSum / measured.bpmCount) : null,
  };
}

/** Grows with the result, so that in the health store a better result replaces a worse one and never the reverse. */
export function healthVersion({ kind, activeSec }: Result): number {
  return VERSION_BASE[kind] + activeSec;
}
