import { setImmediate } from 'node:timers/promises';
import { listLiftedEntries } from '../../src/repositories/liftedRepository';
import { listCaptures } from '../../src/repositories/screenshotRepository';
import type { PlatformServices } from '../../src/services/PlatformServices';
import type { ItemKind } from '../../src/types/detection';
import {
  createDependencies,
  type Dependencies,
} from '../../src/usecases/createDependencies';
import { setRecordPinned } from '../../src/usecases/history/setRecordPinned';
import type { LinkOutcome } from '../../src/usecases/links/LinkOutcome';
import { getCopyText } from '../../src/usecases/quickActions';
import { startForegroundHandler } from '../../src/usecases/startForegroundHandler';
import { splitSearchTerms } from '../../src/utils/searchText';
import { createFakeDevice, type FakeDevice } from '../fakes/createFakeDevice';

const ROW_LIMIT = 10_000;

/** The fakes and sql.js settle in microtasks, so one event loop turn ends all unblocked work. */
export function waitUntilIdle(): Promise<void> {
  return setImmediate();
}

/** The app without its screens: the real use cases and SQL on a fake device. */
export class TestApp {
  dependencies!: Dependencies;
  outcomes: LinkOutcome[] = [];
  private stopHandler?: () => void;

  constructor(readonly device: FakeDevice) {}

  /** Starts a new process. Only the state of `device` survives from the previous one. */
  async launch(services: PlatformServices = this.device) {
    this.stopHandler?.();
    await this.dependencies?.database.close();
    this.dependencies = await createDependencies(services);
    this.stopHandler = startForegroundHandler(this.dependencies, outcome =>
      this.outcomes.push(outcome),
    );
    await waitUntilIdle();
  }

  async reopen() {
    this.device.lifecycle.emit('inactive', 'background', 'active');
    await waitUntilIdle();
  }

  /** Copies `text` in another app one second from now, and returns to this one. */
  async copyAndReopen(text: string) {
    this.device.clock.advance(1000);
    this.device.clipboard.text = text;
    await this.reopen();
  }

  /** Takes one screenshot per text, oldest first, and returns to the app. */
  async captureAndReopen(...texts: string[]) {
    texts.forEach(text => this.device.photoLibrary.addScreenshot(text));
    await this.reopen();
  }

  listEntries(query = '', kind: ItemKind | null = null, limit = ROW_LIMIT) {
    const filter = { kind, searchTerms: splitSearchTerms(query) };
    return listLiftedEntries(this.dependencies.database, filter, limit);
  }

  listCaptures(query = '', limit = ROW_LIMIT) {
    const { database } = this.dependencies;
    return listCaptures(database, splitSearchTerms(query), limit);
  }

  async listValues(...filter: Parameters<TestApp['listEntries']>) {
    return (await this.listEntries(...filter)).map(getCopyText);
  }

  async listTexts(...filter: Parameters<TestApp['listCaptures']>) {
    return (await this.listCaptures(...filter)).map(capture => capture.text);
  }

  /** The Lifted entry that copies `text`, or else the capture whose text it is. */
  async getRecord(text: string) {
    const record =
      (await this.listEntries()).find(entry => getCopyText(entry) === text) ??
      (await this.listCaptures()).find(capture => capture.text === text);
    if (!record) {
      throw new Error(`No visible record has the text "${text}".`);
    }
    return record;
  }

  /** Pins the record of `text` one second from now. */
  async pin(text: string) {
    this.device.clock.advance(1000);
    await setRecordPinned(this.dependencies, await this.getRecord(text), true);
  }

  /** Reads the database directly, so marked rows are included. */
  selectRows(sql: string) {
    return this.device.sqlite.exec(sql)[0]?.values ?? [];
  }

  countRows(tableName: string) {
    return this.selectRows(`SELECT count(*) FROM ${tableName}`)[0][0];
  }

  /** `[status, fail_count]` of each capture, newest first. */
  listAttempts() {
    return this.selectRows(
      'SELECT status, fail_count FROM captures ORDER BY created_at DESC',
    );
  }
}

/** An app that has not been launched yet. */
export async function installApp(databaseFile?: Uint8Array) {
  return new TestApp(await createFakeDevice(databaseFile));
}

/** An app that has completed its first run, with an empty clipboard and photo library. */
export async function launchApp() {
  const app = await installApp();
  await app.launch();
  return app;
}
