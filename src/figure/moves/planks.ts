import { ELBOW_HEIGHT, UPPER_ARM } from '../body/proportions';
import type { Animations } from '../motion/animation';

import { ALL_FOURS, FACE_CLEAR, HIGH_PLANK, KNEELING, onToes } from './postures';

export const PLANKS = {
  push_up: {
    camera: [14, 8],
    start: [
      HIGH_PLANK,
      { prop: [110, 3, 51.3], head: [-6, 0, 0], arms: { floor: [110, 0, 20], elbowOut: 35, fingersOut: 12 } },
    ],
    keys: [{ at: 1.3, hold: 0.15, swing: 5, prop: [110, 3, 26] }],
    loop: 2.6,
    poster: 0.55,
  },
  forearm_plank: {
    camera: [14, 8],
    start: [
      onToes(0),
      {
        pelvis: [75.6, 21.5, 0],
        prop: [122, ELBOW_HEIGHT, UPPER_ARM],
        head: [-8, 0, 0],
        arms: { elbow: [122, 0, 13] },
      },
    ],
    keys: [{ at: 1.4, ...onToes(0), swing: 10.6 }],
    loop: 'hold',
    poster: 1.6,
  },
  knee_push_up: {
    camera: [12, 8],
    start: [
      KNEELING,
      {
        swing: 37,
        prop: [68, 3, 51.6],
        head: [-4, 0, 0],
        arms: { floor: [68, 0, 18], elbowOut: 22, spread: 0.5 },
      },
    ],
    keys: [{ at: 1.3, hold: 0.15, swing: 16, prop: [68, 3, 26.8] }],
    loop: 2.7,
    poster: 0.5,
  },
  knee_forearm_plank: {
    camera: [12, 8],
    start: [
      KNEELING,
      {
        swing: 30,
        prop: [80, ELBOW_HEIGHT, UPPER_ARM],
        head: [-4, 0, 0],
        arms: { elbow: [80, 0, 13] },
        legs: { pin: [-32, 27.8, 6], point: 50 },
      },
    ],
    keys: [{ at: 1.5, swing: 20 }],
    loop: 'hold',
    poster: 1.7,
  },
  downward_dog: {
    camera: [8, 7],
    start: [
      ALL_FOURS,
      { legs: onToes(-37.8).legs, prop: [56, 3, 51.7], arms: { floor: [56, 0, 15], elbowOut: 50 } },
    ],
    keys: [
      { at: 1.2, via: true, prop: [56, 3, 52.3] },
      { at: 2.4, pelvis: [-12.5, 73.8, 0], prop: [56, 3, 54.7], head: [24, 0, 0], legs: { heel: 36 } },
    ],
    loop: 'hold',
    poster: 2.6,
  },
  pike_push_up: {
    camera: [12, 7],
    start: [
      onToes(0, 58),
      {
        swing: 61,
        prop: [84, 3, 52.6],
        head: [-6, 0, 0],
        arms: { floor: [84, 0, 20], elbowOut: 25, spread: 0.5 },
      },
    ],
    keys: [{ at: 1.5, hold: 0.15, swing: 42, prop: [84, 3, 33], head: [-14, 0, 0] }],
    loop: 3,
    poster: 1.2,
  },
  plank_shoulder_tap: {
    camera: [42, 4],
    start: [HIGH_PLANK, { pelvis: [74.9, 41.5, 0], head: [-16, 0, 0], legs: { floor: [-14.2, 0, 17] } }],
    keys: [
      { at: 0.1 },
      {
        at: 0.75,
        hold: 0.15,
        leftArm: { onChest: [14, -7, -4.5], elbowOut: 55, palm: -30, wrist: 0, spread: 0.1 },
      },
    ],
    loop: 3.1,
    alternate: true,
    poster: 0.8,
    order: FACE_CLEAR,
  },
  slow_mountain_climber: {
    camera: [12, 8],
    start: [HIGH_PLANK, { swing: 22, head: [-6, 0, 0] }],
    keys: [
      { at: 0.45, via: true, swing: 24, leftLeg: { pin: [26, 22, 8], hitch: 1.5 } },
      { at: 0.9, hold: 0.2, swing: 24, tuck: 12, leftLeg: { pin: [62, 20, 8], point: 50, hitch: 1.5 } },
      { at: 1.5, via: true, swing: 24, leftLeg: { pin: [26, 22, 8], hitch: 1.5 } },
    ],
    loop: 4,
    alternate: true,
    poster: 1,
  },
} satisfies Animations;
