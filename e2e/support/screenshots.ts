import path from 'node:path';

import { test, type Browser, type Page } from '@playwright/test';

import type { Language } from '@/constants/languages';
import { getTranslator, type Translate } from '@/i18n/translator';

import { createAppDriver, type AppDriver } from './app-driver';
import { PHONE_OPTIONS } from './browser';
import { writeSheet, type Capture } from './screenshot-sheet';
import { parseVariants, type Variant } from './screenshot-variants';

const OUTPUT_DIRECTORY = 'output/screenshots';
const VARIANT_TIMEOUT_MS = 90_000;
/** Longer than the app's transitions. */
const TRANSITION_MS = 700;

const variants = parseVariants(process.env.SCREENSHOT_VARIANTS);
const isNarrow = process.env.SCREENSHOT_NARROW === 'true';
const viewport = isNarrow ? { width: 320, height: 640 } : PHONE_OPTIONS.viewport;

interface StepContext {
  app: AppDriver;
  page: Page;
  language: Language;
  /** Translates into the variant's language, for locating by text or label. */
  t: Translate;
}

type Steps = (context: StepContext) => Promise<void>;

async function captureVariant(
  browser: Browser,
  variant: Variant,
  steps: Steps,
  file: string,
): Promise<Buffer> {
  const { language, locale, colorScheme } = variant;
  const context = await browser.newContext({
    viewport,
    locale,
    colorScheme,
    deviceScaleFactor: 2,
    reducedMotion: 'reduce',
  });
  const page = await context.newPage();
  const app = createAppDriver(page, language);
  await steps({ app, page, language, t: getTranslator(language) });
  await page.waitForTimeout(TRANSITION_MS);
  const image = await page.screenshot({ path: file });
  app.expectNoErrors();
  await context.close();
  return image;
}

/**
 * Captures the screen that `steps` leaves open, once for each variant, and a sheet of them all.
 * The last step should wait for the content that the picture must show.
 */
export function defineScreenshot(name: string, steps: Steps): void {
  const fileName = isNarrow ? `${name}-narrow` : name;
  test(name, async ({ browser }) => {
    test.setTimeout(variants.length * VARIANT_TIMEOUT_MS);
    const captures: Capture[] = [];
    for (const variant of variants) {
      const file = path.join(OUTPUT_DIRECTORY, variant.name, `${fileName}.png`);
      const image = await test.step(variant.name, () =>
        captureVariant(browser, variant, steps, file),
      );
      captures.push({ label: variant.name, image });
    }
    await writeSheet(
      browser,
      captures,
      viewport.width,
      path.join(OUTPUT_DIRECTORY, `${fileName}.png`),
    );
  });
}
