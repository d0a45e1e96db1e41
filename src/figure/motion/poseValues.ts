import { ZERO } from '../vector';

import type { ArmPlaces, ArmPose, LegPlaces, LegPose, TrunkLeans, TrunkPlaces, TrunkPose } from './animation';

/** How much each of a set of alternatives counts. They add up to 1. */
type Shares<Choices> = Record<`${keyof Choices & string}Share`, number>;
/** How high a hand or foot is on its way between two places on the floor. */
type Step = { step: number };

/** `swing` has no resting value, which would pull at the first key that names it. */
export type TrunkValues = Omit<TrunkPose, 'swing'> & { swing?: number } & Shares<TrunkPlaces> &
  Shares<TrunkLeans>;
export type ArmValues = ArmPose & Shares<ArmPlaces> & Step;
export type LegValues = LegPose & Shares<LegPlaces> & Step;

/** Every value of a pose at one moment. */
export type PoseValues = {
  trunk: TrunkValues;
  leftArm: ArmValues;
  rightArm: ArmValues;
  leftLeg: LegValues;
  rightLeg: LegValues;
};

export type Part = keyof PoseValues;

const TRUNK_PLACES: TrunkPlaces = { stand: ZERO, pelvis: ZERO, pivot: ZERO, shoulders: ZERO };
const TRUNK_LEANS: TrunkLeans = { lean: 0, prop: ZERO };
const LEG_PLACES: LegPlaces = { aim: ZERO, floor: ZERO, pin: ZERO };
const ARM_PLACES: ArmPlaces = {
  ...LEG_PLACES,
  elbow: ZERO,
  onPelvis: ZERO,
  onChest: ZERO,
  onHead: ZERO,
  onLeg: ZERO,
  onOtherLeg: ZERO,
};

const TRUNK = {
  choices: [TRUNK_PLACES, TRUNK_LEANS],
  rest: { stand: ZERO, lean: 0, turn: 0, tilt: 0, roll: 0, spine: ZERO, tuck: 0, head: ZERO, belly: 0 },
};
const ARM = {
  choices: [ARM_PLACES],
  rest: { aim: ZERO, elbowOut: 0, palm: 0, wrist: 0, fingersOut: 0, curl: 0.15, spread: 0, shrug: ZERO },
};
const LEG = {
  choices: [LEG_PLACES],
  rest: { aim: ZERO, kneeOut: 0, hitch: 0, heel: 0, toesOut: 0, point: 20 },
};

/** For each part: its sets of alternatives, and the values that it has until a pose names others. */
export const PARTS = { trunk: TRUNK, leftArm: ARM, rightArm: ARM, leftLeg: LEG, rightLeg: LEG };
