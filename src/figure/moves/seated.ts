import type { Animations } from '../motion/animation';

import { SEATED } from './postures';

export const SEATED_MOVES = {
  russian_twist: {
    camera: [66, 13],
    start: [
      SEATED,
      {
        lean: -36,
        spine: [8, 0, 62],
        head: [14, 0, 8],
        arms: { onChest: [44, -25, 3], elbowOut: 20, wrist: -12, curl: 0.7 },
        legs: { floor: [67, 0, 7], heel: -25 },
      },
    ],
    keys: [{ at: 0.15 }],
    loop: 3,
    alternate: true,
    poster: 0,
    order: ['body', 'head', 'rightArm', 'rightLeg', 'leftLeg', 'leftArm'],
  },
  butterfly_stretch: {
    camera: [86, 18],
    start: [
      SEATED,
      {
        lean: 3,
        spine: [8, 0, 0],
        head: [-14, 0, 0],
        arms: { onLeg: [0, 70, -9], elbowOut: 60, palm: 70, curl: 0.45, wrist: 0 },
        legs: { pin: [32, 6.8, 6.6], kneeOut: 52, point: 5 },
      },
    ],
    keys: [{ at: 2.6, lean: 11, spine: [-6, 0, 0], head: [-12, 0, 0], legs: { kneeOut: 70 } }],
    loop: 'hold',
    poster: 2.8,
    mood: 'calm',
  },
  reverse_tabletop_lift: {
    camera: [12, 8],
    start: [
      {
        shoulders: [-21, 49.3, 0],
        lean: -29,
        head: [20, 0, 0],
        arms: { floor: [-32, 0, 18], spread: 0.5 },
        legs: { floor: [52, 0, 9] },
      },
    ],
    keys: [
      { at: 0.2 },
      { at: 0.9, via: true, shoulders: [-28, 54, 0] },
      { at: 1.6, hold: 0.7, shoulders: [-32, 54.6, 0], lean: -83, head: [22, 0, 0] },
      { at: 3.05, via: true, shoulders: [-28, 54, 0] },
    ],
    loop: 3.8,
    poster: 1.8,
  },
} satisfies Animations;
