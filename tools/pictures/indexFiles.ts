import { FIGURES } from './figures';
import { watchFrames } from './watchSheet';

const table = (name: string, type: string, entry: (id: string) => string): string =>
  [
    '// Written by `npm run pictures`.',
    "import type { ByFigure } from '@/figure/figureId';",
    '',
    `export const ${name}: ByFigure<${type}> = {`,
    ...FIGURES.map(({ id }) => `  ${id}: ${entry(id)},`),
    '};',
    '',
  ].join('\n');

/** The text files through which the apps find the pictures. */
export function indexFiles(): Record<string, string> {
  const frames = FIGURES.map(({ id, animation }) => `  "${id}": ${JSON.stringify(watchFrames(animation))}`);
  return {
    'assets/pictures/stills.ts': table(
      'STILLS',
      '{ light: number; dark: number }',
      (id) => `{ light: require('./stills/${id}_light.webp'), dark: require('./stills/${id}_dark.webp') }`,
    ),
    'assets/pictures/watchSheets.ts': table(
      'WATCH_SHEETS',
      'number',
      (id) => `require('./watch/${id}.webp')`,
    ),
    'assets/pictures/watchFrames.json': `{\n${frames.join(',\n')}\n}\n`,
  };
}
