import type { Animations } from '../motion/animation';

import { HAND_ON_HIP, SEATED, STANDING } from './postures';

export const SCENES = {
  greeting: {
    camera: [84, 7],
    start: [
      STANDING,
      {
        stand: [2, 0, -3.5],
        tilt: 4,
        spine: [-3, -8, 0],
        head: [-4, 9, 4],
        rightArm: HAND_ON_HIP,
        leftArm: { aim: [52, 78, 118], elbowOut: -30, palm: 12, spread: 0.8, curl: 0.05 },
        leftLeg: { floor: [5, 0, 12], toesOut: 26 },
        rightLeg: { floor: [0, 0, 8], toesOut: 12 },
      },
    ],
    keys: [
      { at: 0.4, leftArm: { aim: [54, 78, 88] } },
      { at: 0.8, leftArm: { aim: [52, 78, 124] }, head: [-4, 12, 4] },
      { at: 1.2, leftArm: { aim: [54, 78, 88] } },
      { at: 1.6, leftArm: { aim: [52, 78, 124] } },
      { at: 2.1, leftArm: { aim: [52, 78, 100] }, head: [-3, 10, 4] },
      { at: 3.2, leftArm: { aim: [46, 78, 116] }, head: [-2, 4, 4], stand: [2, 0, -2.5] },
    ],
    loop: 4,
    poster: 0,
  },
  celebration: {
    camera: [86, 7],
    start: [
      STANDING,
      {
        stand: [0, 5, 0],
        lean: 4,
        head: [-6, 0, 3],
        arms: { aim: [62, 80, 112], elbowOut: -20, palm: 20, curl: 1 },
        legs: { floor: [0, 0, 13], toesOut: 16, kneeOut: 10 },
      },
    ],
    keys: [
      {
        at: 0.45,
        hold: 0.5,
        stand: [12, 0, 1.5],
        lean: 0,
        spine: [-6, 6, 0],
        head: [-6, 6, 3],
        arms: { aim: [138, 84, 10], elbowOut: 20, palm: 40, curl: 0, spread: 1 },
        legs: { heel: 22 },
      },
    ],
    loop: 3,
    alternate: true,
    poster: 0.8,
    mood: 'joy',
  },
  seated: {
    camera: [90, 13],
    start: [
      SEATED,
      {
        head: [-4, 0, 0],
        arms: { pin: [21, 21.5, 27.5], elbowOut: 8, palm: 95, curl: 0.1, spread: 0.25, wrist: 22 },
        leftLeg: { floor: [30, 0, -8], kneeOut: 52, toesOut: -66 },
        rightLeg: { floor: [21, 0, -7], kneeOut: 46, toesOut: -72 },
      },
    ],
    keys: [],
    loop: 'hold',
    poster: 0,
    mood: 'calm',
  },
} satisfies Animations;
