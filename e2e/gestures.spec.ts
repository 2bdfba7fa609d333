import type { Locator } from '@playwright/test';
import { dragLeft, getButton, getText, openDemo } from './screens/appActions';
import { expect, test } from './support/fixtures';

async function getBox(locator: Locator) {
  return (await locator.boundingBox())!;
}

test.beforeEach(({ preview }) => openDemo(preview));

test.describe('a Lifted row', () => {
  const getCodeRow = (screen: Locator) =>
    screen.getByTestId('lifted-row').filter({ hasText: 'K7QX2M' });

  test('is copied by a click', async ({ preview }) => {
    await getText(preview, 'K7QX2M').click();

    await expect(preview.clipboard).toHaveValue('K7QX2M');
  });

  test('is deleted by a swipe, without being copied', async ({
    page,
    preview,
  }) => {
    const clipboardText = await preview.clipboard.inputValue();

    await dragLeft(getCodeRow(preview.screen), 170);
    await page.mouse.up();

    await expect(getCodeRow(preview.screen)).toBeHidden();
    await expect(preview.clipboard).toHaveValue(clipboardText);
  });

  test('is not copied by a swipe under reduced motion', async ({
    page,
    preview,
  }) => {
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await preview.reload();
    const clipboardText = await preview.clipboard.inputValue();

    await dragLeft(getCodeRow(preview.screen), 170);
    await page.mouse.up();

    await expect(getCodeRow(preview.screen)).toBeHidden();
    await expect(preview.clipboard).toHaveValue(clipboardText);
  });

  test('is usable again after Undo', async ({ page, preview }) => {
    await dragLeft(getCodeRow(preview.screen), 170);
    await page.mouse.up();

    await getButton(preview, 'Undo').click();
    await getButton(preview, 'Copy K7QX2M').click();

    await expect(preview.clipboard).toHaveValue('K7QX2M');
  });

  test('is usable again after a short swipe', async ({ page, preview }) => {
    await dragLeft(getCodeRow(preview.screen), 20);
    await page.mouse.up();

    await getButton(preview, 'Copy K7QX2M').click();

    await expect(preview.clipboard).toHaveValue('K7QX2M');
  });

  test('is not covered by its own toast', async ({ preview }) => {
    const button = getButton(preview, 'Copy harbor-lantern-42');

    await button.click();

    const toastBox = await getBox(preview.screen.getByTestId('toast'));
    const buttonBox = await getBox(button);
    expect(toastBox.y + toastBox.height).toBeLessThan(buttonBox.y);
  });
});

test('a new screenshot scrolls Lifted to the top', async ({ preview }) => {
  await getButton(preview, /^Open marlowe/).scrollIntoViewIfNeeded();

  await preview.addScreenshot({ text: 'Your code is 771204' });
  await preview.openApp();

  await expect(getButton(preview, 'Copy 771204')).toBeInViewport();
});

test.describe('Capture detail', () => {
  test.use({ hasTouch: true });

  test.beforeEach(({ preview }) =>
    getButton(preview, 'Details for K7QX2M').click(),
  );

  test('selects one word of the text', async ({ page, preview }) => {
    await preview.screen
      .getByTestId('selectable-text')
      .dblclick({ position: { x: 10, y: 12 } });

    expect(await page.evaluate(() => String(getSelection()))).toBe('Your');
  });

  test('lets a drag on the unzoomed screenshot scroll the page', async ({
    page,
    preview,
  }) => {
    await getButton(preview, 'Enlarge screenshot').click();
    const image = preview.screen.getByTestId('zoomed-image');
    const { x, y, width } = await getBox(image);
    const session = await page.context().newCDPSession(page);

    for (let offset = 400; offset >= 100; offset -= 30) {
      await session.send('Input.dispatchTouchEvent', {
        type: offset === 400 ? 'touchStart' : 'touchMove',
        touchPoints: [{ x: x + width / 2, y: y + offset }],
      });
    }

    await expect
      .poll(async () => (await getBox(image)).y)
      .toBeLessThan(y - 100);
  });

  test('zooms the screenshot with a pinch', async ({ page, preview }) => {
    const image = preview.screen.getByTestId('zoomed-image');
    const { x, y, width, height } = await getBox(image);
    const session = await page.context().newCDPSession(page);
    const dispatchTouch = (type: 'touchStart' | 'touchMove', gap: number) =>
      session.send('Input.dispatchTouchEvent', {
        type,
        touchPoints: [-gap, gap].map((offset, id) => ({
          id,
          x: x + width / 2 + offset,
          y: y + height / 2,
        })),
      });

    await dispatchTouch('touchStart', 20);
    for (let gap = 30; gap <= 120; gap += 10) {
      await dispatchTouch('touchMove', gap);
    }

    await expect
      .poll(async () => (await getBox(image)).width)
      .toBeGreaterThan(2 * width);
  });
});
