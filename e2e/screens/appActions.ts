import { expect, type Locator } from '@playwright/test';
import type { PreviewPage } from '../support/PreviewPage';

export function getButton({ screen }: PreviewPage, name: string | RegExp) {
  return screen.getByRole('button', { name, exact: true }).first();
}

export function getText({ screen }: PreviewPage, text: string | RegExp) {
  return screen.getByText(text).filter({ visible: true }).first();
}

export function openTab({ screen }: PreviewPage, name: 'Lifted' | 'Captures') {
  return screen.getByRole('tab', { name }).click();
}

export function waitForToastsToClose({ screen }: PreviewPage) {
  return expect(screen.getByTestId('toast')).toHaveCount(0);
}

/** Shows the Captures tab once `text` is listed and no capture is being read. */
export async function waitForCaptures(
  preview: PreviewPage,
  text: string | RegExp,
) {
  await openTab(preview, 'Captures');
  await expect(getText(preview, text)).toBeVisible();
  await expect(preview.screen.getByText(/^Reading/)).toHaveCount(0);
}

/** Opens the first-visit demo on the Lifted tab, with all its screenshots read. */
export async function openDemo(preview: PreviewPage) {
  await preview.open();
  await waitForCaptures(preview, 'K7QX2M');
  await openTab(preview, 'Lifted');
  await waitForToastsToClose(preview);
}

/** Opens an empty app that has full photo access. */
export async function openEmptyApp(preview: PreviewPage) {
  await preview.openFreshInstall();
  await preview.setPhotoAccess('Full');
}

/** Drags `row` to the left by `distance` pixels and keeps the mouse button down. */
export async function dragLeft(row: Locator, distance: number) {
  const { mouse } = row.page();
  const { x, y, width } = (await row.boundingBox())!;
  const startX = x + width * 0.65;
  await mouse.move(startX, y + 24);
  await mouse.down();
  await mouse.move(startX - distance, y + 24, { steps: 12 });
}
