/** The data that both renderers draw. docs/developer/scene-format.md is its reference. */

export const SCENE_WIDTH = 1440;
export const SCENE_HEIGHT = 2400;
export const TIMELINE_VERSION = 1;

/** Positions and sizes are in scene units. */
export type Point = readonly [x: number, y: number];
export type Size = readonly [width: number, height: number];
export type Rect = readonly [x: number, y: number, width: number, height: number];

export const SCENE_RECT: Rect = [0, 0, SCENE_WIDTH, SCENE_HEIGHT];

interface GradientStop {
  offset: number;
  slot: string;
  opacity: number;
}

/** A vertical gradient, drawn without a bitmap. */
export interface GradientSource {
  type: 'gradient';
  stops: readonly GradientStop[];
}
/** A WebP file; `pixelSize` is its decoded size. */
export interface ImageSource {
  type: 'image';
  assetId: string;
  pixelSize: Size;
}
/** SVG text with `var(--slot)` colours; `resolution` is bitmap pixels per screen pixel, up to 1. */
export interface SvgSource {
  type: 'svg';
  svg: string;
  resolution: number;
}
export type Source = GradientSource | ImageSource | SvgSource;

/** Maps each slot to `#rrggbb` or `#rrggbbaa`. */
export type Palette = Readonly<Record<string, string>>;

export type TrackProperty = 'translateX' | 'translateY' | 'rotate' | 'opacity';
export type Keyframe = readonly [offset: number, value: number];

export interface Track {
  property: TrackProperty;
  durationMs: number;
  /** The phase, from 0 to 1, at which the track starts and at which a still is drawn. */
  phase: number;
  /** Offsets ascend strictly from 0 to 1. */
  keyframes: readonly Keyframe[];
}

export interface Layer {
  /** Unique within a frame. A layer with the same id in the next frame keeps its phases. */
  id: string;
  source: Source;
  rect: Rect;
  opacity: number;
  /** When set, the source repeats at this size from the top left corner of `rect`. */
  tile?: Size;
  /** The centre of rotation; the centre of `rect` when absent. */
  pivot?: Point;
  /** At most one per property. */
  tracks: readonly Track[];
}

export const CAPTION_POSITIONS = ['top', 'center', 'bottom'] as const;
export type CaptionPosition = (typeof CAPTION_POSITIONS)[number];

export interface CaptionStyle {
  position: CaptionPosition;
  isRtl: boolean;
  textColor: string;
  plateColor: string;
  plateOpacity: number;
}

export interface Caption {
  temperature: string;
  line: string;
  style: CaptionStyle;
}

export interface SceneFrame {
  startsAt: number;
  /** The part of the scene that covers the viewport. Always `SCENE_RECT` in a timeline. */
  crop: Rect;
  palette: Palette;
  /** Back to front. */
  layers: readonly Layer[];
  caption: Caption | null;
}

// In a timeline, a number in place of an object is an index into the table of that type.

export interface TimelinePalette {
  slotList: number;
  /** Space-separated hexadecimal colours without `#`, in the order of the slot list. */
  colors: string;
}

export type TimelineLayer = Omit<Layer, 'source' | 'tracks'> & { source: number; tracks: number[] };

export interface TimelineFrame {
  startsAt: number;
  palette: number;
  layers: number[];
  caption: { temperature: string; line: string; style: number } | null;
}

export interface WallpaperTimeline {
  version: typeof TIMELINE_VERSION;
  sources: Source[];
  slotLists: string[][];
  palettes: TimelinePalette[];
  tracks: Track[];
  layers: TimelineLayer[];
  captionStyles: CaptionStyle[];
  /** Never empty; ascends by `startsAt`. */
  frames: TimelineFrame[];
  /** The forecast ends here. The 24 hours of frames from this instant show no weather and repeat. */
  loopStartsAt: number;
  /** Replaces every other frame from its `startsAt`, when the entitlement lapses. */
  lapseFrame: TimelineFrame | null;
}
