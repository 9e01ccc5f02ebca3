import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SceneThumbnail } from '@/components/wallpaper/scene-thumbnail';
import { DEFAULT_SCENE } from '@/services/scene/scene-catalog';

/** The default scene in an arched window, for empty states. */
export function ScenePicture(): ReactElement {
  return (
    <View className="h-40 w-36 overflow-hidden rounded-t-[72px] rounded-b-xl bg-muted">
      <SceneThumbnail scene={DEFAULT_SCENE} />
    </View>
  );
}
