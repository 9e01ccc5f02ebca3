import { expect, test } from '../support/fixtures';

test('check 3: a PM rain probability of 70 gives "take" and a PM tile of 70%', async ({
  app,
  page,
}) => {
  const spells = [{ from: '14:00', to: '18:00', weatherCode: 61, precipitationProbability: 70 }];

  await app.open({ places: ['Seoul'], time: '09:10', weather: { spells } });

  await expect(page.getByTestId('umbrella-headline')).toHaveText('Take an umbrella');
  await expect(page.getByTestId('pm-rain')).toContainText('70%');
});

test('check 4: feels-like 3, min 1 and max 8 give the cue "coat"', async ({ app, page }) => {
  const weather = { apparentTemperature: 3, minTemperature: 1, maxTemperature: 8 };

  await app.open({ places: ['Seoul'], time: '09:10', weather });

  await expect(page.getByTestId('outfit-cue')).toContainText(/coat/i);
  await expect(page.getByTestId('outfit-cue')).not.toContainText(/heavy/i);
});

test('check 5: a clear sky with rain in two hours gives rain from that hour', async ({
  app,
  page,
}) => {
  const spells = [{ from: '11:00', to: '15:00', weatherCode: 61, precipitationProbability: 80 }];

  await app.open({ places: ['Seoul'], time: '09:00', weather: { weatherCode: 0, spells } });

  await expect(page.getByTestId('sky-spoiler')).toContainText('Rain from about 11:00');
});

test('the card names the end of the rain once', async ({ app, page }) => {
  await app.open({ places: ['Osaka'], time: '09:10' });

  await expect(page.getByTestId('umbrella-reason')).toHaveText('Raining now, dry from about 11:00');
  await expect(page.getByTestId('sky-spoiler')).toHaveCount(0);
});
