import { screen } from '@testing-library/react-native';
import {
  device,
  launchApp,
  launchWithClipboard,
  launchWithScreenshots,
  reopenApp,
  restartApp,
  takeScreenshots,
} from './support/device';
import {
  getHeading,
  getOption,
  listCardTexts,
  listHeadings,
  listRowValues,
} from './support/queries';
import {
  BOOKING_TEXT,
  CODE,
  createNotes,
  HOUR_MS,
  LINK_TITLE,
  PHONE,
  TRACKED_LINK,
} from './support/samples';
import {
  enterSearch,
  openTab,
  pressButton,
  selectOption,
} from './support/userActions';

const CAFE_CODE = '482913';
const CAFE_TEXT = `Café São Bento, 20% off\nYour code is ${CAFE_CODE}`;
const ALL_VALUES = [LINK_TITLE, CAFE_CODE, CODE, PHONE];

async function launchWithHistory(): Promise<void> {
  takeScreenshots(BOOKING_TEXT, CAFE_TEXT);
  device.clock.advance(1000);
  await launchWithClipboard(TRACKED_LINK);
}

describe('Lifted', () => {
  beforeEach(launchWithHistory);

  test.each([
    ['a value, in any case', 'k7qx', [CODE]],
    ['a label', 'booking ref', [CODE]],
    ['a link', 'shop.example', [LINK_TITLE]],
    ['screenshot text, without its accents', 'sao bento', [CAFE_CODE]],
    ['a literal percent sign', '%', [CAFE_CODE]],
  ])('searches by %s', async (_case, searchText, expectedValues) => {
    await enterSearch(searchText);

    expect(listRowValues()).toEqual(expectedValues);
  });

  test('shows every row again when the search is cleared', async () => {
    await enterSearch(CODE);

    await pressButton('Clear search');

    expect(listRowValues()).toEqual(ALL_VALUES);
  });

  test.each([
    ['Links', [LINK_TITLE]],
    ['Codes', [CAFE_CODE, CODE]],
    ['Phones', [PHONE]],
  ])('filters by %s', async (filterName, expectedValues) => {
    await selectOption(filterName);

    expect(getOption(filterName)).toBeChecked();
    expect(listRowValues()).toEqual(expectedValues);
  });

  test('shows no results when the search and the filter exclude each other', async () => {
    await enterSearch(CODE);

    await selectOption('Links');

    expect(getHeading('No results')).toBeOnTheScreen();
    expect(screen.getByRole('searchbox')).toHaveDisplayValue(CODE);
  });

  test('resets both the search and the filter with "Show all"', async () => {
    await enterSearch(CODE);
    await selectOption('Links');

    await pressButton('Show all');

    expect(listRowValues()).toEqual(ALL_VALUES);
    expect(getOption('All')).toBeChecked();
  });
});

describe('Captures', () => {
  test('searches screenshot text', async () => {
    await launchWithHistory();
    await openTab('Captures');

    await enterSearch('CAFE');

    expect(listCardTexts()).toEqual([CAFE_TEXT]);
  });

  test('previews a match that lies below the sixth line', async () => {
    await launchWithScreenshots([...createNotes(9), 'Lisbon'].join('\n'));
    await openTab('Captures');

    await enterSearch('lisbon');

    expect(listCardTexts()).toEqual([expect.stringContaining('Lisbon')]);
  });

  test('shows no results for a literal underscore', async () => {
    await launchWithHistory();
    await openTab('Captures');

    await enterSearch('_');

    expect(getHeading('No results')).toBeOnTheScreen();
  });
});

test('an empty history has no search field', async () => {
  await launchApp();

  expect(screen.queryByRole('searchbox')).toBeNull();
});

describe('sections', () => {
  test('group pinned rows first, then each day', async () => {
    takeScreenshots('Code 111111', 'Code 222222');
    device.clock.advance(24 * HOUR_MS);
    await launchWithScreenshots('Code 333333');

    await pressButton('Pin 111111');

    expect(listHeadings()).toEqual(['Lifted', 'Pinned', 'Today', 'Yesterday']);
    expect(listRowValues()).toEqual(['111111', '333333', '222222']);
  });

  test('change from Today to Yesterday overnight', async () => {
    await launchWithScreenshots(BOOKING_TEXT);
    device.clock.advance(24 * HOUR_MS);

    await reopenApp();

    expect(listHeadings()).toEqual(['Lifted', 'Yesterday']);
  });
});

describe('the tab at launch', () => {
  test('is Lifted on the first run', async () => {
    await launchApp();

    expect(getHeading('Lifted')).toBeOnTheScreen();
  });

  test('is the last visited one', async () => {
    await launchApp();

    await openTab('Captures');
    await restartApp();
    expect(getHeading('Captures')).toBeOnTheScreen();

    await openTab('Lifted');
    await restartApp();
    expect(getHeading('Lifted')).toBeOnTheScreen();
  });
});
