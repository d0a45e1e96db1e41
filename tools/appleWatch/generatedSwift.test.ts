import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import * as v from 'valibot';
import { expect, it } from 'vitest';

import FRAMES from '@/assets/pictures/watchFrames.json';

import { ROOT } from './bundle';
import { generatedSwift, SheetLayoutSchema } from './generatedSwift';
import { swiftTypes } from './swiftTypes';

const swiftOf = (schema) => swiftTypes([[schema, 'Decodable']], new Map());

it.each(Object.entries(generatedSwift()))('%s is current (npm run apple-watch)', (path, text) => {
  expect(readFileSync(join(ROOT, 'targets/watch', path), 'utf8')).toBe(text);
});

it('every sheet of frames has the layout that Swift decodes', () => {
  expect(v.parse(v.record(v.string(), SheetLayoutSchema), FRAMES)).toEqual(FRAMES);
});

it('names a type after its place, and escapes keywords', () => {
  expect(swiftOf(v.object({ phases: v.nullable(v.array(v.picklist(['work', 'switch']))) }))).toEqual([
    ['enum RootPhases: String, Codable {', '  case work', '  case `switch`', '}'],
    ['struct Root: Decodable {', '  let phases: [RootPhases]?', '}'],
  ]);
});

it('refuses a schema that it cannot express', () => {
  expect(() => swiftOf(v.object({ when: v.date() }))).toThrow('RootWhen is of the type "date"');
});
