import { createDatabase } from '@/services/database/database';

import { createNodeConnection } from './createNodeConnection';

export function createTestDatabase(connection = createNodeConnection()) {
  return createDatabase(async () => connection);
}
