import { type Device, DEVICES, type Reach } from '@/domain/device';
import type { LinkTransport, Timer } from '@/runtime/ports';
import { createSignal, type Signal } from '@/runtime/signal';

/** When each delivery of a live message happens: none if it is lost, two if it is doubled. */
export type Delays = () => number[];

export const STEADY: Delays = () => [0];

export function flaky(random: () => number, worstDelayMs: number): Delays {
  const delay = (): number => Math.floor(random() ** 3 * worstDelayMs);
  return () => {
    const fate = random();
    if (fate < 0.25) return [];
    return fate < 0.5 ? [delay(), delay()] : [delay()];
  };
}

export type LinkStandIn = {
  delays: Delays;
  setInRange: (inRange: boolean) => void;
  /** That device's app has launched. */
  connect: (device: Device) => LinkTransport;
  /** It has stopped. What it queued is still delivered. */
  disconnect: (device: Device) => void;
  onWake: Signal<void>['on'];
};

type App = { reaches: Signal<Reach>; messages: Signal<string>; isListening: boolean; toldReach: Reach };

const OTHER: Record<Device, Device> = { phone: 'watch', watch: 'phone' };

export function createLinkStandIn(timer: Timer): LinkStandIn {
  const apps: Partial<Record<Device, App>> = {};
  const queued: Record<Device, string[]> = { phone: [], watch: [] };
  const wakes = createSignal();
  let published: string | null = null;
  let inRange = true;

  function reachFrom(device: Device): Reach {
    if (!inRange) return 'outOfReach';
    if (apps[OTHER[device]]) return 'reachable';
    return device === 'phone' ? 'asleep' : 'outOfReach';
  }

  function settle(): void {
    for (const device of DEVICES) {
      const app = apps[device];
      if (app && app.toldReach !== reachFrom(device)) app.reaches.emit((app.toldReach = reachFrom(device)));
      if (!app?.isListening || !inRange) continue;
      const due = queued[device].splice(0);
      if (device === 'watch' && published !== null) due.push(published);
      if (device === 'watch') published = null;
      due.forEach(app.messages.emit);
    }
  }

  function deliver(to: Device, text: string): void {
    if (!inRange || !apps[to]) return;
    queued[to].push(text);
    settle();
  }

  function connect(device: Device): LinkTransport {
    const app: App = {
      reaches: createSignal(),
      messages: createSignal(),
      isListening: false,
      toldReach: reachFrom(device),
    };
    apps[device] = app;
    settle();
    return {
      reach: () => reachFrom(device),
      onReach: app.reaches.on,
      wake() {
        if (reachFrom(device) === 'asleep') wakes.emit();
      },
      send(text) {
        if (reachFrom(device) !== 'reachable') return;
        for (const delayMs of standIn.delays()) timer.after(delayMs, () => deliver(OTHER[device], text));
      },
      queue(text) {
        queued[OTHER[device]].push(text);
        timer.after(standIn.delays()[0] ?? 0, settle);
      },
      publish(text) {
        published = text;
        timer.after(0, settle);
      },
      onMessage(listener) {
        app.isListening = true;
        timer.after(0, settle);
        return app.messages.on(listener);
      },
    };
  }

  const standIn: LinkStandIn = {
    delays: STEADY,
    connect,
    disconnect(device) {
      delete apps[device];
      timer.after(0, settle);
    },
    setInRange(next) {
      inRange = next;
      settle();
    },
    onWake: wakes.on,
  };
  return standIn;
}
