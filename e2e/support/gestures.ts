import type { Locator, Page } from '@playwright/test';

const STEP_COUNT = 12;
const STEP_DURATION_MS = 20;
const SWIPE_DISTANCE = 170;

interface Point {
  x: number;
  y: number;
}

/** Touches the centre of `target`, moves the finger by `offset`, and lifts it. */
export async function dragBy(page: Page, target: Locator, offset: Point): Promise<void> {
  // Waits until `target` has stopped moving.
  await target.hover();
  const box = await target.boundingBox();
  if (!box) throw new Error('target has no bounding box');
  const getPoint = (fraction: number): Point => ({
    x: box.x + box.width / 2 + offset.x * fraction,
    y: box.y + box.height / 2 + offset.y * fraction,
  });

  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [getPoint(0)],
  });
  for (let step = 1; step <= STEP_COUNT; step++) {
    await page.waitForTimeout(STEP_DURATION_MS);
    const touchPoints = [getPoint(step / STEP_COUNT)];
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

export function swipeSideways(
  page: Page,
  target: Locator,
  direction: 'left' | 'right',
): Promise<void> {
  return dragBy(page, target, { x: direction === 'left' ? -SWIPE_DISTANCE : SWIPE_DISTANCE, y: 0 });
}
