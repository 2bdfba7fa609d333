import type { SqlConnection } from '../types/sql';
import { SCHEMA_REVISIONS, type SchemaRevision } from './schemaRevisions';

/** Settings that last for one connection. None of them writes to the file. */
const CONNECTION_PRAGMAS = [
  'PRAGMA foreign_keys = ON',
  'PRAGMA secure_delete = ON',
  // Keeps the copy that VACUUM makes of users' text out of temporary files.
  'PRAGMA temp_store = MEMORY',
];

/** The database was written by a later release. It is left untouched. */
export class NewerSchemaError extends Error {
  name = 'NewerSchemaError';
}

/** Configures a new connection and applies each missing revision in its own transaction. */
export async function prepareDatabase(
  connection: SqlConnection,
  revisions: SchemaRevision[] = SCHEMA_REVISIONS,
): Promise<void> {
  for (const pragma of CONNECTION_PRAGMAS) {
    await connection.execute(pragma);
  }

  const [row] = await connection.execute<{ user_version: number }>(
    'PRAGMA user_version',
  );
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > revisions.length) {
    throw new NewerSchemaError(
      `user_version ${storedVersion} exceeds the latest revision, ${revisions.length}.`,
    );
  }

  for (const { version, statements } of revisions.slice(storedVersion)) {
    await connection.runTransaction(async transaction => {
      for (const statement of statements) {
        await transaction.execute(statement);
      }
      await transaction.execute(`PRAGMA user_version = ${version}`);
    });
  }
}
