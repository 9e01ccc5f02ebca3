import {
  desaturateColor,
  formatColor,
  mixColors,
  multiplyColors,
  parseColor,
  type Rgb,
  WHITE,
} from '../color';
import type { SceneConditions } from '../scene-conditions';
import { getFraction } from '../scene-math';
import type { Lighting } from '../sky-lighting';
import type { Material } from './story-scene';

/** Longest first, so that `roof-snow-shade` is not read as the shade of `roof-snow`. */
const TONES = ['snow-shade', 'reflection', 'shadow', 'light', 'shade', 'dark', 'snow'] as const;
type Tone = (typeof TONES)[number] | 'lit';

export interface MaterialSlot {
  slot: string;
  material: Material;
  baseColor: Rgb;
  tone: Tone;
}

const SNOW_COLOR = parseColor('#f8fbff');
const HIGHLIGHT_COLOR = parseColor('#fffbe0');
const LAMP_COLOR = parseColor('#ffd56e');
const DIM_LAMP_COLOR = parseColor('#f5a04a');
const DARK_TONE_FILTER = parseColor('#a3abc6');

/** Splits each `<material>` or `<material>-<tone>` slot into its material and tone. */
export function resolveMaterialSlots(
  slots: readonly string[],
  materials: Readonly<Record<string, Material>>,
): MaterialSlot[] {
  return slots.map((slot) => {
    const tone = slot in materials ? undefined : TONES.find((name) => slot.endsWith(`-${name}`));
    const material = materials[tone ? slot.slice(0, -tone.length - 1) : slot];
    if (!material) throw new Error(`The slot "${slot}" names no material of the scene.`);
    return { slot, material, baseColor: parseColor(material.color), tone: tone ?? 'lit' };
  });
}

/** From 0 by day to 1 after dusk. Heavy weather turns the lamps on early. */
export function getLampLevel({ sun, weather }: SceneConditions): number {
  const isGloomy = weather.hasThunder || weather.rain > 0.5 || weather.snow > 0 || weather.fog > 0;
  return Math.max(getFraction(sun.level, 0.9, 0.3), isGloomy ? 0.8 : 0);
}

/** Returns the function that colours a slot under `lighting`: the lighting model of every scene. */
export function createMaterialShader(
  conditions: SceneConditions,
  lighting: Lighting,
): (slot: MaterialSlot) => string {
  const { weather } = conditions;
  const lampLevel = getLampLevel(conditions);
  // Around sunrise and sunset the whole landscape takes on the violet of the sky overhead.
  const twilight = getFraction(Math.abs(conditions.sun.level), 1.3, 0.2) * (1 - weather.overcast);
  const lowSky = mixColors(lighting.skyHorizon, lighting.skyLow, twilight);
  const hazeColor = mixColors(lighting.skyMiddle, lowSky, 0.55 + 0.4 * weather.fog);
  const hazeDensity = 0.62 + 0.2 * Math.max(weather.rain, weather.snow);
  const desaturation = 0.2 * weather.overcast + 0.25 * getFraction(conditions.sun.level, 0, -1);
  const darkLight = multiplyColors(lighting.ambientLight, DARK_TONE_FILTER);

  function addHaze(color: Rgb, depth: number): Rgb {
    const haze = hazeDensity * depth * Math.sqrt(depth) + 0.16 * twilight;
    const fog = weather.fog * (0.06 + 0.62 * Math.sqrt(depth));
    return mixColors(color, hazeColor, 1 - (1 - haze) * (1 - fog));
  }

  function illuminate(color: Rgb, tone: Tone): Rgb {
    switch (tone) {
      case 'light':
        return multiplyColors(mixColors(color, HIGHLIGHT_COLOR, 0.3), lighting.directLight);
      case 'shade':
      case 'snow-shade':
        return multiplyColors(color, lighting.ambientLight);
      case 'dark':
      case 'shadow':
        return multiplyColors(color, darkLight);
      case 'reflection':
        return mixColors(multiplyColors(color, lighting.ambientLight), lighting.skyLow, 0.4);
      default:
        return multiplyColors(color, lighting.directLight);
    }
  }

  function mirrorSky(color: Rgb, tone: Tone): Rgb {
    if (tone === 'light') return mixColors(color, lighting.skyHorizon, 0.85);
    if (tone === 'lit')
      return mixColors(color, mixColors(lighting.skyLow, lighting.skyMiddle, 0.3), 0.6);
    return mixColors(color, lighting.skyMiddle, 0.4);
  }

  return ({ material, baseColor, tone }) => {
    const { depth, type } = material;
    if (type === 'glow') return formatColor(baseColor, lampLevel);
    if (tone === 'snow' || tone === 'snow-shade') {
      return formatColor(
        addHaze(illuminate(SNOW_COLOR, tone), depth),
        weather.snowCover > 0 ? 1 : 0,
      );
    }

    const whitening = (material.snow ?? 0) * weather.snowCover;
    const albedo = mixColors(desaturateColor(baseColor, desaturation), SNOW_COLOR, whitening);
    const surface = illuminate(albedo, tone);
    if (tone === 'shadow') {
      return formatColor(
        addHaze(mixColors(surface, darkLight, 0.2), depth),
        0.4 - 0.2 * weather.overcast,
      );
    }
    if (type === 'water') return formatColor(addHaze(mirrorSky(surface, tone), depth * 0.6));
    if (type === 'window') {
      const lamp = tone === 'lit' ? LAMP_COLOR : DIM_LAMP_COLOR;
      const litColor = mixColors(
        tone === 'light' ? mixColors(LAMP_COLOR, WHITE, 0.6) : lamp,
        hazeColor,
        0.4 * weather.fog * depth,
      );
      return formatColor(
        mixColors(addHaze(surface, depth), litColor, tone === 'dark' ? 0 : lampLevel),
      );
    }
    return formatColor(addHaze(surface, depth));
  };
}
