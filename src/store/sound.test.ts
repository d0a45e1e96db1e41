import { createAudioPlayer } from 'expo-audio';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { FREE_COURSE } from '@/data/courses';
import { planCues } from '@/domain/cues';
import { totalSeconds } from '@/domain/steps';
import { createDeviceAudio } from '@/services/audio/deviceAudio';
import { LINE_LENGTHS } from '@/services/audio/lineLengths';
import { createDeviceClock } from '@/services/clock/deviceClock';

import { createExpoAudioDouble } from '../../dev/doubles/expoAudio';
import { installPhoneApp } from '../../dev/simulation/phoneApp';
import { createWorld } from '../../dev/simulation/world';

import { playerChanged, settingsChanged } from './slices';
import { closePlayer, startCourse, tap } from './workoutCommands';

vi.mock('expo-audio', () => ({
  createAudioPlayer: vi.fn(),
  setAudioModeAsync: async () => {},
  setIsAudioActiveAsync: async () => {},
}));
vi.mock('@/assets/voice/clips', () => ({ voiceClip: (language, line) => `${language}/${line}` }));
vi.mock('@/services/audio/music', () => ({ MUSIC: { calm: 'calm' } }));

let world, seconds, system, store, timersRun;

beforeEach(async () => {
  world = createWorld();
  seconds = world.seconds;
  timersRun = true;
  system = createExpoAudioDouble(world.time, (source) => LINE_LENGTHS[source.slice(0, 2)][source.slice(3)]);
  vi.mocked(createAudioPlayer).mockImplementation(system.createAudioPlayer);
  vi.spyOn(performance, 'now').mockImplementation(world.time.now);
  vi.stubGlobal('setTimeout', (callback, ms = 0) => world.time.after(ms, () => timersRun && callback()));
  vi.stubGlobal('clearTimeout', (cancel) => cancel?.());
  const clock = { ...createDeviceClock(), wallMs: world.phone.wallMs };
  store = await installPhoneApp(world).launch({ clock, audio: createDeviceAudio(clock.pulse, () => {}) });
});

afterEach(() => {
  vi.unstubAllGlobals();
  vi.restoreAllMocks();
});

async function begin(on = 'phone') {
  void store.dispatch(startCourse(FREE_COURSE, on));
  await seconds(0);
  store.dispatch(playerChanged({ isOpen: true }));
}

const workout = () => store.getState().workouts.workout;
const music = () => system.players[0];
const spoken = () => system.started.map(({ source }) => source).filter((source) => source !== 'calm');
const audible = () =>
  system.players.filter((player) => player.playing && player.volume > 0).map(({ source }) => source);
const PLAN = FREE_COURSE.steps.flatMap((_, stepIndex, steps) =>
  planCues({ steps, stepIndex }, LINE_LENGTHS.en).map((cue) => ({
    sources: cue.lines.map((line) => `en/${line}`),
    atMs: totalSeconds(steps.slice(0, stepIndex)) * 1000 + cue.atMs,
  })),
);

function worstLatenessMs() {
  const lateness = PLAN.map(({ sources, atMs }) => {
    const start = system.started.find((heard) => heard.source === sources[0] && heard.atMs >= atMs);
    return (start?.atMs ?? Infinity) - atMs;
  });
  return Math.max(...lateness);
}

test('every line of a course is spoken on time and to its end, on two players in all', async () => {
  await begin();
  await seconds(490);
  expect(system.finished).toEqual([...PLAN.flatMap((cue) => cue.sources), 'en/closing']);
  expect(worstLatenessMs()).toBeLessThan(50);
  expect([system.players.length, audible()]).toEqual([2, []]);
});

test('with music off and the screen locked in move 1, every later cue plays on time', async () => {
  store.dispatch(settingsChanged({ musicOn: false }));
  await begin();
  await seconds(12);
  timersRun = false;
  await seconds(100);
  expect(music()).toMatchObject({ playing: true, volume: 0 });
  await seconds(370);
  expect(worstLatenessMs()).toBeLessThan(150);
  expect(store.getState().workouts.sessions).toMatchObject([{ activeSec: 480 }]);
});

test('the music stays low from the countdown through the next move’s name, then comes back', async () => {
  await begin();
  await seconds(20);
  expect(music().volume).toBe(0.6);
  await seconds(17);
  const volumes = new Set();
  while (!system.finished.includes('en/next.shoulder_rolls')) {
    volumes.add(music().volume);
    await seconds(0.02);
  }
  await world.time.pass(47_000 - world.time.now());
  while (!system.finished.includes('en/name.shoulder_rolls')) {
    volumes.add(music().volume);
    await seconds(0.02);
  }
  expect([...volumes]).toEqual([0.15]);
  await seconds(3);
  expect(music().volume).toBe(0.6);
});

test('the closing line finishes although Summary has opened', async () => {
  await begin();
  await seconds(480.1);
  store.dispatch(closePlayer());
  await seconds(6);
  expect([system.finished.at(-1), audible()]).toEqual(['en/closing', []]);
});

test('when a clip hangs, its line shows as a banner, and the timer and Skip work', async () => {
  system.isBroken = (source) => source === 'en/name.march_in_place';
  await begin();
  await seconds(12);
  expect([store.getState().player.unspoken, workout().activeSec]).toEqual([true, 12]);
  store.dispatch(tap('skip'));
  await seconds(0.1);
  expect([store.getState().player.unspoken, spoken().at(-1)]).toEqual([false, 'en/name.shoulder_rolls']);
});

test('with no audio at all the workout completes', async () => {
  system.isBroken = () => true;
  await begin();
  await seconds(480);
  expect(store.getState().workouts.sessions).toMatchObject([{ kind: 'completed' }]);
});

test.each([true, false])(
  'with musicOn %s, a call, lost earbuds and the call’s end leave it paused and silent',
  async (musicOn) => {
    store.dispatch(settingsChanged({ musicOn }));
    await begin();
    await seconds(3);
    system.beginCall();
    await seconds(10);
    system.unplugEarbuds();
    system.endCall();
    expect(audible()).toEqual([]);
    await seconds(30);
    expect(workout()).toMatchObject({ running: false, activeSec: 3 });
    expect(system.players.some((player) => player.playing)).toBe(false);
  },
);

test('a line cut off by Pause is not said again, and one cut off by Skip gives way at once', async () => {
  await begin();
  await seconds(25.3);
  store.dispatch(tap('pause'));
  expect(audible()).toEqual([]);
  await seconds(5);
  store.dispatch(tap('continue'));
  await seconds(11.8);
  store.dispatch(tap('skip'));
  await seconds(4);
  expect(spoken().slice(-3)).toEqual(['en/tip.march_in_place', 'en/three', 'en/name.shoulder_rolls']);
});

test('volume, language and mute apply at once', async () => {
  await begin();
  await seconds(20);
  store.dispatch(settingsChanged({ musicVolume: 1, voiceLang: 'ja' }));
  expect(music().volume).toBe(1);
  await seconds(5.2);
  expect(audible()).toEqual(['calm', 'ja/tip.march_in_place']);
  store.dispatch(playerChanged({ muted: true }));
  expect(audible()).toEqual([]);
  await seconds(60);
  expect(spoken().at(-1)).toBe('ja/tip.march_in_place');
});

test('the phone speaks while it mirrors the watch, but only with its Player open', async () => {
  await world.watch.launch();
  await begin('watch');
  await seconds(12);
  expect([workout().role, spoken().at(-1)]).toEqual(['mirroring', 'en/name.march_in_place']);
  store.dispatch(closePlayer());
  await seconds(60);
  expect([workout().running, spoken().at(-1), audible()]).toEqual([true, 'en/name.march_in_place', []]);
});

test('a workout started during a call runs, and gets its music once the call is over', async () => {
  system.beginCall();
  await begin();
  await seconds(20);
  system.endCall();
  await seconds(5.2);
  expect(audible()).toEqual(['calm', 'en/tip.march_in_place']);
});
