import type { Clock } from '@/runtime/ports';
import { createSignal } from '@/runtime/signal';
import { createAlarm } from '@/runtime/timing';
import type { Sensors } from '@/services/sensors/sensors';

const FIRST_BEAT_MS = 200;
const BEAT_EVERY_MS = 2000;
const ENERGY_EVERY_MS = 5000;
const KCAL_PER_MINUTE = 4.4;

/** A pulse that climbs from rest to about 110, and a steady burn. */
export function createSensorsStandIn({ workout, timeouts }: Pick<Clock, 'workout' | 'timeouts'>): Sensors {
  const heartRates = createSignal<number>();
  const energies = createSignal<number>();
  const setBeat = createAlarm(timeouts, beat);
  const setBurn = createAlarm(workout, burn);
  let totalKcal = 0;

  function beat(): void {
    setBeat(timeouts.now() + BEAT_EVERY_MS);
    heartRates.emit(Math.round(110 - 32 * Math.exp(-totalKcal / 4) + 3 * Math.sin(timeouts.now() / 5000)));
  }

  function burn(): void {
    setBurn(workout.now() + ENERGY_EVERY_MS);
    totalKcal += (KCAL_PER_MINUTE * ENERGY_EVERY_MS) / 60_000;
    energies.emit(totalKcal);
  }

  function resume(): void {
    setBeat(timeouts.now() + FIRST_BEAT_MS);
    setBurn(workout.now() + ENERGY_EVERY_MS);
  }

  function pause(): void {
    setBeat(null);
    setBurn(null);
  }

  return {
    requestAccess: async () => true,
    start: () => resume(),
    pause,
    resume,
    stop() {
      pause();
      totalKcal = 0;
    },
    onHeartRate: heartRates.on,
    onEnergy: energies.on,
  };
}
