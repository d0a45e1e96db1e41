import type { Animations } from '../motion/animation';
import { ELBOW_HEIGHT, HIGH_PLANK, onToes } from './postures';

export const PLANKS = {
  push_up: {
    camera: [14, 8],
    start: [HIGH_PLANK, { prop: [115, 3, 51.4], head: [-6, 0, 0], arms: { floor: [115, 0, 21], elbowOut: 25 } }],
    keys: [{ at: 1.3, hold: 0.15, swing: 4.6, prop: [115, 3, 22.5] }],
    loop: 2.6,
    poster: 0.7,
  },
  forearm_plank: {
    camera: [14, 8],
    start: [
      onToes(0),
      { pelvis: [75.5, 21, 0], prop: [122, ELBOW_HEIGHT, 28], head: [-8, 0, 0], arms: { floor: [146, 0, 13] } },
    ],
    keys: [{ at: 1.4, ...onToes(0), swing: 8.6 }],
    loop: 'hold',
    poster: 1.6,
  },
} satisfies Animations;
