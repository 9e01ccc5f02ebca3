import type { Browser } from '@playwright/test';

const MAX_COLUMN_COUNT = 5;
const GAP = 12;

export interface Capture {
  label: string;
  image: Buffer;
}

/** Writes `captures` side by side into one image, each `width` pixels wide. */
export async function writeSheet(
  browser: Browser,
  captures: Capture[],
  width: number,
  file: string,
): Promise<void> {
  const columnCount = Math.min(captures.length, MAX_COLUMN_COUNT);
  const figures = captures.map(
    ({ label, image }) =>
      `<div>${label}<img width="${width}" src="data:image/png;base64,${image.toString('base64')}"></div>`,
  );
  const page = await browser.newPage({
    viewport: { width: columnCount * (width + GAP) + GAP, height: 1 },
    isMobile: false,
  });
  await page.setContent(`
    <body style="margin: ${GAP}px; background: #777; color: #fff; font: 14px/22px system-ui;
      display: grid; grid-template-columns: repeat(${columnCount}, ${width}px); gap: ${GAP}px">
      ${figures.join('')}
    </body>`);
  await page.screenshot({ path: file, fullPage: true });
  await page.close();
}
