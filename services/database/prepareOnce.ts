import type { DatabaseSession } from './database';

/**
 * Caches a prepared Drizzle query for each open database. Drizzle takes longer to build a small
 * query than SQLite takes to run it, which matters for the statements of every write.
 */
export function prepareOnce<Query>(
  prepareQuery: (session: DatabaseSession) => Query,
): (session: DatabaseSession) => Query {
  const queriesBySession = new WeakMap<DatabaseSession, Query>();
  return (session) => {
    const query = queriesBySession.get(session) ?? prepareQuery(session);
    queriesBySession.set(session, query);
    return query;
  };
}
