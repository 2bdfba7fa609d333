import { createStore, del, get, set } from 'idb-keyval';
import pLimit from 'p-limit';
import initSqlJs, { type Database } from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import type { SqlConnection } from '../../src/types/sql';
import { createSqlJsConnection } from './createSqlJsConnection';

const FILE_KEY = 'winnow.sqlite';
const CONNECTION_PRAGMAS = ['foreign_keys', 'secure_delete', 'temp_store'];

const fileTable = createStore('winnow-preview-files', 'files');
const sqlJsPromise = initSqlJs({ locateFile: () => wasmUrl });

/** One queue for all connections, so that no export runs inside a transaction. */
const enqueue = pLimit(1);

function selectValue(database: Database, sql: string) {
  return database.exec(sql)[0]?.values[0]?.[0];
}

/** `export` reopens the database, which resets its pragmas and `total_changes()`. */
function exportFile(database: Database): Uint8Array {
  const restoreStatements = CONNECTION_PRAGMAS.map(
    name => `PRAGMA ${name} = ${selectValue(database, `PRAGMA ${name}`)}`,
  );
  const file = database.export();
  restoreStatements.forEach(statement => database.run(statement));
  return file;
}

function runAndSave<Result>(
  database: Database,
  operation: () => Promise<Result>,
): Promise<Result> {
  return enqueue(async () => {
    const result = await operation();
    if (selectValue(database, 'SELECT total_changes()') !== 0) {
      await set(FILE_KEY, exportFile(database), fileTable);
    }
    return result;
  });
}

/** Opens the database file kept in IndexedDB. A write resolves after the file is saved. */
export async function openStoredDatabase(): Promise<SqlConnection> {
  const sqlJs = await sqlJsPromise;
  const database = new sqlJs.Database(
    await enqueue(() => get<Uint8Array>(FILE_KEY, fileTable)),
  );
  const connection = createSqlJsConnection(database);
  return {
    execute: (sql, parameters) =>
      runAndSave(database, () => connection.execute(sql, parameters)),
    runTransaction: work =>
      runAndSave(database, () => connection.runTransaction(work)),
    close: () =>
      enqueue(async () => {
        await connection.close();
        database.close();
      }),
  };
}

export function deleteStoredDatabase(): Promise<void> {
  return enqueue(() => del(FILE_KEY, fileTable));
}
