import type { WeatherIconId } from '@/constants/weather-icons';
import type { Formatter } from '@/lib/formatter';
import type { HourlyRow } from '@/services/forecast/forecast';
import { describeCondition, getWeatherIconId } from '@/services/forecast/weather-code';

import {
  DAY_END_MINUTES,
  getHourInterval,
  getWindowInstant,
  hasOverlap,
  mergeIntervals,
} from './advice-window';
import {
  getRainLevel,
  isWetRow,
  isWetStep,
  MAYBE_PROBABILITY,
  type RainLevel,
  TAKE_AMOUNT_MM,
  TAKE_PROBABILITY,
  type Verdict,
} from './rain-level';
import { describeSpan } from './time-span';
import type { UmbrellaAdvice } from './umbrella';
import { describeReason } from './umbrella-reason';

export interface ExplainedHour {
  time: number;
  /** "15:00" */
  label: string;
  isTomorrow: boolean;
  probability: number | null;
  /** "70%" */
  chance: string;
  /** "1.2 mm" */
  amount: string;
  /** "Light rain" */
  condition: string;
  iconId: WeatherIconId;
  level: RainLevel;
  isDeciding: boolean;
}

/** The finished content of the sheet that explains the call. */
export interface UmbrellaExplanation {
  /** What decided the call, in a sentence or two. */
  decision: string;
  hours: ExplainedHour[];
  /** The dry stretches around the rain: "Dry from now until 14:00". Empty if no rain is expected. */
  dryGaps: string[];
  /** Which hours count. */
  scope: string;
  /** The rule: one line for each verdict, and one for the snow note when it applies. */
  rules: { verdict: Verdict | 'snow'; text: string }[];
}

interface Decision {
  text: string;
  /** An instant inside the hour that decided the call. */
  time: number | null;
}

function describeInstant(instant: number, advice: UmbrellaAdvice, formatter: Formatter): string {
  const { window } = advice;
  const time = formatter.formatHour(instant, window.utcOffsets);
  const isTomorrow = window.isTomorrow && instant >= getWindowInstant(window, 0);
  return formatter.t(isTomorrow ? 'advice.explanation.atTomorrow' : 'advice.explanation.at', {
    time,
  });
}

function getDecision(advice: UmbrellaAdvice, formatter: Formatter): Decision {
  const { t, formatPercent, formatPrecipitation } = formatter;
  const { verdict, maxProbability, rows } = advice;
  if (verdict === null) return { text: describeReason(advice, formatter), time: null };
  const describeWhen = (instant: number): string => describeInstant(instant, advice, formatter);

  const peakRow = rows.find(
    (row) => row.precipitationProbability === maxProbability && getRainLevel(row) === verdict,
  );
  if (peakRow !== undefined && maxProbability !== null && maxProbability > 0) {
    const text = t(`advice.explanation.peak.${verdict}`, {
      chance: formatPercent(maxProbability),
      when: describeWhen(peakRow.time),
      take: formatPercent(TAKE_PROBABILITY),
      maybe: formatPercent(MAYBE_PROBABILITY),
    });
    return { text, time: peakRow.time };
  }

  const wetStep = advice.steps.find(isWetStep);
  if (wetStep !== undefined) {
    const text = t('advice.explanation.nowcast', {
      amount: formatPrecipitation(wetStep.precipitationMm),
      when: describeWhen(wetStep.time),
    });
    return { text, time: wetStep.time };
  }

  const wetRow = rows.find((row) => getRainLevel(row) === 'take');
  if (wetRow === undefined) return { text: t('advice.explanation.dry'), time: null };
  const text = t('advice.explanation.noChance', { when: describeWhen(wetRow.time) });
  return { text, time: wetRow.time };
}

function describeDryGaps(advice: UmbrellaAdvice, formatter: Formatter): string[] {
  if (advice.spells.length === 0) return [];
  const dryHours = advice.rows
    .filter((row) => getRainLevel(row) === 'none' && !isWetRow(row))
    .map(getHourInterval)
    .filter((hour) => !advice.spells.some((spell) => hasOverlap(spell, hour)));
  return mergeIntervals(dryHours).map((gap) =>
    formatter.t('advice.explanation.dryGap', { span: describeSpan(gap, advice.window, formatter) }),
  );
}

function describeRules(advice: UmbrellaAdvice, formatter: Formatter): UmbrellaExplanation['rules'] {
  const values = {
    take: formatter.formatPercent(TAKE_PROBABILITY),
    maybe: formatter.formatPercent(MAYBE_PROBABILITY),
    maybeMax: formatter.formatPercent(TAKE_PROBABILITY - 1),
    amount: formatter.formatPrecipitation(TAKE_AMOUNT_MM),
  };
  const verdicts: (Verdict | 'snow')[] = ['take', 'maybe', 'none'];
  if (advice.precipitationType === 'snow') verdicts.push('snow');
  return verdicts.map((verdict) => ({
    verdict,
    text: formatter.t(`advice.explanation.rules.${verdict}`, values),
  }));
}

export function describeExplanation(
  advice: UmbrellaAdvice,
  formatter: Formatter,
): UmbrellaExplanation {
  const { window } = advice;
  const decision = getDecision(advice, formatter);
  const midnight = getWindowInstant(window, 0);

  function describeHour(row: HourlyRow): ExplainedHour {
    const { startsAt, endsAt } = getHourInterval(row);
    return {
      time: row.time,
      label: formatter.formatHour(row.time, window.utcOffsets),
      isTomorrow: window.isTomorrow && row.time >= midnight,
      probability: row.precipitationProbability,
      chance: formatter.formatPercent(row.precipitationProbability),
      amount: formatter.formatPrecipitation(row.precipitationMm),
      condition: describeCondition(row.weatherCode, formatter),
      iconId: getWeatherIconId(row.weatherCode, row.isDay),
      level: getRainLevel(row),
      isDeciding: decision.time !== null && decision.time >= startsAt && decision.time < endsAt,
    };
  }

  return {
    decision: decision.text,
    hours: advice.rows.map(describeHour),
    dryGaps: describeDryGaps(advice, formatter),
    scope: formatter.t(`advice.explanation.scope.${window.isTomorrow ? 'tomorrow' : 'today'}`, {
      end: formatter.formatClockTime(DAY_END_MINUTES),
    }),
    rules: describeRules(advice, formatter),
  };
}
