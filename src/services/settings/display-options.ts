import { getCalendars, getLocales, type Locale } from 'expo-localization';

import { LANGUAGES, type Language } from '@/constants/languages';
import type { WindUnit } from '@/constants/units';
import type { FormatterOptions } from '@/lib/formatter';

import type { Settings } from './settings.repo';

/** Regions whose weather services report wind in metres per second. */
const METRES_PER_SECOND_REGIONS = new Set(['KR', 'JP', 'NO', 'SE', 'FI', 'DK', 'IS', 'RU']);

/** Returns the first of `languageTags` that the app has, whatever its region, or English. */
export function matchLanguage(languageTags: string[]): Language {
  // Android before version 15 reports Indonesian by its legacy code, "in".
  const codes = languageTags.map((tag) => getLanguageCode(tag).replace(/^in$/, 'id'));
  const matches = codes.flatMap((code) =>
    LANGUAGES.filter((language) => getLanguageCode(language) === code),
  );
  return matches[0] ?? 'en';
}

function getLanguageCode(languageTag: string): string {
  return languageTag.replace(/-.*/, '');
}

function getRegionalWindUnit({ regionCode }: Locale): WindUnit {
  if (regionCode === 'US' || regionCode === 'GB') return 'mph';
  return METRES_PER_SECOND_REGIONS.has(regionCode ?? '') ? 'ms' : 'kmh';
}

/** Combines the user's choices with the device's language, region and clock format. */
export function getDisplayOptions(settings: Settings): FormatterOptions {
  const locales = getLocales();
  return {
    language: settings.language ?? matchLanguage(locales.map((locale) => locale.languageTag)),
    temperatureUnit: settings.temperatureUnit ?? locales[0].temperatureUnit ?? 'celsius',
    windUnit: settings.windUnit ?? getRegionalWindUnit(locales[0]),
    uses24HourClock: getCalendars()[0].uses24hourClock ?? true,
  };
}
