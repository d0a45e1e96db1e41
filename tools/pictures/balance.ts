import type { Landmark } from '@/figure/body/landmarks';
import { along, ZERO } from '@/figure/vector';

// Each landmark's share of her weight, from the usual segment masses.
const WEIGHTS: Record<string, number> = {
  pelvis: 0.1,
  waist: 0.2,
  chest: 0.16,
  head: 0.08,
  hip: 0.065,
  knee: 0.08,
  ankle: 0.035,
  shoulder: 0.015,
  elbow: 0.022,
  wrist: 0.013,
};
// Flesh and mat give, so a part this near the floor bears weight.
const BEARING = 2.5;
const DIRECTIONS = 72;

/** How far her centre of mass is outside the hull of her contacts. Negative when it is inside. */
export function overhang(landmarks: Landmark[]): number {
  const centre = landmarks.reduce(
    (sum, { name, at }) => along(sum, at, WEIGHTS[name.split(' ').at(-1)!] ?? 0),
    ZERO,
  );
  const contacts = landmarks.filter(({ at, radius }) => at[1] - radius < BEARING);
  const gaps = Array.from({ length: DIRECTIONS }, (_, index) => {
    const [x, z] = [
      Math.cos((2 * Math.PI * index) / DIRECTIONS),
      Math.sin((2 * Math.PI * index) / DIRECTIONS),
    ];
    return (
      centre[0] * x +
      centre[2] * z -
      Math.max(...contacts.map(({ at, radius }) => at[0] * x + at[2] * z + radius))
    );
  });
  return Math.max(...gaps);
}
