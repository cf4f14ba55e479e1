import { createInstance } from 'i18next';

import type { Translate } from '@/core/wording/sentences';
import en from '@/locales/en.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const i18n = createInstance();

void i18n.init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // Sentences are shown as React text or spoken, never put in HTML.
  interpolation: { escapeValue: false },
});

export const t = i18n.t as Translate;
