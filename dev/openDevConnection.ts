import { Platform } from 'react-native';

import { openSqliteConnection } from '@/platform/openSqliteConnection';
import type { DatabaseConnection } from '@/services/database/connection';

import { devOptions } from './devOptions';

export async function openDevConnection(fileName: string): Promise<DatabaseConnection> {
  if (devOptions.getState().database === 'failing') {
    throw new Error('The dev option database is "failing"');
  }
  const connection = await openSqliteConnection(fileName);
  // Each page write is a slow call to the browser's file system, so it gets the largest pages.
  if (Platform.OS === 'web') await connection.executeStatement('pragma page_size = 65536');
  return connection;
}
