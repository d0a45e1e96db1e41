import { startWatchApp, WorkoutActivityType } from '@kingstinct/react-native-healthkit';
import {
  getIsPaired,
  getIsWatchAppInstalled,
  getReachability,
  sendMessage,
  transferUserInfo,
  updateApplicationContext,
  watchEvents,
  type WatchPayload,
} from 'react-native-watch-connectivity';

import type { Reach } from '@/domain/device';
import type { LinkTransport } from '@/runtime/ports';

import { keepChecking } from './keepChecking';
import { createLinkListeners } from './linkListeners';

async function readReach(): Promise<Reach> {
  const [paired, installed, reachable] = await Promise.all([
    getIsPaired(),
    getIsWatchAppInstalled(),
    getReachability(),
  ]);
  if (!paired) return 'unpaired';
  if (!installed) return 'notInstalled';
  // iOS does not tell a closed watch app from a watch that is away. Only waking it shows which.
  return reachable ? 'reachable' : 'asleep';
}

export function createDeviceTransport(): LinkTransport {
  const { setReach, deliver, ...listening } = createLinkListeners();
  // The session refuses everything until it is active and the watch has the app.
  let hasApp = false;
  let published: string | null = null;

  function receive({ text }: WatchPayload): void {
    if (typeof text === 'string') deliver(text);
  }

  function sendPublished(): void {
    if (hasApp && published !== null) updateApplicationContext({ text: published });
  }

  async function check(): Promise<void> {
    const reach = await readReach();
    const hadApp = hasApp;
    hasApp = reach === 'asleep' || reach === 'reachable';
    if (!hadApp) sendPublished();
    setReach(reach);
  }

  // First, because the library releases all its early events when any listener is added.
  watchEvents.addListener('message', (payload, reply) => {
    reply?.({});
    receive(payload);
  });
  watchEvents.addListener('user-info', (payloads) => payloads.forEach(receive));
  watchEvents.addListener('reachability', check);
  watchEvents.addListener('paired', check);
  watchEvents.addListener('installed', check);
  keepChecking(check);

  return {
    ...listening,
    wake() {
      startWatchApp({ activityType: WorkoutActivityType.functionalStrengthTraining }).catch(check);
    },
    send: (text) => sendMessage({ text }, undefined, check),
    queue(text) {
      if (hasApp) transferUserInfo({ text });
    },
    publish(text) {
      published = text;
      sendPublished();
    },
  };
}
