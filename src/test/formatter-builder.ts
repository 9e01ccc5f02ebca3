import { createFormatter, type Formatter, type FormatterOptions } from '@/lib/formatter';

/** Builds a formatter for English, °C, km/h and the 24-hour clock. */
export function buildFormatter(options: Partial<FormatterOptions> = {}): Formatter {
  return createFormatter({
    language: 'en',
    temperatureUnit: 'celsius',
    windUnit: 'kmh',
    uses24HourClock: true,
    ...options,
  });
}
