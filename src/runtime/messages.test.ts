import fc from 'fast-check';
import { expect, test } from 'vitest';

import { damaged, withOddValue } from '../../dev/simulation/damage';
import { launchWorld } from '../../dev/simulation/world';

import { decodeMessage } from './messages';

/** A phone that leads a paused workout, and a later message from the watch that it has not had. */
async function phoneAwaitingNews() {
  const { phone, watch, link, seconds } = await launchWorld();
  let news;
  watch.on((happening) => happening.type === 'sent' && (news = happening.text));
  await phone.start();
  await seconds(7);
  await phone.tap('pause');
  link.delays = () => [];
  await watch.moveTo('watch');
  await watch.tap('skip');
  watch.kill();
  link.delays = () => [0];
  const { send } = link.connect('watch');
  await seconds(0);
  const deliver = (text) => {
    send(text);
    return seconds(0);
  };
  return { phone, seconds, news, deliver, state: () => structuredClone([phone.screen(), phone.disk]) };
}

test('the undamaged message is taken', async () => {
  const { phone, news, deliver } = await phoneAwaitingNews();
  await deliver(news);
  expect(phone.screen().workout).toMatchObject({ role: 'mirroring', stepIndex: 3 });
});

test.each([
  ['not JSON', (news) => news.slice(0, -1)],
  ['empty', () => ''],
  ['of the wrong shape', () => '[1,2]'],
  ['without a version', (news) => news.replace('"version":1,', '')],
  ['of an unknown type', (news) => news.replace('"type":"copy"', '"type":"hello"')],
  ['with an unknown move', (news) => news.replace('"crunch"', '"headstand"')],
  ['with an unknown course', (news) => news.replace('restart_from_zero', 'moon_walk')],
  ['with an unknown tap', (news) => news.replace(/}$/, ',"tap":{"kind":"explode","stepIndex":0}}')],
  ['with a step past the last', (news) => news.replace('"stepIndex":3', '"stepIndex":8')],
  ['with a negative time', (news) => news.replace('"stepMs":0', '"stepMs":-1')],
  ['with more active time than was played', (news) => news.replace('"activeMs":5000', '"activeMs":80000')],
  ['with a turn that could not grow', (news) => news.replace(/"turn":\d+/, '"turn":9007199254740991')],
  ['over 32 KB', (news) => news + ' '.repeat(32 * 1024)],
])('a message %s is refused whole', async (_, spoil) => {
  const { news, deliver, state } = await phoneAwaitingNews();
  const before = state();
  await deliver(spoil(news));
  expect(state()).toEqual(before);
});

test('a message from a newer version changes nothing but to ask, once, for an update', async () => {
  const { phone, news, deliver, state } = await phoneAwaitingNews();
  const before = state();
  const newer = news.replace('"version":1', '"version":2');
  await deliver(newer);
  expect(phone.screen().troubles).toEqual(['updateNeeded']);
  phone.runtime().dismissTrouble('updateNeeded');
  await deliver(newer);
  expect(state()).toEqual(before);
});

test('a damaged message changes nothing, or is one that the phone can play, store and read back', async () => {
  const { news } = await phoneAwaitingNews();
  const isHarmless = fc.asyncProperty(
    fc.oneof(damaged(news), withOddValue(news), fc.json()),
    async (text) => {
      const { phone, seconds, deliver, state } = await phoneAwaitingNews();
      const before = state();
      await deliver(text);
      if (decodeMessage(text).type === 'refused') return void expect(state()).toEqual(before);
      await phone.moveTo('phone');
      await seconds(2);
      await phone.launch();
      expect(phone.screen()).toMatchObject({ troubles: [], workout: { role: 'leading' } });
    },
  );
  await fc.assert(isHarmless, { seed: 3, numRuns: 400 });
});
