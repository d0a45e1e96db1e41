import { STANDING } from './postures';
import type { Animations } from '../motion/animation';

export const STANDING_STRETCHES = {
  shoulder_rolls: {
    camera: [70, 7],
    start: [STANDING, { arms: { shrug: [0, -1.5, 0] } }],
    keys: [
      { at: 0.7, spine: [7, 0, 0], arms: { shrug: [5, 2, -1.5], aim: [13, 60, 20] } },
      { at: 1.4, spine: [0, 0, 0], arms: { shrug: [0, 6, 0], aim: [12, 110, 26] } },
      { at: 2.1, spine: [-8, 0, 0], arms: { shrug: [-5, 2, 0], aim: [16, 140, 22] } },
    ],
    loop: 2.8,
    poster: 1.4,
    hipsUp: true,
  },
} satisfies Animations;
