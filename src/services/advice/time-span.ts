import type { Formatter } from '@/lib/formatter';

import { type AdviceWindow, getPeriod, type Interval, type Period } from './advice-window';

export interface TimeSpan extends Interval {
  isOpenEnded?: boolean;
}

/** Returns how far an open-ended span that is under way is known to last. */
export function getOpenExtent(
  span: TimeSpan,
  window: AdviceWindow,
): 'fromNow' | 'restOfDay' | 'tonightAndTomorrow' {
  if (span.endsAt < window.lookaheadEndsAt) return 'fromNow';
  return window.isTomorrow ? 'tonightAndTomorrow' : 'restOfDay';
}

function describeClockTimes(span: TimeSpan, window: AdviceWindow, formatter: Formatter): string {
  const { t, formatHour } = formatter;
  const start = formatHour(span.startsAt, window.utcOffsets);
  const end = formatHour(span.endsAt, window.utcOffsets);
  const hasStarted = span.startsAt <= window.startsAt;
  if (span.isOpenEnded) {
    return hasStarted
      ? t(`advice.span.${getOpenExtent(span, window)}`)
      : t('advice.span.from', { start });
  }
  if (getPeriod(span, window) === 'tonightAndTomorrow') {
    return hasStarted
      ? t('advice.span.untilTomorrow', { end })
      : t('advice.span.rangeOvernight', { start, end });
  }
  return hasStarted ? t('advice.span.until', { end }) : t('advice.span.range', { start, end });
}

function addPeriod(span: string, period: Period, { t }: Formatter): string {
  return period === 'tonight' || period === 'tomorrow'
    ? t(`advice.span.${period}`, { span })
    : span;
}

/** "14:00 to 18:00", "from now until 15:00", "from 15:00 tomorrow". */
export function describeSpan(span: TimeSpan, window: AdviceWindow, formatter: Formatter): string {
  const clockTimes = describeClockTimes(span, window, formatter);
  if (!span.isOpenEnded) return addPeriod(clockTimes, getPeriod(span, window), formatter);
  if (span.startsAt <= window.startsAt) return clockTimes;
  // Only the start is named, so only its period is.
  const period = getPeriod(span, window);
  return addPeriod(clockTimes, period === 'tonightAndTomorrow' ? 'tonight' : period, formatter);
}

/** "10:00 to 12:00 and 16:00 to 18:00". A period that both share is named once. */
export function describeSpanPair(
  first: Interval,
  second: TimeSpan,
  window: AdviceWindow,
  formatter: Formatter,
): string {
  const closedFirst = { startsAt: first.startsAt, endsAt: first.endsAt };
  const period = getPeriod(first, window);
  const sharesPeriod = period === getPeriod(second, window);
  const describe = sharesPeriod ? describeClockTimes : describeSpan;
  const hasStarted = first.startsAt <= window.startsAt;
  const pair = formatter.t(hasStarted ? 'advice.span.pairFromNow' : 'advice.span.pair', {
    first: describe(closedFirst, window, formatter),
    second: describe(second, window, formatter),
  });
  return sharesPeriod ? addPeriod(pair, period, formatter) : pair;
}
