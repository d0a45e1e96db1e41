import { type Axes, offset, WORLD } from '../axes';
import type { ArmValues } from '../motion/poseValues';
import {
  along,
  carried,
  cross,
  dot,
  minus,
  mix,
  ramp,
  scaled,
  squaredTo,
  swung,
  unit,
  type Vec,
} from '../vector';

import { type Leg, pointOnLeg } from './leg';
import { aimedReach, clearOfFloor, type Limb, solveLimb } from './limb';
import { ELBOW_HEIGHT, FOREARM, type Outward, SHOULDER_OUT, UPPER_ARM, WRIST_HEIGHT } from './proportions';
import type { Placed, Trunk } from './trunk';

export type Arm = {
  limb: Limb;
  /** `front` runs along the fingers, `up` leaves the back of the hand, and `left` is the thumb's side. */
  hand: Axes;
  curl: number;
  spread: number;
  /** 1 when the hand is flat on the floor. */
  flat: number;
};

type Body = { trunk: Trunk; leg: Leg; otherLeg: Leg };

const BONES = { upper: UPPER_ARM, lower: FOREARM };
const OVERHEAD_LIFT = 3;
const DOWN: Vec = [0, -1, 0];

/** The sum of every wrist position that is given outright, each by its share. */
function placedWrist({ trunk, leg, otherLeg }: Body, values: ArmValues, outward: Outward): Vec {
  const { floor, pin } = values;
  let sum = scaled([floor[0], WRIST_HEIGHT + floor[1] + values.step, floor[2] * outward], values.floorShare);
  const addOn = ({ at, axes }: Placed, place: Vec, share: number): void => {
    if (share > 0) sum = along(sum, offset(at, axes, place[0], place[1], place[2] * outward), share);
  };
  const addOnLeg = (held: Leg, place: Vec, share: number): void => {
    if (share > 0) sum = along(sum, pointOnLeg(held, place, outward), share);
  };
  addOn(trunk.pelvis, values.onPelvis, values.onPelvisShare);
  addOn(trunk.chest, values.onChest, values.onChestShare);
  addOn(trunk.head, values.onHead, values.onHeadShare);
  addOnLeg(leg, values.onLeg, values.onLegShare);
  addOnLeg(otherLeg, values.onOtherLeg, values.onOtherLegShare);
  return along(sum, [pin[0], pin[1], pin[2] * outward], values.pinShare);
}

function handAxes(limb: Limb, values: ArmValues, heading: Vec, outward: Outward): Axes {
  const inward = scaled(cross(limb.lower, limb.lowerOutside), outward);
  const rolled = swung(inward, limb.lowerOutside, values.palm);
  // The hand levels out before it lands, or its fingers would go through the mat.
  const flat = ramp(values.floorShare + values.elbowShare, 0, 0.85);
  const front = unit(mix(swung(limb.lower, rolled, values.wrist), heading, flat));
  const palm = squaredTo(mix(swung(rolled, limb.lower, -values.wrist), DOWN, flat), front);
  return { front, up: scaled(palm, -1), left: scaled(cross(front, palm), outward) };
}

export function solveArm(body: Body, values: ArmValues, outward: Outward): Arm {
  const { aim, aimShare, shrug, elbow, elbowShare } = values;
  const { at, axes } = body.trunk.chest;
  const down = scaled(axes.up, -1);
  const out = scaled(axes.left, outward);
  const elbowFacing = (direction: Vec): Vec =>
    carried(swung(down, out, values.elbowOut), axes.front, direction);

  const socket = offset(at, axes, shrug[0], shrug[1], (SHOULDER_OUT + shrug[2]) * outward);
  const upperArm = swung(down, swung(axes.front, out, aim[1]), aim[0]);
  const aimed = aimedReach(socket, BONES, upperArm, elbowFacing(upperArm), aim[2]);
  const heading = swung(WORLD.front, WORLD.left, values.fingersOut * outward);
  const elbowOnMat: Vec = [elbow[0], ELBOW_HEIGHT + elbow[1], elbow[2] * outward];
  const placed = along(placedWrist(body, values, outward), along(elbowOnMat, heading, FOREARM), elbowShare);
  const flat = values.floorShare + elbowShare;
  const wrist = clearOfFloor(along(placed, aimed.end, aimShare), flat);
  const direction = unit(minus(wrist, socket));

  // The shoulder rides up and in as the arm goes overhead.
  const lift = scaled(along(axes.up, out, -0.5), OVERHEAD_LIFT * ramp(dot(direction, axes.up), 0.25, 1));
  const limb = solveLimb(along(socket, lift, 1), BONES, {
    end: along(wrist, lift, aimShare),
    pole: mix(mix(elbowFacing(direction), aimed.pole, aimShare), unit(minus(elbowOnMat, socket)), elbowShare),
  });
  const hand = handAxes(limb, values, heading, outward);
  return { limb, hand, curl: values.curl * (1 - flat), spread: values.spread, flat };
}
