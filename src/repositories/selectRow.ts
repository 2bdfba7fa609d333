import type { SqlExecutor, SqlValue } from '../types/sql';

/** Runs a statement that always yields one row, such as an aggregate or `RETURNING`. */
export async function selectRow<Row>(
  executor: SqlExecutor,
  sql: string,
  parameters?: SqlValue[],
): Promise<Row> {
  const [row] = await executor.execute<Row>(sql, parameters);
  if (row === undefined) {
    throw new Error(`Expected one row from: ${sql}`);
  }
  return row;
}
