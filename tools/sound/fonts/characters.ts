import { readdirSync } from 'node:fs';
import { sep } from 'node:path';
import { pathToFileURL } from 'node:url';

import type { Language } from '@/domain/language';

import { projectPath } from '../paths';

const PUNCTUATION = '·•–—−…←→×“”‘’\u2009\u202f\u3000、。，：；！？（）「」『』・〜～／％';

function stringsIn(value: unknown): string[] {
  if (typeof value === 'string') return [value];
  return typeof value === 'object' && value !== null ? Object.values(value).flatMap(stringsIn) : [];
}

async function tableStrings(language: Language): Promise<string[]> {
  const tables = readdirSync(projectPath('src/localization'), { recursive: true, encoding: 'utf8' })
    .filter((file) => file.startsWith(language + sep) && /(?<!\.test|\.d)\.ts$/.test(file))
    .map((file) => import(pathToFileURL(projectPath('src/localization', file)).href));
  return stringsIn(await Promise.all(tables));
}

export async function requiredCharacters(language: Language): Promise<string[]> {
  const text = (await tableStrings(language)).join('');
  return [...new Set(text.replace(/\p{Control}/gu, ''))];
}

/** Kept wherever a family has them, for store prices and for text that code puts together. */
export function spareCharacters(): string[] {
  const latinAndCurrency = Array.from({ length: 0x10000 }, (_, codePoint) =>
    String.fromCodePoint(codePoint),
  ).filter((character) => /[ -~\u00a0-ÿ\p{Currency_Symbol}]/u.test(character));
  return [...latinAndCurrency, ...PUNCTUATION, ...'円元'];
}
