import type { Language } from '@/domain/language';

import { projectPath } from '../paths';

export const FAMILIES: Record<Language, { name: string; sourcePackage: string }> = {
  en: { name: 'Inter', sourcePackage: '@expo-google-fonts/inter' },
  ja: { name: 'NotoSansJP', sourcePackage: '@expo-google-fonts/noto-sans-jp' },
  zh: { name: 'NotoSansSC', sourcePackage: '@expo-google-fonts/noto-sans-sc' },
};

export const WEIGHTS = [
  { style: 'Regular', weight: 400 },
  { style: 'SemiBold', weight: 600 },
  { style: 'ExtraBold', weight: 800 },
];

export function fontPath(language: Language, style: string): string {
  return projectPath('assets/fonts', `${FAMILIES[language].name}-${style}.ttf`);
}
