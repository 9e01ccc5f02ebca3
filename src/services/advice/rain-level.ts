import type { HourlyRow, NowcastStep } from '@/services/forecast/forecast';
import { getPrecipitationCategory } from '@/services/forecast/weather-code';

export const TAKE_PROBABILITY = 50;
export const MAYBE_PROBABILITY = 30;
/** Applies to a nowcast step, and to an hourly row that has no probability. */
export const TAKE_AMOUNT_MM = 0.2;
/** The provider's lower bound for heavy rain. */
export const HEAVY_RATE_MM_PER_HOUR = 7.6;

export type Verdict = 'none' | 'maybe' | 'take';
/** The verdict that one hour alone would give. */
export type RainLevel = Verdict | 'unknown';

export function hasPrecipitationCode({ weatherCode }: { weatherCode: number | null }): boolean {
  return getPrecipitationCategory(weatherCode) !== null;
}

export function getRainLevel(row: HourlyRow | null): RainLevel {
  if (row === null) return 'unknown';
  const { precipitationProbability, precipitationMm, weatherCode } = row;
  if (precipitationProbability !== null) {
    if (precipitationProbability >= TAKE_PROBABILITY) return 'take';
    return precipitationProbability >= MAYBE_PROBABILITY ? 'maybe' : 'none';
  }
  if (precipitationMm === null && weatherCode === null) return 'unknown';
  return (precipitationMm ?? 0) >= TAKE_AMOUNT_MM || hasPrecipitationCode(row) ? 'take' : 'none';
}

export function isUmbrellaLevel(level: RainLevel | null): boolean {
  return level === 'take' || level === 'maybe';
}

export function needsUmbrella(row: HourlyRow): boolean {
  return isUmbrellaLevel(getRainLevel(row));
}

/** True if either model, the probability or the weather code, expects precipitation. */
export function isWetRow(row: HourlyRow): boolean {
  return needsUmbrella(row) || hasPrecipitationCode(row);
}

export function isWetStep(step: NowcastStep): boolean {
  return (step.precipitationMm ?? 0) >= TAKE_AMOUNT_MM;
}

export function hasAmount({ precipitationMm }: { precipitationMm: number | null }): boolean {
  return (precipitationMm ?? 0) > 0;
}

export function getVerdict(rows: readonly HourlyRow[], steps: readonly NowcastStep[]): Verdict {
  if (steps.some(isWetStep) || rows.some((row) => getRainLevel(row) === 'take')) return 'take';
  return rows.some(needsUmbrella) ? 'maybe' : 'none';
}

export type PrecipitationType = 'rain' | 'snow';

type TypedConditions = Pick<HourlyRow, 'weatherCode' | 'temperature'>;

/** Under a dry or missing code, the temperature decides what would fall. */
function getPrecipitationType(conditions: TypedConditions): PrecipitationType {
  const category = getPrecipitationCategory(conditions.weatherCode);
  if (category !== null) return category === 'snow' ? 'snow' : 'rain';
  return conditions.temperature !== null && conditions.temperature <= 0 ? 'snow' : 'rain';
}

/** Returns `snow` if at least half of the hours are snow. Precipitation codes outweigh temperatures. */
export function getPrevailingType(hours: readonly TypedConditions[]): PrecipitationType {
  const codedHours = hours.filter(hasPrecipitationCode);
  const countedHours = codedHours.length > 0 ? codedHours : hours;
  const snowCount = countedHours.filter((hour) => getPrecipitationType(hour) === 'snow').length;
  return snowCount > 0 && snowCount * 2 >= countedHours.length ? 'snow' : 'rain';
}
