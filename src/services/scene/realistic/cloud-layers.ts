import { parseColor } from '../color';
import { buildDriftingCloudLayers, type DriftingCloud } from '../drifting-cloud';
import type { Layer } from '../scene-format';
import { DRIZZLE_STRENGTH, type SceneWeather } from '../scene-weather';
import type { SunState } from '../sky-position';
import { buildBandLayer } from './drifting-band';
import type { RealisticContext } from './scenery';
import { getSpriteSource } from './sprite-source';

interface Cumulus extends DriftingCloud {
  shape: string;
}

/** Far to near. */
// prettier-ignore
const CUMULI: readonly Cumulus[] = [
  { shape: 'tall',   width: 860,  y: { open: 920, aroundCaption: 920,  header: null }, speed: 0.4, phase: 0.64, minCover: 0.5 },
  { shape: 'broad',  width: 760,  y: { open: 800, aroundCaption: 860,  header: 470 },  speed: 0.5, phase: 0.3,  minCover: 0.5 },
  { shape: 'flat',   width: 1000, y: { open: 430, aroundCaption: 90,   header: null }, speed: 0.7, phase: 0.36, minCover: 0.5 },
  { shape: 'ragged', width: 1000, y: { open: 40,  aroundCaption: -80,  header: 130 },  speed: 0.9, phase: 0.62, minCover: 0.75 },
];

/** A low sun makes cirrus stand out. */
const CIRRUS_OPACITIES = { day: 0.4, warm: 0.55, golden: 0.9, dusk: 0.9, night: 0.25 } as const;

type CloudLighting = keyof typeof CIRRUS_OPACITIES;

export const DECK_COLOR = parseColor('#0f1b2d');

/** The opacities are the range that tools/scenery/sky/clouds.py bakes into each sprite. */
const DECKS = {
  overcast: { spriteName: 'deck-overcast', minOpacity: 0, maxOpacity: 0.4 },
  storm: { spriteName: 'deck-storm', minOpacity: 0.25, maxOpacity: 0.85 },
} as const;

type Deck = (typeof DECKS)[keyof typeof DECKS] & { opacity: number };

/** The lighting that the clouds are baked in. They switch, since a moving pair cannot stay aligned. */
function getCloudLighting({ level, isMorning }: SunState): CloudLighting {
  if (level >= 2.5) return 'day';
  if (level >= 1.5) return 'warm';
  if (level >= (isMorning ? 0.3 : 0)) return 'golden';
  return level > -0.6 ? 'dusk' : 'night';
}

function buildCumulusLayers(cumulus: Cumulus, index: number, context: RealisticContext): Layer[] {
  const { composition, sun } = context;
  const source = getSpriteSource(`cumulus-${cumulus.shape}-${getCloudLighting(sun)}`);
  const width = composition.type === 'header' ? Math.round(0.75 * cumulus.width) : cumulus.width;
  const height = Math.round((width * source.pixelSize[1]) / source.pixelSize[0]);
  return buildDriftingCloudLayers(
    cumulus,
    { id: `cumulus-${index}`, source, size: [width, height] },
    context,
  );
}

/** Cirrus low in the sky, and high in it where no text needs the room. */
function buildCirrusLayers({ sun, weather, scenery, composition }: RealisticContext): Layer[] {
  const lighting = getCloudLighting(sun);
  const opacity = CIRRUS_OPACITIES[lighting];
  const band = { spriteName: `cirrus-${lighting}`, opacity };
  const isHeader = composition.type === 'header';
  const lowY = isHeader ? scenery.skylineY : 850;
  const low = {
    ...band,
    id: 'cirrus-low',
    y: lowY,
    tile: [1700, 520],
    speed: 0.15,
    phase: 0.1,
  } as const;
  if (isHeader) return [buildBandLayer(low, weather.windSpeedKmh)];
  const highY = composition.captionPosition === 'top' ? -320 : 160;
  const high = {
    ...band,
    id: 'cirrus-high',
    y: highY,
    tile: [2300, 820],
    speed: 0.3,
    phase: 0.6,
  } as const;
  return [low, high].map((cirrus) => buildBandLayer(cirrus, weather.windSpeedKmh));
}

function buildBankLayers({ sun, weather, scenery }: RealisticContext): Layer[] {
  if (weather.cloudCover < 0.5) return [];
  const spriteName = `bank-${getCloudLighting(sun)}`;
  const y = scenery.skylineY;
  const band = {
    id: 'bank',
    spriteName,
    y,
    tile: [1680, 420],
    opacity: 1,
    speed: 0.22,
    phase: 0,
  } as const;
  return [buildBandLayer(band, weather.windSpeedKmh)];
}

/** The separate clouds of a sky that is not overcast. They stay clear of the composition's text. */
export function buildCloudLayers(context: RealisticContext): Layer[] {
  const { cloudCover, overcast } = context.weather;
  if (overcast > 0 || cloudCover === 0) return [];
  return [
    ...buildCirrusLayers(context),
    ...buildBankLayers(context),
    ...CUMULI.flatMap((cumulus, index) => buildCumulusLayers(cumulus, index, context)),
  ];
}

export function getDeck({ overcast, fog, rain, snow, hasThunder }: SceneWeather): Deck {
  if (hasThunder) return { ...DECKS.storm, opacity: 1 };
  if (rain > DRIZZLE_STRENGTH) return { ...DECKS.storm, opacity: 0.5 + 0.35 * rain };
  if (snow > 0) return { ...DECKS.overcast, opacity: 0.7 };
  return { ...DECKS.overcast, opacity: fog > 0 ? 0.15 : overcast };
}

/** The underside of closed cloud, from the top of the crop to the horizon. */
export function buildDeckLayers({ weather, scenery, crop }: RealisticContext): Layer[] {
  const { spriteName, opacity } = getDeck(weather);
  if (opacity === 0) return [];
  const tile = [2800, scenery.horizonY - crop[1]] as const;
  const band = { id: 'deck', spriteName, y: crop[1], tile, opacity, speed: 0.6, phase: 0.2 };
  return [buildBandLayer(band, weather.windSpeedKmh)];
}
