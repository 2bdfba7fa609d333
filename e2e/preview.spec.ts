import AxeBuilder from '@axe-core/playwright';
import { expect, test } from './support/fixtures';

const SAMPLE_VALUES = {
  Booking: ['K7QX2M', '+1 555 010 2288'],
  Parcel: ['9400 1112 0108 0805 4830 16', '418 Alder St, Portland, OR 97204'],
  'Wi-Fi': ['harbor-lantern-42'],
  'SMS code': ['482913'],
  Restaurant: [
    '(415) 555-0187',
    'tables@marlowe.example',
    'marlowe.example/menu',
  ],
  Ticket: [
    'RT6K3H',
    '72 Foundry Lane, Austin, TX 78701',
    'help@unionhall.example',
  ],
  'Very tall': [
    'HW73RD',
    '56 Ocean Ave, Newport, OR 97365',
    '+1 555 010 4471',
    'trails.example/cedar',
    'hello@coastdays.example',
  ],
};

function getValue(preview, value) {
  return preview.screen.getByText(value, { exact: true });
}

function getButton(preview, name) {
  return preview.screen.getByRole('button', { name, exact: true });
}

function openCaptures(preview) {
  return preview.screen.getByRole('tab', { name: 'Captures' }).click();
}

async function openWithPhotoAccess(preview) {
  await preview.openFreshInstall();
  await preview.setPhotoAccess('Full');
}

test.describe('a first visit', () => {
  test('cleans the link on the clipboard', async ({ preview }) => {
    await preview.open();

    await expect(preview.screen).toContainText(
      'Removed 3: utm_source, utm_medium, fbclid',
    );
    await expect(preview.clipboard).toHaveValue(
      'https://shop.example/item?id=7',
    );
  });

  test('lifts the booking code from the newest screenshot', async ({
    preview,
  }) => {
    await preview.open();

    await expect(getValue(preview, 'K7QX2M')).toBeVisible();
  });
});

test.describe('a reload', () => {
  test('keeps the database', async ({ preview }) => {
    await preview.openFreshInstall();
    await preview.setClipboard('https://kept.example/a?gclid=1');
    await preview.openApp();
    await expect(preview.clipboard).toHaveValue('https://kept.example/a');

    await preview.reload();

    await expect(getValue(preview, 'kept.example/a')).toBeVisible();
  });

  test('keeps the photo library', async ({ preview }) => {
    await openWithPhotoAccess(preview);
    await preview.addSampleScreenshot('Ticket');

    await preview.reload();

    await expect(getValue(preview, 'RT6K3H')).toBeVisible();
  });
});

test.describe('text recognition', () => {
  for (const [name, values] of Object.entries(SAMPLE_VALUES)) {
    test(`reads every value of the ${name} sample`, async ({ preview }) => {
      await openWithPhotoAccess(preview);
      await preview.addSampleScreenshot(name);
      await preview.openApp();

      for (const value of values) {
        await expect(getValue(preview, value)).toBeVisible();
      }
      await expect(preview.screen.getByTestId('lifted-row')).toHaveCount(
        values.length,
      );
    });
  }

  test('finds no text in a photo', async ({ preview }) => {
    await openWithPhotoAccess(preview);
    await preview.addSampleScreenshot('No text');
    await preview.openApp();
    await openCaptures(preview);

    await expect(getValue(preview, 'No text found')).toBeVisible();
  });

  test("reads the visitor's own file", async ({ preview }) => {
    await openWithPhotoAccess(preview);
    await preview.addScreenshot({ text: 'Your code is 771204' });
    await preview.openApp();

    await expect(getValue(preview, '771204')).toBeVisible();
  });
});

test.describe('the panel', () => {
  for (const share of ['shareToRunningApp', 'shareToClosedApp']) {
    test(`delivers a link with ${share}`, async ({ preview }) => {
      await preview.openFreshInstall();

      await preview[share]('https://news.example/p?x=1&gclid=Z9');

      await expect(preview.clipboard).toHaveValue('https://news.example/p?x=1');
    });
  }

  test('adds 45 screenshots', async ({ preview }) => {
    await openWithPhotoAccess(preview);
    await preview.add45Screenshots();
    await preview.openApp();
    await openCaptures(preview);

    await expect(preview.screen).toContainText('More to import');
  });

  test('makes a read fail', async ({ preview }) => {
    await openWithPhotoAccess(preview);
    await preview.setRecognitionFailure(true);
    await preview.addSampleScreenshot('Ticket');
    await preview.openApp();
    await openCaptures(preview);

    await expect(preview.screen).toContainText(/Couldn.t read/);
  });

  test('makes the database fail to open until the fault is cleared', async ({
    preview,
  }) => {
    await preview.open();
    await preview.setDatabaseFailure(true);
    await expect(getButton(preview, 'Retry')).toBeVisible();

    await preview.setDatabaseFailure(false);
    await getButton(preview, 'Retry').click();

    await expect(getValue(preview, 'K7QX2M')).toBeVisible();
  });

  test('erases the history on a reset to a fresh install', async ({
    preview,
  }) => {
    await preview.open();
    await expect(getValue(preview, 'K7QX2M')).toBeVisible();

    await preview.resetToFreshInstall();

    await expect(preview.screen).toContainText(
      'Copy a link or take a screenshot',
    );
  });

  for (const theme of ['Light', 'Dark']) {
    test(`has no accessibility violation in the ${theme} theme`, async ({
      page,
      preview,
    }) => {
      await preview.open();
      await preview.setSystemTheme(theme);

      const { violations } = await new AxeBuilder({ page })
        .include('aside')
        .analyze();

      expect(violations).toEqual([]);
    });
  }
});

test.describe('the system UI', () => {
  test('limits access to the photos selected after the prompt', async ({
    preview,
  }) => {
    await preview.openFreshInstall();
    await preview.addSampleScreenshot('Wi-Fi');
    await preview.addSampleScreenshot('Ticket');

    await getButton(preview, 'Allow access').click();
    await preview.clickSystemButton('Limit Access…');
    await preview.systemDialog.getByRole('checkbox', { name: 'Wi-Fi' }).check();
    await preview.clickSystemButton('Done');

    await expect(getValue(preview, 'harbor-lantern-42')).toBeVisible();
    await expect(getValue(preview, 'RT6K3H')).toBeHidden();
  });

  test('shows a call as a notice', async ({ preview }) => {
    await preview.open();

    await getButton(preview, 'Call +1 555 010 2288').click();

    await expect(preview.notice).toContainText('tel:+15550102288');
  });
});

test.describe('a narrow window', () => {
  const viewport = { width: 360, height: 740 };
  test.use({ viewport });

  test('is filled by the phone screen', async ({ preview }) => {
    await preview.open();

    expect(await preview.screen.boundingBox()).toEqual({
      x: 0,
      y: 0,
      ...viewport,
    });
    await expect(preview.panel).toBeHidden();
  });

  test('opens the panel from the status bar', async ({ preview }) => {
    await preview.open();

    await getButton(preview, 'Open device controls').click();

    await expect(preview.clipboard).toBeVisible();
  });

  test('cleans a link copied in the panel', async ({ preview }) => {
    await preview.open();
    await preview.setClipboard('https://narrow.example/a?fbclid=1');
    await preview.openApp();

    await expect(getValue(preview, 'narrow.example/a')).toBeVisible();
  });
});
