// Hermes has no Intl.PluralRules, and i18next looks for it when it initializes.
import 'intl-pluralrules';
import { createInstance, type i18n } from 'i18next';

import type { Language } from '@/lib/settings/types';

import en from './en.json';
import es from './es.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: 'en',
    resources: { en: { translation: en }, es: { translation: es satisfies typeof en } },
    initAsync: false,
    // React Native renders text as text, and the HTML reports escape in their templates.
    interpolation: { escapeValue: false },
  });
  return instance;
}
