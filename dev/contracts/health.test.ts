import { describe, expect, it } from 'vitest';

import { DEVICE_HEALTH_RIGS, HEALTH_RIGS } from './healthRigs';

const END = Date.UTC(2027, 0, 7, 21, 8);

function entryOf(id, durationSec, version = 20_000 + durationSec) {
  const start = END - durationSec * 1000;
  return { id, version, type: 'functionalStrength', start, end: END, kcal: durationSec / 16, durationSec };
}

describe.each(Object.entries(HEALTH_RIGS))('the health store on %s', (name, setUp) => {
  async function asked(device = {}) {
    const rig = await setUp({ user: 'allows', weightKg: 62, ...device });
    return { ...rig, answer: await rig.health.requestAccess() };
  }

  it('reads and writes nothing before it has asked', async () => {
    const { health, workouts } = await setUp({ user: 'allows', weightKg: 62 });
    expect(await health.getBodyWeightKg()).toBeNull();
    await expect(health.writeWorkout(entryOf('a', 480))).rejects.toThrow();
    expect([await health.getAccess(), await workouts()]).toEqual(['notAsked', []]);
  });

  it('gives the weight and takes a workout once allowed', async () => {
    const { health, workouts, answer } = await asked();
    expect([answer, await health.getAccess(), await health.getBodyWeightKg()]).toEqual([
      'granted',
      'granted',
      62,
    ]);
    await health.writeWorkout(entryOf('a', 480));
    expect(await workouts()).toMatchObject([{ id: 'a', start: END - 480_000, end: END }]);
  });

  it.each([['refuses', 'denied'], ...(name in DEVICE_HEALTH_RIGS ? [['hasNoStore', 'unavailable']] : [])])(
    'says so when the user %s, and reads and writes nothing',
    async (user, access) => {
      const { health, workouts, answer } = await asked({ user });
      expect([answer, await health.getAccess(), await health.getBodyWeightKg()]).toEqual([
        access,
        access,
        null,
      ]);
      await expect(health.writeWorkout(entryOf('a', 480))).rejects.toThrow();
      expect(await workouts()).toEqual([]);
    },
  );

  it('keeps one entry for each id, of the highest version', async () => {
    const { health, workouts } = await asked();
    const partial = entryOf('a', 65, 10_065);
    for (const entry of [partial, entryOf('a', 480), entryOf('a', 480), partial, entryOf('b', 360)]) {
      await health.writeWorkout(entry);
    }
    expect(await workouts()).toMatchObject([
      { id: 'a', start: END - 480_000 },
      { id: 'b', start: END - 360_000 },
    ]);
  });

  it('takes a workout too short to have burned anything', async () => {
    const { health, workouts } = await asked();
    await health.writeWorkout({ ...entryOf('a', 1), kcal: 0 });
    expect(await workouts()).toHaveLength(1);
  });

  it('rejects a write that fails, and takes it on the retry', async () => {
    const { health, workouts, failWrites } = await asked();
    failWrites(true);
    await expect(health.writeWorkout(entryOf('a', 480))).rejects.toThrow();
    expect(await workouts()).toEqual([]);
    failWrites(false);
    await health.writeWorkout(entryOf('a', 480));
    expect(await workouts()).toHaveLength(1);
  });
});

it.each(Object.entries(DEVICE_HEALTH_RIGS))(
  '%s has no weight for someone who never entered one',
  async (_name, setUp) => {
    const { health } = await setUp({ user: 'allows', weightKg: null });
    await health.requestAccess();
    expect(await health.getBodyWeightKg()).toBeNull();
  },
);
