import {
  buildCaptionScrim,
  type CaptionScrim,
  getPaleScrimColor,
  PALE_SCRIM_SLOT,
} from '../caption-scrim';
import { formatColor, getOverlayOpacity, mixColors, parseColor, type Rgb, WHITE } from '../color';
import { buildHeaderScrim, getScrimColor, SCRIM_SLOT } from '../header-scrim';
import { HEADER_TEXT_AREA, TOP_CAPTION_BAND } from '../scene';
import { type Palette, type Rect, SCENE_WIDTH } from '../scene-format';
import { NIGHT_LEVEL } from '../sky-position';
import { DECK_COLOR, getDeck } from './cloud-layers';
import { getDaylight } from './lighting-blend';
import type { RealisticContext } from './scenery';
import { getSkyColorAt, type SkyGradient } from './sky-gradient';
import { getFogDensity } from './terrain-layers';
import { FLASH_COLOR, FLASH_OPACITY, getShadeOpacity, SHADE_COLOR } from './weather-layers';

/** `palette` holds the slots that `layers` draw with. */
type TextScrim = CaptionScrim & { palette: Palette };

interface FogColors {
  day: Rgb;
  night: Rgb;
}

/** Up to this opacity a filter only makes the sky look richer. A lighter sky gets navy text instead. */
const MAX_FILTER_OPACITY = 0.52;
const CAPTION_FILTER_AREA: Rect = [
  0,
  0,
  SCENE_WIDTH,
  Math.ceil(TOP_CAPTION_BAND.bottom / HEADER_TEXT_AREA.height),
];
/** The most that the glare of the sun lightens the sky behind text. */
const GLARE_AT_TEXT = 0.06;
/** The range of colours in the fog images: `FOG_COLORS` in tools/scenery/scenery/overlays.py. */
const THIN_FOG: FogColors = { day: parseColor('#b4bcc5'), night: parseColor('#34445c') };
const DENSE_FOG: FogColors = { day: parseColor('#ccd2d8'), night: parseColor('#45566f') };

/** The extremes of colour between rows `top` and `bottom`, which separate clouds stay out of. */
function listBackdrops(
  context: RealisticContext,
  gradient: SkyGradient,
  top: number,
  bottom: number,
): Rgb[] {
  const { sun, weather } = context;
  const [topColor, bottomColor] = [getSkyColorAt(gradient, top), getSkyColorAt(gradient, bottom)];
  if (weather.overcast === 0) {
    return [topColor, mixColors(bottomColor, WHITE, sun.level > NIGHT_LEVEL ? GLARE_AT_TEXT : 0)];
  }
  const deck = getDeck(weather);
  const daylight = getDaylight(sun, weather);
  const darkest = mixColors(topColor, DECK_COLOR, deck.opacity * deck.maxOpacity);
  const lightest = mixColors(bottomColor, DECK_COLOR, deck.opacity * deck.minOpacity);
  const addFog = (color: Rgb, fog: FogColors): Rgb =>
    mixColors(color, mixColors(fog.night, fog.day, daylight), getFogDensity(weather));
  const shadeOpacity = getShadeOpacity(context);
  const backdrops = [darkest, lightest, addFog(darkest, THIN_FOG), addFog(lightest, DENSE_FOG)].map(
    (color) => mixColors(color, SHADE_COLOR, shadeOpacity),
  );
  if (!weather.hasThunder) return backdrops;
  return [...backdrops, ...backdrops.map((color) => mixColors(color, FLASH_COLOR, FLASH_OPACITY))];
}

/** A graduated filter that gives white text its contrast in the text area of `area`. */
function buildFilter(area: Rect, color: Rgb, backdrops: readonly Rgb[]): TextScrim {
  const layer = buildHeaderScrim(area, color, backdrops);
  return {
    layers: layer.opacity > 0 ? [layer] : [],
    backdrops: backdrops.map((backdrop) => mixColors(backdrop, color, layer.opacity)),
    palette: { [SCRIM_SLOT]: formatColor(color) },
  };
}

/** Adjusts the sky behind whatever text the composition puts on it. */
export function buildTextScrim(context: RealisticContext, gradient: SkyGradient): TextScrim {
  const { composition, crop, weather } = context;
  const skyTop = getSkyColorAt(gradient, 0);
  // Over a deck, a darker filter needs less opacity, and so leaves more of its texture.
  const filterColor = mixColors(getScrimColor(skyTop), DECK_COLOR, 0.6 * weather.overcast);
  if (composition.type === 'header') {
    const textBottom = crop[1] + crop[3] * HEADER_TEXT_AREA.height;
    return buildFilter(crop, filterColor, listBackdrops(context, gradient, crop[1], textBottom));
  }
  if (composition.captionPosition !== 'top') return { layers: [], backdrops: [], palette: {} };

  const backdrops = listBackdrops(context, gradient, TOP_CAPTION_BAND.top, TOP_CAPTION_BAND.bottom);
  const isPaleSky = weather.overcast > 0 && weather.rain === 0;
  if (!isPaleSky && getOverlayOpacity(WHITE, filterColor, backdrops) <= MAX_FILTER_OPACITY) {
    return buildFilter(CAPTION_FILTER_AREA, filterColor, backdrops);
  }
  const skyMiddle = getSkyColorAt(gradient, TOP_CAPTION_BAND.bottom);
  return {
    ...buildCaptionScrim(backdrops, { skyTop, skyMiddle }),
    palette: {
      [SCRIM_SLOT]: formatColor(getScrimColor(skyTop)),
      [PALE_SCRIM_SLOT]: formatColor(getPaleScrimColor(skyMiddle)),
    },
  };
}
