import { listPendingCaptures } from '../../repositories/recognitionRepository';
import { logError } from '../../utils/logError';
import type { Dependencies } from '../createDependencies';
import { recognizeCapture } from './recognizeCapture';
import { canReadPhotos, refreshPhotoAccess } from './refreshPhotoAccess';

async function drainPendingCaptures(dependencies: Dependencies): Promise<void> {
  const { database, importStore, lifecycle } = dependencies;
  // The list is read again for each capture, so a new screenshot goes first.
  for (let completedCount = 0; ; completedCount += 1) {
    const pendingCaptures = await listPendingCaptures(database);
    const [capture] = pendingCaptures;
    if (
      !capture ||
      !canReadPhotos(await refreshPhotoAccess(dependencies)) ||
      lifecycle.getState() === 'background'
    ) {
      return;
    }
    importStore.setState({
      progress: {
        position: completedCount + 1,
        totalCount: completedCount + pendingCaptures.length,
      },
    });
    await recognizeCapture(dependencies, capture);
  }
}

/** Reads pending captures one at a time while the app is in the foreground. Never rejects. */
export function recognizePendingCaptures(
  dependencies: Dependencies,
): Promise<void> {
  const { importStore, recognitionQueue } = dependencies;
  return recognitionQueue(async () => {
    try {
      await drainPendingCaptures(dependencies);
    } catch (error) {
      logError('recognizePendingCaptures', error);
      importStore.setState({ hasFailed: true });
    }
    importStore.setState({ progress: null });
  });
}
