import { prepareDatabase } from '../../src/database/prepareDatabase';
import { SCHEMA_REVISIONS } from '../../src/database/schemaRevisions';
import type { PlatformServices } from '../../src/services/PlatformServices';
import { clearUnpinnedHistory } from '../../src/usecases/history/clearUnpinnedHistory';
import {
  deleteRecord,
  purgeDeletions,
  undoDeletions,
} from '../../src/usecases/history/deleteRecord';
import { captureWarnings } from '../usecases/captureWarnings';
import {
  BOOKING_TEXT,
  CLEAN_LINK,
  CODE,
  createTexts,
  OTHER_CLEAN_LINK,
  OTHER_TRACKED_LINK,
  PHONE,
  TRACKED_LINK,
} from '../usecases/samples';
import {
  installApp,
  launchApp,
  waitUntilIdle,
  type TestApp,
} from '../usecases/TestApp';
import { createKillableProcess } from './createKillableProcess';

captureWarnings();

interface Scenario {
  createApp?(): Promise<TestApp>;
  arrange?(app: TestApp): unknown;
  /** Runs in the process that is killed. The default is a launch. */
  act?(app: TestApp, services: PlatformServices): Promise<unknown>;
  /** Runs after the kill and before the next launch. */
  verify(app: TestApp): Promise<void>;
}

/** Repeats a scenario with the kill at each write in turn, and once without a kill. */
async function killAtEveryWrite({
  createApp = launchApp,
  arrange,
  act = (app, services) => app.launch(services),
  verify,
}: Scenario) {
  for (let killIndex = 0, wasKilled = true; wasKilled; killIndex += 1) {
    const app = await createApp();
    await arrange?.(app);
    const { services, isKilled } = createKillableProcess(app.device, killIndex);
    await act(app, services).catch(error =>
      expect(error.message).toContain('killed'),
    );
    await waitUntilIdle();
    wasKilled = isKilled();
    expect(wasKilled || killIndex > 0).toBe(true);

    await verify(app);
    expect(app.selectRows('PRAGMA integrity_check')).toEqual([['ok']]);
    expect(app.selectRows('PRAGMA foreign_key_check')).toEqual([]);
    app.device.sqlite.close();
  }
}

const listOriginals = (app: TestApp) =>
  app.selectRows('SELECT original FROM cleaned_links').flat();

it('a clean never loses the original, and completes on the next launch', () =>
  killAtEveryWrite({
    arrange({ device }) {
      device.clipboard.text = TRACKED_LINK;
    },
    async verify(app) {
      expect([app.device.clipboard.text, ...listOriginals(app)]).toContain(
        TRACKED_LINK,
      );
      await app.launch();
      expect(app.device.clipboard.text).toBe(CLEAN_LINK);
      expect(listOriginals(app)).toEqual([TRACKED_LINK]);
    },
  }));

it('each share is recorded once, and the last is copied', () =>
  killAtEveryWrite({
    arrange({ device }) {
      device.shareInbox.addShare(TRACKED_LINK);
      device.shareInbox.addShare(OTHER_TRACKED_LINK);
    },
    async verify(app) {
      await app.launch();
      expect(await app.listValues()).toEqual([OTHER_CLEAN_LINK, CLEAN_LINK]);
      expect(app.device.clipboard.text).toBe(OTHER_CLEAN_LINK);
      expect(app.device.shareInbox.shares).toEqual([]);
    },
  }));

it('an import skips and repeats no screenshot', () =>
  killAtEveryWrite({
    arrange({ device }) {
      for (const text of createTexts(3)) {
        device.photoLibrary.addScreenshot(text);
        // Longer than the rescan overlap, which would hide a misplaced cursor.
        device.clock.advance(30 * 24 * 60 * 60 * 1000);
      }
    },
    async verify(app) {
      await app.launch();
      expect(await app.listTexts()).toEqual(createTexts(3).reverse());
    },
  }));

it('a recognition stores its text, status and items together, once', () =>
  killAtEveryWrite({
    arrange: ({ device }) => device.photoLibrary.addScreenshot(BOOKING_TEXT),
    async verify(app) {
      expect([
        [],
        [['pending', '', 0]],
        [['done', BOOKING_TEXT, 2]],
      ]).toContainEqual(
        app.selectRows(
          'SELECT status, text, (SELECT count(*) FROM detected_items) FROM captures',
        ),
      );
      await app.launch();
      expect(await app.listValues()).toEqual([CODE, PHONE]);
      expect(app.listAttempts()).toEqual([['done', 0]]);
    },
  }));

describe('a history with a link and a capture', () => {
  async function arrange(app: TestApp) {
    await app.captureAndReopen(BOOKING_TEXT);
    await app.copyAndReopen(TRACKED_LINK);
    await app.pin(PHONE);
  }

  /** Accepts the whole history or exactly `valuesAfter`, with no hidden row left. */
  function createVerifier(valuesAfter: string[]) {
    return async (app: TestApp) => {
      await app.launch();
      const values = await app.listValues();
      expect([[PHONE, CLEAN_LINK, CODE], valuesAfter]).toContainEqual(values);
      expect(
        app.countRows('detected_items') + app.countRows('cleaned_links'),
      ).toBe(values.length);
      expect(app.countRows('captures')).toBe(values.includes(PHONE) ? 1 : 0);
    };
  }

  it.each([
    ['purge', purgeDeletions],
    ['Undo', undoDeletions],
  ])(
    'has the capture whole or not at all after a delete and its %s',
    (_, finish) =>
      killAtEveryWrite({
        arrange,
        async act(app, services) {
          await app.launch(services);
          await deleteRecord(
            app.dependencies,
            await app.getRecord(BOOKING_TEXT),
          );
          await finish(app.dependencies);
        },
        verify: createVerifier([CLEAN_LINK]),
      }),
  );

  it('is cleared entirely or not at all', () =>
    killAtEveryWrite({
      arrange,
      async act(app, services) {
        await app.launch(services);
        await clearUnpinnedHistory(app.dependencies);
      },
      verify: createVerifier([PHONE]),
    }));

  it('keeps its rows through a schema upgrade, which is applied once', () => {
    const revisions = [
      ...SCHEMA_REVISIONS,
      {
        version: SCHEMA_REVISIONS.length + 1,
        statements: [
          "ALTER TABLE captures ADD COLUMN title TEXT NOT NULL DEFAULT ''",
          'UPDATE captures SET title = title || text',
          'CREATE INDEX captures_by_title ON captures (title)',
        ],
      },
    ];
    const upgradeSchema = async (services: PlatformServices) =>
      prepareDatabase(await services.openDatabase(), revisions);

    return killAtEveryWrite({
      arrange,
      act: (_, services) => upgradeSchema(services),
      async verify(app) {
        await upgradeSchema(app.device);
        expect(app.selectRows('SELECT title FROM captures')).toEqual([
          [BOOKING_TEXT],
        ]);
        expect(await app.listValues()).toEqual([PHONE, CLEAN_LINK, CODE]);
      },
    });
  });
});

it('the first launch leaves a database that the second can complete', () =>
  killAtEveryWrite({
    createApp: installApp,
    arrange: ({ device }) => device.photoLibrary.addScreenshot(BOOKING_TEXT),
    async verify(app) {
      await app.launch();
      expect(app.countRows('app_state')).toBe(1);
      expect(await app.listValues()).toEqual([CODE, PHONE]);
    },
  }));
