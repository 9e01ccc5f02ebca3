/** The same layouts as modules/skysill-widget's res/layout and targets/widget/Layouts.swift. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { VerdictIcon } from '@/components/icons/verdict-icon';
import { WeatherIcon } from '@/components/icons/weather-icon';
import { WidgetText } from '@/components/widget/widget-text';
import type { WidgetDayPart, WidgetEntry, WidgetWeather } from '@/services/widget/widget-timeline';

interface WeatherLayoutProps {
  entry: WidgetEntry;
  weather: WidgetWeather;
}

function TitleRow({ entry }: { entry: WidgetEntry }): ReactElement {
  const staleLabel = entry.weather?.staleLabel ?? null;
  return (
    <View style={[styles.row, styles.spread]}>
      <WidgetText size={13} weight="600">
        {entry.title}
      </WidgetText>
      {staleLabel !== null && (
        <WidgetText size={11} weight="700" style={styles.badge}>
          {staleLabel}
        </WidgetText>
      )}
    </View>
  );
}

function DayPartIcon({ dayPart, size }: { dayPart: WidgetDayPart; size: number }): ReactElement {
  return (
    <View style={dayPart.hasPassed && styles.dimmed}>
      <WeatherIcon id={dayPart.iconId} size={size} />
    </View>
  );
}

export function SmallLayout({ entry, weather }: WeatherLayoutProps): ReactElement {
  return (
    <>
      <TitleRow entry={entry} />
      <View style={[styles.row, styles.spread]}>
        <WidgetText size={32} weight="300">
          {weather.temperature}
        </WidgetText>
        <WeatherIcon id={weather.iconId} size={38} />
      </View>
      <View style={[styles.row, styles.fill, { gap: 4 }]}>
        <VerdictIcon id={entry.verdictIconId} size={18} color="#ffffff" />
        <WidgetText size={13} weight="700" numberOfLines={3} style={styles.fill}>
          {entry.headline}
        </WidgetText>
      </View>
      <View style={styles.row}>
        {[weather.am, weather.pm].map((dayPart) => (
          <View key={dayPart.label} style={styles.fill}>
            <WidgetText size={11}>{dayPart.label}</WidgetText>
            <View style={[styles.row, { gap: 4 }]}>
              <DayPartIcon dayPart={dayPart} size={18} />
              <WidgetText size={13} weight="600">
                {dayPart.rainChance}
              </WidgetText>
            </View>
          </View>
        ))}
      </View>
    </>
  );
}

export function MediumLayout({ entry, weather }: WeatherLayoutProps): ReactElement {
  return (
    <>
      <View style={[styles.row, styles.fill]}>
        <View style={styles.fill}>
          <TitleRow entry={entry} />
          <View style={[styles.row, { gap: 6 }]}>
            <WidgetText size={44} weight="300">
              {weather.temperature}
            </WidgetText>
            <WeatherIcon id={weather.iconId} size={44} />
          </View>
        </View>
        {[weather.am, weather.pm].map((dayPart) => (
          <View key={dayPart.label} style={styles.dayPartColumn}>
            <WidgetText size={11}>{dayPart.label}</WidgetText>
            <DayPartIcon dayPart={dayPart} size={32} />
            <WidgetText size={15} weight="600">
              {dayPart.rainChance}
            </WidgetText>
          </View>
        ))}
      </View>
      <View style={[styles.row, { gap: 10, marginTop: 4 }]}>
        <VerdictIcon id={entry.verdictIconId} size={34} color="#ffffff" />
        <View style={styles.fill}>
          <WidgetText size={16} weight="700" numberOfLines={2}>
            {entry.headline}
          </WidgetText>
          <WidgetText size={12} numberOfLines={2}>
            {entry.detail}
          </WidgetText>
        </View>
      </View>
    </>
  );
}

/** Either size, when there is no weather to show. */
export function MessageLayout({ entry }: { entry: WidgetEntry }): ReactElement {
  return (
    <>
      <TitleRow entry={entry} />
      <View style={[styles.row, styles.fill]}>
        <VerdictIcon id={entry.verdictIconId} size={34} color="#ffffff" />
      </View>
      <WidgetText size={15} weight="700" numberOfLines={2}>
        {entry.headline}
      </WidgetText>
      <WidgetText size={12} numberOfLines={2}>
        {entry.detail}
      </WidgetText>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between', gap: 4 },
  fill: { flex: 1 },
  dimmed: { opacity: 0.4 },
  dayPartColumn: { width: 72, alignItems: 'center' },
  badge: {
    flexShrink: 0,
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderRadius: 6,
    overflow: 'hidden',
    backgroundColor: '#ffd666',
    color: '#111a26',
  },
});
