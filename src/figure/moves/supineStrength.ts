import type { Animations } from '../motion/animation';
import { SUPINE } from './postures';

export const SUPINE_STRENGTH = {
  pelvic_tilt: {
    camera: [6, 6],
    start: [SUPINE, { tuck: -17, belly: 0.8, arms: { onChest: [14, -7, 3], elbowOut: 50, palm: 40, wrist: 25 } }],
    keys: [{ at: 1.3, hold: 1.2, pelvis: [0, 12.5, 0], lean: -94, tuck: 18, belly: -1.2 }],
    loop: 4,
    poster: 0,
  },
  glute_bridge: {
    camera: [8, 9],
    start: [SUPINE, { shoulders: [-44, 9.6, 0], legs: { floor: [40, 0, 9] } }],
    keys: [{ at: 1.3, hold: 0.8, lean: -120, spine: [6, 0, 0], head: [34, 0, 0] }],
    loop: 3.7,
    poster: 1.5,
  },
} satisfies Animations;
