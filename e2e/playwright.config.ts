import { defineConfig } from '@playwright/test';
import { launchOptions } from './chromium';

const PORT = 4317;

export default defineConfig({
  testMatch: '*.spec.ts',
  outputDir: '../build/e2e',
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    launchOptions,
  },
  webServer: {
    command: `npm run dev -- --port ${PORT} --strictPort`,
    port: PORT,
  },
});
