import type { LinkTransport } from '@/runtime/ports';
import { createLinkListeners } from '@/services/link/linkListeners';

import type { Host } from './host';

const phoneOnly = (): void => undefined;

export function createTransport(host: Host): LinkTransport {
  const { setReach, deliver, ...listening } = createLinkListeners();
  const waiting: string[] = [];
  let isActivated = false;

  // WatchConnectivity takes no transfer before it is activated, and the core queues its results at launch.
  function handOver(): void {
    if (isActivated) waiting.splice(0).forEach((text) => host.tell({ kind: 'queue', text }));
  }

  host.on('message', ({ text }) => deliver(text));
  host.on('link', (link) => {
    isActivated = link.isActivated;
    handOver();
    setReach(isActivated && link.isReachable ? 'reachable' : 'outOfReach');
  });

  return {
    ...listening,
    send(text) {
      if (listening.reach() === 'reachable') host.tell({ kind: 'send', text });
    },
    queue(text) {
      waiting.push(text);
      handOver();
    },
    wake: phoneOnly,
    publish: phoneOnly,
  };
}
