import { type Axes, leaned, offset, tilted, turned, WORLD } from '../axes';
import type { LegValues, PoseValues, TrunkValues } from '../motion/poseValues';
import { along, clamp, DEGREE, minus, scaled, type Vec, ZERO } from '../vector';

import { floorFoot } from './foot';
import { HIP_OUT, LEFT, type Outward, RIGHT, SHIN, SHOULDER_OUT, SPINE_SEGMENT, THIGH } from './proportions';

export type Placed = { at: Vec; axes: Axes };

export type Trunk = {
  /** From between the hips to the base of the neck. */
  spine: Placed[];
  pelvis: Placed;
  /** Between the shoulder joints. */
  chest: Placed;
  neckTop: Vec;
  head: Placed;
};

// Each joint's share of a bend, and of undoing a tuck. The upper back bends against the tuck, which
// brings the shoulders back in line with the hips.
const BEND = [0.12, 0.16, 0.17, 0.16, 0.14, 0.13, 0.12];
const TUCK = [0.45, 0.75, 0.45, -0.1, -0.3, -0.25, 0];
const SHOULDERS_BELOW_NECK = 5;
const NECK = 8.5;
const STANDING_LEG = THIGH + SHIN - 0.02;

function spineFrom(at: Vec, values: TrunkValues, lean: number): Placed[] {
  const { turn, tilt, roll, spine, tuck } = values;
  let joint = { at, axes: leaned(turned(tilted(leaned(turned(WORLD, turn), lean), tilt), roll), -tuck) };
  const joints = [joint];
  BEND.forEach((share, index) => {
    const bent = leaned(joint.axes, spine[0] * share + tuck * TUCK[index]!);
    joint = {
      at: along(joint.at, joint.axes.up, SPINE_SEGMENT),
      axes: turned(tilted(bent, spine[1] * share), spine[2] * share),
    };
    joints.push(joint);
  });
  return joints;
}

function chestOf(spine: Placed[]): Placed {
  const { at, axes } = spine[spine.length - 1]!;
  return { at: along(at, axes.up, -SHOULDERS_BELOW_NECK), axes };
}

/** The highest that the pelvis can be over a spot, with this leg's foot still on the floor. */
function standingHeight(stand: Vec, left: Vec, leg: LegValues, outward: Outward): number {
  const { ankle } = floorFoot(leg, outward);
  const gap = minus(along(stand, left, HIP_OUT * outward), ankle);
  const rise = Math.sqrt(Math.max(0, STANDING_LEG ** 2 - gap[0] ** 2 - gap[2] ** 2));
  // A foot that is leaving the floor holds the pelvis down less and less.
  return ankle[1] + rise - left[1] * HIP_OUT * outward + (1 - leg.floorShare) * STANDING_LEG * 2;
}

function pelvisPoint({ trunk, leftLeg, rightLeg }: PoseValues, loose: Placed[]): Vec {
  const { stand, pivot, swing = 90 } = trunk;
  const swungTo: Vec = [
    pivot[0] + pivot[2] * Math.cos(swing * DEGREE),
    pivot[1] + pivot[2] * Math.sin(swing * DEGREE),
    0,
  ];
  let point = along(scaled(trunk.pelvis, trunk.pelvisShare), swungTo, trunk.pivotShare);
  point = along(point, minus(trunk.shoulders, chestOf(loose).at), trunk.shouldersShare);
  if (trunk.standShare === 0) return point;
  const { left } = loose[0]!.axes;
  const height = Math.min(
    standingHeight(stand, left, leftLeg, LEFT),
    standingHeight(stand, left, rightLeg, RIGHT),
  );
  return along(point, [stand[0], height - stand[1], stand[2]], trunk.standShare);
}

/** How much further to lean for the lower shoulder to be the prop's reach from its point. */
function leanToProp(pelvis: Vec, loose: Placed[], { prop, roll }: TrunkValues): number {
  const chest = chestOf(loose);
  const shoulder = along(chest.at, chest.axes.left, -Math.sin(roll * DEGREE) * SHOULDER_OUT);
  const back = Math.hypot(shoulder[0], shoulder[1]);
  const span = Math.hypot(prop[0] - pelvis[0], prop[1] - pelvis[1]);
  const opening = Math.acos(clamp((back ** 2 + span ** 2 - prop[2] ** 2) / (2 * back * span), -1, 1));
  const toProp = Math.atan2(prop[0] - pelvis[0], prop[1] - pelvis[1]);
  return (toProp - Math.sign(toProp) * opening - Math.atan2(shoulder[0], shoulder[1])) / DEGREE;
}

export function solveTrunk(pose: PoseValues): Trunk {
  const values = pose.trunk;
  const loose = spineFrom(ZERO, values, values.lean);
  const pelvis = pelvisPoint(pose, loose);
  const spine =
    values.propShare > 0
      ? spineFrom(pelvis, values, values.lean + values.propShare * leanToProp(pelvis, loose, values))
      : loose.map(({ at, axes }) => ({ at: along(at, pelvis, 1), axes }));

  const neckBase = spine[spine.length - 1]!;
  const { head } = values;
  const looking = (share: number): Axes =>
    tilted(leaned(turned(neckBase.axes, head[2] * share), head[0] * share), head[1] * share);
  const neckTop = offset(neckBase.at, looking(0.55), 1.1, NECK, 0);
  const axes = looking(1);
  return {
    spine,
    pelvis: spine[0]!,
    chest: chestOf(spine),
    neckTop,
    head: { at: offset(neckTop, axes, 1.4, 8.6, 0), axes },
  };
}
