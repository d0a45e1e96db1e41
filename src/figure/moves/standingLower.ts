import type { Animations, ArmPose } from '../motion/animation';

import { HAND_ON_HIP, STANDING } from './postures';

const PALMS_TOGETHER: Partial<ArmPose> = {
  onChest: [21, -9, 3.5],
  elbowOut: 30,
  palm: 0,
  wrist: -30,
  curl: 0.05,
};

export const STANDING_LOWER = {
  mini_squat: {
    camera: [22, 7],
    start: [STANDING, { arms: PALMS_TOGETHER, legs: { floor: [0, 0, 10], toesOut: 6, kneeOut: 6 } }],
    keys: [
      {
        at: 1.1,
        hold: 0.25,
        stand: [-13, 11, 0],
        lean: 26,
        spine: [-5, 0, 0],
        head: [-15, 0, 0],
        arms: { onChest: [23, -3, 3] },
      },
    ],
    loop: 2.6,
    poster: 1.2,
  },
  squat: {
    camera: [20, 7],
    start: [STANDING, { arms: { aim: [12, 40, 12] }, legs: { floor: [0, 0, 15], toesOut: 12, kneeOut: 12 } }],
    keys: [
      {
        at: 1.4,
        hold: 0.25,
        stand: [-20, 36, 0],
        lean: 40,
        spine: [-8, 0, 0],
        head: [-22, 0, 0],
        arms: { aim: [120, 4, 8], palm: 10, curl: 0.05 },
      },
    ],
    loop: 3.1,
    poster: 1.5,
  },
  reverse_lunge: {
    camera: [16, 7],
    start: [STANDING, { arms: PALMS_TOGETHER, legs: { toesOut: 2 } }],
    keys: [
      { at: 0.85, stand: [-26, 3, 0], lean: 6, head: [-4, 0, 0], leftLeg: { floor: [-84, 0, 9], heel: 48 } },
      { at: 1.65, hold: 0.2, pelvis: [-34, 53, 0], leftLeg: { heel: 76 } },
      { at: 2.6, stand: [-24, 3, 0], leftLeg: { heel: 48 } },
      { at: 3.35, stand: [2, 0, 0], lean: 0, head: [0, 0, 0], leftLeg: { floor: [0, 0, 9], heel: 0 } },
    ],
    loop: 7,
    alternate: true,
    poster: 1.7,
  },
  side_lunge: {
    camera: [86, 8],
    start: [
      STANDING,
      {
        stand: [2, 0, 0],
        arms: { ...PALMS_TOGETHER, elbowOut: 40, curl: 0.8 },
        legs: { floor: [0, 0, 42], toesOut: 6 },
      },
    ],
    keys: [
      {
        at: 1.3,
        hold: 0.3,
        stand: [-17, 0, 25],
        lean: 30,
        spine: [-4, 0, 0],
        head: [-22, 0, 0],
        arms: { onChest: [24, 2, 3] },
        leftLeg: { kneeOut: 14 },
      },
    ],
    loop: 5.8,
    alternate: true,
    poster: 1.4,
  },
  hip_hinge: {
    camera: [20, 6],
    start: [
      STANDING,
      {
        stand: [2, 0.5, 0],
        arms: { ...HAND_ON_HIP, onPelvis: [1, 13.5, 19.5], elbowOut: 86 },
        legs: { toesOut: 4 },
      },
    ],
    keys: [{ at: 1.6, hold: 0.4, stand: [-17, 2, 0], lean: 64, spine: [-5, 0, 0], head: [-8, 0, 0] }],
    loop: 3.7,
    poster: 1.7,
  },
  calf_raise: {
    camera: [12, 6],
    start: [STANDING, { arms: HAND_ON_HIP, legs: { toesOut: 3 } }],
    keys: [{ at: 0.8, hold: 0.6, stand: [12, 0, 0], legs: { heel: 48 } }],
    loop: 3.1,
    poster: 1.2,
    watchCloseUp: 'kneesDown',
  },
  standing_side_leg_raise: {
    camera: [88, 7],
    start: [
      STANDING,
      { stand: [3, 0, -5], arms: HAND_ON_HIP, legs: { floor: [0, 0, 8], toesOut: 4 }, leftLeg: { heel: 14 } },
    ],
    keys: [
      { at: 0.25, stand: [3, 0, -7], leftLeg: { floor: [0, 3, 11] } },
      { at: 1.2, hold: 0.35, stand: [3, 0, -11], leftLeg: { aim: [0, 38, 0], point: 0 } },
      { at: 2.6, stand: [3, 0, -7], leftLeg: { floor: [0, 3, 11] } },
    ],
    loop: 2.9,
    poster: 1.3,
  },
} satisfies Animations;
