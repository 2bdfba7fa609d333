import { defineConfig } from '@playwright/test';
import path from 'node:path';
import { chromiumLaunchOptions } from './support/chromiumLaunchOptions';

const PROJECT_DIRECTORY = path.join(__dirname, '..');
const HOST = '127.0.0.1';
const port = process.env.PREVIEW_PORT ?? '5210';
const baseURL = `http://${HOST}:${port}`;

export default defineConfig({
  testMatch: '*.spec.ts',
  outputDir: path.join(PROJECT_DIRECTORY, 'test-results', port),
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  reporter: 'list',
  // An assertion can wait for the OCR of several screenshots.
  timeout: 180_000,
  expect: { timeout: 60_000 },
  use: {
    baseURL,
    viewport: { width: 1280, height: 920 },
    actionTimeout: 60_000,
    screenshot: 'only-on-failure',
    launchOptions: chromiumLaunchOptions,
  },
  webServer: {
    command: `npm run dev -- --mode test --force --host ${HOST} --port ${port} --strictPort`,
    cwd: PROJECT_DIRECTORY,
    url: baseURL,
  },
});
