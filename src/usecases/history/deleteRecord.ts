import {
  purgeMarkedRecord,
  writeDeletionMark,
} from '../../repositories/historyRepository';
import { countPinnedItemsOfMarkedCaptures } from '../../repositories/itemRepository';
import type { RecordKey } from '../../types/history';
import { toTimestamp } from '../../utils/toTimestamp';
import type { Dependencies } from '../createDependencies';
import { recognizePendingCaptures } from '../screenshots/recognizePendingCaptures';
import { writeHistory } from '../writeHistory';

export interface Deletion {
  /** The number of records that Undo now restores, this one included. */
  pendingCount: number;
  /** The number of pinned items that go with the deleted captures. */
  pinnedItemCount: number;
}

/** Hides a record until `undoDeletions`, `purgeDeletions` or the next launch. */
export async function deleteRecord(
  dependencies: Dependencies,
  { type, id }: RecordKey,
): Promise<Deletion> {
  const { clock, historyStore } = dependencies;
  const deletedAt = toTimestamp(clock.getTimeMs());
  const pinnedItemCount = await writeHistory(
    dependencies,
    async transaction => {
      await writeDeletionMark(transaction, { type, id }, deletedAt);
      return countPinnedItemsOfMarkedCaptures(transaction);
    },
  );

  const pendingDeletions = [
    ...historyStore.getState().pendingDeletions.filter(key => key.id !== id),
    { type, id },
  ];
  historyStore.setState({ pendingDeletions });
  return { pendingCount: pendingDeletions.length, pinnedItemCount };
}

function takePendingDeletions({ historyStore }: Dependencies): RecordKey[] {
  const { pendingDeletions } = historyStore.getState();
  historyStore.setState({ pendingDeletions: [] });
  return pendingDeletions;
}

/** When the write fails, the deletions stay pending, so Undo can be tried again. */
export async function undoDeletions(dependencies: Dependencies): Promise<void> {
  const records = takePendingDeletions(dependencies);
  try {
    await writeHistory(dependencies, async transaction => {
      for (const record of records) {
        await writeDeletionMark(transaction, record, null);
      }
    });
  } catch (error) {
    dependencies.historyStore.setState(({ pendingDeletions }) => ({
      pendingDeletions: [...records, ...pendingDeletions],
    }));
    throw error;
  }
  // Recognition skips a pending capture while it is marked.
  recognizePendingCaptures(dependencies);
}

export function purgeDeletions(dependencies: Dependencies): Promise<void> {
  const records = takePendingDeletions(dependencies);
  return dependencies.database.runTransaction(async transaction => {
    for (const record of records) {
      await purgeMarkedRecord(transaction, record);
    }
  });
}
