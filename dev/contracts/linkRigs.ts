import type { Reach } from '@/domain/device';
import type { LinkTransport } from '@/runtime/ports';
import { createSignal } from '@/runtime/signal';

import { AppleLinkDouble } from '../doubles/appleLink';
import { HealthKitDouble } from '../doubles/healthKit';
import { androidTransport, iosTransport } from '../doubles/launch';
import { ReactNativeDouble } from '../doubles/reactNative';
import { WearNetwork } from '../doubles/wearLink';
import { createLinkStandIn } from '../standIns/link';

import { plainTimer } from './plainTimer';

type LinkRig = {
  phone: LinkTransport;
  watch: Pick<LinkTransport, 'send' | 'queue' | 'onMessage'>;
  /** Puts the watch in this state. It starts out reachable. */
  become: (reach: Reach) => void;
};

export const DEVICE_LINK_RIGS: Record<string, () => Promise<LinkRig>> = {
  async iPhone() {
    const session = new AppleLinkDouble();
    const kit = new HealthKitDouble();
    const onWatch = createSignal<string>();
    session.onWatchReceives = onWatch.emit;
    return {
      phone: await iosTransport(session, kit),
      watch: {
        send: (text) => session.watchSends(text),
        queue: (text) => session.watchTransfers(text),
        onMessage: onWatch.on,
      },
      become(reach) {
        const paired = reach !== 'unpaired';
        session.change({
          paired,
          installed: paired && reach !== 'notInstalled',
          reachable: reach === 'reachable',
        });
        kit.onStartWatchApp = () => reach === 'asleep' && session.change({ reachable: true });
      },
    };
  },

  async Android() {
    const network = new WearNetwork();
    const watchSystem = new ReactNativeDouble();
    network.watch.onOpenUrl = () => watchSystem.become('active');
    return {
      phone: await androidTransport(network.phone),
      watch: await androidTransport(network.watch, watchSystem),
      become(reach) {
        network.paired = reach !== 'unpaired';
        network.watch.hasApp = reach !== 'notInstalled';
        network.reroute(network.paired && reach !== 'outOfReach' ? 'bluetooth' : 'none');
        watchSystem.become(reach === 'asleep' ? 'background' : 'active');
        if (reach === 'notInstalled') network.watch.kill();
      },
    };
  },
};

export const LINK_RIGS: typeof DEVICE_LINK_RIGS = {
  ...DEVICE_LINK_RIGS,
  async 'the stand-in'() {
    const link = createLinkStandIn(plainTimer);
    link.onWake(() => link.connect('watch'));
    return {
      phone: link.connect('phone'),
      watch: link.connect('watch'),
      become(reach) {
        link.setInRange(reach !== 'outOfReach');
        if (reach === 'asleep') link.disconnect('watch');
      },
    };
  },
};
