import pTimeout from 'p-timeout';
import { detectItems } from '../../detection/detectItems';
import {
  markCaptureFailed,
  MAX_AUTOMATIC_ATTEMPTS,
  saveRecognition,
  writeFailCount,
  type PendingCapture,
} from '../../repositories/recognitionRepository';
import { logError } from '../../utils/logError';
import type { Dependencies } from '../createDependencies';
import { watchBackground } from '../watchBackground';
import { writeHistory } from '../writeHistory';
import { canReadPhotos, refreshPhotoAccess } from './refreshPhotoAccess';

export const RECOGNITION_TIMEOUT_MS = 30_000;

/** Resolves to null when the recognizer rejects or times out. A late result is discarded. */
async function recognizeText(
  { photoLibrary, textRecognizer }: Dependencies,
  assetId: string,
): Promise<string | null> {
  try {
    const { text } = await pTimeout(
      textRecognizer.recognize(photoLibrary.getImageUri(assetId)),
      { milliseconds: RECOGNITION_TIMEOUT_MS },
    );
    return text.trim();
  } catch (error) {
    logError('textRecognizer.recognize', error);
    return null;
  }
}

async function saveText(
  dependencies: Dependencies,
  captureId: string,
  text: string,
): Promise<void> {
  const detections = detectItems(text, dependencies.getRegionCode());
  await writeHistory(dependencies, transaction =>
    saveRecognition(transaction, captureId, text, detections),
  );
}

/**
 * Makes one attempt to read `capture`. The attempt is counted before the
 * recognizer is called, so an image that crashes the app ends as failed. It is
 * uncounted, and the capture stays pending, when the image is not the cause:
 * the app left the foreground or lost photo access.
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
  let text: string | null;
  try {
    await writeFailCount(database, capture.id, capture.failCount + 1);
    text = await recognizeText(dependencies, capture.assetId);
  } finally {
    watch.stop();
  }

  if (text !== null) {
    return saveText(dependencies, capture.id, text);
  }
  const hasAccess = canReadPhotos(await refreshPhotoAccess(dependencies));
  return hasAccess && !watch.hasEnteredBackground
    ? markFailed()
    : uncountAttempt();
}
