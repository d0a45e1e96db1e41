import * as v from 'valibot';
import { beforeEach, expect, test, vi } from 'vitest';

import { courseById, FREE_COURSE } from '@/data/courses';
import { DAY_MS } from '@/domain/day';
import { purchase } from '@/store/access';
import { playerChanged, settingsChanged } from '@/store/slices';
import { chooseCourse, startCourse } from '@/store/workoutCommands';

import { installPhoneApp } from '../../dev/simulation/phoneApp';
import { createWorld } from '../../dev/simulation/world';
import { createSensorsStandIn } from '../../dev/standIns/sensors';

import { startWatchCore } from './watchCore';
import { WatchViewSchema } from './watchView';

let world, seconds, core, sensors;

function launchWatch(sensorOverrides) {
  const ports = world.watch.boot();
  sensors = vi.mockObject({ ...createSensorsStandIn(ports.clock), ...sensorOverrides }, { spy: true });
  core = startWatchCore({ ...ports, sensors, locale: { tag: () => 'en', onChange: () => {} } });
  core.onView((view) => v.assert(WatchViewSchema, view));
  return seconds(0);
}

beforeEach(async () => {
  world = createWorld();
  seconds = world.seconds;
  await launchWatch();
});

const screen = () => core.view().screen;
const press = (action, thenSeconds = 0) => {
  core.act(action);
  return seconds(thenSeconds);
};

test('the next move can be read in every second of a course', async () => {
  await press('start');
  const seen = [];
  for (; screen().kind !== 'summary'; await seconds(1)) seen.push(screen().glance.next);
  expect(seen.filter(Boolean)).toHaveLength(480);
  expect([seen[0], seen[10], seen[479]]).toEqual(['March in place', 'Shoulder rolls', 'Finish']);
  expect(screen()).toMatchObject({
    duration: '8:00',
    stats: [{ value: '11/11' }, { value: '35' }, { label: 'avg bpm' }],
  });
  await press('done');
  expect(screen().kind).toBe('idle');
});

test('access is asked before the first workout, and never at launch', async () => {
  world.health.records.askedBy = [];
  await launchWatch();
  expect([sensors.requestAccess.mock.calls.length, world.health.records.askedBy]).toEqual([0, []]);
  await press('start');
  expect([sensors.requestAccess.mock.calls.length, world.health.records.askedBy]).toEqual([1, ['watch']]);
});

test('after a kill it opens paused, with the next move in view, and Resume measures again', async () => {
  await press('start', 22);
  await launchWatch();
  expect(screen()).toMatchObject({
    kind: 'paused',
    glance: { name: 'March in place', countdown: '18', next: 'Shoulder rolls' },
  });
  expect(sensors.start).not.toHaveBeenCalled();
  await press('resume', 1);
  expect(screen()).toMatchObject({ kind: 'work', status: { heartRate: expect.stringMatching(/^\d+$/) } });
});

test('End offers the three choices, and Keep for later holds no exercise session', async () => {
  await press('start', 12);
  await press('end', 1);
  expect(screen().choices.map(({ label }) => label)).toEqual(['Save partial', 'Keep for later', 'Discard']);
  expect(sensors.pause).toHaveBeenCalledOnce();
  await press('keepForLater');
  expect(sensors.stop).toHaveBeenCalledOnce();
  expect(screen()).toMatchObject({ kind: 'idle', detail: 'Move 1 of 11', button: { action: 'resume' } });
});

test('with the sensors refused it runs with a dash for heart rate and the screen kept on', async () => {
  await launchWatch({ requestAccess: async () => false, start: () => {} });
  await press('start', 12);
  expect(core.view()).toMatchObject({
    keepScreenOn: true,
    screen: { kind: 'work', status: { heartRate: '–' } },
  });
});

test('when the leading phone falls silent it offers to take over', async () => {
  const phone = await installPhoneApp(world).launch();
  await phone.dispatch(startCourse(FREE_COURSE, 'phone'));
  await seconds(1);
  world.phone.kill();
  await seconds(13);
  expect(screen()).toMatchObject({ title: 'Link lost', primary: { label: 'Continue here' } });
  await press('takeOver', 480);
  expect(screen()).toMatchObject({ kind: 'summary', duration: '8:00' });
});

test('the last course travels with language, vibration and the end of access, and starts with no phone near', async () => {
  const phone = await installPhoneApp(world).launch({
    locale: { tag: () => 'ja-JP', uses24Hours: () => true, onChange: () => {} },
  });
  await phone.dispatch(purchase('monthly'));
  phone.dispatch(settingsChanged({ vibrationOn: false }));
  phone.dispatch(chooseCourse(courseById('desk_break')));
  await seconds(0);
  world.link.setInRange(false);
  await launchWatch();
  await press('start', 70);
  await press('savePartial');
  await press('done', 1);
  expect([core.view().language, world.watch.vibrations]).toEqual(['ja', []]);

  world.watch.faults.wallOffsetMs = 31 * DAY_MS;
  await press('start');
  expect(screen()).toMatchObject({ kind: 'idle', button: null });
  world.link.setInRange(true);
  await seconds(0);
  expect(phone.getState().workouts.sessions).toMatchObject([{ courseId: 'desk_break', activeSec: 70 }]);
});

test('a double tap neither skips a move nor starts a workout', async () => {
  await press('start', 12);
  await press('pause', 1);
  await press('resume', 0.2);
  await press('skip', 1);
  expect(screen().glance.name).toBe('March in place');
  await press('discard', 0.2);
  await press('start', 1);
  expect(screen().kind).toBe('idle');
});

test('ending one of two workouts shows its summary, and a double tap on Done leaves the other alone', async () => {
  world.link.setInRange(false);
  await world.phone.launch();
  await world.phone.start();
  await press('start', 12);
  world.link.setInRange(true);
  await seconds(1);
  await press('end', 1);
  await press('savePartial', 1);
  expect(screen().kind).toBe('summary');
  await press('done', 0.1);
  await press('skip', 0.1);
  await press('pause', 1);
  expect(world.phone.screen().workout).toMatchObject({ running: true, activeSec: 16 });
});

test('a double tap neither answers End nor closes the summary', async () => {
  await press('start', 475);
  await press('end', 0.2);
  await press('keepForLater', 1);
  expect(screen().kind).toBe('end');
  await press('back', 1);
  await press('skip', 0.2);
  await press('done', 1);
  expect(screen().kind).toBe('summary');
});

test.each([
  { isOpen: true, inFront: true, role: 'leading' },
  { isOpen: false, inFront: true, role: 'mirroring' },
  { isOpen: true, inFront: false, role: 'mirroring' },
])(
  'after Resume here, a phone with isOpen $isOpen and inFront $inFront is $role',
  async ({ isOpen, inFront, role }) => {
    const app = installPhoneApp(world);
    const phone = await app.launch();
    await phone.dispatch(startCourse(FREE_COURSE, 'phone'));
    phone.dispatch(playerChanged({ isOpen }));
    app.setInFront(inFront);
    await seconds(5);
    await press('pause');
    await press('resume', 5);
    expect(phone.getState().workouts.workout).toMatchObject({ role, running: true, activeSec: 10 });
  },
);

test('the notice that the phone gave no answer can be put away', async () => {
  await world.phone.launch();
  await world.phone.start();
  world.link.delays = () => [];
  await press('pause', 2);
  expect(core.view().notice.text).toBe('No answer from your phone');
  await press('dismiss');
  expect(core.view().notice).toBeNull();
});
