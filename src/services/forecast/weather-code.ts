import type { WeatherIconId } from '@/constants/weather-icons';
import type { en } from '@/i18n/locales/en';
import type { Formatter } from '@/lib/formatter';

/** Ascending by severity. */
const WEATHER_CATEGORIES = ['clear', 'cloud', 'fog', 'rain', 'snow', 'thunder'] as const;

export type WeatherCategory = (typeof WEATHER_CATEGORIES)[number];
export type PrecipitationCategory = Extract<WeatherCategory, 'rain' | 'snow' | 'thunder'>;
export type Intensity = 'light' | 'moderate' | 'heavy';

interface WeatherCodeDetails {
  code: number;
  name: keyof typeof en.weather.conditions;
  icon: WeatherIconId;
  nightIcon?: WeatherIconId;
  /** How hard it falls; absent for dry weather. */
  intensity?: Intensity;
}

/** The provider's WMO codes, each category ascending by severity. */
// prettier-ignore
const WEATHER_CODES: readonly WeatherCodeDetails[] = [
  { code: 0, name: 'clear', icon: 'clear-day', nightIcon: 'clear-night' },
  { code: 1, name: 'mostlyClear', icon: 'mostly-clear-day', nightIcon: 'mostly-clear-night' },
  { code: 2, name: 'partlyCloudy', icon: 'partly-cloudy-day', nightIcon: 'partly-cloudy-night' },
  { code: 3, name: 'overcast', icon: 'overcast' },
  { code: 45, name: 'fog', icon: 'fog' },
  { code: 48, name: 'freezingFog', icon: 'fog' },
  { code: 51, name: 'lightDrizzle', icon: 'drizzle', intensity: 'light' },
  { code: 53, name: 'drizzle', icon: 'drizzle', intensity: 'light' },
  { code: 55, name: 'heavyDrizzle', icon: 'drizzle', intensity: 'light' },
  { code: 80, name: 'lightShowers', icon: 'showers-day', nightIcon: 'showers-night', intensity: 'light' },
  { code: 61, name: 'lightRain', icon: 'rain', intensity: 'light' },
  { code: 81, name: 'showers', icon: 'showers-day', nightIcon: 'showers-night', intensity: 'moderate' },
  { code: 63, name: 'rain', icon: 'rain', intensity: 'moderate' },
  { code: 56, name: 'freezingDrizzle', icon: 'freezing-rain', intensity: 'light' },
  { code: 57, name: 'freezingDrizzle', icon: 'freezing-rain', intensity: 'light' },
  { code: 66, name: 'freezingRain', icon: 'freezing-rain', intensity: 'light' },
  { code: 65, name: 'heavyRain', icon: 'heavy-rain', intensity: 'heavy' },
  { code: 82, name: 'heavyShowers', icon: 'heavy-rain', intensity: 'heavy' },
  { code: 67, name: 'freezingRain', icon: 'freezing-rain', intensity: 'heavy' },
  { code: 77, name: 'snowGrains', icon: 'snow', intensity: 'light' },
  { code: 71, name: 'lightSnow', icon: 'snow', intensity: 'light' },
  { code: 85, name: 'snowShowers', icon: 'snow', intensity: 'light' },
  { code: 73, name: 'snow', icon: 'snow', intensity: 'moderate' },
  { code: 86, name: 'heavySnowShowers', icon: 'heavy-snow', intensity: 'heavy' },
  { code: 75, name: 'heavySnow', icon: 'heavy-snow', intensity: 'heavy' },
  { code: 95, name: 'thunderstorm', icon: 'thunder', intensity: 'moderate' },
  { code: 96, name: 'hailstorm', icon: 'thunder', intensity: 'heavy' },
  { code: 99, name: 'hailstorm', icon: 'thunder', intensity: 'heavy' },
];

const DETAILS_BY_CODE = new Map(WEATHER_CODES.map((details) => [details.code, details]));

/** For a code that is not in `WEATHER_CODES`. */
const DETAILS_BY_CATEGORY: Record<WeatherCategory, Omit<WeatherCodeDetails, 'code'>> = {
  clear: { name: 'clear', icon: 'clear-day', nightIcon: 'clear-night' },
  cloud: { name: 'cloudy', icon: 'overcast' },
  fog: { name: 'fog', icon: 'fog' },
  rain: { name: 'rain', icon: 'rain', intensity: 'moderate' },
  snow: { name: 'snow', icon: 'snow', intensity: 'moderate' },
  thunder: { name: 'thunderstorm', icon: 'thunder', intensity: 'moderate' },
};

function getDetails(code: number): Omit<WeatherCodeDetails, 'code'> {
  return DETAILS_BY_CODE.get(code) ?? DETAILS_BY_CATEGORY[getWeatherCategory(code)];
}

/** A code outside the known ranges is cloud. */
export function getWeatherCategory(code: number): WeatherCategory {
  if (code === 0 || code === 1) return 'clear';
  if (code === 45 || code === 48) return 'fog';
  if ((code >= 51 && code <= 67) || (code >= 80 && code <= 82)) return 'rain';
  if ((code >= 71 && code <= 77) || code === 85 || code === 86) return 'snow';
  if (code >= 95 && code <= 99) return 'thunder';
  return 'cloud';
}

/** Returns what falls under `code`, or null for dry weather and for a missing code. */
export function getPrecipitationCategory(code: number | null): PrecipitationCategory | null {
  if (code === null) return null;
  const category = getWeatherCategory(code);
  return category === 'rain' || category === 'snow' || category === 'thunder' ? category : null;
}

/** Returns null for dry weather and for a missing code. */
export function getPrecipitationIntensity(code: number | null): Intensity | null {
  return code === null ? null : (getDetails(code).intensity ?? null);
}

export function isFreezingRain(code: number | null): boolean {
  return code === 56 || code === 57 || code === 66 || code === 67;
}

function compareSeverity(first: number, second: number): number {
  const getCategoryIndex = (code: number): number =>
    WEATHER_CATEGORIES.indexOf(getWeatherCategory(code));
  const getCodeIndex = (code: number): number =>
    WEATHER_CODES.findIndex((details) => details.code === code);
  return (
    getCategoryIndex(first) - getCategoryIndex(second) || getCodeIndex(first) - getCodeIndex(second)
  );
}

/** Returns null if every code is missing. */
export function getMostSevereCode(codes: readonly (number | null)[]): number | null {
  let mostSevere: number | null = null;
  for (const code of codes) {
    if (code === null || code === mostSevere) continue;
    if (mostSevere === null || compareSeverity(code, mostSevere) > 0) mostSevere = code;
  }
  return mostSevere;
}

export function getWeatherIconId(code: number | null, isDay: boolean): WeatherIconId {
  if (code === null) return 'unknown';
  const { icon, nightIcon = icon } = getDetails(code);
  return isDay ? icon : nightIcon;
}

/** Names the weather of `code`: "Light rain". */
export function describeCondition(code: number | null, { t }: Formatter): string {
  return t(`weather.conditions.${code === null ? 'unknown' : getDetails(code).name}`);
}
