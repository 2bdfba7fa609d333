import pTimeout from 'p-timeout';
import { detectItems } from '../../detection/detectItems';
import {
  markCaptureFailed,
  MAX_AUTOMATIC_ATTEMPTS,
  saveRecognition,
  writeFailCount,
  type PendingCapture,
} from '../../repositories/recognitionRepository';
import type { Detection } from '../../types/detection';
import { logError } from '../../utils/logError';
import type { Dependencies } from '../createDependencies';
import { watchBackground } from '../watchBackground';
import { writeHistory } from '../writeHistory';
import { canReadPhotos, refreshPhotoAccess } from './refreshPhotoAccess';

export const RECOGNITION_TIMEOUT_MS = 30_000;

interface Recognition {
  text: string;
  detections: Detection[];
}

/** Resolves to null on an error or a timeout. A late result is discarded. */
async function recognizeAsset(
  { getRegionCode, photoLibrary, textRecognizer }: Dependencies,
  assetId: string,
): Promise<Recognition | null> {
  try {
    const result = await pTimeout(
      textRecognizer.recognize(photoLibrary.getImageUri(assetId)),
      { milliseconds: RECOGNITION_TIMEOUT_MS },
    );
    const text = result.text.trim();
    return { text, detections: detectItems(text, getRegionCode()) };
  } catch (error) {
    logError('recognizeAsset', error);
    return null;
  }
}

async function isAssetSelected(
  { photoLibrary }: Dependencies,
  assetId: string,
): Promise<boolean> {
  const assets = await photoLibrary.listScreenshotsSince(0);
  return assets.some(asset => asset.id === assetId);
}

/**
 * Makes one attempt to read `capture`. The attempt is counted before the
 * recognizer is called, so an image that crashes the app ends as failed. It is
 * uncounted when the image is not the cause: the app left the foreground, lost
 * access to the photo or could not store the result.
 */
export async function recognizeCapture(
  dependencies: Dependencies,
  capture: PendingCapture,
): Promise<void> {
  const { database, lifecycle } = dependencies;
  const markFailed = () =>
    writeHistory(dependencies, transaction =>
      markCaptureFailed(transaction, capture.id),
    );
  const uncountAttempt = () =>
    writeFailCount(database, capture.id, capture.failCount);

  if (capture.failCount >= MAX_AUTOMATIC_ATTEMPTS) {
    return markFailed();
  }

  // Uncount at once: the system can end a suspended app without notice.
  const watch = watchBackground(lifecycle, () => {
    uncountAttempt().catch(error => logError('writeFailCount', error));
  });
  let recognition: Recognition | null;
  try {
    await writeFailCount(database, capture.id, capture.failCount + 1);
    recognition = await recognizeAsset(dependencies, capture.assetId);
  } finally {
    watch.stop();
  }

  if (recognition) {
    const { text, detections } = recognition;
    return writeHistory(dependencies, transaction =>
      saveRecognition(transaction, capture.id, text, detections),
    ).catch(async error => {
      await uncountAttempt();
      throw error;
    });
  }

  const access = await refreshPhotoAccess(dependencies);
  if (!canReadPhotos(access) || watch.hasEnteredBackground) {
    return uncountAttempt();
  }
  if (
    access === 'limited' &&
    !(await isAssetSelected(dependencies, capture.assetId))
  ) {
    // It is still marked, because a pending capture would be read again at once.
    await uncountAttempt();
  }
  return markFailed();
}
