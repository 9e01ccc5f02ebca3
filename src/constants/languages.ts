export const LANGUAGES = [
  'en',
  'ko',
  'ja',
  'zh-Hans',
  'es',
  'pt-BR',
  'de',
  'fr',
  'id',
  'ar',
] as const;

export type Language = (typeof LANGUAGES)[number];

/** Each language's name in that language, so that it can be found from any other. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  ko: '한국어',
  ja: '日本語',
  'zh-Hans': '简体中文',
  es: 'Español',
  'pt-BR': 'Português (Brasil)',
  de: 'Deutsch',
  fr: 'Français',
  id: 'Bahasa Indonesia',
  ar: 'العربية',
};

export function isRightToLeft(language: Language): boolean {
  return language === 'ar';
}
