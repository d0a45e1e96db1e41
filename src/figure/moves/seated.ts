import { SEATED } from './postures';
import type { Animations } from '../motion/animation';

export const SEATED_MOVES = {
  russian_twist: {
    camera: [55, 11],
    start: [
      SEATED,
      {
        lean: -33,
        spine: [8, 0, 52],
        head: [12, 0, 10],
        arms: { onChest: [38, -17, 3], elbowOut: 45, wrist: -15, curl: 0.7 },
        legs: { floor: [63, 0, 8], heel: -25 },
      },
    ],
    keys: [],
    loop: 2.8,
    alternate: true,
    poster: 0,
    order: ['body', 'head', 'rightArm', 'rightLeg', 'leftLeg', 'leftArm'],
  },
} satisfies Animations;
