import { defineConfig } from '@playwright/test';
import baseConfig from '../playwright.config';

const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };

export default defineConfig({
  ...baseConfig,
  testMatch: 'capture.ts',
  outputDir: '../../build/e2e-screenshots',
  reporter: 'dot',
  use: { ...baseConfig.use, deviceScaleFactor: 2, actionTimeout: 20_000 },
  projects: [
    { name: 'light', use: { viewport: PHONE } },
    { name: 'dark', use: { viewport: PHONE, colorScheme: 'dark' } },
    { name: 'small', use: { viewport: SMALL_PHONE } },
    {
      name: 'large-text',
      use: { viewport: SMALL_PHONE },
      metadata: { query: 'textScale=2' },
    },
    {
      name: 'tablet',
      use: { viewport: { width: 820, height: 1180 }, deviceScaleFactor: 1 },
      metadata: { query: 'tablet' },
    },
  ],
});
