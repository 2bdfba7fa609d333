import {
  BOOKING_TEXT,
  CLEAN_LINK,
  CODE,
  PHONE,
  TRACKED_LINK,
} from '../../../test/usecases/samples';
import {
  launchApp,
  waitUntilIdle,
  type TestApp,
} from '../../../test/usecases/TestApp';
import { listCaptureItems } from '../../repositories/itemRepository';
import { findLink } from '../../repositories/linkRepository';
import { findCapture } from '../../repositories/screenshotRepository';
import { deleteRecord, purgeDeletions, undoDeletions } from './deleteRecord';

let app: TestApp;

beforeEach(async () => {
  app = await launchApp();
  await app.captureAndReopen(BOOKING_TEXT);
  await app.copyAndReopen(TRACKED_LINK);
});

async function deleteByText(text: string) {
  return deleteRecord(app.dependencies, await app.getRecord(text));
}

const listHistory = () => Promise.all([app.listEntries(), app.listCaptures()]);
const countRowsByTable = () =>
  ['cleaned_links', 'captures', 'detected_items'].map(name =>
    app.countRows(name),
  );

describe.each([
  {
    type: 'link',
    text: CLEAN_LINK,
    values: [CODE, PHONE],
    rowCounts: [0, 1, 2],
  },
  {
    type: 'item',
    text: CODE,
    values: [CLEAN_LINK, PHONE],
    rowCounts: [1, 1, 1],
  },
  {
    type: 'capture',
    text: BOOKING_TEXT,
    values: [CLEAN_LINK],
    rowCounts: [1, 0, 0],
  },
])('a deleted $type', ({ text, values, rowCounts }) => {
  it('is hidden at once', async () => {
    await deleteByText(text);
    expect(await app.listValues()).toEqual(values);
  });

  it('is restored by Undo with every pin', async () => {
    await app.pin(text);
    await app.pin(PHONE);
    const history = await listHistory();
    await deleteByText(text);
    await undoDeletions(app.dependencies);
    expect(await listHistory()).toEqual(history);
  });

  it('is purged when Undo expires', async () => {
    await deleteByText(text);
    await purgeDeletions(app.dependencies);
    expect(countRowsByTable()).toEqual(rowCounts);
  });

  it('is purged at the next launch', async () => {
    await deleteByText(text);
    await app.launch();
    expect(countRowsByTable()).toEqual(rowCounts);
  });
});

it('hides a deleted link from its detail screen', async () => {
  const { id } = await app.getRecord(CLEAN_LINK);
  await deleteByText(CLEAN_LINK);
  expect(await findLink(app.dependencies.database, id)).toBeNull();
});

it('hides a deleted capture and its items from its detail screen', async () => {
  const { id } = await app.getRecord(BOOKING_TEXT);
  await deleteByText(BOOKING_TEXT);
  expect(await findCapture(app.dependencies.database, id)).toBeNull();
  expect(await listCaptureItems(app.dependencies.database, id)).toEqual([]);
});

it('counts the visible pinned items that go with a capture', async () => {
  await app.pin(CODE);
  await app.pin(PHONE);
  await deleteByText(PHONE);
  expect(await deleteByText(BOOKING_TEXT)).toMatchObject({
    pinnedItemCount: 1,
  });
});

it('counts each pending deletion once', async () => {
  const link = await app.getRecord(CLEAN_LINK);
  await deleteRecord(app.dependencies, link);
  await deleteRecord(app.dependencies, link);
  expect(await deleteByText(CODE)).toMatchObject({ pendingCount: 2 });
});

it('restores consecutive deletions with one Undo', async () => {
  const history = await listHistory();
  for (const text of [CODE, BOOKING_TEXT, CLEAN_LINK]) {
    await deleteByText(text);
  }
  await undoDeletions(app.dependencies);
  expect(await listHistory()).toEqual(history);
});

it('does not restore an item that was purged before its capture was deleted', async () => {
  await deleteByText(CODE);
  await purgeDeletions(app.dependencies);
  await deleteByText(BOOKING_TEXT);
  await undoDeletions(app.dependencies);
  expect(await app.listValues()).toEqual([CLEAN_LINK, PHONE]);
});

it('purges nothing after Undo', async () => {
  await deleteByText(BOOKING_TEXT);
  await undoDeletions(app.dependencies);
  await purgeDeletions(app.dependencies);
  await app.launch();
  expect(countRowsByTable()).toEqual([1, 1, 2]);
});

it('reads a pending capture that Undo restores', async () => {
  const { photoLibrary, textRecognizer } = app.device;
  textRecognizer.recognize.mockImplementationOnce(async () => {
    const [, pendingCapture] = await app.listCaptures();
    await deleteRecord(app.dependencies, pendingCapture);
    return { text: 'newer' };
  });
  photoLibrary.addScreenshot('older');
  await app.captureAndReopen('newer');
  await undoDeletions(app.dependencies);
  await waitUntilIdle();
  expect(await app.listTexts()).toEqual(['newer', 'older', BOOKING_TEXT]);
});

it('makes the lists reload after a delete and after Undo', async () => {
  const listener = jest.fn();
  app.dependencies.historyStore.subscribe((state, previous) => {
    if (state.revision !== previous.revision) {
      listener();
    }
  });
  await deleteByText(CODE);
  await undoDeletions(app.dependencies);
  expect(listener).toHaveBeenCalledTimes(2);
});
