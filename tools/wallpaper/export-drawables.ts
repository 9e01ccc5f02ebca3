/** Renders the live wallpaper's thumbnail and built-in landscape from the default scene. */
import { chromium } from '@playwright/test';

import { DEFAULT_SCENE } from '@/services/scene/scene-catalog';
import { buildSampleFrame } from '@/test/sample-frames';

import { getLaunchOptions } from '../../e2e/support/browser';
import { renderFrameHtml } from '../scenes/frame-html';

const OUTPUT_DIRECTORY = 'modules/skysill-wallpaper/android/src/main/res/drawable-nodpi';

/** The built-in landscape appears at any hour and in any weather, so it shows no sign of either. */
const WEATHER_LAYER_ID = /^(sun|cloud|character)/;

const frame = buildSampleFrame(DEFAULT_SCENE, 'noon', { type: 'full', captionPosition: null });

const DRAWABLES = [
  { name: 'skysill_wallpaper_thumbnail', frame, viewport: { width: 540, height: 900 } },
  {
    name: 'skysill_wallpaper_landscape',
    frame: { ...frame, layers: frame.layers.filter((layer) => !WEATHER_LAYER_ID.test(layer.id)) },
    // BitmapSpec.BuiltInLandscape states the same size.
    viewport: { width: 1080, height: 1800 },
  },
];

async function exportDrawables(): Promise<void> {
  const browser = await chromium.launch(getLaunchOptions());
  try {
    for (const drawable of DRAWABLES) {
      const page = await browser.newPage({ viewport: drawable.viewport });
      await page.setContent(
        `<body style="margin:0">${renderFrameHtml(drawable.frame, drawable.viewport)}`,
      );
      await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${drawable.name}.jpg`, quality: 95 });
    }
  } finally {
    await browser.close();
  }
}

void exportDrawables();
