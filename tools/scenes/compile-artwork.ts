import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';

import { optimize } from 'svgo';

import { listSlots } from '@/services/scene/palette';

const ARTWORK_DIRECTORY = 'assets/scenes/story';
const GENERATED_DIRECTORY = 'src/services/scene/story/generated';

/** What both AndroidSVG and react-native-svg draw alike. */
// prettier-ignore
const SUPPORTED_ELEMENTS = new Set([
  'svg', 'defs', 'g', 'use', 'path', 'rect', 'circle', 'ellipse', 'line', 'polygon', 'polyline',
  'linearGradient', 'radialGradient', 'stop', 'clipPath',
]);

export interface GeneratedModule {
  path: string;
  content: string;
}

function validateSvg(svg: string, path: string): void {
  for (const [, element = ''] of svg.matchAll(/<([a-zA-Z]+)/g)) {
    if (!SUPPORTED_ELEMENTS.has(element))
      throw new Error(`${path}: <${element}> is not supported.`);
  }
  const attribute = /\s(style|class|filter|mask)=|Gradient[^>]*\s(href)=/.exec(svg);
  if (attribute) {
    throw new Error(`${path}: the attribute "${attribute[1] ?? attribute[2]}" is not supported.`);
  }
}

function compileSvg(path: string): string {
  const text = readFileSync(path, 'utf8');
  validateSvg(text, path);
  const viewBox = /<svg[^>]*\sviewBox="([^"]+)"/.exec(text)?.[1];
  if (!viewBox) throw new Error(`${path}: the root element has no viewBox.`);

  const { data } = optimize(text, {
    multipass: true,
    floatPrecision: 1,
    plugins: [
      {
        name: 'preset-default',
        params: {
          overrides: {
            // These also round opacities, gradient offsets and scale factors. react-native-svg
            // rejects a gradient offset without its leading zero.
            cleanupNumericValues: { floatPrecision: 3, leadingZero: false },
            convertTransform: { floatPrecision: 3 },
          },
        },
      },
      'removeDimensions',
    ],
  });
  // Single quotes need no escaping in the timeline's JSON.
  const svg = data.replace('<svg ', '<svg preserveAspectRatio="none" ').replaceAll('"', "'");
  const rect = viewBox
    .trim()
    .split(/[\s,]+/)
    .map(Number);
  return JSON.stringify({ rect, slots: listSlots(svg), svg });
}

function toCamelCase(name: string): string {
  return name.replace(/-(.)/g, (_, letter: string) => letter.toUpperCase());
}

export function listArtworkDirectories(): string[] {
  return readdirSync(ARTWORK_DIRECTORY).sort();
}

/** Compiles the SVG files of one directory under assets/scenes/story into a module. */
export function compileArtwork(directoryName: string): GeneratedModule {
  const directory = join(ARTWORK_DIRECTORY, directoryName);
  const fileNames = readdirSync(directory).filter((name) => name.endsWith('.svg'));
  const entries = fileNames.sort().map((fileName) => {
    const artwork = compileSvg(join(directory, fileName));
    return `  ${toCamelCase(basename(fileName, '.svg'))}: ${artwork},\n`;
  });
  return {
    path: join(GENERATED_DIRECTORY, `${directoryName}.ts`),
    content:
      `// Generated from ${directory} by \`npm run generate:scenes\`. Do not edit.\n` +
      `export const art = {\n${entries.join('')}} as const;\n`,
  };
}
