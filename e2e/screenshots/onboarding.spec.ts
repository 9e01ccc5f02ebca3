import { defineScreenshot } from '../support/screenshots';

defineScreenshot('onboarding-language', async ({ app, page }) => {
  await app.open();
  await page.getByTestId('onboarding-continue').waitFor();
});

defineScreenshot('onboarding-place', async ({ app, page }) => {
  await app.open({ settings: { onboardingStep: 'place' } });
  await page.getByTestId('onboarding-location').waitFor();
});
