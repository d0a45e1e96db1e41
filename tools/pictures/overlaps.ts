import { offset } from '@/figure/axes';
import type { Skeleton } from '@/figure/body/skeleton';
import type { Trunk } from '@/figure/body/trunk';
import { HEM, SECTIONS } from '@/figure/drawing/torsoShapes';
import { mix, type Vec } from '@/figure/vector';

type Ball = { at: Vec; radius: number };
type Solid = { name: string; balls: Ball[] };

const SHARES = [0, 0.2, 0.4, 0.6, 0.8, 1];

const rowOfBalls = (from: Vec, to: Vec, first: number, last: number): Ball[] =>
  SHARES.map((share) => ({ at: mix(from, to, share), radius: first + (last - first) * share }));

/** Two balls side by side fill each of the cross-sections that are drawn. */
const torsoBalls = ({ spine }: Trunk): Ball[] =>
  SECTIONS.flatMap(({ front, back, side }, index) => {
    const { at, axes } = spine[HEM + index]!;
    const radius = (front + back) / 2;
    return [side - radius, radius - side].map((left) => ({
      at: offset(at, axes, front - radius, 0, left),
      radius,
    }));
  });

/** A limb starts halfway down its upper bone, since above that it is joined to her. */
function limbsOf(skeleton: Skeleton): Solid[] {
  return (['left', 'right'] as const).flatMap((side) => {
    const leg = skeleton[`${side}Leg`].limb;
    const arm = skeleton[`${side}Arm`].limb;
    const thigh = rowOfBalls(mix(leg.root, leg.joint, 0.5), leg.joint, 7, 5.3);
    const upperArm = rowOfBalls(mix(arm.root, arm.joint, 0.5), arm.joint, 4, 3.5);
    return [
      { name: `${side} leg`, balls: [...thigh, ...rowOfBalls(leg.joint, leg.end, 5.3, 3)] },
      { name: `${side} arm`, balls: [...upperArm, ...rowOfBalls(arm.joint, arm.end, 3.5, 2.3)] },
    ];
  });
}

function depthOf(one: Solid, other: Solid): number {
  let depth = 0;
  for (const a of one.balls) {
    for (const b of other.balls) {
      const squared = (a.at[0] - b.at[0]) ** 2 + (a.at[1] - b.at[1]) ** 2 + (a.at[2] - b.at[2]) ** 2;
      depth = Math.max(depth, a.radius + b.radius - Math.sqrt(squared));
    }
  }
  return depth;
}

/** How many centimetres each limb presses into her torso and into each other limb. */
export function overlapsOf(skeleton: Skeleton): { parts: string; depth: number }[] {
  const solids = [...limbsOf(skeleton), { name: 'torso', balls: torsoBalls(skeleton.trunk) }];
  return solids.flatMap((one, index) =>
    solids
      .slice(index + 1)
      .map((other) => ({ parts: `${one.name} and ${other.name}`, depth: depthOf(one, other) })),
  );
}
