import { type Axes, leaned, WORLD } from '../axes';
import type { LegValues } from '../motion/poseValues';
import { along, carried, cross, minus, mix, scaled, squaredTo, swung, unit, type Vec } from '../vector';

import { floorFoot } from './foot';
import { aimedReach, clearOfFloor, type Limb, solveLimb } from './limb';
import { HIP_OUT, type Outward, SHIN, THIGH } from './proportions';
import type { Placed } from './trunk';

export type Leg = { limb: Limb; foot: Axes; toes: Axes; outward: Outward };

const BONES = { upper: THIGH, lower: SHIN };

export function solveLeg(pelvis: Placed, values: LegValues, outward: Outward): Leg {
  const { aim, pin, aimShare, pinShare, floorShare } = values;
  const { front } = pelvis.axes;
  const down = scaled(pelvis.axes.up, -1);
  const out = scaled(pelvis.axes.left, outward);
  const hip = along(along(pelvis.at, out, HIP_OUT), WORLD.up, values.hitch);
  const kneeFacing = (direction: Vec): Vec => carried(swung(front, out, values.kneeOut), down, direction);

  const thigh = swung(swung(down, front, aim[0]), out, aim[1]);
  const aimed = aimedReach(hip, BONES, thigh, kneeFacing(thigh), aim[2]);
  const planted = floorFoot(values, outward);
  const pinned: Vec = [pin[0], pin[1], pin[2] * outward];
  const end = along(along(scaled(aimed.end, aimShare), pinned, pinShare), planted.ankle, floorShare);
  const pole = mix(kneeFacing(unit(minus(end, hip))), aimed.pole, aimShare);
  const limb = solveLimb(hip, BONES, { end: clearOfFloor(end, floorShare), pole });

  const shinUp = scaled(limb.lower, -1);
  const forward = unit(
    mix(swung(limb.lowerOutside, limb.lower, values.point), planted.axes.front, floorShare),
  );
  const up = squaredTo(
    mix(swung(shinUp, limb.lowerOutside, values.point), planted.axes.up, floorShare),
    forward,
  );
  const foot = { front: forward, up, left: cross(forward, up) };
  return { limb, foot, toes: leaned(foot, -planted.toeBend * floorShare), outward };
}

/** A point beside the leg: [front, down from the hip, out]. */
export function pointOnLeg({ limb }: Leg, place: Vec, outward: Outward): Vec {
  const onShin = place[1] > THIGH;
  const centre = onShin
    ? along(limb.joint, limb.lower, place[1] - THIGH)
    : along(limb.root, limb.upper, place[1]);
  const ahead = along(centre, onShin ? limb.lowerOutside : limb.upperOutside, place[0]);
  return along(ahead, cross(limb.upper, limb.upperOutside), place[2] * outward);
}
