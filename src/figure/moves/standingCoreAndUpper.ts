import { STANDING } from './postures';
import type { Animations } from '../motion/animation';

export const STANDING_CORE_AND_UPPER = {
  standing_w_squeeze: {
    camera: [82, 7],
    start: [STANDING, { arms: { aim: [84, 52, 88], elbowOut: 0, palm: 20, curl: 0.05, spread: 0.4 } }],
    keys: [
      {
        at: 1.2,
        hold: 0.9,
        spine: [-7, 0, 0],
        head: [3, 0, 0],
        arms: { aim: [40, 102, 118], elbowOut: -47, shrug: [-2.5, -1, -0.5] },
      },
    ],
    loop: 3.3,
    poster: 1.5,
    hipsUp: true,
  },
} satisfies Animations;
