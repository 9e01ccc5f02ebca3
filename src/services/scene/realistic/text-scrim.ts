import {
  buildCaptionScrim,
  type CaptionScrim,
  getPaleScrimColor,
  PALE_SCRIM_SLOT,
} from '../caption-scrim';
import { formatColor, mixColors, parseColor, type Rgb, WHITE } from '../color';
import { buildHeaderScrim, getScrimColor, SCRIM_SLOT } from '../header-scrim';
import { HEADER_TEXT_AREA, TOP_CAPTION_BAND } from '../scene';
import type { Palette } from '../scene-format';
import { NIGHT_LEVEL } from '../sky-position';
import { DECK_COLOR, getDeck } from './cloud-layers';
import { getDaylight } from './lighting-blend';
import type { RealisticContext } from './scenery';
import { getSkyColorAt, type SkyGradient } from './sky-gradient';
import { getFogDensity } from './terrain-layers';
import { FLASH_COLOR, FLASH_OPACITY, getShadeOpacity, SHADE_COLOR } from './weather-layers';

/** The most that the glare of the sun lightens the sky behind text. */
const GLARE_AT_TEXT = 0.06;
const FOG_COLORS = { day: parseColor('#ccd2d8'), night: parseColor('#45566f') };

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
  const fogColor = mixColors(FOG_COLORS.night, FOG_COLORS.day, getDaylight(sun, weather));
  const darkest = mixColors(topColor, DECK_COLOR, deck.opacity * deck.maxOpacity);
  const lightestDeck = mixColors(bottomColor, DECK_COLOR, deck.opacity * deck.minOpacity);
  const lightest = mixColors(lightestDeck, fogColor, getFogDensity(weather));
  const shadeOpacity = getShadeOpacity(context);
  return [
    mixColors(darkest, SHADE_COLOR, shadeOpacity),
    mixColors(
      mixColors(lightest, SHADE_COLOR, shadeOpacity),
      FLASH_COLOR,
      weather.hasThunder ? FLASH_OPACITY : 0,
    ),
  ];
}

/** Adjusts the sky behind whatever text the composition puts on it. `palette` holds the slots it draws with. */
export function buildTextScrim(
  context: RealisticContext,
  gradient: SkyGradient,
): CaptionScrim & { palette: Palette } {
  const { composition, crop } = context;
  const skyTop = getSkyColorAt(gradient, 0);
  if (composition.type === 'header') {
    const textBottom = crop[1] + crop[3] * HEADER_TEXT_AREA.height;
    const color = getScrimColor(skyTop);
    const layer = buildHeaderScrim(
      crop,
      color,
      listBackdrops(context, gradient, crop[1], textBottom),
    );
    return { layers: [layer], backdrops: [], palette: { [SCRIM_SLOT]: formatColor(color) } };
  }
  if (composition.captionPosition !== 'top') return { layers: [], backdrops: [], palette: {} };
  const skyMiddle = getSkyColorAt(gradient, TOP_CAPTION_BAND.bottom);
  const backdrops = listBackdrops(context, gradient, TOP_CAPTION_BAND.top, TOP_CAPTION_BAND.bottom);
  return {
    ...buildCaptionScrim(backdrops, { skyTop, skyMiddle }),
    palette: {
      [SCRIM_SLOT]: formatColor(getScrimColor(skyTop)),
      [PALE_SCRIM_SLOT]: formatColor(getPaleScrimColor(skyMiddle)),
    },
  };
}
