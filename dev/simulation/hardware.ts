import type { Device, Vibration } from '@/domain/device';
import type { Ports, Timer } from '@/runtime/ports';
import { createSignal, type Signal } from '@/runtime/signal';
import type { HealthStore } from '@/services/health/healthStore';

import type { HealthStandIn } from '../standIns/health';
import type { LinkStandIn } from '../standIns/link';

/** Thursday 7 January 2027, noon in UTC. */
export const START_WALL_MS = Date.UTC(2027, 0, 7, 12);

type Happening =
  | { type: 'stored'; key: string; text: string }
  | { type: 'sent' | 'received'; text: string }
  | { type: 'killed' };

type Faults = {
  wallOffsetMs: number;
  utcOffsetMinutes: (wallMs: number) => number;
  lateMs: () => number;
  writeDelayMs: number;
  failsWrite: (key: string) => boolean;
  failsRead: (key: string) => boolean;
  losesHealthReply: boolean;
  /** Counts down before and after each save, send and health write. The app is killed when it reaches 0. */
  fuse: number;
};

/** A phone or a watch: what stays when its app is killed. */
export type Hardware = {
  disk: Map<string, string>;
  vibrations: Vibration[];
  faults: Faults;
  wallMs: () => number;
  isAlive: () => boolean;
  isFrozen: () => boolean;
  /** Ports for a new life of the app. Those of an earlier life do nothing any more. */
  boot: () => Ports & { health: HealthStore };
  kill: () => void;
  freeze: (ms: number, monotonicClock: 'runs' | 'stops') => void;
  on: Signal<Happening>['on'];
};

type Surroundings = { time: Timer; link: LinkStandIn; health: HealthStandIn };

const NO_FAULTS: Faults = {
  wallOffsetMs: 0,
  utcOffsetMinutes: () => 0,
  lateMs: () => 0,
  writeDelayMs: 0,
  failsWrite: () => false,
  failsRead: () => false,
  losesHealthReply: false,
  fuse: Infinity,
};

export function createHardware(device: Device, { time, link, health }: Surroundings): Hardware {
  const disk = new Map<string, string>();
  const vibrations: Vibration[] = [];
  const faults = { ...NO_FAULTS };
  const happenings = createSignal<Happening>();
  const wallMs = (): number => START_WALL_MS + time.now() + faults.wallOffsetMs;
  let life: object | null = null;
  let frozenUntilMs = 0;
  let sleptMs = 0;
  let idsMade = 0;

  function kill(): void {
    if (!life) return;
    life = null;
    frozenUntilMs = 0;
    faults.fuse = Infinity;
    link.disconnect(device);
    happenings.emit({ type: 'killed' });
  }

  function boot(): Ports & { health: HealthStore } {
    kill();
    const thisLife = (life = {});
    const transport = link.connect(device);
    const store = health.connect(device);

    function whenAwake(callback: () => void): void {
      if (life !== thisLife) return;
      if (time.now() < frozenUntilMs) time.after(frozenUntilMs - time.now(), () => whenAwake(callback));
      else callback();
    }

    function survives(): boolean {
      if (life === thisLife && --faults.fuse <= 0) kill();
      return life === thisLife;
    }

    /** A killed app never hears how its last act went. */
    async function act(deed: () => void | Promise<void>): Promise<void> {
      if (survives()) await deed();
      if (!survives()) await new Promise(() => undefined);
    }

    async function write(key: string, text: string | null): Promise<void> {
      if (faults.writeDelayMs > 0)
        await new Promise<void>((done) => time.after(faults.writeDelayMs, () => whenAwake(done)));
      await act(() => {
        if (faults.failsWrite(key)) throw new Error('The disk is full');
        if (text === null) return void disk.delete(key);
        disk.set(key, text);
        happenings.emit({ type: 'stored', key, text });
      });
    }

    const sendBy = (channel: 'send' | 'queue' | 'publish') => (text: string) =>
      void act(() => {
        transport[channel](text);
        happenings.emit({ type: 'sent', text });
      });

    const timer: Timer = {
      now: () => time.now() - sleptMs,
      after(delayMs, callback) {
        let isCancelled = false;
        const cancel = time.after(delayMs + faults.lateMs(), () =>
          whenAwake(() => isCancelled || callback()),
        );
        return () => {
          isCancelled = true;
          cancel();
        };
      },
    };

    return {
      clock: {
        wallMs,
        utcOffsetMinutes: (at) => faults.utcOffsetMinutes(at),
        workout: timer,
        timeouts: timer,
      },
      storage: {
        async getItem(key) {
          if (faults.failsRead(key)) throw new Error('The disk cannot be read');
          return disk.get(key) ?? null;
        },
        setItem: write,
        removeItem: (key) => write(key, null),
        getAllKeys: async () => [...disk.keys()],
      },
      transport: {
        ...transport,
        send: sendBy('send'),
        queue: sendBy('queue'),
        publish: sendBy('publish'),
        onReach: (listener) => transport.onReach((reach) => whenAwake(() => listener(reach))),
        onMessage: (listener) =>
          transport.onMessage((text) =>
            whenAwake(() => {
              happenings.emit({ type: 'received', text });
              listener(text);
            }),
          ),
      },
      health: {
        ...store,
        async writeWorkout(entry) {
          await act(() => store.writeWorkout(entry));
          if (faults.losesHealthReply) throw new Error('The reply was lost');
        },
      },
      vibrate: (vibration) => void (life === thisLife && vibrations.push(vibration)),
      newId: () =>
        `0000000${device === 'phone' ? 1 : 2}-0000-4000-8000-${String(++idsMade).padStart(12, '0')}`,
    };
  }

  return {
    disk,
    vibrations,
    faults,
    wallMs,
    isAlive: () => life !== null,
    isFrozen: () => time.now() < frozenUntilMs,
    boot,
    kill,
    freeze(ms, monotonicClock) {
      frozenUntilMs = time.now() + ms;
      if (monotonicClock === 'stops') sleptMs += ms;
    },
    on: happenings.on,
  };
}
