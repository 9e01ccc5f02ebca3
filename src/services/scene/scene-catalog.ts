import type { Scene } from './scene';
import { lakesideVillage } from './story/scenes/lakeside-village';

/** The free default, and the scene for an id that is no longer in the catalogue. */
export const DEFAULT_SCENE = lakesideVillage;

// prettier-ignore
export const SCENES: readonly Scene[] = [
  lakesideVillage,
];

export function getScene(id: string): Scene {
  return SCENES.find((scene) => scene.id === id) ?? DEFAULT_SCENE;
}
