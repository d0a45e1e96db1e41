import { expect, it } from 'vitest';

import { createClock } from './clock';
import { connectHost } from './host';

function setUp() {
  const { host, doors } = connectHost();
  const alarmsSet = () => JSON.parse(doors.takeCalls()).map((call) => call.monotonicMs);
  const ring = (monotonicMs, wallMs = 0) =>
    doors.receiveInput(
      JSON.stringify({ monotonicMs, wallMs, utcOffsetMinutes: 0, event: { kind: 'alarm' } }),
    );
  return { timer: createClock(host).workout, alarmsSet, ring, fired: [] };
}

it('never fires early, whatever the alarm and the wall clock do', () => {
  const { timer, alarmsSet, ring, fired } = setUp();
  timer.after(1000, () => fired.push(timer.now()));
  ring(999.99, 86_400_000);
  expect([fired, alarmsSet()]).toEqual([[], [1000, 1000]]);
  ring(1000.2);
  ring(1001);
  expect([fired, alarmsSet()]).toEqual([[1000.2], []]);
});

it('fires overdue timers in order, and no cancelled one', () => {
  const { timer, ring, fired } = setUp();
  const cancels = [300, 100, 200].map((ms) => timer.after(ms, () => fired.push(ms)));
  cancels[1]();
  [500, 500, 500].forEach((ms) => ring(ms));
  expect(fired).toEqual([200, 300]);
});

it('keeps the next timer when one throws', () => {
  const { timer, alarmsSet, ring } = setUp();
  timer.after(100, () => JSON.parse('{'));
  timer.after(200, () => undefined);
  expect(() => ring(100)).toThrow();
  expect(alarmsSet()).toEqual([100, 200]);
});
