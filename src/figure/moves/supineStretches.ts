import type { Animations } from '../motion/animation';

import { SUPINE } from './postures';

export const SUPINE_STRETCHES = {
  supine_hamstring_stretch: {
    camera: [8, 9],
    start: [SUPINE],
    keys: [
      {
        at: 0.8,
        leftLeg: { aim: [96, 0, 100], point: 10 },
        rightArm: { onPelvis: [17, 14, 13] },
        leftArm: { onPelvis: [13, 6, 22] },
      },
      {
        at: 1.5,
        leftLeg: { aim: [108, 0, 95], point: 10 },
        arms: { elbowOut: 40, palm: -25, wrist: 30, curl: 0.3 },
        leftArm: { onLeg: [1, 24, 11] },
        rightArm: { onOtherLeg: [0, 22, 11], wrist: -10 },
      },
      { at: 2.9, leftLeg: { aim: [103, 0, 14], point: -8 } },
    ],
    loop: 'hold',
    poster: 3,
  },
  belly_breathing: {
    camera: [4, 20],
    start: [
      SUPINE,
      {
        belly: -1.5,
        arms: { onPelvis: [7, 20, 13], elbowOut: 62, palm: -20, wrist: 22, spread: 0.4, curl: 0.08 },
        legs: { aim: [-5, 4, 0], kneeOut: 25, point: 28 },
      },
    ],
    keys: [{ at: 3, hold: 0.4, belly: 6, head: [3, 0, 0], arms: { onPelvis: [11.5, 20, 13], wrist: 22 } }],
    loop: 8,
    poster: 3,
    mood: 'calm',
  },
  knees_to_chest: {
    camera: [12, 10],
    start: [SUPINE],
    keys: [
      {
        at: 1.3,
        legs: { aim: [112, 0, 120], point: 35 },
        arms: { onLeg: [0, 34, 11], elbowOut: 60, wrist: 20, curl: 0.3 },
      },
      {
        at: 2.7,
        pelvis: [-1, 13.5, 0],
        lean: -96,
        spine: [4, 0, 0],
        tuck: 12,
        legs: { aim: [126, 0, 138] },
        arms: { onLeg: [3, 48, 7.5], wrist: 45 },
      },
    ],
    loop: 'hold',
    poster: 2.9,
    mood: 'calm',
  },
  // Seen from low down and with her hands low on the thigh, the triangle of the 4 stays open.
  figure_four_stretch: {
    camera: [-38, 8],
    start: [SUPINE],
    keys: [
      { at: 0.8, leftLeg: { pin: [34, 44, 8], kneeOut: 20, point: 10 } },
      { at: 1.6, hold: 0.2, leftLeg: { pin: [15, 43, -8], kneeOut: 62, point: 0 } },
      { at: 2.6, via: true, leftLeg: { pin: [-6, 46, -8] } },
      {
        at: 3.4,
        leftLeg: { pin: [-16, 44, -9], kneeOut: 85 },
        rightLeg: { aim: [101, 2, 112], point: 20 },
        arms: { elbowOut: 30, palm: 0, wrist: 50, curl: 0.3 },
        leftArm: { onOtherLeg: [2, 14, 9], elbowOut: 90, wrist: -10 },
        rightArm: { onLeg: [-2, 14, 10] },
      },
    ],
    loop: 'hold',
    poster: 3.6,
    mood: 'calm',
  },
  supine_twist: {
    camera: [14, 30],
    start: [
      SUPINE,
      {
        shoulders: [-44, 9.9, 0],
        arms: { floor: [-38, 0, 63.7], fingersOut: 85, elbowOut: 0 },
        legs: { floor: [46, 0, 7] },
      },
    ],
    keys: [
      { at: 1, legs: { aim: [85, -2, 105], point: 30 } },
      {
        at: 3.2,
        lean: -100.5,
        roll: 72,
        spine: [0, 0, -72],
        head: [15, 0, 0],
        leftLeg: { aim: [74, 22, 100], kneeOut: 12 },
        rightLeg: { aim: [66, -25, 92], kneeOut: -8 },
      },
    ],
    loop: 'hold',
    poster: 3.4,
    order: ['rightArm', 'body', 'head', 'leftArm', 'rightLeg', 'leftLeg'],
    // As her knees point at the viewer, the far leg becomes the top one.
    reorder: { at: 2.3, order: ['rightArm', 'body', 'head', 'leftArm', 'leftLeg', 'rightLeg'] },
    mood: 'calm',
  },
} satisfies Animations;
