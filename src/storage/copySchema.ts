import * as v from 'valibot';

import { SIDES } from '@/domain/course';
import { COURSE_IDS } from '@/domain/courseId';
import { DAY_MS } from '@/domain/day';
import { DEVICES } from '@/domain/device';
import { MOVE_IDS } from '@/domain/moveId';
import { totalSeconds } from '@/domain/steps';
import type { Copy, OpenRun } from '@/domain/workout/copy';
import { BPM_RANGE, MAX_KCAL } from '@/domain/workout/measuring';

const MAX_STEPS = 200;
/** Keeps a partial result's health version below every completed one's. */
const MAX_SECONDS = 9999;
export const MAX_WALL_MS = Date.UTC(9999, 0);

export function wholeNumber(min: number, max: number): v.GenericSchema<number> {
  return v.custom(
    (value) => typeof value === 'number' && Number.isInteger(value) && value >= min && value <= max,
  );
}

export const WallMs = wholeNumber(0, MAX_WALL_MS);
export const DaySchema = wholeNumber(-1, MAX_WALL_MS / DAY_MS + 1);
export const CourseIdSchema = v.picklist(COURSE_IDS);
export const Bpm = wholeNumber(BPM_RANGE.min, BPM_RANGE.max);
export const StepIndex = wholeNumber(0, MAX_STEPS);
export const Id = v.pipe(v.string(), v.uuid());

const MoveId = v.picklist(MOVE_IDS);
const Device = v.picklist(DEVICES);
const Duration = wholeNumber(0, MAX_SECONDS * 1000);
const Tally = wholeNumber(0, Number.MAX_SAFE_INTEGER);

const Step = v.object({
  kind: v.picklist(['work', 'rest']),
  moveId: MoveId,
  seconds: wholeNumber(1, MAX_SECONDS),
  side: v.optional(v.picklist(SIDES)),
});

export const Steps = v.pipe(
  v.array(Step),
  v.maxLength(MAX_STEPS),
  v.check((steps) => steps.at(-1)?.kind === 'work' && totalSeconds(steps) <= MAX_SECONDS),
  v.readonly(),
);

const standing = { turn: Tally, leader: Device, stepIndex: StepIndex, stepMs: Duration, playedMs: Duration };
const progress = {
  state: v.picklist(['running', 'paused']),
  ...standing,
  activeMs: Duration,
  usedAt: WallMs,
  playedAt: WallMs,
  playedDay: DaySchema,
  skippedSteps: v.pipe(v.array(StepIndex), v.readonly()),
  measured: v.pipe(
    v.object({
      ms: Duration,
      kcal: v.pipe(v.number(), v.minValue(0), v.maxValue(MAX_KCAL)),
      bpmSum: Tally,
      bpmCount: Tally,
    }),
    v.check(
      ({ bpmSum, bpmCount }) => bpmSum >= bpmCount * BPM_RANGE.min && bpmSum <= bpmCount * BPM_RANGE.max,
    ),
  ),
};

/** Whether the numbers could have come from playing these steps. */
export function isPossibleRun(run: OpenRun): boolean {
  const { steps, stepIndex, stepMs, activeMs, playedMs } = run;
  const step = steps[stepIndex];
  return (
    step !== undefined &&
    stepMs <= step.seconds * 1000 &&
    stepMs <= activeMs &&
    activeMs <= playedMs &&
    playedMs <= totalSeconds(steps.slice(0, stepIndex)) * 1000 + stepMs &&
    run.skippedSteps.every((skipped) => skipped < stepIndex)
  );
}

const Result = v.object({
  kind: v.picklist(['partial', 'completed']),
  activeSec: wholeNumber(0, MAX_SECONDS),
  endedAt: WallMs,
  day: DaySchema,
  health: v.picklist(['written', ...DEVICES]),
  device: Device,
  movesDone: StepIndex,
  moves: StepIndex,
  skipped: v.pipe(v.array(MoveId), v.readonly()),
  kcal: v.pipe(v.number(), v.minValue(0), v.maxValue(5 * MAX_KCAL)),
  measured: v.boolean(),
  bpm: v.nullable(Bpm),
});

const identity = { id: Id, startedAt: WallMs };
const kept = { ...identity, courseId: CourseIdSchema, result: v.nullable(Result) };

const OpenRunSchema = v.pipe(
  v.object({ ...progress, steps: Steps }),
  v.check((run) => isPossibleRun(run)),
);

export const ClosedCopySchema = v.union([
  v.object({ ...kept, run: v.object({ state: v.literal('ended'), ...standing }) }),
  v.object({ ...identity, deleted: v.literal(true) }),
]);

/** The steps never change and are stored apart, which keeps the write made each second small. */
export const SteplessCopySchema = v.object({ ...kept, run: v.object(progress) });

export const CopySchema: v.GenericSchema<unknown, Copy> = v.union([
  ClosedCopySchema,
  v.object({ ...kept, run: OpenRunSchema }),
]);

export const SyncSchema = v.picklist(['local', 'unconfirmed', 'confirmed']);
