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

type DiscAt = (front: number, up: number, left: number, radius: number) => Disc;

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
  const { x: atX, y: atY } = camera.disc(at, 0);
  const { x: frontX, y: frontY } = camera.disc(axes.front, 0);
  const { x: upX, y: upY } = camera.disc(axes.up, 0);
  const { x: leftX, y: leftY } = camera.disc(axes.left, 0);
  return (front, up, left, radius) => ({
    x: atX + frontX * front + upX * up + leftX * left,
    y: atY + frontY * front + upY * up + leftY * left,
    r: radius + grow,
  });
}
