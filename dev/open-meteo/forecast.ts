import { z } from 'zod';

import type { City } from './city';
import { InvalidRequestError, parseRequest } from './invalid-request';
import {
  DAY_SECONDS,
  floorTo,
  getOffsetSeconds,
  HOUR_SECONDS,
  listTimes,
  QUARTER_HOUR_SECONDS,
} from './time';
import { DAILY_VARIABLES, INTRADAY_VARIABLES, type Variable } from './variables';
import { DEFAULT_AQI } from './weather';
import { createWeatherModel } from './weather-model';

const namesSchema = z
  .string()
  .transform((names) => names.split(','))
  .optional();

function createCountSchema(maxCount: number, label: string): z.ZodType<number> {
  const message = `${label} is invalid. Allowed range 0 to ${maxCount}`;
  return z.coerce.number(message).int(message).min(0, message).max(maxCount, message);
}

const querySchema = z.object({
  timezone: z.enum(['auto', 'GMT'], 'Invalid timezone').default('GMT'),
  timeformat: z.enum(['iso8601', 'unixtime']).default('iso8601'),
  current: namesSchema,
  minutely_15: namesSchema,
  hourly: namesSchema,
  daily: namesSchema,
  forecast_days: createCountSchema(16, 'Forecast days').default(7),
  past_days: createCountSchema(93, 'Past days').default(0),
  forecast_minutely_15: createCountSchema(1536, 'Forecast minutely 15').default(288),
  past_minutely_15: createCountSchema(1536, 'Past minutely 15').default(0),
});

type Query = z.infer<typeof querySchema>;
type Value = string | number | null;

interface Section {
  name: 'current' | 'minutely_15' | 'hourly' | 'daily';
  variables: Record<string, Variable>;
  times: number[];
  stepSeconds: number;
  /** The data instant of each row minus its label. */
  shiftSeconds: number;
}

/** The provider applies the offset at request time to the whole reply, ignoring DST changes. */
function getReplyOffset(city: City, query: Query, now: number): number {
  return query.timezone === 'auto' ? getOffsetSeconds(city.timezone, now) : 0;
}

function formatAbbreviation(offsetSeconds: number): string {
  if (offsetSeconds === 0) return 'GMT';
  const clockTime = new Date(Math.abs(offsetSeconds) * 1000).toISOString().slice(11, 16);
  return `GMT${offsetSeconds < 0 ? '-' : '+'}${clockTime.replace(/^0|:00$/g, '')}`;
}

function buildReply(city: City, query: Query, now: number, sections: Section[]): object {
  const offsetSeconds = getReplyOffset(city, query, now);
  const getSample = createWeatherModel(city, now);
  const formatTime = (time: number, length = 16): Value =>
    query.timeformat === 'unixtime'
      ? time
      : new Date((time + offsetSeconds) * 1000).toISOString().slice(0, length);

  function buildColumn(section: Section, name: string): { unit: string; values: Value[] } {
    const { variables, times, stepSeconds, shiftSeconds } = section;
    const variable = Object.hasOwn(variables, name) ? variables[name] : undefined;
    if (variable === undefined) throw new InvalidRequestError(`Invalid value: ${name}`);
    if (city.weather.missingVariables?.includes(name)) {
      return { unit: 'undefined', values: times.map(() => null) };
    }
    const values = times.map((time) => {
      const dataTime = time + shiftSeconds;
      const row = { city, getSample, offsetSeconds, time, dataTime, stepSeconds };
      const value = Number(variable.getValue(row).toFixed(variable.decimalCount));
      return variable.unit === 'time' ? formatTime(value) : value;
    });
    return { unit: variable.unit === 'time' ? query.timeformat : variable.unit, values };
  }

  function buildSection(section: Section): object {
    const names = query[section.name];
    if (names === undefined) return {};
    const isCurrent = section.name === 'current';
    const labels = section.times.map((time) =>
      formatTime(time, section.name === 'daily' ? 10 : 16),
    );
    const units: Record<string, string> = { time: query.timeformat };
    const data: Record<string, unknown> = { time: isCurrent ? labels[0] : labels };
    if (isCurrent) {
      units.interval = 'seconds';
      data.interval = section.stepSeconds;
    }
    for (const name of names) {
      const { unit, values } = buildColumn(section, name);
      units[name] = unit;
      data[name] = isCurrent ? values[0] : values;
    }
    return { [`${section.name}_units`]: units, [section.name]: data };
  }

  const header = {
    // The provider reports its grid cell, not the requested coordinates.
    latitude: Math.round(city.latitude * 16) / 16,
    longitude: Math.round(city.longitude * 16) / 16,
    generationtime_ms: 0.4,
    utc_offset_seconds: offsetSeconds,
    timezone: query.timezone === 'auto' ? city.timezone : 'GMT',
    timezone_abbreviation: formatAbbreviation(offsetSeconds),
  };
  return Object.assign(header, ...sections.map(buildSection));
}

/** Builds the reply of `/v1/forecast` at `now`, in epoch seconds. */
export function buildForecastReply(city: City, parameters: unknown, now: number): object {
  const query = parseRequest(querySchema, parameters);
  const offsetSeconds = getReplyOffset(city, query, now);
  // The provider reads its data with the offset truncated to whole hours, then relabels the rows.
  const fractionSeconds = offsetSeconds % HOUR_SECONDS;
  const todayStart = floorTo(now + offsetSeconds - fractionSeconds, DAY_SECONDS) - offsetSeconds;
  const start = todayStart - query.past_days * DAY_SECONDS;
  const dayCount = query.past_days + query.forecast_days;
  const quarterHour = floorTo(now, QUARTER_HOUR_SECONDS);
  const quarterHourly = {
    variables: INTRADAY_VARIABLES,
    stepSeconds: QUARTER_HOUR_SECONDS,
    shiftSeconds: 0,
  };

  return buildReply(city, query, now, [
    { ...quarterHourly, name: 'current', times: [quarterHour] },
    {
      ...quarterHourly,
      name: 'minutely_15',
      times: listTimes(
        quarterHour - fractionSeconds - query.past_minutely_15 * QUARTER_HOUR_SECONDS,
        QUARTER_HOUR_SECONDS,
        query.past_minutely_15 + query.forecast_minutely_15,
      ),
    },
    {
      name: 'hourly',
      variables: INTRADAY_VARIABLES,
      times: listTimes(start, HOUR_SECONDS, dayCount * 24),
      stepSeconds: HOUR_SECONDS,
      shiftSeconds: fractionSeconds,
    },
    {
      name: 'daily',
      variables: DAILY_VARIABLES,
      times: listTimes(start, DAY_SECONDS, dayCount),
      stepSeconds: DAY_SECONDS,
      shiftSeconds: fractionSeconds,
    },
  ]);
}

/** Builds the reply of `/v1/air-quality` at `now`, in epoch seconds. */
export function buildAirQualityReply(city: City, parameters: unknown, now: number): object {
  const { aqi = DEFAULT_AQI } = city.weather;
  const weather = aqi === null ? { missingVariables: ['us_aqi'] } : city.weather;
  return buildReply({ ...city, weather }, parseRequest(querySchema, parameters), now, [
    {
      name: 'current',
      variables: { us_aqi: { unit: 'USAQI', decimalCount: 0, getValue: () => aqi ?? 0 } },
      times: [floorTo(now, HOUR_SECONDS)],
      stepSeconds: HOUR_SECONDS,
      shiftSeconds: 0,
    },
  ]);
}
