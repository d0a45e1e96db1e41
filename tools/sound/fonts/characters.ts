import { readdirSync } from 'node:fs';
import { sep } from 'node:path';
import { pathToFileURL } from 'node:url';

import { addDays, format, formatDistance, formatDuration, formatRelative, type Locale } from 'date-fns';
import { enUS } from 'date-fns/locale/en-US';
import { ja } from 'date-fns/locale/ja';
import { zhCN } from 'date-fns/locale/zh-CN';

import type { Language } from '@/domain/language';

import { projectPath } from '../paths';

const DATE_LOCALES: Record<Language, Locale> = { en: enUS, ja, zh: zhCN };
const OWN_NAMES: Record<Language, string> = { en: 'English', ja: '日本語', zh: '中文' };
const PUNCTUATION = '·•–—−…←→×“”‘’\u2009\u202f\u3000、。，：；！？（）「」『』・〜～／％';
const EVERY_DATE_FIELD = 'PPPPpp yo Mo do MMM MMMM MMMMM E EEEE EEEEE EEEEEE aaaa bbbb BBBB';

function upTo(length: number): number[] {
  return Array.from({ length }, (_, index) => index);
}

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

function dateStrings(locale: Locale): string[] {
  const base = new Date(2024, 0, 1);
  const everyUnit = { years: 2, months: 2, weeks: 2, days: 2, hours: 2, minutes: 2, seconds: 2 };
  const distances = upTo(120).flatMap((power) => [1.25 ** power, -(1.25 ** power)]);
  return [
    // These 24 moments take in every hour, month and weekday.
    ...upTo(24).map((index) => format(new Date(2024, index, 1, index), EVERY_DATE_FIELD, { locale })),
    ...upTo(15).map((day) => formatRelative(addDays(base, day), addDays(base, 9), { locale })),
    ...distances.map((ms) =>
      formatDistance(base.getTime() + ms, base, { locale, addSuffix: true, includeSeconds: true }),
    ),
    formatDuration(everyUnit, { locale }),
  ];
}

/** What the app prints in a language: its string tables, its dates and its own name. */
export async function requiredCharacters(language: Language): Promise<string[]> {
  const text = [
    OWN_NAMES[language],
    ...dateStrings(DATE_LOCALES[language]),
    ...(await tableStrings(language)),
  ];
  return [...new Set(text.join('').replace(/\p{Control}/gu, ''))];
}

/** Kept wherever a family has them, for store prices and for text that code puts together. */
export function spareCharacters(): string[] {
  const latinAndCurrency = upTo(0x10000)
    .map((codePoint) => String.fromCodePoint(codePoint))
    .filter((character) => /[ -~\u00a0-ÿ\p{Currency_Symbol}]/u.test(character));
  return [...latinAndCurrency, ...PUNCTUATION, ...'円元'];
}
