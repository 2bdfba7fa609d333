import pLimit from 'p-limit';
import pTimeout from 'p-timeout';
import type { Database } from 'sql.js';
import type { SqlConnection, SqlExecutor, SqlValue } from '../../src/types/sql';

const STRING_LITERAL = /'[^']*'/g;
const SECOND_STATEMENT = /;\s*\S/;

/**
 * sql.js is synchronous, so a transaction that awaits only its own statements
 * settles in microtasks, before any timer fires.
 */
const TRANSACTION_TIMEOUT = {
  milliseconds: 1,
  message:
    'The transaction awaited something other than its own statements, which blocks or deadlocks the phone driver.',
};

function executeStatement<Row>(
  database: Database,
  sql: string,
  parameters: SqlValue[],
): Row[] {
  if (SECOND_STATEMENT.test(sql.replace(STRING_LITERAL, ''))) {
    throw new Error(
      'sql holds several statements; the phone driver runs only the first.',
    );
  }
  const statement = database.prepare(sql);
  try {
    statement.bind(parameters);
    const rows: Row[] = [];
    while (statement.step()) {
      rows.push(statement.getAsObject() as Row);
    }
    return rows;
  } finally {
    statement.free();
  }
}

/**
 * Adapts an open sql.js database for tests and the preview, and rejects the
 * calls that the phone driver mishandles. The caller owns `database`: `close`
 * only ends the connection, so the same data can be opened again.
 */
export function createSqlJsConnection(database: Database): SqlConnection {
  const enqueue = pLimit(1);
  let isClosed = false;

  const executor: SqlExecutor = {
    async execute(sql, parameters = []) {
      if (isClosed) {
        throw new Error('The connection is closed.');
      }
      return executeStatement(database, sql, parameters);
    },
  };

  return {
    execute: (sql, parameters) =>
      enqueue(() => executor.execute(sql, parameters)),

    runTransaction: work =>
      enqueue(async () => {
        let hasEnded = false;
        const transaction: SqlExecutor = {
          execute: (sql, parameters) =>
            hasEnded
              ? Promise.reject(new Error('The transaction has ended.'))
              : executor.execute(sql, parameters),
        };
        await executor.execute('BEGIN');
        try {
          const result = await pTimeout(work(transaction), TRANSACTION_TIMEOUT);
          await executor.execute('COMMIT');
          return result;
        } catch (error) {
          // After SQLITE_FULL, SQLite has already rolled back and ROLLBACK fails.
          await Promise.allSettled([executor.execute('ROLLBACK')]);
          throw error;
        } finally {
          hasEnded = true;
        }
      }),

    close: () =>
      enqueue(() => {
        isClosed = true;
      }),
  };
}
