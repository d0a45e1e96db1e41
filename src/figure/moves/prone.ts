import { PRONE } from './postures';
import { ELBOW_HEIGHT, UPPER_ARM } from '../body/proportions';
import type { Animations } from '../motion/animation';

export const PRONE_MOVES = {
  sphinx: {
    camera: [14, 8],
    start: [
      PRONE,
      {
        prop: [42, ELBOW_HEIGHT, UPPER_ARM],
        spine: [-22, 0, 0],
        head: [22, 0, 0],
        arms: { elbow: [42, 0, 13], spread: 0.4 },
      },
    ],
    keys: [{ at: 2, spine: [-58, 0, 0], head: [-14, 0, 0] }],
    loop: 'hold',
    poster: 2.2,
    mood: 'calm',
  },
} satisfies Animations;
