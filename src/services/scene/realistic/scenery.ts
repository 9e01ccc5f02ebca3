import type { SceneComposition } from '../scene';
import type { SceneConditions } from '../scene-conditions';
import type { Rect } from '../scene-format';

export const TERRAIN_LIGHTINGS = [
  'day',
  'golden',
  'overcast',
  'snow-day',
  'night',
  'snow-night',
] as const;
export type TerrainLighting = (typeof TERRAIN_LIGHTINGS)[number];

export interface SceneryRect {
  x: number;
  y: number;
  width: number;
  height: number;
}
export interface SkyStop {
  y: number;
  color: string;
}

/** A scene.json. docs/developer/realistic-scenery.md is its reference. */
export interface Scenery {
  terrain: SceneryRect;
  fog: SceneryRect;
  shimmer: SceneryRect | null;
  horizonY: number;
  skylineY: number;
  sky: Record<'day' | 'golden' | 'overcast' | 'night', readonly SkyStop[]>;
}

/** The input of every Realistic layer builder. */
export type RealisticContext = Omit<SceneConditions, 'character'> & {
  sceneId: string;
  scenery: Scenery;
  composition: SceneComposition;
  crop: Rect;
};
