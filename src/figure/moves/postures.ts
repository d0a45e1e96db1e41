import { ANKLE_HEIGHT, BALL, SHIN, THIGH, WRIST_HEIGHT } from '../body/proportions';
import type { ArmPose, Layer, Pose } from '../motion/animation';
import { DEGREE } from '../vector';

/** The reach of a `prop` on the hands. On the elbows it is `UPPER_ARM`. */
export const STRAIGHT_ARM = 51.95;
const KNEE_HEIGHT = 5.5;

/** An `order` for an arm that reaches past her ear, where it would hide her face. */
export const FACE_CLEAR: Layer[] = ['rightArm', 'rightLeg', 'body', 'leftLeg', 'leftArm', 'head'];

export const ARM_AT_SIDE: Partial<ArmPose> = {
  aim: [11, 105, 14],
  elbowOut: 15,
  palm: 25,
  wrist: 0,
  curl: 0.2,
  spread: 0,
};
export const HAND_ON_HIP: Partial<ArmPose> = {
  onPelvis: [0, 13.5, 18],
  elbowOut: 75,
  palm: 20,
  wrist: -12,
  curl: 0.1,
  spread: 0.25,
};

/** Ankles over x = 0. */
export const STANDING: Pose = { stand: [2, 0, 0], arms: ARM_AT_SIDE, legs: { floor: [0, 0, 9], toesOut: 9 } };

/** On her back with knees bent: hips at x = 0, shoulders at -44, head to the left. */
export const SUPINE: Pose = {
  pelvis: [0, 11, 0],
  lean: -91.5,
  head: [5, 0, 0],
  arms: { floor: [6, 0, 25], elbowOut: 80, fingersOut: 5 },
  legs: { floor: [46, 0, 9] },
};

/** Face down: hips at x = 0, shoulders at 44. Give her arms a place. */
export const PRONE: Pose = { pelvis: [0, 10, 0], lean: 88, legs: { pin: [-79.75, 4.3, 9], point: 69 } };

/** On her right side, facing the viewer at yaw 0: hips at x = 0, shoulders at 44. */
export const SIDE_LYING: Pose = { pelvis: [0, 17, 0], lean: 87, roll: 90 };

/** Sitting over x = 0 with knees bent. */
export const SEATED: Pose = { pelvis: [0, 10, 0], legs: { floor: [56, 0, 9] } };

/** Knees at x = 0, with the thighs upright until `swing` says otherwise. */
export const KNEELING: Pose = {
  pivot: [0, KNEE_HEIGHT, THIGH],
  swing: 90,
  legs: { pin: [-38.98, 4.2, 8], point: 66 },
};

/** Knees at x = 0, wrists at 44. */
export const ALL_FOURS: Pose = {
  ...KNEELING,
  prop: [44, WRIST_HEIGHT, STRAIGHT_ARM],
  arms: { floor: [44, 0, 13], spread: 0.5 },
};

/** Straight legs on tucked toes, with the ankles over `x`. `swing` sets their slope. */
export function onToes(x: number, heel = 78): Pose {
  const [sin, cos] = [Math.sin(heel * DEGREE), Math.cos(heel * DEGREE)];
  const rise = ANKLE_HEIGHT - BALL.radius;
  return {
    pivot: [x, BALL.radius + BALL.ahead * sin + rise * cos, THIGH + SHIN - 0.01],
    legs: { floor: [x - BALL.ahead * (1 - cos) - rise * sin, 0, 8], heel, toesOut: 0, kneeOut: 0 },
  };
}

/** Ankles at x = 0, wrists at 117. */
export const HIGH_PLANK: Pose = {
  ...onToes(0),
  swing: 19.2,
  prop: [117, WRIST_HEIGHT, STRAIGHT_ARM],
  arms: { floor: [117, 0, 13], spread: 0.5 },
};
