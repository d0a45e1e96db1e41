import { describe, expect, it } from 'vitest';

import { loopedTime, timelineOf } from './timeline';

const timeline = (keys, more = {}) =>
  timelineOf({ camera: [0, 0], start: [], keys, loop: 4, poster: 0, ...more });

describe('a timeline', () => {
  it('keeps a value exactly while later keys inherit it', () => {
    const { poseAt } = timeline([
      { at: 1, lean: 30 },
      { at: 3, tuck: 5 },
    ]);
    expect([1, 1.7, 2.9].map((time) => poseAt(time).trunk.lean)).toEqual([30, 30, 30]);
  });

  it('passes nothing on from a via key', () => {
    const { poseAt } = timeline([
      { at: 1, via: true, lean: 30 },
      { at: 2, tuck: 10 },
    ]);
    expect(poseAt(1).trunk).toMatchObject({ lean: 30, tuck: 5 });
    expect(poseAt(2).trunk.lean).toBe(0);
  });

  it('repeats an alternating move on her other side', () => {
    const { poseAt } = timeline([{ at: 1, spine: [5, 10, 20], leftArm: { aim: [90, 30, 0] } }], {
      alternate: true,
    });
    expect(poseAt(3)).toMatchObject({
      trunk: { spine: [5, -10, -20] },
      rightArm: { aim: [90, 30, 0] },
      leftArm: { aim: [0, 0, 0] },
    });
  });

  it('enters a held pose once and then stays in it', () => {
    const held = timeline([{ at: 2, lean: 40 }], { loop: 'hold' });
    expect([1, 2, 6.5, 59].map((played) => held.poseAt(loopedTime(held, played)).trunk.lean)).toEqual([
      20, 40, 40, 40,
    ]);
  });

  it.each([
    [[{ at: 1, hold: 1 }, { at: 1.5 }], 'The key at 1.5 s is not after the one before'],
    [[{ at: 4 }], 'The keys must end before 4 s'],
    [[{ at: 1, lean: 5, prop: [0, 0, 50] }], 'A key gives trunk both lean and prop'],
  ])('refuses bad keys: %j', (keys, message) => {
    expect(() => timeline(keys)).toThrow(message);
  });
});
