import { swung, type Vec } from './vector';

/** Which way a part of her faces. */
export type Axes = { front: Vec; up: Vec; left: Vec };

export const WORLD: Axes = { front: [1, 0, 0], up: [0, 1, 0], left: [0, 0, 1] };

export const leaned = ({ front, up, left }: Axes, forward: number): Axes => ({
  front: swung(front, up, -forward),
  up: swung(up, front, forward),
  left,
});

export const tilted = ({ front, up, left }: Axes, toLeft: number): Axes => ({
  front,
  up: swung(up, left, toLeft),
  left: swung(left, up, -toLeft),
});

export const turned = ({ front, up, left }: Axes, toLeft: number): Axes => ({
  front: swung(front, left, toLeft),
  up,
  left: swung(left, front, -toLeft),
});

export function offset(from: Vec, { front, up, left }: Axes, x: number, y: number, z: number): Vec {
  return [
    from[0] + front[0] * x + up[0] * y + left[0] * z,
    from[1] + front[1] * x + up[1] * y + left[1] * z,
    from[2] + front[2] * x + up[2] * y + left[2] * z,
  ];
}
