import { captureWarnings } from '../../../test/usecases/captureWarnings';
import { createTexts } from '../../../test/usecases/samples';
import {
  installApp,
  launchApp,
  waitUntilIdle,
  type TestApp,
} from '../../../test/usecases/TestApp';
import { readImportCursor } from '../../repositories/importRepository';
import { clearUnpinnedHistory } from '../history/clearUnpinnedHistory';
import { deleteRecord, purgeDeletions } from '../history/deleteRecord';
import { updateSetting } from '../updateSetting';
import { syncScreenshots } from './syncScreenshots';

const DAY_MS = 24 * 60 * 60 * 1000;

captureWarnings();
let app: TestApp;
let clock: TestApp['device']['clock'];
let photoLibrary: TestApp['device']['photoLibrary'];

beforeEach(async () => {
  app = await installApp();
  ({ clock, photoLibrary } = app.device);
});

const getImportState = () => app.dependencies.importStore.getState();
const readCursor = () => readImportCursor(app.dependencies.database);

/** Returns the texts newest first, as the list shows them. */
function addScreenshots(count: number, prefix = 'note', overrides = {}) {
  const texts = createTexts(count, prefix);
  texts.forEach(text => photoLibrary.addScreenshot(text, overrides));
  return texts.reverse();
}

async function importOnRequest() {
  await syncScreenshots(app.dependencies, 'user');
  await waitUntilIdle();
}

describe('the first run', () => {
  it('imports the newest 30 and leaves no backlog', async () => {
    const texts = addScreenshots(45);
    await app.launch();
    expect(await app.listTexts()).toEqual(texts.slice(0, 30));
    expect(getImportState().hasBacklog).toBe(false);
  });

  it('excludes older screenshots from later runs', async () => {
    addScreenshots(45);
    await app.launch();
    await app.reopen();
    await importOnRequest();
    expect(app.countRows('captures')).toBe(30);
  });

  it('imports a short batch whatever its age', async () => {
    const texts = addScreenshots(3);
    clock.advance(400 * DAY_MS);
    await app.launch();
    expect(await app.listTexts()).toEqual(texts);
  });

  it('excludes the older screenshots that a capped search did not reach', async () => {
    addScreenshots(40, 'old');
    clock.advance(400 * DAY_MS);
    const recent = photoLibrary.addScreenshot('recent');
    photoLibrary.listNewestScreenshots.mockResolvedValueOnce([recent]);
    await app.launch();
    await importOnRequest();
    expect(await app.listTexts()).toEqual(['recent']);
  });
});

describe('after a completed run', () => {
  beforeEach(() => app.launch());

  it('stores the asset id and the time of the screenshot', async () => {
    const { id, createdAtMs } = photoLibrary.addScreenshot('note');
    clock.advance(DAY_MS);
    await app.reopen();
    expect(await app.listCaptures()).toMatchObject([
      { assetId: id, createdAt: new Date(createdAtMs).toISOString() },
    ]);
  });

  it('imports the newest 30 of 45 and reports a backlog', async () => {
    const texts = addScreenshots(45);
    await app.reopen();
    expect(await app.listTexts()).toEqual(texts.slice(0, 30));
    expect(getImportState().hasBacklog).toBe(true);
  });

  it.each(['reopen', 'launch'] as const)(
    'imports the other 15 on a %s',
    async action => {
      const texts = addScreenshots(45);
      await app.reopen();
      await app[action]();
      expect(await app.listTexts()).toEqual(texts);
      expect(getImportState().hasBacklog).toBe(false);
    },
  );

  it('reports no backlog for exactly 30', async () => {
    addScreenshots(30);
    await app.reopen();
    expect(getImportState().hasBacklog).toBe(false);
  });

  it('keeps a backlog that is older than the rescan overlap', async () => {
    const oldTexts = addScreenshots(40, 'old');
    clock.advance(60 * DAY_MS);
    const newTexts = addScreenshots(30, 'new');
    for (let runCount = 0; runCount < 3; runCount += 1) {
      await app.reopen();
      clock.advance(60 * DAY_MS);
    }
    expect(await app.listTexts()).toEqual([...newTexts, ...oldTexts]);
  });

  it('imports each of 45 screenshots with one timestamp once', async () => {
    const texts = addScreenshots(45, 'note', { createdAtMs: clock.timeMs });
    await app.reopen();
    await app.reopen();
    expect((await app.listTexts()).sort()).toEqual(texts.sort());
  });

  it('imports screenshots taken during a backlog first, and skips none', async () => {
    const oldTexts = addScreenshots(45, 'old');
    await app.reopen();
    const newTexts = addScreenshots(20, 'new');
    await app.reopen();
    expect(await app.listTexts()).toEqual([
      ...newTexts,
      ...oldTexts.slice(0, 40),
    ]);
    await app.reopen();
    expect(await app.listTexts()).toEqual([...newTexts, ...oldTexts]);
  });

  it('keeps the text of a photo that was deleted from the library', async () => {
    await app.captureAndReopen('note');
    photoLibrary.screenshots = [];
    await app.reopen();
    expect(await app.listTexts()).toEqual(['note']);
  });

  describe('a screenshot that arrives late', () => {
    async function addLateScreenshot(delayDays: number) {
      clock.advance(30 * DAY_MS);
      await app.reopen();
      photoLibrary.addScreenshot('late', {
        createdAtMs: clock.timeMs - delayDays * DAY_MS,
      });
      await app.reopen();
    }

    it('is imported within 7 days of the cursor', async () => {
      await addLateScreenshot(7);
      expect(await app.listTexts()).toEqual(['late']);
    });

    it('is imported on request after that', async () => {
      await addLateScreenshot(8);
      expect(await app.listTexts()).toEqual([]);
      await importOnRequest();
      expect(await app.listTexts()).toEqual(['late']);
    });
  });

  describe('a changed clock', () => {
    it.each([0.05, 30, 4000])(
      'skips nothing when set back by %d days',
      async dayCount => {
        await app.captureAndReopen('before');
        clock.advance(-dayCount * DAY_MS);
        await app.captureAndReopen('during');
        await app.captureAndReopen('still during');
        clock.advance(dayCount * DAY_MS);
        await app.captureAndReopen('after');
        expect(await app.listTexts()).toEqual([
          'after',
          'before',
          'still during',
          'during',
        ]);
      },
    );

    it('skips nothing when set forward and corrected', async () => {
      clock.advance(365 * DAY_MS);
      await app.captureAndReopen('future');
      clock.advance(-365 * DAY_MS);
      photoLibrary.addScreenshot('present');
      clock.advance(20 * DAY_MS);
      await app.reopen();
      expect(await app.listTexts()).toEqual(['future', 'present']);
    });

    it('does not move the cursor to a screenshot from the future', async () => {
      addScreenshots(31, 'future', { createdAtMs: clock.timeMs + DAY_MS });
      await app.reopen();
      expect((await readCursor()).scannedAtMs).toBe(clock.timeMs);
    });
  });

  describe('a removed capture is not imported again', () => {
    beforeEach(() => app.captureAndReopen('note'));

    it('after a delete', async () => {
      await deleteRecord(app.dependencies, await app.getRecord('note'));
      await purgeDeletions(app.dependencies);
      await importOnRequest();
      expect(app.countRows('captures')).toBe(0);
    });

    it('after the history is cleared', async () => {
      await clearUnpinnedHistory(app.dependencies);
      await app.launch();
      expect(app.countRows('captures')).toBe(0);
    });
  });

  describe('a failed query', () => {
    beforeEach(() => {
      photoLibrary.addScreenshot('note');
      clock.advance(30 * DAY_MS);
      photoLibrary.listScreenshotsSince.mockRejectedValueOnce(new Error());
    });

    it('is reported and leaves the cursor', async () => {
      const cursor = await readCursor();
      await app.reopen();
      expect(getImportState().hasFailed).toBe(true);
      expect(await readCursor()).toEqual(cursor);
    });

    it('is repeated on the next open', async () => {
      await app.reopen();
      await app.reopen();
      expect(getImportState().hasFailed).toBe(false);
      expect(await app.listTexts()).toEqual(['note']);
    });
  });

  describe('with auto-import off', () => {
    beforeEach(async () => {
      await updateSetting(app.dependencies, 'autoImport', false);
      await app.captureAndReopen('note');
    });

    it('does not query the library on open', () => {
      expect(photoLibrary.listScreenshotsSince).not.toHaveBeenCalled();
    });

    it('imports on request', async () => {
      await importOnRequest();
      expect(await app.listTexts()).toEqual(['note']);
    });
  });
});

describe('limited access', () => {
  it('imports only selected screenshots, without writing a cursor', async () => {
    photoLibrary.access = 'limited';
    photoLibrary.addScreenshot('selected', { isSelected: true });
    photoLibrary.addScreenshot('hidden');
    await app.launch();
    expect(await app.listTexts()).toEqual(['selected']);
    expect(await readCursor()).toBeNull();
  });

  it('imports a selection of any age, whatever the cursor', async () => {
    await app.launch();
    photoLibrary.access = 'limited';
    photoLibrary.addScreenshot('old', { isSelected: true, createdAtMs: 1000 });
    await app.reopen();
    expect(await app.listTexts()).toEqual(['old']);
  });

  it('imports a large selection in batches', async () => {
    photoLibrary.access = 'limited';
    const texts = addScreenshots(45, 'note', { isSelected: true });
    await app.launch();
    expect(getImportState().hasBacklog).toBe(true);
    await app.reopen();
    expect(await app.listTexts()).toEqual(texts);
  });

  it('imports what it hid once access is full again', async () => {
    await app.launch();
    photoLibrary.access = 'limited';
    photoLibrary.addScreenshot('hidden');
    clock.advance(30 * DAY_MS);
    photoLibrary.addScreenshot('selected', { isSelected: true });
    await app.reopen();
    photoLibrary.access = 'full';
    await app.reopen();
    expect(await app.listTexts()).toEqual(['selected', 'hidden']);
  });
});

it.each(['notAsked', 'denied', 'notGranted'] as const)(
  'does not query the library when access is %s',
  async access => {
    photoLibrary.access = access;
    await app.launch();
    await importOnRequest();
    expect(photoLibrary.listNewestScreenshots).not.toHaveBeenCalled();
    expect(photoLibrary.listScreenshotsSince).not.toHaveBeenCalled();
  },
);

it('does not reload the lists when an open finds nothing new', async () => {
  const idleApp = await launchApp();
  const { historyStore } = idleApp.dependencies;
  const { revision } = historyStore.getState();

  await idleApp.reopen();

  expect(historyStore.getState().revision).toBe(revision);
});
