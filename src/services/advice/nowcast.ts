import { HOUR_MS } from '@/constants/durations';
import type { en } from '@/i18n/locales/en';
import type { Formatter } from '@/lib/formatter';
import type { UtcOffsets } from '@/lib/local-time';
import type { NowcastStep } from '@/services/forecast/forecast';
import { NOWCAST_STEP_MS } from '@/services/forecast/forecast-rows';
import { getPrecipitationCategory } from '@/services/forecast/weather-code';

import { NOWCAST_DURATION_MS } from './advice-window';
import {
  getPrevailingType,
  hasAmount,
  HEAVY_RATE_MM_PER_HOUR,
  isWetRow,
  isWetStep,
  type PrecipitationType,
} from './rain-level';
import type { UmbrellaAdvice } from './umbrella';

const STEP_COUNT = NOWCAST_DURATION_MS / NOWCAST_STEP_MS;
const STEPS_PER_HOUR = HOUR_MS / NOWCAST_STEP_MS;
const MODERATE_RATE_MM_PER_HOUR = 2.5;

export type NowcastLevel = 'unknown' | 'dry' | 'trace' | 'light' | 'moderate' | 'heavy';

interface NowcastBar extends NowcastStep {
  level: NowcastLevel;
}

interface NowcastOutlook {
  kind: 'unknown' | 'dry' | keyof typeof en.advice.nowcast.rain;
  /** When it starts or eases, for the kinds that name a time. */
  changesAt?: number;
}

export interface Nowcast extends NowcastOutlook {
  precipitationType: PrecipitationType;
  /** Eight steps of 15 minutes, from the one that contains now. */
  bars: NowcastBar[];
  utcOffsets: UtcOffsets;
}

function getStepLevel(step: NowcastStep): NowcastLevel {
  if (step.precipitationMm === null) return 'unknown';
  if (!hasAmount(step)) return 'dry';
  if (!isWetStep(step)) return 'trace';
  const mmPerHour = step.precipitationMm * STEPS_PER_HOUR;
  if (mmPerHour >= HEAVY_RATE_MM_PER_HOUR) return 'heavy';
  return mmPerHour >= MODERATE_RATE_MM_PER_HOUR ? 'moderate' : 'light';
}

/** Returns every step that overlaps the next 2 hours, which can be nine; a missing one is unknown. */
function getPaddedSteps({ steps, window }: UmbrellaAdvice): NowcastStep[] {
  const now = window.startsAt;
  const padded: NowcastStep[] = [];
  const firstTime = Math.floor(now / NOWCAST_STEP_MS) * NOWCAST_STEP_MS;
  for (let time = firstTime; time < now + NOWCAST_DURATION_MS; time += NOWCAST_STEP_MS) {
    padded.push(steps.find((step) => step.time === time) ?? { time, precipitationMm: null });
  }
  return padded;
}

function getOngoingOutlook(steps: NowcastStep[], staysWet: boolean): NowcastOutlook {
  const laterSteps = steps.slice(1);
  const pause = laterSteps.find((step) => !hasAmount(step));
  if (pause === undefined)
    return { kind: steps.some(isWetStep) ? 'continuing' : 'continuingLight' };
  if (pause.precipitationMm === null) return { kind: 'mayContinue' };
  if (laterSteps.some((step) => step.time > pause.time && hasAmount(step))) {
    return { kind: 'onAndOff' };
  }
  if (steps.some(hasAmount)) return { kind: 'easing', changesAt: pause.time };
  return { kind: staysWet ? 'mayContinue' : 'stopping' };
}

export function getNowcast(umbrella: UmbrellaAdvice): Nowcast {
  const now = umbrella.window.startsAt;
  const steps = getPaddedSteps(umbrella);
  const rows = [...umbrella.rows, ...umbrella.lookaheadRows].filter(
    (row) => row.time < now + NOWCAST_DURATION_MS,
  );
  const fallingCategory = getPrecipitationCategory(umbrella.fallingCode);

  function getOutlook(): NowcastOutlook {
    if (steps.every((step) => step.precipitationMm === null)) return { kind: 'unknown' };
    const firstWetStep = steps.find(isWetStep);
    if (fallingCategory !== null || firstWetStep === steps[0]) {
      return getOngoingOutlook(
        steps,
        rows.some((row) => row.time > now && isWetRow(row)),
      );
    }
    if (firstWetStep !== undefined) return { kind: 'starting', changesAt: firstWetStep.time };
    if (steps.some(hasAmount)) return { kind: 'trace' };
    // The hourly forecast comes from other models; the sentence never promises more than the card.
    if (rows.some(isWetRow)) return { kind: 'possible' };
    return { kind: steps.some((step) => step.precipitationMm === null) ? 'unknown' : 'dry' };
  }

  const fallingType = fallingCategory === 'snow' ? 'snow' : 'rain';
  return {
    ...getOutlook(),
    precipitationType: fallingCategory === null ? getPrevailingType(rows) : fallingType,
    bars: steps.slice(0, STEP_COUNT).map((step) => ({ ...step, level: getStepLevel(step) })),
    utcOffsets: umbrella.window.utcOffsets,
  };
}

/** "Rain starting at about 15:15" */
export function describeNowcast(nowcast: Nowcast, { t, formatHour }: Formatter): string {
  const { kind, changesAt } = nowcast;
  if (kind === 'unknown' || kind === 'dry') return t(`advice.nowcast.${kind}`);
  const time = changesAt === undefined ? undefined : formatHour(changesAt, nowcast.utcOffsets);
  return t(`advice.nowcast.${nowcast.precipitationType}.${kind}`, { time });
}
