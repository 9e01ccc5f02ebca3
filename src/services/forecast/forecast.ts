import { z } from 'zod';

/** Epoch milliseconds. */
const instant = z.number();
/** A model value; null means unknown, never zero. */
const measurement = z.number().nullable();

const utcOffsetSchema = z.object({ startsAt: instant, offsetSeconds: z.number() });

const currentConditionsSchema = z.object({
  time: instant,
  temperature: measurement,
  apparentTemperature: measurement,
  weatherCode: measurement,
  windSpeedKmh: measurement,
  isDay: z.boolean(),
});

const hourlyRowSchema = currentConditionsSchema.extend({
  precipitationProbability: measurement,
  precipitationMm: measurement,
  cloudCoverPercent: measurement,
  snowDepthCm: measurement,
});

const nowcastStepSchema = z.object({ time: instant, precipitationMm: measurement });

const dailyRowSchema = z.object({
  /** Local date, YYYY-MM-DD. */
  date: z.string(),
  minTemperature: measurement,
  maxTemperature: measurement,
  maxPrecipitationProbability: measurement,
  sunrise: instant.nullable(),
  sunset: instant.nullable(),
  maxUvIndex: measurement,
  maxWindSpeedKmh: measurement,
});

/**
 * The forecast of one place. Temperatures are °C, rows ascend by time, and each row describes the
 * interval that starts at its `time`.
 */
export const forecastSchema = z.object({
  /** When the provider was called, on the device clock. */
  fetchedAt: instant,
  timezone: z.string(),
  utcOffsets: z.array(utcOffsetSchema).min(1),
  current: currentConditionsSchema,
  hourly: z.array(hourlyRowSchema),
  minutely15: z.array(nowcastStepSchema),
  daily: z.array(dailyRowSchema),
  aqi: measurement,
});

export type Forecast = z.infer<typeof forecastSchema>;
export type CurrentConditions = z.infer<typeof currentConditionsSchema>;
export type HourlyRow = z.infer<typeof hourlyRowSchema>;
export type NowcastStep = z.infer<typeof nowcastStepSchema>;
export type DailyRow = z.infer<typeof dailyRowSchema>;
