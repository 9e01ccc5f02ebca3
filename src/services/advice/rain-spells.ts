import { HOUR_MS } from '@/constants/durations';
import type { Forecast, HourlyRow, NowcastStep } from '@/services/forecast/forecast';
import { getHourlyRowAt, getHourlyRows, NOWCAST_STEP_MS } from '@/services/forecast/forecast-rows';

import {
  type AdviceWindow,
  getHourInterval,
  hasOverlap,
  type Interval,
  mergeIntervals,
} from './advice-window';
import {
  getRainLevel,
  getVerdict,
  hasPrecipitationCode,
  isWetRow,
  isWetStep,
  needsUmbrella,
  type Verdict,
} from './rain-level';

/** One unbroken stretch of precipitation. `startsAt` is at or before now if it is under way. */
export interface RainSpell extends Interval {
  /** The verdict that this spell alone would give. */
  level: Verdict;
  /** True if it reaches the end of the lookahead or of the data, so that `endsAt` is only a lower bound. */
  isOpenEnded: boolean;
  /** The hourly rows that it overlaps, without its continuation after the window. */
  rows: HourlyRow[];
}

export interface SpellInputs {
  window: AdviceWindow;
  /** The hourly rows of `window`. */
  rows: readonly HourlyRow[];
  /** The nowcast steps of the next 2 hours. */
  steps: readonly NowcastStep[];
  isFallingNow: boolean;
}

/**
 * Returns each run of hours that need an umbrella. A run that reaches `take`, by an hour or by a
 * shower in the nowcast, loses its doubtful edges: 35% all day with 80% at 17:00 is reported as 17:00.
 */
function getRowIntervals(rows: readonly HourlyRow[], showers: readonly Interval[]): Interval[] {
  const umbrellaRows = rows.filter(needsUmbrella);
  return mergeIntervals(umbrellaRows.map(getHourInterval)).flatMap((run) => {
    const runRows = umbrellaRows.filter((row) => row.time >= run.startsAt && row.time < run.endsAt);
    const reachesTake =
      runRows.some((row) => getRainLevel(row) === 'take') ||
      showers.some((shower) => hasOverlap(shower, run));
    if (!reachesTake) return [run];
    const coreTimes = runRows
      .filter((row) => getRainLevel(row) === 'take' || hasPrecipitationCode(row))
      .map((row) => row.time);
    if (coreTimes.length === 0) return [];
    return [{ startsAt: Math.min(...coreTimes), endsAt: Math.max(...coreTimes) + HOUR_MS }];
  });
}

/** Returns the first instant from `instant` whose hour is not wet, at most the end of the lookahead. */
function findEndOfWetRows(forecast: Forecast, instant: number, window: AdviceWindow): number {
  let endsAt = instant;
  for (const row of getHourlyRows(forecast, instant, window.lookaheadEndsAt)) {
    if (row.time > endsAt || !isWetRow(row)) break;
    endsAt = row.time + HOUR_MS;
  }
  return endsAt;
}

/** What is falling now lasts until the end of the hour, and then for as long as the hours are wet. */
function getFallingInterval(forecast: Forecast, window: AdviceWindow): Interval {
  const now = window.startsAt;
  const hourStartsAt = getHourlyRowAt(forecast, now)?.time ?? now;
  return { startsAt: now, endsAt: findEndOfWetRows(forecast, hourStartsAt + HOUR_MS, window) };
}

function getStepInterval({ time }: NowcastStep): Interval {
  return { startsAt: time, endsAt: time + NOWCAST_STEP_MS };
}

function buildSpell(forecast: Forecast, interval: Interval, inputs: SpellInputs): RainSpell {
  const { window } = inputs;
  const rows = getHourlyRows(forecast, interval.startsAt, interval.endsAt);
  const steps = inputs.steps.filter((step) => hasOverlap(getStepInterval(step), interval));
  const level = getVerdict(
    rows.filter((row) => row.time < window.endsAt),
    steps,
  );

  // The end of the window is not the end of the rain.
  const endsAt =
    interval.endsAt >= window.endsAt
      ? findEndOfWetRows(forecast, interval.endsAt, window)
      : interval.endsAt;
  const isOpenEnded =
    getRainLevel(getHourlyRowAt(forecast, endsAt)) === 'unknown' ||
    endsAt >= window.lookaheadEndsAt;

  return { startsAt: interval.startsAt, endsAt, level, isOpenEnded, rows };
}

/** Joins the hourly rows, the nowcast and the current conditions into spells, in time order. */
export function getRainSpells(forecast: Forecast, inputs: SpellInputs): RainSpell[] {
  const showers = inputs.steps.filter(isWetStep).map(getStepInterval);
  const intervals = mergeIntervals([
    ...getRowIntervals(inputs.rows, showers),
    ...showers,
    ...(inputs.isFallingNow ? [getFallingInterval(forecast, inputs.window)] : []),
  ]);
  return intervals.map((interval) => buildSpell(forecast, interval, inputs));
}
