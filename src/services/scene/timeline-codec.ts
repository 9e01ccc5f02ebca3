import { DAY_MS } from '@/constants/durations';

import {
  type CaptionStyle,
  type Layer,
  type Palette,
  SCENE_RECT,
  type SceneFrame,
  type Source,
  TIMELINE_VERSION,
  type TimelineFrame,
  type TimelineLayer,
  type TimelinePalette,
  type Track,
  type WallpaperTimeline,
} from './scene-format';
import { floorMod } from './scene-math';

interface Table<Value, Entry> {
  entries: Entry[];
  getIndex: (value: Value) => number;
}

/** Holds each distinct entry once. A value that was seen before is not encoded again. */
function createTable<Value, Entry>(encode: (value: Value) => Entry): Table<Value, Entry> {
  const entries: Entry[] = [];
  const indexesByValue = new Map<Value, number>();
  const indexesByJson = new Map<string, number>();
  return {
    entries,
    getIndex(value) {
      const knownIndex = indexesByValue.get(value);
      if (knownIndex !== undefined) return knownIndex;
      const entry = encode(value);
      const json = JSON.stringify(entry);
      const index = indexesByJson.get(json) ?? entries.push(entry) - 1;
      indexesByJson.set(json, index);
      indexesByValue.set(value, index);
      return index;
    },
  };
}

export function encodeTimeline(
  frames: readonly SceneFrame[],
  loopStartsAt: number,
  lapseFrame: SceneFrame | null,
): WallpaperTimeline {
  const sources = createTable((source: Source) => source);
  const tracks = createTable((track: Track) => track);
  const slotLists = createTable((slots: string[]) => slots);
  const captionStyles = createTable((style: CaptionStyle) => style);
  const palettes = createTable((palette: Palette): TimelinePalette => ({
    slotList: slotLists.getIndex(Object.keys(palette)),
    colors: Object.values(palette).join(' ').replaceAll('#', ''),
  }));
  const layers = createTable((layer: Layer): TimelineLayer => ({
    ...layer,
    source: sources.getIndex(layer.source),
    tracks: layer.tracks.map(tracks.getIndex),
  }));

  function encodeFrame({
    startsAt,
    palette,
    layers: frameLayers,
    caption,
  }: SceneFrame): TimelineFrame {
    return {
      startsAt,
      palette: palettes.getIndex(palette),
      layers: frameLayers.map(layers.getIndex),
      caption: caption && { ...caption, style: captionStyles.getIndex(caption.style) },
    };
  }

  let previousJson = '';
  const distinctFrames = frames.map(encodeFrame).filter(({ startsAt, ...content }) => {
    const json = JSON.stringify(content);
    const isRepeated = json === previousJson && startsAt !== loopStartsAt;
    previousJson = json;
    return !isRepeated;
  });

  return {
    version: TIMELINE_VERSION,
    frames: distinctFrames,
    loopStartsAt,
    lapseFrame: lapseFrame && encodeFrame(lapseFrame),
    sources: sources.entries,
    slotLists: slotLists.entries,
    palettes: palettes.entries,
    tracks: tracks.entries,
    layers: layers.entries,
    captionStyles: captionStyles.entries,
  };
}

function getEntry<Entry>(entries: readonly Entry[], index: number): Entry {
  const entry = entries[index];
  if (entry === undefined) throw new Error(`The timeline has no entry at index ${index}.`);
  return entry;
}

/** The frame that a wallpaper shows at `now`. */
export function selectTimelineFrame<Frame extends { startsAt: number }>(
  {
    frames,
    loopStartsAt,
    lapseFrame,
  }: { frames: readonly Frame[]; loopStartsAt: number; lapseFrame: Frame | null },
  now: number,
): Frame {
  if (lapseFrame && now >= lapseFrame.startsAt) return lapseFrame;
  const isOutsideForecast = now < getEntry(frames, 0).startsAt || now >= loopStartsAt;
  const instant = isOutsideForecast ? loopStartsAt + floorMod(now - loopStartsAt, DAY_MS) : now;
  return getEntry(
    frames,
    frames.findLastIndex((frame) => frame.startsAt <= instant),
  );
}

export function decodeTimelineFrame(timeline: WallpaperTimeline, frame: TimelineFrame): SceneFrame {
  const { slotList, colors } = getEntry(timeline.palettes, frame.palette);
  const colorList = colors.split(' ');
  const slots = getEntry(timeline.slotLists, slotList);
  const { caption } = frame;
  return {
    startsAt: frame.startsAt,
    crop: SCENE_RECT,
    palette: Object.fromEntries(
      slots.map((slot, index) => [slot, `#${getEntry(colorList, index)}`]),
    ),
    layers: frame.layers.map((layerIndex) => {
      const layer = getEntry(timeline.layers, layerIndex);
      return {
        ...layer,
        source: getEntry(timeline.sources, layer.source),
        tracks: layer.tracks.map((trackIndex) => getEntry(timeline.tracks, trackIndex)),
      };
    }),
    caption: caption && { ...caption, style: getEntry(timeline.captionStyles, caption.style) },
  };
}
