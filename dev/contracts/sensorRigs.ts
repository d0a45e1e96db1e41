import type { Sensors } from '@/services/sensors/sensors';

import { onWearOs } from '../doubles/launch';
import { ReactNativeDouble } from '../doubles/reactNative';
import { WearWorkoutDouble } from '../doubles/wearWorkout';
import { createSensorsStandIn } from '../standIns/sensors';

import { plainTimer } from './plainTimer';

/** Each gives sensors on the wrist of someone who is working out. */
export const SENSOR_RIGS: Record<string, () => Promise<Sensors>> = {
  async 'Wear OS'() {
    const system = new ReactNativeDouble();
    const watch = new WearWorkoutDouble(system);

    const burned = new Map<unknown, number>();
    setInterval(() => {
      const totalKcal = (burned.get(watch.exercise) ?? 0) + (watch.exercise?.paused ? 0 : 0.1);
      burned.set(watch.exercise, totalKcal);
      watch.read({ heartRates: [{ bpm: 111.4, status: 'ACCURACY_HIGH' }], totalKcal });
    }, 1000);
    return (
      await onWearOs(watch, system, () => import('@/services/sensors/wearSensors'))
    ).createWearSensors();
  },

  'the stand-in': async () => createSensorsStandIn({ workout: plainTimer, timeouts: plainTimer }),
};
