import { getCityByName } from './city-lookup';
import { buildAirQualityReply, buildForecastReply } from './forecast';
import { parseLocalTime } from './time';
import type { Weather } from './weather';

function requestForecast(name: string, localTime: string, query: object, weather: Weather = {}) {
  const city = { ...getCityByName(name), weather };
  const now = parseLocalTime(city.timezone, localTime);
  return buildForecastReply(city, { timezone: 'auto', forecast_days: 1, ...query }, now);
}

const RAIN_AT_ELEVEN: Weather = {
  spells: [{ from: '11:00', to: '12:00', weatherCode: 61, precipitationProbability: 80 }],
};

test('stamps an hour of rain at the end of that hour', () => {
  const query = { hourly: 'precipitation_probability' };

  const reply = requestForecast('Seoul', '2026-05-14T09:10', query, RAIN_AT_ELEVEN);

  expect(reply).toHaveProperty('hourly.time.12', '2026-05-14T12:00');
  expect(reply).toHaveProperty('hourly.precipitation_probability.11', 0);
  expect(reply).toHaveProperty('hourly.precipitation_probability.12', 80);
});

test('stamps a nowcast step at the end of its 15 minutes', () => {
  const query = { minutely_15: 'precipitation', forecast_minutely_15: 2 };

  const reply = requestForecast('Seoul', '2026-05-14T11:05', query, RAIN_AT_ELEVEN);

  expect(reply).toHaveProperty('minutely_15', {
    time: ['2026-05-14T11:00', '2026-05-14T11:15'],
    precipitation: [0, 0.4],
  });
});

test('reports the described minimum and maximum for today', () => {
  const query = { daily: 'temperature_2m_min,temperature_2m_max' };
  const weather = { minTemperature: 1, maxTemperature: 8 };

  const reply = requestForecast('Seoul', '2026-05-14T09:10', query, weather);

  expect(reply).toMatchObject({ daily: { temperature_2m_min: [1], temperature_2m_max: [8] } });
});

test('keeps 24 hours in the day on which the clocks change', () => {
  const query = { daily: 'sunrise', timeformat: 'unixtime', forecast_days: 3 };

  const reply = requestForecast('Toronto', '2026-03-07T12:00', query);

  expect(reply).toHaveProperty('daily.time', [1772859600, 1772946000, 1773032400]);
});

test('starts with yesterday at 00:15 in a zone with a half-hour offset', () => {
  const reply = requestForecast('Kolkata', '2026-05-14T00:15', { daily: 'sunrise' });

  expect(reply).toMatchObject({ utc_offset_seconds: 19800, daily: { time: ['2026-05-13'] } });
});

test.each([
  ['night', '2026-12-21', '2026-12-21T00:00'],
  ['day', '2026-06-21', '2026-06-22T00:00'],
])('reports midnight for sunrise and sunset in polar %s', (_, date, expectedSunset) => {
  const reply = requestForecast('Tromsø', `${date}T12:00`, { daily: 'sunrise,sunset' });

  expect(reply).toMatchObject({ daily: { sunrise: [`${date}T00:00`], sunset: [expectedSunset] } });
});

test('fills a missing variable with nulls', () => {
  const weather = { missingVariables: ['snow_depth'] };

  const reply = requestForecast('Seoul', '2026-05-14T09:10', { hourly: 'snow_depth' }, weather);

  expect(reply).toHaveProperty('hourly_units.snow_depth', 'undefined');
  expect(reply).toHaveProperty('hourly.snow_depth', Array(24).fill(null));
});

test('refuses the whole request for one unknown variable', () => {
  const query = { hourly: 'temperature_2m,temperature' };

  expect(() => requestForecast('Seoul', '2026-05-14T09:10', query)).toThrow('Invalid value');
});

test('reports air quality for the start of the hour', () => {
  const query = { current: 'us_aqi', timeformat: 'unixtime' };

  const reply = buildAirQualityReply(getCityByName('Delhi'), query, 1778718600);

  expect(reply).toHaveProperty('current', { time: 1778716800, interval: 3600, us_aqi: 342 });
});
