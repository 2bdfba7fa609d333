import {
  isHiddenFromAccessibility,
  screen,
} from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { cleanUrl } from '../../src/links/cleanUrl';
import { expectLoggedFailure } from './support/consoleGuard';
import { device, launchWithShare, reopenApp } from './support/device';
import {
  getHeading,
  getText,
  listHeadings,
  listRowValues,
  listToasts,
  queryButton,
} from './support/queries';
import {
  CLEAN_LINK,
  createUrlWithTrackers,
  LINK_TITLE,
  TRACKED_LINK,
} from './support/samples';
import { pressButton } from './support/userActions';

const SKIPPED_CHECK_WARNING = /skips the safety check/;

function listStruckTexts(): string[] {
  return screen.container
    .queryAll(
      ({ props }) =>
        StyleSheet.flatten(props.style)?.textDecorationLine === 'line-through',
    )
    .filter(element => !isHiddenFromAccessibility(element))
    .map(getText);
}

function listRemovals(): string[] {
  return screen.getAllByTestId('removal-row').map(getText);
}

describe('a cleaned link', () => {
  beforeEach(async () => {
    await launchWithShare(TRACKED_LINK);
    device.clipboard.text = '';
  });

  test('shows its host, source and age', () => {
    expect(screen.getByText('shop.example · Shared · now')).toBeOnTheScreen();
  });

  test('strikes through the removed parameters in the original', () => {
    expect(screen.getByText(TRACKED_LINK)).toBeOnTheScreen();
    expect(listStruckTexts().join('')).toBe('&utm_source=news&fbclid=abc');
  });

  test('lists each removed parameter with its family', () => {
    const [first, second] = cleanUrl(TRACKED_LINK).removals;

    expect(listRemovals()).toEqual([
      `utm_source${first.family}`,
      `fbclid${second.family}`,
    ]);
  });

  test('has no security warning', () => {
    expect(screen.queryByText(SKIPPED_CHECK_WARNING)).toBeNull();
  });

  test('Copy clean copies the clean URL', async () => {
    await pressButton('Copy clean');

    expect(device.clipboard.text).toBe(CLEAN_LINK);
    expect(listToasts()).toContain('Copied');
  });

  test('Open clean opens the clean URL', async () => {
    await pressButton('Open clean');

    expect(device.externalActions.openUrl).toHaveBeenCalledWith(CLEAN_LINK);
  });

  test('Share clean shares the clean URL', async () => {
    await pressButton('Share clean');

    expect(device.externalActions.shareText).toHaveBeenCalledWith(CLEAN_LINK);
  });

  test('Share clean shows an error when the share sheet fails', async () => {
    device.externalActions.shareText.mockRejectedValue(new Error('No sheet'));

    await pressButton('Share clean');

    expect(listToasts()).toContain(
      'Couldn’t share this link. Copy it instead.',
    );
    expectLoggedFailure();
  });

  test('Copy original copies a URL that the next open leaves unchanged', async () => {
    await pressButton('Copy original');
    await reopenApp();

    expect(device.clipboard.text).toBe(TRACKED_LINK);
  });

  test('Pin moves the row to the Pinned section', async () => {
    await pressButton('Pin link');
    await pressButton('Back');

    expect(listHeadings()).toEqual(['Lifted', 'Pinned']);
  });

  test('Delete returns to the list, where Undo restores the row', async () => {
    await pressButton('Delete link');
    expect(getHeading('Nothing lifted yet')).toBeOnTheScreen();

    await pressButton('Undo');
    expect(listRowValues()).toEqual([LINK_TITLE]);
  });
});

test('warns that a link from a mail security wrapper skips its check', async () => {
  await launchWithShare(
    `https://eur01.safelinks.protection.outlook.com/?url=${encodeURIComponent(
      CLEAN_LINK,
    )}&data=05`,
  );

  expect(screen.getByText(CLEAN_LINK)).toBeOnTheScreen();
  expect(screen.getByText(SKIPPED_CHECK_WARNING)).toHaveTextContent(
    /Outlook Safe Links/,
  );
});

test('lists all of 40 removed parameters on request', async () => {
  await launchWithShare(createUrlWithTrackers(40));
  expect(getHeading('40 trackers removed')).toBeOnTheScreen();

  await pressButton('Show more');

  expect(listRemovals()).toHaveLength(40);
  expect(queryButton('Show more')).toBeNull();
});

test('shows a long URL in full only on request', async () => {
  const longUrl = 'https://shop.example/?q='.padEnd(8_000, 'x');
  await launchWithShare(longUrl);
  expect(screen.queryByText(longUrl)).toBeNull();

  await pressButton('Show all 8,000 characters');

  expect(screen.getByText(longUrl)).toBeOnTheScreen();
});

test('an already clean link can be shared but not pinned or deleted', async () => {
  await launchWithShare(CLEAN_LINK);

  await pressButton('Share clean');

  expect(device.externalActions.shareText).toHaveBeenCalledWith(CLEAN_LINK);
  expect(queryButton(/^(Pin|Delete)/)).toBeNull();
});
