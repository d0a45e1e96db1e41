import { offset } from '../axes';
import type { Vec } from '../vector';

import type { Arm } from './arm';
import type { Leg } from './leg';
import { ANKLE_HEIGHT, BALL, HEEL } from './proportions';
import type { Skeleton } from './skeleton';

/** A ball that stands for a part of her: enough to tell how far she extends and what touches the floor. */
export type Landmark = { name: string; at: Vec; radius: number };

function sideLandmarks(
  side: string,
  { limb: leg, foot, toes }: Leg,
  { limb: arm, hand, curl, flat }: Arm,
): Landmark[] {
  const ball = offset(leg.end, foot, BALL.ahead, BALL.radius - ANKLE_HEIGHT, 0);
  const heel = offset(leg.end, foot, HEEL.ahead, HEEL.radius - ANKLE_HEIGHT, 0);
  return [
    { name: `${side} hip`, at: leg.root, radius: 9 },
    { name: `${side} knee`, at: leg.joint, radius: 5.5 },
    { name: `${side} ankle`, at: leg.end, radius: 3 },
    { name: `${side} heel`, at: heel, radius: HEEL.radius },
    { name: `${side} ball`, at: ball, radius: BALL.radius },
    { name: `${side} toes`, at: offset(ball, toes, 4.4, -0.7, 0), radius: 1.5 },
    { name: `${side} shoulder`, at: arm.root, radius: 5 },
    { name: `${side} elbow`, at: arm.joint, radius: 3.5 },
    { name: `${side} wrist`, at: arm.end, radius: 3 },
    { name: `${side} fingers`, at: offset(arm.end, hand, 15 - 7 * curl, -2 * flat, 0), radius: 1 },
  ];
}

export function landmarksOf({ trunk, leftLeg, rightLeg, leftArm, rightArm }: Skeleton): Landmark[] {
  const { pelvis, spine, chest, head } = trunk;
  return [
    { name: 'pelvis', at: pelvis.at, radius: 10 },
    { name: 'waist', at: spine[3]!.at, radius: 8 },
    { name: 'chest', at: chest.at, radius: 9 },
    { name: 'head', at: head.at, radius: 11.5 },
    { name: 'bun', at: offset(head.at, head.axes, -5, 14.5, 0), radius: 5.5 },
    ...sideLandmarks('left', leftLeg, leftArm),
    ...sideLandmarks('right', rightLeg, rightArm),
  ];
}
