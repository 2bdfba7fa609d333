import {
  filterNewAssets,
  readImportCursor,
  type ImportCursor,
} from '../../repositories/importRepository';
import type { ScreenshotAsset } from '../../services/PhotoLibrary';
import type { Dependencies } from '../createDependencies';

export const IMPORT_BATCH_SIZE = 30;

/** Screenshots can arrive late, for example from another device through iCloud. */
const RESCAN_OVERLAP_MS = 7 * 24 * 60 * 60 * 1000;

export interface ScreenshotScan {
  /** Newest first. Those after the first `IMPORT_BATCH_SIZE` are the backlog. */
  newAssets: ScreenshotAsset[];
  /** The cursor to store with the batch, or null to leave it unchanged. */
  nextCursor: ImportCursor | null;
}

/** Newly selected screenshots can have any age, so limited access uses no cursor. */
export async function scanSelectedScreenshots({
  database,
  photoLibrary,
}: Dependencies): Promise<ScreenshotScan> {
  const assets = await photoLibrary.listScreenshotsSince(0);
  return {
    newAssets: await filterNewAssets(database, assets),
    nextCursor: null,
  };
}

/** The first scan takes the newest batch and excludes everything older for good. */
async function scanFirstBatch(
  { database, photoLibrary }: Dependencies,
  nowMs: number,
): Promise<ScreenshotScan> {
  const assets = await photoLibrary.listNewestScreenshots(IMPORT_BATCH_SIZE);
  const oldestMs = assets.at(-1)?.createdAtMs ?? nowMs;
  // A short batch leaves room for late arrivals. It does not prove that nothing
  // older exists: iOS searches only the newest photos.
  const minimumMs =
    assets.length < IMPORT_BATCH_SIZE
      ? Math.min(oldestMs, nowMs - RESCAN_OVERLAP_MS)
      : oldestMs;
  return {
    newAssets: await filterNewAssets(database, assets),
    nextCursor: { minimumMs, scannedAtMs: nowMs },
  };
}

/** After the clock is set back, new screenshots predate the cursor, so the scan restarts. */
function rewindCursor(cursor: ImportCursor, nowMs: number): ImportCursor {
  const minimumMs =
    cursor.minimumMs > nowMs ? nowMs - RESCAN_OVERLAP_MS : cursor.minimumMs;
  const isStale = minimumMs < cursor.minimumMs || cursor.scannedAtMs > nowMs;
  return isStale ? { minimumMs, scannedAtMs: minimumMs } : cursor;
}

/**
 * Lists the screenshots to import under full access. The cursor is only a
 * lower bound: asset ids decide what is new. `isFullScan` ignores the cursor.
 */
export async function scanAllScreenshots(
  dependencies: Dependencies,
  isFullScan: boolean,
): Promise<ScreenshotScan> {
  const { clock, database, photoLibrary } = dependencies;
  const nowMs = clock.getTimeMs();
  const storedCursor = await readImportCursor(database);
  if (!storedCursor) {
    return scanFirstBatch(dependencies, nowMs);
  }

  const { minimumMs, scannedAtMs } = rewindCursor(storedCursor, nowMs);
  const sinceMs = isFullScan
    ? minimumMs
    : Math.max(minimumMs, scannedAtMs - RESCAN_OVERLAP_MS);
  const assets = await photoLibrary.listScreenshotsSince(sinceMs);
  const newAssets = await filterNewAssets(database, assets);

  // The cursor stays at the oldest screenshot of a backlog until it is imported.
  const oldestBacklogAsset = newAssets.slice(IMPORT_BATCH_SIZE).at(-1);
  return {
    newAssets,
    nextCursor: {
      minimumMs,
      scannedAtMs: Math.min(nowMs, oldestBacklogAsset?.createdAtMs ?? nowMs),
    },
  };
}
