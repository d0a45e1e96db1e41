import { startWatchApp, WorkoutActivityType } from '@kingstinct/react-native-healthkit';

import type { Reach } from '@/domain/device';
import { appleLink, type SessionState } from '@/modules/apple-link/appleLink';
import type { LinkTransport } from '@/runtime/ports';

import { createLinkListeners } from './linkListeners';

function reachOf({ activated, paired, installed, reachable }: SessionState): Reach {
  if (!activated) return 'outOfReach';
  if (!paired) return 'unpaired';
  if (!installed) return 'notInstalled';
  // iOS does not tell a closed watch app from a watch that is away. Only waking it shows which.
  return reachable ? 'reachable' : 'asleep';
}

const hasApp = (reach: Reach): boolean => reach === 'asleep' || reach === 'reachable';

/** The runtime resends or times out, so a failure needs no answer here. */
function mayFail(call: Promise<unknown>): void {
  call.catch(() => undefined);
}

export function createDeviceTransport(): LinkTransport {
  const { setReach, deliver, ...listening } = createLinkListeners();
  let published: string | null = null;

  function publish(text: string): void {
    published = text;
    mayFail(appleLink.updateContext(text));
  }

  appleLink.addListener('onMessage', ({ text }) => deliver(text));
  appleLink.addListener('onState', (state) => {
    const reach = reachOf(state);
    // A context is refused until there is a watch with the app, and does not pass to the next watch.
    if (published !== null && hasApp(reach) && !hasApp(listening.reach())) publish(published);
    setReach(reach);
  });
  appleLink.activate().catch(() => setReach('unpaired'));

  return {
    ...listening,
    wake: () => mayFail(startWatchApp({ activityType: WorkoutActivityType.functionalStrengthTraining })),
    send: (text) => mayFail(appleLink.send(text)),
    queue: (text) => mayFail(appleLink.transferUserInfo(text)),
    publish,
  };
}
