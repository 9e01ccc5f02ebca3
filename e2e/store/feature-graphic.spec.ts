// Writes Google Play's feature graphic: the default scene under the app's name.
import { test } from '@playwright/test';

import { getTranslator } from '@/i18n/translator';
import { DEFAULT_SCENE } from '@/services/scene/scene-catalog';
import { buildSampleFrame } from '@/test/sample-frames';

import { renderFrameHtml } from '../../tools/scenes/frame-html';

const viewport = { width: 1024, height: 500 };
const SCENE_WIDTH = 560;

test.use({ viewport, isMobile: false });

test('feature graphic', async ({ page }) => {
  const frame = buildSampleFrame(DEFAULT_SCENE, 'noon', { type: 'header', isRtl: false });
  await page.setContent(`
    <body style="margin: 0; display: flex; background: #12408a; color: white; font-family: system-ui">
      <div style="flex: 1; align-self: center; padding: 0 64px">
        <div style="font-size: 88px; font-weight: 700">Skysill</div>
        <div style="font-size: 36px; line-height: 1.3; text-wrap: balance">${getTranslator('en')('onboarding.tagline')}</div>
      </div>
      ${renderFrameHtml(frame, { width: SCENE_WIDTH, height: viewport.height })}
    </body>`);
  await page.screenshot({
    path: 'fastlane/metadata/android/en-US/images/featureGraphic.jpg',
    quality: 90,
  });
});
