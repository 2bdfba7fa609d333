import { chromium } from '@playwright/test';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { chromiumLaunchOptions } from '../../e2e/support/chromiumLaunchOptions';

const HTML_DIRECTORY = path.join(__dirname, 'html');
const IMAGE_DIRECTORY = path.join(__dirname, 'images');

/** Renders each html/NAME.html to images/NAME.png. */
async function renderSamples(): Promise<void> {
  const browser = await chromium.launch(chromiumLaunchOptions);
  const page = await browser.newPage({
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
  });
  const fileNames = await readdir(HTML_DIRECTORY);
  for (const fileName of fileNames.filter(name => name.endsWith('.html'))) {
    await page.goto(pathToFileURL(path.join(HTML_DIRECTORY, fileName)).href);
    await page.screenshot({
      path: path.join(IMAGE_DIRECTORY, `${path.parse(fileName).name}.png`),
      fullPage: true,
    });
  }
  await browser.close();
}

renderSamples();
