import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { defineConfig } from '@playwright/test';
import { TEST_API_PORT, TEST_APP_PORT } from './e2e/support/ports.js';
import { chromiumOptions } from './scripts/chromium.js';

// With SMALT_URL the tests drive a running `npm run dev`. Otherwise they build and serve their own.
const externalUrl = process.env.SMALT_URL;

// The API writes mail to this directory and the workers read it; both inherit the variable.
if (!externalUrl) process.env.SMALT_DATA_DIR ??= join(tmpdir(), `smalt-e2e-${process.pid}`);

const testServers = [
  {
    command: 'node dev/server.js',
    url: `http://127.0.0.1:${TEST_API_PORT}/health`,
    env: {
      HOST: '127.0.0.1',
      SMALT_API_PORT: String(TEST_API_PORT)
    }
  },
  { command: `node dev/preview.js ${TEST_APP_PORT}`, port: TEST_APP_PORT, timeout: 600_000 }
];

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: externalUrl ?? `http://127.0.0.1:${TEST_APP_PORT}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    // A click on a sheet that is still sliding in can land on another element.
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 30_000,
    locale: 'en-US',
    permissions: ['clipboard-read', 'clipboard-write'],
    launchOptions: chromiumOptions(),
    screenshot: 'only-on-failure'
  },
  webServer: externalUrl ? undefined : testServers
});
