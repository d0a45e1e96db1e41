import { createContext, useContext } from 'react';

import type { Language } from '@/domain/language';

/** Every piece of text needs it to pick its font, and a context is far cheaper than a subscription each. */
export const LanguageContext = createContext<Language>('en');

export function useLanguage(): Language {
  return useContext(LanguageContext);
}
