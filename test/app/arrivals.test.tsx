import {
  device,
  launchApp,
  reopenApp,
  shareToRunningApp,
} from './support/device';
import { getHeading, getOption, listRowValues } from './support/queries';
import {
  BOOKING_TEXT,
  CODE,
  LINK_TITLE,
  PHONE,
  TRACKED_LINK,
} from './support/samples';
import { enterSearch, pressButton, selectOption } from './support/userActions';

beforeEach(async () => {
  device.photoLibrary.addScreenshot(BOOKING_TEXT);
  await launchApp();
});

test('a new screenshot clears the kind filter', async () => {
  await selectOption('Phones');
  device.photoLibrary.addScreenshot('Your code is 771204');

  await reopenApp();

  expect(listRowValues()).toEqual(['771204', CODE, PHONE]);
});

test('a cleaned link clears the search', async () => {
  await enterSearch(CODE);
  device.clipboard.text = TRACKED_LINK;

  await reopenApp();

  expect(listRowValues()).toEqual([LINK_TITLE, CODE, PHONE]);
});

test('a new screenshot closes an open detail screen', async () => {
  await pressButton(`Details for ${CODE}`);
  device.photoLibrary.addScreenshot('Your code is 771204');

  await reopenApp();

  expect(getHeading('Lifted')).toBeOnTheScreen();
});

test('a new screenshot does not close the screen that a share opened', async () => {
  device.photoLibrary.addScreenshot('Your code is 771204');

  await shareToRunningApp(TRACKED_LINK);

  expect(getHeading('2 trackers removed')).toBeOnTheScreen();
});

test('reopening with nothing new keeps the detail screen', async () => {
  await pressButton(`Details for ${CODE}`);

  await reopenApp();

  expect(getHeading('Capture')).toBeOnTheScreen();
});

test('reopening with nothing new keeps the filter', async () => {
  await selectOption('Phones');

  await reopenApp();

  expect(getOption('Phones')).toBeChecked();
});
