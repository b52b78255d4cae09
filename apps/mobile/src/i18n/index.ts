import './plural-rules';
import { createInstance, type i18n } from 'i18next';
import { de } from './locales/de';
import { en } from './locales/en';
import { fr } from './locales/fr';
import { ru } from './locales/ru';
import { tr } from './locales/tr';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const TRANSLATIONS = { en, de, fr, tr, ru };

/** Every language is bundled, so switching is immediate and works offline. */
export function createI18n(): i18n {
  const instance = createInstance();
  void instance.init({
    lng: 'en',
    fallbackLng: 'en',
    initAsync: false,
    resources: Object.fromEntries(
      Object.entries(TRANSLATIONS).map(([language, translation]) => [language, { translation }]),
    ),
    // React draws every value as text, so escaping would only show as entities.
    interpolation: { escapeValue: false },
  });
  return instance;
}
