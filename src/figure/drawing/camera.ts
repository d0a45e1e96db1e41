import { offset } from '../axes';
import type { Placed } from '../body/trunk';
import type { Animation } from '../motion/animation';
import { DEGREE, type Vec } from '../vector';

/** A circle on the screen, in centimetres, with y pointing down. */
export type Disc = { x: number; y: number; r: number };

export type Camera = {
  right: Vec;
  down: Vec;
  /** From her to the viewer. */
  near: Vec;
  disc: (at: Vec, radius: number) => Disc;
};

export type DiscAt = (x: number, y: number, z: number, radius: number) => Disc;

export function cameraOf([yaw, pitch]: Animation['camera']): Camera {
  const [sinYaw, cosYaw] = [Math.sin(yaw * DEGREE), Math.cos(yaw * DEGREE)];
  const [sinPitch, cosPitch] = [Math.sin(pitch * DEGREE), Math.cos(pitch * DEGREE)];
  return {
    right: [cosYaw, 0, -sinYaw],
    down: [sinYaw * sinPitch, -cosPitch, cosYaw * sinPitch],
    near: [sinYaw * cosPitch, sinPitch, cosYaw * cosPitch],
    disc: (at, r) => ({
      x: at[0] * cosYaw - at[2] * sinYaw,
      y: (at[0] * sinYaw + at[2] * cosYaw) * sinPitch - at[1] * cosPitch,
      r,
    }),
  };
}

/** Projects balls that are given in one body part's own axes. */
export function discsOn(camera: Camera, { at, axes }: Placed, grow = 0): DiscAt {
  return (x, y, z, radius) => camera.disc(offset(at, axes, x, y, z), radius + grow);
}
