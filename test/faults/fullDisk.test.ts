import fc from 'fast-check';
import { clearUnpinnedHistory } from '../../src/usecases/history/clearUnpinnedHistory';
import { deleteRecord } from '../../src/usecases/history/deleteRecord';
import { captureWarnings } from '../usecases/captureWarnings';
import {
  BOOKING_TEXT,
  CLEAN_LINK,
  CODE,
  createTexts,
  PHONE,
  TRACKED_LINK,
} from '../usecases/samples';
import { installApp, launchApp, type TestApp } from '../usecases/TestApp';

// These need more pages than the file has.
const LONG_CLEAN_LINK = 'https://example.org/?q='.padEnd(8000, 'a');
const LONG_TRACKED_LINK = `${LONG_CLEAN_LINK}&gclid=1`;
const LONG_TEXT = `${'A long article.\n'.repeat(600)}${BOOKING_TEXT}`;

const warnings = captureWarnings();
let app: TestApp;

beforeEach(async () => {
  app = await launchApp();
});

function fillDisk(freePageCount = 0) {
  const [[pageCount]] = app.selectRows('PRAGMA page_count');
  app.device.sqlite.run(
    `PRAGMA max_page_count = ${Number(pageCount) + freePageCount}`,
  );
}

function freeDisk() {
  app.device.sqlite.run('PRAGMA max_page_count = 1000000');
}

describe('a copied link', () => {
  beforeEach(async () => {
    fillDisk();
    await app.copyAndReopen(LONG_TRACKED_LINK);
  });

  it('stays on the clipboard, and the failure is reported', () => {
    expect(app.device.clipboard.writeText).not.toHaveBeenCalled();
    expect(app.outcomes).toEqual([{ type: 'saveFailed' }]);
  });

  it('is not logged', () => {
    expect(warnings).toEqual(['cleanIncomingLinks failed with Error']);
  });

  it('is cleaned once there is space', async () => {
    freeDisk();
    await app.reopen();
    expect(app.device.clipboard.text).toBe(LONG_CLEAN_LINK);
  });
});

it('keeps a share in the inbox until there is space', async () => {
  fillDisk();
  app.device.shareInbox.addShare(LONG_TRACKED_LINK);
  await app.reopen();
  expect(app.outcomes).toEqual([{ type: 'saveFailed' }]);
  freeDisk();
  await app.reopen();
  expect(await app.listValues()).toEqual([LONG_CLEAN_LINK]);
});

it('rolls back a whole import and its cursor', async () => {
  await app.captureAndReopen(...createTexts(30));
  const appState = app.selectRows('SELECT * FROM app_state');
  fillDisk();
  await app.captureAndReopen(...createTexts(30));
  expect(app.dependencies.importStore.getState().hasFailed).toBe(true);
  expect(app.countRows('imported_assets')).toBe(30);
  expect(app.selectRows('SELECT * FROM app_state')).toEqual(appState);
});

describe('a recognition result that does not fit', () => {
  beforeEach(async () => {
    fillDisk();
    await app.captureAndReopen(LONG_TEXT);
  });

  it('is reported, and stores no item', () => {
    expect(app.dependencies.importStore.getState()).toMatchObject({
      hasFailed: true,
      progress: null,
    });
    expect(app.countRows('detected_items')).toBe(0);
  });

  it('uses up no attempts', async () => {
    for (let openCount = 0; openCount < 3; openCount += 1) {
      await app.reopen();
    }
    freeDisk();
    await app.reopen();
    expect(await app.listValues()).toEqual([CODE, PHONE]);
  });
});

it('still launches and lists the history', async () => {
  await app.captureAndReopen(LONG_TEXT);
  await deleteRecord(app.dependencies, await app.getRecord(CODE));
  fillDisk();
  await app.launch();
  expect(await app.listValues()).toEqual([PHONE]);
});

it('still launches when the purge cannot write its journal', async () => {
  await app.captureAndReopen(BOOKING_TEXT);
  await deleteRecord(app.dependencies, await app.getRecord(CODE));
  app.device.sqlite.run('PRAGMA query_only = ON');
  await app.launch();
  expect(await app.listValues()).toEqual([PHONE]);
});

it('can clear the history', async () => {
  await app.captureAndReopen(LONG_TEXT);
  fillDisk();
  await clearUnpinnedHistory(app.dependencies);
  expect(app.countRows('captures')).toBe(0);
});

it('fails a first launch, and completes it on retry', async () => {
  app = await installApp();
  app.device.clipboard.text = TRACKED_LINK;
  fillDisk(5);
  await expect(app.launch()).rejects.toThrow('disk is full');
  freeDisk();
  await app.launch();
  expect(await app.listValues()).toEqual([CLEAN_LINK]);
});

it('loses and duplicates nothing wherever the space runs out', () =>
  fc.assert(
    fc.asyncProperty(fc.nat(45), async freePageCount => {
      app = await launchApp();
      const texts = createTexts(3, `${LONG_TEXT}\nPage`);
      fillDisk(freePageCount);
      app.device.shareInbox.addShare(LONG_TRACKED_LINK);
      await app.captureAndReopen(...texts);
      freeDisk();
      await app.launch();

      expect(await app.listTexts()).toEqual(texts.reverse());
      expect(app.countRows('detected_items')).toBe(6);
      expect(app.countRows('cleaned_links')).toBe(1);
      expect(app.selectRows('PRAGMA integrity_check')).toEqual([['ok']]);
    }),
    { seed: 3, numRuns: 12 },
  ));
