import type { Arm } from '../body/arm';
import type { Skeleton } from '../body/skeleton';
import type { Placed } from '../body/trunk';
import { along, dot, mix } from '../vector';

import { type Disc, discsOn } from './camera';
import { neckShapes } from './neckShapes';
import { hull, loop, type Outline, tube } from './outline';
import { flat, shaded, type Shape } from './shape';
import type { View } from './view';

// At each joint from her hem up: how far she extends in front, behind and to each side, and how much of a
// breath and of a swelling belly shows there.
export const SECTIONS = [
  { front: 9.6, back: 8.9, side: 13.3, breath: 0.2, belly: 0.75 },
  { front: 8.7, back: 7.7, side: 11.4, breath: 0.6, belly: 1 },
  { front: 9.8, back: 8.4, side: 11.8, breath: 1, belly: 0.45 },
  { front: 12.1, back: 9, side: 12.8, breath: 1, belly: 0 },
  { front: 9.8, back: 8.6, side: 12.4, breath: 0.8, belly: 0 },
  { front: 4.4, back: 5.4, side: 6, breath: 0, belly: 0 },
];
export const HEM = 2;
const BREATH_DEPTH = 0.9;

/** Left, then right. From the side, only the left ones join on the viewer's side of her. */
type Joins = { sideOn: boolean; thighs: Outline[]; sleeves: Outline[] };
export type Swell = { breath: number; belly: number };
/** Where a cross-section meets the silhouette on either hand, and its point nearest to the viewer. */
type Slice = { first: Disc; second: Disc; nearest: Disc };

function sliceOf({ camera, grow }: View, joint: Placed, index: number, swell: Swell): Slice {
  const section = SECTIONS[index]!;
  const breath = BREATH_DEPTH * section.breath * swell.breath;
  const front = section.front + breath + section.belly * swell.belly;
  const depth = (front + section.back + grow) / 2;
  const width = section.side + 0.4 * breath + grow / 2;
  const centre = (front - section.back) / 2;
  const facing = Math.atan2(
    dot(camera.near, joint.axes.left) * depth,
    dot(camera.near, joint.axes.front) * width,
  );
  const cos = Math.cos(facing);
  const sin = Math.sin(facing);
  const at = discsOn(camera, joint);
  return {
    first: at(centre - depth * sin, 0, width * cos, 9),
    second: at(centre + depth * sin, 0, -width * cos, 9),
    nearest: at(centre + depth * cos, -0.6, width * sin, 0),
  };
}

/** A disc just inside one end of the hem. */
function underHem(end: Disc, otherEnd: Disc): Disc {
  const share = 4.9 / Math.max(10, Math.hypot(otherEnd.x - end.x, otherEnd.y - end.y));
  return { x: end.x + (otherEnd.x - end.x) * share, y: end.y + (otherEnd.y - end.y) * share, r: 4.3 };
}

/** The hips and the shirt carry the outlines of the limbs that join them, so the joins show no seam. */
export function torsoShapes(view: View, skeleton: Skeleton, swell: Swell, joins: Joins): Shape[] {
  const { camera, grow } = view;
  const { spine, pelvis, chest } = skeleton.trunk;
  const { sideOn } = joins;
  const near = <T>(pair: T[]): T[] => (sideOn ? pair.slice(0, 1) : pair);
  const slices = spine.slice(HEM).map((joint, index) => sliceOf(view, joint, index, swell));
  const hem = slices[0]!;
  const shirt = loop([
    { ...hem.second, r: 0 },
    hem.nearest,
    { ...hem.first, r: 0 },
    ...slices.map(({ first }) => first),
    ...slices.map(({ second }) => second).reverse(),
  ]);

  const onChest = discsOn(camera, chest, grow / 2);
  const onRibs = discsOn(camera, spine[4]!, grow / 2);
  const shoulder = ({ limb }: Arm, outward: number): Outline =>
    hull([
      onChest(-1.3, 3.9, 2.6 * outward, 4.2),
      camera.disc(mix(limb.root, spine[5]!.at, 0.09), 5.6 + grow),
      onRibs(0.4, 0, 4 * outward, 7.6),
    ]);
  const leftShoulder = shoulder(skeleton.leftArm, 1);
  const rightShoulder = shoulder(skeleton.rightArm, -1);
  const onPelvis = discsOn(camera, pelvis, grow);
  const seat = [onPelvis(-1.3, 0.2, 6.6, 10), onPelvis(-1.3, 0.2, -6.6, 10)];
  const waist = [underHem(hem.first, hem.second), underHem(hem.second, hem.first)];
  const hips = hull([...near(seat), ...waist]);
  const haunches = near([skeleton.leftLeg, skeleton.rightLeg]).map(({ limb }, side) =>
    tube([seat[side]!, camera.disc(along(limb.root, limb.upper, 11), 8.3 + grow)]),
  );

  return [
    ...(sideOn ? [flat('farTop', [rightShoulder]), flat('farLeggings', [hull([...seat, ...waist])])] : []),
    flat('leggingsRim', near(joins.thighs)),
    ...shaded('leggings', [hips, ...haunches]),
    flat('topRim', near(joins.sleeves)),
    ...shaded('top', sideOn ? [shirt, leftShoulder] : [shirt, leftShoulder, rightShoulder]),
    ...neckShapes(view, skeleton.trunk),
  ];
}
