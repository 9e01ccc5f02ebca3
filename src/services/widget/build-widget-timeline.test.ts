import fc from 'fast-check';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/constants/durations';
import { getContrastRatio, parseColor, WHITE } from '@/services/scene/color';
import { buildForecast, getTestInstant } from '@/test/forecast-builder';
import { buildFormatter } from '@/test/formatter-builder';
import { buildPlace } from '@/test/place-builder';

import { buildWidgetTimeline, type WidgetTimelineInput } from './build-widget-timeline';
import { buildForecastContent } from './widget-content';
import { getWidgetEntryAt } from './widget-timeline';
import vectors from './widget-timeline.vectors.json';

const RAIN = { precipitationProbability: 70, precipitationMm: 1.5, weatherCode: 63 };
const NOW = getTestInstant('09:00');

function buildTimeline(input: Partial<WidgetTimelineInput> = {}) {
  return buildWidgetTimeline({
    place: buildPlace({ id: '2761369' }),
    placeName: 'Vienna',
    forecast: buildForecast(),
    formatter: buildFormatter(),
    now: NOW,
    ...input,
  });
}

function getEntry(instant: number, input: Partial<WidgetTimelineInput> = {}) {
  return getWidgetEntryAt(buildTimeline(input), instant);
}

describe('an entry', () => {
  const forecast = buildForecast({ hours: { '14-17': RAIN } });

  test('shows the place, conditions, verdict and day parts', () => {
    expect(getEntry(NOW, { forecast })).toMatchObject({
      title: 'Vienna',
      verdictIconId: 'take',
      headline: 'Take an umbrella',
      detail: '70% chance, 14:00 to 18:00',
      weather: {
        temperature: '18°',
        iconId: 'clear-day',
        am: { label: 'Morning', rainChance: '0%', iconId: 'clear-day' },
        pm: { label: 'Afternoon', rainChance: '70%', iconId: 'rain' },
      },
    });
  });

  test('has one spoken description of all its content', () => {
    expect(getEntry(NOW, { forecast }).spokenDescription).toBe(
      'Vienna, 18°, Clear. Take an umbrella. 70% chance, 14:00 to 18:00. Chance of rain: 0% in the morning, 70% in the afternoon.',
    );
  });

  test('links to Today with the encoded place id', () => {
    const place = buildPlace({ id: 'a&b c' });

    expect(getEntry(NOW, { place }).deepLink).toBe('skysill://today?placeId=a%26b%20c');
  });

  test('uses the temperature unit of the formatter', () => {
    const formatter = buildFormatter({ temperatureUnit: 'fahrenheit' });

    expect(getEntry(NOW, { formatter }).weather?.temperature).toBe('64°');
  });

  test.each([
    ['ar', true],
    ['de', false],
  ] as const)('in %s has isRightToLeft %s', (language, expected) => {
    expect(getEntry(NOW, { formatter: buildFormatter({ language }) }).isRightToLeft).toBe(expected);
  });

  test('has the fields that the Kotlin parser is tested with', () => {
    const getFieldNames = (value: unknown) => new Set(JSON.stringify(value).match(/"\w+":/g));

    expect(getFieldNames(buildTimeline())).toEqual(getFieldNames(vectors));
  });
});

describe('with no further refresh', () => {
  test('shows the temperature of the current hour', () => {
    const forecast = buildForecast({ hours: { 15: { temperature: 25 } } });

    expect(getEntry(getTestInstant('15:30'), { forecast }).weather?.temperature).toBe('25°');
  });

  test('drops the umbrella once the rain has passed', () => {
    const forecast = buildForecast({ hours: { 11: RAIN } });

    expect(getEntry(getTestInstant('12:00'), { forecast }).headline).toBe('No umbrella needed');
  });

  test.each([
    ['11:59', false],
    ['12:00', true],
  ])('at %s the morning has hasPassed %s', (time, expected) => {
    expect(getEntry(getTestInstant(time)).weather?.am.hasPassed).toBe(expected);
  });

  test.each([
    ['20:59', 0, 'No umbrella needed', 'Afternoon', '0%'],
    ['21:00', 0, 'Take an umbrella tomorrow', 'Fri PM', '70%'],
    ['23:59', 0, 'Take an umbrella tomorrow', 'Fri PM', '70%'],
    ['00:00', 1, 'Take an umbrella', 'Afternoon', '70%'],
    ['00:00', 2, 'No umbrella needed', 'Afternoon', '0%'],
  ])('at %s on day %i says "%s"', (time, dayOffset, headline, label, rainChance) => {
    const forecast = buildForecast({ hours: { 39: RAIN } });

    expect(getEntry(getTestInstant(time, dayOffset), { forecast })).toMatchObject({
      headline,
      weather: { pm: { label, rainChance } },
    });
  });

  test('marks the forecast stale 24 hours after it was fetched', () => {
    const fetchedAt = getTestInstant('08:52');
    const forecast = buildForecast({ now: fetchedAt });

    expect(getEntry(fetchedAt + DAY_MS - 1, { forecast }).weather?.staleLabel).toBeNull();
    expect(getEntry(fetchedAt + DAY_MS + 1, { forecast }).weather?.staleLabel).toBe('Outdated');
  });

  test('shows no weather after the forecast ends', () => {
    expect(getEntry(getTestInstant('00:00', 7))).toMatchObject({
      weather: null,
      headline: 'Time to refresh',
    });
  });

  test.each([
    ['a whole-hour offset', [{ startsAt: 0, offsetSeconds: 7200 }]],
    ['a 45-minute offset', [{ startsAt: 0, offsetSeconds: 20_700 }]],
    [
      'a DST change',
      [
        { startsAt: 0, offsetSeconds: 7200 },
        { startsAt: getTestInstant('03:00', 2), offsetSeconds: 3600 },
      ],
    ],
  ])('agrees at any instant with content built at that instant, for %s', (_, utcOffsets) => {
    const now = NOW + 7 * MINUTE_MS;
    const forecast = buildForecast({
      now,
      utcOffsets,
      hours: { '19-22': RAIN, 39: RAIN, '70-80': RAIN },
      current: { temperature: 11 },
      nowcastMm: [0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0.5],
    });
    const formatter = buildFormatter();
    const timeline = buildTimeline({ forecast, now });
    const minuteIndices = fc.oneof(fc.nat(4 * 60), fc.nat((8 * DAY_MS) / MINUTE_MS));

    fc.assert(
      fc.property(minuteIndices, (minuteIndex) => {
        const instant = now + (minuteIndex + 0.5) * MINUTE_MS;
        expect(getWidgetEntryAt(timeline, instant)).toMatchObject(
          buildForecastContent(forecast, instant, 'Vienna', formatter),
        );
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe('the timeline', () => {
  test('starts no entry while nothing changes', () => {
    const { entries } = buildTimeline();

    expect(entries[1]?.startsAt).toBe(NOW + 3 * HOUR_MS);
  });

  test.each([0, 3, 45, 63, 73, 95])('keeps white text at 4.5:1 under weather code %i', (code) => {
    const { entries } = buildTimeline({
      forecast: buildForecast({ hourly: { weatherCode: code } }),
    });
    const colors = entries.flatMap((entry) => [entry.skyTopColor, entry.skyBottomColor]);

    const ratios = colors.map((color) => getContrastRatio(WHITE, parseColor(color)));

    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5);
  });

  test('asks for a place when there is none', () => {
    expect(buildTimeline({ place: null }).entries).toMatchObject([
      { title: 'Skysill', weather: null, headline: 'Add a place', deepLink: 'skysill://today' },
    ]);
  });

  test('names the place that has no forecast', () => {
    expect(buildTimeline({ forecast: null }).entries).toMatchObject([
      { title: 'Vienna', weather: null, headline: 'No forecast yet' },
    ]);
  });
});
