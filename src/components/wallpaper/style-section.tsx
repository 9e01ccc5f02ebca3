import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { useFormatter } from '@/hooks/use-formatter';
import { useRequirePlus } from '@/hooks/use-require-plus';
import { addDays } from '@/lib/local-time';
import { getSceneName } from '@/services/wallpaper/scene-name';
import { getActiveStyle, getStyleScene, SCENE_ID_KEYS } from '@/services/wallpaper/wallpaper-scene';
import {
  WALLPAPER_STYLES,
  type WallpaperStyle,
} from '@/services/wallpaper/wallpaper-settings.repo';
import { useEntitlement } from '@/stores/entitlement-store';
import { changeWallpaperSettings, useWallpaperStore } from '@/stores/wallpaper-store';

import { DailyMixDays } from './daily-mix-days';
import { PictureOption } from './picture-option';
import { ScenePicker } from './scene-picker';
import { SceneThumbnail } from './scene-thumbnail';

/** The days, counted from today, whose scenes share a style's card. */
const CARD_DAY_OFFSETS = { story: [0], realistic: [0], dailyMix: [0, 1, 2] };

/** The style cards, and under them the scenes of the active style. `today` is the place's date. */
export const StyleSection = memo(function StyleSection({ today }: { today: string }): ReactElement {
  const { t } = useFormatter();
  const { isUnlocked } = useEntitlement();
  const requirePlus = useRequirePlus();
  const storedSettings = useWallpaperStore();
  const dailyMixSeedDate = storedSettings.dailyMixSeedDate ?? today;
  const settings = { ...storedSettings, dailyMixSeedDate };
  const activeStyle = getActiveStyle(settings, isUnlocked);
  const scene = getStyleScene(activeStyle, storedSettings, today);

  function selectStyle(style: WallpaperStyle): void {
    if (style === 'story') changeWallpaperSettings({ style });
    else if (style === 'realistic') requirePlus(() => changeWallpaperSettings({ style }));
    else requirePlus(() => changeWallpaperSettings({ style, dailyMixSeedDate }));
  }

  return (
    <View className="gap-2">
      <View role="radiogroup" aria-label={t('wallpaper.style')} className="flex-row">
        {WALLPAPER_STYLES.map((style) => (
          <PictureOption
            key={style}
            label={t(`wallpaper.styles.${style}`)}
            caption={t(`wallpaper.styles.${style}`)}
            isSelected={style === activeStyle}
            isLocked={style !== 'story' && !isUnlocked}
            onPress={() => selectStyle(style)}
            testID={`style-${style}`}
          >
            {CARD_DAY_OFFSETS[style].map((dayOffset) => (
              <View key={dayOffset} className="flex-1">
                <SceneThumbnail scene={getStyleScene(style, settings, addDays(today, dayOffset))} />
              </View>
            ))}
          </PictureOption>
        ))}
      </View>
      <View className="gap-0.5">
        <View className="flex-row flex-wrap justify-between gap-x-3 px-1">
          <Text variant="caption" testID="scene-name" className="font-semibold text-foreground">
            {getSceneName(scene, t)}
          </Text>
          {activeStyle === 'dailyMix' && (
            <Text variant="caption">{t('wallpaper.dailyMixNote')}</Text>
          )}
        </View>
        {activeStyle === 'dailyMix' ? (
          <DailyMixDays today={today} />
        ) : (
          <ScenePicker
            selectedScene={scene}
            onSelect={({ id }) => changeWallpaperSettings({ [SCENE_ID_KEYS[activeStyle]]: id })}
          />
        )}
      </View>
    </View>
  );
});
