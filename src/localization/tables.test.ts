import { expect, test } from 'vitest';

import { i18n } from './i18n';
import { WATCH_TEXT } from './watchText';

const leaves = (table, path = '') =>
  Object.entries(table).flatMap(([key, value]) =>
    typeof value === 'string' ? [[path + key, value]] : leaves(value, `${path}${key}.`),
  );

function placeholdersIn(language) {
  const { dates, moves, ...phone } = i18n.getResourceBundle(language, 'translation');
  const marks = leaves({ phone, watch: WATCH_TEXT[language].words }).map(([key, text]) => [
    key,
    text.match(/{{\w+}}|<\/?n>/g)?.sort(),
  ]);
  // English may spell out "one".
  return Object.fromEntries(marks.filter(([key]) => !key.endsWith('_one')));
}

test.each(['ja', 'zh'])('every %s string has the placeholders of the English one', (language) => {
  expect(placeholdersIn(language)).toEqual(placeholdersIn('en'));
});
