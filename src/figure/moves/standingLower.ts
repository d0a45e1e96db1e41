import { HAND_ON_HIP, STANDING } from './postures';
import type { Animations } from '../motion/animation';

export const STANDING_LOWER = {
  squat: {
    camera: [20, 7],
    start: [STANDING, { legs: { floor: [0, 0, 15], toesOut: 12, kneeOut: 12 } }],
    keys: [
      {
        at: 1.4,
        hold: 0.25,
        stand: [-20, 36, 0],
        lean: 40,
        spine: [-8, 0, 0],
        head: [-22, 0, 0],
        arms: { aim: [120, 4, 8], palm: 10, curl: 0.05 },
      },
    ],
    loop: 3.1,
    poster: 1.5,
  },
  reverse_lunge: {
    camera: [16, 7],
    start: [STANDING, { arms: HAND_ON_HIP, legs: { toesOut: 2 } }],
    keys: [
      { at: 0.85, stand: [-26, 3, 0], lean: 6, head: [-4, 0, 0], leftLeg: { floor: [-84, 0, 9], heel: 48 } },
      { at: 1.65, hold: 0.2, pelvis: [-35, 51, 0], leftLeg: { heel: 76 } },
      { at: 2.6, stand: [-24, 3, 0], leftLeg: { heel: 48 } },
      { at: 3.35, stand: [2, 0, 0], lean: 0, head: [0, 0, 0], leftLeg: { floor: [0, 0, 9], heel: 0 } },
    ],
    loop: 7,
    alternate: true,
    poster: 1.7,
  },
  hip_hinge: {
    camera: [16, 7],
    start: [STANDING, { stand: [2, 0.3, 0], arms: HAND_ON_HIP, legs: { toesOut: 4 } }],
    keys: [{ at: 1.6, hold: 0.4, stand: [-16, 1.6, 0], lean: 66, spine: [-5, 0, 0], head: [-8, 0, 0] }],
    loop: 3.7,
    poster: 1.7,
  },
  calf_raise: {
    camera: [24, 6],
    start: [STANDING, { arms: HAND_ON_HIP, legs: { toesOut: 3 } }],
    keys: [{ at: 0.9, hold: 0.5, stand: [12, 0, 0], legs: { heel: 42 } }],
    loop: 2.8,
    poster: 1.2,
  },
} satisfies Animations;
