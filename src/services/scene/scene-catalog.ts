import { REALISTIC_SCENES } from './realistic/realistic-scenes';
import type { Scene } from './scene';
import { cityRooftops } from './story/scenes/city-rooftops';
import { desertOasis } from './story/scenes/desert-oasis';
import { forestCabin } from './story/scenes/forest-cabin';
import { lakesideVillage } from './story/scenes/lakeside-village';
import { lighthouseCoast } from './story/scenes/lighthouse-coast';
import { riceTerraces } from './story/scenes/rice-terraces';

/** The free default, and the scene for an id that is no longer in the catalogue. */
export const DEFAULT_SCENE = lakesideVillage;

// prettier-ignore
export const SCENES: readonly Scene[] = [
  lakesideVillage,
  cityRooftops,
  desertOasis,
  lighthouseCoast,
  forestCabin,
  riceTerraces,
  ...REALISTIC_SCENES,
];

export function getScene(id: string): Scene {
  return SCENES.find((scene) => scene.id === id) ?? DEFAULT_SCENE;
}
