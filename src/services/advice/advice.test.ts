import fc from 'fast-check';

import { MINUTE_MS } from '@/constants/durations';
import { LANGUAGES } from '@/constants/languages';
import type { Forecast } from '@/services/forecast/forecast';
import { buildForecast, getTestInstant } from '@/test/forecast-builder';
import { buildFormatter } from '@/test/formatter-builder';

import { getAdvice } from './advice';
import { describeAirQuality } from './air-quality';
import { describeCaution } from './cautions';
import { describeNowcast } from './nowcast';
import { describeOutfit } from './outfit';
import { describeSpoiler } from './sky-spoiler';
import { describeTip } from './tip';
import { getUmbrellaAdvice } from './umbrella';
import { describeExplanation } from './umbrella-explanation';
import { describeHeadline } from './umbrella-headline';
import { describeReason } from './umbrella-reason';

const PARAMETERS = { seed: 20260625, numRuns: 1000 };
const VERDICT_RANKS = [null, 'none', 'maybe', 'take'];

const allowNull = <Value>(value: fc.Arbitrary<Value>) => fc.option(value, { freq: 8 });
const weatherCode = allowNull(
  fc.constantFrom(0, 1, 2, 3, 4, 45, 51, 53, 61, 65, 66, 71, 75, 80, 95),
);
const amount = allowNull(fc.constantFrom(0, 0, 0, 0.1, 0.2, 2, 9));
const temperature = allowNull(fc.integer({ min: -30, max: 45 }));
const probability = allowNull(fc.oneof(fc.nat(29), fc.nat(100)));

const hourValues = fc.record({
  weatherCode,
  temperature,
  apparentTemperature: temperature,
  precipitationProbability: probability,
  precipitationMm: amount,
  windSpeedKmh: allowNull(fc.nat(90)),
});

/** A few stretches of independent values over a dry day, read up to 3 hours after the fetch. */
const scenario = fc
  .record({
    fetchMinutes: fc.nat(24 * 60 - 1),
    ageMinutes: fc.oneof(fc.constant(0), fc.nat(180)),
    dayCount: fc.constantFrom(1, 3, 3, 3),
    stretches: fc.array(fc.tuple(fc.integer({ min: -2, max: 20 }), fc.nat(8), hourValues), {
      maxLength: 5,
    }),
    current: fc.record({ weatherCode, apparentTemperature: temperature }, { requiredKeys: [] }),
    nowcastMm: fc.oneof(fc.constant([]), fc.array(amount, { maxLength: 12 })),
    daily: fc.record({ minTemperature: temperature, maxTemperature: temperature }),
    aqi: allowNull(fc.nat(600)),
  })
  .map(({ fetchMinutes, ageMinutes, stretches, ...options }) => {
    const fetchedAt = getTestInstant('00:00') + fetchMinutes * MINUTE_MS;
    const hours = Object.fromEntries(
      stretches.map(([offset, length, values]) => {
        const first = Math.max(0, Math.floor(fetchMinutes / 60) + offset);
        return [`${first}-${first + length}`, values];
      }),
    );
    const forecast = buildForecast({ now: fetchedAt, hours, ...options });
    return { forecast, now: fetchedAt + ageMinutes * MINUTE_MS };
  });

function describeAll(
  { forecast, now }: { forecast: Forecast; now: number },
  formatter = buildFormatter(),
) {
  const { umbrella, spoiler, nowcast, outfit, cautions, airQuality, tip } = getAdvice(
    forecast,
    now,
  );
  return {
    verdict: umbrella.verdict,
    isFalling: umbrella.fallingCode !== null,
    headline: describeHeadline(umbrella, formatter),
    reason: describeReason(umbrella, formatter),
    spoiler: spoiler ? describeSpoiler(spoiler, formatter) : '',
    nowcast: describeNowcast(nowcast, formatter),
    outfit: outfit ? describeOutfit(outfit, formatter) : '',
    cautions: cautions.map((caution) => describeCaution(caution, formatter)),
    airQuality: airQuality ? describeAirQuality(airQuality, formatter) : '',
    tip: tip ? describeTip(tip, formatter) : '',
    explanation: describeExplanation(umbrella, formatter),
  };
}

test('never lowers the verdict when a probability is raised', () => {
  const property = fc.property(
    scenario,
    fc.nat(47),
    fc.nat(100),
    ({ forecast, now }, rowIndex, increase) => {
      const hourly = forecast.hourly.map((row, index) =>
        index === rowIndex && row.precipitationProbability !== null
          ? {
              ...row,
              precipitationProbability: Math.min(100, row.precipitationProbability + increase),
            }
          : row,
      );

      const before = VERDICT_RANKS.indexOf(getUmbrellaAdvice(forecast, now).verdict);
      const after = VERDICT_RANKS.indexOf(getUmbrellaAdvice({ ...forecast, hourly }, now).verdict);

      expect(after).toBeGreaterThanOrEqual(before);
    },
  );
  fc.assert(property, PARAMETERS);
});

test('never prints NaN, null, a key or a placeholder for any mix of missing values', () => {
  const property = fc.property(scenario, fc.constantFrom(...LANGUAGES), (input, language) => {
    const text = JSON.stringify(
      describeAll(input, buildFormatter({ language })),
      (_key, value) => value ?? undefined,
    );

    expect(text).not.toMatch(
      /NaN|null|undefined|Infinity|\{\{|(advice|tips|format|weather)\.\w|-0°/,
    );
  });
  fc.assert(property, PARAMETERS);
});

describe("the device's time zone", () => {
  afterEach(() => jest.restoreAllMocks());

  // Jest cannot change the zone of a running process, so every way of reading it fails instead.
  test('is never read', () => {
    const throwError = () => {
      throw new Error("The device's time zone was read");
    };
    const localMethods = [
      'getTimezoneOffset',
      'getFullYear',
      'getMonth',
      'getDate',
      'getDay',
      'getHours',
      'getMinutes',
      'toLocaleString',
      'toLocaleDateString',
      'toLocaleTimeString',
    ] as const;
    for (const method of localMethods)
      jest.spyOn(Date.prototype, method).mockImplementation(throwError);
    jest.spyOn(Intl, 'DateTimeFormat').mockImplementation(throwError);

    const property = fc.property(scenario, (input) => {
      expect(() => describeAll(input)).not.toThrow();
    });
    fc.assert(property, { ...PARAMETERS, numRuns: 200 });
  });
});

describe('the card never contradicts itself', () => {
  const cards = fc
    .sample(scenario, { ...PARAMETERS, numRuns: 3000 })
    .map((input) => describeAll(input));
  type Card = (typeof cards)[number];

  // prettier-ignore
  const RULES: [name: string, applies: (card: Card) => boolean, forbidden: RegExp][] = [
    ['promises no dry day under an umbrella verdict', ({ verdict }) => verdict === 'take' || verdict === 'maybe', /No umbrella|(Dry|dry) (for the rest|tonight)|Probably dry|At most/],
    ['never says that it is dry while it is falling', ({ verdict, isFalling }) => verdict !== null && isFalling, /umbrella needed|Dry for|any moment/],
    ['announces no precipitation under a dry reason', ({ reason }) => reason.startsWith('Dry tonight'), /Rain|Snow|Thunder|drops|flakes/],
    ['shows no chance below 50% under take', ({ verdict }) => verdict === 'take', /\b[1-4]?\d%/],
    ['shows no chance from 50% under maybe', ({ verdict }) => verdict === 'maybe', /\b([5-9]\d|100)%/],
    ['promises no lasting clearing before more rain', ({ reason }) => reason.includes('again'), /Clearing from|but dry from/],
    ['names no dry time today when the reason rules one out', ({ reason }) => reason.includes('no dry spell'), /(Clearing|dry|break) from about (?!0)/],
    ['promises no 2 dry hours in a spell under way', ({ reason }) => reason.includes('from now'), /Dry for the next/],
    ['names nothing as falling now under a headline for tomorrow', ({ headline }) => headline.endsWith('tomorrow'), /(Raining|Snowing|rain|drizzle|storm) now/],
  ];

  test.each(RULES)('%s', (_name, applies, forbidden) => {
    const texts = cards
      .filter(applies)
      .map(({ headline, reason, spoiler, nowcast }) =>
        [headline, reason, spoiler, nowcast].join(' | '),
      );

    expect(texts.length).toBeGreaterThan(10);
    expect(texts.filter((text) => forbidden.test(text))).toEqual([]);
  });
});
