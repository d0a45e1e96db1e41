import type { Animations } from '../motion/animation';

import { SUPINE } from './postures';

export const SUPINE_STRENGTH = {
  glute_bridge: {
    camera: [8, 9],
    start: [SUPINE, { shoulders: [-44, 9.9, 0], legs: { floor: [40, 0, 9] } }],
    keys: [{ at: 1.3, hold: 0.8, lean: -120, spine: [6, 0, 0], head: [40, 0, 0] }],
    loop: 3.7,
    poster: 1.5,
  },
  single_leg_bridge: {
    camera: [8, 9],
    start: [
      SUPINE,
      { shoulders: [-44, 9.9, 0], leftLeg: { aim: [52, 0, 3], point: 25 }, rightLeg: { floor: [40, 0, 7] } },
    ],
    keys: [
      { at: 1.3, hold: 0.6, lean: -120, spine: [6, 0, 0], head: [40, 0, 0], leftLeg: { aim: [2, 0, 3] } },
    ],
    loop: 3.5,
    poster: 1.5,
  },
  straight_leg_raise: {
    camera: [8, 9],
    start: [SUPINE, { leftLeg: { aim: [-5, 0, 0], point: 0 } }],
    keys: [{ at: 0.2 }, { at: 1.6, hold: 0.5, leftLeg: { aim: [46, 0, 0] } }],
    loop: 3.8,
    poster: 1.2,
  },
} satisfies Animations;
