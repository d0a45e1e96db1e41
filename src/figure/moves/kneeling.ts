import { ALL_FOURS } from './postures';
import type { Animations } from '../motion/animation';

/** An arm that reaches past her ear would hide her face. */
const FACE_CLEAR = ['rightArm', 'rightLeg', 'body', 'leftLeg', 'leftArm', 'head'] as const;

export const KNEELING_MOVES = {
  cat_cow: {
    camera: [12, 8],
    start: [ALL_FOURS, { spine: [-42, 0, 0], head: [-26, 0, 0], belly: 1 }],
    keys: [{ at: 0.6 }, { at: 3, hold: 0.6, spine: [62, 0, 0], head: [10, 0, 0], belly: -1 }],
    loop: 6,
    poster: 3.2,
    mood: 'calm',
  },
  bird_dog: {
    camera: [12, 8],
    start: [ALL_FOURS],
    keys: [
      { at: 0.15, leftLeg: { aim: [79, 0, 88], hitch: 1 } },
      {
        at: 1.4,
        hold: 1,
        leftLeg: { aim: [-11, 0, 2], point: 25 },
        rightArm: { aim: [170, 4, 2], palm: 40, curl: 0, spread: 0 },
      },
      { at: 3.55, leftLeg: { aim: [79, 0, 88], point: 66 }, rightArm: ALL_FOURS.arms },
    ],
    loop: 7.4,
    alternate: true,
    poster: 1.6,
    order: FACE_CLEAR,
  },
  childs_pose: {
    camera: [10, 8],
    start: [ALL_FOURS, { prop: [56, 3, 51.7], arms: { floor: [56, 0, 17], elbowOut: 60 } }],
    keys: [
      { at: 1.3, via: true, prop: [56, 3, 52.3] },
      { at: 2.6, swing: 155, prop: [56, 3, 55.1], tuck: 6, spine: [54, 0, 0], head: [-7, 0, 0] },
    ],
    loop: 'hold',
    poster: 2.8,
    order: FACE_CLEAR,
    mood: 'calm',
  },
} satisfies Animations;
