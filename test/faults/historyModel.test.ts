import fc from 'fast-check';
import { clearUnpinnedHistory } from '../../src/usecases/history/clearUnpinnedHistory';
import {
  deleteRecord,
  purgeDeletions,
  undoDeletions,
} from '../../src/usecases/history/deleteRecord';
import { setRecordPinned } from '../../src/usecases/history/setRecordPinned';
import { launchApp, waitUntilIdle, type TestApp } from '../usecases/TestApp';
import { HistoryModel } from './HistoryModel';

const MONTH_MS = 30 * 24 * 60 * 60 * 1000;
const TABLE_NAMES = ['cleaned_links', 'captures', 'detected_items'];

type Action = (model: HistoryModel, app: TestApp, argument: number) => unknown;

function takeScreenshots(model: HistoryModel, app: TestApp, count: number) {
  const { photoLibrary } = app.device;
  for (let index = 0; index < count; index += 1) {
    const number = photoLibrary.screenshots.length;
    const text = `sales${number}@hotel.example\ndesk${number}@hotel.example`;
    model.addScreenshot(text, photoLibrary.addScreenshot(text).createdAtMs);
  }
}

/** Applies `action` to a visible row near the top of a tab, so that commands often hit related rows. */
function createRowAction(
  action: (model: HistoryModel, app: TestApp, text: string) => unknown,
): Action {
  return (model, app, argument) => {
    const texts =
      argument % 3 === 0 ? model.listCaptureTexts() : model.listLiftedValues();
    const text = texts[argument % Math.min(texts.length, 5)];
    return text && action(model, app, text);
  };
}

const ACTIONS: Record<string, Action> = {
  takeScreenshots: (model, app, argument) =>
    takeScreenshots(model, app, argument === 0 ? 33 : 1 + (argument % 2)),

  waitOneMonth: (_, app) => app.device.clock.advance(MONTH_MS),

  async reopen(model, app) {
    model.importBatch();
    await app.reopen();
  },

  async restart(model, app) {
    model.purgeDeletions();
    model.importBatch();
    await app.launch();
  },

  async copyLink(model, app, argument) {
    const link = `https://example.org/${argument % 3}`;
    await app.copyAndReopen(`${link}?gclid=1`);
    model.addLink(link, app.device.clock.timeMs);
    model.importBatch();
  },

  togglePin: createRowAction(async (model, app, text) => {
    const record = await app.getRecord(text);
    model.togglePin(text, app.device.clock.timeMs);
    await setRecordPinned(app.dependencies, record, record.pinnedAt === null);
  }),

  deleteRow: createRowAction(async (model, app, text) => {
    model.deleteRecord(text);
    await deleteRecord(app.dependencies, await app.getRecord(text));
  }),

  async undo(model, app) {
    model.undoDeletions();
    await undoDeletions(app.dependencies);
  },

  async expireUndo(model, app) {
    model.purgeDeletions();
    await purgeDeletions(app.dependencies);
  },

  async clearHistory(model, app) {
    model.clearUnpinned();
    await clearUnpinnedHistory(app.dependencies);
  },
};

/** Row actions appear three times, as the other rules depend on pins and deletions. */
const ACTION_NAMES = [
  ...Object.keys(ACTIONS),
  'togglePin',
  'togglePin',
  'deleteRow',
  'deleteRow',
];

function createCommand(
  name: string,
  argument: number,
): fc.AsyncCommand<HistoryModel, TestApp> {
  return {
    check: () => true,
    toString: () => `${name}(${argument})`,
    async run(model, app) {
      app.device.clock.advance(1000);
      await ACTIONS[name](model, app, argument);
      await waitUntilIdle();

      expect(await app.listValues()).toEqual(model.listLiftedValues());
      expect(await app.listTexts()).toEqual(model.listCaptureTexts());
      const rowCount = TABLE_NAMES.reduce(
        (sum, tableName) => sum + app.countRows(tableName),
        0,
      );
      expect(rowCount).toBe(model.listRecords().length);
    },
  };
}

it('agrees with the reference model on random command sequences', () =>
  fc.assert(
    fc.asyncProperty(
      fc.commands(
        ACTION_NAMES.map(name =>
          fc.nat(14).map(argument => createCommand(name, argument)),
        ),
        { maxCommands: 60, size: 'max' },
      ),
      async commands => {
        const setUp = async () => ({
          model: new HistoryModel(),
          real: await launchApp(),
        });
        await fc.asyncModelRun(setUp, commands);
      },
    ),
    { seed: 5, numRuns: 40 },
  ));
