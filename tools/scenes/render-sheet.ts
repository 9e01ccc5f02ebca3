/**
 * Usage: npm run scenes:sheet -- [scene-id...] [--cells noon,rain] [--header] [--rtl] [--wide]
 *   [--caption top|center|bottom|none] [--seconds 20]
 */
import { mkdirSync, writeFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import { parseArgs } from 'node:util';

import { chromium } from '@playwright/test';

import type { Scene } from '@/services/scene/scene';
import { SCENES } from '@/services/scene/scene-catalog';
import { CAPTION_POSITIONS } from '@/services/scene/scene-format';
import { getBitmapMegabytes } from '@/test/bitmap-memory';
import { buildSampleFrame, SAMPLES } from '@/test/sample-frames';

import { getLaunchOptions } from '../../e2e/support/browser';
import { renderFrameHtml } from './frame-html';

const OUTPUT_DIRECTORY = 'output/scenes';
const SHEET_CELLS = ['dawn', 'noon', 'dusk', 'night', 'cloud', 'fog', 'rain', 'snow', 'thunder'];
const GAP = 10;

const { values: options, positionals: sceneIds } = parseArgs({
  allowPositionals: true,
  options: {
    cells: { type: 'string' },
    header: { type: 'boolean', default: false },
    rtl: { type: 'boolean', default: false },
    wide: { type: 'boolean', default: false },
    caption: { type: 'string', default: 'top' },
    seconds: { type: 'string', default: '0' },
  },
});
const elapsedMs = Number(options.seconds) * 1000;

/** Stands in for Today's text, to show what it covers. */
const HEADER_TEXT_HTML = `<div dir="${options.rtl ? 'rtl' : 'ltr'}" style="position:absolute; inset:48px 20px; color:#fff">
  <div style="font-size:20px; font-weight:600">Vienna</div>
  <div style="font-size:84px; font-weight:300; line-height:90px">18°</div>
  <div style="font-size:16px; font-weight:500">Partly cloudy</div>
  <div style="font-size:14px">Feels like 17° · 14° to 22°</div></div>`;

function renderPhoneCell(scene: Scene, cell: string): string {
  const captionPosition = CAPTION_POSITIONS.find((name) => name === options.caption) ?? null;
  const frame = buildSampleFrame(scene, cell, { type: 'full', captionPosition });
  return renderFrameHtml(frame, { width: options.wide ? 480 : 360, height: 800 }, elapsedMs);
}

function renderHeaderCell(scene: Scene, cell: string): string {
  const frame = buildSampleFrame(scene, cell, { type: 'header', isRtl: options.rtl });
  return renderFrameHtml(frame, { width: 390, height: 400 }, elapsedMs, HEADER_TEXT_HTML);
}

function renderSheet(scene: Scene): { html: string; name: string; pixelRatio: number } {
  const cells = options.cells?.split(',') ?? SHEET_CELLS;
  const renderCell = options.header ? renderHeaderCell : renderPhoneCell;
  const cellsHtml = cells.map((cell) => renderCell(scene, cell));
  if (!options.cells && !options.header) {
    const headers = ['noon', 'night'].map((cell) => renderHeaderCell(scene, cell));
    cellsHtml.push(`<div>${headers.join('')}</div>`);
  }
  const columnCount = Math.min(cellsHtml.length, options.header ? 3 : 5);
  return {
    html: `<!doctype html><meta charset="utf-8"><body style="margin:0; width:max-content; background:#20242c;
      font-family:Inter, Roboto, 'Noto Sans', sans-serif; display:grid; gap:${GAP}px;
      grid-template-columns:repeat(${columnCount}, auto)">${cellsHtml.join('')}`,
    name: [scene.id, options.header && 'header', options.cells && cells.join('-')]
      .filter(Boolean)
      .join('-'),
    pixelRatio: Math.max(1, 4 - cellsHtml.length / 2 - 0.5),
  };
}

function describeBudget(scene: Scene): string {
  const frames = Object.keys(SAMPLES).map((name) =>
    buildSampleFrame(scene, name, { type: 'full', captionPosition: 'top' }),
  );
  const megabytes = Math.max(...frames.map(getBitmapMegabytes));
  const slotCount = Math.max(...frames.map((frame) => Object.keys(frame.palette).length));
  return `${megabytes.toFixed(1)} MB of bitmaps, ${slotCount} palette slots`;
}

function findScene(id: string): Scene {
  const scene = SCENES.find((candidate) => candidate.id === id);
  if (!scene) throw new Error(`The catalogue has no scene "${id}".`);
  return scene;
}

async function renderSheets(scenes: readonly Scene[]): Promise<void> {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  const browser = await chromium.launch(getLaunchOptions());
  try {
    for (const scene of scenes) {
      const { html, name, pixelRatio } = renderSheet(scene);
      const path = resolve(OUTPUT_DIRECTORY, name);
      // A file URL may load the WebP files beside it; `setContent` may not.
      writeFileSync(`${path}.html`, html);
      const page = await browser.newPage({ deviceScaleFactor: pixelRatio });
      await page.goto(pathToFileURL(`${path}.html`).href);
      await page.locator('body').screenshot({ path: `${path}.png` });
      await page.close();
      console.log(`${path}.png (${describeBudget(scene)})`);
    }
  } finally {
    await browser.close();
  }
}

void renderSheets(sceneIds.length > 0 ? sceneIds.map(findScene) : SCENES);
