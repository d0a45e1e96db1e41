import { ELBOW_HEIGHT, UPPER_ARM } from '../body/proportions';
import type { Animations } from '../motion/animation';

import { FACE_CLEAR, PRONE } from './postures';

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
  prone_w_raise: {
    camera: [0, 56],
    start: [
      PRONE,
      { spine: [-6, 0, 0], arms: { aim: [62, 75, 106], elbowOut: -25, palm: 0, curl: 0, spread: 0.4 } },
    ],
    keys: [
      {
        at: 1.2,
        hold: 0.8,
        spine: [-22, 0, 0],
        head: [12, 0, 0],
        arms: { aim: [48, 106, 112], elbowOut: -44 },
      },
    ],
    loop: 3.4,
    poster: 1.5,
  },
  superman: {
    camera: [10, 10],
    start: [
      PRONE,
      {
        spine: [-5, 0, 0],
        arms: { aim: [164, 30, 3], palm: 90, curl: 0 },
        legs: { aim: [1.5, 2, 0], point: 66 },
      },
    ],
    keys: [
      { at: 0.3 },
      {
        at: 1.5,
        hold: 1,
        lean: 93,
        spine: [-32, 0, 0],
        head: [10, 0, 0],
        arms: { aim: [166, 36, 3] },
        legs: { aim: [-8, 2, 0] },
      },
    ],
    loop: 3.8,
    poster: 1.8,
    order: FACE_CLEAR,
  },
} satisfies Animations;
