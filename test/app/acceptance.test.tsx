import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { PALETTES } from '../../src/theme/palettes';
import {
  changeDevice,
  device,
  launchApp,
  launchWithClipboard,
  launchWithScreenshots,
  launchWithShare,
  reopenApp,
  restartApp,
  shareToRunningApp,
  takeScreenshots,
} from './support/device';
import {
  getButton,
  getHeading,
  listCardTexts,
  listRowValues,
  listToasts,
  queryButton,
} from './support/queries';
import {
  BOOKING_TEXT,
  CLEAN_LINK,
  CODE,
  createNotes,
  LINK_TITLE,
  PHONE,
  TRACKED_LINK,
} from './support/samples';
import { openTab, pressButton, selectOption } from './support/userActions';

const SHARED_URL = 'https://news.example/p?x=1&gclid=Z9&utm_campaign=q%26a#top';
const CLEAN_SHARED_URL = 'https://news.example/p?x=1#top';

function listStoredCaptureTexts(): string[] {
  const [{ values }] = device.sqlite.exec(
    'SELECT text FROM captures ORDER BY created_at',
  );
  return values.flat();
}

test('1: opening the app cleans the copied link and lists it', async () => {
  await launchWithClipboard(TRACKED_LINK);

  expect(device.clipboard.text).toBe(CLEAN_LINK);
  expect(listToasts()).toEqual(['Removed 2: utm_source, fbclid']);
  expect(listRowValues()).toEqual([LINK_TITLE]);
});

test('2: reopening the app adds no toast and no record', async () => {
  await launchWithClipboard(TRACKED_LINK);

  await reopenApp();

  expect(device.clipboard.readText).toHaveBeenCalledTimes(2);
  expect(listToasts()).toEqual([]);
  expect(listRowValues()).toEqual([LINK_TITLE]);
});

test('3: a link without trackers is left unchanged', async () => {
  await launchWithClipboard('https://example.org/a?b=1');

  expect(device.clipboard.writeText).not.toHaveBeenCalled();
  expect(listToasts()).toEqual([]);
  expect(
    screen.getByText('Copy a link or take a screenshot, then come back.'),
  ).toBeOnTheScreen();
});

test('4: denying photo access offers Open Settings and imports nothing', async () => {
  const isIos = Platform.OS === 'ios';
  device.photoLibrary.access = isIos ? 'notAsked' : 'notGranted';
  device.photoLibrary.promptAnswer = isIos ? 'denied' : 'notGranted';
  await launchWithScreenshots(BOOKING_TEXT);
  await openTab('Captures');

  await pressButton('Allow access');

  expect(getButton('Open Settings')).toBeOnTheScreen();
  expect(queryButton('Allow access')).toBeNull();
  expect(listCardTexts()).toEqual([]);
});

test('5: a new screenshot yields its text, a code to copy and a number to call', async () => {
  await launchWithScreenshots(BOOKING_TEXT);

  expect(getButton(`Copy ${CODE}`)).toBeOnTheScreen();
  expect(getButton(`Call ${PHONE}`)).toBeOnTheScreen();
  await openTab('Captures');
  expect(listCardTexts()).toEqual([BOOKING_TEXT]);
});

test('6: a pinned item moves to the top and stays there after a restart', async () => {
  await launchWithScreenshots(BOOKING_TEXT);
  expect(listRowValues()).toEqual([CODE, PHONE]);

  await pressButton(`Pin ${PHONE}`);
  expect(listRowValues()).toEqual([PHONE, CODE]);

  await restartApp();
  expect(listRowValues()).toEqual([PHONE, CODE]);
});

test("7: Capture detail uses the platform's component for partial selection", async () => {
  const expectedByPlatform = {
    ios: {
      type: 'TextInput',
      props: { value: BOOKING_TEXT, multiline: true, editable: false },
    },
    android: {
      type: 'Text',
      props: { children: BOOKING_TEXT, selectable: true },
    },
  };
  await launchWithScreenshots(BOOKING_TEXT);
  await openTab('Captures');

  await pressButton('Expand capture');

  const { type, props } = screen.getByTestId('selectable-text');
  expect({ type, props }).toMatchObject(expectedByPlatform[Platform.OS]);
});

test('8: a link shared to the closed app is copied and opens Link detail', async () => {
  await launchWithShare(SHARED_URL);

  expect(getHeading('2 trackers removed')).toBeOnTheScreen();
  expect(screen.getByText(CLEAN_SHARED_URL)).toBeOnTheScreen();
  expect(device.clipboard.text).toBe(CLEAN_SHARED_URL);
});

test('9: a link shared to the running app is copied and opens Link detail', async () => {
  await launchApp();

  await shareToRunningApp(SHARED_URL);

  expect(getHeading('2 trackers removed')).toBeOnTheScreen();
  expect(screen.getByText(CLEAN_SHARED_URL)).toBeOnTheScreen();
  expect(device.clipboard.text).toBe(CLEAN_SHARED_URL);
});

test('10: a screenshot without text shows "No text found" and has no items', async () => {
  await launchWithScreenshots('');

  expect(getHeading('Nothing lifted yet')).toBeOnTheScreen();
  await openTab('Captures');
  expect(screen.getByText('No text found')).toBeOnTheScreen();
});

test('11: 45 new screenshots import as the newest 30, then the other 15', async () => {
  const notes = createNotes(45);
  await launchApp();
  takeScreenshots(...notes);

  await reopenApp();
  expect(listStoredCaptureTexts()).toEqual(notes.slice(15));

  await reopenApp();
  expect(listStoredCaptureTexts()).toEqual(notes);
});

test('12: the app follows the device theme until Dark is chosen', async () => {
  device.appearance.setSystemScheme('dark');
  await launchApp();
  await pressButton('Settings');
  expect(getHeading('Settings')).toHaveStyle({ color: PALETTES.dark.text });

  await changeDevice(() => device.appearance.setSystemScheme('light'));
  expect(getHeading('Settings')).toHaveStyle({ color: PALETTES.light.text });

  await selectOption('Dark');
  expect(getHeading('Settings')).toHaveStyle({ color: PALETTES.dark.text });
});
