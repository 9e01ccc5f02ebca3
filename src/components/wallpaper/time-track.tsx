import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { WeatherIcon } from '@/components/icons/weather-icon';
import { Gradient } from '@/components/ui/gradient';
import { useIsRightToLeft } from '@/hooks/use-formatter';
import type { PreviewTimeline } from '@/services/wallpaper/preview-timeline';

/** The sky and the weather of the next 24 hours, in reading direction. */
export const TimeTrack = memo(function TimeTrack({
  timeline,
}: {
  timeline: PreviewTimeline;
}): ReactElement {
  const direction = useIsRightToLeft() ? 'left' : 'right';
  return (
    <View aria-hidden className="pointer-events-none h-7 overflow-hidden rounded-full">
      <Gradient colors={timeline.skyColors} direction={direction} />
      <View className="flex-1 flex-row items-center px-3.5">
        {timeline.iconIds.map((iconId, index) => (
          <View key={index} className="flex-1 items-center">
            {iconId && <WeatherIcon id={iconId} size={18} />}
          </View>
        ))}
      </View>
    </View>
  );
});
