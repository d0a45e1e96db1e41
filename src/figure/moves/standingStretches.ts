import type { Animations } from '../motion/animation';

import { HAND_ON_HIP, STANDING } from './postures';

export const STANDING_STRETCHES = {
  // From the front a roll is only a shrug. Half turned, her loose elbows trace the circle.
  shoulder_rolls: {
    camera: [42, 7],
    start: [STANDING, { arms: { aim: [10, 100, 10], shrug: [0, -2.5, 0] } }],
    keys: [
      {
        at: 0.8,
        lean: -4,
        spine: [14, 0, 0],
        head: [-4, 0, 0],
        arms: { shrug: [7, 2.5, -1.5], aim: [20, 45, 42], elbowOut: 25, wrist: 8 },
      },
      {
        at: 1.6,
        lean: 0,
        spine: [0, 0, 0],
        head: [-3, 0, 0],
        arms: { shrug: [0, 8.5, 0.5], aim: [28, 135, 68], elbowOut: 30, wrist: 14 },
      },
      {
        at: 2.4,
        lean: 5,
        spine: [-14, 0, 0],
        head: [2, 0, 0],
        arms: { shrug: [-7, 3, 1], aim: [42, 160, 60], elbowOut: 20, wrist: 6 },
      },
    ],
    loop: 3.2,
    poster: 2.1,
    watchCloseUp: 'hipsUp',
  },
  neck_side_stretch: {
    camera: [88, 7],
    start: [STANDING, { leftArm: HAND_ON_HIP }],
    keys: [
      {
        at: 2.2,
        spine: [0, 3, 0],
        head: [2, 33, 0],
        arms: { shrug: [0, -1, 0] },
        rightArm: { aim: [22, 98, 3], shrug: [0, -3, 0], palm: 0, wrist: -35, curl: 0.05 },
      },
    ],
    loop: 'hold',
    poster: 2.2,
    mood: 'calm',
    watchCloseUp: 'hipsUp',
  },
  standing_side_bend: {
    camera: [90, 7],
    start: [STANDING, { rightArm: HAND_ON_HIP, legs: { floor: [0, 0, 13] } }],
    keys: [
      { at: 0.7, via: true, leftArm: { aim: [90, 86, 12], elbowOut: 10, palm: 20 } },
      { at: 1.4, leftArm: { aim: [160, 86, 14], elbowOut: 76, palm: 0, curl: 0.05, shrug: [0, 1, 0] } },
      {
        at: 3,
        stand: [2, 0, 6],
        tilt: -3,
        spine: [0, -32, 0],
        head: [-3, -6, 0],
        leftArm: { aim: [166, 88, 36], elbowOut: 78 },
      },
    ],
    loop: 'hold',
    poster: 3,
    order: ['body', 'rightLeg', 'leftLeg', 'rightArm', 'leftArm', 'head'],
    watchCloseUp: 'hipsUp',
  },
  chest_opener: {
    camera: [22, 7],
    start: [STANDING],
    keys: [
      { at: 0.6, via: true, arms: { onChest: [-14, -46, 16], elbowOut: 40 } },
      { at: 1.2, arms: { onChest: [-19, -43, 3.5], elbowOut: 60, palm: -50, curl: 0.8 } },
      {
        at: 2.8,
        lean: 3,
        spine: [-9, 0, 0],
        head: [-6, 0, 0],
        arms: { onChest: [-35, -40, 2.5], shrug: [-3.5, -1, -1] },
      },
    ],
    loop: 'hold',
    poster: 2.8,
    mood: 'calm',
    watchCloseUp: 'hipsUp',
  },
  // The stretched arm is level before the other comes up from under it and takes it in the elbow's crook.
  cross_body_shoulder_stretch: {
    camera: [90, 9],
    start: [STANDING],
    keys: [
      { at: 0.45, via: true, leftArm: { aim: [42, 14, 12] } },
      {
        at: 1.3,
        leftArm: { aim: [84, -50, 6], elbowOut: 80, palm: -75, curl: 0.05, shrug: [6, 0, 0] },
        rightArm: { aim: [24, 30, 50], elbowOut: 0, palm: -30, curl: 0.5 },
      },
      { at: 2, via: true, rightArm: { aim: [47, 14, 92] } },
      {
        at: 2.6,
        head: [0, 0, 14],
        leftArm: { aim: [87, -63, 6], shrug: [7.5, -1, -1] },
        rightArm: { aim: [55, 8, 116], elbowOut: 4, shrug: [3.5, 0, 0], palm: -60, curl: 0.9 },
      },
    ],
    loop: 'hold',
    poster: 2.6,
    order: ['body', 'rightLeg', 'leftLeg', 'head', 'rightArm', 'leftArm', 'rightForearm'],
    watchCloseUp: 'hipsUp',
  },
  standing_calf_stretch: {
    camera: [12, 7],
    start: [STANDING, { legs: { toesOut: 0 } }],
    keys: [
      {
        at: 1.1,
        stand: [-18, 0, 0],
        lean: 10,
        head: [-6, 0, 0],
        arms: { aim: [26, 30, 44], elbowOut: 50, shrug: [2, 0, 0] },
        leftLeg: { floor: [-62, 0, 9], heel: 26 },
      },
      {
        at: 2.6,
        stand: [-18, 0, 0],
        lean: 30,
        spine: [-4, 0, 0],
        head: [-12, 0, 0],
        arms: { palm: 80, wrist: -30, elbowOut: 35, curl: 0.1 },
        leftArm: { onOtherLeg: [11.5, 24, 8], elbowOut: 95, shrug: [4, 0, 0] },
        rightArm: { onLeg: [10.5, 23, 3] },
        leftLeg: { heel: 0 },
      },
    ],
    loop: 'hold',
    poster: 2.6,
  },
  standing_hip_flexor_stretch: {
    camera: [14, 7],
    start: [STANDING, { arms: HAND_ON_HIP, legs: { toesOut: 2 } }],
    keys: [
      { at: 1.1, stand: [-30, 0, 0], lean: 7, leftLeg: { floor: [-84, 0, 9], heel: 42 } },
      {
        at: 2.7,
        stand: [-25, 0.6, 0],
        lean: 0,
        tuck: 14,
        arms: { onPelvis: [1, 14, 20] },
        leftLeg: { heel: 56 },
      },
    ],
    loop: 'hold',
    poster: 2.7,
  },
  // The trunk leans against the hips by just enough to keep her head in one place.
  hip_circles: {
    camera: [76, 9],
    start: [
      STANDING,
      {
        stand: [2, 1, 13],
        tilt: -12,
        spine: [0, -2, 0],
        head: [0, 13, 0],
        arms: HAND_ON_HIP,
        legs: { floor: [0, 0, 17] },
      },
    ],
    keys: [
      { at: 0.85, stand: [12, 1, 0], tilt: 0, lean: -9, spine: [-2, 0, 0], head: [9, 0, 0] },
      { at: 1.7, stand: [2, 1, -13], tilt: 12, lean: 0, spine: [0, 2, 0], head: [0, -13, 0] },
      { at: 2.55, stand: [-10, 1, 0], tilt: 0, lean: 14, spine: [0, 0, 0], head: [-13, 0, 0] },
    ],
    loop: 3.4,
    poster: 0,
  },
} satisfies Animations;
