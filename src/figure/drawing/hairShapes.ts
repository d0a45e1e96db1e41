import { offset } from '../axes';
import type { Placed } from '../body/trunk';
import { along, DEGREE, dot, mix, ramp, type Vec, ZERO } from '../vector';

import { type Camera, type Disc, discsOn } from './camera';
import { circle, loop, type Outline } from './outline';
import { flat, line, shaded, type Shape } from './shape';
import type { View } from './view';

const RADIUS = 11.8;

/** A direction from the middle of her head: degrees to her left, and up. */
function bearing(left: number, up: number): Vec {
  const level = Math.cos(up * DEGREE);
  return [level * Math.cos(left * DEGREE), Math.sin(up * DEGREE), level * Math.sin(left * DEGREE)];
}

// From the nape, past her right ear, up to a parting over her left eye, and round again.
// prettier-ignore
const HAIRLINE = [
  bearing(180, -72), bearing(-130, -68), bearing(-88, -50), bearing(-78, -22), bearing(-68, -7),
  bearing(-49, 3), bearing(-14, 15), bearing(15, 33), bearing(15, 33), bearing(33, 15), bearing(53, 1),
  bearing(68, -7), bearing(78, -22), bearing(88, -50), bearing(130, -68),
];
const SHINES = [
  [bearing(-2, 42), bearing(-26, 32), bearing(-46, 22)],
  [bearing(42, 38), bearing(62, 30), bearing(84, 27)],
] as const;

const scalpOf = ({ at, axes }: Placed): Placed => ({ at: offset(at, axes, -1.1, 1.2, 0), axes });

/** The visible part of a ball above the hairline: the hairline where it shows, closed along the ball's edge. */
function capOutline(camera: Camera, scalp: Placed): Outline {
  const centre = camera.disc(scalp.at, RADIUS);
  const seen = HAIRLINE.map((point): Vec => {
    const direction = offset(ZERO, scalp.axes, point[0], point[1], point[2]);
    return [dot(direction, camera.right), dot(direction, camera.down), dot(direction, camera.near)];
  });
  const deepest = seen.reduce((best, point, index) => (point[2] < seen[best]![2] ? index : best), 0);
  const around = [...seen.slice(deepest), ...seen.slice(0, deepest + 1)];
  const first = around.findIndex((point) => point[2] > 0);
  const last = around.findLastIndex((point) => point[2] > 0);

  const onEdge = (angle: number): Disc => ({
    x: centre.x + RADIUS * Math.cos(angle),
    y: centre.y + RADIUS * Math.sin(angle),
    r: 0,
  });
  const crossing = (shown: Vec, hidden: Vec): number => {
    const point = mix(shown, hidden, shown[2] / (shown[2] - hidden[2]));
    return Math.atan2(point[1], point[0]);
  };
  const enters = crossing(around[first]!, around[first - 1]!);
  const leaves = crossing(around[last]!, around[last + 1]!);
  const sweep = (enters - leaves + 4 * Math.PI) % (2 * Math.PI);
  const hairline = around
    .slice(first, last + 1)
    .map((point) =>
      point[2] > 0
        ? { x: centre.x + RADIUS * point[0], y: centre.y + RADIUS * point[1], r: 0 }
        : onEdge(Math.atan2(point[1], point[0])),
    );
  const edge = [0, 0, 0.05, 0.2, 0.35, 0.5, 0.65, 0.8, 0.95, 1, 1].map((share) =>
    onEdge(leaves + share * sweep),
  );
  return loop([...hairline, ...edge]);
}

/** The bun, its tie and the hair behind her face. `sway` is how far the bun trails her head. */
export function backHairShapes({ camera }: View, head: Placed, sway: Vec): Shape[] {
  const trailing = (share: number): Placed => ({ at: along(head.at, sway, share), axes: head.axes });
  return [
    ...shaded('hair', [circle(discsOn(camera, trailing(1))(-6, 15, 0, 5.7))]),
    flat('tie', [circle(discsOn(camera, trailing(0.25))(-3.8, 8.8, 0, 5.3))]),
    flat('hair', [circle(camera.disc(scalpOf(head).at, RADIUS))]),
  ];
}

export function frontHairShapes({ camera, small }: View, head: Placed): Shape[] {
  const scalp = scalpOf(head);
  const shapes = [flat('hair', [capOutline(camera, scalp)])];
  if (small) return shapes;
  const onScalp = discsOn(camera, scalp);
  const at = (point: Vec): Disc => onScalp(RADIUS * point[0], RADIUS * point[1], RADIUS * point[2], 0.42);
  for (const shine of SHINES) {
    const middle = shine[1];
    const opacity = ramp(
      dot(offset(ZERO, head.axes, middle[0], middle[1], middle[2]), camera.near),
      0.45,
      0.7,
    );
    if (opacity > 0) shapes.push(line('hairShine', at(shine[0]), at(middle), at(shine[2]), opacity));
  }
  return shapes;
}

/** A loose lock before each ear, which hangs with gravity and swings as she moves. */
export function lockShape({ camera }: View, head: Placed, side: number, sway: Vec, opacity: number): Shape {
  const root = offset(head.at, head.axes, 4, 3.4, 9.3 * side);
  const hang = mix([0, 1, 0], head.axes.up, 0.78);
  const at = (length: number, trail: number, aside: number): Disc =>
    camera.disc(
      offset(along(along(root, hang, -length), sway, trail), head.axes, -aside, 0, aside * side),
      0,
    );
  const tip = at(12.4, 1, -0.3);
  return flat(
    'hair',
    [loop([at(0, 0, -1), at(6, 0.25, -0.4), tip, tip, at(7.4, 0.35, 0.85), at(0, 0, 1)])],
    opacity,
  );
}
