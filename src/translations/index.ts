// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import type { Language } from '../services/api';
import { am } from './am';
import { en } from './en';
import { om } from './om';

export const DEFAULT_LANGUAGE: Language = 'en';

/** Each language's name in that language. */
export const languageNames: Record<Language, string> = {
  en: 'English',
  am: 'አማርኛ',
  om: 'Afaan Oromoo',
};

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: { translation: en }, am: { translation: am }, om: { translation: om } },
  lng: DEFAULT_LANGUAGE,
  fallbackLng: DEFAULT_LANGUAGE,
  initAsync: false,
  // React Native renders text, not HTML.
  interpolation: { escapeValue: false },
});

export function applyLanguage(language: Language | null): void {
  const nextLanguage = language ?? DEFAULT_LANGUAGE;
  if (i18n.language !== nextLanguage) {
    void i18n.changeLanguage(nextLanguage);
  }
}
