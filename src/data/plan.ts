import type { Step } from '@/domain/course';
import type { CourseId } from '@/domain/courseId';
import type { MoveId } from '@/domain/moveId';

import type { Level } from './move';
import { MOVES } from './moves';

/** A move at the plan's `workSec`, or with seconds of its own. A sided move takes that long on each side. */
type PlannedMove = MoveId | readonly [MoveId, number];

export type Plan = {
  id: CourseId;
  level: Level;
  cover: MoveId;
  pace: { workSec: number; restSec: number };
  moves: readonly PlannedMove[];
};

const GET_READY_SEC = 10;
const STANDING_SWITCH_SEC = 5;
const FLOOR_SWITCH_SEC = 10;
const GET_UP_OR_DOWN_SEC: Record<Level, number> = { 1: 20, 2: 15, 3: 15 };

export function twoRounds(...round: PlannedMove[]): PlannedMove[] {
  return [...round, ...round];
}

export function isStanding(moveId: MoveId): boolean {
  return MOVES[moveId].posture === 'standing';
}

function restBefore(moveId: MoveId, previous: MoveId | undefined, { level, pace }: Plan): number {
  if (!previous) return GET_READY_SEC;
  if (isStanding(moveId) === isStanding(previous)) return pace.restSec;
  return Math.max(pace.restSec, GET_UP_OR_DOWN_SEC[level]);
}

export function stepsOf(plan: Plan): Step[] {
  const steps: Step[] = [];
  for (const planned of plan.moves) {
    const [moveId, seconds] = typeof planned === 'string' ? [planned, plan.pace.workSec] : planned;
    const rest: Step = { kind: 'rest', moveId, seconds: restBefore(moveId, steps.at(-1)?.moveId, plan) };
    const work: Step = { kind: 'work', moveId, seconds };
    if (MOVES[moveId].sided) {
      const switchSec = isStanding(moveId) ? STANDING_SWITCH_SEC : FLOOR_SWITCH_SEC;
      steps.push({ ...rest, side: 'left' }, { ...work, side: 'left' });
      steps.push({ ...rest, side: 'right', seconds: switchSec }, { ...work, side: 'right' });
    } else {
      steps.push(rest, work);
    }
  }
  return steps;
}
