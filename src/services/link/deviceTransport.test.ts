import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { HealthKitDouble } from '../../../dev/doubles/healthKit';
import { androidTransport, iosTransport } from '../../../dev/doubles/launch';
import { ReactNativeDouble } from '../../../dev/doubles/reactNative';
import { WatchConnectivityDouble } from '../../../dev/doubles/watchConnectivity';
import { WearNetwork } from '../../../dev/doubles/wearLink';

const pass = (ms = 10) => vi.advanceTimersByTimeAsync(ms);

function heardBy(transport) {
  const texts = [];
  transport.onMessage((text) => texts.push(text));
  return texts;
}

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

describe('iPhone', () => {
  let session, kit, onWatch;
  beforeEach(() => {
    session = new WatchConnectivityDouble();
    kit = new HealthKitDouble();
    onWatch = [];
    session.onWatchReceives = (payload) => onWatch.push(payload);
  });

  it('wraps all three kinds as { text }', async () => {
    const phone = await iosTransport(session, kit);
    await pass();
    phone.send('1');
    phone.queue('2');
    phone.publish('3');
    expect(onWatch).toEqual([{ text: '1' }, { text: '2' }, { text: '3' }]);
  });

  it('hears what the watch sent before JavaScript started', async () => {
    session.watchSends({ text: 'live' });
    session.watchTransfers({ text: 'queued' });
    const phone = await iosTransport(session, kit);
    await pass();
    expect(heardBy(phone)).toEqual(['live', 'queued']);
  });

  it('replies when the watch asks for it, and drops a payload of another shape', async () => {
    const heard = heardBy(await iosTransport(session, kit));
    const onReply = vi.fn();
    session.watchSends({ text: 7 }, onReply);
    session.watchTransfers({ other: 'x' });
    await pass();
    expect(onReply).toHaveBeenCalledExactlyOnceWith({});
    expect(heard).toEqual([]);
  });

  it('publishes once a session that was slow to start is active', async () => {
    session.activated = false;
    const phone = await iosTransport(session, kit);
    phone.publish('course');
    phone.queue('resent later');
    await pass();
    session.activated = true;
    await pass(20_000);
    expect(phone.reach()).toBe('reachable');
    expect(onWatch).toEqual([{ text: 'course' }]);
  });

  it('stays asleep when the watch cannot be woken', async () => {
    session.set('reachability', false);
    kit.exports.startWatchApp = () => Promise.reject(new Error('Unable to launch watch app'));
    const phone = await iosTransport(session, kit);
    phone.wake();
    await pass();
    expect(phone.reach()).toBe('asleep');
  });
});

describe('Android and Wear OS', () => {
  let network, phoneSystem, watchSystem, phone, watch;
  beforeEach(async () => {
    network = new WearNetwork();
    [phoneSystem, watchSystem] = [new ReactNativeDouble(), new ReactNativeDouble()];
    phone = await androidTransport(network.phone, phoneSystem);
    watch = await androidTransport(network.watch, watchSystem);
    await pass();
  });

  it('counts a swiped-away watch app as asleep, and opens it by its link', async () => {
    watchSystem.become('background');
    await pass();
    expect(phone.reach()).toBe('asleep');
    network.watch.onOpenUrl = (url) => url.startsWith('onemat://') && watchSystem.become('active');
    phone.wake();
    await pass();
    expect(phone.reach()).toBe('reachable');
  });

  it('keeps both in reach during a workout with the wrist down and the phone locked', async () => {
    network.watch.runsService = true;
    watchSystem.become('background');
    phoneSystem.become('background');
    await pass(20_000);
    expect([phone.reach(), watch.reach()]).toEqual(['reachable', 'reachable']);
  });

  it('notices within 5 s that the watch app was killed, then leaves it alone', async () => {
    network.watch.kill();
    await pass(5000);
    expect(phone.reach()).toBe('asleep');
    network.watch.messagesReceived = 0;
    phone.send('step');
    await pass(60_000);
    expect(network.watch.messagesReceived).toBe(0);
  });

  it('shows a closed phone app as out of reach, and never opens it', async () => {
    network.phone.onOpenUrl = vi.fn();
    network.phone.kill();
    await pass(5000);
    watch.wake();
    await pass();
    expect(watch.reach()).toBe('outOfReach');
    expect(network.phone.onOpenUrl).not.toHaveBeenCalled();
    await androidTransport(network.phone);
    await pass();
    expect(watch.reach()).toBe('reachable');
  });

  it("sends nothing through Google's servers", async () => {
    network.reroute('cloud');
    await pass();
    watch.send('live');
    watch.queue('result');
    phone.publish('course');
    phone.wake();
    await pass(20_000);
    expect([phone.reach(), network.relayed]).toEqual(['outOfReach', 0]);
  });

  it('learns of a lost link from a send that fails', async () => {
    network.route = 'none';
    watch.send('live');
    await pass();
    expect(watch.reach()).toBe('outOfReach');
  });

  it('moves mail both ways while both apps are closed', async () => {
    network.reroute('none');
    watch.queue('result');
    watch.queue('result');
    phone.publish('course');
    await pass();
    network.phone.kill();
    network.watch.kill();
    network.reroute('bluetooth');
    network.reroute('none');
    const onPhone = heardBy(await androidTransport(network.phone));
    const onWatch = heardBy(await androidTransport(network.watch));
    await pass();
    expect([onPhone, onWatch]).toEqual([['result'], ['course']]);
  });

  it('keeps mail until the other device can save it', async () => {
    const heard = heardBy(phone);
    network.phone.diskFull = true;
    phone.publish('lost without a throw');
    watch.queue('result');
    await pass();
    expect(heard).toEqual([]);
    network.phone.diskFull = false;
    await pass(5000);
    expect([heard, network.watch.outbox.size]).toEqual([['result'], 0]);
  });
});
