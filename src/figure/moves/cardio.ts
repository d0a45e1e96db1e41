import { WRIST_HEIGHT } from '../body/proportions';
import type { Animations, ArmPose, Pose } from '../motion/animation';

import { ARM_AT_SIDE, STANDING, STRAIGHT_ARM } from './postures';

const ON_GUARD: Pose = {
  stand: [0, 2.5, 0],
  turn: 12,
  spine: [2, 0, 0],
  head: [-2, 0, -8],
  arms: { aim: [42, 2, 132], elbowOut: 14, palm: -10, curl: 1, shrug: [0, 0, 0] },
  leftLeg: { heel: 14 },
};
const PUNCH: Partial<ArmPose> = { aim: [90, 32, 20], elbowOut: 30, palm: 40, shrug: [3, 0.5, 0] };

const ARMS_READY: Partial<ArmPose> = { ...ARM_AT_SIDE, aim: [22, 30, 116], palm: 0, curl: 0.8 };
// A wide stance takes her knees outside her arms and leaves room for her chest between them.
const FEET_WIDE = { floor: [0, 0, 23], toesOut: 18 } as const;
const CROUCH: Pose = {
  pelvis: [-3, 38, 0],
  prop: [43, WRIST_HEIGHT, STRAIGHT_ARM],
  spine: [18, 0, 0],
  tuck: 24,
  head: [-25, 0, 0],
  arms: { floor: [43, 0, 13], spread: 0.5 },
  legs: { ...FEET_WIDE, heel: 32, kneeOut: 36 },
};
const BENDING: Pose = {
  pelvis: [-16, 54, 0],
  lean: 42,
  spine: [16, 0, 0],
  head: [-20, 0, 0],
  arms: { aim: [84, 2, 8], palm: 85, wrist: -60, curl: 0.1 },
  legs: { heel: 0, kneeOut: 18 },
};
const STEPPED_BACK = { floor: [-89, 0, 10], heel: 74, toesOut: 0, kneeOut: 0 } as const;
const ONE_LEG_BACK: Pose = { pelvis: [-11, 49, 0], spine: [27, 0, 0], tuck: 26 };
const HIPS_BACK = { via: true, pelvis: [-17, 55, 0] } as const;
const HIPS_UP = { via: true, pelvis: [-11, 59, 0] } as const;

export const CARDIO = {
  march_in_place: {
    camera: [18, 7],
    start: [
      STANDING,
      {
        stand: [2, 0.6, 0],
        arms: { aim: [12, 90, 42], elbowOut: 0, palm: 0, curl: 0.6 },
        legs: { toesOut: 3 },
      },
    ],
    keys: [
      {
        at: 0.42,
        stand: [2, 0, -2.5],
        spine: [0, 0, 7],
        head: [-2, 0, -5],
        leftLeg: { floor: [21, 23, 9], heel: 26 },
        leftArm: { aim: [44, 170, 30] },
        rightArm: { aim: [38, 8, 70] },
      },
    ],
    loop: 1.68,
    alternate: true,
    poster: 0.42,
  },
  heel_dig: {
    camera: [16, 7],
    start: [
      STANDING,
      {
        stand: [2, 0.6, 0],
        arms: { aim: [8, 100, 30], elbowOut: -6, palm: 0, curl: 1 },
        legs: { toesOut: 3 },
      },
    ],
    keys: [
      {
        at: 0.5,
        hold: 0.12,
        stand: [-1, 0, -3],
        lean: 6,
        head: [-5, 0, 0],
        leftLeg: { floor: [38, 0, 8], heel: -44 },
        arms: { aim: [20, 20, 118], palm: -50 },
      },
    ],
    loop: 2.24,
    alternate: true,
    poster: 1.67,
  },
  side_step: {
    camera: [86, 7],
    start: [
      STANDING,
      {
        stand: [0, 1.5, -20],
        arms: { aim: [16, 50, 44], elbowOut: 40, palm: 0, curl: 0.2 },
        legs: { toesOut: 12, kneeOut: 8 },
        spine: [0, -4, 0],
        head: [0, -4, 0],
        leftLeg: { floor: [0, 0, -12] },
        rightLeg: { floor: [0, 0, 27] },
      },
    ],
    keys: [
      {
        at: 0.55,
        stand: [-3, 5.5, 0],
        lean: 6,
        arms: { aim: [42, 88, 20], elbowOut: 0, curl: 0.1, spread: 0.4 },
        spine: [0, 0, 0],
        head: [-6, 0, 0],
        leftLeg: { floor: [0, 0, 27] },
      },
    ],
    loop: 2.2,
    alternate: true,
    poster: 0.55,
  },
  step_jack: {
    camera: [88, 7],
    start: [
      STANDING,
      {
        stand: [1, 1.5, 0],
        arms: { aim: [12, 88, 10], elbowOut: 0, spread: 0.3, curl: 0.05 },
        legs: { floor: [0, 0, 7] },
      },
    ],
    keys: [
      {
        at: 0.62,
        hold: 0.06,
        stand: [0, 0, -2],
        arms: { aim: [150, 86, 44], elbowOut: 55, palm: 30 },
        leftLeg: { floor: [0, 0, 46], heel: 32, toesOut: 20 },
        rightLeg: { kneeOut: 10 },
      },
    ],
    loop: 2.6,
    alternate: true,
    poster: 0.65,
  },
  // A jab and a cross from one stance, so the two sides are not mirror images.
  shadow_boxing: {
    camera: [26, 7],
    start: [
      STANDING,
      ON_GUARD,
      {
        lean: 6,
        leftLeg: { floor: [-24, 0, 13], toesOut: 22 },
        rightLeg: { floor: [18, 0, 11], toesOut: 0 },
      },
    ],
    keys: [
      { at: 0.28, hold: 0.06, stand: [3, 2, 0], spine: [2, 0, 18], head: [-2, 0, -26], rightArm: PUNCH },
      { at: 0.7, hold: 0.08, ...ON_GUARD },
      {
        at: 1.08,
        hold: 0.06,
        stand: [6, 2, 0],
        turn: -8,
        spine: [2, 0, -22],
        head: [-2, 0, 32],
        leftArm: PUNCH,
        leftLeg: { heel: 36 },
      },
      { at: 1.55, ...ON_GUARD },
    ],
    loop: 1.7,
    poster: 0.3,
  },
  jumping_jack: {
    camera: [88, 7],
    start: [
      STANDING,
      {
        stand: [0, 3, 0],
        arms: { aim: [12, 88, 10], elbowOut: 0, spread: 0.5, curl: 0.05 },
        legs: { floor: [0, 0, 7], toesOut: 14, kneeOut: 12 },
      },
    ],
    keys: [
      { at: 0.12, stand: [4, 0, 0], legs: { heel: 20 }, arms: { aim: [30, 88, 10] } },
      { at: 0.46, legs: { floor: [0, 0, 32] }, arms: { aim: [142, 86, 20], palm: 75 } },
      { at: 0.58, stand: [0, 3, 0], legs: { heel: 0 }, arms: { aim: [156, 86, 24] } },
      { at: 0.7, stand: [4, 0, 0], legs: { heel: 20 }, arms: { aim: [142, 86, 20] } },
      { at: 1.04, legs: { floor: [0, 0, 7] }, arms: { aim: [30, 88, 10], palm: 25 } },
    ],
    loop: 1.16,
    poster: 0.42,
  },
  high_knees: {
    camera: [20, 7],
    start: [
      STANDING,
      {
        pelvis: [8, 89, -6],
        lean: 5,
        head: [-4, 0, 0],
        arms: { elbowOut: -6, palm: 0, curl: 1 },
        legs: { toesOut: 2 },
        leftLeg: { floor: [35, 47, 6], heel: 34 },
        rightLeg: { floor: [0, 0, 6], heel: 16 },
        leftArm: { aim: [56, 168, 90] },
        rightArm: { aim: [54, 6, 104] },
      },
    ],
    keys: [
      { at: 0.11, via: true, rightLeg: { floor: [0, 0, 6], heel: 36 } },
      { at: 0.2, via: true, pelvis: [8, 96, 0], arms: { aim: [14, 90, 96] }, legs: { floor: [4, 10, 6] } },
      { at: 0.29, via: true, leftLeg: { floor: [0, 0, 6], heel: 36 } },
    ],
    loop: 0.8,
    alternate: true,
    poster: 0,
  },
  squat_jump: {
    camera: [22, 3],
    start: [
      STANDING,
      {
        stand: [1, 1, 0],
        arms: { aim: [10, 60, 24], palm: 0 },
        legs: { floor: [0, 0, 15], toesOut: 12, kneeOut: 12 },
      },
    ],
    keys: [
      { at: 0.25, via: true, arms: { aim: [18, 125, 20] } },
      {
        at: 0.75,
        stand: [-17, 31, 0],
        lean: 44,
        spine: [-8, 0, 0],
        head: [-24, 0, 0],
        arms: { aim: [40, 155, 14], elbowOut: 0 },
      },
      { at: 0.9, via: true, arms: { aim: [24, 80, 24] } },
      {
        at: 1.05,
        stand: [8, 0, 0],
        lean: 8,
        head: [-4, 0, 0],
        arms: { aim: [62, 14, 48] },
        legs: { heel: 42 },
      },
      { at: 1.12, via: true, legs: { floor: [0, 12, 15] } },
      { at: 1.28, lean: 4, arms: { aim: [94, 10, 50] }, legs: { floor: [0, 23, 15], heel: 48 } },
      { at: 1.41, stand: [0, 6, 0], lean: 15, legs: { floor: [0, 13.5, 15], heel: 36 } },
      {
        at: 1.51,
        stand: [-3, 8, 0],
        lean: 20,
        arms: { aim: [84, 10, 56] },
        legs: { floor: [0, 0, 15], heel: 26 },
      },
      { at: 1.65, via: true, legs: { heel: 0 } },
      {
        at: 1.85,
        stand: [-16, 23, 0],
        lean: 34,
        head: [-20, 0, 0],
        arms: { aim: [60, 12, 76] },
        legs: { heel: 0 },
      },
    ],
    loop: 2.7,
    // In the air with soft knees. No higher: a still sizes its mat from what is near the floor.
    poster: 1.41,
  },
  step_back_burpee: {
    camera: [13, 3],
    start: [STANDING, { arms: ARMS_READY, legs: { ...FEET_WIDE, kneeOut: 18 } }],
    keys: [
      { at: 0.8, ...BENDING },
      { at: 1.3, ...CROUCH },
      { at: 1.65, ...HIPS_BACK },
      { at: 2, ...ONE_LEG_BACK, leftLeg: STEPPED_BACK },
      { at: 2.35, ...HIPS_UP, rightLeg: { heel: 70 } },
      {
        at: 2.7,
        hold: 0.4,
        pelvis: [-0.8, 41, 0],
        tuck: 0,
        spine: [0, 0, 0],
        head: [-6, 0, 0],
        rightLeg: STEPPED_BACK,
      },
      { at: 3.45, ...HIPS_UP, leftLeg: { heel: 70 } },
      { at: 3.8, ...ONE_LEG_BACK, leftLeg: CROUCH.legs },
      { at: 4.15, ...HIPS_BACK },
      { at: 4.5, ...CROUCH },
      { at: 5, ...BENDING },
      { at: 5.8, stand: [2, 0, 0], lean: 0, spine: [-4, 0, 0], tuck: 0, head: [-2, 0, 0], arms: ARMS_READY },
    ],
    loop: 6.2,
    poster: 1.3,
    // Her arms go between her knees, so she stands with them bent, clear of the near thigh.
    order: ['rightLeg', 'rightArm', 'body', 'head', 'leftArm', 'leftLeg'],
  },
} satisfies Animations;
