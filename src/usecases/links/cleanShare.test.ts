import { captureWarnings } from '../../../test/usecases/captureWarnings';
import {
  CLEAN_LINK,
  OTHER_CLEAN_LINK,
  OTHER_TRACKED_LINK,
  TRACKED_LINK,
} from '../../../test/usecases/samples';
import {
  installApp,
  launchApp,
  type TestApp,
} from '../../../test/usecases/TestApp';
import { MAX_URL_LENGTH } from '../../links/limits';
import { updateSetting } from '../updateSetting';

captureWarnings();
let app: TestApp;
let clipboard: TestApp['device']['clipboard'];
let shareInbox: TestApp['device']['shareInbox'];

beforeEach(async () => {
  app = await launchApp();
  ({ clipboard, shareInbox } = app.device);
  clipboard.readText.mockClear();
});

async function shareText(text: string, ageMs = 0) {
  shareInbox.addShare(text);
  app.device.clock.advance(ageMs);
  await app.reopen();
}

describe('a shared link with trackers', () => {
  beforeEach(() => shareText(TRACKED_LINK));

  it('is copied in its clean form', () => {
    expect(clipboard.text).toBe(CLEAN_LINK);
  });

  it('is stored with the source share', async () => {
    expect(await app.listEntries()).toMatchObject([
      { cleaned: CLEAN_LINK, source: 'share' },
    ]);
  });

  it('is reported with the id of its record', async () => {
    const { id } = await app.getRecord(CLEAN_LINK);
    expect(app.outcomes).toEqual([
      { type: 'shared', linkId: id, cleaned: CLEAN_LINK, isCopied: true },
    ]);
  });

  it('leaves the inbox', () => {
    expect(shareInbox.shares).toEqual([]);
  });

  it('replaces the clipboard read of that foreground', () => {
    expect(clipboard.readText).not.toHaveBeenCalled();
  });

  it('reuses its record when it is shared again', async () => {
    await shareText(TRACKED_LINK);
    expect(app.outcomes[1]).toEqual(app.outcomes[0]);
    expect(app.countRows('cleaned_links')).toBe(1);
  });
});

it('cleans a share that launches the app', async () => {
  const closedApp = await installApp();
  closedApp.device.shareInbox.addShare(OTHER_TRACKED_LINK);
  await closedApp.launch();
  expect(closedApp.device.clipboard.text).toBe(OTHER_CLEAN_LINK);
});

it('cleans a share with auto-clean off', async () => {
  await updateSetting(app.dependencies, 'autoClean', false);
  await shareText(TRACKED_LINK);
  expect(clipboard.text).toBe(CLEAN_LINK);
});

it('takes the link from text with a title', async () => {
  await shareText(`Blue kettle ${TRACKED_LINK}`);
  expect(app.selectRows('SELECT original FROM cleaned_links')).toEqual([
    [TRACKED_LINK],
  ]);
});

it('keeps an 8,000-character link with encoded delimiters intact', async () => {
  const link = 'https://example.org/?q=a%26b%23c'.padEnd(8000 - 8, 'x');
  await shareText(`${link}&gclid=1`);
  expect(clipboard.text).toBe(link);
  expect(await app.listValues()).toEqual([link]);
});

it('copies a link with nothing to remove, without a record', async () => {
  await shareText(CLEAN_LINK);
  expect(clipboard.text).toBe(CLEAN_LINK);
  expect(app.outcomes).toMatchObject([{ type: 'shared', linkId: null }]);
  expect(app.countRows('cleaned_links')).toBe(0);
});

it('records queued shares in order and leaves the last on the clipboard', async () => {
  shareInbox.addShare(TRACKED_LINK);
  await shareText(OTHER_TRACKED_LINK);
  expect(clipboard.text).toBe(OTHER_CLEAN_LINK);
  expect(await app.listValues()).toEqual([OTHER_CLEAN_LINK, CLEAN_LINK]);
});

it.each([
  ['plain text', 'notLink', 'see you at six'],
  ['two links', 'notLink', `${TRACKED_LINK} ${OTHER_TRACKED_LINK}`],
  [
    'an oversized link',
    'tooLong',
    TRACKED_LINK.padEnd(MAX_URL_LENGTH + 1, 'a'),
  ],
])('discards %s as %s', async (_, type, text) => {
  await shareText(text);
  expect(app.outcomes).toEqual([{ type }]);
  expect(clipboard.writeText).not.toHaveBeenCalled();
  expect(shareInbox.shares).toEqual([]);
});

it.each([
  [60_000, true],
  [60_001, false],
  [-3_600_000, false],
])('records a share aged %d ms with isCopied %s', async (ageMs, isCopied) => {
  await shareText(TRACKED_LINK, ageMs);
  expect(app.outcomes).toMatchObject([{ type: 'shared', isCopied }]);
  expect(clipboard.text).toBe(isCopied ? CLEAN_LINK : '');
  expect(await app.listValues()).toEqual([CLEAN_LINK]);
});

describe('the clipboard is still cleaned', () => {
  beforeEach(() => {
    clipboard.text = OTHER_TRACKED_LINK;
  });

  it('after a share that is not a link', async () => {
    await shareText('see you at six');
    expect(clipboard.text).toBe(OTHER_CLEAN_LINK);
  });

  it('after a share that is too old to copy', async () => {
    await shareText(TRACKED_LINK, 61_000);
    expect(clipboard.text).toBe(OTHER_CLEAN_LINK);
  });

  it('when the inbox cannot be read', async () => {
    shareInbox.listPendingShares.mockRejectedValueOnce(new Error());
    await app.reopen();
    expect(clipboard.text).toBe(OTHER_CLEAN_LINK);
  });
});

it('continues with the next share when one cannot be deleted', async () => {
  shareInbox.deletePendingShare.mockRejectedValueOnce(new Error());
  shareInbox.addShare(TRACKED_LINK);
  await shareText(OTHER_TRACKED_LINK);
  expect(app.outcomes).toMatchObject([{ type: 'shared' }, { type: 'shared' }]);
});
