import type { Animations } from '../motion/animation';

import { STANDING } from './postures';

export const STANDING_CORE_AND_UPPER = {
  standing_cross_crunch: {
    camera: [48, 7],
    start: [
      STANDING,
      { stand: [2, 0.3, 0], arms: { onHead: [-10, -2, 12], elbowOut: 68, palm: 0, wrist: 0, curl: 0.3 } },
    ],
    keys: [
      {
        at: 0.8,
        hold: 0.15,
        stand: [-6, 1, -8],
        lean: 10,
        spine: [34, -12, 34],
        head: [-16, 4, -12],
        rightArm: { onHead: [-4, -1, 13], elbowOut: 14, wrist: 10, shrug: [0, -1, 0] },
        leftLeg: { floor: [24, 48, 1], heel: 36, kneeOut: -14 },
      },
    ],
    loop: 3.6,
    alternate: true,
    poster: 0.85,
    order: ['rightArm', 'rightLeg', 'body', 'leftLeg', 'leftArm', 'head'],
  },
  arm_circles: {
    camera: [62, 7],
    start: [
      STANDING,
      {
        arms: { aim: [76, 88, 4], elbowOut: 70, palm: 35, curl: 0.05, spread: 0.3 },
        legs: { floor: [0, 0, 12] },
      },
    ],
    keys: [
      { at: 0.3, arms: { aim: [88, 74, 4] } },
      { at: 0.6, arms: { aim: [100, 88, 4] } },
      { at: 0.9, arms: { aim: [88, 102, 4] } },
    ],
    loop: 1.2,
    poster: 0.75,
    watchCloseUp: 'hipsUp',
  },
  standing_w_squeeze: {
    camera: [82, 7],
    start: [STANDING, { arms: { aim: [84, 52, 88], elbowOut: 0, palm: 20, curl: 0.05, spread: 0.4 } }],
    keys: [
      {
        at: 1.2,
        hold: 0.9,
        spine: [-7, 0, 0],
        head: [3, 0, 0],
        arms: { aim: [40, 102, 118], elbowOut: -47, shrug: [-2.5, -1, -0.5] },
      },
    ],
    loop: 3.3,
    poster: 1.5,
    watchCloseUp: 'hipsUp',
  },
  overhead_arm_press: {
    camera: [84, 7],
    start: [
      STANDING,
      { arms: { aim: [42, 68, 132], elbowOut: -33, palm: 26, curl: 1 }, legs: { floor: [0, 0, 12] } },
    ],
    keys: [
      { at: 0.15 },
      { at: 0.7, via: true, arms: { aim: [100, 78, 84], elbowOut: 10 } },
      { at: 1.25, hold: 0.3, arms: { aim: [164, 78, 12], elbowOut: 74, palm: 10 } },
      { at: 2.2, via: true, arms: { aim: [100, 78, 84], elbowOut: 10 } },
    ],
    loop: 2.8,
    poster: 1.4,
    watchCloseUp: 'hipsUp',
  },
} satisfies Animations;
