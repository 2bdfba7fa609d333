import { defineConfig } from '@playwright/test';
import browserTestConfig from './playwright.config';

export default defineConfig(browserTestConfig, {
  testMatch: 'captureScreenshots.ts',
  use: { viewport: { width: 1440, height: 1280 }, deviceScaleFactor: 2 },
});
