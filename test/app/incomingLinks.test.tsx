import { screen } from '@testing-library/react-native';
import { MAX_URL_LENGTH } from '../../src/links/limits';
import { expectLoggedFailure } from './support/consoleGuard';
import { countStoredRows, rejectWrites } from './support/database';
import {
  changeDevice,
  device,
  launchApp,
  launchWithClipboard,
  launchWithShare,
  leaveApp,
  reopenApp,
  shareToRunningApp,
} from './support/device';
import {
  getHeading,
  getRowBody,
  listRowValues,
  listToasts,
} from './support/queries';
import {
  CLEAN_LINK,
  createUrlWithTrackers,
  LINK_TITLE,
  TRACKED_LINK,
} from './support/samples';
import { advanceTimers } from './support/timers';
import { pressButton } from './support/userActions';

const TOO_LONG_URL = TRACKED_LINK.padEnd(MAX_URL_LENGTH + 1, 'a');
const TOO_LONG_MESSAGE =
  'This link is over 100,000 characters, so it was left unchanged.';

describe('a copied link', () => {
  test('is confirmed with its first three parameters and a count of the rest', async () => {
    await launchWithClipboard(createUrlWithTrackers(5));

    expect(listToasts()).toEqual(['Removed 5: utm_1, utm_2, utm_3 +2']);
    expect(device.haptics.playSuccess).toHaveBeenCalledTimes(1);
  });

  test('is listed with its source and its removal count', async () => {
    await launchWithClipboard(TRACKED_LINK);

    expect(getRowBody(LINK_TITLE)).toHaveTextContent(/2 removed.*Clipboard/);
  });

  test('is restored by Undo, which keeps the row', async () => {
    await launchWithClipboard(TRACKED_LINK);

    await pressButton('Undo');

    expect(device.clipboard.text).toBe(TRACKED_LINK);
    expect(listToasts()).toEqual(['Original link copied']);
    expect(listRowValues()).toEqual([LINK_TITLE]);
  });

  test('is not cleaned again after Undo', async () => {
    await launchWithClipboard(TRACKED_LINK);
    await pressButton('Undo');

    await reopenApp();

    expect(device.clipboard.text).toBe(TRACKED_LINK);
  });

  test('loses its Undo when the app enters the background', async () => {
    await launchWithClipboard(TRACKED_LINK);

    await leaveApp();

    expect(listToasts()).toEqual([]);
  });

  test('loses its Undo after five seconds', async () => {
    await launchWithClipboard(TRACKED_LINK);

    await advanceTimers(4_800);
    expect(listToasts()).toHaveLength(1);

    await advanceTimers(200);
    expect(listToasts()).toEqual([]);
  });

  test('is left unchanged, with an explanation, when it is too long', async () => {
    await launchWithClipboard(TOO_LONG_URL);

    expect(device.clipboard.writeText).not.toHaveBeenCalled();
    expect(listToasts()).toEqual([TOO_LONG_MESSAGE]);
  });

  test('is left unchanged, with an error, when it cannot be saved', async () => {
    await launchApp();
    device.clipboard.text = TRACKED_LINK;
    rejectWrites();

    await reopenApp();

    expect(device.clipboard.text).toBe(TRACKED_LINK);
    expect(listToasts()).toEqual([
      expect.stringMatching(/^Couldn’t clean the link/),
    ]);
    expectLoggedFailure();
  });
});

describe('a refused paste', () => {
  beforeEach(() => {
    device.clipboard.isPasteAllowed = false;
    return launchWithClipboard(TRACKED_LINK);
  });

  test('skips the clean silently', () => {
    expect(device.clipboard.text).toBe(TRACKED_LINK);
    expect(listToasts()).toEqual([]);
    expect(listRowValues()).toEqual([]);
  });

  test('is not repeated when the prompt closes', async () => {
    await changeDevice(() => device.lifecycle.emit('inactive', 'active'));

    expect(device.clipboard.readText).toHaveBeenCalledTimes(1);
  });

  test('is tried again at the next open', async () => {
    device.clipboard.isPasteAllowed = true;

    await reopenApp();

    expect(device.clipboard.text).toBe(CLEAN_LINK);
  });
});

describe('a share', () => {
  test('is confirmed with a toast', async () => {
    await launchWithShare(TRACKED_LINK);

    expect(listToasts()).toEqual(['Clean link copied']);
  });

  test('is listed as shared after going back', async () => {
    await launchWithShare(TRACKED_LINK);

    await pressButton('Back');

    expect(getRowBody(LINK_TITLE)).toHaveTextContent(/Shared/);
  });

  test('with a title counts as its link', async () => {
    await launchWithShare(`Linen shirt, blue ${TRACKED_LINK}`);

    expect(screen.getByText(CLEAN_LINK)).toBeOnTheScreen();
    expect(device.clipboard.text).toBe(CLEAN_LINK);
  });

  test.each([
    ['without a link', 'See you at eight', 'Only links can be cleaned.'],
    ['of a link that is too long', TOO_LONG_URL, TOO_LONG_MESSAGE],
  ])('%s is refused with an explanation', async (_case, text, message) => {
    await launchWithShare(text);

    expect(listToasts()).toEqual([message]);
    expect(getHeading('Nothing lifted yet')).toBeOnTheScreen();
    expect(device.clipboard.writeText).not.toHaveBeenCalled();
  });

  test('with nothing to remove is copied and shown without a record', async () => {
    await launchWithShare(CLEAN_LINK);

    expect(getHeading('Already clean')).toBeOnTheScreen();
    expect(device.clipboard.text).toBe(CLEAN_LINK);
    expect(countStoredRows('cleaned_links')).toBe(0);
  });

  test('older than a minute is shown but not copied', async () => {
    device.shareInbox.addShare(TRACKED_LINK);
    device.clock.advance(61_000);

    await launchWithClipboard('newer text');

    expect(screen.getByText(CLEAN_LINK)).toBeOnTheScreen();
    expect(device.clipboard.text).toBe('newer text');
    expect(listToasts()).toEqual([
      'You shared this link earlier, so it wasn’t copied.',
    ]);
  });

  test('of 8,000 characters loses only its tracker', async () => {
    const tracker = '&fbclid=abc';
    const expectedUrl = 'https://shop.example/?q=a%26b%23c'.padEnd(
      8_000 - tracker.length,
      'x',
    );

    await launchWithShare(expectedUrl + tracker);

    expect(getHeading('1 tracker removed')).toBeOnTheScreen();
    expect(device.clipboard.text).toBe(expectedUrl);
  });

  test('replaces an open Link detail, so one Back returns to the list', async () => {
    await launchWithShare(TRACKED_LINK);

    await shareToRunningApp('https://news.example/p?gclid=Z9');
    expect(screen.getByText('https://news.example/p')).toBeOnTheScreen();

    await pressButton('Back');
    expect(listRowValues()).toEqual(['news.example/p', LINK_TITLE]);
  });

  test('returns to an earlier Link detail instead of stacking another', async () => {
    await launchWithShare(TRACKED_LINK);
    await shareToRunningApp(CLEAN_LINK);
    await shareToRunningApp('https://news.example/p?gclid=Z9');

    await pressButton('Back');

    expect(getHeading('Lifted')).toBeOnTheScreen();
  });

  test('opens over another screen, which Back returns to', async () => {
    await launchApp();
    await pressButton('Settings');

    await shareToRunningApp(TRACKED_LINK);
    expect(screen.getByText(CLEAN_LINK)).toBeOnTheScreen();

    await pressButton('Back');
    expect(getHeading('Settings')).toBeOnTheScreen();
  });
});
