import { z } from 'zod';

import type { City } from './city';
import { InvalidRequestError, parseRequest } from './invalid-request';

const LANGUAGE_TAGS = ['en', 'ko', 'ja', 'zh', 'es', 'pt', 'de', 'fr', 'id', 'ar'] as const;
/** The provider sets `country` only for independent states. */
const TERRITORY_CODES = ['HK', 'SJ'];

// An unknown tag silently means English.
const languageSchema = z.enum(LANGUAGE_TAGS).catch('en');

const searchSchema = z.object({
  name: z.string(),
  language: languageSchema,
  count: z.coerce.number().int().min(1).max(100).default(10),
  countryCode: z.string().optional(),
});
const getSchema = z.object({ id: z.coerce.number().int(), language: languageSchema });

function normalizeName(name: string): string {
  const withoutAccents = name
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC');
  return withoutAccents.toLowerCase().replaceAll('ø', 'o').replaceAll('-', ' ').trim();
}

function getLocalName(city: City, language: string): string {
  return city.names[language] ?? city.name;
}

function getCountryName(city: City, language: string): string | undefined {
  if (TERRITORY_CODES.includes(city.countryCode)) return undefined;
  return new Intl.DisplayNames(language, { type: 'region' }).of(city.countryCode);
}

/** Two characters match a whole name only, and three or more match its start. */
function matchesName(city: City, text: string, language: string): boolean {
  const names = [city.name, getLocalName(city, language)].map(normalizeName);
  if (text.length < 2) return false;
  return names.some((name) => (text.length === 2 ? name === text : name.startsWith(text)));
}

function matchesQualifier(city: City, qualifier: string, language: string): boolean {
  const regions = [city.countryCode, city.admin1, getCountryName(city, language)];
  return regions.some((region) => region !== undefined && normalizeName(region) === qualifier);
}

/** Empty and zero fields are omitted. */
function buildResult(city: City, language: string): object {
  const name = getLocalName(city, language);
  const fields = {
    id: city.id,
    name,
    latitude: city.latitude,
    longitude: city.longitude,
    feature_code: city.featureCode ?? 'PPL',
    country_code: city.countryCode,
    timezone: city.timezone,
    population: city.population,
    country: getCountryName(city, language),
    admin1: city.admin1 === city.name ? name : city.admin1,
  };
  return Object.fromEntries(Object.entries(fields).filter(([, value]) => Boolean(value)));
}

/** Builds the reply of `/v1/search`, which has no `results` key when nothing matches. */
export function buildSearchReply(cities: City[], parameters: unknown): object {
  const { name, language, count, countryCode } = parseRequest(searchSchema, parameters);
  const [text = '', qualifier] = name.split(',', 2).map(normalizeName);
  const results = cities
    .filter((city) => matchesName(city, text, language))
    .filter((city) => !qualifier || matchesQualifier(city, qualifier, language))
    .filter((city) => countryCode === undefined || city.countryCode === countryCode)
    .sort((first, second) => (second.population ?? 0) - (first.population ?? 0))
    .slice(0, count)
    .map((city) => buildResult(city, language));
  return { ...(results.length > 0 && { results }), generationtime_ms: 0.2 };
}

/** Builds the reply of `/v1/get`. */
export function buildLocationReply(cities: City[], parameters: unknown): object {
  const { id, language } = parseRequest(getSchema, parameters);
  const city = cities.find((candidate) => candidate.id === id);
  if (city === undefined) throw new InvalidRequestError('Location ID not found.');
  return buildResult(city, language);
}
