import { screen } from '@testing-library/react-native';
import {
  expectLoggedFailure,
  takeLoggedMessages,
} from './support/consoleGuard';
import {
  countStoredRows,
  pauseQueries,
  rejectStatements,
  storeLinks,
} from './support/database';
import {
  device,
  launchApp,
  launchWithClipboard,
  launchWithScreenshots,
  takeScreenshots,
} from './support/device';
import {
  getHeading,
  listCardTexts,
  listRowValues,
  queryHeading,
} from './support/queries';
import {
  BOOKING_TEXT,
  CODE,
  LINK_TITLE,
  PHONE,
  TRACKED_LINK,
} from './support/samples';
import { openTab, pressButton } from './support/userActions';

function queryLoadingIndicator() {
  return screen.queryByRole('progressbar', { name: 'Loading' });
}

describe('a list', () => {
  beforeEach(() => launchWithScreenshots(BOOKING_TEXT));

  test('shows a loading state, not the empty state, until its query ends', async () => {
    const resumeQueries = await pauseQueries();

    await openTab('Captures');
    expect(queryLoadingIndicator()).toBeOnTheScreen();
    expect(queryHeading('No screenshots yet')).toBeNull();

    await resumeQueries();
    expect(queryLoadingIndicator()).toBeNull();
    expect(listCardTexts()).toEqual([BOOKING_TEXT]);
  });

  test('offers Retry after its query fails', async () => {
    const restoreStatements = rejectStatements();
    await openTab('Captures');
    expect(getHeading('Couldn’t load this list')).toBeOnTheScreen();
    restoreStatements();

    await pressButton('Retry');

    expect(listCardTexts()).toEqual([BOOKING_TEXT]);
    expectLoggedFailure();
  });
});

describe.each([
  {
    recordType: 'link',
    table: 'cleaned_links',
    rowValue: LINK_TITLE,
    heading: 'Original',
  },
  { recordType: 'capture', table: 'captures', rowValue: CODE, heading: 'Text' },
])(
  'the detail of a $recordType',
  ({ recordType, table, rowValue, heading }) => {
    const openDetail = () => pressButton(`Details for ${rowValue}`);

    beforeEach(() => {
      takeScreenshots(BOOKING_TEXT);
      return launchWithClipboard(TRACKED_LINK);
    });

    test('shows a loading state until its query ends', async () => {
      const resumeQueries = await pauseQueries();

      await openDetail();
      expect(queryLoadingIndicator()).toBeOnTheScreen();

      await resumeQueries();
      expect(getHeading(heading)).toBeOnTheScreen();
    });

    test('offers Retry after its query fails', async () => {
      const restoreStatements = rejectStatements();
      await openDetail();
      expect(getHeading(`Couldn’t load this ${recordType}`)).toBeOnTheScreen();
      restoreStatements();

      await pressButton('Retry');

      expect(getHeading(heading)).toBeOnTheScreen();
      expectLoggedFailure();
    });

    test('says that its record was deleted, and leads back', async () => {
      device.sqlite.run(`DELETE FROM ${table}`);
      await openDetail();
      expect(getHeading(`This ${recordType} was deleted`)).toBeOnTheScreen();

      await pressButton('Go back');

      expect(getHeading('Lifted')).toBeOnTheScreen();
      expect(listRowValues()).not.toContain(rowValue);
    });
  },
);

describe('the database', () => {
  beforeEach(() => storeLinks(1));

  test('that fails to open offers Retry and keeps the history', async () => {
    device.openDatabase.mockRejectedValueOnce(new Error('Cannot open'));
    await launchApp();
    expect(getHeading('Couldn’t open your history')).toBeOnTheScreen();

    await pressButton('Retry');

    expect(listRowValues()).toEqual(['shop.example/1']);
    expectLoggedFailure();
  });

  test('of a newer version asks for an update and is left unchanged', async () => {
    device.sqlite.run('PRAGMA user_version = 999');

    await launchWithClipboard(TRACKED_LINK);

    expect(getHeading('Update Winnow')).toBeOnTheScreen();
    expect(countStoredRows('cleaned_links')).toBe(1);
    expectLoggedFailure();
  });
});

describe('a render error', () => {
  const ERROR_MESSAGE = 'The image URI is unavailable.';
  let getImageUri;

  beforeEach(async () => {
    await launchWithScreenshots(BOOKING_TEXT);
    getImageUri = jest
      .spyOn(device.photoLibrary, 'getImageUri')
      .mockImplementation(() => {
        throw new Error(ERROR_MESSAGE);
      });
  });

  afterEach(() => {
    expect(takeLoggedMessages()).toEqual([
      expect.stringContaining(ERROR_MESSAGE),
    ]);
  });

  test('in a tab offers Retry', async () => {
    await openTab('Captures');
    expect(getHeading('Something went wrong')).toBeOnTheScreen();
    getImageUri.mockRestore();

    await pressButton('Retry');

    expect(listCardTexts()).toEqual([BOOKING_TEXT]);
  });

  test('in a tab leaves the other tab usable', async () => {
    await openTab('Captures');

    await openTab('Lifted');

    expect(listRowValues()).toEqual([CODE, PHONE]);
  });

  test('in a detail screen leads back', async () => {
    await pressButton(`Details for ${CODE}`);
    expect(getHeading('Something went wrong')).toBeOnTheScreen();

    await pressButton('Go back');

    expect(listRowValues()).toEqual([CODE, PHONE]);
  });
});
