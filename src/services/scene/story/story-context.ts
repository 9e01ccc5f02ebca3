import type { SceneComposition } from '../scene';
import type { SceneConditions } from '../scene-conditions';
import type { Rect } from '../scene-format';
import type { StorySceneDefinition } from './story-scene';

/** The input of every Story layer builder. */
export type StoryContext = SceneConditions & {
  scene: StorySceneDefinition;
  composition: SceneComposition;
  crop: Rect;
};
