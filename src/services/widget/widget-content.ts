import { createCache } from '@/lib/cache';
import type { Formatter } from '@/lib/formatter';
import { type DayTile, type DayTiles, getDayTiles } from '@/services/advice/day-tiles';
import { getUmbrellaAdvice } from '@/services/advice/umbrella';
import { describeHeadline, getVerdictIconId } from '@/services/advice/umbrella-headline';
import { describeReason } from '@/services/advice/umbrella-reason';
import type { Forecast } from '@/services/forecast/forecast';
import { getConditionsAt } from '@/services/forecast/forecast-rows';
import { isStale } from '@/services/forecast/freshness';
import { describeCondition, getWeatherIconId } from '@/services/forecast/weather-code';

import type { WidgetContent, WidgetDayPart } from './widget-timeline';

interface DayPartsContent {
  am: WidgetDayPart;
  pm: WidgetDayPart;
  spokenRain: string;
}

/** The tiles change a few times a day, and translating them for every entry is slow. */
const getCachedDayParts = createCache<DayPartsContent>(50);

export function buildMessageContent(
  reason: 'noPlace' | 'noForecast' | 'expired',
  title: string,
  { t }: Formatter,
): WidgetContent {
  const headline = t(`widget.${reason}.headline`);
  const detail = t(`widget.${reason}.detail`);
  const spokenDescription = t('widget.spoken.message', { title, headline, detail });
  return { title, weather: null, verdictIconId: 'unknown', headline, detail, spokenDescription };
}

function buildDayPart(tile: DayTile, label: string, formatter: Formatter): WidgetDayPart {
  const rainChance = formatter.formatPercent(tile.precipitationProbability);
  return { label, iconId: tile.iconId, rainChance, hasPassed: tile.hasPassed };
}

function buildDayParts(tiles: DayTiles, formatter: Formatter): DayPartsContent {
  const { t } = formatter;
  const weekday = formatter.formatShortWeekday(tiles.date);
  const amLabel = tiles.isTomorrow ? t('widget.tomorrowAm', { weekday }) : t('widget.am');
  const pmLabel = tiles.isTomorrow ? t('widget.tomorrowPm', { weekday }) : t('widget.pm');
  const am = buildDayPart(tiles.am, amLabel, formatter);
  const pm = buildDayPart(tiles.pm, pmLabel, formatter);
  const spokenKey = tiles.isTomorrow ? 'widget.spoken.rainTomorrow' : 'widget.spoken.rainToday';
  return { am, pm, spokenRain: t(spokenKey, { am: am.rainChance, pm: pm.rainChance }) };
}

/** What Today would say at `instant`, or a prompt to refresh outside the forecast. */
export function buildForecastContent(
  forecast: Forecast,
  instant: number,
  placeName: string,
  formatter: Formatter,
): WidgetContent {
  const conditions = getConditionsAt(forecast, instant);
  if (conditions === null) return buildMessageContent('expired', placeName, formatter);

  const { t } = formatter;
  const tiles = getDayTiles(forecast, instant);
  const { am, pm, spokenRain } = getCachedDayParts(
    JSON.stringify([formatter.language, tiles]),
    () => buildDayParts(tiles, formatter),
  );
  const weather = {
    temperature: formatter.formatTemperature(conditions.temperature),
    iconId: getWeatherIconId(conditions.weatherCode, conditions.isDay),
    staleLabel: isStale(forecast, instant) ? t('widget.stale') : null,
    am,
    pm,
  };

  const advice = getUmbrellaAdvice(forecast, instant);
  const headline = describeHeadline(advice, formatter);
  const reason = describeReason(advice, formatter);
  const spokenSentences = [
    t('widget.spoken.conditions', {
      place: placeName,
      temperature: weather.temperature,
      condition: describeCondition(conditions.weatherCode, formatter),
      headline,
      reason,
    }),
    spokenRain,
  ];
  if (weather.staleLabel !== null) spokenSentences.push(t('widget.spoken.stale'));

  return {
    title: placeName,
    weather,
    verdictIconId: getVerdictIconId(advice),
    headline,
    detail: reason,
    spokenDescription: spokenSentences.join(' '),
  };
}
