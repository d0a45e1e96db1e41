import { createInstance } from 'i18next';

import { CONTENT } from './content';
import { phone as en } from './en/phone';
import { phone as ja } from './ja/phone';
import { phone as zh } from './zh/phone';

const resources = {
  en: { translation: { ...en, ...CONTENT.en } },
  ja: { translation: { ...ja, ...CONTENT.ja } },
  zh: { translation: { ...zh, ...CONTENT.zh } },
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: typeof resources.en;
  }
}

export const i18n = createInstance();

// React escapes text itself.
void i18n.init({ resources, lng: 'en', initAsync: false, interpolation: { escapeValue: false } });
