import type { Reach } from '@/domain/device';
import type { LinkTransport } from '@/runtime/ports';

type LinkListeners = Pick<LinkTransport, 'reach' | 'onReach' | 'onMessage'> & {
  setReach: (reach: Reach) => void;
  deliver: (text: string) => void;
};

/** The listening half of a transport. */
export function createLinkListeners(): LinkListeners {
  const reachListeners = new Set<(reach: Reach) => void>();
  const messageListeners = new Set<(text: string) => void>();
  const unheard: string[] = [];
  let reach: Reach = 'outOfReach';

  return {
    reach: () => reach,
    onReach(listener) {
      reachListeners.add(listener);
      return () => reachListeners.delete(listener);
    },
    onMessage(listener) {
      messageListeners.add(listener);
      unheard.splice(0).forEach((text) => listener(text));
      return () => messageListeners.delete(listener);
    },
    setReach(next) {
      if (next === reach) return;
      reach = next;
      reachListeners.forEach((listener) => listener(next));
    },
    deliver(text) {
      if (messageListeners.size === 0) unheard.push(text);
      messageListeners.forEach((listener) => listener(text));
    },
  };
}
