import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';

const VIEWPORTS = {
  small: { width: 320, height: 640 },
  phone: { width: 390, height: 844 },
  tablet: { width: 1180, height: 820 },
};

/** One project for each size and theme, named like "phone-dark". */
export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testMatch: '*.shots.ts',
  outputDir: '../../test-results',
  webServer: { ...baseConfig.webServer!, cwd: '../..' },
  projects: Object.entries(VIEWPORTS).flatMap(([size, viewport]) =>
    (['light', 'dark'] as const).map(colorScheme => ({
      name: `${size}-${colorScheme}`,
      use: { viewport, colorScheme, deviceScaleFactor: 2 },
    })),
  ),
});
