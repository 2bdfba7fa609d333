import fc from 'fast-check';
import type { LifecycleEvent } from '../../src/services/AppLifecycle';
import { clearUnpinnedHistory } from '../../src/usecases/history/clearUnpinnedHistory';
import {
  deleteRecord,
  purgeDeletions,
  undoDeletions,
} from '../../src/usecases/history/deleteRecord';
import { captureWarnings } from '../usecases/captureWarnings';
import { holdNextCall } from '../usecases/holdNextCall';
import {
  BOOKING_TEXT,
  CLEAN_LINK,
  CODE,
  createTexts,
  PHONE,
  TRACKED_LINK,
} from '../usecases/samples';
import { launchApp, waitUntilIdle, type TestApp } from '../usecases/TestApp';

const MONTH_MS = 30 * 24 * 60 * 60 * 1000;

const warnings = captureWarnings();
let app: TestApp;
let device: TestApp['device'];

async function startApp() {
  app = await launchApp();
  device = app.device;
}

beforeEach(startApp);

describe.each(['resolve', 'reject'] as const)(
  'access revoked during a query that then %ss',
  settlement => {
    beforeEach(async () => {
      device.photoLibrary.addScreenshot('note');
      device.clock.advance(MONTH_MS);
      const query = holdNextCall(device.photoLibrary.listScreenshotsSince);
      await app.reopen();
      device.photoLibrary.access = 'denied';
      await query[settlement]([]);
    });

    it('is shown as denied access, not as a failed import', () => {
      expect(app.dependencies.importStore.getState()).toMatchObject({
        photoAccess: 'denied',
        hasFailed: false,
      });
    });

    it('skips nothing once access returns', async () => {
      device.photoLibrary.access = 'full';
      await app.reopen();
      expect(await app.listTexts()).toEqual(['note']);
    });
  },
);

it('skips nothing that became hidden when access was limited during a query', async () => {
  device.photoLibrary.addScreenshot('note');
  device.clock.advance(MONTH_MS);
  const query = holdNextCall(device.photoLibrary.listScreenshotsSince);
  await app.reopen();
  device.photoLibrary.access = 'limited';
  await query.resolve([]);
  device.photoLibrary.access = 'full';
  await app.reopen();
  expect(await app.listTexts()).toEqual(['note']);
});

it('cleans a share while the photo query is still running', async () => {
  holdNextCall(device.photoLibrary.listScreenshotsSince);
  await app.reopen();
  device.shareInbox.addShare(TRACKED_LINK);
  await app.reopen();
  expect(device.clipboard.text).toBe(CLEAN_LINK);
});

describe('a capture that is being read', () => {
  let recognition: ReturnType<typeof holdNextCall>;

  beforeEach(async () => {
    recognition = holdNextCall(device.textRecognizer.recognize);
    await app.captureAndReopen('older', BOOKING_TEXT);
  });

  async function deleteNewestCapture() {
    const [capture] = await app.listCaptures();
    await deleteRecord(app.dependencies, capture);
  }

  it('stays hidden with its items when it is deleted', async () => {
    await deleteNewestCapture();
    await recognition.resolve({ text: BOOKING_TEXT });
    expect(await app.listTexts()).toEqual(['older']);
    expect(await app.listValues()).toEqual([]);
  });

  it('has its result when the deletion is undone', async () => {
    await deleteNewestCapture();
    await recognition.resolve({ text: BOOKING_TEXT });
    await undoDeletions(app.dependencies);
    expect(await app.listValues()).toEqual([CODE, PHONE]);
  });

  it.each(['resolve', 'reject'] as const)(
    'stores nothing when it is purged and the recognizer %ss',
    async settlement => {
      await deleteNewestCapture();
      await purgeDeletions(app.dependencies);
      await recognition[settlement]({ text: BOOKING_TEXT });
      expect(app.selectRows('SELECT text FROM captures')).toEqual([['older']]);
      expect(app.countRows('detected_items')).toBe(0);
      expect(app.dependencies.importStore.getState().hasFailed).toBe(false);
    },
  );

  it('stores nothing when the history is cleared', async () => {
    await clearUnpinnedHistory(app.dependencies);
    await recognition.resolve({ text: BOOKING_TEXT });
    expect([
      app.countRows('captures'),
      app.countRows('detected_items'),
    ]).toEqual([0, 0]);
    expect(warnings).toEqual([]);
  });
});

describe('rapid foreground events with shares during an import', () => {
  const step = fc.constantFrom<LifecycleEvent | 'share' | 'screenshot'>(
    'active',
    'inactive',
    'background',
    'url',
    'share',
    'screenshot',
  );

  /** Lets `scheduler` choose when each call of a device service completes. */
  function scheduleServices(scheduler: fc.Scheduler) {
    const mocks: jest.Mock[] = [
      device.clipboard.readText,
      device.photoLibrary.getAccess,
      device.photoLibrary.listScreenshotsSince,
      device.shareInbox.listPendingShares,
      device.shareInbox.deletePendingShare,
      device.textRecognizer.recognize,
    ];
    for (const mock of mocks) {
      mock.mockImplementation(
        scheduler.scheduleFunction(mock.getMockImplementation()),
      );
    }
  }

  async function completeCalls(scheduler: fc.Scheduler, callCount: number) {
    await waitUntilIdle();
    for (
      let index = 0;
      index < callCount && scheduler.count() > 0;
      index += 1
    ) {
      await scheduler.waitNext(1);
      await waitUntilIdle();
    }
  }

  it('handle each share and read each screenshot exactly once', () =>
    fc.assert(
      fc.asyncProperty(
        fc.scheduler(),
        fc.array(fc.tuple(step, fc.nat(4)), { minLength: 10, maxLength: 30 }),
        async (scheduler, steps) => {
          await startApp();
          scheduleServices(scheduler);
          createTexts(3).forEach(text =>
            device.photoLibrary.addScreenshot(text),
          );
          device.lifecycle.emit('background', 'active');

          const cleanLinks: string[] = [];
          for (const [index, [name, callCount]] of steps.entries()) {
            if (name === 'share') {
              cleanLinks.push(`https://example.org/${index}`);
              device.shareInbox.addShare(
                `https://example.org/${index}?gclid=1`,
              );
            } else if (name === 'screenshot') {
              device.photoLibrary.addScreenshot(`step ${index}`);
            } else {
              device.lifecycle.emit(name);
            }
            await completeCalls(scheduler, callCount);
          }
          device.lifecycle.emit('background', 'active');
          await completeCalls(scheduler, Infinity);

          const texts = device.photoLibrary
            .listVisible()
            .map(({ text }) => text);
          expect(await app.listTexts()).toEqual(texts);
          expect(device.textRecognizer.recognize).toHaveBeenCalledTimes(
            texts.length,
          );
          expect(app.outcomes).toMatchObject(
            cleanLinks.map(cleaned => ({ type: 'shared', cleaned })),
          );
          expect(device.clipboard.text).toBe(cleanLinks.at(-1) ?? '');
          expect(await app.listValues()).toEqual(cleanLinks.reverse());
          expect(warnings).toEqual([]);
        },
      ),
      { seed: 4, numRuns: 25 },
    ));
});
