import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { installedChromium } from '../support/chromium';

// A page lives for seconds, which is too short for V8's optimising compilers to pay.
const LESS_WORK = [
  '--js-flags=--max-optimized-bytecode-size=0 --no-maglev --single-threaded-gc --min-semi-space-size=32',
  '--disable-gpu-compositing',
];

export default defineConfig({
  globalSetup: '../support/template-database.ts',
  fullyParallel: true,
  // Each has a server, with its share of PostgreSQL's hundred connections.
  workers: Math.min(4, availableParallelism()),
  forbidOnly: true,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: { ...installedChromium, args: [...installedChromium.args, ...LESS_WORK] },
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
