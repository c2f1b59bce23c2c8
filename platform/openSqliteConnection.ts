import { openDatabaseAsync } from 'expo-sqlite';

import type { DatabaseConnection } from '@/services/database/connection';

export async function openSqliteConnection(fileName: string): Promise<DatabaseConnection> {
  const database = await openDatabaseAsync(fileName);
  return {
    executeStatement: async (sql, parameters = []) => {
      const statement = await database.prepareAsync(sql);
      try {
        const result =
          await statement.executeForRawResultAsync<Record<string, unknown>>(parameters);
        return await result.getAllAsync();
      } finally {
        // Finalizing repeats the statement's error in a form that would hide the SQL message.
        await statement.finalizeAsync().catch(() => undefined);
      }
    },
  };
}
