import { isRightToLeft, type Language } from '@/constants/languages';
import type { TemperatureUnit, WindUnit } from '@/constants/units';
import { getTranslator, type Translate } from '@/i18n/translator';

import { getLocalMinutes, MINUTES_PER_HOUR, type UtcOffsets } from './local-time';
import {
  convertMmToInches,
  convertTemperature,
  convertTemperatureDifference,
  convertWindSpeed,
} from './units';

export interface FormatterOptions {
  language: Language;
  temperatureUnit: TemperatureUnit;
  windUnit: WindUnit;
  uses24HourClock: boolean;
}

/** Turns values into text in the user's language and units. An unknown (null) value gives a dash. */
export interface Formatter {
  t: Translate;
  language: Language;
  /** "7" */
  formatInteger: (value: number | null) => string;
  /** "-7°" */
  formatTemperature: (celsius: number | null) => string;
  /** "14°": the size of a difference, without its sign. */
  formatTemperatureDifference: (celsius: number) => string;
  /** "12 km/h" */
  formatWindSpeed: (kmh: number | null) => string;
  /** "70%" */
  formatPercent: (percent: number | null) => string;
  /** "1.2 mm", or "0.05 in" when the temperature unit is Fahrenheit. */
  formatPrecipitation: (mm: number | null) => string;
  /** "15:00" or "3:00 PM", from minutes since midnight. */
  formatClockTime: (minutes: number) => string;
  /** "15:00" or "3:00 PM" */
  formatTime: (instant: number, utcOffsets: UtcOffsets) => string;
  /** As `formatTime`, in the short form for a whole hour: "15:00" or "3 PM". */
  formatHour: (instant: number, utcOffsets: UtcOffsets) => string;
  /** "Thursday", from YYYY-MM-DD. */
  formatWeekday: (date: string) => string;
  /** "Thu" */
  formatShortWeekday: (date: string) => string;
  /** "Thursday 25 June" */
  formatDate: (date: string) => string;
  /** "25 Jun" */
  formatShortDate: (date: string) => string;
}

const UNKNOWN_VALUE = '–';
const LEFT_TO_RIGHT_ISOLATE = '\u2066';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

const WEEKDAY_KEYS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'] as const;
// prettier-ignore
const MONTH_KEYS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'] as const;

function parseDate(date: string): {
  weekday: (typeof WEEKDAY_KEYS)[number];
  month: (typeof MONTH_KEYS)[number];
  day: number;
} {
  const midnight = new Date(`${date}T00:00:00Z`);
  const weekday = WEEKDAY_KEYS[midnight.getUTCDay()];
  const month = MONTH_KEYS[midnight.getUTCMonth()];
  if (weekday === undefined || month === undefined) {
    throw new RangeError(`date must be YYYY-MM-DD, received "${date}"`);
  }
  return { weekday, month, day: midnight.getUTCDate() };
}

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

export function createFormatter(options: FormatterOptions): Formatter {
  const { language, temperatureUnit, windUnit, uses24HourClock } = options;
  const t = getTranslator(language);

  /** Keeps a number's sign, digits and symbol in order inside right-to-left text. */
  function isolateNumber(text: string): string {
    return isRightToLeft(language) ? LEFT_TO_RIGHT_ISOLATE + text + POP_DIRECTIONAL_ISOLATE : text;
  }

  function formatDegrees(degrees: number): string {
    // A template literal prints negative zero as "0".
    return isolateNumber(`${Math.round(degrees)}°`);
  }

  /** Omits trailing zeros. A positive value too small for `digitCount` decimals gives "<0.1". */
  function formatDecimal(value: number, digitCount: number): string {
    const scale = 10 ** digitCount;
    const rounded = Math.round(value * scale) / scale;
    const text = rounded === 0 && value > 0 ? `<${1 / scale}` : `${rounded}`;
    return isolateNumber(text.replace('.', t('format.decimalSeparator')));
  }

  function formatClock(minutesOfDay: number, pattern: 'time' | 'hour'): string {
    const hours = Math.floor(minutesOfDay / MINUTES_PER_HOUR);
    const minutes = padTwoDigits(minutesOfDay % MINUTES_PER_HOUR);
    const values = { hourOfDay: hours, minutes };
    if (uses24HourClock) return t(`format.${pattern}24`, { ...values, hours: padTwoDigits(hours) });
    const period = t(hours < 12 ? 'format.am' : 'format.pm');
    return t(`format.${pattern}12`, { ...values, hours: hours % 12 || 12, period });
  }

  return {
    t,
    language,
    formatInteger: (value) => (value === null ? UNKNOWN_VALUE : `${Math.round(value)}`),
    formatTemperature: (celsius) =>
      celsius === null
        ? UNKNOWN_VALUE
        : formatDegrees(convertTemperature(celsius, temperatureUnit)),
    formatTemperatureDifference: (celsius) =>
      formatDegrees(Math.abs(convertTemperatureDifference(celsius, temperatureUnit))),
    formatWindSpeed: (kmh) =>
      kmh === null
        ? UNKNOWN_VALUE
        : t(`format.${windUnit}`, { value: Math.round(convertWindSpeed(kmh, windUnit)) }),
    formatPercent: (percent) =>
      percent === null
        ? UNKNOWN_VALUE
        : isolateNumber(t('format.percent', { value: Math.round(percent) })),
    formatPrecipitation: (mm) => {
      if (mm === null) return UNKNOWN_VALUE;
      return temperatureUnit === 'fahrenheit'
        ? t('format.inches', { value: formatDecimal(convertMmToInches(mm), 2) })
        : t('format.mm', { value: formatDecimal(mm, 1) });
    },
    formatClockTime: (minutes) => formatClock(minutes, 'time'),
    formatTime: (instant, utcOffsets) => formatClock(getLocalMinutes(instant, utcOffsets), 'time'),
    formatHour: (instant, utcOffsets) => {
      const minutes = getLocalMinutes(instant, utcOffsets);
      return formatClock(minutes, minutes % MINUTES_PER_HOUR === 0 ? 'hour' : 'time');
    },
    formatWeekday: (date) => t(`format.weekdays.${parseDate(date).weekday}`),
    formatShortWeekday: (date) => t(`format.shortWeekdays.${parseDate(date).weekday}`),
    formatDate: (date) => {
      const { weekday, month, day } = parseDate(date);
      return t('format.date', {
        weekday: t(`format.weekdays.${weekday}`),
        month: t(`format.months.${month}`),
        day,
      });
    },
    formatShortDate: (date) => {
      const { month, day } = parseDate(date);
      return t('format.shortDate', { month: t(`format.shortMonths.${month}`), day });
    },
  };
}
