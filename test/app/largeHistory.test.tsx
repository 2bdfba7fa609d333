import { screen } from '@testing-library/react-native';
import { PAGE_SIZE } from '../../src/repositories/pageSize';
import { storeLinks } from './support/database';
import {
  device,
  launchApp,
  launchWithScreenshots,
  reopenApp,
  takeScreenshots,
} from './support/device';
import { listCardTexts, listRowValues } from './support/queries';
import { pauseRecognition } from './support/recognition';
import { createNotes } from './support/samples';
import {
  enterSearch,
  openTab,
  pressButton,
  scrollToCell,
} from './support/userActions';

/** A row asks for its thumbnail's URI each time that it renders. */
function watchRowRenders(): () => Set<string> {
  const getImageUri = jest.spyOn(device.photoLibrary, 'getImageUri');
  return () => new Set(getImageUri.mock.calls.flat());
}

test('scrolling to the end loads the next page', async () => {
  await storeLinks(PAGE_SIZE + 5);
  await launchApp();

  await scrollToCell(PAGE_SIZE);

  expect(listRowValues()).toContain(`shop.example/${PAGE_SIZE + 5}`);
});

test('search finds a row beyond the loaded page', async () => {
  await storeLinks(100);
  await launchApp();

  await enterSearch('shop.example/100');

  expect(listRowValues()).toEqual(['shop.example/100']);
});

test('a history of 2,000 links mounts as many rows as one of 40', async () => {
  await storeLinks(40);
  await launchApp();
  const initialValues = listRowValues();
  await screen.unmount();

  await storeLinks(2_000);
  await launchApp();

  expect(initialValues).toContain('shop.example/1');
  expect(listRowValues()).toEqual(initialValues);
});

test('the mounted rows do not accumulate while scrolling', async () => {
  await storeLinks(3 * PAGE_SIZE);
  await launchApp();

  await scrollToCell(2 * PAGE_SIZE);

  expect(listRowValues()).toContain(`shop.example/${2 * PAGE_SIZE}`);
  expect(listRowValues().length).toBeLessThan(PAGE_SIZE / 2);
});

test('a pin renders only the pinned row', async () => {
  await launchWithScreenshots('Code 111111', 'Code 222222', 'Code 333333');
  const getRenderedAssetIds = watchRowRenders();

  await pressButton('Pin 222222');

  expect(listRowValues()).toEqual(['222222', '333333', '111111']);
  expect(getRenderedAssetIds()).toEqual(new Set(['asset-2']));
});

test('a finished capture renders only its own card', async () => {
  await launchWithScreenshots(...createNotes(2));
  await openTab('Captures');
  const completeRecognition = pauseRecognition();
  takeScreenshots('Note 3');
  await reopenApp();
  const getRenderedAssetIds = watchRowRenders();

  await completeRecognition();

  expect(listCardTexts()).toEqual(['Note 3', 'Note 2', 'Note 1']);
  expect(getRenderedAssetIds()).toEqual(new Set(['asset-3']));
});
