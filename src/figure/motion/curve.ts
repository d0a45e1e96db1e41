export type Knot = { time: number; value: number };
export type Curve = (time: number) => number;

/** Zero at an extreme or beside an equal neighbour, so the curve eases there and never overshoots. */
function slopeAt(knot: Knot, before: Knot | undefined, after: Knot | undefined): number {
  if (!before || !after) return 0;
  const entering = (knot.value - before.value) / (knot.time - before.time);
  const leaving = (after.value - knot.value) / (after.time - knot.time);
  return entering * leaving <= 0 ? 0 : (2 * entering * leaving) / (entering + leaving);
}

/** The knots with a copy a period earlier and another a period later. */
export function repeated<T extends { time: number }>(knots: readonly T[], period?: number): readonly T[] {
  if (period === undefined) return knots;
  return [-period, 0, period].flatMap((shift) => knots.map((knot) => ({ ...knot, time: knot.time + shift })));
}

/** A monotone cubic through the knots. With a period it loops; without, it rests at both ends. */
export function monotoneCurve(knots: readonly Knot[], period?: number): Curve {
  const points = repeated(knots, period).map((knot, index, all) => ({
    time: knot.time,
    value: knot.value,
    slope: slopeAt(knot, all[index - 1], all[index + 1]),
  }));
  return (time) => {
    let next = 0;
    while (next < points.length && points[next]!.time <= time) next++;
    const from = points[next - 1];
    const to = points[next];
    if (!from || !to) return (from ?? to)!.value;
    const span = to.time - from.time;
    const done = (time - from.time) / span;
    const left = 1 - done;
    const eased = (to.value - from.value) * done * done * (3 - 2 * done);
    return from.value + eased + span * done * left * (from.slope * left - to.slope * done);
  };
}
