import type { Animations } from '../motion/animation';
import { SEATED } from './postures';

export const SEATED_MOVES = {
  russian_twist: {
    camera: [32, 10],
    start: [
      SEATED,
      {
        lean: -36,
        spine: [8, 0, 48],
        head: [12, 0, 10],
        arms: { onChest: [31, -16, 3], elbowOut: 45, wrist: -15, curl: 0.7 },
        legs: { floor: [60, 0, 8], heel: -25 },
      },
    ],
    keys: [],
    loop: 2.8,
    alternate: true,
    poster: 0,
  },
} satisfies Animations;
