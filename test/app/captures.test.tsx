import { fireEvent, screen } from '@testing-library/react-native';
import { expectLoggedFailure } from './support/consoleGuard';
import { countStoredRows } from './support/database';
import {
  device,
  launchWithScreenshots,
  reopenApp,
  restartApp,
  takeScreenshots,
} from './support/device';
import {
  getButton,
  getHeading,
  getList,
  listCardTexts,
  listToasts,
  queryButton,
} from './support/queries';
import { pauseRecognition } from './support/recognition';
import { BOOKING_TEXT, CODE, createNotes, PHONE } from './support/samples';
import {
  openTab,
  pressButton,
  pressRow,
  pullToRefresh,
} from './support/userActions';

const HIDDEN = { includeHiddenElements: true };

async function openCaptures(...texts: string[]): Promise<void> {
  await launchWithScreenshots(...texts);
  await openTab('Captures');
}

describe('a card', () => {
  const lines = createNotes(8);

  test('shows the first six lines', async () => {
    await openCaptures(lines.join('\n'));

    expect(listCardTexts()).toEqual([lines.slice(0, 6).join('\n')]);
  });

  test('copies all the text when pressed', async () => {
    await openCaptures(lines.join('\n'));

    await pressRow(/Note 1/);

    expect(device.clipboard.text).toBe(lines.join('\n'));
    expect(listToasts()).toEqual(['Copied']);
  });

  test('sets apart and counts the detected values', async () => {
    await openCaptures(BOOKING_TEXT);

    expect(screen.getByText(CODE)).toBeOnTheScreen();
    expect(screen.getByText(PHONE)).toBeOnTheScreen();
    expect(screen.getByText('2 lifted')).toBeOnTheScreen();
  });

  test('moves above newer cards when pinned', async () => {
    await openCaptures('Note 1');
    await pressButton('Pin capture');
    takeScreenshots('Note 2', 'Note 3');

    await reopenApp();

    expect(listCardTexts()).toEqual(['Note 1', 'Note 3', 'Note 2']);
  });

  test('opens Capture detail from its thumbnail', async () => {
    await openCaptures(BOOKING_TEXT);

    await pressButton('View screenshot');

    expect(getHeading('Capture')).toBeOnTheScreen();
  });

  test('keeps its text beside a placeholder once the photo is deleted', async () => {
    await openCaptures('Note 1');

    await fireEvent(screen.getByTestId('thumbnail', HIDDEN), 'error');

    expect(screen.getByTestId('missing-photo', HIDDEN)).toBeOnTheScreen();
    expect(listCardTexts()).toEqual(['Note 1']);
  });

  test('shows "Reading…" until its text is recognized', async () => {
    const completeRecognition = pauseRecognition();
    await openCaptures(BOOKING_TEXT);
    expect(screen.getByText('Reading…')).toBeOnTheScreen();

    await completeRecognition();

    expect(screen.queryByText('Reading…')).toBeNull();
    expect(listCardTexts()).toEqual([BOOKING_TEXT]);
  });

  test('shows "No text found" without Retry for an image with no text', async () => {
    await openCaptures('');

    expect(screen.getByText('No text found')).toBeOnTheScreen();
    expect(queryButton('Retry')).toBeNull();
  });

  test('shows "Couldn’t read" until Retry succeeds', async () => {
    device.textRecognizer.recognize.mockRejectedValueOnce(new Error('Corrupt'));
    await openCaptures(BOOKING_TEXT);
    expect(screen.getByText('Couldn’t read')).toBeOnTheScreen();

    await pressButton('Retry');

    expect(screen.queryByText('Couldn’t read')).toBeNull();
    expect(listCardTexts()).toEqual([BOOKING_TEXT]);
    expectLoggedFailure();
  });
});

describe('the import', () => {
  test('reports its progress until the last screenshot is read', async () => {
    const completeRecognition = pauseRecognition();
    await openCaptures('Note 1', 'Note 2');
    expect(screen.getByRole('progressbar')).toHaveAccessibleName(
      'Reading 1 of 2',
    );

    await completeRecognition();
    expect(screen.getByRole('progressbar')).toHaveAccessibleName(
      'Reading 2 of 2',
    );

    await completeRecognition();
    expect(screen.queryByRole('progressbar')).toBeNull();
  });

  test('reports its progress on Lifted too', async () => {
    pauseRecognition();

    await launchWithScreenshots('Note 1', 'Note 2');

    expect(screen.getByRole('progressbar')).toHaveAccessibleName(/1 of 2/);
  });

  test('takes its backlog through "More to import"', async () => {
    await openCaptures();
    takeScreenshots(...createNotes(31));
    await reopenApp();

    await pressButton('More to import');

    expect(countStoredRows('captures')).toBe(31);
    expect(queryButton('More to import')).toBeNull();
  });

  test('runs on pull to refresh, and then ends the spinner', async () => {
    await openCaptures('Note 1');
    takeScreenshots('Note 2');

    await pullToRefresh();

    expect(listCardTexts()).toEqual(['Note 2', 'Note 1']);
    expect(getList().props.refreshControl.props.refreshing).toBe(false);
  });

  test('offers Retry after the photo library fails', async () => {
    device.photoLibrary.listNewestScreenshots.mockRejectedValueOnce(
      new Error('Query failed'),
    );
    await openCaptures('Note 1');
    expect(screen.getByText('Couldn’t import screenshots')).toBeOnTheScreen();

    await pressButton('Retry');

    expect(listCardTexts()).toEqual(['Note 1']);
    expect(screen.queryByText('Couldn’t import screenshots')).toBeNull();
    expectLoggedFailure();
  });
});

describe('photo access', () => {
  test('that is full shows the empty state and no request', async () => {
    await openCaptures();

    expect(getHeading('No screenshots yet')).toBeOnTheScreen();
    expect(queryButton(/Allow access|Open Settings|Manage/)).toBeNull();
  });

  test.each(['notAsked', 'notGranted'])(
    'that is %s imports as soon as it is granted',
    async access => {
      device.photoLibrary.access = access;
      await openCaptures('Note 1');
      expect(device.photoLibrary.requestAccess).not.toHaveBeenCalled();

      await pressButton('Allow access');

      expect(listCardTexts()).toEqual(['Note 1']);
    },
  );

  test('that is notGranted after a request still counts as denied after a restart', async () => {
    device.photoLibrary.access = 'notGranted';
    device.photoLibrary.promptAnswer = 'notGranted';
    await openCaptures();
    await pressButton('Allow access');

    await restartApp();

    expect(getButton('Open Settings')).toBeOnTheScreen();
  });

  test('that is denied leads to the system settings', async () => {
    device.photoLibrary.access = 'denied';
    await openCaptures();

    await pressButton('Open Settings');

    expect(device.externalActions.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  test('that is granted in the system settings imports on return', async () => {
    device.photoLibrary.access = 'denied';
    await openCaptures('Note 1');
    device.photoLibrary.access = 'full';

    await reopenApp();

    expect(listCardTexts()).toEqual(['Note 1']);
  });

  test('that is revoked keeps the cards under a notice', async () => {
    await openCaptures('Note 1');
    device.photoLibrary.access = 'denied';

    await reopenApp();

    expect(screen.getByText('Photo access is off')).toBeOnTheScreen();
    expect(listCardTexts()).toEqual(['Note 1']);
  });

  test('that is limited imports the screenshots selected through Manage', async () => {
    const { photoLibrary } = device;
    photoLibrary.access = 'limited';
    photoLibrary.manageSelection.mockImplementation(async () => {
      photoLibrary.screenshots[0].isSelected = true;
    });
    await openCaptures('Note 1', 'Note 2');
    expect(
      screen.getByText('Only selected photos are visible'),
    ).toBeOnTheScreen();

    await pressButton('Manage');

    expect(listCardTexts()).toEqual(['Note 1']);
  });

  test('is explained on an empty Lifted tab after a refusal', async () => {
    device.photoLibrary.access = 'notAsked';
    device.photoLibrary.promptAnswer = 'denied';
    await launchWithScreenshots();

    await pressButton('Allow access');

    expect(device.photoLibrary.requestAccess).toHaveBeenCalledTimes(1);
    expect(queryButton('Open Settings')).toBeOnTheScreen();
  });
});
