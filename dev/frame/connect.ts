import AsyncStorage from '@react-native-async-storage/async-storage';
import { createBirpc } from 'birpc';
import { randomUUID } from 'expo-crypto';

import { DAY_MS } from '@/domain/day';
import type { Device, Reach } from '@/domain/device';
import type { Ports } from '@/runtime/ports';
import { createSignal, type Signal } from '@/runtime/signal';
import { createDeviceClock, type DeviceClock } from '@/services/clock/deviceClock';
import type { PhoneServices } from '@/services/phoneServices';

import { channelTo } from '../page/channel';
import type { AppCalls, Conditions, PageCalls } from '../page/protocol';
import { createSurroundings } from '../page/surroundings';
import { createPacedTimer } from '../standIns/pacedTimer';
import { sampleHistory, storeWorkouts } from '../standIns/sampleHistory';

type Connection = {
  /** The services that phone and watch have in common. */
  services: Omit<Ports, 'vibrate'> & Pick<PhoneServices, 'health' | 'locale'> & { clock: DeviceClock };
  page: PageCalls;
  onStoreChange: Signal<void>['on'];
  onIncomingCall: Signal<void>['on'];
};

/** An app opened at its own address has no page around it, and keeps its own surroundings, with no other device. */
function reachPage(device: Device, app: AppCalls): PageCalls {
  if (window.parent !== window) return createBirpc<PageCalls, AppCalls>(app, channelTo(window.parent, '*'));
  const surroundings = createSurroundings();
  surroundings.link.setInRange(false);
  return surroundings.serve(device, () => app, null);
}

/** Gives an app in a frame the stand-ins that belong to the dev page. */
export async function connectToPage(device: Device): Promise<Connection> {
  const changes = createSignal<Conditions>();
  const reaches = createSignal<Reach>();
  const messages = createSignal<string>();
  const storeChanges = createSignal();
  const calls = createSignal();
  const page = reachPage(device, {
    conditionsChanged: changes.emit,
    reachChanged: reaches.emit,
    receive: messages.emit,
    storeChanged: storeChanges.emit,
    incomingCall: calls.emit,
  });

  const launch = await page.launch();
  let { conditions, reach } = launch;
  const real = createDeviceClock();
  const workout = createPacedTimer(real.timeouts);
  const clock = { ...real, workout, wallMs: () => real.wallMs() + conditions.daysAhead * DAY_MS };
  workout.setSpeed(conditions.speed, 0);
  document.documentElement.lang = conditions.localeTag;
  reaches.on((next) => (reach = next));
  changes.on((next) => {
    if (next.speed !== conditions.speed) workout.setSpeed(next.speed, real.wallMs() - next.speedSetAt);
    conditions = next;
    document.documentElement.lang = next.localeTag;
  });

  if (launch.preparation === 'wipe') await AsyncStorage.clear();
  if (launch.preparation === 'addSampleHistory')
    await storeWorkouts(AsyncStorage, sampleHistory(clock.wallMs()));

  const { send, queue, publish, wake, listen } = page;
  return {
    page,
    onStoreChange: storeChanges.on,
    onIncomingCall: calls.on,
    services: {
      storage: AsyncStorage,
      clock,
      health: page,
      newId: randomUUID,
      locale: {
        tag: () => conditions.localeTag,
        uses24Hours: () => conditions.localeTag !== 'en-US',
        onChange: changes.on,
      },
      transport: {
        send,
        queue,
        publish,
        wake,
        reach: () => reach,
        onReach: reaches.on,
        onMessage(listener) {
          listen();
          return messages.on(listener);
        },
      },
    },
  };
}
