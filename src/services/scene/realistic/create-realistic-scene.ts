import { formatColor } from '../color';
import { HEADER_CROP_HEIGHT, HEADER_TEXT_AREA, type Scene } from '../scene';
import { type Rect, SCENE_RECT, SCENE_WIDTH } from '../scene-format';
import { buildSkyLayer } from '../sky-layer';
import { buildMoonLayers, buildStarLayers, buildSunLayers } from './celestial-layers';
import { buildCloudLayers, buildDeckLayers } from './cloud-layers';
import type { RealisticContext, Scenery } from './scenery';
import { getSkyGradient, getSkyPalette, listSkyStops } from './sky-gradient';
import {
  buildFogLayers,
  buildShimmerLayers,
  buildSnowTintLayers,
  buildTerrainLayers,
} from './terrain-layers';
import { buildTextScrim } from './text-scrim';
import {
  buildBoltLayers,
  buildFlashLayers,
  buildMistLayers,
  buildPrecipitationLayers,
  buildShadeLayers,
  FLASH_COLOR,
  FLASH_SLOT,
  SHADE_COLOR,
  SHADE_SLOT,
} from './weather-layers';

const WEATHER_PALETTE = {
  [SHADE_SLOT]: formatColor(SHADE_COLOR),
  [FLASH_SLOT]: formatColor(FLASH_COLOR),
};

/** The skyline begins where the header's text ends, because white text is unreadable on a snowy peak. */
function getHeaderCrop({ skylineY }: Scenery): Rect {
  const top = skylineY - Math.ceil(HEADER_TEXT_AREA.height * HEADER_CROP_HEIGHT);
  return [0, top, SCENE_WIDTH, HEADER_CROP_HEIGHT];
}

/** `id` names the directory in assets/scenes/realistic/, and `scenery` is the scene.json in it. */
export function createRealisticScene(id: string, scenery: Scenery): Scene {
  const skyLayer = buildSkyLayer(listSkyStops(scenery));
  const headerCrop = getHeaderCrop(scenery);

  return {
    id,
    style: 'realistic',
    buildPicture({ sun, moon, weather }, composition) {
      const crop = composition.type === 'header' ? headerCrop : SCENE_RECT;
      const context: RealisticContext = {
        sceneId: id,
        scenery,
        sun,
        moon,
        weather,
        composition,
        crop,
      };
      const gradient = getSkyGradient(context);
      const scrim = buildTextScrim(context, gradient);
      // Fog reaches up behind the text, so the scrim must cover it. Separate clouds stay bright above it.
      const isScrimInFront = weather.overcast > 0;
      return {
        crop,
        palette: { ...getSkyPalette(gradient), ...scrim.palette, ...WEATHER_PALETTE },
        layers: [
          skyLayer,
          ...(isScrimInFront ? [] : scrim.layers),
          ...buildStarLayers(context),
          ...buildMoonLayers(context),
          ...buildSunLayers(context),
          ...buildCloudLayers(context),
          ...buildDeckLayers(context),

          ...buildTerrainLayers(context),
          ...buildSnowTintLayers(context),
          ...buildShimmerLayers(context),
          ...buildFogLayers(context),
          ...buildMistLayers(context),
          ...buildShadeLayers(context),
          ...buildFlashLayers(context),
          ...(isScrimInFront ? scrim.layers : []),
          ...buildBoltLayers(context),
          ...buildPrecipitationLayers(context),
        ],
        topCaptionBackdrops: scrim.backdrops,
      };
    },
  };
}
