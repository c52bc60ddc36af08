import { createInstance } from 'i18next';
import en from '@/translations/en.json';

export const i18n = createInstance({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // React renders interpolated values as text.
  interpolation: { escapeValue: false },
});

void i18n.init();
