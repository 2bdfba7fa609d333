import type { Browser } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

const FONT_PATH = path.join(
  __dirname,
  '../../src/assets/fonts/Inter-Regular.ttf',
);

/** The body of a phone screen, as markup or as plain lines. */
export type ScreenshotContent = { html: string } | { text: string };

/** Renders `content` to a PNG of 1170 x 2532 pixels, or taller when it overflows. */
export async function renderScreenshot(
  browser: Browser,
  content: ScreenshotContent,
): Promise<Buffer> {
  const font = await readFile(FONT_PATH, 'base64');
  const page = await browser.newPage({
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 3,
  });
  await page.setContent(`<!DOCTYPE html>
    <style>
      @font-face { font-family: Inter; src: url(data:font/ttf;base64,${font}); }
      body { margin: 64px 20px; font: 17px/1.6 Inter; word-spacing: 0.1em; }
    </style>
    ${'html' in content ? content.html : ''}`);
  if ('text' in content) {
    await page.locator('body').evaluate((body: HTMLElement, text) => {
      body.innerText = text;
    }, content.text);
  }
  const png = await page.screenshot({ fullPage: true });
  await page.close();
  return png;
}
