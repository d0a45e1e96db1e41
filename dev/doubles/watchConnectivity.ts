import type * as Library from 'react-native-watch-connectivity';

import { NativeEvents } from './nativeEvents';

type Payload = Library.WatchPayload;
type Fact = 'paired' | 'installed' | 'reachability';

/** react-native-watch-connectivity 2 on an iPhone, with the watch's end of the session. */
export class WatchConnectivityDouble {
  /** Until then every fact reads false, and the library reports nothing when it changes. */
  activated = true;
  onWatchReceives: (payload: Payload) => void = () => undefined;
  private readonly facts = { paired: true, installed: true, reachability: true };
  private readonly events = new NativeEvents<Record<string, unknown[]>>();
  private early: [string, unknown[]][] | null = [];
  private missedUserInfo: Payload[] = [];
  private transfers: Payload[] = [];
  private context: Payload[] = [];

  private readonly calls: Partial<typeof Library> = {
    getIsPaired: async () => this.is('paired'),
    getIsWatchAppInstalled: async () => this.is('installed'),
    getReachability: async () => this.is('reachability'),
    sendMessage: (payload, _onReply, onError) => {
      if (this.is('reachability')) this.onWatchReceives(payload);
      else onError?.(new Error('WatchConnectivity session on paired device is not reachable.'));
    },
    transferUserInfo: (payload) => {
      if (!this.activated) throw new Error('The session is not activated.');
      if (this.is('installed')) this.transfers.push(payload);
      this.handOver();
    },
    updateApplicationContext: (payload) => {
      if (this.is('installed')) this.context = [payload];
      this.handOver();
    },
  };

  readonly exports = {
    ...this.calls,
    watchEvents: {
      addListener: (name: string, listener: (...values: unknown[]) => void): (() => void) => {
        const { remove } = this.events.addListener(name, (values) => listener(...values));
        // Every early event is released at the first listener, so only those of its kind are sure to be heard.
        for (const [kind, values] of this.early ?? []) if (kind === name) this.events.emit(kind, values);
        this.early = null;
        if (name === 'user-info') this.events.emit(name, [this.missedUserInfo.splice(0)]);
        return remove;
      },
    },
  };

  set(fact: Fact, value: boolean): void {
    this.facts[fact] = value;
    this.dispatch(fact, [value]);
    this.handOver();
  }

  watchSends(payload: Payload, onReply: ((reply: Payload) => void) | null = null): void {
    if (this.is('reachability')) this.dispatch('message', [payload, onReply]);
  }

  watchTransfers(payload: Payload): void {
    if (this.events.isHeard('user-info')) this.events.emit('user-info', [[payload]]);
    else this.missedUserInfo.push(payload);
  }

  private is(fact: Fact): boolean {
    return this.activated && this.facts[fact];
  }

  private dispatch(name: string, values: unknown[]): void {
    if (this.early) this.early.push([name, values]);
    else this.events.emit(name, values);
  }

  private handOver(): void {
    if (!this.is('reachability')) return;
    for (const payload of [...this.transfers.splice(0), ...this.context.splice(0)])
      this.onWatchReceives(payload);
  }
}
