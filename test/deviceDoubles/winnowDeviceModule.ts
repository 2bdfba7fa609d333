import type { Spec } from '../../src/specs/NativeWinnowDevice';
import { readPasteboardValue } from './clipboardModule';
import { device, isIos, readPhotoLines } from './deviceState';

async function rejectAsUnsupported(): Promise<never> {
  throw new Error('The method is available on iOS only.');
}

const sharedMethods = {
  listPendingShares: async () => [...device.pendingShares],
  async deletePendingShare(shareId: string) {
    device.pendingShares = device.pendingShares.filter(
      share => share.id !== shareId,
    );
  },
  getRegionCode: () => device.regionCode,
};

/** Follows WinnowDevice.mm. */
const iosModule: Spec = {
  ...sharedMethods,
  recognizeText: async uri => readPhotoLines(uri),
  readClipboardUrl: async () => readPasteboardValue(device.clip?.url),
  async excludeDatabaseFromBackup(directoryName) {
    if (!device.databaseDirectoryNames.includes(directoryName)) {
      throw new Error(`The directory ${directoryName} does not exist.`);
    }
    device.backupExcludedDirectoryNames.push(directoryName);
  },
};

/** Follows WinnowDeviceModule.kt. */
const androidModule: Spec = {
  ...sharedMethods,
  recognizeText: rejectAsUnsupported,
  readClipboardUrl: rejectAsUnsupported,
  async excludeDatabaseFromBackup() {},
};

export const winnowDeviceModule = isIos ? iosModule : androidModule;
