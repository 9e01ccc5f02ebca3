import { createCache } from '@/lib/cache';

import { getPaleScrimColor, PALE_SCRIM_SLOT } from '../caption-scrim';
import { formatColor, mixColors, parseColor, type Rgb, WHITE } from '../color';
import { getScrimColor, SCRIM_SLOT } from '../header-scrim';
import type { SceneConditions } from '../scene-conditions';
import type { Palette } from '../scene-format';
import { getFraction } from '../scene-math';
import { NO_WEATHER } from '../scene-weather';
import type { Lighting } from '../sky-lighting';
import { DAY_LEVEL } from '../sky-position';
import { CHARACTER_ART, CHARACTER_MATERIALS } from './character-layers';
import { createMaterialShader, type MaterialSlot, resolveMaterialSlots } from './materials';
import type { StorySceneDefinition } from './story-scene';

export const LIGHTNING_COLOR = parseColor('#d9d4ff');
const LOW_SUN_COLOR = parseColor('#ffb35c');
const HIGH_SUN_COLOR = parseColor('#fff3bf');
const MOONLIGHT_COLOR = parseColor('#b9cbf7');
const LANTERN_LIGHT = parseColor('#fff0dc');

/** The slots that every scene may use besides those of its materials. */
const SHARED_SLOTS = [
  'sky-top',
  'sky-middle',
  'sky-low',
  'sky-horizon',
  SCRIM_SLOT,
  PALE_SCRIM_SLOT,
  'cloud',
  'cloud-middle',
  'cloud-shade',
  'sun',
  'sun-glow',
  'moon-dark',
  'glint',
  'mist',
  'rain',
  'snowflake',
  'lightning',
] as const;

type SharedSlot = (typeof SHARED_SLOTS)[number];

export function getSunGlowColor({ sun }: SceneConditions): Rgb {
  return mixColors(LOW_SUN_COLOR, HIGH_SUN_COLOR, getFraction(sun.level, 0, 2.5));
}

function getSharedColors(conditions: SceneConditions, lighting: Lighting): Record<SharedSlot, Rgb> {
  const daylight = getFraction(conditions.sun.level, -1, 0.5);
  const sunGlow = getSunGlowColor(conditions);
  const glint = mixColors(MOONLIGHT_COLOR, mixColors(sunGlow, WHITE, 0.5), daylight);
  return {
    'sky-top': lighting.skyTop,
    'sky-middle': lighting.skyMiddle,
    'sky-low': lighting.skyLow,
    'sky-horizon': lighting.skyHorizon,
    [SCRIM_SLOT]: getScrimColor(lighting.skyTop),
    cloud: lighting.cloud,
    'cloud-middle': mixColors(lighting.cloud, lighting.cloudShade, 0.5),
    'cloud-shade': lighting.cloudShade,
    sun: mixColors(sunGlow, WHITE, 0.62),
    'sun-glow': sunGlow,
    'moon-dark': mixColors(lighting.skyLow, MOONLIGHT_COLOR, 0.2),
    glint: mixColors(glint, lighting.skyHorizon, 0.25 + 0.6 * conditions.weather.overcast),
    mist: mixColors(lighting.skyHorizon, WHITE, 0.08 + 0.3 * daylight),
    [PALE_SCRIM_SLOT]: getPaleScrimColor(lighting.skyMiddle),
    rain: mixColors(lighting.skyHorizon, WHITE, 0.4 + 0.3 * daylight),
    snowflake: mixColors(MOONLIGHT_COLOR, WHITE, 0.45 + 0.55 * daylight),
    lightning: LIGHTNING_COLOR,
  };
}

function listMaterialSlots(artworks: readonly { slots: readonly string[] }[]): string[] {
  const slots = new Set(artworks.flatMap((artwork) => artwork.slots));
  for (const slot of SHARED_SLOTS) slots.delete(slot);
  return [...slots];
}

const CHARACTER_SLOTS = resolveMaterialSlots(listMaterialSlots(CHARACTER_ART), CHARACTER_MATERIALS);

function resolveSceneSlots(scene: StorySceneDefinition): MaterialSlot[] {
  const artworks = scene.planes.flatMap((plane) => (plane.type === 'art' ? [plane.art] : []));
  return resolveMaterialSlots(listMaterialSlots(artworks), scene.materials);
}

function buildPalette(
  sceneSlots: readonly MaterialSlot[],
  conditions: SceneConditions,
  lighting: Lighting,
): Palette {
  const palette: Record<string, string> = {};
  const sharedColors = getSharedColors(conditions, lighting);
  for (const slot of SHARED_SLOTS) palette[slot] = formatColor(sharedColors[slot]);

  const shadeScene = createMaterialShader(conditions, lighting);
  for (const slot of sceneSlots) palette[slot.slot] = shadeScene(slot);

  // The character carries the advice, so it stays brighter than its surroundings in any light.
  const shadeCharacter = createMaterialShader(
    { ...conditions, sun: { ...conditions.sun, level: DAY_LEVEL }, weather: NO_WEATHER },
    {
      ...lighting,
      directLight: mixColors(lighting.directLight, LANTERN_LIGHT, 0.55),
      ambientLight: mixColors(lighting.ambientLight, LANTERN_LIGHT, 0.35),
    },
  );
  for (const slot of CHARACTER_SLOTS) palette[slot.slot] = shadeCharacter(slot);
  return palette;
}

/** Returns a function that builds the palette of `scene`, and remembers its recent results. */
export function createPaletteBuilder(
  scene: StorySceneDefinition,
): (conditions: SceneConditions, lighting: Lighting, isDimmed: boolean) => Palette {
  const getCachedPalette = createCache<Palette>(100);
  let sceneSlots: MaterialSlot[] | undefined;
  return (conditions, lighting, isDimmed) => {
    const { level, isMorning } = conditions.sun;
    const { overcast, rain, snow, fog, snowCover, hasThunder } = conditions.weather;
    const key = [
      level,
      isMorning,
      overcast,
      rain,
      snow,
      fog,
      snowCover,
      hasThunder,
      isDimmed,
    ].join();
    return getCachedPalette(key, () => {
      sceneSlots ??= resolveSceneSlots(scene);
      return buildPalette(sceneSlots, conditions, lighting);
    });
  };
}
