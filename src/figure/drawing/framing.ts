import type { Camera, Disc } from './camera';
import type { Landmark } from '../body/landmarks';

export type Box = { left: number; top: number; right: number; bottom: number };

/** `mat` is its top face, and `bounds` holds the mat and her whole loop. */
export type Framing = { mat: Box; bounds: Box };

export const MAT_THICKNESS = 2;
const NEAR_FLOOR = 14;
// Landmarks fall a little short of her outline, and she moves a little between samples.
const AIR = 3;

function boxAround(discs: Disc[]): Box {
  const box = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const { x, y, r } of discs) {
    box.left = Math.min(box.left, x - r);
    box.top = Math.min(box.top, y - r);
    box.right = Math.max(box.right, x + r);
    box.bottom = Math.max(box.bottom, y + r);
  }
  return box;
}

/** The mat is level on the screen and sized from her contacts: a true 3D one looks like a tilted plank. */
export function framingOf(camera: Camera, landmarks: Landmark[], small: boolean): Framing {
  const body = boxAround(landmarks.map(({ at, radius }) => camera.disc(at, radius + AIR)));
  const contacts = boxAround(
    landmarks
      .filter(({ at, radius }) => at[1] - radius < NEAR_FLOOR)
      .map(({ at }) => camera.disc([at[0], 0, at[2]], 0)),
  );
  const margin = small
    ? 9
    : Math.max(14 + 0.6 * (contacts.bottom - contacts.top), (88 - contacts.right + contacts.left) / 2);
  const mat = {
    left: contacts.left - margin,
    right: contacts.right + margin,
    top: contacts.top - (small ? 1 : 5),
    bottom: contacts.bottom + (small ? 1 : 4.5),
  };
  const bounds = {
    left: Math.min(body.left, mat.left),
    right: Math.max(body.right, mat.right),
    top: body.top,
    bottom: mat.bottom + MAT_THICKNESS,
  };
  return { mat, bounds };
}
