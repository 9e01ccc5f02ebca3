import type { ReactElement } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { WeatherIcon } from '@/components/icons/weather-icon';
import { Text } from '@/components/ui/text';
import { useFormatter } from '@/hooks/use-formatter';
import { getDayParts, type DayPart } from '@/services/forecast/day-parts';
import type { DailyRow, Forecast } from '@/services/forecast/forecast';
import type { TemperatureRange } from '@/services/forecast/forecast-list';
import { describeCondition } from '@/services/forecast/weather-code';

import { DayDetails } from './day-details';
import { RainChance } from './rain-chance';
import { TemperatureBar } from './temperature-bar';

const ICON_SIZE = 28;
const COLUMN_MAX_FONT_SCALE = 1.5;

/** Returns the column widths that the header and the rows share, grown with the font. */
function useColumnWidths(): { name: number; dayPart: number } {
  const fontScale = Math.min(useWindowDimensions().fontScale, COLUMN_MAX_FONT_SCALE);
  return { name: 58 * fontScale, dayPart: ICON_SIZE + 42 * fontScale };
}

export function DayColumnLabels(): ReactElement {
  const { t } = useFormatter();
  const widths = useColumnWidths();
  return (
    <View aria-hidden className="flex-row px-3 py-2">
      <View style={{ width: widths.name }} />
      {(['am', 'pm'] as const).map((part) => (
        <Text
          key={part}
          variant="caption"
          maxFontSizeMultiplier={COLUMN_MAX_FONT_SCALE}
          className="text-[12px] font-medium"
          style={{ width: widths.dayPart }}
        >
          {t(`forecast.columns.${part}`)}
        </Text>
      ))}
    </View>
  );
}

function DayPartCell({ part, width }: { part: DayPart; width: number }): ReactElement {
  return (
    <View className="flex-row items-center gap-1" style={{ width }}>
      <WeatherIcon id={part.iconId} size={ICON_SIZE} />
      <RainChance
        probability={part.precipitationProbability}
        maxFontSizeMultiplier={COLUMN_MAX_FONT_SCALE}
      />
    </View>
  );
}

interface DayRowProps {
  forecast: Forecast;
  row: DailyRow;
  weekRange: TemperatureRange;
  isToday: boolean;
  isExpanded: boolean;
  onPress: () => void;
}

export function DayRow(props: DayRowProps): ReactElement {
  const { forecast, row, weekRange, isToday, isExpanded, onPress } = props;
  const formatter = useFormatter();
  const { t, formatPercent } = formatter;
  const widths = useColumnWidths();
  const { am, pm } = getDayParts(forecast, row.date);
  const low = formatter.formatTemperature(row.minTemperature);
  const high = formatter.formatTemperature(row.maxTemperature);
  const label = t('forecast.dayLabel', {
    date: formatter.formatDate(row.date),
    amCondition: describeCondition(am.weatherCode, formatter),
    amChance: formatPercent(am.precipitationProbability),
    pmCondition: describeCondition(pm.weatherCode, formatter),
    pmChance: formatPercent(pm.precipitationProbability),
    low,
    high,
  });

  return (
    <>
      <Pressable
        role="button"
        aria-label={label}
        aria-expanded={isExpanded}
        testID="day-row"
        onPress={onPress}
        className="min-h-14 flex-row flex-wrap content-center items-center gap-y-1 px-3 py-2 active:bg-muted"
      >
        <View style={{ width: widths.name }}>
          <Text
            variant="heading"
            maxFontSizeMultiplier={COLUMN_MAX_FONT_SCALE}
            className="text-[15px] leading-[20px]"
          >
            {isToday ? t('forecast.today') : formatter.formatShortWeekday(row.date)}
          </Text>
          <Text
            variant="caption"
            maxFontSizeMultiplier={COLUMN_MAX_FONT_SCALE}
            className="text-[12px] leading-[15px]"
          >
            {formatter.formatShortDate(row.date)}
          </Text>
        </View>
        <DayPartCell part={am} width={widths.dayPart} />
        <DayPartCell part={pm} width={widths.dayPart} />
        <View className="grow flex-row items-center gap-1.5">
          <Text variant="detail" className="min-w-8 text-right tabular-nums">
            {low}
          </Text>
          <TemperatureBar row={row} weekRange={weekRange} />
          <Text variant="heading" className="min-w-8 text-right tabular-nums">
            {high}
          </Text>
        </View>
      </Pressable>
      {isExpanded && <DayDetails forecast={forecast} row={row} />}
    </>
  );
}
