import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useFormatter } from '@/hooks/use-formatter';
import type { Scene } from '@/services/scene/scene';
import { getSceneName } from '@/services/wallpaper/scene-name';
import { listScenes } from '@/services/wallpaper/wallpaper-scene';

import { PictureOption } from './picture-option';
import { SceneThumbnail } from './scene-thumbnail';

interface ScenePickerProps {
  selectedScene: Scene;
  onSelect: (scene: Scene) => void;
}

/** Offers every scene in the style of `selectedScene`. */
export function ScenePicker({ selectedScene, onSelect }: ScenePickerProps): ReactElement {
  const { t } = useFormatter();
  return (
    <View role="radiogroup" aria-label={t('wallpaper.scene')} className="flex-row">
      {listScenes(selectedScene.style).map((scene) => (
        <PictureOption
          key={scene.id}
          label={getSceneName(scene, t)}
          isSelected={scene === selectedScene}
          onPress={() => onSelect(scene)}
          testID={`scene-option-${scene.id}`}
        >
          <SceneThumbnail scene={scene} />
        </PictureOption>
      ))}
    </View>
  );
}
