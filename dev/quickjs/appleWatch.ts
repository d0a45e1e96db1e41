import { randomUUID } from 'node:crypto';

import * as v from 'valibot';

import type { HealthEntry } from '@/domain/health';
import type { Ports, Unsubscribe } from '@/runtime/ports';
import {
  CallSchema,
  type Haptic,
  type HostAnswer,
  type HostCall,
  type HostEvent,
  type HostInput,
  type HostRequest,
} from '@/watch/apple/protocol';
import type { WatchAction, WatchView } from '@/watch/watchView';

import type { World } from '../simulation/world';

import { type ScriptCall, startEngine } from './engine';
import { createWorkoutDaemon, type WorkoutDaemon } from './workoutDaemon';

/** Long enough for the app to lose its time if it lets go too soon. */
const ANSWER_MS = 10;
const ACTIVATION_MS = 200;
const WAKE_ALLOWANCE_MS = 2000;

type App = {
  ports: Ports;
  call: ScriptCall;
  isActivated: boolean;
  staysAwake: boolean;
  cancelAlarm?: Unsubscribe;
};

export type AppleWatch = {
  localeTag: string;
  allowsSensors: boolean;
  mishandles: Partial<Record<HostRequest['kind'], 'fails' | 'hangs'>>;
  view: WatchView | null;
  haptics: Haptic[];
  /** Every workout that HealthKit took, and how it was given. */
  saves: HostRequest[];
  daemon: WorkoutDaemon;
  /** Opens the app if it is closed. */
  raiseWrist: () => Promise<void>;
  lowerWrist: () => void;
  /** watchOS opens it again in the background, for the sake of its workout session. */
  crash: () => void;
  tap: (action: WatchAction) => Promise<void>;
};

/**
 * Plays watchOS and the Swift host for the real bundle, on the world's watch. It is harsher than watchOS, which
 * would only suspend an app that has no reason to be running: this kills it.
 */
export function wearAppleWatch({ time, link, health, watch: hardware }: World, bundle: string): AppleWatch {
  let app: App | null = null;
  let isInFront = false;
  let allowedUntilMs = 0;

  const running = (): App | null => (hardware.isAlive() ? app : null);
  const isGranted = (): boolean => health.mode !== 'denied' && health.records.askedBy.includes('watch');
  const daemon = createWorkoutDaemon(time, {
    mayStart: () => isGranted() && (isInFront || time.now() < allowedUntilMs),
    mayMeasure: () => watch.allowsSensors,
    wallMs: hardware.wallMs,
    report,
  });

  function killIfIdle(): void {
    if (!isInFront && !daemon.session && !app?.staysAwake && time.now() >= allowedUntilMs) hardware.kill();
  }

  function report(event: HostEvent): void {
    const life = running();
    if (!life) return;
    const { clock } = life.ports;
    const wallMs = clock.wallMs();
    const utcOffsetMinutes = clock.utcOffsetMinutes(wallMs);
    const input: HostInput = { monotonicMs: clock.timeouts.now(), wallMs, utcOffsetMinutes, event };
    life.call('receiveInput', JSON.stringify(input));
    for (const call of v.parse(v.array(CallSchema), JSON.parse(life.call('takeCalls', ''))))
      perform(life, call);
    killIfIdle();
  }

  function perform(life: App, call: HostCall): void {
    const { clock, transport } = life.ports;
    switch (call.kind) {
      case 'show':
        watch.view = call.view;
        return;
      case 'setAlarm': {
        const delayMs = Math.max(0, call.monotonicMs - clock.timeouts.now());
        life.cancelAlarm?.();
        life.cancelAlarm = clock.timeouts.after(delayMs, () => report({ kind: 'alarm' }));
        return;
      }
      case 'send':
      case 'queue':
        if (!life.isActivated) throw new Error('WCSession has not been activated');
        return transport[call.kind](call.text);
      case 'play':
        return void watch.haptics.push(call.haptic);
      case 'stayAwake':
        life.staysAwake = call.isOn && (life.staysAwake || isInFront);
        return;
      case 'ask':
        if (watch.mishandles[call.request.kind] === 'hangs') return;
        clock.timeouts.after(ANSWER_MS, async () => {
          const answer = await answerTo(call.request, life.ports).catch((error): HostAnswer => ({
            kind: 'failed',
            reason: String(error),
          }));
          if (app === life) report({ kind: 'answered', id: call.id, answer });
        });
    }
  }

  async function answerTo(request: HostRequest, { storage, health: store }: Ports): Promise<HostAnswer> {
    const done = (): HostAnswer => ({ kind: 'done' });
    async function save(entry: HealthEntry): Promise<void> {
      await store.writeWorkout(entry);
      watch.saves.push(request);
    }

    if (watch.mishandles[request.kind]) throw new Error(`${request.kind} failed`);
    switch (request.kind) {
      case 'readFile':
        return { kind: 'file', text: await storage.getItem(request.name) };
      case 'writeFile':
        if (request.name.includes('/')) throw new Error('No such folder');
        return storage.setItem(request.name, request.text).then(done);
      case 'removeFile':
        return storage.removeItem(request.name).then(done);
      case 'listFiles':
        return { kind: 'files', names: [...(await storage.getAllKeys())] };
      case 'getAccess':
      case 'requestAccess': {
        const workouts = await store[request.kind]();
        return { kind: 'access', workouts, energy: watch.allowsSensors ? workouts : 'denied' };
      }
      case 'saveWorkout': {
        const { key, activity, startMs: start, endMs: end, energy } = request;
        const durationSec = (end - start) / 1000;
        return save({ ...key, type: activity, start, end, kcal: energy?.kcal ?? 0, durationSec }).then(done);
      }
      default:
        await daemon.obey(request, save);
        return { kind: 'session', facts: daemon.session };
    }
  }

  function launch(): void {
    const life: App = { ports: hardware.boot(), call: startEngine(), isActivated: false, staysAwake: false };
    const { clock, transport } = life.ports;
    const reportLink = (): void =>
      report({ kind: 'link', isActivated: true, isReachable: transport.reach() === 'reachable' });
    app = life;
    life.call('eval', bundle);
    report({ kind: 'launched', localeTag: watch.localeTag, uuid: randomUUID().toUpperCase() });
    clock.timeouts.after(ACTIVATION_MS, () => {
      life.isActivated = true;
      reportLink();
      transport.onReach(reportLink);
      transport.onMessage((text) => report({ kind: 'message', text }));
    });
  }

  link.onWake(() =>
    time.after(ANSWER_MS, () => {
      allowedUntilMs = time.now() + WAKE_ALLOWANCE_MS;
      time.after(WAKE_ALLOWANCE_MS, killIfIdle);
      if (!running()) launch();
      report({ kind: 'wokenByPhone' });
    }),
  );

  const watch: AppleWatch = {
    localeTag: 'en-GB',
    allowsSensors: true,
    mishandles: {},
    view: null,
    haptics: [],
    saves: [],
    daemon,
    raiseWrist() {
      isInFront = true;
      if (!running()) launch();
      report({ kind: 'cameToFront' });
      return time.pass(500);
    },
    lowerWrist() {
      isInFront = false;
      killIfIdle();
    },
    crash: launch,
    tap(action) {
      report({ kind: 'tapped', action });
      return time.pass(200);
    },
  };
  return watch;
}
