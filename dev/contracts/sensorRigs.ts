import type { Sensors } from '@/services/sensors/sensors';

import { onWearOs } from '../doubles/launch';
import { ReactNativeDouble } from '../doubles/reactNative';
import { WearWorkoutDouble } from '../doubles/wearWorkout';

/** Each gives sensors on the wrist of someone who is working out. */
export const SENSOR_RIGS: Record<string, (userAllows: boolean) => Promise<Sensors>> = {
  async 'Wear OS'(userAllows) {
    const system = new ReactNativeDouble();
    const watch = new WearWorkoutDouble(system);
    watch.userAllows = () => userAllows;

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
};
