import type { SqlExecutor } from '../types/sql';
import type { Dependencies } from './createDependencies';

/** Runs `work` in a transaction, then makes the visible lists reload. */
export async function writeHistory<Result>(
  { database, historyStore }: Dependencies,
  work: (transaction: SqlExecutor) => Promise<Result>,
): Promise<Result> {
  const result = await database.runTransaction(work);
  historyStore.setState(({ revision }) => ({ revision: revision + 1 }));
  return result;
}
