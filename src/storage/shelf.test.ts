import * as v from 'valibot';
import { beforeEach, expect, test, vi } from 'vitest';

import { createWorld } from '../../dev/simulation/world';

import { createShelf } from './shelf';

const KEY = 'onemat/things';
const Thing = v.object({ n: v.number() });

let phone, time, onDamage;
beforeEach(() => {
  ({ phone, time } = createWorld());
  onDamage = vi.fn();
});

const openThings = (migrations) =>
  createShelf({ ...phone.boot(), onDamage, migrations }).open('things', Thing);
const setAside = () =>
  [...phone.disk].filter(([key]) => key.startsWith('onemat/unreadable/')).map(([, text]) => text);
const add = (n) => (records) => [...records, { n }];

test.each([
  ['cut off inside a record', '{"version":1,"count":2}\n{"n":1}\n{"n', [1]],
  ['cut off between records', '{"version":1,"count":2}\n{"n":1}', [1]],
  ['with one bad record among good ones', '{"version":1,"count":3}\n{"n":1}\n{"n":"two"}\n{"n":3}', [1, 3]],
  ['with a garbled header', '{"ver#ion\n{"n":1}', [1]],
  ['of the wrong type', '42', []],
  ['that is empty', '', []],
  ['from a newer version', '{"version":2,"count":1}\n{"n":1}', []],
])('a value %s keeps its good records, is set aside, and is reported once', async (_, text, good) => {
  phone.disk.set(KEY, text);
  await openThings().update(add(9));
  expect(await openThings().read()).toEqual([...good, 9].map((n) => ({ n })));
  expect(setAside()).toEqual([text]);
  expect(onDamage).toHaveBeenCalledOnce();
});

test('bytes that were set aside are not replaced by later damage', async () => {
  for (const text of ['first', 'second']) {
    phone.disk.set(KEY, text);
    await openThings().read();
  }
  expect(setAside()).toEqual(['first', 'second']);
});

test('damaged bytes stay in place for as long as they cannot be set aside', async () => {
  phone.disk.set(KEY, 'garbage');
  phone.faults.failsWrite = (key) => key !== KEY;
  const things = openThings();
  await expect(things.update(add(1))).rejects.toThrow('full');
  expect(phone.disk.get(KEY)).toBe('garbage');
  phone.faults.failsWrite = () => false;
  await things.update(add(1));
  expect(setAside()).toEqual(['garbage']);
});

test('a read that fails is not an empty file', async () => {
  await openThings().update(add(1));
  const things = openThings();
  phone.faults.failsRead = () => true;
  await expect(things.update(add(2))).rejects.toThrow('cannot be read');
  phone.faults.failsRead = () => false;
  await things.update(add(3));
  expect(await things.read()).toEqual([{ n: 1 }, { n: 3 }]);
});

test('a slow write is not overtaken by a quick one', async () => {
  const things = openThings();
  phone.faults.writeDelayMs = 500;
  void things.update(() => [{ n: 1 }]);
  await time.pass(0);
  phone.faults.writeDelayMs = 0;
  void things.update(() => [{ n: 2 }]);
  await time.pass(1000);
  expect(await openThings().read()).toEqual([{ n: 2 }]);
});

test('a migration that fails halfway leaves the original bytes', async () => {
  const text = '{"version":1,"count":2}\n{"old":[5]}\n{"old":null}';
  phone.disk.set(KEY, text);
  expect(await openThings([({ old: [n] }) => ({ n })]).read()).toEqual([{ n: 5 }]);
  expect([phone.disk.get(KEY), ...setAside()]).toEqual(['{"version":2,"count":1}\n{"n":5}', text]);
});
