import { execSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

const port = Number(process.env.PREVIEW_PORT ?? 8091);

function findChromium() {
  return (
    process.env.CHROMIUM_PATH ??
    execSync('command -v chromium || command -v chromium-browser', { encoding: 'utf8' }).trim()
  );
}

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: 2,
  timeout: 300_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${port}`,
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: process.env.SCREENSHOTS ? 2 : 1,
    timezoneId: 'Europe/Berlin',
    actionTimeout: 15_000,
    launchOptions: { executablePath: findChromium() },
  },
  webServer: { command: `npx expo serve dev/dist --port ${port}`, port },
});
