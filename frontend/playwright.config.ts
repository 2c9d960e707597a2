import { execSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

import { API_PORT, API_URL, APP_PORT, APP_URL } from './e2e/support/addresses';

const executablePath =
  process.env.CHROMIUM_PATH ??
  execSync('command -v chromium || command -v chromium-browser').toString().trim();

export default defineConfig({
  expect: { timeout: 20_000 },
  forbidOnly: Boolean(process.env.CI),
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: 'screenshots/**' },
    { name: 'screenshots', testDir: 'e2e/screenshots', timeout: 600_000 },
  ],
  reporter: 'list',
  timeout: 120_000,
  use: {
    actionTimeout: 20_000,
    baseURL: APP_URL,
    deviceScaleFactor: 2,
    hasTouch: true,
    launchOptions: { args: ['--disable-background-networking', '--disable-quic'], executablePath },
    screenshot: 'only-on-failure',
    timezoneId: 'America/New_York',
    viewport: { height: 852, width: 393 },
  },
  webServer: [
    {
      command: `poetry run python -m dev.e2e_server ${API_PORT}`,
      cwd: '../backend',
      gracefulShutdown: { signal: 'SIGINT', timeout: 30_000 },
      reuseExistingServer: !process.env.CI,
      timeout: 600_000,
      url: `${API_URL}/health`,
    },
    {
      command: `expo export --platform web --output-dir dist dev && serve --single --no-request-logging --listen tcp://127.0.0.1:${APP_PORT} dev/dist`,
      env: { EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1', NO_UPDATE_CHECK: '1' },
      timeout: 600_000,
      reuseExistingServer: !process.env.CI,
      url: APP_URL,
    },
  ],
  workers: 1,
});
