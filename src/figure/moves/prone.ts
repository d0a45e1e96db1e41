import type { Animations } from '../motion/animation';
import { ELBOW_HEIGHT, PRONE } from './postures';

export const PRONE_MOVES = {
  sphinx: {
    camera: [14, 8],
    start: [PRONE, { prop: [42, ELBOW_HEIGHT, 28], spine: [-22, 0, 0], head: [22, 0, 0], arms: { floor: [66, 0, 13], spread: 0.4 } }],
    keys: [{ at: 2, spine: [-58, 0, 0], head: [-14, 0, 0] }],
    loop: 'hold',
    poster: 2.2,
    mood: 'calm',
  },
} satisfies Animations;
