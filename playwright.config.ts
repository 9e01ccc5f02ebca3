import { defineConfig } from '@playwright/test';

import { loadEnvironment } from './dev/scripts/project';
import { getLaunchOptions, PHONE_OPTIONS } from './e2e/support/browser';
import { APP_URL, USES_DEV_STACK } from './e2e/support/stack';

loadEnvironment();

export default defineConfig({
  outputDir: process.env.E2E_OUTPUT_DIR ?? 'output/playwright',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    ...PHONE_OPTIONS,
    baseURL: APP_URL,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: getLaunchOptions(),
  },
  projects: [
    // Software rendering of the animated scene would otherwise take most of the processor.
    { name: 'flows', testDir: 'e2e/flows', use: { contextOptions: { reducedMotion: 'reduce' } } },
    { name: 'screenshots', testDir: 'e2e/screenshots' },
    { name: 'store', testDir: 'e2e/store', use: { contextOptions: { reducedMotion: 'reduce' } } },
    {
      name: 'bench',
      testDir: 'bench/app',
      timeout: 600_000,
      use: { contextOptions: { reducedMotion: 'reduce' } },
    },
  ],
  webServer: USES_DEV_STACK
    ? undefined
    : {
        command: 'tsx dev/scripts/test-stack.ts',
        url: APP_URL,
        timeout: 600_000,
        gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
      },
});
