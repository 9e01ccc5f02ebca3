import { HOUR_MS } from '@/constants/durations';
import { getInstantAt, getLocalDate, getLocalDayNumber, getLocalMinutes } from '@/lib/local-time';
import type { DailyRow, Forecast } from '@/services/forecast/forecast';
import { updateNotificationSettings } from '@/services/notifications/notification-settings.repo';
import { savePlace } from '@/services/places/places.service';
import { getWidgetEntryAt } from '@/services/widget/widget-timeline';
import { buildForecastBody, stubApi } from '@/test/api-stub';
import { buildDevice } from '@/test/device-builder';
import { buildForecast } from '@/test/forecast-builder';
import { buildFormatter } from '@/test/formatter-builder';
import { buildPlace } from '@/test/place-builder';
import { seedSettings } from '@/test/record-seeds';

import { runRefresh } from './refresh.service';

/** Vienna's clocks go back at 03:00 on Sunday 25 October 2026. */
const utcOffsets = [
  { startsAt: 0, offsetSeconds: 7200 },
  { startsAt: Date.parse('2026-10-25T01:00Z'), offsetSeconds: 3600 },
];
const SIMULATION_TIMEOUT_MS = 180_000;
const { formatShortWeekday, formatTime } = buildFormatter();

/** Each date has its own chance of rain, which shows what day a text was computed for. */
const WEATHER: Record<string, Partial<DailyRow> & { maxPrecipitationProbability: number }> = {
  '2026-10-21': { maxPrecipitationProbability: 1 },
  '2026-10-22': { maxPrecipitationProbability: 72, maxWindSpeedKmh: 60 },
  '2026-10-23': { maxPrecipitationProbability: 3, maxUvIndex: 9 },
  '2026-10-24': { maxPrecipitationProbability: 44, maxWindSpeedKmh: 55 },
  '2026-10-25': { maxPrecipitationProbability: 5, maxTemperature: 27 },
  '2026-10-26': { maxPrecipitationProbability: 6, maxTemperature: 34, maxUvIndex: 9 },
  '2026-10-27': { maxPrecipitationProbability: 87 },
};

/** The system runs no refresh from Thursday evening, and none for a day and a half from Sunday. */
const MISSED_REFRESHES = [
  ['2026-10-22 20:00', '2026-10-23 08:00'],
  ['2026-10-25 10:00', '2026-10-26 17:00'],
];
const OFFLINE_NIGHT = ['2026-10-23 22:00', '2026-10-24 10:00'];

function isWithin(instant: number, [start = '', end = '']: string[]) {
  const localTime = `${getLocalDate(instant, utcOffsets)} ${formatTime(instant, utcOffsets)}`;
  return localTime >= start && localTime < end;
}

function buildProviderForecast(now: number): Forecast {
  const forecast = buildForecast({ now, utcOffsets });
  return {
    ...forecast,
    daily: forecast.daily.map((day) => ({ ...day, ...WEATHER[day.date] })),
    hourly: forecast.hourly.map((row) => ({
      ...row,
      precipitationProbability:
        WEATHER[getLocalDate(row.time, utcOffsets)]?.maxPrecipitationProbability ?? 0,
    })),
  };
}

const device = buildDevice({ now: getInstantAt('2026-10-21', 15, utcOffsets), utcOffsets });
/** What the phone showed after each refresh, or in place of a missed one. */
const samples: { now: number; widgetChance?: string; shownDeliveries: number[] }[] = [];

beforeAll(async () => {
  await seedSettings();
  await savePlace(buildPlace());
  await updateNotificationSettings({
    morning: true,
    heat: true,
    uv: true,
    wind: true,
    swing: true,
  });
  stubApi(() => ({ data: buildForecastBody(buildProviderForecast(device.state.now)) }));

  const endsAt = getInstantAt('2026-10-28', 0, utcOffsets);
  for (let now = device.state.now; now < endsAt; now += HOUR_MS) {
    device.advanceTo(now);
    device.state.isOnline = !isWithin(now, OFFLINE_NIGHT);
    const isMissed = MISSED_REFRESHES.some((period) => isWithin(now, period));
    if (!isMissed) expect(await runRefresh(device.services)).toEqual([]);
    const entry = getWidgetEntryAt(device.services.widget.publish.mock.lastCall[0], now);
    // Android removes a notification at `expiresAt` by itself.
    const shown = device.getShown().filter(({ expiresAt }) => now < expiresAt);
    samples.push({
      now,
      widgetChance: entry.weather?.pm.rainChance,
      shownDeliveries: shown.map(({ deliversAt }) => deliversAt),
    });
  }
}, SIMULATION_TIMEOUT_MS);

test('sends exactly the expected notifications', () => {
  const sent = device.getSent().map(({ deliversAt, title }) => {
    const weekday = formatShortWeekday(getLocalDate(deliversAt, utcOffsets));
    return `${weekday} ${formatTime(deliversAt, utcOffsets)} ${title}`;
  });

  expect(sent).toEqual([
    'Wed 07:00 No umbrella needed',
    'Thu 07:00 Take an umbrella',
    'Thu 07:00 Strong wind today: up to 60\u00a0km/h',
    // The first refresh after the missed ones catches up.
    'Fri 08:15 No umbrella needed',
    'Fri 08:15 Strong sun today: UV index 9',
    // Offline, the forecast is too old for the morning notification but not for an alert.
    'Sat 07:00 Strong wind today: up to 55\u00a0km/h',
    'Sun 07:00 No umbrella needed',
    // By the first refresh on Monday, the morning and the UV peak have passed.
    'Mon 17:15 Hot today: up to 34°',
    'Mon 17:15 12° colder tomorrow',
    'Tue 07:00 Take an umbrella',
  ]);
});

test("each morning notification gives its own day's chance of rain", () => {
  const mornings = device.getSent().filter(({ channel }) => channel === 'morning');

  expect(mornings.map(({ body }) => /\d+%/.exec(body)?.[0])).toEqual([
    '1%',
    '72%',
    '3%',
    '5%',
    '87%',
  ]);
});

test('no notification is shown after the day of its delivery', () => {
  const outdated = samples.filter(({ now, shownDeliveries }) =>
    shownDeliveries.some(
      (deliversAt) =>
        getLocalDayNumber(deliversAt, utcOffsets) !== getLocalDayNumber(now, utcOffsets),
    ),
  );

  expect(outdated).toEqual([]);
});

test("until 21:00 the widget shows the day's own chance of rain", () => {
  const chances = samples
    .filter(({ now }) => getLocalMinutes(now, utcOffsets) < 21 * 60)
    .map(({ now, widgetChance }) => `${getLocalDate(now, utcOffsets)} ${widgetChance}`);

  expect([...new Set(chances)]).toEqual([
    '2026-10-21 1%',
    '2026-10-22 72%',
    '2026-10-23 3%',
    '2026-10-24 44%',
    '2026-10-25 5%',
    '2026-10-26 6%',
    '2026-10-27 87%',
  ]);
});
