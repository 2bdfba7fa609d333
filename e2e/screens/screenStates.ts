import { expect } from '@playwright/test';
import { doubleFontSizes } from './doubleFontSizes';
import type { PreviewPage } from '../support/PreviewPage';
import {
  dragLeft,
  getButton,
  getText,
  openDemo,
  openEmptyApp,
  openTab,
  waitForCaptures,
  waitForToastsToClose,
} from './appActions';

/** Called once the screen shows the state named `name`. */
export type StateVisitor = (name: string) => Promise<void>;

type Scenario = (preview: PreviewPage, visit: StateVisitor) => Promise<void>;

const SHARED_LINK =
  'https://news.example/p?x=1&gclid=Z9kQ41xw&utm_campaign=q%26a&mc_eid=8f21c07d3e#top';

async function shareLink(preview: PreviewPage, link: string, title: string) {
  await preview.shareToRunningApp(link);
  await expect(getText(preview, title)).toBeVisible();
  await waitForToastsToClose(preview);
}

async function searchFor(preview: PreviewPage, text: string) {
  await preview.screen.getByRole('searchbox').fill(text);
}

const visitMainScreens: Scenario = async (preview, visit) => {
  await getButton(preview, 'Pin K7QX2M').click();
  await expect(getButton(preview, 'Unpin K7QX2M')).toBeVisible();
  await waitForToastsToClose(preview);
  await visit('lifted');

  await openTab(preview, 'Captures');
  await visit('captures');

  await getButton(preview, 'Expand capture').click();
  await expect(preview.screen.getByAltText('Screenshot')).toBeAttached();
  await visit('capture-detail');
  await getButton(preview, 'Back').click();

  await getButton(preview, 'Settings').click();
  await visit('settings');

  await getButton(preview, /Tracker families covered/).click();
  await expect(getText(preview, 'On every site')).toBeVisible();
  await visit('tracker-families');

  await shareLink(preview, SHARED_LINK, '3 trackers removed');
  await visit('link-detail');
};

function createSizeScenario(
  size: Parameters<PreviewPage['setDeviceSize']>[0],
  suffix: string,
): Scenario {
  return async (preview, visit) => {
    await openDemo(preview);
    await preview.setDeviceSize(size);
    await visitMainScreens(preview, name => visit(`${name}-${suffix}`));
  };
}

/** Each scenario leads the preview through several states of the app. */
export const SCENARIOS: Record<string, Scenario> = {
  'main screens': async (preview, visit) => {
    await openDemo(preview);
    await visitMainScreens(preview, visit);
  },

  'small phone': createSizeScenario('320 × 568', 'small'),

  'large text': async (preview, visit) => {
    await openDemo(preview);
    // Browsers report a font scale of 1, so the small phone selects the layout that 200% would.
    await preview.setDeviceSize('320 × 568');
    await visitMainScreens(preview, async name => {
      await doubleFontSizes(preview);
      await visit(`${name}-large-text`);
    });
  },

  toasts: async (preview, visit) => {
    await openDemo(preview);
    const row = preview.screen.getByTestId('lifted-row').nth(2);
    await dragLeft(row, 150);
    await row.page().mouse.up();
    await preview.setClipboard(SHARED_LINK);
    await preview.openApp();
    await expect(getText(preview, /^Removed 3/)).toBeVisible();
    await visit('lifted-toasts');
  },

  tablet: createSizeScenario('820 × 1180', 'tablet'),

  'search and filters': async (preview, visit) => {
    await openDemo(preview);
    await preview.screen.getByRole('radio', { name: 'Codes' }).click();
    await expect(getButton(preview, /^Call /)).toBeHidden();
    await visit('lifted-filtered');

    await searchFor(preview, 'zebra');
    await expect(getText(preview, 'No results')).toBeVisible();
    await visit('lifted-no-results');

    await openTab(preview, 'Captures');
    await searchFor(preview, 'password');
    await expect(preview.screen.getByTestId('capture-card')).toHaveCount(1);
    await visit('captures-search');
  },

  'fresh install': async (preview, visit) => {
    await preview.openFreshInstall();
    await expect(getText(preview, 'Nothing lifted yet')).toBeVisible();
    await visit('lifted-empty');

    await openTab(preview, 'Captures');
    await visit('captures-permission');

    await preview.setPhotoAccess('Denied');
    await expect(getButton(preview, 'Open Settings')).toBeVisible();
    await visit('captures-denied');

    await preview.setPhotoAccess('Limited');
    await expect(getButton(preview, 'Manage')).toBeVisible();
    await visit('captures-limited');

    await preview.setPhotoAccess('Full');
    await expect(getButton(preview, 'Manage')).toBeHidden();
    await visit('captures-empty');

    await preview.setDatabaseFailure(true);
    await expect(getText(preview, 'Couldn’t open your history')).toBeVisible();
    await visit('startup-error');
  },

  'unusual links': async (preview, visit) => {
    await preview.openFreshInstall();
    await shareLink(preview, 'https://example.org/a?b=1', 'Already clean');
    await visit('link-already-clean');

    await shareLink(
      preview,
      `https://files.example/view?token=${'aZ3_'.repeat(2000)}&fbclid=abc`,
      '1 tracker removed',
    );
    await visit('link-long');

    const parameters = Array.from({ length: 40 }, (_, i) => `utm_key${i}=1`);
    await shareLink(
      preview,
      `https://shop.example/item?${parameters.join('&')}`,
      '40 trackers removed',
    );
    await visit('link-many-parameters');

    const target = encodeURIComponent('https://docs.example/a?utm_source=mail');
    await shareLink(
      preview,
      `https://eur01.safelinks.protection.outlook.com/?url=${target}&data=05%7C01&reserved=0`,
      'skips the safety check',
    );
    await visit('link-security-redirect');

    await shareLink(
      preview,
      'https://wiki.example/مرحبا-بالعالم/東京の天気?q=שלום&gclid=1',
      'wiki.example ·',
    );
    await visit('link-international');
  },

  'unusual captures': async (preview, visit) => {
    await openEmptyApp(preview);
    await preview.addSampleScreenshot('Very tall');
    await preview.addSampleScreenshot('No text');
    await preview.openApp();
    await waitForCaptures(preview, 'No text found');
    await preview.setRecognitionFailure(true);
    await preview.addSampleScreenshot('Ticket');
    await preview.openApp();
    await waitForCaptures(preview, 'Couldn’t read');
    await visit('captures-statuses');

    const tallCard = preview.screen.getByTestId('capture-card').filter({
      hasNotText: /No text found|Couldn’t read/,
    });
    await tallCard.getByLabel('View screenshot').click();
    await expect(getButton(preview, 'Enlarge screenshot')).toBeVisible();
    await visit('capture-detail-tall');

    await preview.deletePhoto('Ticket');
    await expect(preview.screen.getByTestId('missing-photo')).toBeVisible();
    await visit('captures-deleted-photo');

    await getButton(preview, 'Expand capture').click();
    await expect(getText(preview, /This photo was deleted/)).toBeVisible();
    await visit('capture-detail-failed');
  },

  'import backlog': async (preview, visit) => {
    await openEmptyApp(preview);
    await openTab(preview, 'Captures');
    await preview.add45Screenshots();
    await preview.openApp();
    await expect(getButton(preview, 'More to import')).toBeVisible();
    await expect(getText(preview, /^Reading \d+ of 30$/)).toBeVisible();
    await visit('captures-reading');
  },
};
