import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { defineConfig } from '@playwright/test';
import type { ScreenshotOptions } from './e2e/support/screenshotFixtures';

function findChromium(): string {
  const environment: Record<string, string | undefined> = process.env;
  const { PATH = '', CHROMIUM_PATH } = environment;
  const candidates = PATH.split(delimiter).map((directory) => join(directory, 'chromium'));
  const executablePath = CHROMIUM_PATH ?? candidates.find((candidate) => existsSync(candidate));
  if (!executablePath) {
    throw new Error('chromium is not on PATH: install it, or set CHROMIUM_PATH to its executable.');
  }
  return executablePath;
}

if (existsSync('server/.env')) {
  process.loadEnvFile('server/.env');
}

const executablePath = findChromium();

export default defineConfig<ScreenshotOptions>({
  testDir: 'e2e',
  // Each worker runs a server and a browser of its own.
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  forbidOnly: true,
  reporter: 'list',
  use: {
    launchOptions: { executablePath },
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    actionTimeout: 30_000,
  },
  projects: [
    { name: 'e2e', testMatch: 'e2e/*.spec.ts' },
    // Needs the production builds, Caddy and PostgreSQL's server programs.
    { name: 'system', testDir: 'e2e/system', timeout: 300_000 },
    { name: 'bench', testDir: 'e2e/bench', timeout: 1_800_000 },
    { name: 'screenshots-de', testDir: 'e2e/screenshots', use: { locale: 'de-DE' }, timeout: 600_000 },
    { name: 'screenshots-en', testDir: 'e2e/screenshots', timeout: 600_000 },
    {
      name: 'screenshots-large-text',
      testDir: 'e2e/screenshots',
      timeout: 600_000,
      use: {
        locale: 'de-DE',
        hasLargeText: true,
        // Chromium's "Very large" font size setting, 150% of its default.
        launchOptions: { executablePath, args: ['--blink-settings=defaultFontSize=24'] },
      },
    },
  ],
});
