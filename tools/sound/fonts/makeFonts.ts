import { readFile, writeFile } from 'node:fs/promises';

import subsetFont from 'subset-font';

import { type Language, LANGUAGES } from '@/domain/language';

import { packageFile } from '../paths';

import { requiredCharacters, spareCharacters } from './characters';
import { FAMILIES, fontPath, WEIGHTS } from './families';

const FEATURES = ['calt', 'case', 'ccmp', 'kern', 'liga', 'locl', 'mark', 'mkmk', 'tnum'];
/** The licence and its address stay in each file, as the OFL asks. */
const LICENCE_NAME_IDS = [13, 14];

async function makeFamily(language: Language): Promise<void> {
  const { name, sourcePackage } = FAMILIES[language];
  const text = [...(await requiredCharacters(language)), ...spareCharacters()].join('');
  for (const { style, weight } of WEIGHTS) {
    const source = await readFile(
      packageFile(sourcePackage, `${weight}${style}/${name}_${weight}${style}.ttf`),
    );
    const font = await subsetFont(source, text, {
      keepFeatures: FEATURES,
      preserveNameIds: LICENCE_NAME_IDS,
    });
    await writeFile(fontPath(language, style), font);
    console.log(`${name}-${style}: ${Math.round(font.length / 1000)} kB`);
  }
}

void Promise.all(LANGUAGES.map(makeFamily));
