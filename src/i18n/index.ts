import { createInstance } from 'i18next';

import type { Translate } from '@/core/wording/sentences';
import guidance from '@/locales/en.json';
import community from '@/locales/parts/community.json';
import device from '@/locales/parts/device.json';
import kit from '@/locales/parts/kit.json';
import search from '@/locales/parts/search.json';
import transit from '@/locales/parts/transit.json';

const en = { ...kit, ...device, ...transit, ...search, ...community, ...guidance };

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
