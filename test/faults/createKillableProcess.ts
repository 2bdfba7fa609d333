import type { PlatformServices } from '../../src/services/PlatformServices';
import type { FakeDevice } from '../fakes/createFakeDevice';
import { observeConnection } from '../usecases/observeConnection';

const READ_STATEMENT = /^\s*(SELECT|PRAGMA user_version$)/;

/**
 * The services of a process that is killed just before write number
 * `killIndex`: a statement, a commit, a clipboard write or a share deletion.
 * That write and every later one throws, so no error handler can repair
 * anything, and an open transaction rolls back as it would from its journal.
 */
export function createKillableProcess(device: FakeDevice, killIndex: number) {
  let writeCount = 0;

  function countWrite() {
    writeCount += 1;
    if (writeCount > killIndex) {
      throw new Error(`The process was killed at write ${killIndex}.`);
    }
  }

  const services: PlatformServices = {
    ...device,
    openDatabase: async () =>
      observeConnection(await device.openDatabase(), sql => {
        if (!READ_STATEMENT.test(sql)) {
          countWrite();
        }
      }),
    clipboard: {
      ...device.clipboard,
      writeText(text) {
        countWrite();
        device.clipboard.writeText(text);
      },
    },
    shareInbox: {
      ...device.shareInbox,
      async deletePendingShare(id) {
        countWrite();
        await device.shareInbox.deletePendingShare(id);
      },
    },
  };

  return { services, isKilled: () => writeCount > killIndex };
}
