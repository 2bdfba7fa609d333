import initSqlJs, { type Database } from 'sql.js';
import { device } from './deviceState';

let database: Database | undefined;
let isOpen = false;

function assertIsOpen(name: string): void {
  if (!isOpen) {
    throw new Error(`${name} is not open`);
  }
}

/** Like sqlite3_prepare_v2, `prepare` ignores all but the first statement. */
function execute(name: string, sql: string, parameters = []) {
  assertIsOpen(name);
  const statement = database.prepare(sql, parameters);
  try {
    const results = [];
    while (statement.step()) {
      results.push(statement.getAsObject());
    }
    return { results, rowsAffected: database.getRowsModified() };
  } finally {
    statement.free();
  }
}

/**
 * Follows HybridNitroSQLite.cpp. The library's own JavaScript, with its queue
 * and transactions, runs on top of it. Data survives `close`.
 */
export const sqliteHybridObject = {
  init() {},

  open(name: string, location: string) {
    if (isOpen) {
      throw new Error(
        `Database ${name} is already open. There is already a connection to the database.`,
      );
    }
    isOpen = true;
    device.databaseDirectoryNames.push(location);
  },

  close(name: string) {
    assertIsOpen(name);
    isOpen = false;
  },

  execute,
  executeAsync: async (name, sql, parameters) => execute(name, sql, parameters),
};

const sqlJsPromise = initSqlJs();

export async function eraseDatabase(): Promise<void> {
  database?.close();
  database = new (await sqlJsPromise).Database();
}
