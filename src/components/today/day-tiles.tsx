import Droplet from 'lucide-react-native/icons/droplet';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RainChance } from '@/components/forecast/rain-chance';
import { WeatherIcon } from '@/components/icons/weather-icon';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useFormatter } from '@/hooks/use-formatter';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { mergeClasses } from '@/lib/class-names';
import type { DayTiles } from '@/services/advice/day-tiles';
import { describeCondition } from '@/services/forecast/weather-code';

function DayTileCard({ tiles, part }: { tiles: DayTiles; part: 'am' | 'pm' }): ReactElement {
  const formatter = useFormatter();
  const isLargeText = useIsLargeText();
  const { hasPassed, iconId, precipitationProbability, weatherCode } = tiles[part];
  const title = formatter.t(`today.tiles.${tiles.isTomorrow ? 'tomorrow' : 'today'}.${part}`);
  const label = formatter.t(`today.tiles.${hasPassed ? 'passedLabel' : 'label'}`, {
    title,
    condition: describeCondition(weatherCode, formatter),
    chance: formatter.formatPercent(precipitationProbability),
  });

  return (
    <Card
      accessible
      aria-label={label}
      className={mergeClasses(
        'grow flex-row items-center py-2.5 pe-2',
        isLargeText ? 'basis-full' : 'basis-[45%]',
        hasPassed && 'bg-background',
      )}
    >
      <View className="flex-1">
        <Text variant="caption" className="text-[14px]">
          {title}
        </Text>
        <View className="flex-row items-center gap-1">
          <Icon icon={Droplet} size={14} />
          <RainChance
            variant="headline"
            probability={precipitationProbability}
            isMuted={hasPassed}
            testID={`${part}-rain`}
          />
        </View>
      </View>
      <View className={hasPassed ? 'opacity-40' : undefined}>
        <WeatherIcon id={iconId} size={44} />
      </View>
    </Card>
  );
}

export function DayTileRow({ tiles }: { tiles: DayTiles }): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-2.5">
      <DayTileCard tiles={tiles} part="am" />
      <DayTileCard tiles={tiles} part="pm" />
    </View>
  );
}
