import { ARM_AT_SIDE, HAND_ON_HIP, STANDING, STRAIGHT_ARM } from './postures';
import { WRIST_HEIGHT } from '../body/proportions';
import type { Animations, Pose } from '../motion/animation';

const FISTS_READY: Pose = { arms: { aim: [0, 0, 86], elbowOut: -6, palm: 0, curl: 1 } };

const CROUCH: Pose = {
  pelvis: [-14, 47, 0],
  prop: [32, WRIST_HEIGHT, STRAIGHT_ARM],
  spine: [36, 0, 0],
  tuck: 24,
  head: [-25, 0, 0],
  arms: { floor: [32, 0, 15], spread: 0.5 },
  legs: { floor: [0, 0, 8], heel: 30 },
};
const BENDING: Pose = {
  pelvis: [-16, 54, 0],
  lean: 42,
  spine: [16, 0, 0],
  head: [-20, 0, 0],
  arms: { aim: [78, 4, 8], palm: 85, wrist: -60 },
  legs: { heel: 0 },
};
const STEPPED_BACK = { floor: [-100, 0, 8], heel: 74 } as const;
const ONE_LEG_BACK: Pose = { pelvis: [-17, 50, 0], spine: [30, 0, 0], tuck: 30 };
const HIPS_UP = { via: true, pelvis: [-21, 58, 0] } as const;

export const CARDIO = {
  march_in_place: {
    camera: [28, 7],
    start: [STANDING, FISTS_READY, { stand: [2, 0.8, 0], legs: { toesOut: 3 } }],
    keys: [
      {
        at: 0.42,
        stand: [2, 0, -2.5],
        leftLeg: { floor: [19, 26, 9], heel: 28 },
        leftArm: { aim: [-38, 0, 80] },
        rightArm: { aim: [36, 0, 94] },
      },
    ],
    loop: 1.68,
    alternate: true,
    poster: 0.42,
  },
  heel_dig: {
    camera: [24, 7],
    start: [STANDING, FISTS_READY, { stand: [2, 0.6, 0], arms: { aim: [8, 100, 30] }, legs: { toesOut: 3 } }],
    keys: [
      {
        at: 0.5,
        hold: 0.12,
        stand: [-2, 0.2, -2],
        lean: 6,
        head: [-5, 0, 0],
        leftLeg: { floor: [33, 0, 9], heel: -42 },
        arms: { aim: [20, 20, 118], palm: -50 },
      },
    ],
    loop: 2.24,
    alternate: true,
    poster: 0.55,
  },
  side_step: {
    camera: [86, 7],
    start: [
      STANDING,
      {
        stand: [0, 2.5, -21],
        arms: HAND_ON_HIP,
        spine: [0, -4, 0],
        head: [0, -4, 0],
        leftLeg: { floor: [0, 0, -12] },
        rightLeg: { floor: [0, 0, 27] },
      },
    ],
    keys: [
      {
        at: 0.55,
        stand: [-1, 3, 0],
        spine: [0, 0, 0],
        head: [0, 0, 0],
        leftLeg: { floor: [0, 0, 27] },
      },
    ],
    loop: 2.2,
    alternate: true,
    poster: 0.55,
  },
  jumping_jack: {
    camera: [88, 7],
    start: [
      STANDING,
      {
        stand: [0, 3, 0],
        arms: { aim: [12, 88, 10], elbowOut: 0, spread: 0.5, curl: 0.05 },
        legs: { toesOut: 14, kneeOut: 12 },
      },
    ],
    keys: [
      { at: 0.12, stand: [4, 0, 0], legs: { heel: 20 }, arms: { aim: [30, 88, 10] } },
      { at: 0.46, legs: { floor: [0, 0, 32] }, arms: { aim: [142, 86, 20], palm: 75 } },
      { at: 0.58, stand: [0, 3, 0], legs: { heel: 0 }, arms: { aim: [156, 86, 24] } },
      { at: 0.7, stand: [4, 0, 0], legs: { heel: 20 }, arms: { aim: [142, 86, 20] } },
      { at: 1.04, legs: { floor: [0, 0, 9] }, arms: { aim: [30, 88, 10], palm: 25 } },
    ],
    loop: 1.16,
    poster: 0.58,
  },
  step_back_burpee: {
    camera: [14, 7],
    start: [STANDING, { legs: { floor: [0, 0, 8], toesOut: 0 } }],
    keys: [
      { at: 0.8, ...BENDING },
      { at: 1.3, ...CROUCH },
      { at: 1.65, ...HIPS_UP },
      { at: 2, ...ONE_LEG_BACK, leftLeg: STEPPED_BACK },
      { at: 2.35, ...HIPS_UP, rightLeg: { heel: 70 } },
      {
        at: 2.7,
        hold: 0.4,
        pelvis: [-11.7, 41, 0],
        tuck: 0,
        spine: [0, 0, 0],
        head: [-6, 0, 0],
        rightLeg: STEPPED_BACK,
      },
      { at: 3.45, ...HIPS_UP, leftLeg: { heel: 70 } },
      { at: 3.8, ...ONE_LEG_BACK, leftLeg: CROUCH.legs },
      { at: 4.15, ...HIPS_UP },
      { at: 4.5, ...CROUCH },
      { at: 5, ...BENDING },
      {
        at: 5.9,
        hold: 0.15,
        stand: [2, 0, 0],
        lean: 0,
        spine: [-4, 0, 0],
        head: [-6, 0, 0],
        arms: { aim: [176, 20, 4], wrist: 0, palm: 30 },
      },
      { at: 6.8, spine: [0, 0, 0], head: [0, 0, 0], arms: ARM_AT_SIDE },
    ],
    loop: 7,
    poster: 2,
  },
} satisfies Animations;
