import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';

const LOCALES = { en: 'en-US', ja: 'ja-JP' };
const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testIgnore: [],
  outputDir: '../../test-results',
  timeout: 600_000,
  projects: Object.entries(LOCALES).flatMap(([language, locale]) =>
    VIEWPORTS.map((viewport) => ({
      name: `${language}-${viewport.width}`,
      use: { locale, viewport },
    })),
  ),
});
