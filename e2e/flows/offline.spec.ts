import { HOUR_MS } from '@/constants/durations';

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
