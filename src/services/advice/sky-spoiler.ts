import { HOUR_MS } from '@/constants/durations';
import type { en } from '@/i18n/locales/en';
import type { Formatter } from '@/lib/formatter';
import type { UtcOffsets } from '@/lib/local-time';
import type { Forecast, HourlyRow } from '@/services/forecast/forecast';
import { getConditionsAt, getHourlyRows } from '@/services/forecast/forecast-rows';
import {
  getPrecipitationIntensity,
  getWeatherCategory,
  type PrecipitationCategory,
  type WeatherCategory,
} from '@/services/forecast/weather-code';

import { getHourInterval, hasOverlap } from './advice-window';
import { getRainLevel, hasAmount, needsUmbrella } from './rain-level';
import type { UmbrellaAdvice } from './umbrella';

const SPOILER_DURATION_MS = 6 * HOUR_MS;

type SpoilerKind = PrecipitationCategory | 'clearing';
type SpoilerWording = keyof typeof en.advice.spoiler;

export interface SkySpoiler {
  kind: SpoilerKind;
  startsAt: number;
  /** Adapts the sentence to the probability, so that it agrees with the verdict. */
  wording: SpoilerWording;
  utcOffsets: UtcOffsets;
}

interface SkyChange {
  kind: SpoilerKind;
  from: WeatherCategory;
  to: WeatherCategory;
  row: HourlyRow;
  startsAt: number;
}

function isPrecipitation(category: WeatherCategory): category is PrecipitationCategory {
  return category === 'rain' || category === 'snow' || category === 'thunder';
}

function getChangeKind(from: WeatherCategory, to: WeatherCategory): SpoilerKind | null {
  if (from === to) return null;
  if (isPrecipitation(to)) return to;
  return isPrecipitation(from) || to === 'clear' ? 'clearing' : null;
}

function findFirstChange(forecast: Forecast, umbrella: UmbrellaAdvice): SkyChange | null {
  const now = umbrella.window.startsAt;
  const currentCode = getConditionsAt(forecast, now)?.weatherCode ?? null;
  let from = currentCode === null ? null : getWeatherCategory(currentCode);

  for (const row of getHourlyRows(forecast, now, now + SPOILER_DURATION_MS + 1)) {
    if (row.weatherCode === null) continue;
    const to = getWeatherCategory(row.weatherCode);
    const kind = from === null ? null : getChangeKind(from, to);
    if (row.time > now) {
      if (from !== null && kind !== null) return { kind, from, to, row, startsAt: row.time };
      // Under a sky that is clear now, the end of a passing cloud is not a clearing.
      if (from !== 'clear') from = to;
    } else if (from !== null && !isPrecipitation(from) && isPrecipitation(to)) {
      // It is dry now in an hour coded as wet. Only the nowcast tells whether that is still to come.
      const step = umbrella.steps.find(hasAmount);
      if (step !== undefined && step.time < row.time + HOUR_MS)
        return { kind: to, from, to, row, startsAt: step.time };
    }
  }
  return null;
}

function getClearingWording(change: SkyChange, umbrella: UmbrellaAdvice): SpoilerWording {
  const { from, to, row, startsAt } = change;
  const remainingSpells = umbrella.spells.filter((spell) => spell.endsAt > startsAt);
  const isStillWet =
    needsUmbrella(row) || remainingSpells.some((spell) => spell.startsAt <= startsAt);
  const hasRainLater =
    remainingSpells.length > 0 ||
    umbrella.rows.filter(needsUmbrella).some(({ time }) => time > startsAt) ||
    umbrella.lookaheadRows
      .filter(needsUmbrella)
      .some(({ time }) => time > startsAt && time - startsAt <= SPOILER_DURATION_MS);

  if (from === 'fog') return 'fogLifting';
  if (from === 'cloud') return isStillWet || hasRainLater ? 'clearSpells' : 'clearing';
  if (isStillWet) return 'mayEase';
  if (hasRainLater) return 'break';
  if (to === 'clear') return 'clearing';
  return to === 'fog' ? 'dryFog' : 'dryCloud';
}

function getWording(change: SkyChange, umbrella: UmbrellaAdvice): SpoilerWording {
  const { kind, from, row, startsAt } = change;
  if (kind === 'clearing') return getClearingWording(change, umbrella);
  if (isPrecipitation(from) && kind !== 'thunder') return `${kind}Turning`;

  const isCertain =
    getRainLevel(row) === 'take' ||
    umbrella.spells.some(
      (spell) => spell.level === 'take' && hasOverlap(spell, getHourInterval(row)),
    );
  if (isCertain) return startsAt <= umbrella.window.startsAt ? `${kind}Imminent` : kind;
  if (startsAt <= umbrella.window.startsAt) return `${kind}PossibleSoon`;
  const isTrace =
    getRainLevel(row) === 'none' && getPrecipitationIntensity(row.weatherCode) === 'light';
  return isTrace && kind !== 'thunder' ? `${kind}Trace` : `${kind}Possible`;
}

/** Returns the first change of sky within 6 hours of the time for which `umbrella` was computed. */
export function getSkySpoiler(forecast: Forecast, umbrella: UmbrellaAdvice): SkySpoiler | null {
  const change = findFirstChange(forecast, umbrella);
  if (change === null) return null;
  const { kind, startsAt } = change;
  return { kind, startsAt, wording: getWording(change, umbrella), utcOffsets: forecast.utcOffsets };
}

/** True if `spoiler` only names the end of the current rain, which the umbrella reason names too. */
export function repeatsReason(spoiler: SkySpoiler, umbrella: UmbrellaAdvice): boolean {
  return (
    (spoiler.wording === 'dryCloud' || spoiler.wording === 'break') &&
    umbrella.fallingCode !== null &&
    umbrella.spells[0]?.endsAt === spoiler.startsAt
  );
}

/** "Rain from about 15:00" */
export function describeSpoiler(spoiler: SkySpoiler, formatter: Formatter): string {
  const time = formatter.formatHour(spoiler.startsAt, spoiler.utcOffsets);
  return formatter.t(`advice.spoiler.${spoiler.wording}`, { time });
}
