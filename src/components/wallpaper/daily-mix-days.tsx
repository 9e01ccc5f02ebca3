import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { useFormatter } from '@/hooks/use-formatter';
import { addDays } from '@/lib/local-time';
import { getSceneName } from '@/services/wallpaper/scene-name';
import { getStyleScene } from '@/services/wallpaper/wallpaper-scene';
import { useWallpaperStore } from '@/stores/wallpaper-store';

import { PictureFrame } from './picture-option';
import { SceneThumbnail } from './scene-thumbnail';

const DAY_COUNT = 6;

/** The Daily Mix scenes of `today` and the days after it. */
export function DailyMixDays({ today }: { today: string }): ReactElement {
  const { t, formatDate, formatShortWeekday } = useFormatter();
  const settings = useWallpaperStore();
  const dates = Array.from({ length: DAY_COUNT }, (_, index) => addDays(today, index));
  return (
    <View className="flex-row">
      {dates.map((date) => {
        const scene = getStyleScene('dailyMix', settings, date);
        return (
          <View
            key={date}
            accessible
            role="img"
            aria-label={t('wallpaper.dayLabel', {
              date: formatDate(date),
              scene: getSceneName(scene, t),
            })}
            testID="daily-mix-day"
            className="flex-1"
          >
            <PictureFrame isSelected={date === today}>
              <SceneThumbnail scene={scene} />
              <View className="flex-1 self-end bg-black/60">
                <Text
                  numberOfLines={1}
                  adjustsFontSizeToFit
                  maxFontSizeMultiplier={1.2}
                  className="text-center text-[11px] leading-[16px] font-semibold text-white"
                >
                  {date === today ? t('forecast.today') : formatShortWeekday(date)}
                </Text>
              </View>
            </PictureFrame>
          </View>
        );
      })}
    </View>
  );
}
