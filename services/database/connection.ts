export type SqlValue = string | number | null;

export interface DatabaseConnection {
  /** Executes one statement and returns its rows as arrays of column values. */
  executeStatement: (sql: string, parameters?: SqlValue[]) => Promise<unknown[][]>;
}

/** Commits everything that `execute` does on `connection`, or nothing. */
export async function executeAtomically<Result>(
  connection: DatabaseConnection,
  execute: () => Promise<Result>,
): Promise<Result> {
  await connection.executeStatement('begin immediate');
  try {
    const result = await execute();
    await connection.executeStatement('commit');
    return result;
  } catch (error) {
    // On a full disk SQLite has already rolled back, and this failure would hide the cause.
    await connection.executeStatement('rollback').catch(() => undefined);
    throw error;
  }
}
