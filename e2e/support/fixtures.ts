import { test as base } from '@playwright/test';

import { createAppDriver, type AppDriver } from './app-driver';

export { expect } from '@playwright/test';

export const test = base.extend<{ app: AppDriver }>({
  app: async ({ page }, provide) => {
    const app = createAppDriver(page);
    await provide(app);
    app.expectNoErrors();
  },
});
