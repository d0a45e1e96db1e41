import type { Step } from '../course';
import type { Day } from '../day';
import type { Device } from '../device';
import { nextWorkIndex, stepAt } from '../steps';

import type { EndedRun, OpenRun } from './copy';

export function newRun(steps: readonly Step[], leader: Device, wallMs: number, day: Day): OpenRun {
  return {
    state: 'paused',
    turn: 0,
    leader,
    steps,
    stepIndex: 0,
    stepMs: 0,
    playedMs: 0,
    activeMs: 0,
    usedAt: wallMs,
    playedAt: wallMs,
    playedDay: day,
    skippedSteps: [],
    measured: { ms: 0, kcal: 0, bpmSum: 0, bpmCount: 0 },
  };
}

export function isAtEnd(run: OpenRun): boolean {
  return run.stepIndex === run.steps.length - 1 && run.stepMs === stepAt(run).seconds * 1000;
}

/** Plays on by `deltaMs`. What overshoots a step carries into the next, so late ticks never add up to drift. */
export function play(run: OpenRun, deltaMs: number): OpenRun {
  const { steps } = run;
  let { stepIndex } = run;
  let stepMs = run.stepMs + deltaMs;
  let lengthMs = stepAt(run).seconds * 1000;
  while (stepMs >= lengthMs && stepIndex < steps.length - 1) {
    stepMs -= lengthMs;
    stepIndex += 1;
    lengthMs = stepAt({ steps, stepIndex }).seconds * 1000;
  }
  const creditedMs = deltaMs - Math.max(0, stepMs - lengthMs);
  return {
    ...run,
    stepIndex,
    stepMs: Math.min(stepMs, lengthMs),
    playedMs: run.playedMs + creditedMs,
    activeMs: run.activeMs + creditedMs,
  };
}

export function skip(run: OpenRun): OpenRun {
  const left =
    stepAt(run).kind === 'work'
      ? { ...run, activeMs: run.activeMs - run.stepMs, skippedSteps: [...run.skippedSteps, run.stepIndex] }
      : run;
  const next = nextWorkIndex(run);
  if (next >= 0) return { ...left, stepIndex: next, stepMs: 0 };
  const last = { steps: run.steps, stepIndex: run.steps.length - 1 };
  return { ...left, stepIndex: last.stepIndex, stepMs: stepAt(last).seconds * 1000 };
}

/** Keeps only what a merge compares. */
export function endRun({ turn, leader, stepIndex, stepMs, playedMs }: OpenRun): EndedRun {
  return { state: 'ended', turn, leader, stepIndex, stepMs, playedMs };
}
