import { Platform } from 'react-native';
import WinnowDevice from '../../specs/NativeWinnowDevice';
import type { SqlConnection } from '../../types/sql';
import type { PlatformServices } from '../PlatformServices';
import { appearance } from './appearance';
import { createClipboardService } from './clipboard/createClipboardService';
import { confirmationDialog } from './confirmationDialog';
import { externalActions } from './externalActions';
import { getRegionCode } from './getRegionCode';
import { haptics } from './haptics';
import { lifecycle } from './lifecycle';
import { androidPhotoLibrary } from './photos/androidPhotoLibrary';
import { iosPhotoLibrary } from './photos/iosPhotoLibrary';
import { shareInbox } from './shareInbox';
import { textRecognizer } from './textRecognizer';

const DATABASE_DIRECTORY_NAME = 'database';

export function createDeviceServices(
  openDatabaseIn: (directoryName: string) => Promise<SqlConnection>,
): PlatformServices {
  return {
    async openDatabase() {
      // Opening creates the directory that the exclusion is set on.
      const connection = await openDatabaseIn(DATABASE_DIRECTORY_NAME);
      await WinnowDevice.excludeDatabaseFromBackup(DATABASE_DIRECTORY_NAME);
      return connection;
    },
    getRegionCode,
    appearance,
    clipboard: createClipboardService(),
    clock: { getTimeMs: () => Date.now() },
    confirmationDialog,
    externalActions,
    haptics,
    lifecycle,
    photoLibrary: Platform.OS === 'ios' ? iosPhotoLibrary : androidPhotoLibrary,
    shareInbox,
    textRecognizer,
  };
}
