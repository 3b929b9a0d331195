import { execSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

const executablePath =
  process.env.CHROMIUM_PATH ??
  execSync('command -v chromium || command -v chromium-browser').toString().trim();

export default defineConfig({
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    launchOptions: { executablePath },
    viewport: { width: 390, height: 844 },
    reducedMotion: 'reduce',
    actionTimeout: 20_000,
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    { name: 'en-390', testDir: 'e2e/screenshots', use: { locale: 'en-IN' } },
    {
      name: 'kn-320',
      testDir: 'e2e/screenshots',
      use: { locale: 'kn-IN', viewport: { width: 320, height: 700 } },
    },
  ],
});
