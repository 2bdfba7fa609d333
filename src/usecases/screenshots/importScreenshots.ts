import {
  insertPendingCapture,
  writeImportCursor,
} from '../../repositories/importRepository';
import { requeueFailedCaptures } from '../../repositories/recognitionRepository';
import { toTimestamp } from '../../utils/toTimestamp';
import { announceArrival } from '../announceArrival';
import type { Dependencies } from '../createDependencies';
import { publishHistoryChange } from '../writeHistory';
import { canReadPhotos, refreshPhotoAccess } from './refreshPhotoAccess';
import {
  IMPORT_BATCH_SIZE,
  scanAllScreenshots,
  scanSelectedScreenshots,
} from './scanScreenshots';

/** `user` imports even with auto-import off, and scans back to the first import. */
export type ImportTrigger = 'foreground' | 'user';

/** Stores the next batch of screenshots as pending captures. A failure leaves the cursor unchanged. */
export async function importScreenshots(
  dependencies: Dependencies,
  trigger: ImportTrigger,
): Promise<void> {
  const { clock, database, importStore, settingsStore } = dependencies;
  const access = await refreshPhotoAccess(dependencies);
  if (!canReadPhotos(access)) {
    importStore.setState({ hasBacklog: false });
    return;
  }
  if (trigger === 'foreground') {
    if ((await requeueFailedCaptures(database)) > 0) {
      publishHistoryChange(dependencies);
    }
    if (!settingsStore.getState().autoImport) {
      return;
    }
  }

  const scan =
    access === 'full'
      ? scanAllScreenshots(dependencies, trigger === 'user')
      : scanSelectedScreenshots(dependencies);

  // Once access is revoked, iOS rejects and Android lists nothing, so neither
  // outcome counts until the access is confirmed.
  await Promise.allSettled([scan]);
  if ((await refreshPhotoAccess(dependencies)) !== access) {
    importStore.setState({ hasBacklog: false });
    return;
  }

  const { newAssets, nextCursor } = await scan;
  const importedAt = toTimestamp(clock.getTimeMs());
  await database.runTransaction(async transaction => {
    for (const asset of newAssets.slice(0, IMPORT_BATCH_SIZE)) {
      await insertPendingCapture(transaction, asset, importedAt);
    }
    if (nextCursor) {
      await writeImportCursor(transaction, nextCursor);
    }
  });
  importStore.setState({ hasBacklog: newAssets.length > IMPORT_BATCH_SIZE });
  if (newAssets.length > 0) {
    publishHistoryChange(dependencies);
    if (trigger === 'foreground') {
      announceArrival(dependencies);
    }
  }
}
