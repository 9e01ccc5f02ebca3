import { DAY_MS, HOUR_MS } from '@/constants/durations';

import { defineScreenshot } from '../support/screenshots';

const VERDICT_CASES = [
  { name: 'take', places: ['Seoul', 'Berlin', 'Tokyo'], time: '09:10' },
  { name: 'maybe', places: ['Berlin'], time: '07:00' },
  { name: 'none', places: ['Lisbon'], time: '14:20' },
  { name: 'raining', places: ['New York'], time: '14:20' },
  { name: 'thunder', places: ['Singapore'], time: '17:10' },
  { name: 'last-hours', places: ['Seoul'], time: '19:10' },
  { name: 'snow', places: ['Sapporo'], time: '11:00' },
  { name: 'tomorrow', places: ['Paris'], time: '23:30' },
];

for (const { name, places, time } of VERDICT_CASES) {
  defineScreenshot(`today-${name}`, async ({ app, page }) => {
    await app.open({ places, time });
    await page.getByTestId('umbrella-headline').waitFor();
  });
}

defineScreenshot('today-scrolled', async ({ app, page }) => {
  await app.open({ places: ['Seoul'], time: '13:10' });
  await page.getByTestId('daily-tip').waitFor();
  await page.getByRole('link').scrollIntoViewIfNeeded();
});

defineScreenshot('today-explanation', async ({ app, page }) => {
  await app.open({ places: ['Shanghai'], time: '12:10' });
  await page.getByTestId('advice-card').click();
  await page.getByTestId('deciding-hour').waitFor();
});

defineScreenshot('today-loading', async ({ app, page }) => {
  app.setForecast('Seoul', { delayMs: 6000 });
  await app.open({ places: ['Seoul'] });
  await page.getByTestId('today-loading').waitFor();
});

defineScreenshot('today-no-connection', async ({ app, page }) => {
  await app.open({ places: ['Seoul'], fakes: { isOffline: true } });
  await page.getByTestId('forecast-unavailable').waitFor();
});

defineScreenshot('today-server-error', async ({ app, page }) => {
  await app.open({ places: ['Seoul'] });
  await page.getByTestId('umbrella-headline').waitFor();
  app.setForecast('Seoul', { failure: 'overloaded' });
  await app.advanceClock(HOUR_MS);
  await page.getByTestId('offline-banner').waitFor();
});

const OFFLINE_CASES = [
  { name: 'offline', elapsedMs: HOUR_MS },
  { name: 'stale', elapsedMs: 2 * DAY_MS },
  { name: 'no-verdict', elapsedMs: 10 * DAY_MS },
];

for (const { name, elapsedMs } of OFFLINE_CASES) {
  defineScreenshot(`today-${name}`, async ({ app, page }) => {
    await app.open({ places: ['Seoul'] });
    await page.getByTestId('umbrella-headline').waitFor();
    await app.setFakes({ isOffline: true });
    await app.advanceClock(elapsedMs);
    await page.getByTestId('offline-banner').waitFor();
  });
}
