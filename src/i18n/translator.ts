// Hermes has no Intl.PluralRules, without which i18next selects the wrong Arabic plural forms.
import 'intl-pluralrules';
import { createInstance, type TFunction } from 'i18next';

import type { Language } from '@/constants/languages';

import { ar } from './locales/ar';
import { de } from './locales/de';
import { en } from './locales/en';

export type Translate = TFunction;

const i18n = createInstance();
void i18n.init({
  resources: { en: { translation: en }, de: { translation: de }, ar: { translation: ar } },
  fallbackLng: 'en',
  initAsync: false,
  // No text is rendered as HTML.
  interpolation: { escapeValue: false },
});

export function getTranslator(language: Language): Translate {
  return i18n.getFixedT(language);
}
