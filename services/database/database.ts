import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import { Mutex } from 'es-toolkit';

import { createEmitter, type Unsubscribe } from '@/utils/createEmitter';

import { type DatabaseConnection, executeAtomically } from './connection';
import { migrateDatabase } from './migrateDatabase';
import migrations from './migrations/statements.json';

/** An upper limit, which holds the indexes of 20,000 entries. SQLite's default is 2 MB. */
const PAGE_CACHE_KIB = 32_000;

/** What a committed transaction changed. `syncQueue` means that records were queued for push. */
export type ChangeTopic = 'records' | 'drafts' | 'syncQueue';

export type DatabaseSession = SqliteRemoteDatabase;

export interface Transaction extends DatabaseSession {
  /** Notifies subscribers of `topic` after the commit. */
  markChanged: (topic: ChangeTopic) => void;
}

/**
 * Reads and transactions run one at a time, so no statement can join another caller's transaction.
 * A callback must therefore use its own argument: a nested call on the database would deadlock.
 */
export interface Database {
  /** Opens and migrates the file. After a failure, another call retries. */
  open: () => Promise<void>;
  runQuery: <Result>(read: (session: DatabaseSession) => PromiseLike<Result>) => Promise<Result>;
  runTransaction: <Result>(write: (transaction: Transaction) => Promise<Result>) => Promise<Result>;
  subscribe: (listener: (topic: ChangeTopic) => void) => Unsubscribe;
}

interface OpenDatabase {
  connection: DatabaseConnection;
  transaction: Transaction;
}

export function createDatabase(openConnection: () => Promise<DatabaseConnection>): Database {
  const mutex = new Mutex();
  const changes = createEmitter<ChangeTopic>();
  const changedTopics = new Set<ChangeTopic>();
  let openDatabase: OpenDatabase | undefined;

  async function initializeDatabase(): Promise<OpenDatabase> {
    const connection = await openConnection();
    await migrateDatabase(connection, migrations);
    await connection.executeStatement('pragma journal_mode = wal');
    await connection.executeStatement('pragma synchronous = full');
    await connection.executeStatement('pragma foreign_keys = on');
    await connection.executeStatement(`pragma cache_size = -${PAGE_CACHE_KIB}`);
    await connection.executeStatement('pragma temp_store = memory');
    const session = drizzle(async (sql, parameters, method) => {
      const rows = await connection.executeStatement(sql, parameters);
      return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
    });
    const markChanged = (topic: ChangeTopic): void => {
      changedTopics.add(topic);
    };
    return { connection, transaction: Object.assign(session, { markChanged }) };
  }

  async function runExclusively<Result>(
    execute: (database: OpenDatabase) => PromiseLike<Result>,
  ): Promise<Result> {
    await mutex.acquire();
    try {
      openDatabase ??= await initializeDatabase();
      return await execute(openDatabase);
    } finally {
      mutex.release();
    }
  }

  return {
    open: () => runExclusively(async () => undefined),
    runQuery: (read) => runExclusively(({ transaction }) => read(transaction)),
    runTransaction: (write) =>
      runExclusively(async ({ connection, transaction }) => {
        changedTopics.clear();
        const result = await executeAtomically(connection, () => write(transaction));
        changedTopics.forEach((topic) => changes.emit(topic));
        return result;
      }),
    subscribe: changes.subscribe,
  };
}
