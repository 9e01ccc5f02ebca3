import { useIsFocused } from 'expo-router';
import Maximize from 'lucide-react-native/icons/maximize';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { SceneView } from '@/components/scene/scene-view';
import { useFormatter } from '@/hooks/use-formatter';
import { useServices } from '@/hooks/use-services';
import type { Place } from '@/services/places/place';
import type { SceneFrame } from '@/services/scene/scene-format';

import { FullScreenPreview } from './full-screen-preview';
import { PlaceButton, PlusButton, TextPositionControl } from './preview-controls';
import { SideButton } from './side-button';

/** The height of everything else on the tab, which the phone leaves free when it can. */
const CONTROLS_HEIGHT = 506;
/** What the note on still pictures adds to that. */
const STILL_NOTE_HEIGHT = 48;
const MIN_PHONE_HEIGHT = 270;
const PHONE_ASPECT_RATIO = 0.49;
const MAX_PHONE_WIDTH_FRACTION = 0.55;

interface PreviewStageProps {
  place: Place;
  frame: SceneFrame;
  /** Shown in the full-screen preview. */
  slider: ReactNode;
}

/** The live preview in a phone frame, between its controls. */
export function PreviewStage({ place, frame, slider }: PreviewStageProps): ReactElement {
  const { t } = useFormatter();
  const { wallpaper } = useServices();
  const window = useWindowDimensions();
  const isFocused = useIsFocused();
  const [isFullScreen, setIsFullScreen] = useState(false);
  const openFullScreen = (): void => setIsFullScreen(true);

  const controlsHeight =
    CONTROLS_HEIGHT + (wallpaper.supportsLiveWallpaper ? 0 : STILL_NOTE_HEIGHT);
  const height = Math.min(
    Math.max(window.height - controlsHeight, MIN_PHONE_HEIGHT),
    (window.width * MAX_PHONE_WIDTH_FRACTION) / PHONE_ASPECT_RATIO,
  );
  return (
    <View className="flex-row pt-1 pb-3.5">
      <View className="flex-1 justify-evenly">
        <SideButton
          renderIcon={(color) => <Maximize size={20} color={color} />}
          label={t('wallpaper.fullScreen')}
          onPress={openFullScreen}
        />
        <PlaceButton place={place} />
        <PlusButton />
      </View>
      <Pressable
        role="button"
        accessibilityHint={t('wallpaper.previewHint')}
        aria-label={t('wallpaper.previewLabel', { text: frame.caption?.line ?? '' })}
        onPress={openFullScreen}
        testID="wallpaper-preview"
        className="rounded-[30px] border border-white/35 bg-black p-1 shadow-2xl active:opacity-90"
        style={{ height, width: Math.round(height * PHONE_ASPECT_RATIO) }}
      >
        <View className="flex-1 items-center overflow-hidden rounded-[25px]">
          <SceneView frame={frame} isAnimated={isFocused && !isFullScreen} />
          <View className="mt-2 size-2 rounded-full bg-black" />
        </View>
      </Pressable>
      <TextPositionControl />
      <FullScreenPreview frame={frame} isOpen={isFullScreen} onClose={() => setIsFullScreen(false)}>
        {slider}
      </FullScreenPreview>
    </View>
  );
}
