import { CONTENT } from './content';
import { watch as en } from './en/watch';
import { watch as ja } from './ja/watch';
import { watch as zh } from './zh/watch';

export const WATCH_TEXT = {
  en: { words: en, ...CONTENT.en },
  ja: { words: ja, ...CONTENT.ja },
  zh: { words: zh, ...CONTENT.zh },
};

export type WatchText = typeof WATCH_TEXT.en;

/** Fills in `{{placeholders}}`. i18next does not run in the Apple Watch's engine. */
export function fill(template: string, values: Record<string, string | number>): string {
  return template.replace(/{{(\w+)}}/g, (_, name: string) => String(values[name]));
}
