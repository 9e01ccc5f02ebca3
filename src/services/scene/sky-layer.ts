import { type Layer, SCENE_HEIGHT, SCENE_RECT } from './scene-format';
import { quantize } from './scene-math';

/** The first layer of every picture: a gradient with the colour of each `slot` at canvas row `y`. */
export function buildSkyLayer(skyStops: readonly { slot: string; y: number }[]): Layer {
  const stops = skyStops.map(({ slot, y }) => ({
    offset: quantize(y / SCENE_HEIGHT, 1000),
    slot,
    opacity: 1,
  }));
  return {
    id: 'sky',
    source: { type: 'gradient', stops },
    rect: SCENE_RECT,
    opacity: 1,
    tracks: [],
  };
}
