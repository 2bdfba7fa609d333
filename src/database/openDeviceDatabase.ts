import pLimit from 'p-limit';
import {
  NitroSQLite,
  type NitroSQLiteConnection,
} from 'react-native-nitro-sqlite';
import type { SqlConnection, SqlExecutor, SqlValue } from '../types/sql';

const DATABASE_NAME = 'winnow.sqlite';

// The driver's open and close are synchronous and throw while a statement is
// pending, so they share one queue with the statements.
const enqueue = pLimit(1);

// The driver allows one connection per file. Android remounts the app in the
// same JavaScript runtime when it recreates the activity.
let currentConnection: NitroSQLiteConnection | undefined;

function closeCurrentConnection(): void {
  currentConnection?.close();
  currentConnection = undefined;
}

function openConnection(directoryName: string): NitroSQLiteConnection {
  const options = { name: DATABASE_NAME, location: directoryName };
  try {
    return NitroSQLite.open(options);
  } catch (error) {
    if (!String(error).includes('already open')) {
      throw error;
    }
    // The native connection outlives a JavaScript reload in development.
    NitroSQLite.native.close(DATABASE_NAME);
    return NitroSQLite.open(options);
  }
}

function createExecutor(
  driver: Pick<NitroSQLiteConnection, 'executeAsync'>,
): SqlExecutor {
  return {
    async execute<Row>(sql: string, parameters: SqlValue[] = []) {
      const { rows } = await driver.executeAsync(sql, parameters);
      return rows._array as Row[];
    },
  };
}

/**
 * Opens the database in `directoryName`, under Application Support on iOS and
 * the files directory on Android. A connection that is still open is replaced.
 */
export function openDeviceDatabase(
  directoryName: string,
): Promise<SqlConnection> {
  return enqueue((): SqlConnection => {
    closeCurrentConnection();
    const connection = openConnection(directoryName);
    const executor = createExecutor(connection);
    currentConnection = connection;

    return {
      execute: (sql, parameters) =>
        enqueue(() => executor.execute(sql, parameters)),

      runTransaction: work =>
        enqueue(() =>
          connection.transaction(transaction =>
            work(createExecutor(transaction)),
          ),
        ),

      close: () =>
        enqueue(() => {
          if (currentConnection === connection) {
            closeCurrentConnection();
          }
        }),
    };
  });
}
