import { SUPINE } from './postures';
import type { Animations } from '../motion/animation';

export const SUPINE_STRENGTH = {
  pelvic_tilt: {
    camera: [5, 3],
    start: [
      SUPINE,
      {
        shoulders: [-43, 10.2, 0],
        lean: -91,
        tuck: -22,
        belly: 0.8,
        arms: { onLeg: [10, 13, 7], elbowOut: 50, palm: 30, wrist: 0, spread: 0.4 },
      },
    ],
    keys: [{ at: 1.3, hold: 1.2, lean: -93, head: [7, 0, 0], tuck: 18, belly: -1.2 }],
    loop: 4,
    poster: 0,
  },
  glute_bridge: {
    camera: [8, 9],
    start: [SUPINE, { shoulders: [-44, 9.9, 0], legs: { floor: [40, 0, 9] } }],
    keys: [{ at: 1.3, hold: 0.8, lean: -120, spine: [6, 0, 0], head: [40, 0, 0] }],
    loop: 3.7,
    poster: 1.5,
  },
} satisfies Animations;
