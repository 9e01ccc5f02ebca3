import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DEFAULT_SCENE } from '@/services/scene/scene-catalog';

import { HeaderScene } from './header-scene';

const PICTURE_HEIGHT = 148;

/** The default scene at the present time of day, in an arched window, for empty states. */
export function ScenePicture(): ReactElement {
  return (
    <View
      className="w-44 overflow-hidden rounded-t-[88px] rounded-b-xl"
      style={{ height: PICTURE_HEIGHT }}
    >
      <HeaderScene scene={DEFAULT_SCENE} place={null} forecast={null} height={PICTURE_HEIGHT} />
    </View>
  );
}
