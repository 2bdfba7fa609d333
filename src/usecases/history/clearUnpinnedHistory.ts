import { compactDatabase } from '../../repositories/compactionRepository';
import {
  deleteUnpinnedRecords,
  purgeAllMarkedRecords,
} from '../../repositories/historyRepository';
import type { Dependencies } from '../createDependencies';
import { writeHistory } from '../writeHistory';

/** Settings, the import cursor and the imported asset ids are kept. */
export async function clearUnpinnedHistory(
  dependencies: Dependencies,
): Promise<void> {
  await writeHistory(dependencies, async transaction => {
    // The pin of a deleted record must keep neither it nor its capture.
    await purgeAllMarkedRecords(transaction);
    await deleteUnpinnedRecords(transaction);
  });
  dependencies.historyStore.setState({ pendingDeletions: [] });
  await compactDatabase(dependencies.database);
}
