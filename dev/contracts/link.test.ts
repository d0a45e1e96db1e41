import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { DEVICE_LINK_RIGS, LINK_RIGS } from './linkRigs';

const settle = () => vi.advanceTimersByTimeAsync(3000);

function heardBy(transport) {
  const texts = [];
  transport.onMessage((text) => texts.push(text));
  return texts;
}

describe.each(Object.entries(LINK_RIGS))('the link on %s', (name, setUp) => {
  // The stand-in's watch is always paired and has the app.
  const absent = name in DEVICE_LINK_RIGS ? ['unpaired', 'notInstalled'] : [];
  let phone, watch, become;

  beforeEach(async () => {
    vi.useFakeTimers();
    const rig = await setUp();
    ({ phone, watch } = rig);
    become = async (reach) => {
      rig.become(reach);
      await settle();
    };
    await settle();
  });
  afterEach(() => vi.useRealTimers());

  it('carries any text both ways, in order', async () => {
    const texts = ['{"id":null}', 'ゼロから再開 从零开始 💪', 'x'.repeat(20_000)];
    const [onPhone, onWatch] = [heardBy(phone), heardBy(watch)];
    texts.forEach((text) => phone.send(text));
    watch.send('answer');
    await settle();
    expect([onPhone, onWatch]).toEqual([['answer'], texts]);
  });

  it.each([...absent, 'asleep'])('reports a watch that is %s, once', async (reach) => {
    const reports = [];
    expect(phone.reach()).toBe('reachable');
    phone.onReach((next) => reports.push([next, phone.reach()]));
    await become(reach);
    await settle();
    expect(reports).toEqual([[reach, reach]]);
  });

  it('wakes a sleeping watch app', async () => {
    await become('asleep');
    phone.wake();
    await settle();
    expect(phone.reach()).toBe('reachable');
  });

  it.each([...absent, 'outOfReach'])('neither throws nor reaches a watch that is %s', async (reach) => {
    const onWatch = heardBy(watch);
    await become(reach);
    phone.wake();
    phone.send('live');
    phone.queue('queued');
    phone.publish('published');
    await settle();
    expect(phone.reach()).not.toBe('reachable');
    expect(onWatch).toEqual([]);
  });

  it('apart, loses live messages, keeps queued ones, and keeps the newest published one', async () => {
    const [onPhone, onWatch] = [heardBy(phone), heardBy(watch)];
    await become('outOfReach');
    phone.send('tap');
    watch.send('tick');
    watch.queue('first result');
    watch.queue('second result');
    phone.publish('old course');
    phone.publish('new course');
    await settle();
    expect([onPhone, onWatch]).toEqual([[], []]);

    await become('reachable');
    await become('outOfReach');
    await become('reachable');
    expect([onPhone.sort(), onWatch]).toEqual([['first result', 'second result'], ['new course']]);
  });

  it('hands what came early to the first listener, and nothing to one that has left', async () => {
    watch.queue('early');
    await settle();
    const first = vi.fn();
    const leave = phone.onMessage(first);
    await settle();
    const second = heardBy(phone);
    leave();
    watch.send('late');
    await settle();
    expect([first.mock.calls, second]).toEqual([[['early']], ['late']]);
  });
});
