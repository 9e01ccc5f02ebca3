import type { LucideIcon } from 'lucide-react-native';
import CloudFog from 'lucide-react-native/icons/cloud-fog';
import Droplets from 'lucide-react-native/icons/droplets';
import Footprints from 'lucide-react-native/icons/footprints';
import Haze from 'lucide-react-native/icons/haze';
import Leaf from 'lucide-react-native/icons/leaf';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Sun from 'lucide-react-native/icons/sun';
import ThermometerSnowflake from 'lucide-react-native/icons/thermometer-snowflake';
import ThermometerSun from 'lucide-react-native/icons/thermometer-sun';
import Wind from 'lucide-react-native/icons/wind';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { useFormatter } from '@/hooks/use-formatter';
import { describeTip, type Tip, type TipCategory } from '@/services/advice/tip';

import { NoteCard } from './note-card';

const CATEGORY_ICONS: Record<TipCategory, LucideIcon> = {
  storm: Zap,
  ice: Footprints,
  snow: Snowflake,
  air: Haze,
  rain: Droplets,
  heat: ThermometerSun,
  wind: Wind,
  fog: CloudFog,
  cold: ThermometerSnowflake,
  sun: Sun,
  mild: Leaf,
};

export function TipCard({ tip }: { tip: Tip }): ReactElement {
  const formatter = useFormatter();
  return (
    <NoteCard
      testID="daily-tip"
      title={formatter.t('today.tip')}
      body={describeTip(tip, formatter)}
      badge={
        <View className="size-12 items-center justify-center rounded-full bg-primary-muted">
          <Icon icon={CATEGORY_ICONS[tip.category]} size={22} color="primary" />
        </View>
      }
    />
  );
}
