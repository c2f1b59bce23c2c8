import { openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite';

import type { DatabaseConnection } from '@/services/database/connection';

export async function openSqliteConnection(fileName: string): Promise<DatabaseConnection> {
  const database = await openDatabaseAsync(fileName);
  // Values and lists are always bound, so the set of distinct SQL texts is small and fixed.
  const statementsBySql = new Map<string, SQLiteStatement>();

  return {
    executeStatement: async (sql, parameters = []) => {
      const statement = statementsBySql.get(sql) ?? (await database.prepareAsync(sql));
      statementsBySql.set(sql, statement);
      try {
        const result =
          await statement.executeForRawResultAsync<Record<string, unknown>>(parameters);
        return await result.getAllAsync();
      } catch (error) {
        // A failed statement repeats its error when it is reset or finalized.
        statementsBySql.delete(sql);
        await statement.finalizeAsync().catch(() => undefined);
        throw error;
      }
    },
  };
}
