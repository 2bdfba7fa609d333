import {
  compactDatabase,
  deleteUnpinnedRecords,
} from '../../repositories/historyRepository';
import type { Dependencies } from '../createDependencies';
import { writeHistory } from '../writeHistory';

/** Settings, the import cursor and the imported asset ids are kept. */
export async function clearUnpinnedHistory(
  dependencies: Dependencies,
): Promise<void> {
  await writeHistory(dependencies, deleteUnpinnedRecords);
  await compactDatabase(dependencies.database);
}
