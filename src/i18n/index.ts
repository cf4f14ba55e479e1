import { createInstance } from 'i18next';

import type { Translate } from '@/core/translate';
import en from '@/locales/en.json';

export const i18n = createInstance();

i18n.init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // Sentences are shown as React text or spoken, never put in HTML.
  interpolation: { escapeValue: false },
});

export const t: Translate = (key, values) => i18n.t(key, values ?? {});
