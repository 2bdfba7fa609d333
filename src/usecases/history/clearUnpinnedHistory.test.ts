import {
  BOOKING_TEXT,
  CLEAN_LINK,
  CODE,
  OTHER_TRACKED_LINK,
  PHONE,
  TRACKED_LINK,
} from '../../../test/usecases/samples';
import { launchApp, type TestApp } from '../../../test/usecases/TestApp';
import { updateSetting } from '../updateSetting';
import { clearUnpinnedHistory } from './clearUnpinnedHistory';
import { deleteRecord } from './deleteRecord';
import { setRecordPinned } from './setRecordPinned';

let app: TestApp;

beforeEach(async () => {
  app = await launchApp();
  await app.captureAndReopen(BOOKING_TEXT, 'Write to desk@hotel.example', '');
  await app.copyAndReopen(TRACKED_LINK);
  await app.copyAndReopen(OTHER_TRACKED_LINK);
});

const readFileText = () =>
  Buffer.from(app.device.sqlite.export()).toString('latin1').toLowerCase();

it.each([
  { pinned: [], values: [], texts: [] },
  { pinned: [CLEAN_LINK], values: [CLEAN_LINK], texts: [] },
  { pinned: [BOOKING_TEXT], values: [CODE, PHONE], texts: [BOOKING_TEXT] },
  { pinned: [PHONE], values: [PHONE], texts: [BOOKING_TEXT] },
  { pinned: [''], values: [], texts: [''] },
])(
  'keeps $values and $texts when $pinned is pinned',
  async ({ pinned, values, texts }) => {
    for (const text of pinned) {
      await app.pin(text);
    }
    await clearUnpinnedHistory(app.dependencies);
    expect(await app.listValues()).toEqual(values);
    expect(await app.listTexts()).toEqual(texts);
  },
);

it('keeps the settings, the cursor and the imported asset ids', async () => {
  await updateSetting(app.dependencies, 'theme', 'dark');
  const appState = app.selectRows('SELECT * FROM app_state');
  await clearUnpinnedHistory(app.dependencies);
  expect(app.selectRows('SELECT * FROM app_state')).toEqual(appState);
  expect(app.countRows('imported_assets')).toBe(3);
});

it.each([
  [PHONE, PHONE],
  [BOOKING_TEXT, BOOKING_TEXT],
  [PHONE, BOOKING_TEXT],
])(
  'does not let the pin of "%s" keep text once "%s" is deleted',
  async (pinned, deleted) => {
    await app.pin(pinned);
    await deleteRecord(app.dependencies, await app.getRecord(deleted));
    await clearUnpinnedHistory(app.dependencies);
    expect(readFileText().match(/booking/g)).toBeNull();
  },
);

it('leaves nothing for Undo to restore', async () => {
  await deleteRecord(app.dependencies, await app.getRecord(CODE));
  await clearUnpinnedHistory(app.dependencies);
  expect(app.dependencies.historyStore.getState().pendingDeletions).toEqual([]);
});

it('leaves no deleted text in the pages that kept rows share', async () => {
  // Rows of mixed sizes cause the page splits that copy text within the file.
  for (let batch = 0; batch < 10; batch += 1) {
    const texts = Array.from({ length: 30 }, (_, index) => {
      const padding = 'word '.repeat(((index * 7) % 30) * 3);
      const prefix = index % 5 === 4 ? 'pinned' : 'secret';
      return `${padding}${prefix}${batch}x${index}@mail.example`;
    });
    await app.captureAndReopen(...texts);
  }
  for (const capture of await app.listCaptures('pinned')) {
    await setRecordPinned(app.dependencies, capture, true);
  }

  await clearUnpinnedHistory(app.dependencies);

  const fileText = readFileText();
  expect(new Set(fileText.match(/pinned\d+x\d+@/g)).size).toBe(60);
  expect(fileText.match(/secret|booking|shop\.example/g)).toBeNull();
});

it('keeps no journal file after a write', () => {
  expect(app.selectRows('PRAGMA journal_mode')).toEqual([['delete']]);
});
