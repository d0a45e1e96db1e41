import { HIGH_PLANK, onToes } from './postures';
import { ELBOW_HEIGHT, UPPER_ARM } from '../body/proportions';
import type { Animations } from '../motion/animation';

export const PLANKS = {
  push_up: {
    camera: [14, 8],
    start: [
      HIGH_PLANK,
      { prop: [112, 3, 51.3], head: [-6, 0, 0], arms: { floor: [112, 0, 21], elbowOut: 25 } },
    ],
    keys: [{ at: 1.3, hold: 0.15, swing: 4.8, prop: [112, 3, 25] }],
    loop: 2.6,
    poster: 0.8,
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
    keys: [{ at: 1.4, ...onToes(0), swing: 8.6 }],
    loop: 'hold',
    poster: 1.6,
  },
} satisfies Animations;
