import fc from 'fast-check';

import { DAY_MS } from '@/domain/day';
import { DEVICES } from '@/domain/device';

const device = fc.constantFrom(...DEVICES);
const pick = <const T>(...values: [T, ...T[]]): fc.Arbitrary<T> => fc.constantFrom(...values);
const upTo = (max: number, min = 0): fc.Arbitrary<number> => fc.noBias(fc.integer({ min, max }));

const event = fc.oneof(
  { weight: 4, arbitrary: fc.record({ type: pick('wait'), ms: upTo(60_000) }) },
  { weight: 5, arbitrary: fc.record({ type: pick('start'), device, onWatch: fc.boolean() }) },
  {
    weight: 12,
    arbitrary: fc.record({ type: pick('tap'), device, kind: pick('continue', 'pause', 'skip') }),
  },
  { weight: 3, arbitrary: fc.record({ type: pick('tap'), device, kind: pick('savePartial', 'discard') }) },
  { weight: 6, arbitrary: fc.record({ type: pick('move'), device, to: device }) },
  { weight: 2, arbitrary: fc.record({ type: pick('interrupt', 'retryStart', 'cancelStart'), device }) },
  { weight: 1, arbitrary: fc.record({ type: pick('attend'), device: pick('phone'), canLead: fc.boolean() }) },
  { weight: 1, arbitrary: fc.record({ type: pick('delete'), device: pick('phone') }) },
  { weight: 1, arbitrary: fc.record({ type: pick('measure'), device: pick('watch'), bpm: upTo(300) }) },
  { weight: 5, arbitrary: fc.record({ type: pick('link'), inRange: fc.boolean() }) },
  { weight: 4, arbitrary: fc.record({ type: pick('kill'), device, fuse: upTo(12) }) },
  {
    weight: 1,
    arbitrary: fc.record({ type: pick('freeze'), device, ms: upTo(20_000, 1), clock: pick('runs', 'stops') }),
  },
  {
    weight: 1,
    arbitrary: fc.record({ type: pick('setClock'), device, byMs: pick(-DAY_MS, -300_000, 300_000, DAY_MS) }),
  },
  { weight: 1, arbitrary: fc.record({ type: pick('nextDay') }) },
  { weight: 1, arbitrary: fc.record({ type: pick('health'), fault: pick('none', 'failing', 'losesReply') }) },
  {
    weight: 1,
    arbitrary: fc.record({ type: pick('reinstall'), device, isSpared: pick(true, true, true, false) }),
  },
);

/** What happens to a phone and a watch, and when. It shrinks to fewer and plainer events. */
export const schedules = fc.record({
  /** Null for a steady link. */
  linkSeed: fc.option(upTo(2 ** 30, 1), { freq: 4 }),
  watchSkewMs: pick(0, 300_000, -300_000),
  writeDelayMs: pick(0, 20),
  events: fc.array(fc.record({ event, thenMs: upTo(5000) }), { maxLength: 60, size: 'max' }),
});

export type Schedule = typeof schedules extends fc.Arbitrary<infer T> ? T : never;
export type ScheduledEvent = Schedule['events'][number]['event'];
