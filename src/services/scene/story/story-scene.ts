import type { Point, Rect, Track } from '../scene-format';

/** A compiled SVG file. `rect` is its viewBox. */
export interface Artwork {
  svg: string;
  rect: Rect;
  slots: readonly string[];
}

export interface Material {
  /** `#rrggbb`, as the lit side looks at noon from nearby. */
  color: string;
  /** From 0 (foreground) to 1 (horizon). Haze and fog increase with it. */
  depth: number;
  /** How far settled snow whitens it, from 0 (the default) to 1. */
  snow?: number;
  /** `water` mirrors the sky; `window` lights up after dusk; `glow` is invisible until then. */
  type?: 'water' | 'window' | 'glow';
}

type Visibility = 'dark' | 'daylight' | 'fair' | 'dry' | 'snow' | 'cold' | 'mildNight';

export interface ArtPlane {
  type: 'art';
  id: string;
  art: Artwork;
  /** Places the artwork somewhere other than its viewBox. */
  rect?: Rect;
  opacity?: number;
  /** Bitmap pixels per screen pixel. 0.25 is enough for glows and smoke. */
  resolution?: number;
  pivot?: Point;
  /** Rotation about `pivot` in a strong wind. */
  swayDegrees?: number;
  tracks?: readonly Track[];
  visibleWhen?: Visibility;
}

/** The shared fields of the planes that draw a lamp's soft light after dark. */
export const LAMPLIGHT = { type: 'art', visibleWhen: 'dark', resolution: 0.25 } as const;

/** A bank of fog centred on row `y`, drawn in fog and, thinly, in rain and snow. */
export interface FogPlane {
  type: 'fog';
  y: number;
  height: number;
}

/** `main` is used on the wallpaper; `raised` in the header and above a bottom caption. */
export interface CharacterPlane {
  type: 'character';
  position: 'main' | 'raised';
  feet: Point;
  /** From the feet to the top of the head. */
  height: number;
}

type Plane = ArtPlane | FogPlane | CharacterPlane;

export interface StorySceneDefinition {
  id: string;
  /** The row at which the sky reaches its horizon colour. */
  horizonY: number;
  /** Where the centre of the sun crosses the skyline. */
  sunrise: Point;
  sunset: Point;
  /** The first row of the header crop, which is 1440 x 1480. */
  headerTop: number;
  materials: Readonly<Record<string, Material>>;
  /** Back to front. */
  planes: readonly Plane[];
}
