import type { Animations, ArmPose, Pose } from '../motion/animation';

import { FACE_CLEAR, SUPINE } from './postures';

const KNEES_OVER_HIPS: Pose = { legs: { aim: [88, 0, 90], point: 30 } };
const HAND_BEHIND_HEAD: Partial<ArmPose> = {
  onHead: [-9, 0, 10],
  elbowOut: 84,
  palm: -60,
  wrist: -25,
  curl: 0.2,
};

export const SUPINE_CORE = {
  // A level camera, and arms crossed out of the way, show the gap under her lower back as it closes.
  pelvic_tilt: {
    camera: [4, 0],
    start: [
      SUPINE,
      {
        shoulders: [-43, 10.2, 0],
        lean: -91,
        tuck: -29,
        belly: 0.4,
        arms: { aim: [62, -12, 128], elbowOut: 55, wrist: 30 },
        rightArm: { aim: [48, -12, 120] },
      },
    ],
    keys: [{ at: 0.5 }, { at: 1.8, hold: 1.2, lean: -93.5, head: [7, 0, 0], tuck: 20, belly: -1.2 }],
    loop: 4.4,
    poster: 0.2,
  },
  supine_toe_tap: {
    camera: [10, 9],
    start: [SUPINE, KNEES_OVER_HIPS],
    keys: [{ at: 1.1, hold: 0.15, leftLeg: { aim: [52, 0, 105], point: 60 } }],
    loop: 4.6,
    alternate: true,
    poster: 1.2,
  },
  dead_bug: {
    camera: [12, 9],
    start: [SUPINE, KNEES_OVER_HIPS, { arms: { aim: [88, 0, 3], curl: 0.05 }, legs: { point: 10 } }],
    keys: [{ at: 1.4, hold: 0.4, leftLeg: { aim: [11, 0, 3] }, rightArm: { aim: [158, 0, 3] } }],
    loop: 6.2,
    alternate: true,
    poster: 1.6,
    order: FACE_CLEAR,
  },
  crunch: {
    camera: [30, 10],
    start: [SUPINE, { spine: [6, 0, 0], head: [10, 0, 0], arms: HAND_BEHIND_HEAD }],
    keys: [{ at: 1, hold: 0.4, lean: -101, spine: [52, 0, 0], head: [6, 0, 0] }],
    loop: 2.8,
    poster: 1.2,
  },
  reverse_crunch: {
    camera: [10, 9],
    start: [SUPINE, KNEES_OVER_HIPS, { shoulders: [-44, 9.9, 0], legs: { aim: [86, 0, 98] } }],
    keys: [
      {
        at: 1.2,
        hold: 0.3,
        lean: -126,
        spine: [32, 0, 0],
        tuck: 8,
        head: [10, 0, 0],
        legs: { aim: [92, 0, 104] },
      },
    ],
    loop: 3.2,
    poster: 1.3,
  },
  bicycle_crunch: {
    camera: [26, 8],
    start: [
      SUPINE,
      {
        lean: -99,
        tuck: 6,
        spine: [52, 0, 38],
        head: [6, 0, 0],
        arms: HAND_BEHIND_HEAD,
        legs: { point: 40 },
        leftLeg: { aim: [108, -3, 108] },
        rightLeg: { aim: [12, 0, 4] },
      },
    ],
    keys: [{ at: 0.25 }],
    loop: 2.8,
    alternate: true,
    poster: 0.1,
  },
  hollow_hold: {
    camera: [8, 9],
    start: [SUPINE, KNEES_OVER_HIPS, { arms: { aim: [88, 0, 3], curl: 0 } }],
    keys: [
      { at: 1, lean: -96, tuck: 6, spine: [38, 0, 0], head: [12, 0, 0], arms: { aim: [110, 0, 3] } },
      { at: 2.4, arms: { aim: [173, 60, 3] }, legs: { aim: [10, -2, 0], point: 55 } },
    ],
    loop: 'hold',
    poster: 2.6,
    order: FACE_CLEAR,
  },
} satisfies Animations;
