import type { Animations } from '../motion/animation';
import { SUPINE } from './postures';

export const SUPINE_STRETCHES = {
  supine_hamstring_stretch: {
    camera: [8, 9],
    start: [SUPINE],
    keys: [
      { at: 1.3, leftLeg: { aim: [108, 0, 95], point: 10 }, arms: { onLeg: [2, 20, 10], elbowOut: 40, wrist: 25, curl: 0.3 } },
      { at: 2.8, leftLeg: { aim: [100, 0, 12], point: -8 } },
    ],
    loop: 'hold',
    poster: 3,
  },
  belly_breathing: {
    camera: [8, 9],
    start: [SUPINE, { belly: -1.5, arms: { onPelvis: [9.5, 19, 12], elbowOut: 65, palm: 55, wrist: 30 } }],
    keys: [{ at: 3, hold: 0.4, belly: 5, head: [-3, 0, 0], arms: { onPelvis: [15, 19, 12] } }],
    loop: 8,
    poster: 3,
    mood: 'calm',
  },
} satisfies Animations;
