import { describe, expect, it } from 'vitest';

import { MOVES } from '@/data/moves';
import { clipOf } from '@/figure/clip';
import { STANDING } from '@/figure/moves/postures';

import { checkClip, describeFinding, isFault } from './checks';
import { FIGURES } from './figures';

describe.each(FIGURES)('$id', ({ id, animation }) => {
  const clip = clipOf(animation);

  it('is a movement that a body can make', () => {
    expect(checkClip(clip).filter(isFault).map(describeFinding)).toEqual([]);
  });

  it('stays inside its frame', () => {
    const { left, top, right, bottom } = clip.frame().bounds;
    const outside = Array.from({ length: 23 }, (_, index) => clip.sceneAt((index / 23) * clip.timeline.end))
      .flatMap(({ shapes }) => shapes.flatMap(({ path }) => path.map((command) => command.slice(-2))))
      .filter(([x, y]) => !(x >= left && x <= right && y >= top && y <= bottom));
    expect(outside).toEqual([]);
  });

  if (id in MOVES) {
    it('is held if the move is', () => {
      expect(animation.loop === 'hold').toBe(MOVES[id].hold);
    });
  }
});

describe('the checks', () => {
  const standingThen = (pose) =>
    clipOf({
      camera: [0, 0],
      start: [STANDING],
      keys: [{ at: 1, hold: 0.5, ...pose }],
      loop: 2.5,
      poster: 0,
    });
  const faultsOf = (clip) =>
    checkClip(clip)
      .filter(isFault)
      .map(({ check }) => check);

  it.each([
    ['out of reach', { arms: { pin: [90, 130, 13] } }],
    ['slide', { legs: { toesOut: 50 } }],
    ['below floor', { leftLeg: { floor: [0, -3, 9] } }],
    ['overlap', { leftLeg: { aim: [0, -20, 0] } }],
    ['overlap', { leftArm: { onChest: [0, -20, 0] } }],
    ['knee', { leftLeg: { aim: [0, 0, 165] } }],
    ['elbow', { arms: { aim: [0, 0, 160] } }],
    ['hip', { leftLeg: { aim: [145, 0, 90] } }],
    ['wrist', { arms: { wrist: 100 } }],
    ['ankle up', { leftLeg: { aim: [60, 0, 0], point: -50 } }],
    ['ankle down', { leftLeg: { aim: [60, 0, 0], point: 80 } }],
    ['off balance', { stand: [-20, 0, 0] }],
  ])('catch a planted fault: %s', (check, pose) => {
    expect(faultsOf(standingThen(pose))).toContain(check);
  });

  it('catch a loop that ends away from its start', () => {
    const clip = standingThen({ lean: 10 });
    expect(faultsOf({ ...clip, timeline: { ...clip.timeline, end: 2.4 } })).toEqual(['seam']);
  });

  it('catch a stretched bone', () => {
    const clip = standingThen({});
    const skeleton = clip.skeletonAt(0);
    skeleton.leftArm.limb.joint[1] -= 1;
    expect(faultsOf({ ...clip, skeletonAt: () => skeleton })).toEqual(['bone length']);
  });
});
