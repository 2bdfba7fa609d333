export type SqlValue = string | number | null;

export interface SqlExecutor {
  /** Runs exactly one statement and resolves to its rows. */
  execute<Row = never>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}

/** Statements and transactions run one at a time, in call order. */
export interface SqlConnection extends SqlExecutor {
  /**
   * Commits when `work` resolves and rolls back when it rejects. `work` must
   * await only its `transaction` argument: awaiting the connection deadlocks.
   */
  runTransaction<Result>(
    work: (transaction: SqlExecutor) => Promise<Result>,
  ): Promise<Result>;
  close(): Promise<void>;
}
