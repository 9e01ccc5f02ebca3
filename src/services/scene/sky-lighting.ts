import { getOverlayOpacity, mixColors, multiplyColors, parseColor, type Rgb, WHITE } from './color';
import { getFraction } from './scene-math';
import type { SceneWeather } from './scene-weather';
import { DAY_LEVEL, NIGHT_LEVEL, type SunState } from './sky-position';

/** The sky from the top down, the light that falls on lit and shaded sides, and the clouds. */
export interface Lighting {
  skyTop: Rgb;
  skyMiddle: Rgb;
  skyLow: Rgb;
  skyHorizon: Rgb;
  directLight: Rgb;
  ambientLight: Rgb;
  cloud: Rgb;
  cloudShade: Rgb;
}

type HexPair = [string, string];

function createLighting(sky: [...HexPair, ...HexPair], light: HexPair, cloud: HexPair): Lighting {
  return {
    skyTop: parseColor(sky[0]),
    skyMiddle: parseColor(sky[1]),
    skyLow: parseColor(sky[2]),
    skyHorizon: parseColor(sky[3]),
    directLight: parseColor(light[0]),
    ambientLight: parseColor(light[1]),
    cloud: parseColor(cloud[0]),
    cloudShade: parseColor(cloud[1]),
  };
}

// prettier-ignore
const PRESETS = {
  night:         createLighting(['#050a24', '#0f1c4c', '#1c336f', '#35579a'], ['#6079bd', '#384888'], ['#4a5e9c', '#283769']),
  blueHour:      createLighting(['#111848', '#303579', '#7a569b', '#e8938a'], ['#9a8cc4', '#555498'], ['#a878ab', '#4f4588']),
  sunrise:       createLighting(['#2f4590', '#6468ae', '#f0a3b0', '#ffdfa3'], ['#f5cdc4', '#8884c2'], ['#ffdcc8', '#b98bb8']),
  sunset:        createLighting(['#272c74', '#7b479a', '#f07c86', '#ffc877'], ['#f7b9a0', '#7d68ae'], ['#ffc79f', '#bd6a9f']),
  goldenMorning: createLighting(['#3c7acb', '#86b6e6', '#dcd8dc', '#ffe9bb'], ['#fff0d2', '#a9abd4'], ['#fff5e4', '#d4c2d8']),
  goldenEvening: createLighting(['#3d6cbd', '#8fa9dc', '#f4cbb0', '#ffdc92'], ['#ffe2b2', '#a89bc6'], ['#ffedcf', '#dcb0bd']),
  day:           createLighting(['#2077de', '#55a9f1', '#98d2f9', '#dff3fc'], ['#fffdf6', '#b0bde2'], ['#ffffff', '#c3dbf5']),
  overcast:      createLighting(['#7f96b6', '#9db2cb', '#c3d0dc', '#e9ebe4'], ['#e6eaee', '#b2bdd0'], ['#e9eef5', '#94a7c2']),
  rain:          createLighting(['#34475f', '#4f657f', '#7b91a5', '#a9bac3'], ['#bccadb', '#8c9dba'], ['#657c96', '#364861']),
  thunder:       createLighting(['#1a1d36', '#31365a', '#565d7e', '#8f96a3'], ['#9aa3c2', '#6a739c'], ['#545a84', '#1f2242']),
  snow:          createLighting(['#7489b6', '#8c9fc6', '#b4c1dd', '#e4e6f1'], ['#fbfcff', '#b9c5e6'], ['#bcc8e2', '#8396c0']),
  fog:           createLighting(['#9fb1c2', '#bcc9d3', '#d6dde0', '#e6e9e6'], ['#e8ecec', '#bcc6d2'], ['#e4e9ec', '#bcc8d3']),
  overcastNight: createLighting(['#0b1022', '#171f39', '#27324f', '#414d6b'], ['#5f6f9f', '#3d4977'], ['#39466b', '#151b34']),
};

function mixLighting(from: Lighting, to: Lighting, amount: number): Lighting {
  if (amount === 0) return from;
  return {
    skyTop: mixColors(from.skyTop, to.skyTop, amount),
    skyMiddle: mixColors(from.skyMiddle, to.skyMiddle, amount),
    skyLow: mixColors(from.skyLow, to.skyLow, amount),
    skyHorizon: mixColors(from.skyHorizon, to.skyHorizon, amount),
    directLight: mixColors(from.directLight, to.directLight, amount),
    ambientLight: mixColors(from.ambientLight, to.ambientLight, amount),
    cloud: mixColors(from.cloud, to.cloud, amount),
    cloudShade: mixColors(from.cloudShade, to.cloudShade, amount),
  };
}

function getClearLighting({ level, isMorning }: SunState): Lighting {
  const horizon = isMorning ? PRESETS.sunrise : PRESETS.sunset;
  const golden = isMorning ? PRESETS.goldenMorning : PRESETS.goldenEvening;
  if (level < -0.5) {
    return mixLighting(PRESETS.night, PRESETS.blueHour, getFraction(level, NIGHT_LEVEL, -0.5));
  }
  if (level < 0.2) return mixLighting(PRESETS.blueHour, horizon, getFraction(level, -0.5, 0));
  if (level < 1) return mixLighting(horizon, golden, getFraction(level, 0.2, 1));
  return mixLighting(golden, PRESETS.day, getFraction(level, 1, DAY_LEVEL));
}

function getOvercastDayLighting(weather: SceneWeather): Lighting {
  if (weather.hasThunder) return PRESETS.thunder;
  if (weather.snow > 0) return PRESETS.snow;
  if (weather.rain > 0)
    return mixLighting(PRESETS.overcast, PRESETS.rain, 0.76 + 0.24 * weather.rain);
  return weather.fog > 0 ? PRESETS.fog : PRESETS.overcast;
}

export function getLighting(sun: SunState, weather: SceneWeather): Lighting {
  const daylight = getFraction(sun.level, NIGHT_LEVEL, 1);
  const overcast = mixLighting(PRESETS.overcastNight, getOvercastDayLighting(weather), daylight);
  // Some of the colour of sunrise and sunset shows through any cloud.
  const twilight = 1 - getFraction(Math.abs(sun.level), 0, 1);
  return mixLighting(getClearLighting(sun), overcast, weather.overcast * (1 - 0.26 * twilight));
}

const DIMMING_FILTER = parseColor('#5e7ca6');

/** Darkens a closed sky for white text. Unlike a scrim, this keeps the contrast within the clouds. */
export function dimOvercastSky(lighting: Lighting): Lighting {
  const amount = getOverlayOpacity(WHITE, multiplyColors(lighting.cloud, DIMMING_FILTER), [
    lighting.cloud,
  ]);
  const dim = (color: Rgb, weight = 1): Rgb =>
    multiplyColors(color, mixColors(WHITE, DIMMING_FILTER, amount * weight));
  return {
    ...lighting,
    skyTop: dim(lighting.skyTop),
    skyMiddle: dim(lighting.skyMiddle),
    skyLow: dim(lighting.skyLow, 0.8),
    skyHorizon: dim(lighting.skyHorizon, 0.35),
    cloud: dim(lighting.cloud),
    cloudShade: dim(lighting.cloudShade),
  };
}
