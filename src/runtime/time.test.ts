import { beforeEach, describe, expect, test } from 'vitest';

import { COURSES, FREE_COURSE } from '@/data/courses';
import { DAY_MS, dayAt } from '@/domain/day';
import { countMoves, moveNumberAt, secondsLeft } from '@/domain/steps';

import { START_WALL_MS } from '../../dev/simulation/hardware';
import { seededRandom } from '../../dev/simulation/simulate';
import { createWorld, msInto, SHORT_COURSE } from '../../dev/simulation/world';

const HOUR_MS = 3_600_000;
const START_DAY = dayAt(START_WALL_MS, 0);

describe.each(['phone', 'watch'])('on the %s alone', (device) => {
  let world, gadget, seconds;
  const workout = () => gadget.screen().workout;
  const sessions = () => gadget.screen().sessions;
  const moveClock = (ms) => {
    gadget.faults.wallOffsetMs += ms;
    return seconds(5);
  };

  beforeEach(async () => {
    world = createWorld();
    ({ seconds, [device]: gadget } = world);
    await gadget.launch();
    await gadget.start();
  });

  test('rests count as active, and pauses never do', async () => {
    await seconds(27);
    await gadget.tap('pause');
    await seconds(600);
    await gadget.tap('continue');
    await seconds(63);
    expect(sessions()).toMatchObject([
      { kind: 'completed', activeSec: 90, movesDone: 3, skipped: [], device },
    ]);
  });

  test('Skip in a move starts the next move, takes its seconds back and lists it', async () => {
    await seconds(17);
    await gadget.tap('skip');
    expect(workout()).toMatchObject({ stepIndex: 3, stepMs: 0, activeSec: 5, running: true });
    await seconds(60);
    expect(sessions()).toMatchObject([{ activeSec: 65, skipped: ['squat'], movesDone: 2 }]);
  });

  test('Skip in a rest starts the move and lists nothing', async () => {
    await seconds(2);
    await gadget.tap('skip');
    expect(workout()).toMatchObject({ stepIndex: 1, stepMs: 0 });
    await seconds(85);
    expect(sessions()).toMatchObject([{ activeSec: 87, skipped: [], movesDone: 3 }]);
  });

  test('Skip on the last move completes the workout', async () => {
    await seconds(75);
    await gadget.tap('skip');
    expect(sessions()).toMatchObject([{ kind: 'completed', activeSec: 70, skipped: ['crunch'] }]);
  });

  test('Skip while paused moves on and stays paused', async () => {
    await seconds(8);
    await gadget.tap('pause');
    await gadget.tap('skip');
    await seconds(3);
    expect(workout()).toMatchObject({ stepIndex: 3, stepMs: 0, running: false });
  });

  test('a sided move counts once, and Skip passes one side', async () => {
    await seconds(32);
    expect([moveNumberAt(workout()), countMoves(workout().steps)]).toEqual([2, 3]);
    await gadget.tap('skip');
    expect(workout().steps[workout().stepIndex]).toMatchObject({
      kind: 'work',
      moveId: 'clamshell',
      side: 'right',
    });
    expect(moveNumberAt(workout())).toBe(2);
  });

  test('each kind of step has its own vibration, and none when that is off', async () => {
    await seconds(90);
    expect(gadget.vibrations.splice(0).join(' ')).toBe('rest work rest work switch work rest work finish');
    await gadget.act({ type: 'prefer', preferences: { vibrationOn: false } });
    await gadget.start();
    await seconds(90);
    expect(gadget.vibrations).toEqual([]);
  });

  test.each(['runs', 'stops'])(
    'a freeze in which the monotonic clock %s pauses at the last tick',
    async (clock) => {
      await seconds(12.4);
      gadget.freeze(60_000, clock);
      await seconds(70);
      expect(workout()).toMatchObject({ running: false, activeSec: 12 });
    },
  );

  test('a stall of under 5 s is played through', async () => {
    await seconds(12);
    gadget.freeze(4000, 'runs');
    await seconds(6);
    expect(workout()).toMatchObject({ running: true, activeSec: 18 });
  });

  test('setting the clock back changes nothing', async () => {
    await seconds(10);
    await moveClock(-3 * HOUR_MS);
    expect(workout()).toMatchObject({ running: true, activeSec: 15 });
  });

  test('after a kill it reopens paused within a second, and one tap runs it on', async () => {
    await seconds(33.9);
    await gadget.launch();
    expect([workout().running, msInto(workout())]).toEqual([false, 33_000]);
    await gadget.tap('continue');
    await seconds(2);
    expect(secondsLeft(workout())).toBe(10);
  });

  test('an interruption pauses it until the user resumes', async () => {
    await seconds(9);
    await gadget.act({ type: 'interrupt' });
    await seconds(120);
    expect(workout()).toMatchObject({ running: false, activeSec: 9 });
  });

  test('the 24 hours run from the last activity', async () => {
    await seconds(61);
    await gadget.tap('pause');
    await moveClock(20 * HOUR_MS);
    await gadget.tap('continue');
    await seconds(1);
    await gadget.tap('pause');
    await moveClock(DAY_MS - 60_000);
    expect(workout()).not.toBeNull();
    await moveClock(60_000);
    expect(sessions()).toMatchObject([{ kind: 'partial', activeSec: 62, day: START_DAY + 1 }]);
  });

  test('under a minute, an expired workout is discarded', async () => {
    await seconds(59);
    await gadget.tap('pause');
    await moveClock(DAY_MS);
    expect([workout(), sessions()]).toEqual([null, []]);
  });

  test('saved the next morning, it ends at its last second, and the night is not exercise', async () => {
    await seconds(70);
    await gadget.tap('pause');
    await moveClock(20 * HOUR_MS);
    await gadget.tap('savePartial');
    expect(sessions()).toMatchObject([{ endedAt: START_WALL_MS + 70_000, day: START_DAY }]);
    expect(world.health.records.entries).toMatchObject([
      { start: START_WALL_MS, end: START_WALL_MS + 70_000, durationSec: 70 },
    ]);
  });

  test('it resumes on its own steps, whatever the course holds by then', async () => {
    await seconds(10);
    await gadget.launch();
    expect(workout().courseId).toBe(FREE_COURSE.id);
    expect(workout().steps).toEqual(SHORT_COURSE.steps);
  });

  test('its day is the local date at its end, and travel never changes that', async () => {
    gadget.faults.utcOffsetMinutes = () => 11 * 60 + 59;
    await seconds(90);
    gadget.faults.utcOffsetMinutes = () => -8 * 60;
    await gadget.launch();
    expect(sessions()).toMatchObject([{ day: START_DAY + 1 }]);
  });

  test('a second start is refused while one is open', async () => {
    const { id } = workout();
    await gadget.tap('pause');
    await gadget.start();
    expect(workout()).toMatchObject({ id, running: false });
  });
});

async function phoneStarting(course) {
  const world = createWorld();
  await world.phone.launch();
  await world.phone.start('phone', course);
  return world;
}

test('a 900 s course with every tick 0 to 300 ms late ends within one tick of 900 s', async () => {
  const { phone, seconds } = await phoneStarting(COURSES.find((course) => course.durationSec === 900));
  const random = seededRandom(7);
  phone.faults.lateMs = () => random() * 300;
  await seconds(905);
  expect(phone.screen().sessions[0].activeSec).toBe(900);
  expect(phone.screen().sessions[0].endedAt - START_WALL_MS - 900_000).toSatisfy(
    (ms) => ms >= 0 && ms <= 300,
  );
});

test('stopped after 90 s and opened 3 days later, it is a 90 s partial on the original day', async () => {
  const { phone, seconds, health } = await phoneStarting(FREE_COURSE);
  await seconds(90);
  phone.kill();
  phone.faults.wallOffsetMs += 3 * DAY_MS;
  await phone.launch();
  expect(phone.screen()).toMatchObject({
    workout: null,
    sessions: [{ kind: 'partial', activeSec: 90, day: START_DAY }],
  });
  expect(health.records.entries).toHaveLength(1);
});

test.each(COURSES)('$id plays to its end in exactly its stated time', async (course) => {
  const { phone, time, health } = await phoneStarting(course);
  await time.pass(course.durationSec * 1000 - 1);
  expect(phone.screen().workout).not.toBeNull();
  await time.pass(1);
  const moves = course.moveIds.length;
  expect(phone.screen().sessions).toMatchObject([
    { kind: 'completed', activeSec: course.durationSec, movesDone: moves, moves },
  ]);
  expect(health.records.entries[0].type).toBe(
    course.category === 'cardio' ? 'mixedCardio' : 'functionalStrength',
  );
});
