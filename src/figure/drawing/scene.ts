import { landmarksOf } from '../body/landmarks';
import type { Skeleton } from '../body/skeleton';
import type { Layer } from '../motion/animation';
import type { Vec } from '../vector';
import { armShapes, sleeveOutline } from './armShapes';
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

const CASTS_SHADOW = /pelvis|chest|head|knee|ball|heel|wrist/;
const SHADOW_REACH = 45;

function shadowsOf({ camera }: View, skeleton: Skeleton): Shadow[] {
  return landmarksOf(skeleton)
    .filter(({ name, at }) => at[1] < SHADOW_REACH && CASTS_SHADOW.test(name))
    .map(({ at, radius }) => ({
      ...camera.disc([at[0], 0, at[2]], 7 + 1.5 * radius),
      opacity: Math.min(1, (SHADOW_REACH - at[1]) / (SHADOW_REACH - radius)) ** 2,
    }));
}

/** From the side, her right limbs are the far ones and take the darker tones. */
export function sceneOf(view: View, skeleton: Skeleton, life: Life, order: readonly Layer[], sideOn: boolean): Scene {
  const { trunk, leftArm, rightArm, leftLeg, rightLeg } = skeleton;
  const leftThigh = thighOutline(view, leftLeg);
  const rightThigh = thighOutline(view, rightLeg);
  const leftSleeve = sleeveOutline(view, leftArm);
  const rightSleeve = sleeveOutline(view, rightArm);
  const thighs = sideOn ? [leftThigh] : [leftThigh, rightThigh];
  const sleeves = sideOn ? [leftSleeve] : [leftSleeve, rightSleeve];
  const layers: Record<Layer, () => Shape[]> = {
    body: () => torsoShapes(view, skeleton, life, thighs, sleeves),
    head: () => headShapes(view, trunk.head, life, life.sway),
    leftArm: () => armShapes(view, leftArm, leftSleeve, false),
    rightArm: () => armShapes(view, rightArm, rightSleeve, sideOn),
    leftLeg: () => legShapes(view, leftLeg, leftThigh, false),
    rightLeg: () => legShapes(view, rightLeg, rightThigh, sideOn),
  };
  return { shadows: view.small ? [] : shadowsOf(view, skeleton), shapes: order.flatMap((layer) => layers[layer]()) };
}
