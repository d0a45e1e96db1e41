import { SUPINE } from './postures';
import type { Animations } from '../motion/animation';

export const SUPINE_STRETCHES = {
  supine_hamstring_stretch: {
    camera: [8, 9],
    start: [SUPINE],
    keys: [
      {
        at: 1.3,
        leftLeg: { aim: [108, 0, 95], point: 10 },
        arms: { elbowOut: 40, palm: -25, wrist: 30, curl: 0.3 },
        leftArm: { onLeg: [3, 24, 9.5] },
        rightArm: { onOtherLeg: [5, 22, 10] },
      },
      { at: 2.8, leftLeg: { aim: [102, 0, 14], point: -8 } },
    ],
    loop: 'hold',
    poster: 3,
  },
  belly_breathing: {
    camera: [8, 9],
    start: [
      SUPINE,
      {
        belly: -1.5,
        arms: { onPelvis: [7.5, 20, 12.5], elbowOut: 65, palm: 45, wrist: 35, spread: 0.5, curl: 0.1 },
      },
    ],
    keys: [{ at: 3, hold: 0.4, belly: 5, head: [2, 0, 0], arms: { onPelvis: [12.5, 20, 12.5] } }],
    loop: 8,
    poster: 3,
    mood: 'calm',
  },
} satisfies Animations;
