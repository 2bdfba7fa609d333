import type { SqlConnection, SqlExecutor, SqlValue } from '../../src/types/sql';

/**
 * Calls `onStatement` before each statement of `connection`, and with `COMMIT`
 * before each commit. When it throws, the statement does not run.
 */
export function observeConnection(
  connection: SqlConnection,
  onStatement: (sql: string, parameters?: SqlValue[]) => void,
): SqlConnection {
  const observeExecutor = (executor: SqlExecutor): SqlExecutor => ({
    async execute(sql, parameters) {
      onStatement(sql, parameters);
      return executor.execute(sql, parameters);
    },
  });
  return {
    ...observeExecutor(connection),
    runTransaction: work =>
      connection.runTransaction(async transaction => {
        const result = await work(observeExecutor(transaction));
        onStatement('COMMIT');
        return result;
      }),
    close: connection.close,
  };
}
