import { describe, expect, it } from 'vitest';

import { CATEGORIES } from '@/domain/course';
import { COURSE_IDS } from '@/domain/courseId';
import { MOVE_IDS } from '@/domain/moveId';

import { courseById, COURSES, FREE_COURSE } from './courses';
import { MOVES } from './moves';

const stands = (moveId) => MOVES[moveId].posture === 'standing';
const neighbours = (items) => items.slice(1).map((item, index) => [items[index], item]);
const inCategory = (category) => COURSES.filter((course) => course.category === category);
const movesWhere = (courseId, test) => courseById(courseId).moveIds.filter((moveId) => test(MOVES[moveId]));

describe('the catalogue', () => {
  it('has one course for each of the 38 ids, across the five categories', () => {
    expect(COURSES.map((course) => course.id).sort()).toEqual([...COURSE_IDS].sort());
    expect(CATEGORIES.map((category) => inCategory(category).length)).toEqual([10, 8, 8, 5, 7]);
  });

  it('uses every move', () => {
    expect(new Set(COURSES.flatMap((course) => course.moveIds))).toEqual(new Set(MOVE_IDS));
  });

  it('has no two courses that share over 70% of their combined moves', () => {
    COURSES.forEach((course, index) => {
      for (const other of COURSES.slice(index + 1)) {
        const shared = new Set(course.moveIds.filter((moveId) => other.moveIds.includes(moveId)));
        const combined = new Set([...course.moveIds, ...other.moveIds]);
        expect(shared.size / combined.size, `${course.id} and ${other.id}`).toBeLessThanOrEqual(0.7);
      }
    });
  });

  it('has four short standing courses and three cardio courses without jumps', () => {
    const shortStanding = COURSES.filter((course) => course.standingOnly && course.durationSec <= 480);
    expect(shortStanding.length).toBeGreaterThanOrEqual(4);
    expect(inCategory('cardio').filter((course) => course.noJumping).length).toBeGreaterThanOrEqual(3);
  });

  it.each(CATEGORIES)('lists %s from level 1 up, each course under its own cover', (category) => {
    const courses = inCategory(category);
    const levels = courses.map((course) => course.level);
    expect(levels[0]).toBe(1);
    expect(levels).toEqual([...levels].sort());
    expect(new Set(courses.map((course) => course.coverMoveId)).size).toBe(courses.length);
  });

  it('works out "No jumping" and "Standing only" from the moves', () => {
    expect(courseById('desk_break')).toMatchObject({ noJumping: true, standingOnly: true });
    expect(courseById('first_jumps')).toMatchObject({ noJumping: false, standingOnly: true });
    expect(courseById('quiet_cardio')).toMatchObject({ noJumping: true, standingOnly: false });
  });

  it('names an id that has no course', () => {
    expect(() => courseById('moon_walk')).toThrow('moon_walk');
  });
});

describe.each(COURSES)('$id', (course) => {
  const { steps, moveIds, level } = course;
  const work = steps.filter((step) => step.kind === 'work');

  it('lasts a whole number of minutes from 6 to 15, the sum of its steps', () => {
    expect(steps.reduce((total, step) => total + step.seconds, 0)).toBe(course.durationSec);
    expect([6, 7, 8, 9, 10, 11, 12, 13, 14, 15]).toContain(course.durationSec / 60);
  });

  it('opens with 10 s to get ready, and has one rest before each work step that names it', () => {
    expect(steps[0].seconds).toBe(10);
    expect(steps).toEqual(
      work.flatMap((step) => [{ ...step, kind: 'rest', seconds: expect.any(Number) }, step]),
    );
  });

  it('works the left side and then the right for the same time', () => {
    const sides = moveIds.flatMap((moveId) => (MOVES[moveId].sided ? ['left', 'right'] : [undefined]));
    expect(work.map((step) => step.side)).toEqual(sides);
    for (const [step, next] of neighbours(work)) {
      if (step.side === 'left') expect(next).toEqual({ ...step, side: 'right' });
    }
  });

  it('works for 20 to 45 s, and holds a stretch for up to 60 s and an effort for up to 30 s', () => {
    for (const { moveId, seconds } of work) {
      const longestHold = MOVES[moveId].category === 'stretch' ? 60 : 30;
      expect(seconds, moveId).toBeGreaterThanOrEqual(20);
      expect(seconds, moveId).toBeLessThanOrEqual(MOVES[moveId].hold ? longestHold : 45);
    }
  });

  it('leaves time to rest, to switch sides and to get up or down', () => {
    for (const [done, rest] of neighbours(steps).filter(([, step]) => step.kind === 'rest')) {
      if (rest.side === 'right') {
        expect(rest.seconds).toBeGreaterThanOrEqual(5);
        expect(rest.seconds).toBeLessThanOrEqual(10);
      } else if (stands(done.moveId) === stands(rest.moveId)) {
        expect(rest.seconds).toBeGreaterThanOrEqual(10);
      } else {
        expect(rest.seconds).toBeGreaterThanOrEqual(level === 1 ? 20 : 15);
      }
    }
  });

  it('has the level of its hardest move, and one of its moves on the cover', () => {
    expect(Math.max(...moveIds.map((moveId) => MOVES[moveId].level))).toBe(level);
    expect(moveIds).toContain(course.coverMoveId);
  });

  it('never follows a move with itself, or a level-3 move with another for the same target', () => {
    for (const [moveId, nextId] of neighbours(moveIds)) {
      const [move, next] = [MOVES[moveId], MOVES[nextId]];
      const sameTarget = move.targets.some((target) => next.targets.includes(target));
      expect(nextId).not.toBe(moveId);
      expect(move.level === 3 && next.level === 3 && sameTarget, `${moveId}, ${nextId}`).toBe(false);
    }
  });
});

it.each(COURSES.filter((course) => course.level === 1))(
  '$id goes down to the floor once at most',
  ({ moveIds }) => {
    const descents = moveIds.filter(
      (moveId, index) => !stands(moveId) && (index === 0 || stands(moveIds[index - 1])),
    );
    expect(descents.length).toBeLessThanOrEqual(1);
  },
);

it.each(COURSES.filter((course) => course.category !== 'stretch'))(
  '$id warms up for 60 s and ends easy',
  ({ steps }) => {
    let warmUpSec = 0;
    for (const { moveId, seconds } of steps.filter((step) => step.kind === 'work')) {
      if (MOVES[moveId].level > 1 || MOVES[moveId].hold) break;
      warmUpSec += seconds;
    }
    expect(warmUpSec).toBeGreaterThanOrEqual(60);
    expect(MOVES[steps.at(-1).moveId]).toMatchObject({ level: 1, category: 'stretch' });
  },
);

describe('what the descriptions promise', () => {
  it.each(['before_bed', 'low_energy_day', 'evening_legs'])(
    '%s, for bedtime, never jumps or marches',
    (id) => {
      expect(movesWhere(id, (move) => move.jumping || move.category === 'cardio')).toEqual([]);
    },
  );

  it.each(['restart_from_zero', 'kind_to_knees', 'abs_on_your_back'])('%s spares knees and wrists', (id) => {
    expect(movesWhere(id, (move) => move.loadsKnees || move.loadsWrists)).toEqual([]);
  });

  it.each(['restart_from_zero', 'second_week', 'quiet_cardio', 'strong_legs'])('%s has no jumps', (id) => {
    expect(courseById(id).noJumping).toBe(true);
  });

  it('low_energy_day stays on the back', () => {
    expect(movesWhere('low_energy_day', (move) => move.posture !== 'supine')).toEqual([]);
  });
});

describe('the free course', () => {
  it('is the first course and the only free one', () => {
    expect(COURSES[0]).toBe(FREE_COURSE);
    expect(COURSES.filter((course) => course.isFree)).toEqual([FREE_COURSE]);
  });

  it('is an 8-minute stretch course at level 1', () => {
    expect(FREE_COURSE).toMatchObject({
      id: 'restart_from_zero',
      durationSec: 480,
      level: 1,
      category: 'stretch',
    });
  });
});
