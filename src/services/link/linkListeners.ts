import type { Reach } from '@/domain/device';
import type { LinkTransport } from '@/runtime/ports';
import { createSignal } from '@/runtime/signal';

type LinkListeners = Pick<LinkTransport, 'reach' | 'onReach' | 'onMessage'> & {
  setReach: (reach: Reach) => void;
  deliver: (text: string) => void;
};

/** The listening half of a transport. */
export function createLinkListeners(): LinkListeners {
  const reaches = createSignal<Reach>();
  const messages = createSignal<string>();
  let early: string[] | null = [];
  let reach: Reach = 'outOfReach';

  return {
    reach: () => reach,
    onReach: reaches.on,
    onMessage(listener) {
      const unsubscribe = messages.on(listener);
      early?.forEach(messages.emit);
      early = null;
      return unsubscribe;
    },
    setReach(next) {
      if (next === reach) return;
      reach = next;
      reaches.emit(next);
    },
    deliver(text) {
      if (early) early.push(text);
      else messages.emit(text);
    },
  };
}
