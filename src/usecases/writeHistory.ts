import type { SqlExecutor } from '../types/sql';
import type { Dependencies } from './createDependencies';

/** Makes the visible lists reload. */
export function publishHistoryChange({ historyStore }: Dependencies): void {
  historyStore.setState(({ revision }) => ({ revision: revision + 1 }));
}

/** Runs `work` in a transaction, then makes the visible lists reload. */
export async function writeHistory<Result>(
  dependencies: Dependencies,
  work: (transaction: SqlExecutor) => Promise<Result>,
): Promise<Result> {
  const result = await dependencies.database.runTransaction(work);
  publishHistoryChange(dependencies);
  return result;
}
