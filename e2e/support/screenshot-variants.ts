import { z } from 'zod';

import { LANGUAGES, type Language } from '@/constants/languages';

const DEFAULT_VARIANTS = 'light,dark,de,ar';

export interface Variant {
  name: string;
  language: Language;
  locale: string;
  colorScheme: 'light' | 'dark';
}

const variantNameSchema = z.enum(['light', 'dark', ...LANGUAGES]);

export function getDeviceLocale(language: Language): string {
  return language === 'en' ? 'en-GB' : new Intl.Locale(language).maximize().baseName;
}

/** Parses a comma-separated list of `light`, `dark` and language codes, or `languages` for all ten. */
export function parseVariants(list = DEFAULT_VARIANTS): Variant[] {
  return (list === 'languages' ? LANGUAGES : list.split(',')).map((text) => {
    const name = variantNameSchema.parse(text.trim());
    const language = name === 'light' || name === 'dark' ? 'en' : name;
    const colorScheme = name === 'dark' ? 'dark' : 'light';
    return { name, language, locale: getDeviceLocale(language), colorScheme };
  });
}
