import { expect, test } from 'vitest';

import { FREE_COURSE } from '@/data/courses';

import { installPhoneApp } from '../../dev/simulation/phoneApp';
import { createWorld } from '../../dev/simulation/world';

import { askHealthOnce, grantHealthAccess } from './health';
import { selectLanguage } from './selectors';
import { settingsChanged } from './slices';
import { selectVoiceLanguage } from './sound';
import { startCourse } from './workoutCommands';

test.each([
  ['Start on phone', startCourse(FREE_COURSE, 'phone'), []],
  ['Start on watch', startCourse(FREE_COURSE, 'watch'), ['phone']],
  ['a Summary', askHealthOnce(), ['phone']],
  ['Grant access', grantHealthAccess(), ['phone']],
])('Health is never asked at launch, and after %s as expected', async (_, thunk, askedBy) => {
  const world = createWorld();
  world.health.records.askedBy = [];
  await world.watch.launch();
  const store = await installPhoneApp(world).launch();
  expect(world.health.records.askedBy).toEqual([]);
  void store.dispatch(thunk);
  await world.seconds(1);
  expect(world.health.records.askedBy).toEqual(askedBy);
});

test.each([
  ['ja-JP', 'ja'],
  ['zh-Hant-TW', 'zh'],
  ['fr-FR', 'en'],
])('on a %s device the interface is in %s, and so is the voice until it is set', async (tag, language) => {
  const locale = { tag: () => tag, uses24Hours: () => true, onChange: () => {} };
  const store = await installPhoneApp(createWorld()).launch({ locale });
  const languages = () => [selectLanguage, selectVoiceLanguage].map((select) => select(store.getState()));
  expect(languages()).toEqual([language, language]);
  store.dispatch(settingsChanged({ voiceLang: 'ja' }));
  expect(languages()).toEqual([language, 'ja']);
});

test('a setting changed while the others cannot be read replaces none of them', async () => {
  const world = createWorld();
  const app = installPhoneApp(world);
  (await app.launch()).dispatch(settingsChanged({ musicOn: false }));
  await world.seconds(0);
  world.phone.faults.failsRead = () => true;
  (await app.launch()).dispatch(settingsChanged({ voiceLang: 'zh' }));
  await world.seconds(1);
  world.phone.faults.failsRead = () => false;
  await world.seconds(3);
  expect((await app.launch()).getState().settings).toMatchObject({
    musicOn: false,
    voiceLang: 'zh',
    weeklyGoalDays: 3,
  });
});
