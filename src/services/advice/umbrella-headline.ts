import type { VerdictIconId } from '@/constants/verdict-icons';
import type { Formatter } from '@/lib/formatter';
import {
  getPrecipitationCategory,
  getPrecipitationIntensity,
  isFreezingRain,
} from '@/services/forecast/weather-code';

import { getPeriod, getWindowInstant, NOWCAST_DURATION_MS } from './advice-window';
import { needsUmbrella } from './rain-level';
import { getDecidingSpells, type UmbrellaAdvice } from './umbrella';

const LIGHT_DRIZZLE_CODES = new Set([51, 53]);

/** "Raining now", for a precipitation code. */
export function describeFalling(code: number, { t }: Formatter): string {
  const category = getPrecipitationCategory(code);
  if (category === 'snow' || category === 'thunder') return t(`advice.falling.${category}`);
  if (isFreezingRain(code)) return t('advice.falling.freezingRain');
  if (LIGHT_DRIZZLE_CODES.has(code)) return t('advice.falling.drizzle');
  const isHeavy = getPrecipitationIntensity(code) === 'heavy';
  return t(isHeavy ? 'advice.falling.heavyRain' : 'advice.falling.rain');
}

/** Names the day only when everything behind the verdict falls after the coming midnight. */
function getHeadlineTiming(advice: UmbrellaAdvice): 'now' | 'tonight' | 'tomorrow' {
  const { window } = advice;
  if (!window.isTomorrow || advice.fallingCode !== null) return 'now';
  const spells = getDecidingSpells(advice);
  const midnight = getWindowInstant(window, 0);
  if (spells.some((spell) => spell.startsAt < midnight)) return 'now';
  return spells.every((spell) => getPeriod(spell, window) === 'tonight') ? 'tonight' : 'tomorrow';
}

function describeDryHeadline(advice: UmbrellaAdvice, formatter: Formatter): string {
  const { t } = formatter;
  if (advice.fallingCode !== null) return describeFalling(advice.fallingCode, formatter);
  if (!advice.isComplete) return t('advice.headline.probablyNone');
  const isRainImminent = advice.lookaheadRows.some(
    (row) => needsUmbrella(row) && row.time - advice.window.startsAt <= NOWCAST_DURATION_MS,
  );
  return t(isRainImminent ? 'advice.headline.noneForNow' : 'advice.headline.none');
}

/** The one line that the card, the widget and the morning notification show. */
export function describeHeadline(advice: UmbrellaAdvice, formatter: Formatter): string {
  const { t } = formatter;
  const { verdict } = advice;
  if (verdict === null) return t('advice.headline.unknown');
  if (verdict === 'none') return describeDryHeadline(advice, formatter);

  const timing = getHeadlineTiming(advice);
  if (advice.precipitationType === 'rain') return t(`advice.headline.${verdict}.${timing}`);
  const isCertain = verdict === 'take' || getPrecipitationCategory(advice.fallingCode) === 'snow';
  return t(`advice.headline.${isCertain ? 'snow' : 'maybeSnow'}.${timing}`);
}

export function getVerdictIconId(advice: UmbrellaAdvice): VerdictIconId {
  const { verdict, fallingCode } = advice;
  if (verdict === null) return 'unknown';
  if (verdict !== 'none') return advice.precipitationType === 'snow' ? 'snow' : verdict;
  if (fallingCode === null) return 'none';
  return getPrecipitationCategory(fallingCode) === 'snow' ? 'snow' : 'drizzle';
}
