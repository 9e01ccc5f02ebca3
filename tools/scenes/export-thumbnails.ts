/** Renders the thumbnail of each Story scene, so that a picker mounts images and not six scenes. */
import { mkdirSync, writeFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { listScenes } from '@/services/wallpaper/wallpaper-scene';
import { buildSampleFrame } from '@/test/sample-frames';

import { getLaunchOptions } from '../../e2e/support/browser';
import { renderFrameHtml } from './frame-html';

const OUTPUT_DIRECTORY = 'assets/scenes/story-thumbnails';
/** The size of the Realistic thumbnails. */
const VIEWPORT = { width: 360, height: 480 };
/** Different light tells the scenes apart at thumbnail size. The others show noon. */
const SAMPLE_NAMES: Record<string, string> = {
  'city-rooftops': 'twilight',
  'desert-oasis': 'dusk',
  'forest-cabin': 'frost',
};

async function exportThumbnails(): Promise<void> {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  const browser = await chromium.launch(getLaunchOptions());
  try {
    const page = await browser.newPage({ viewport: VIEWPORT });
    // Playwright's own screenshots are PNG or JPEG.
    const session = await page.context().newCDPSession(page);
    for (const scene of listScenes('story')) {
      const sampleName = SAMPLE_NAMES[scene.id] ?? 'noon';
      const frame = buildSampleFrame(scene, sampleName, { type: 'full', captionPosition: null });
      await page.setContent(`<body style="margin:0">${renderFrameHtml(frame, VIEWPORT)}`);
      const { data } = await session.send('Page.captureScreenshot', {
        format: 'webp',
        quality: 85,
      });
      writeFileSync(`${OUTPUT_DIRECTORY}/${scene.id}.webp`, data, 'base64');
    }
  } finally {
    await browser.close();
  }
}

void exportThumbnails();
