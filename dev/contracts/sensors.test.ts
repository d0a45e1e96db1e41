import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { SENSOR_RIGS } from './sensorRigs';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

describe.each(Object.entries(SENSOR_RIGS))('the sensors on %s', (_name, setUp) => {
  async function worn() {
    const sensors = await setUp();
    const allowed = await sensors.requestAccess();

    async function readFor(seconds) {
      const read = { heartRates: [], energies: [] };
      const listeners = [
        sensors.onHeartRate((bpm) => read.heartRates.push(bpm)),
        sensors.onEnergy((kcal) => read.energies.push(kcal)),
      ];
      await vi.advanceTimersByTimeAsync(seconds * 1000);
      listeners.forEach((leave) => leave());
      return read;
    }
    return {
      sensors,
      allowed,
      readFor,
      start: () => sensors.start('functionalStrength', 'Restart from zero'),
    };
  }
  const NOTHING = { heartRates: [], energies: [] };

  it('measure a believable pulse and a growing total, from start to stop only', async () => {
    const { sensors, allowed, readFor, start } = await worn();
    expect([allowed, await readFor(10)]).toEqual([true, NOTHING]);
    start();
    const { heartRates, energies } = await readFor(60);
    expect(heartRates.length).toBeGreaterThanOrEqual(10);
    expect(heartRates.filter((bpm) => !Number.isInteger(bpm) || bpm < 40 || bpm > 200)).toEqual([]);
    expect(energies).toEqual([...energies].sort((a, b) => a - b));
    expect(energies.at(-1)).toSatisfy((kcal) => kcal > 1 && kcal < 15);
    sensors.stop();
    expect(await readFor(10)).toEqual(NOTHING);
  });

  it('count no calories for a pause, and count from zero in the next workout', async () => {
    const { sensors, readFor, start } = await worn();
    const totalAfter = async (seconds) => (await readFor(seconds)).energies.at(-1);
    start();
    const minute = await totalAfter(60);
    sensors.pause();
    await readFor(600);
    sensors.resume();
    expect(await totalAfter(10)).toSatisfy((kcal) => kcal > minute && kcal < minute * 1.5);
    sensors.stop();
    start();
    expect(await totalAfter(10)).toBeLessThan(minute / 2);
  });
});
