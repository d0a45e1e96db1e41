import { ELBOW_HEIGHT, UPPER_ARM } from '../body/proportions';
import type { Animations, Layer, Pose } from '../motion/animation';

import { HAND_ON_HIP, SIDE_LYING } from './postures';

const HEAD_ON_HAND: Pose = {
  ...SIDE_LYING,
  lean: 90,
  spine: [0, 26, 0],
  head: [0, 18, 0],
  rightArm: { pin: [70, 27, 0], elbowOut: 90, wrist: -20, curl: 0.2 },
};
const HAND_UNDER_HEAD: Layer[] = ['body', 'rightArm', 'head', 'rightLeg', 'leftLeg', 'leftArm'];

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
    camera: [8, 22],
    start: [
      HEAD_ON_HAND,
      { leftArm: HAND_ON_HIP, leftLeg: { pin: [-52, 13, 0] }, rightLeg: { pin: [-52, 5, 0] } },
    ],
    keys: [{ at: 1.1, hold: 0.5, leftLeg: { kneeOut: 62 } }],
    loop: 3,
    poster: 1.3,
    order: HAND_UNDER_HEAD,
  },
  side_lying_leg_raise: {
    camera: [14, 13],
    start: [
      HEAD_ON_HAND,
      {
        leftArm: { floor: [38, 0, 27], fingersOut: 30, elbowOut: 75, shrug: [3, 0, 0] },
        leftLeg: { aim: [0, -8, 0], point: 0 },
        rightLeg: { aim: [14, 3, 34] },
      },
    ],
    keys: [{ at: 1.4, hold: 0.3, leftLeg: { aim: [0, 36, 0] } }],
    loop: 3.3,
    poster: 1.5,
    order: HAND_UNDER_HEAD,
  },
  side_lying_quad_stretch: {
    camera: [0, 48],
    start: [
      HEAD_ON_HAND,
      {
        leftArm: { onPelvis: [0, -8, 19] },
        leftLeg: { aim: [4, -8, 8], point: 30 },
        rightLeg: { aim: [-2, 3, 8], point: 30 },
      },
    ],
    keys: [
      {
        at: 1.5,
        leftLeg: { aim: [4, -6, 148], point: 50 },
        leftArm: { onLeg: [0, 79, 5], curl: 0.6, shrug: [-2, -3.5, 0] },
      },
      { at: 2.8, leftLeg: { aim: [-10, -9, 136] } },
    ],
    loop: 'hold',
    poster: 3,
    order: HAND_UNDER_HEAD,
  },
  knee_side_plank: {
    camera: [-10, 19],
    start: [
      SIDE_LYING,
      {
        pivot: [0, 11.5, 41],
        swing: 9,
        prop: [81, ELBOW_HEIGHT, UPPER_ARM],
        spine: [0, 26, 0],
        head: [0, 6, 0],
        leftArm: HAND_ON_HIP,
        rightArm: { elbow: [81, 0, 0], fingersOut: -40 },
        leftLeg: { pin: [-8, 14.6, -37], kneeOut: -2.5 },
        rightLeg: { pin: [-8, 6.6, 38], kneeOut: -2.5 },
      },
    ],
    keys: [{ at: 1.5, swing: 26, spine: [0, 0, 0], rightLeg: { kneeOut: 6 } }],
    loop: 'hold',
    poster: 1.7,
  },
} satisfies Animations;
