import { AppState } from 'react-native';

import type { Reach } from '@/domain/device';
import { wearLink, type Presence, type WearNode } from '@/modules/wear-link/wearLink';
import type { LinkTransport } from '@/runtime/ports';

import { createLinkListeners } from './linkListeners';

const WATCH_APP_URL = 'onemat://watch';
const CHECK_EVERY_MS = 5000;
const PUBLISHED_SLOT = 'published';

/** A watch app in the background can neither show a workout nor keep one running, so it needs waking. */
function isReady(presence: Presence | undefined): boolean {
  return presence === 'foreground' || (wearLink.isWatch && presence === 'background');
}

/** Serves the Android phone and the Wear OS watch alike. */
export function createDeviceTransport(): LinkTransport {
  const { setReach, deliver, ...listening } = createLinkListeners();
  /** What each node has said since it came near. */
  const presence = new Map<string, Presence>();
  let nodes: WearNode[] = [];

  // Nearby only: Google's servers relay what is sent to any other node.
  const peers = (): string[] => nodes.filter((node) => node.nearby && node.hasApp).map(({ id }) => id);
  const peer = (): string | undefined => peers().find((id) => isReady(presence.get(id))) ?? peers()[0];

  function readReach(): Reach {
    const id = peer();
    if (id && isReady(presence.get(id))) return 'reachable';
    if (id) return wearLink.isWatch ? 'outOfReach' : 'asleep';
    if (nodes.length === 0) return 'unpaired';
    return nodes.some((node) => node.hasApp) ? 'outOfReach' : 'notInstalled';
  }

  async function readNodes(): Promise<void> {
    nodes = await wearLink.getNodes().catch(() => []);
    for (const id of presence.keys()) if (!peers().includes(id)) presence.delete(id);
    setReach(readReach());
  }

  function greet(id: string): void {
    wearLink.greet(id).catch(readNodes);
  }

  async function check(): Promise<void> {
    wearLink.setOnScreen(AppState.currentState === 'active');
    await readNodes();
    // A killed app says nothing, so a ready one is asked again. Any other greets when it opens.
    peers()
      .filter((id) => !presence.has(id) || isReady(presence.get(id)))
      .forEach(greet);
  }

  function post(text: string, slot: string | null): void {
    wearLink.post(text, slot).then(() => peers().forEach(greet), readNodes);
  }

  function collectMail(): void {
    wearLink.takeMail().then((texts) => texts.forEach(deliver), readNodes);
  }

  wearLink.addListener('onPresence', (event) => {
    presence.set(event.nodeId, event.presence);
    void readNodes();
  });
  wearLink.addListener('onNodesChanged', check);
  wearLink.addListener('onMail', collectMail);
  wearLink.addListener('onMessage', ({ text }) => deliver(text));
  AppState.addEventListener('change', check);
  // Google Play services does not report every change of the link.
  setInterval(check, CHECK_EVERY_MS);
  collectMail();
  void check();

  return {
    ...listening,
    wake() {
      const id = peer();
      if (id && !wearLink.isWatch) wearLink.openUrl(id, WATCH_APP_URL).catch(readNodes);
    },
    send(text) {
      const id = peer();
      if (id && isReady(presence.get(id))) wearLink.send(id, text).catch(readNodes);
    },
    queue: (text) => post(text, null),
    publish: (text) => post(text, PUBLISHED_SLOT),
  };
}
