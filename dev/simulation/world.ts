import { FREE_COURSE } from '@/data/courses';
import type { Course } from '@/domain/course';
import type { Device } from '@/domain/device';
import { type Place, totalSeconds } from '@/domain/steps';
import type { Command, TapKind } from '@/domain/workout/state';
import { createRuntime, type Runtime } from '@/runtime/runtime';
import { createSignal, type Signal } from '@/runtime/signal';
import type { Snapshot } from '@/runtime/snapshot';

import { createHealthStandIn, type HealthStandIn } from '../standIns/health';
import { createLinkStandIn, type LinkStandIn } from '../standIns/link';

import { createHardware, type Hardware } from './hardware';
import { createVirtualTime, type VirtualTime } from './virtualTime';

/** 90 s, with rests and a sided move. */
export const SHORT_COURSE: Course = {
  ...FREE_COURSE,
  durationSec: 90,
  steps: [
    { kind: 'rest', moveId: 'squat', seconds: 5 },
    { kind: 'work', moveId: 'squat', seconds: 20 },
    { kind: 'rest', moveId: 'clamshell', side: 'left', seconds: 5 },
    { kind: 'work', moveId: 'clamshell', side: 'left', seconds: 15 },
    { kind: 'rest', moveId: 'clamshell', side: 'right', seconds: 5 },
    { kind: 'work', moveId: 'clamshell', side: 'right', seconds: 15 },
    { kind: 'rest', moveId: 'crunch', seconds: 5 },
    { kind: 'work', moveId: 'crunch', seconds: 20 },
  ],
};

/** A device with the shipped runtime on it, and a user's fingers. */
type Gadget = Hardware & {
  /** Starts the app, killing it first if it runs. `launch` also waits until it is up. */
  wake: () => void;
  launch: () => Promise<void>;
  runtime: () => Runtime;
  screen: () => Snapshot;
  onScreen: Signal<Snapshot>['on'];
  onCommand: Signal<Command>['on'];
  act: (command: Command) => Promise<void>;
  start: (on?: Device, course?: Course) => Promise<void>;
  tap: (kind: TapKind) => Promise<void>;
  moveTo: (device: Device) => Promise<void>;
};

export type World = Record<Device, Gadget> & {
  time: VirtualTime;
  link: LinkStandIn;
  health: HealthStandIn;
  seconds: (count: number) => Promise<void>;
};

/** How far into the course a position is. */
export function msInto({ steps, stepIndex, stepMs }: Place): number {
  return totalSeconds(steps.slice(0, stepIndex)) * 1000 + stepMs;
}

function createGadget(device: Device, surroundings: Pick<World, 'time' | 'link' | 'health'>): Gadget {
  const hardware = createHardware(device, surroundings);
  const screens = createSignal<Snapshot>();
  const commands = createSignal<Command>();
  let app: { runtime: Runtime; newId: () => string };

  function wake(): void {
    const ports = hardware.boot();
    const runtime = createRuntime(device, ports);
    app = { runtime, newId: ports.newId };
    runtime.onSnapshot((snapshot) => hardware.isAlive() && app.runtime === runtime && screens.emit(snapshot));
    void runtime.start();
  }

  function act(command: Command): Promise<void> {
    commands.emit(command);
    app.runtime.act(command);
    return surroundings.time.pass(0);
  }

  const shownId = (): string => app.runtime.snapshot().workout?.id ?? '';
  return {
    ...hardware,
    wake,
    launch() {
      wake();
      return surroundings.time.pass(0);
    },
    runtime: () => app.runtime,
    screen: () => app.runtime.snapshot(),
    onScreen: screens.on,
    onCommand: commands.on,
    act,
    start: (on = device, course = SHORT_COURSE) => act({ type: 'start', id: app.newId(), course, on }),
    tap: (kind) => act({ type: 'tap', id: shownId(), kind }),
    moveTo: (to) => act({ type: 'move', id: shownId(), to }),
  };
}

/** A phone and a watch in virtual time, with access to Health. Neither app is launched yet. */
export function createWorld(): World {
  const time = createVirtualTime();
  const health = createHealthStandIn({ entries: [], askedBy: ['phone', 'watch'] });
  const surroundings = { time, health, link: createLinkStandIn(time) };
  return {
    ...surroundings,
    phone: createGadget('phone', surroundings),
    watch: createGadget('watch', surroundings),
    seconds: (count) => time.pass(Math.round(count * 1000)),
  };
}

export async function launchWorld(): Promise<World> {
  const world = createWorld();
  await world.phone.launch();
  await world.watch.launch();
  return world;
}
