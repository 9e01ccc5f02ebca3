import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { useFormatter } from '@/hooks/use-formatter';
import { getLocalDate } from '@/lib/local-time';
import type { Forecast } from '@/services/forecast/forecast';
import type { ForecastListItem } from '@/services/forecast/forecast-list';
import { useNow } from '@/stores/device-store';

import { DayColumnLabels, DayRow } from './day-row';
import { HourRow } from './hour-row';
import { RowSurface } from './row-surface';

function ListHeading({ title }: { title: string }): ReactElement {
  return (
    <Text role="heading" variant="caption" className="px-6 pt-4 pb-1.5 font-semibold">
      {title}
    </Text>
  );
}

interface ForecastListRowProps {
  item: ForecastListItem;
  forecast: Forecast;
  isExpanded: boolean;
  onToggle: () => void;
}

export function ForecastListRow(props: ForecastListRowProps): ReactElement {
  const { item, forecast, isExpanded, onToggle } = props;
  const { t, formatDate, formatHour } = useFormatter();
  const now = useNow();

  switch (item.kind) {
    case 'dateHeader':
      return <ListHeading title={formatDate(item.date)} />;
    case 'hour':
      return (
        <RowSurface isFirst={item.isFirst} isLast={item.isLast}>
          <HourRow
            row={item.row}
            time={
              item.row.time <= now
                ? t('common.now')
                : formatHour(item.row.time, forecast.utcOffsets)
            }
          />
        </RowSurface>
      );
    case 'weekHeader':
      return (
        <View>
          <ListHeading title={t('forecast.sections.days')} />
          <RowSurface isFirst isLast={false}>
            <DayColumnLabels />
          </RowSurface>
        </View>
      );
    case 'day':
      return (
        <RowSurface isFirst={false} isLast={item.isLast}>
          <DayRow
            forecast={forecast}
            row={item.row}
            weekRange={item.weekRange}
            isToday={item.row.date === getLocalDate(now, forecast.utcOffsets)}
            isExpanded={isExpanded}
            onPress={onToggle}
          />
        </RowSurface>
      );
  }
}
