import initSqlJs from 'sql.js';
import { createSqlJsConnection } from '../../dev/sqlite/createSqlJsConnection';
import type { PlatformServices } from '../../src/services/PlatformServices';
import { FakeAppearance } from './FakeAppearance';
import { FakeClipboard } from './FakeClipboard';
import { FakeClock } from './FakeClock';
import { FakeLifecycle } from './FakeLifecycle';
import { FakePhotoLibrary } from './FakePhotoLibrary';
import { FakeShareInbox } from './FakeShareInbox';
import { FakeTextRecognizer } from './FakeTextRecognizer';

/**
 * A phone for tests: real SQLite and a controllable fake of every other
 * service. Its state outlives the app, so a second launch is a restart.
 */
export async function createFakeDevice(databaseFile?: Uint8Array) {
  const { Database } = await initSqlJs();
  const sqlite = new Database(databaseFile);
  const clock = new FakeClock();
  const photoLibrary = new FakePhotoLibrary(clock);

  const services = {
    openDatabase: jest.fn(async () => createSqlJsConnection(sqlite)),
    getRegionCode: () => 'US',
    appearance: new FakeAppearance(),
    clipboard: new FakeClipboard(),
    clock,
    confirmationDialog: { confirm: jest.fn().mockResolvedValue(true) },
    externalActions: {
      canCall: jest.fn().mockResolvedValue(true),
      openUrl: jest.fn().mockResolvedValue(undefined),
      shareText: jest.fn().mockResolvedValue(undefined),
      openSystemSettings: jest.fn().mockResolvedValue(undefined),
    },
    haptics: { playSuccess: jest.fn(), playSelection: jest.fn() },
    lifecycle: new FakeLifecycle(),
    photoLibrary,
    shareInbox: new FakeShareInbox(clock),
    textRecognizer: new FakeTextRecognizer(photoLibrary),
  } satisfies PlatformServices;

  return { ...services, sqlite };
}

export type FakeDevice = Awaited<ReturnType<typeof createFakeDevice>>;
