import { expect, type Page } from '@playwright/test';

/** Requires `fakes: { isPanelButtonVisible: true }`. */
export async function openDeveloperPanel(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Developer panel' }).click();
}

/** Runs the background refresh `runCount` times from the open panel, waiting for each run. */
export async function runBackgroundRefresh(page: Page, runCount = 1): Promise<void> {
  for (let runNumber = 1; runNumber <= runCount; runNumber++) {
    await page.getByRole('button', { name: 'Run background refresh' }).click();
    await expect(page.getByText(`Refreshes run: ${runNumber}. Errors: none`)).toBeVisible();
  }
}
