import type { PoseValues } from '../motion/poseValues';

import { type Arm, solveArm } from './arm';
import { type Leg, solveLeg } from './leg';
import { LEFT, RIGHT } from './proportions';
import { solveTrunk, type Trunk } from './trunk';

export type Skeleton = { trunk: Trunk; leftLeg: Leg; rightLeg: Leg; leftArm: Arm; rightArm: Arm };

export function solveSkeleton(pose: PoseValues): Skeleton {
  const trunk = solveTrunk(pose);
  const leftLeg = solveLeg(trunk.pelvis, pose.leftLeg, LEFT);
  const rightLeg = solveLeg(trunk.pelvis, pose.rightLeg, RIGHT);
  return {
    trunk,
    leftLeg,
    rightLeg,
    leftArm: solveArm({ trunk, leg: leftLeg, otherLeg: rightLeg }, pose.leftArm, LEFT),
    rightArm: solveArm({ trunk, leg: rightLeg, otherLeg: leftLeg }, pose.rightArm, RIGHT),
  };
}
