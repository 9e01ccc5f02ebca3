import { HOUR_MS } from '@/constants/durations';
import type { Formatter } from '@/lib/formatter';
import { addDays, getInstantAt, MINUTES_PER_HOUR } from '@/lib/local-time';
import { getMaximum, roundOffFloatError } from '@/lib/numbers';
import type { DailyRow, Forecast } from '@/services/forecast/forecast';
import { getDailyRow, getHourlyRows } from '@/services/forecast/forecast-rows';

import type { NotificationText } from './notification-plan';
import type { AlertKind } from './notification-settings.repo';

/** °C, UV index, km/h, and °C between today's and tomorrow's high. */
const THRESHOLDS: Record<AlertKind, number> = { heat: 33, uv: 8, wind: 50, swing: 8 };
/** The forecast has no hourly UV index, so its peak is taken to last this long after solar noon. */
const UV_PEAK_AFTER_NOON_MS = 3 * HOUR_MS;

export interface Alert {
  kind: AlertKind;
  /** In the unit of the kind's threshold. A swing is negative when tomorrow is colder. */
  value: number;
  peakEndsAt: number;
}

function getDayEnd(forecast: Forecast, day: DailyRow): number {
  return getInstantAt(addDays(day.date, 1), 0, forecast.utcOffsets);
}

/** Returns the end of the day's last hour at `threshold`, or of its highest hour if none reaches it. */
function getHourlyPeakEnd(
  forecast: Forecast,
  day: DailyRow,
  field: 'temperature' | 'windSpeedKmh',
  threshold: number,
): number {
  const dayEndsAt = getDayEnd(forecast, day);
  const rows = getHourlyRows(forecast, getInstantAt(day.date, 0, forecast.utcOffsets), dayEndsAt);
  const peakLevel = Math.min(threshold, getMaximum(rows.map((row) => row[field])) ?? threshold);
  const lastRow = rows.findLast((row) => (row[field] ?? -Infinity) >= peakLevel);
  return lastRow ? lastRow.time + HOUR_MS : dayEndsAt;
}

function getSolarNoon(forecast: Forecast, { date, sunrise, sunset }: DailyRow): number {
  return sunrise === null || sunset === null
    ? getInstantAt(date, 12 * MINUTES_PER_HOUR, forecast.utcOffsets)
    : (sunrise + sunset) / 2;
}

/** Returns the alerts whose thresholds the local `date` reaches. An unknown value gives no alert. */
export function findAlerts(forecast: Forecast, date: string): Alert[] {
  const day = getDailyRow(forecast, date);
  if (!day) return [];
  const { maxTemperature, maxUvIndex, maxWindSpeedKmh } = day;
  const nextMaxTemperature = getDailyRow(forecast, addDays(date, 1))?.maxTemperature ?? null;
  const alerts: Alert[] = [];

  if (maxTemperature !== null && maxTemperature >= THRESHOLDS.heat) {
    const peakEndsAt = getHourlyPeakEnd(forecast, day, 'temperature', THRESHOLDS.heat);
    alerts.push({ kind: 'heat', value: maxTemperature, peakEndsAt });
  }
  if (maxUvIndex !== null && maxUvIndex >= THRESHOLDS.uv) {
    const peakEndsAt = getSolarNoon(forecast, day) + UV_PEAK_AFTER_NOON_MS;
    alerts.push({ kind: 'uv', value: maxUvIndex, peakEndsAt });
  }
  if (maxWindSpeedKmh !== null && maxWindSpeedKmh >= THRESHOLDS.wind) {
    const peakEndsAt = getHourlyPeakEnd(forecast, day, 'windSpeedKmh', THRESHOLDS.wind);
    alerts.push({ kind: 'wind', value: maxWindSpeedKmh, peakEndsAt });
  }
  if (maxTemperature !== null && nextMaxTemperature !== null) {
    const value = roundOffFloatError(nextMaxTemperature - maxTemperature);
    if (Math.abs(value) >= THRESHOLDS.swing) {
      alerts.push({ kind: 'swing', value, peakEndsAt: getDayEnd(forecast, day) });
    }
  }
  return alerts;
}

function formatAlertValue(kind: AlertKind, value: number, formatter: Formatter): string {
  const formatters = {
    heat: formatter.formatTemperature,
    uv: formatter.formatInteger,
    wind: formatter.formatWindSpeed,
    swing: formatter.formatTemperatureDifference,
  };
  return formatters[kind](value);
}

/** "Heat today: up to 35°", and one line on what to do. */
export function describeAlert({ kind, value }: Alert, formatter: Formatter): NotificationText {
  const direction = value < 0 ? 'colder' : 'warmer';
  const key = kind === 'swing' ? direction : kind;
  return {
    title: formatter.t(`notifications.alerts.${key}.title`, {
      value: formatAlertValue(kind, value, formatter),
    }),
    body: formatter.t(`notifications.alerts.${key}.body`),
  };
}

/** "A high of 33° or more", in the user's units. */
export function describeThreshold(kind: AlertKind, formatter: Formatter): string {
  return formatter.t(`notifications.settings.${kind}.description`, {
    value: formatAlertValue(kind, THRESHOLDS[kind], formatter),
  });
}
