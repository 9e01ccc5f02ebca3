import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { useFormatter } from '@/hooks/use-formatter';
import {
  describeAirQuality,
  type AirQuality,
  type AirQualityBand,
} from '@/services/advice/air-quality';

import { NoteCard } from './note-card';

/** The hues of the US AQI scale, the same in both themes. */
const BAND_COLORS: Record<AirQualityBand, string> = {
  good: '#3fb984',
  moderate: '#ecc23a',
  sensitive: '#f38f35',
  unhealthy: '#e5524a',
  veryUnhealthy: '#a461cf',
  hazardous: '#a83252',
};

export function AirQualityCard({ airQuality }: { airQuality: AirQuality }): ReactElement {
  const formatter = useFormatter();
  const { label, guidance } = describeAirQuality(airQuality, formatter);
  return (
    <NoteCard
      testID="air-quality"
      title={formatter.t('today.airQuality', { band: label })}
      body={guidance}
      badge={
        <View className="items-center gap-0.5">
          <View
            className="size-12 items-center justify-center rounded-full border-4"
            style={{ borderColor: BAND_COLORS[airQuality.band] }}
          >
            <Text variant="heading" maxFontSizeMultiplier={1.1} className="text-[15px]">
              {formatter.formatInteger(airQuality.index)}
            </Text>
          </View>
          <Text
            variant="caption"
            maxFontSizeMultiplier={1.3}
            className="text-[11px] leading-[14px]"
          >
            US AQI
          </Text>
        </View>
      }
    />
  );
}
