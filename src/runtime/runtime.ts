import { DAY_MS, dayAt } from '@/domain/day';
import type { Device } from '@/domain/device';
import type { MonthDigest } from '@/domain/progress';
import { decide, nextTicks } from '@/domain/workout/decide';
import { type Command, type CopyMessage, initialState, type Input, type Now } from '@/domain/workout/state';
import { monthOf } from '@/storage/history';
import { createInOrder } from '@/storage/inOrder';
import { createShelf, type Shelf } from '@/storage/shelf';
import { createWorkoutStore } from '@/storage/workoutStore';

import { createEffectRunner } from './effects';
import { createHealthWriter, type HealthWriter } from './healthWriter';
import type { Clock, Ports } from './ports';
import { createSaver, type Save, STORAGE_RETRY_MS } from './saving';
import { createSignal, type Signal } from './signal';
import { createSnapshotter, type Snapshot } from './snapshot';
import { createAlarm } from './timing';
import { createTroubles, type Trouble } from './troubles';
import { createWatchLink, type WatchLink } from './watchLink';

/** At launch the phone reads the months that touch this span. Older ones are read when they are needed. */
const RECENT_MS = 7 * DAY_MS;

export type Runtime = {
  /** Reads what is stored and joins the link. Never rejects. */
  start: () => Promise<void>;
  act: (command: Command) => void;
  snapshot: () => Snapshot;
  onSnapshot: Signal<Snapshot>['on'];
  /** The workout on screen has closed. Given its id, before the snapshot that no longer shows it. */
  onClosed: Signal<string>['on'];
  /** Reads the older months that `isWanted` picks. */
  loadMonths: (isWanted: (digest: MonthDigest) => boolean) => Promise<void>;
  reportTrouble: (trouble: Trouble) => void;
  dismissTrouble: (trouble: Trouble) => void;
  health: Omit<HealthWriter, 'write'>;
  link: WatchLink;
  shelf: Shelf;
  save: Save;
};

function readClocks(clock: Clock): Now {
  const wallMs = Math.round(clock.wallMs());
  return {
    wallMs,
    day: dayAt(wallMs, clock.utcOffsetMinutes(wallMs)),
    workoutMs: Math.round(clock.workout.now()),
    timeoutsMs: Math.round(clock.timeouts.now()),
  };
}

/** Feeds the rules their inputs and has their effects carried out. Phone and watch run the same one. */
export function createRuntime(device: Device, ports: Ports): Runtime {
  const { clock, transport, storage, newId } = ports;
  const troubles = createTroubles(publish);
  const shelf = createShelf({ storage, newId, onDamage: () => troubles.set('dataSetAside', true) });
  const store = createWorkoutStore(shelf);
  const link = createWatchLink(transport);
  const health = createHealthWriter(ports, dispatch);
  const save = createSaver(clock.timeouts, (failing) => troubles.set('saveFailing', failing));
  const carryOut = createEffectRunner({ ports, store, link, health, save });
  const setWorkoutTick = createAlarm(clock.workout, () => dispatch({ type: 'tick' }));
  const setTimeoutsTick = createAlarm(clock.timeouts, () => dispatch({ type: 'tick' }));
  const takeSnapshot = createSnapshotter();
  const snapshots = createSignal<Snapshot>();
  const closings = createSignal<string>();
  const reading = createInOrder();
  const readMonths = new Set<string>();

  let state = initialState(device, readClocks(clock));
  let digests: readonly MonthDigest[] = [];
  let snapshot = takeSnapshot(state, { digests, troubles: troubles.shown() });

  function publish(): void {
    const before = snapshot;
    snapshot = takeSnapshot(state, { digests, troubles: troubles.shown() });
    if (snapshot === before) return;
    if (before.workout && !state.open[before.workout.id]) closings.emit(before.workout.id);
    snapshots.emit(snapshot);
  }

  function dispatch(input: Input): void {
    const decision = decide(state, input, readClocks(clock));
    state = decision.state;
    carryOut(decision.effects);
    const ticks = nextTicks(state);
    setWorkoutTick(ticks.workoutMs);
    setTimeoutsTick(ticks.timeoutsMs);
    publish();
    if (input.type === 'healthAccess' && input.access === 'granted')
      void loadMonths((month) => month.owesHealth);
  }

  async function loadMonth(month: string): Promise<void> {
    const records = await store.readMonth(month);
    readMonths.add(month);
    digests = digests.filter((digest) => digest.month !== month);
    dispatch({ type: 'loaded', records });
  }

  function loadMonths(isWanted: (digest: MonthDigest) => boolean): Promise<void> {
    return reading(async () => {
      for (const { month } of digests.filter(isWanted)) await loadMonth(month);
    }).catch(() => troubles.set('readFailed', true));
  }

  async function loadRecent(): Promise<boolean> {
    const loaded = await store.load(device === 'phone' ? monthOf(clock.wallMs() - RECENT_MS) : '');
    digests = loaded.digests.filter(({ month }) => !readMonths.has(month));
    dispatch({ type: 'loaded', records: loaded.records });
    if (loaded.complete) troubles.set('readFailed', false);
    else clock.timeouts.after(STORAGE_RETRY_MS, () => void reading(loadRecent));
    return loaded.complete;
  }

  // A copy is merged only with what is stored for it in hand. If that cannot be read, the sender will resend.
  function receive(message: CopyMessage): void {
    reading(async () => {
      const month = monthOf(message.copy.startedAt);
      if (!readMonths.has(month)) await loadMonth(month);
    }).then(
      () => dispatch({ type: 'received', message }),
      () => undefined,
    );
  }

  async function start(): Promise<void> {
    troubles.set('readFailed', !(await reading(loadRecent)));
    link.onSessionChanged(receive);
    link.onSessionFinished(receive);
    link.onHeartRate((bpm) => dispatch({ type: 'heartRate', bpm }));
    link.onNewerVersion(() => troubles.set('updateNeeded', true));
    link.connect();
    transport.onReach((reach) => dispatch({ type: 'reach', reach }));
    dispatch({ type: 'reach', reach: transport.reach() });
    void health.refreshAccess();
  }

  return {
    start,
    act: dispatch,
    snapshot: () => snapshot,
    // A listener may act in turn, so each is handed the newest snapshot and never one that was overtaken.
    onSnapshot: (listener) => snapshots.on(() => listener(snapshot)),
    onClosed: closings.on,
    loadMonths,
    reportTrouble: (trouble) => troubles.set(trouble, true),
    dismissTrouble: troubles.dismiss,
    health,
    link,
    shelf,
    save,
  };
}
