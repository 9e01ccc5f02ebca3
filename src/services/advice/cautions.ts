import type { Formatter } from '@/lib/formatter';
import { getPrecipitationCategory, isFreezingRain } from '@/services/forecast/weather-code';

import { isUmbrellaLevel } from './rain-level';
import type { UmbrellaAdvice } from './umbrella';

export const STRONG_WIND_KMH = 39;

export type Caution = 'thunder' | 'freezingRain' | 'wind' | 'rainAndSnow';

/** Returns the notes under the reason, most serious first. None of them changes the verdict. */
export function getCautions(advice: UmbrellaAdvice): Caution[] {
  const spellRows = advice.spells.flatMap((spell) => spell.rows);
  const spellCodes = [advice.fallingCode, ...spellRows.map((row) => row.weatherCode)];
  const spellCategories = spellCodes.map(getPrecipitationCategory);
  // Thunder and ice matter even in an hour whose probability is low.
  const codes = [...spellCodes, ...advice.rows.map((row) => row.weatherCode)];
  const expectsRain = isUmbrellaLevel(advice.verdict) && advice.precipitationType === 'rain';

  const cautions: Caution[] = [];
  if (codes.some((code) => getPrecipitationCategory(code) === 'thunder')) cautions.push('thunder');
  if (codes.some(isFreezingRain)) cautions.push('freezingRain');
  if (expectsRain && spellRows.some((row) => (row.windSpeedKmh ?? 0) >= STRONG_WIND_KMH)) {
    cautions.push('wind');
  }
  if (spellCategories.includes('snow') && spellCategories.includes('rain')) {
    cautions.push('rainAndSnow');
  }
  return cautions;
}

export function describeCaution(caution: Caution, { t }: Formatter): string {
  return t(`advice.caution.${caution}`);
}
