import type { Animations } from '../motion/animation';

import { ALL_FOURS, FACE_CLEAR, HAND_ON_HIP, KNEELING } from './postures';

export const KNEELING_MOVES = {
  cat_cow: {
    camera: [12, 8],
    start: [ALL_FOURS, { spine: [-48, 0, 0], head: [-12, 0, 0], belly: 1 }],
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
      { at: 0.7, via: true, rightArm: { aim: [116, 6, 10] } },
      {
        at: 1.4,
        hold: 1,
        leftLeg: { aim: [-11, 0, 2], point: 25 },
        rightArm: { aim: [168, 18, 2], palm: 40, curl: 0, spread: 0 },
      },
      { at: 3, via: true, rightArm: { aim: [116, 6, 10] } },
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
  kneeling_hip_flexor_stretch: {
    camera: [14, 7],
    start: [KNEELING, { swing: 92, arms: HAND_ON_HIP, rightLeg: { floor: [54, 0, 10] } }],
    keys: [{ at: 2.2, swing: 68, tuck: 10, lean: -1 }],
    loop: 'hold',
    poster: 2.4,
  },
  donkey_kick: {
    camera: [12, 8],
    start: [ALL_FOURS, { leftLeg: { aim: [76, 0, 98], hitch: 1.2, point: 45 } }],
    keys: [{ at: 1.1, hold: 0.4, leftLeg: { aim: [-14, 0, 88], point: 0 } }],
    loop: 2.8,
    poster: 1.3,
  },
  tabletop_push_up: {
    camera: [18, 8],
    start: [ALL_FOURS, { prop: [44, 3, 51], arms: { floor: [44, 0, 22], elbowOut: 35, fingersOut: 10 } }],
    keys: [{ at: 1.3, hold: 0.15, swing: 73, prop: [44, 3, 27], head: [-14, 0, 0] }],
    loop: 2.7,
    poster: 1.1,
  },
} satisfies Animations;
