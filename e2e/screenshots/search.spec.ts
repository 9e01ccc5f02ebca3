import { defineScreenshot } from '../support/screenshots';
import { buildPlace } from '../support/seed';

const QUERY_CASES = [
  { name: 'start', text: '', testId: 'search-tooShort' },
  { name: 'results', text: 'San', testId: 'search-result' },
  { name: 'no-results', text: 'Atlantis', testId: 'search-noResults' },
  { name: 'offline', text: 'Seoul', testId: 'search-offline', isOffline: true },
];

for (const { name, text, testId, isOffline = false } of QUERY_CASES) {
  defineScreenshot(`search-${name}`, async ({ app, page }) => {
    await app.open({ settings: { onboardingStep: 'search' }, fakes: { isOffline } });
    await page.getByTestId('search-input').fill(text);
    await page.getByTestId(testId).first().waitFor();
  });
}

defineScreenshot('search-loading', async ({ app, page }) => {
  await app.open({ settings: { onboardingStep: 'search' } });
  await page.route('**/v1/places?*', () => undefined);
  await page.getByTestId('search-input').fill('Seoul');
});

defineScreenshot('search-error', async ({ app, page }) => {
  await app.open({ settings: { onboardingStep: 'search' } });
  await page.route('**/v1/places?*', (route) =>
    route.fulfill({ status: 502, headers: { 'access-control-allow-origin': '*' } }),
  );
  await page.getByTestId('search-input').fill('Seoul');
  await page.getByTestId('search-server').waitFor();
});

defineScreenshot('search-limit', async ({ app, page, language }) => {
  const places = Array.from({ length: 20 }, (_, index) =>
    buildPlace('Seoul', { id: `${index}`, nameLanguage: language }),
  );
  await app.open({ places, path: '/search' });
  await page.getByTestId('search-input').fill('Tokyo');
  await page.getByTestId('search-result').first().click();
  await page.getByTestId('limit-message').waitFor();
});

for (const locationScript of ['denied', 'blocked', 'servicesOff', 'timeout'] as const) {
  defineScreenshot(`search-location-${locationScript}`, async ({ app, page }) => {
    await app.open({ settings: { onboardingStep: 'place' }, fakes: { locationScript } });
    await page.getByTestId('onboarding-location').click();
    await page.getByTestId('location-message').waitFor();
  });
}
