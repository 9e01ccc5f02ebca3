// Hermes has no Intl.PluralRules, without which i18next selects the wrong Arabic plural forms.
import 'intl-pluralrules';
import { createInstance, type PostProcessorModule, type TFunction } from 'i18next';

import { LANGUAGES, type Language } from '@/constants/languages';

import { ar } from './locales/ar';
import { de } from './locales/de';
import { en } from './locales/en';
import { es } from './locales/es';
import { correctSpanishClockArticles } from './locales/es/clock-article';
import { fr } from './locales/fr';
import { id } from './locales/id';
import { ja } from './locales/ja';
import { ko } from './locales/ko';
import { ptBR } from './locales/pt-br';
import { correctPortugueseClockArticles } from './locales/pt-br/clock-article';
import { zhHans } from './locales/zh-hans';

export type Translate = TFunction;

export const TRANSLATIONS = {
  en,
  ko,
  ja,
  'zh-Hans': zhHans,
  es,
  'pt-BR': ptBR,
  de,
  fr,
  id,
  ar,
} satisfies Record<Language, Record<keyof typeof en, object>>;

/** In Spanish and Portuguese, the article before a time depends on the hour. */
const clockArticles: PostProcessorModule = {
  type: 'postProcessor',
  name: 'clockArticles',
  process: (text, _key, { lng }) => {
    if (lng === 'es') return correctSpanishClockArticles(text);
    return lng === 'pt-BR' ? correctPortugueseClockArticles(text) : text;
  },
};

const i18n = createInstance().use(clockArticles);
void i18n.init({
  resources: Object.fromEntries(
    LANGUAGES.map((language) => [language, { translation: TRANSLATIONS[language] }]),
  ),
  fallbackLng: 'en',
  postProcess: clockArticles.name,
  initAsync: false,
  // No text is rendered as HTML.
  interpolation: { escapeValue: false },
});

export function getTranslator(language: Language): Translate {
  return i18n.getFixedT(language);
}
