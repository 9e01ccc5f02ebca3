import ImageDown from 'lucide-react-native/icons/image-down';
import MountainSnow from 'lucide-react-native/icons/mountain-snow';
import Shuffle from 'lucide-react-native/icons/shuffle';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useFormatter } from '@/hooks/use-formatter';
import { useServices } from '@/hooks/use-services';

const ICONS = { realistic: MountainSnow, dailyMix: Shuffle, live: Smartphone, still: ImageDown };

/** Promises a live wallpaper only where the platform has one. */
export function PlusBenefits(): ReactElement {
  const { t } = useFormatter();
  const wallpaperBenefit = useServices().wallpaper.supportsLiveWallpaper ? 'live' : 'still';
  return (
    <View className="gap-2.5 px-1">
      {(['realistic', 'dailyMix', wallpaperBenefit] as const).map((benefit) => (
        <View key={benefit} accessible className="flex-row items-center gap-3">
          <View className="size-10 items-center justify-center rounded-xl bg-primary-muted">
            <Icon icon={ICONS[benefit]} color="primary" />
          </View>
          <View className="flex-1">
            <Text variant="heading">{t(`plus.benefits.${benefit}.title`)}</Text>
            <Text variant="caption">{t(`plus.benefits.${benefit}.body`)}</Text>
          </View>
        </View>
      ))}
    </View>
  );
}
