import type { AxiosResponse, InternalAxiosRequestConfig } from 'axios';

import { apiClient } from '@/services/api/api-client';
import type { Forecast as ForecastBody } from '@/services/api/generated/types.gen';
import type { Forecast } from '@/services/forecast/forecast';

type Reply = Pick<AxiosResponse, 'data'> & { headers?: Record<string, string> };

/** Answers the app's requests with `respond`, and returns the list of requests made. */
export function stubApi(
  respond: (request: InternalAxiosRequestConfig) => Reply | Promise<Reply>,
): InternalAxiosRequestConfig[] {
  const requests: InternalAxiosRequestConfig[] = [];
  apiClient.defaults.adapter = async (config) => {
    requests.push(config);
    return { status: 200, statusText: 'OK', headers: {}, config, ...(await respond(config)) };
  };
  return requests;
}

function formatInstant(instant: number) {
  return new Date(instant).toISOString();
}

function formatRow<Row extends { time: number }>(row: Row) {
  return { ...row, time: formatInstant(row.time) };
}

/** Returns the body with which the server would send `forecast`. */
export function buildForecastBody(forecast: Forecast): ForecastBody {
  return {
    timezone: forecast.timezone,
    utcOffsets: forecast.utcOffsets.map((offset) => ({
      ...offset,
      startsAt: formatInstant(offset.startsAt),
    })),
    current: formatRow(forecast.current),
    hourly: forecast.hourly.map(formatRow),
    minutely15: forecast.minutely15.map(formatRow),
    daily: forecast.daily.map((day) => ({
      ...day,
      sunrise: day.sunrise === null ? null : formatInstant(day.sunrise),
      sunset: day.sunset === null ? null : formatInstant(day.sunset),
    })),
    aqi: forecast.aqi,
  };
}
