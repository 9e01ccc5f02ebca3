import { isRightToLeft } from '@/constants/languages';
import type { Formatter } from '@/lib/formatter';

import { getCaptionStyle } from './caption-style';
import { getCaptionText } from './caption-text';
import type { Scene, SceneComposition, ScenePicture } from './scene';
import { getSceneConditions, type SceneMoment } from './scene-conditions';
import type { Caption, SceneFrame } from './scene-format';

export type SceneFrameInput = SceneMoment & {
  scene: Scene;
  composition: SceneComposition;
  formatter: Formatter;
};

export function buildCaption(input: SceneFrameInput, picture: ScenePicture): Caption | null {
  const { composition, forecast, now, formatter } = input;
  if (composition.type !== 'full' || !composition.captionPosition || !forecast) return null;
  const text = getCaptionText(forecast, now, formatter);
  if (!text) return null;
  const isRtl = isRightToLeft(formatter.language);
  return {
    ...text,
    style: getCaptionStyle(composition.captionPosition, isRtl, picture.topCaptionBackdrops),
  };
}

export function buildSceneFrame(input: SceneFrameInput): SceneFrame {
  const picture = input.scene.buildPicture(getSceneConditions(input), input.composition);
  const { crop, palette, layers } = picture;
  return { startsAt: input.now, crop, palette, layers, caption: buildCaption(input, picture) };
}
