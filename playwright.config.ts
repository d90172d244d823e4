import { defineConfig } from '@playwright/test';

import { findChromium } from './e2e/support/findChromium';
import { PREVIEW_PORT } from './e2e/support/ports';

const runningPreviewUrl = process.env.E2E_PREVIEW_URL;
const exportedPreviewUrl = `http://localhost:${PREVIEW_PORT}`;

export default defineConfig({
  testDir: 'e2e',
  testMatch: '**/*.spec.ts',
  testIgnore: '**/screenshots/**',
  forbidOnly: Boolean(process.env.CI),
  workers: process.env.CI ? 2 : 1,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: runningPreviewUrl ?? exportedPreviewUrl,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'Asia/Tokyo',
    permissions: ['clipboard-read', 'clipboard-write'],
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-quic', '--disable-gpu'],
    },
  },
  webServer: runningPreviewUrl
    ? undefined
    : {
        command: 'npm run export --workspace dev/preview && npx tsx e2e/support/servePreview.ts',
        cwd: __dirname,
        env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
        port: PREVIEW_PORT,
        timeout: 900_000,
      },
});
