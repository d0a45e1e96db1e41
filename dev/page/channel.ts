import type { ChannelOptions } from 'birpc';

/** Calls between two windows. They never time out, so that a hanging store really hangs. */
export function channelTo(other: Window, origin: string): ChannelOptions & { timeout: number } {
  return {
    timeout: -1,
    post: (call) => other.postMessage({ onemat: call }, origin),
    on: (receive) =>
      window.addEventListener('message', (event: MessageEvent<{ onemat?: unknown } | null>) => {
        if (event.source === other && event.data?.onemat) receive(event.data.onemat);
      }),
  };
}
