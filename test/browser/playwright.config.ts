import { defineConfig } from '@playwright/test';
import { thriftyChromium } from '../support/chromium';

export default defineConfig({
  globalSetup: '../support/template-database.ts',
  fullyParallel: true,
  // These tests often wait, so three suit even two cores. Each has a server, with a dozen of PostgreSQL's connections.
  workers: 3,
  forbidOnly: true,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: thriftyChromium,
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/Paris',
    contextOptions: { reducedMotion: 'reduce' },
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
  },
});
