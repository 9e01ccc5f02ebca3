import { readFileSync } from 'node:fs';

import type { IconArtwork } from '@/components/icons/icon-artwork';
import { OUTFITS } from '@/constants/outfits';
import { VERDICT_ICON_IDS } from '@/constants/verdict-icons';
import { WEATHER_ICON_IDS } from '@/constants/weather-icons';

import { parseIcon } from './parse-icon';
import { GENERATED_NOTICE, serializeSvg, serializeVectorDrawable } from './serialize-icon';

export interface GeneratedFile {
  /** Relative to the project root. */
  path: string;
  content: string;
}

interface Icon {
  setName: string;
  id: string;
  artwork: IconArtwork;
}

const SOURCE_DIRECTORY = 'assets/icons';
const ANDROID_DIRECTORY = 'modules/skysill-widget/android/src/main';
const ASSET_CATALOG = 'targets/widget/Icons.generated.xcassets';
const ASSET_INFO = { author: 'xcode', version: 1 };

function readIcons(setName: string, ids: readonly string[]): Icon[] {
  const partsSource = readFileSync(`${SOURCE_DIRECTORY}/parts.svg`, 'utf8');
  return ids.map((id) => {
    const fileName = id.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
    const source = readFileSync(`${SOURCE_DIRECTORY}/${setName}/${fileName}.svg`, 'utf8');
    return { setName, id, artwork: parseIcon(source, partsSource) };
  });
}

function serializeRecord(name: string, icons: Icon[]): string {
  const properties = icons.map(({ id, artwork }) => `  '${id}': ${JSON.stringify(artwork)},\n`);
  return `export const ${name} = {\n${properties.join('')}};\n`;
}

function getDrawableName({ setName, id }: Icon): string {
  return `skysill_${setName}_${id.replaceAll('-', '_')}`;
}

/** Static references, unlike a look-up by name, keep the drawables through resource shrinking. */
function serializeKotlinMap(name: string, icons: Icon[]): string {
  const pairs = icons.map((icon) => `    "${icon.id}" to R.drawable.${getDrawableName(icon)},\n`);
  return `internal val ${name} =\n  mapOf(\n${pairs.join('')}  )\n`;
}

function buildNativeFiles(icon: Icon): GeneratedFile[] {
  const imageSet = `${ASSET_CATALOG}/${icon.setName}-${icon.id}.imageset`;
  const contents = {
    images: [{ filename: 'icon.svg', idiom: 'universal' }],
    info: ASSET_INFO,
    properties: { 'preserves-vector-representation': true },
  };
  return [
    {
      path: `${ANDROID_DIRECTORY}/res/drawable/${getDrawableName(icon)}.xml`,
      content: serializeVectorDrawable(icon.artwork),
    },
    { path: `${imageSet}/icon.svg`, content: serializeSvg(icon.artwork) },
    { path: `${imageSet}/Contents.json`, content: `${JSON.stringify(contents)}\n` },
  ];
}

/** Builds the app's icon module and both widgets' icon resources from `assets/icons`. */
export function buildIconFiles(): GeneratedFile[] {
  const weatherIcons = readIcons('weather', WEATHER_ICON_IDS);
  const verdictIcons = readIcons('verdict', VERDICT_ICON_IDS);
  const sceneryIcons = readIcons('scenery', ['hills']);
  return [
    {
      path: 'src/components/icons/artwork.generated.ts',
      content: [
        `// ${GENERATED_NOTICE}\n`,
        serializeRecord('WEATHER_ARTWORK', weatherIcons),
        serializeRecord('VERDICT_ARTWORK', verdictIcons),
        serializeRecord('OUTFIT_ARTWORK', readIcons('outfit', OUTFITS)),
        serializeRecord('SCENERY_ARTWORK', sceneryIcons),
      ].join('\n'),
    },
    {
      path: `${ANDROID_DIRECTORY}/java/app/skysill/widget/IconDrawables.kt`,
      content: [
        `// ${GENERATED_NOTICE}\npackage app.skysill.widget\n`,
        serializeKotlinMap('WEATHER_DRAWABLES', weatherIcons),
        serializeKotlinMap('VERDICT_DRAWABLES', verdictIcons),
      ].join('\n'),
    },
    {
      path: `${ASSET_CATALOG}/Contents.json`,
      content: `${JSON.stringify({ info: ASSET_INFO })}\n`,
    },
    ...[...weatherIcons, ...verdictIcons, ...sceneryIcons].flatMap(buildNativeFiles),
  ];
}
