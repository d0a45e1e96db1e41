import type { AppleLink, AppleLinkEvents, SessionState } from '@/modules/apple-link/appleLink';

import { NativeEvents } from './nativeEvents';

/** The apple-link module over a WatchConnectivity session, with the watch's end of it. */
export class AppleLinkDouble {
  supported = true;
  onWatchReceives: (text: string) => void = () => undefined;
  private state: SessionState = { activated: false, paired: true, installed: true, reachable: true };
  private readonly events = new NativeEvents<AppleLinkEvents>();
  private readonly toPhone: string[] = [];
  private readonly toWatch: string[] = [];
  private context: string[] = [];

  readonly module: AppleLink = {
    addListener: this.events.addListener,
    activate: async () => {
      if (!this.supported) throw new Error('This device cannot pair with a watch');
      setTimeout(() => this.change({ activated: true }), 5);
    },
    send: async (text) => {
      this.demandSession();
      if (this.isLive) this.onWatchReceives(text);
    },
    transferUserInfo: async (text) => {
      this.demandSession();
      if (this.state.installed) this.toWatch.push(text);
      this.handOver();
    },
    updateContext: async (text) => {
      this.demandSession();
      if (!this.state.installed) throw new Error('Watch app is not installed.');
      this.context = [text];
      this.handOver();
    },
  };

  change(changes: Partial<SessionState>): void {
    this.state = { ...this.state, ...changes };
    this.events.emit('onState', this.state);
    this.handOver();
  }

  watchSends(text: string): void {
    if (this.isLive) this.events.emit('onMessage', { text });
  }

  watchTransfers(text: string): void {
    this.toPhone.push(text);
    this.handOver();
  }

  private get isLive(): boolean {
    return Object.values(this.state).every(Boolean);
  }

  private demandSession(): void {
    if (!this.state.activated) throw new Error('The watch session is not active');
  }

  private handOver(): void {
    if (!this.isLive) return;
    for (const text of [...this.toWatch.splice(0), ...this.context.splice(0)]) this.onWatchReceives(text);
    for (const text of this.toPhone.splice(0)) this.watchSends(text);
  }
}
