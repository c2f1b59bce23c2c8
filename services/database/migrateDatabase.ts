import { type DatabaseConnection, executeAtomically } from './connection';

/**
 * Applies the pending `migrations`, each a list of statements, in one transaction, so a failure
 * leaves the file unchanged. SQLite's `user_version` counts the applied migrations.
 */
export async function migrateDatabase(
  connection: DatabaseConnection,
  migrations: string[][],
): Promise<void> {
  const [versionRow] = await connection.executeStatement('pragma user_version');
  const appliedCount = Number(versionRow?.[0]);
  if (appliedCount === migrations.length) return;
  if (appliedCount > migrations.length) {
    throw new Error(
      `Database user_version ${appliedCount} exceeds the supported version ${migrations.length}`,
    );
  }

  // A migration may rebuild a table. With foreign keys on, dropping it would delete its children.
  await connection.executeStatement('pragma foreign_keys = off');
  await executeAtomically(connection, async () => {
    for (const statement of migrations.slice(appliedCount).flat()) {
      await connection.executeStatement(statement);
    }
    await connection.executeStatement(`pragma user_version = ${migrations.length}`);
  });
}
