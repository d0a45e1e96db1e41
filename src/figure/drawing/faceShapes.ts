import type { Placed } from '../body/trunk';
import type { Mood } from '../motion/animation';
import { clamp, DEGREE, dot, ramp } from '../vector';

import { type Disc, discsOn } from './camera';
import { circle, loop, type Outline } from './outline';
import { flat, line, type Shape } from './shape';
import type { View } from './view';

export type Expression = { mood: Mood; eyesOpen: number };

/** A point on her face: degrees to her left of the nose, and centimetres above the middle of her head. */
type OnFace = (left: number, up: number, radius?: number) => Disc;

const EYE = { left: 24, up: -1.3 };

function oval(at: OnFace, left: number, up: number, halfAngle: number, halfHeight: number): Outline {
  return loop([
    at(left - halfAngle, up),
    at(left, up + halfHeight),
    at(left + halfAngle, up),
    at(left, up - halfHeight),
  ]);
}

function eyeShapes(
  at: OnFace,
  side: number,
  { mood, eyesOpen }: Expression,
  small: boolean,
  opacity: number,
): Shape[] {
  const left = EYE.left * side;
  const { up } = EYE;
  if (mood !== 'smile' || eyesOpen < 0.35) {
    const arch = mood === 'joy' ? 0.9 : -0.9;
    return [
      line(
        'eye',
        at(left - 9, up - 0.1),
        at(left, up + arch, small ? 0.5 : 0.3),
        at(left + 9, up - 0.1),
        opacity,
      ),
    ];
  }
  const eye = flat('eye', [oval(at, left, up, small ? 8 : 6.8, 1.6 * eyesOpen)], opacity);
  if (small) return [eye];
  const lid = up + 1.35 * eyesOpen;
  return [
    eye,
    line(
      'eye',
      at(left, lid),
      at(left + 5.5 * side, lid - 0.45, 0.22),
      at(left + 10.5 * side, lid - 0.25),
      opacity,
    ),
    flat('white', [circle(at(left - 2, up + 0.55 * eyesOpen, 0.42 * eyesOpen))], opacity),
  ];
}

/** `open` falls to 0 in profile, where an open smile would be a speck of teeth. */
function mouthShapes(at: OnFace, mood: Mood, open: number, nearSide: number): Shape[] {
  const [near, far] = [25 - 8 * open, -17 * open];
  const onSmile = (angle: number): Disc => at(angle * nearSide, -7.3 + (angle / near) ** 2, 0.27);
  const closed = line('mouth', onSmile(far), onSmile((near + far) / 2), onSmile(near));
  if (mood === 'calm' || open === 0) return [closed];
  const width = mood === 'joy' ? 20 : 18;
  const bottom = -7.5 - open * (mood === 'joy' ? 2 : 0.9);
  const lips = (halfAngle: number, top: number, low: number): Outline => {
    const [right, left] = [at(-halfAngle, top), at(halfAngle, top)];
    const cheek = top + 0.72 * (low - top);
    return loop([
      right,
      right,
      at(0, top - 0.85 + 0.6 * open),
      left,
      left,
      at(0.6 * halfAngle, cheek),
      at(0, low),
      at(-0.6 * halfAngle, cheek),
    ]);
  };
  return [flat('mouth', [lips(width, -6.1, bottom)]), flat('white', [lips(width - 4, -6.4, -7.35)], open)];
}

export function faceShapes({ camera, small }: View, head: Placed, expression: Expression): Shape[] {
  const facing = Math.atan2(dot(camera.near, head.axes.left), dot(camera.near, head.axes.front)) / DEGREE;
  const onHead = discsOn(camera, head);
  const at: OnFace = (left, up, radius = 0) => {
    // What has turned out of sight waits at the edge of her face.
    const angle = clamp(left, facing - 78, facing + 78) * DEGREE;
    const belowEyes = Math.max(0, -1.5 - up);
    const girth = 10 - 0.05 * belowEyes * belowEyes - 0.1 * belowEyes;
    return onHead(0.26 * belowEyes + girth * Math.cos(angle), up, girth * Math.sin(angle), radius);
  };

  const shapes: Shape[] = [];
  for (const side of [1, -1]) {
    const opacity = 1 - ramp(Math.abs(facing - EYE.left * side), 62, 74);
    if (opacity === 0) continue;
    shapes.push(...eyeShapes(at, side, expression, small, opacity));
    if (small) continue;
    const blush = 0.5 * (1 - ramp(Math.abs(facing - 40 * side), 55, 70));
    shapes.push(
      line('brow', at(15 * side, 1.9), at(25 * side, 2.45, 0.27), at(35 * side, 1.8), opacity),
      flat('cheek', [oval(at, 40 * side, -4.6, 12, 1.3)], blush),
    );
  }
  if (Math.abs(facing) > 100) return shapes;
  const frontal = 1 - ramp(Math.abs(facing), 42, 58);
  const mouth = mouthShapes(at, small ? 'calm' : expression.mood, frontal, facing < 0 ? -1 : 1);
  if (small) return [...shapes, ...mouth];
  const nose = line('skinRim', at(-5, -4), at(0, -4.5, 0.3), at(5, -4), frontal);
  return [...shapes, nose, ...mouth];
}
