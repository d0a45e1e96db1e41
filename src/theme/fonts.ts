import type { Language } from '@/domain/language';

const FAMILIES: Record<Language, string> = { en: 'Inter', ja: 'NotoSansJP', zh: 'NotoSansSC' };

export type Weight = 'Regular' | 'SemiBold' | 'ExtraBold';

/** Japanese and Chinese share characters but not their shapes, so the font follows the language. */
export function fontFamily(language: Language, weight: Weight): string {
  return `${FAMILIES[language]}-${weight}`;
}

/** Small text may double with the system's text size. Large text grows less, as the systems' own titles do. */
export function maxTextScale(fontSize: number): number {
  return Math.max(1, Math.min(2, 40 / fontSize));
}
