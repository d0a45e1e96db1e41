import type { Presence, WearLink, WearLinkEvents } from '@/modules/wear-link/wearLink';

import { NativeEvents } from './nativeEvents';

type Route = 'bluetooth' | 'cloud' | 'none';

/** One device's wear-link module and listener service, which outlive launches of the app. */
export class WearDevice {
  hasApp = true;
  runsService = false;
  diskFull = false;
  onOpenUrl: (url: string) => void = () => undefined;
  /** Each message starts the app's process, which costs battery. */
  messagesReceived = 0;
  readonly outbox = new Map<string, string>();
  private readonly inbox = new Map<string, string>();
  private events = new NativeEvents<WearLinkEvents>();
  private onScreen = false;

  constructor(
    private readonly id: 'phone' | 'watch',
    private readonly network: WearNetwork,
  ) {}

  kill(): void {
    this.events = new NativeEvents();
  }

  launch(): WearLink {
    this.kill();
    const { events, other, network } = this;
    const call = <Result>(body: () => Result): Promise<Result> =>
      events === this.events ? Promise.resolve().then(body) : new Promise(() => undefined);

    return {
      isWatch: this.id === 'watch',
      addListener: events.addListener,
      setOnScreen: (onScreen) => {
        if (events === this.events) this.onScreen = onScreen;
      },
      getNodes: () =>
        call(() => {
          if (!network.paired) throw new Error('17: API: Wearable.API is not available on this device.');
          const known = other.hasApp || network.route !== 'none';
          return known ? [{ id: other.id, nearby: network.route === 'bluetooth', hasApp: other.hasApp }] : [];
        }),
      greet: () =>
        call(() => {
          this.handOverMail();
          this.tellPresence();
          other.tellPresence();
          other.handOverMail();
        }),
      send: (_nodeId, text) =>
        call(() => {
          this.transmit();
          if (other.presence === 'closed') other.tellPresence();
          else other.events.emit('onMessage', { text });
        }),
      post: (text, slot) =>
        call(() => {
          if (this.diskFull) throw new Error('Mail could not be saved');
          this.outbox.set(slot ?? text, text);
        }),
      takeMail: () =>
        call(() => {
          const texts = [...this.inbox.values()];
          this.inbox.clear();
          return texts;
        }),
      openUrl: (_nodeId, url) =>
        call(() => {
          this.transmit();
          other.onOpenUrl(url);
        }),
    };
  }

  noticeNodes(): void {
    if (this.network.route === 'bluetooth' && this.other.hasApp) this.handOverMail();
    this.events.emit('onNodesChanged', {});
  }

  private get other(): WearDevice {
    return this.id === 'phone' ? this.network.watch : this.network.phone;
  }

  private get presence(): Presence {
    if (!this.events.isHeard('onMessage')) return 'closed';
    return this.onScreen || this.runsService ? 'foreground' : 'background';
  }

  private transmit(): void {
    if (this.network.route === 'none') throw new Error('4000: TARGET_NODE_NOT_CONNECTED');
    if (this.network.route === 'cloud') this.network.relayed += 1;
    this.other.messagesReceived += 1;
  }

  private tellPresence(): void {
    this.transmit();
    this.other.events.emit('onPresence', { nodeId: this.id, presence: this.presence });
  }

  private handOverMail(): void {
    for (const [slot, text] of this.outbox) {
      this.transmit();
      if (this.other.diskFull) continue;
      this.other.inbox.set(slot, text);
      this.outbox.delete(slot);
      this.other.events.emit('onMail', {});
    }
  }
}

export class WearNetwork {
  paired = true;
  /** Assign it for a change that Google Play services does not report. */
  route: Route = 'bluetooth';
  /** Messages that passed through Google's servers. */
  relayed = 0;
  readonly phone: WearDevice = new WearDevice('phone', this);
  readonly watch: WearDevice = new WearDevice('watch', this);

  reroute(route: Route): void {
    this.route = route;
    this.phone.noticeNodes();
    this.watch.noticeNodes();
  }
}
