import { execFileSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

const PREVIEW_PORT = process.env.MOGGY_TEST_PREVIEW_PORT ?? '4173';
const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;
const CHROMIUM_ARGUMENTS = [
  '--disable-quic',
  '--disable-gpu',
  // Chromium misroutes touches on a frame in another process, such as a WebView's stand-in.
  '--disable-site-isolation-trials',
];

function findChromium(): string {
  return process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium']).toString().trim();
}

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    permissions: ['clipboard-read', 'clipboard-write'],
    launchOptions: { executablePath: findChromium(), args: CHROMIUM_ARGUMENTS },
  },
  webServer: {
    command: `npx vite preview dev/preview --port ${PREVIEW_PORT} --strictPort`,
    url: PREVIEW_URL,
  },
});
