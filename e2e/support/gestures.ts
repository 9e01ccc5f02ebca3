import type { Locator, Page } from '@playwright/test';

const STEP_COUNT = 12;
const STEP_DURATION_MS = 20;
const SWIPE_DISTANCE = 180;

/** Presses the centre of `target`, moves by `offset` at the speed of a finger, and releases. */
export async function dragBy(
  page: Page,
  target: Locator,
  offset: { x: number; y: number },
): Promise<void> {
  await target.hover();
  const box = await target.boundingBox();
  if (!box) throw new Error('target has no bounding box');
  const start = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  await page.mouse.down();
  for (let step = 1; step <= STEP_COUNT; step++) {
    const fraction = step / STEP_COUNT;
    await page.mouse.move(start.x + offset.x * fraction, start.y + offset.y * fraction);
    await page.waitForTimeout(STEP_DURATION_MS);
  }
  await page.mouse.up();
}

export function swipeSideways(
  page: Page,
  target: Locator,
  direction: 'left' | 'right',
): Promise<void> {
  return dragBy(page, target, { x: direction === 'left' ? -SWIPE_DISTANCE : SWIPE_DISTANCE, y: 0 });
}
