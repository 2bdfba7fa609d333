import { act } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import { MOTION_DURATION_MS } from '../../src/theme/metrics';
import { expectLoggedFailure } from './support/consoleGuard';
import { countStoredRows, rejectWrites } from './support/database';
import {
  device,
  launchWithClipboard,
  launchWithScreenshots,
  reopenApp,
  restartApp,
} from './support/device';
import {
  getButton,
  getHeading,
  listCardTexts,
  listRowValues,
  listToasts,
} from './support/queries';
import {
  BOOKING_TEXT,
  CODE,
  LINK_TITLE,
  PHONE,
  SAVE_FAILED_MESSAGE,
  TRACKED_LINK,
} from './support/samples';
import { advanceTimers } from './support/timers';
import {
  deleteRow,
  openTab,
  pressButton,
  pressRow,
  pullToRefresh,
} from './support/userActions';

const UNDO_DURATION_MS = 5_000;

describe('deleting an item', () => {
  beforeEach(() => launchWithScreenshots(BOOKING_TEXT));

  test('by the accessibility action removes the row and offers Undo', async () => {
    await deleteRow(CODE);

    expect(listRowValues()).toEqual([PHONE]);
    expect(listToasts()).toEqual(['Item deleted']);
    expect(getButton('Undo')).toBeOnTheScreen();
  });

  test('is reversed by Undo', async () => {
    await deleteRow(CODE);

    await pressButton('Undo');

    expect(listRowValues()).toEqual([CODE, PHONE]);
    expect(listToasts()).toEqual([]);
  });

  test('does not take effect later once it is undone', async () => {
    await deleteRow(CODE);
    await pressButton('Undo');

    await advanceTimers(UNDO_DURATION_MS);

    expect(countStoredRows('detected_items')).toBe(2);
  });

  test('becomes permanent after five seconds', async () => {
    await deleteRow(CODE);

    await advanceTimers(UNDO_DURATION_MS - 200);
    expect(listToasts()).toEqual(['Item deleted']);
    expect(countStoredRows('detected_items')).toBe(2);

    await advanceTimers(200);
    expect(listToasts()).toEqual([]);
    expect(countStoredRows('detected_items')).toBe(1);
  });

  test('becomes permanent at a restart', async () => {
    await deleteRow(CODE);

    await restartApp();

    expect(listRowValues()).toEqual([PHONE]);
    expect(listToasts()).toEqual([]);
  });

  test('shares one Undo with the previous deletion', async () => {
    await deleteRow(CODE);
    await deleteRow(PHONE);
    expect(listToasts()).toEqual(['2 deleted']);

    await pressButton('Undo');

    expect(listRowValues()).toEqual([CODE, PHONE]);
  });

  test("extends the previous deletion's Undo", async () => {
    await deleteRow(CODE);
    await advanceTimers(UNDO_DURATION_MS - 1_000);
    await deleteRow(PHONE);
    await advanceTimers(UNDO_DURATION_MS - 1_000);

    await pressButton('Undo');

    expect(listRowValues()).toEqual([CODE, PHONE]);
  });

  test('keeps its Undo when a notice appears', async () => {
    await deleteRow(CODE);

    await pressRow(PHONE);
    expect(listToasts()).toEqual(['Copied', 'Item deleted']);

    await pressButton('Undo');
    expect(listRowValues()).toEqual([CODE, PHONE]);
  });

  test('keeps its Undo when a link is cleaned', async () => {
    await deleteRow(CODE);
    device.clipboard.text = TRACKED_LINK;

    await reopenApp();

    expect(listToasts()).toEqual([
      'Removed 2: utm_source, fbclid',
      'Item deleted',
    ]);
  });

  test('keeps its Undo on another screen', async () => {
    await deleteRow(CODE);
    await pressButton('Settings');

    await pressButton('Undo');
    await pressButton('Back');

    expect(listRowValues()).toEqual([CODE, PHONE]);
  });

  test('can still be undone after an Undo that failed to save', async () => {
    await deleteRow(CODE);
    const restoreWrites = rejectWrites();
    await pressButton('Undo');
    expectLoggedFailure();
    restoreWrites();

    await pressButton('Undo');

    expect(listRowValues()).toEqual([CODE, PHONE]);
  });

  test('shows an error and keeps the row when the save fails', async () => {
    rejectWrites();

    await deleteRow(CODE);

    expect(listToasts()).toEqual([SAVE_FAILED_MESSAGE]);
    expect(listRowValues()).toEqual([CODE, PHONE]);
    expectLoggedFailure();
  });
});

describe('swiping a row', () => {
  async function swipeRow(
    value: string,
    translationX: number,
    ending = 'end',
  ): Promise<void> {
    const [{ values }] = device.sqlite.exec(
      'SELECT id FROM detected_items WHERE value = ?',
      [value],
    );
    await act(async () => {
      const swipe = createGestureController(`swipe-${values[0][0]}`);
      swipe.begin();
      swipe.activate();
      swipe.update({ translationX });
      swipe[ending]({ translationX, velocityX: 0 });
    });
    await advanceTimers(2 * MOTION_DURATION_MS);
  }

  beforeEach(() => launchWithScreenshots(BOOKING_TEXT));

  test('far to the left deletes it and offers Undo', async () => {
    await swipeRow(CODE, -200);

    expect(listRowValues()).toEqual([PHONE]);
    expect(getButton('Undo')).toBeOnTheScreen();
  });

  test.each([
    ['a short way', -40, 'end'],
    ['until the system cancels the gesture', -200, 'cancel'],
  ])('%s leaves it usable', async (_case, translationX, ending) => {
    await swipeRow(CODE, translationX, ending);

    await pressRow(CODE);

    expect(listToasts()).toEqual(['Copied']);
  });
});

test('deleting the only link shows the empty state', async () => {
  await launchWithClipboard(TRACKED_LINK);

  await deleteRow(LINK_TITLE);

  expect(listToasts()).toContain('Link deleted');
  expect(getHeading('Nothing lifted yet')).toBeOnTheScreen();
});

describe('deleting a capture that has a pinned item', () => {
  beforeEach(async () => {
    await launchWithScreenshots(BOOKING_TEXT);
    await pressButton(`Pin ${PHONE}`);
    await openTab('Captures');
    await deleteRow(BOOKING_TEXT);
  });

  test('says that the item goes with it', () => {
    expect(listCardTexts()).toEqual([]);
    expect(listToasts()).toContain('Capture deleted, with 1 pinned item');
  });

  test('still says so after another deletion', async () => {
    device.photoLibrary.addScreenshot('Note');
    await pullToRefresh();

    await deleteRow('Note');

    expect(listToasts()).toContain('2 deleted, with 1 pinned item');
  });

  test('removes its items from Lifted', async () => {
    await openTab('Lifted');

    expect(listRowValues()).toEqual([]);
  });

  test('is reversed by Undo, with the items and the pin', async () => {
    await pressButton('Undo');
    await openTab('Lifted');

    expect(listRowValues()).toEqual([PHONE, CODE]);
  });

  test('does not import its screenshot again', async () => {
    await advanceTimers(UNDO_DURATION_MS);

    await reopenApp();

    expect(getHeading('No screenshots yet')).toBeOnTheScreen();
  });
});
