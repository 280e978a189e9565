import { defineConfig } from '@playwright/test';
import { findChromium } from './scripts/findChromium';

/** Set PREVIEW_PORT to test against a dev server that is already running. */
const port = process.env.PREVIEW_PORT ?? '8097';

export default defineConfig({
  testDir: 'e2e',
  outputDir: '.artifacts/e2e',
  fullyParallel: true,
  workers: 2,
  forbidOnly: true,
  // The first test also waits for Metro to build the bundle.
  timeout: 240_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${port}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    command: `npm run dev -- --localhost --port ${port}`,
    url: `http://localhost:${port}`,
    reuseExistingServer: process.env.PREVIEW_PORT !== undefined,
    timeout: 180_000,
    env: {
      BROWSER: 'none',
      CI: 'true',
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
    },
  },
});
