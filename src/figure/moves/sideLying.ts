import { HAND_ON_HIP, SIDE_LYING } from './postures';
import { ELBOW_HEIGHT, UPPER_ARM } from '../body/proportions';
import type { Animations } from '../motion/animation';

export const SIDE_LYING_MOVES = {
  side_plank: {
    camera: [4, 9],
    start: [
      SIDE_LYING,
      {
        pivot: [0, 9.5, 79.3],
        swing: 6,
        prop: [119, ELBOW_HEIGHT, UPPER_ARM],
        spine: [0, 26, 0],
        head: [0, 6, 0],
        leftArm: HAND_ON_HIP,
        rightArm: { elbow: [119, 0, 0], fingersOut: -50 },
        leftLeg: { pin: [-1.2, 14, 0], point: 5 },
        rightLeg: { pin: [1.6, 5.5, 0], point: 5 },
      },
    ],
    keys: [
      { at: 1.3, swing: 17, spine: [0, 0, 0] },
      { at: 2.4, leftArm: { aim: [106, 90, 2], palm: -75, elbowOut: 90, wrist: 0, curl: 0, spread: 0.4 } },
    ],
    loop: 'hold',
    poster: 2.6,
  },
  clamshell: {
    camera: [0, 24],
    start: [
      SIDE_LYING,
      {
        head: [0, 22, 0],
        leftArm: HAND_ON_HIP,
        rightArm: { aim: [172, 60, 4], palm: 0 },
        leftLeg: { pin: [-58, 13, 2] },
        rightLeg: { pin: [-58, 5, -2] },
      },
    ],
    keys: [{ at: 1.1, hold: 0.5, leftLeg: { kneeOut: 58 } }],
    loop: 3,
    poster: 1.3,
    order: ['body', 'rightArm', 'head', 'rightLeg', 'leftLeg', 'leftArm'],
  },
} satisfies Animations;
