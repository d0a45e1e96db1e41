import type { Skeleton } from '../body/skeleton';
import type { Layer } from '../motion/animation';
import { along, type Vec } from '../vector';

import { armShapes, forearmShapes, sleeveOutline } from './armShapes';
import type { Disc } from './camera';
import type { Expression } from './faceShapes';
import { headShapes } from './headShapes';
import { legShapes, thighOutline } from './legShapes';
import type { Shape } from './shape';
import { type Swell, torsoShapes } from './torsoShapes';
import type { View } from './view';

export type Shadow = Disc & { opacity: number };
/** One frame, back to front, with no colours chosen yet. */
export type Scene = { shadows: Shadow[]; shapes: Shape[] };

/** What moves without being posed. */
export type Life = Swell & Expression & { sway: Vec };

const SHADOW_REACH = 40;

function shadowsOf({ camera }: View, { trunk, leftLeg, rightLeg, leftArm, rightArm }: Skeleton): Shadow[] {
  const shadows: Shadow[] = [];
  const cast = (at: Vec, restsAt: number, radius: number): void => {
    const nearness = Math.min(1, 1 - (at[1] - restsAt) / SHADOW_REACH);
    if (nearness > 0)
      shadows.push({ ...camera.disc([at[0], 0, at[2]], radius), opacity: nearness * nearness });
  };
  for (const { at } of [trunk.pelvis, trunk.chest, trunk.head]) cast(at, 10, 24);
  for (const { limb, foot } of [leftLeg, rightLeg]) {
    cast(limb.joint, 5, 15);
    cast(along(limb.end, foot.front, 6), 7, 15);
  }
  for (const { limb, hand } of [leftArm, rightArm]) cast(along(limb.end, hand.front, 5), 3, 12);
  return shadows;
}

/** From the side, her right limbs are the far ones and take the darker tones. */
export function sceneOf(
  view: View,
  skeleton: Skeleton,
  life: Life,
  order: readonly Layer[],
  sideOn: boolean,
): Scene {
  const { trunk, leftArm, rightArm, leftLeg, rightLeg } = skeleton;
  const leftThigh = thighOutline(view, leftLeg);
  const rightThigh = thighOutline(view, rightLeg);
  const leftSleeve = sleeveOutline(view, leftArm);
  const rightSleeve = sleeveOutline(view, rightArm);
  const joins = { sideOn, thighs: [leftThigh, rightThigh], sleeves: [leftSleeve, rightSleeve] };
  const layers: Record<Layer, () => Shape[]> = {
    body: () => torsoShapes(view, skeleton, life, joins),
    head: () => headShapes(view, trunk.head, life, life.sway),
    leftArm: () => armShapes(view, leftArm, leftSleeve, false),
    rightArm: () => armShapes(view, rightArm, rightSleeve, sideOn),
    rightForearm: () => forearmShapes(view, rightArm, sideOn),
    leftLeg: () => legShapes(view, leftLeg, leftThigh, false),
    rightLeg: () => legShapes(view, rightLeg, rightThigh, sideOn),
  };
  return {
    shadows: view.small ? [] : shadowsOf(view, skeleton),
    shapes: order.flatMap((layer) => layers[layer]()),
  };
}
