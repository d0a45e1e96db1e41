import type { Limb } from '../body/limb';
import { along, dot, minus } from '../vector';

import type { Camera, Disc } from './camera';

export type View = {
  camera: Camera;
  /** At watch size her limbs thicken by `grow` and the fine details go. */
  small: boolean;
  grow: number;
};

/** An elbow or a knee. As it bends it fills out towards the crook, which keeps its corner round. */
export function jointDisc({ camera, grow }: View, { joint, upper, lower }: Limb, radius: number): Disc {
  const bend = Math.min(1.2, 1 - dot(upper, lower));
  return camera.disc(along(joint, minus(lower, upper), 0.45 * bend), radius + 0.7 * bend + grow);
}
