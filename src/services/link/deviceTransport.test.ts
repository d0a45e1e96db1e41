import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { AppleLinkDouble } from '../../../dev/doubles/appleLink';
import { HealthKitDouble } from '../../../dev/doubles/healthKit';
import { androidTransport, iosTransport } from '../../../dev/doubles/launch';
import { ReactNativeDouble } from '../../../dev/doubles/reactNative';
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
    session = new AppleLinkDouble();
    kit = new HealthKitDouble();
    onWatch = [];
    session.onWatchReceives = (text) => onWatch.push(text);
  });

  it('hears what the watch queued while the app was closed', async () => {
    session.watchTransfers('result');
    const phone = await iosTransport(session, kit);
    await pass();
    expect(heardBy(phone)).toEqual(['result']);
  });

  it('publishes once the session is active, and not again as the watch app comes and goes', async () => {
    const phone = await iosTransport(session, kit);
    phone.publish('course');
    await pass();
    session.change({ reachable: false });
    session.change({ reachable: true });
    await pass();
    expect(onWatch).toEqual(['course']);
  });

  it.each([
    ['the watch app is reinstalled', 'installed'],
    ['the user changes watches', 'activated'],
  ])('publishes again when %s', async (_case, fact) => {
    const phone = await iosTransport(session, kit);
    await pass();
    phone.publish('course');
    session.change({ [fact]: false });
    session.change({ [fact]: true });
    await pass();
    expect(onWatch).toEqual(['course', 'course']);
  });

  it('has no watch on an iPad', async () => {
    session.supported = false;
    const phone = await iosTransport(session, kit);
    await pass();
    expect(phone.reach()).toBe('unpaired');
  });

  it('stays asleep when the watch cannot be woken', async () => {
    session.change({ reachable: false });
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
