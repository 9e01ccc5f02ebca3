import { DAY_MS, HOUR_MS } from '@/constants/durations';

import { expect, test } from '../support/fixtures';

test('check 9: offline, Today shows the cached forecast and its update time', async ({
  app,
  page,
}) => {
  await app.open({ places: ['Seoul'], time: '09:10' });
  await page.getByTestId('umbrella-headline').waitFor();

  await app.setFakes({ isOffline: true });
  await app.advanceClock(2 * HOUR_MS);
  await app.relaunch();

  await expect(page.getByTestId('umbrella-headline')).toHaveText('Take an umbrella');
  // The clock runs during the launch, so the fetch may fall in the following minute.
  await expect(page.getByTestId('offline-banner')).toContainText(/Updated 09:1[01]/);
});

test('a forecast that has run out leaves one Refresh button and no tiles', async ({
  app,
  page,
}) => {
  await app.open({ places: ['Seoul'] });
  await page.getByTestId('umbrella-headline').waitFor();

  await app.setFakes({ isOffline: true });
  await app.advanceClock(10 * DAY_MS);

  await expect(page.getByTestId('umbrella-headline')).toHaveText('No umbrella advice right now');
  await expect(page.getByRole('button', { name: 'Refresh', exact: true })).toHaveCount(1);
  await expect(page.getByTestId('am-rain')).toHaveCount(0);
});
