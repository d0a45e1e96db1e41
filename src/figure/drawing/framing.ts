import type { Landmark } from '../body/landmarks';

import type { Camera, Disc } from './camera';

export type Box = { left: number; top: number; right: number; bottom: number };

/** `mat` is its top face, and `bounds` holds the mat and her whole loop. */
export type Framing = { mat: Box; bounds: Box };

export const MAT_THICKNESS = 2;
const NEAR_FLOOR = 14;
// Landmarks fall a little short of her outline, and she moves a little between samples.
const AIR = 3;

/** How far the mat's ends lean in for each centimetre of its depth. Seen from above, they lean less. */
export const slantOf = ({ top, bottom }: Box): number => Math.min(0.6, 14 / (bottom - top));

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

/** The mat is level on the screen and sized from her body: a true 3D one looks like a tilted plank. */
export function framingOf(camera: Camera, landmarks: Landmark[], small: boolean): Framing {
  const body = boxAround(landmarks.map(({ at, radius }) => camera.disc(at, radius + AIR)));
  const floorUnder = (parts: Landmark[]): Box =>
    boxAround(parts.map(({ at }) => camera.disc([at[0], 0, at[2]], 0)));
  const contacts = floorUnder(landmarks.filter(({ at, radius }) => at[1] - radius < NEAR_FLOOR));
  const margin = small
    ? 9
    : Math.max(
        14 + slantOf(contacts) * (contacts.bottom - contacts.top),
        (88 - contacts.right + contacts.left) / 2,
      );
  const underContacts = { left: contacts.left - margin, right: contacts.right + margin };
  const underAll = {
    left: Math.min(body.left, underContacts.left),
    right: Math.max(body.right, underContacts.right),
  };
  // For floor work the mat also runs under whatever she holds in the air.
  const lying = body.right - body.left > body.bottom - body.top;
  const { top, bottom } = lying ? floorUnder(landmarks) : contacts;
  const edge = lying ? 6.5 : 4.5;
  const mat = {
    ...(lying ? underAll : underContacts),
    top: top - (small ? 1 : edge + 0.5),
    bottom: bottom + (small ? 1 : edge),
  };
  return { mat, bounds: { ...underAll, top: body.top, bottom: mat.bottom + MAT_THICKNESS } };
}
