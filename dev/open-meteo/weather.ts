import { z } from 'zod';

const clockTimeSchema = z.string().regex(/^(([01]\d|2[0-3]):(00|15|30|45)|24:00)$/);
const percentSchema = z.int().min(0).max(100);

/** Weather from `from` until `to`, in real local time and in steps of 15 minutes. */
const spellSchema = z.strictObject({
  from: clockTimeSchema,
  to: clockTimeSchema,
  weatherCode: z.int().optional(),
  precipitationProbability: percentSchema.optional(),
  /** Millimetres per hour. Defaults to a rate typical of `weatherCode`. */
  precipitationMm: z.number().min(0).optional(),
});

const dayWeatherSchema = z.strictObject({
  minTemperature: z.number(),
  maxTemperature: z.number(),
  /** Holds for the whole day. Defaults to the temperature adjusted for wind and heat. */
  apparentTemperature: z.number().optional(),
  /** Applies outside the spells, as does `precipitationProbability`. */
  weatherCode: z.int(),
  precipitationProbability: percentSchema,
  maxWindSpeedKmh: z.number().min(0),
  maxUvIndex: z.number().min(0),
  snowDepthCm: z.number().min(0),
  /** Where spells overlap, the last one applies. */
  spells: z.array(spellSchema),
});

/** Today's weather. An omitted field takes its value from `MILD_DAY`. */
export const weatherSchema = dayWeatherSchema.partial().extend({
  /** Differences from today, tomorrow first. Tomorrow otherwise repeats today; later days vary. */
  nextDays: z.array(dayWeatherSchema.partial()).optional(),
  aqi: z.int().min(0).nullable().optional(),
  /** Provider variables, such as `precipitation_probability`, whose values are all null. */
  missingVariables: z.array(z.string()).optional(),
});

export type Spell = z.infer<typeof spellSchema>;
export type DayWeather = z.infer<typeof dayWeatherSchema>;
export type Weather = z.infer<typeof weatherSchema>;

export const DEFAULT_AQI = 32;

export const MILD_DAY: DayWeather = {
  minTemperature: 14,
  maxTemperature: 22,
  weatherCode: 0,
  precipitationProbability: 0,
  maxWindSpeedKmh: 14,
  maxUvIndex: 4,
  snowDepthCm: 0,
  spells: [],
};

function formatHour(hour: number): string {
  return `${String(hour).padStart(2, '0')}:00`;
}

export function buildSpell(fromHour: number, toHour: number, weatherCode: number): Spell {
  return { from: formatHour(fromHour), to: formatHour(toHour), weatherCode };
}

/** Builds precipitation whose probability rises to `peakProbability`, with cloud on either side. */
export function buildShower(
  fromHour: number,
  toHour: number,
  weatherCode: number,
  peakProbability: number,
): Spell[] {
  const buildCloud = (marginHours: number, code: number, share: number): Spell => ({
    ...buildSpell(Math.max(0, fromHour - marginHours), Math.min(24, toHour + marginHours), code),
    precipitationProbability: Math.round(peakProbability * share),
  });
  const hourCount = toHour - fromHour;
  const peakIndex = Math.floor(hourCount / 2);
  const hours = Array.from({ length: hourCount }, (_, index) => ({
    ...buildSpell(fromHour + index, fromHour + index + 1, weatherCode),
    precipitationProbability: Math.round(
      peakProbability * (1 - (0.2 * Math.abs(index - peakIndex)) / Math.max(1, peakIndex)),
    ),
  }));
  return [buildCloud(2, 2, 0.12), buildCloud(1, 3, 0.28), ...hours];
}
