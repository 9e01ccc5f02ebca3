import { buildCaptionScrim, type CaptionScrim } from '../caption-scrim';
import { mixColors, type Rgb } from '../color';
import { buildHeaderScrim, getScrimColor } from '../header-scrim';
import { HEADER_CROP_HEIGHT, HEADER_TEXT_AREA, type Scene, TOP_CAPTION_BAND } from '../scene';
import { type Layer, type Rect, SCENE_RECT, SCENE_WIDTH } from '../scene-format';
import { getFraction } from '../scene-math';
import { buildSkyLayer } from '../sky-layer';
import { dimOvercastSky, getLighting, type Lighting } from '../sky-lighting';
import { buildFlashLayers, buildSkyFogLayers, FLASH_OPACITY } from './atmosphere-layers';
import { buildMoonLayers, buildStarLayers, buildSunLayers } from './celestial-layers';
import { buildCloudLayers, buildDeckLayers } from './cloud-layers';
import { buildGustLayers, buildShootingStarLayers } from './passing-layers';
import { buildPlaneLayers } from './plane-layers';
import { buildPrecipitationLayers } from './precipitation-layers';
import type { StoryContext } from './story-context';
import { createPaletteBuilder, getSunGlowColor, LIGHTNING_COLOR } from './story-palette';
import type { StorySceneDefinition } from './story-scene';

const SKY_MIDDLE_Y = 760;
/** The most that the glow of the sun tints the sky behind a top caption. */
const GLOW_AT_CAPTION = 0.12;

function getSkyLowY(scene: StorySceneDefinition): number {
  return SKY_MIDDLE_Y + 0.58 * (scene.horizonY - SKY_MIDDLE_Y);
}

function getSkyColorAt(y: number, scene: StorySceneDefinition, lighting: Lighting): Rgb {
  const lowY = getSkyLowY(scene);
  if (y <= SKY_MIDDLE_Y) return mixColors(lighting.skyTop, lighting.skyMiddle, y / SKY_MIDDLE_Y);
  if (y <= lowY)
    return mixColors(lighting.skyMiddle, lighting.skyLow, getFraction(y, SKY_MIDDLE_Y, lowY));
  return mixColors(lighting.skyLow, lighting.skyHorizon, getFraction(y, lowY, scene.horizonY));
}

/** The extremes of colour between rows `top` and `bottom`, which separate clouds stay out of. */
function getBackdrops(
  top: number,
  bottom: number,
  context: StoryContext,
  lighting: Lighting,
): Rgb[] {
  const { scene, weather, sun } = context;
  const lowSky = getSkyColorAt(bottom, scene, lighting);
  const backdrops = [getSkyColorAt(top, scene, lighting), lowSky];
  if (weather.overcast > 0 && weather.fog === 0)
    backdrops.push(lighting.cloud, lighting.cloudShade);
  else if (sun.level >= 0)
    backdrops.push(mixColors(lowSky, getSunGlowColor(context), GLOW_AT_CAPTION));
  if (!weather.hasThunder) return backdrops;
  return [
    ...backdrops,
    ...backdrops.map((color) => mixColors(color, LIGHTNING_COLOR, FLASH_OPACITY)),
  ];
}

/** Adjusts the sky behind whatever text the composition puts on it. */
function buildScrim(context: StoryContext, lighting: Lighting): CaptionScrim {
  const { composition, crop } = context;
  if (composition.type === 'header') {
    const textBottom = crop[1] + crop[3] * HEADER_TEXT_AREA.height;
    const backdrops = getBackdrops(crop[1], textBottom, context, lighting);
    return {
      layers: [buildHeaderScrim(crop, getScrimColor(lighting.skyTop), backdrops)],
      backdrops: [],
    };
  }
  if (composition.captionPosition !== 'top') return { layers: [], backdrops: [] };
  const backdrops = getBackdrops(TOP_CAPTION_BAND.top, TOP_CAPTION_BAND.bottom, context, lighting);
  return buildCaptionScrim(backdrops, lighting);
}

/** False for a layer that stays below `crop`, which would only cost a bitmap. */
function canEnterCrop({ rect, tracks }: Layer, crop: Rect): boolean {
  return rect[1] < crop[1] + crop[3] || tracks.some(({ property }) => property === 'translateY');
}

export function createStoryScene(scene: StorySceneDefinition): Scene {
  const skyLayer = buildSkyLayer([
    { slot: 'sky-top', y: 0 },
    { slot: 'sky-middle', y: SKY_MIDDLE_Y },
    { slot: 'sky-low', y: getSkyLowY(scene) },
    { slot: 'sky-horizon', y: scene.horizonY },
  ]);
  const headerCrop: Rect = [0, scene.headerTop, SCENE_WIDTH, HEADER_CROP_HEIGHT];
  const getPalette = createPaletteBuilder(scene);

  return {
    id: scene.id,
    style: 'story',
    buildPicture(conditions, composition) {
      const crop = composition.type === 'header' ? headerCrop : SCENE_RECT;
      const context: StoryContext = { ...conditions, scene, composition, crop };
      const isDimmed = composition.type === 'header' && conditions.weather.overcast > 0;
      const openLighting = getLighting(conditions.sun, conditions.weather);
      const lighting = isDimmed ? dimOvercastSky(openLighting) : openLighting;
      const scrim = buildScrim(context, lighting);
      return {
        crop,
        palette: getPalette(conditions, lighting, isDimmed),
        layers: [
          skyLayer,
          ...buildDeckLayers(context),
          ...buildFlashLayers(context),
          ...scrim.layers,
          ...buildStarLayers(context),
          ...buildShootingStarLayers(context),
          ...buildSunLayers(context),
          ...buildMoonLayers(context),
          ...buildCloudLayers(context),
          ...buildSkyFogLayers(context),
          ...buildPlaneLayers(context).filter((layer) => canEnterCrop(layer, crop)),
          ...buildGustLayers(context),
          ...buildPrecipitationLayers(context),
        ],
        topCaptionBackdrops: scrim.backdrops,
      };
    },
  };
}
