import type { Formatter } from '@/lib/formatter';
import { getMaximum } from '@/lib/numbers';
import { getPrecipitationIntensity, type Intensity } from '@/services/forecast/weather-code';

import { getHourInterval, getPeriod } from './advice-window';
import {
  getPrevailingType,
  getVerdict,
  hasAmount,
  hasPrecipitationCode,
  HEAVY_RATE_MM_PER_HOUR,
  needsUmbrella,
  TAKE_PROBABILITY,
} from './rain-level';
import type { RainSpell } from './rain-spells';
import { describeSpan, describeSpanPair, getOpenExtent } from './time-span';
import { getDecidingSpells, type UmbrellaAdvice } from './umbrella';
import { describeFalling } from './umbrella-headline';

/** From this probability a `none` verdict no longer promises a dry day. */
const DOUBT_PROBABILITY = 20;
/** The reason calls rain light only below this rate, which is stricter than the nowcast's bars. */
const LIGHT_WORDING_LIMIT_MM_PER_HOUR = 1;

const INTENSITY_RANKS: Record<Intensity, number> = { light: 1, moderate: 2, heavy: 3 };

function getIntensityRank(code: number | null): number {
  const intensity = getPrecipitationIntensity(code);
  return intensity === null ? 0 : INTENSITY_RANKS[intensity];
}

function getSpellIntensity(spells: readonly RainSpell[]): Intensity {
  const rows = spells.flatMap((spell) => spell.rows);
  const maxMm = getMaximum(rows.map((row) => row.precipitationMm)) ?? 0;
  const intensities = rows.map((row) => getPrecipitationIntensity(row.weatherCode));
  if (maxMm >= HEAVY_RATE_MM_PER_HOUR || intensities.includes('heavy')) return 'heavy';
  const isLight = maxMm > 0 && maxMm < LIGHT_WORDING_LIMIT_MM_PER_HOUR;
  return isLight && !intensities.includes('moderate') ? 'light' : 'moderate';
}

/** Names one or two spells, and sums up more. Returns null for none. */
function describeSpells(
  spells: readonly RainSpell[],
  { window }: UmbrellaAdvice,
  formatter: Formatter,
): string | null {
  const first = spells[0];
  const last = spells[spells.length - 1];
  if (first === undefined || last === undefined) return null;
  if (spells.length === 1) return describeSpan(first, window, formatter);
  if (spells.length === 2) return describeSpanPair(first, last, window, formatter);
  const span = describeSpan({ ...last, startsAt: first.startsAt }, window, formatter);
  return formatter.t('advice.span.onAndOff', { span });
}

function describeFallingReason(
  advice: UmbrellaAdvice,
  spell: RainSpell,
  fallingCode: number,
  formatter: Formatter,
): string {
  const { t } = formatter;
  const end = formatter.formatHour(spell.endsAt, advice.window.utcOffsets);
  const fallingNow = describeFalling(fallingCode, formatter);

  const laterSpells = advice.spells.slice(1);
  const span = describeSpells(laterSpells, advice, formatter);
  if (span !== null) {
    const key = laterSpells.some(({ level }) => level === 'take') ? 'returns' : 'mayReturn';
    const reason = t(`advice.reason.falling.${key}`, { falling: fallingNow, end, span });
    return getSpellIntensity(laterSpells) === 'heavy'
      ? t('advice.reason.heavy', { reason })
      : reason;
  }

  const isHeavierLater = spell.rows.some(
    (row) =>
      row.time > advice.window.startsAt &&
      getIntensityRank(row.weatherCode) > getIntensityRank(fallingCode),
  );
  const falling = isHeavierLater
    ? t('advice.reason.heavierLater', { falling: fallingNow })
    : fallingNow;

  // Under a `none` verdict the headline already says what is falling.
  const group = advice.verdict === 'none' ? 'passing' : 'falling';
  if (spell.isOpenEnded) {
    return group === 'passing'
      ? t('advice.reason.passing.continues')
      : t(`advice.reason.falling.${getOpenExtent(spell, advice.window)}`, { falling });
  }
  const endsTomorrow = getPeriod(spell, advice.window) === 'tonightAndTomorrow';
  return t(`advice.reason.${group}.${endsTomorrow ? 'endsTomorrow' : 'ends'}`, { falling, end });
}

function describeWetReason(advice: UmbrellaAdvice, formatter: Formatter): string {
  const { t } = formatter;
  const { verdict, maxProbability } = advice;
  // A verdict from the nowcast or from an amount would look wrong beside a low probability.
  const showsChance = verdict === 'maybe' || (maxProbability ?? 0) >= TAKE_PROBABILITY;
  const spells = showsChance ? advice.spells : getDecidingSpells(advice);
  const values = {
    chance: formatter.formatPercent(maxProbability),
    span: describeSpells(spells, advice, formatter),
  };
  const reason = showsChance
    ? t(spells.length === 1 ? 'advice.reason.chance' : 'advice.reason.maxChance', values)
    : t(`advice.reason.expected.${advice.precipitationType}`, values);

  const intensity = getSpellIntensity(spells);
  return intensity === 'moderate' ? reason : t(`advice.reason.${intensity}`, { reason });
}

function describeDryReason(advice: UmbrellaAdvice, formatter: Formatter): string {
  const { t } = formatter;
  const { window } = advice;
  if (!advice.isComplete) return t('advice.reason.incomplete');

  const laterRows = advice.lookaheadRows.filter(needsUmbrella);
  if (laterRows[0] !== undefined) {
    const interval = { ...getHourInterval(laterRows[0]), isOpenEnded: true };
    const likelihood = getVerdict(laterRows, []) === 'take' ? 'likely' : 'possible';
    return t(`advice.reason.later.${getPrevailingType(laterRows)}.${likelihood}`, {
      span: describeSpan(interval, window, formatter),
    });
  }

  const rows = [...advice.rows, ...advice.lookaheadRows];
  const probability = getMaximum(rows.map((row) => row.precipitationProbability)) ?? 0;
  const hasTrace = rows.some(hasPrecipitationCode) || [...rows, ...advice.steps].some(hasAmount);
  const day = window.isTomorrow ? 'tomorrow' : 'today';
  if (!hasTrace && probability < DOUBT_PROBABILITY) return t(`advice.reason.dry.${day}`);
  if (probability === 0) return t(`advice.reason.mostlyDry.${day}`);
  return t(`advice.reason.unlikely.${day}`, { chance: formatter.formatPercent(probability) });
}

/** How likely, when and how hard, in one line: "70% chance, 14:00 to 18:00". */
export function describeReason(advice: UmbrellaAdvice, formatter: Formatter): string {
  const { verdict, fallingCode, spells } = advice;
  if (verdict === null) {
    const hasRows = advice.rows.length > 0;
    return formatter.t(hasRows ? 'advice.reason.noData' : 'advice.reason.expired');
  }
  if (fallingCode !== null && spells[0] !== undefined) {
    return describeFallingReason(advice, spells[0], fallingCode, formatter);
  }
  return verdict === 'none'
    ? describeDryReason(advice, formatter)
    : describeWetReason(advice, formatter);
}
