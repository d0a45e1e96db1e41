import { type Axes, leaned, offset, turned, WORLD } from '../axes';
import type { LegValues } from '../motion/poseValues';
import { ramp, type Vec } from '../vector';

import { ANKLE_HEIGHT, BALL, HEEL, type Outward } from './proportions';

type FloorFoot = { ankle: Vec; axes: Axes; toeBend: number };

/** A foot on the floor rolls about its ball or its heel, which stays where it is. */
export function floorFoot({ floor, heel, toesOut, step }: LegValues, outward: Outward): FloorFoot {
  const lift = floor[1] + step;
  const flat = turned(WORLD, toesOut * outward);
  const axes = leaned(flat, heel);
  const pad = heel >= 0 ? BALL : HEEL;
  const centre = offset([floor[0], lift, floor[2] * outward], flat, pad.ahead, pad.radius, 0);
  return {
    ankle: offset(centre, axes, -pad.ahead, ANKLE_HEIGHT - pad.radius, 0),
    axes,
    toeBend: Math.max(0, heel) * (1 - 0.8 * ramp(lift, 1, 10)),
  };
}
