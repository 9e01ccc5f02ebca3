import { SECOND_MS } from '@/constants/durations';
import type { Clock } from '@/services/clock/clock';
import type { Forecast } from '@/services/forecast/forecast';
import { roundCoordinates } from '@/services/places/coordinates';
import type { Coordinates } from '@/services/places/place';

import { getValidated } from './api-client';
import { zForecast } from './generated/zod.gen';

function parseRowTime<Row extends { time: string }>(
  row: Row,
): Omit<Row, 'time'> & { time: number } {
  return { ...row, time: Date.parse(row.time) };
}

function parseOptionalInstant(text: string | null): number | null {
  return text === null ? null : Date.parse(text);
}

export async function fetchForecast(coordinates: Coordinates, clock: Clock): Promise<Forecast> {
  const { body, ageSeconds } = await getValidated('/v1/forecast', zForecast, {
    params: roundCoordinates(coordinates),
  });
  return {
    fetchedAt: clock.getNow() - ageSeconds * SECOND_MS,
    timezone: body.timezone,
    utcOffsets: body.utcOffsets.map((offset) => ({
      ...offset,
      startsAt: Date.parse(offset.startsAt),
    })),
    current: parseRowTime(body.current),
    hourly: body.hourly.map(parseRowTime),
    minutely15: body.minutely15.map(parseRowTime),
    daily: body.daily.map((day) => ({
      ...day,
      sunrise: parseOptionalInstant(day.sunrise),
      sunset: parseOptionalInstant(day.sunset),
    })),
    aqi: body.aqi,
  };
}
