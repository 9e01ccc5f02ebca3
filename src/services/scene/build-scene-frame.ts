import { isRightToLeft } from '@/constants/languages';
import type { Formatter } from '@/lib/formatter';

import { getCaptionStyle } from './caption-style';
import { getCaptionText } from './caption-text';
import type { Scene, SceneComposition } from './scene';
import { getSceneAdvice, getSceneConditions, type SceneMoment } from './scene-conditions';
import type { SceneFrame } from './scene-format';

export type SceneFrameInput = SceneMoment & {
  scene: Scene;
  composition: SceneComposition;
  formatter: Formatter;
};

export function buildSceneFrame(input: SceneFrameInput): SceneFrame {
  const { scene, composition, forecast, now, formatter } = input;
  const advice = getSceneAdvice(input);
  const picture = scene.buildPicture(getSceneConditions(input, advice), composition);
  const { crop, palette, layers } = picture;
  const frame: SceneFrame = { startsAt: now, crop, palette, layers, caption: null };

  const position = composition.type === 'full' ? composition.captionPosition : null;
  const text = position && forecast && advice && getCaptionText(forecast, now, advice, formatter);
  if (!text) return frame;
  const style = getCaptionStyle(position, isRightToLeft(formatter.language), picture);
  return { ...frame, caption: { ...text, style } };
}
