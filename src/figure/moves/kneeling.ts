import type { Animations } from '../motion/animation';
import { ALL_FOURS } from './postures';

export const KNEELING_MOVES = {
  cat_cow: {
    camera: [12, 8],
    start: [ALL_FOURS, { spine: [-42, 0, 0], head: [-26, 0, 0], belly: 1 }],
    keys: [{ at: 0.6 }, { at: 3, hold: 0.6, spine: [66, 0, 0], head: [26, 0, 0], belly: -1 }],
    loop: 6,
    poster: 3.2,
    mood: 'calm',
  },
  bird_dog: {
    camera: [12, 8],
    start: [ALL_FOURS],
    keys: [
      { at: 0.15 },
      {
        at: 1.4,
        hold: 1,
        leftLeg: { aim: [-11, 0, 2], point: 25 },
        rightArm: { aim: [170, 4, 2], palm: 40, curl: 0, spread: 0 },
      },
      { at: 3.6, leftLeg: ALL_FOURS.legs, rightArm: ALL_FOURS.arms },
    ],
    loop: 7.4,
    alternate: true,
    poster: 1.6,
  },
  childs_pose: {
    camera: [10, 8],
    start: [ALL_FOURS, { prop: [56, 3, 51.5], arms: { floor: [56, 0, 17], elbowOut: 60 } }],
    keys: [{ at: 2.6, swing: 151, prop: [56, 3, 53], spine: [52, 0, 0], head: [-22, 0, 0] }],
    loop: 'hold',
    poster: 2.8,
    mood: 'calm',
  },
} satisfies Animations;
