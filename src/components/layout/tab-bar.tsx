import { router } from 'expo-router';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import Calendar from 'lucide-react-native/icons/calendar-days';
import Image from 'lucide-react-native/icons/image';
import MapPin from 'lucide-react-native/icons/map-pin';
import Settings from 'lucide-react-native/icons/settings';
import Umbrella from 'lucide-react-native/icons/umbrella';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useFormatter } from '@/hooks/use-formatter';
import { mergeClasses } from '@/lib/class-names';

const TABS = [
  { name: 'today', icon: Umbrella },
  { name: 'forecast', icon: Calendar },
  { name: 'places', icon: MapPin },
  { name: 'wallpaper', icon: Image },
  { name: 'settings', icon: Settings },
] as const;

export function TabBar({ state, insets }: BottomTabBarProps): ReactElement {
  const { t } = useFormatter();
  const selectedName = state.routes[state.index]?.name;
  return (
    <View
      role="tablist"
      className="flex-row border-t border-border bg-card px-1"
      style={{ paddingBottom: insets.bottom }}
    >
      {TABS.map(({ name, icon }) => {
        const isSelected = name === selectedName;
        return (
          <Pressable
            key={name}
            role="tab"
            aria-selected={isSelected}
            testID={`tab-${name}`}
            onPress={() => router.navigate(`/${name}`)}
            className="flex-1 items-center gap-0.5 pt-2 pb-1.5 active:opacity-60"
          >
            <View
              className={mergeClasses(
                'h-8 w-14 items-center justify-center rounded-2xl',
                isSelected && 'bg-primary-muted',
              )}
            >
              <Icon icon={icon} size={21} color={isSelected ? 'primary' : 'muted-foreground'} />
            </View>
            <Text
              variant="caption"
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.2}
              className={mergeClasses(
                'text-[11px] leading-[16px] font-medium',
                isSelected && 'font-semibold text-primary',
              )}
            >
              {t(`common.tabs.${name}`)}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
