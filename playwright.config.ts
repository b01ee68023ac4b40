import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { findChromium } from './test/forge/programs';

export default defineConfig({
  testDir: 'test/browser',
  testMatch: '*.spec.ts',
  globalSetup: './test/browser/support/servers.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // A stalled machine can outlast a wait. The report still names a test that needed its second try.
  retries: process.env.CI ? 1 : 0,
  workers: Math.max(2, availableParallelism() >> 1),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
});
