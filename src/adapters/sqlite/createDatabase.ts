import {createSerialQueue} from 'src/domain/createSerialQueue';
import type {SqlConnection, SqlExecutor} from './connection';
import {migrateDatabase} from './migrations';

export interface Database {
  open(): Promise<void>;
  read<Result>(
    task: (executor: SqlExecutor) => Promise<Result>,
  ): Promise<Result>;
  /** Runs `task` in one transaction. */
  write(task: (executor: SqlExecutor) => Promise<void>): Promise<void>;
}

/** Serialises all access, because a read on the same connection would otherwise join an open transaction. */
export function createDatabase(
  connect: () => Promise<SqlConnection>,
): Database {
  const enqueue = createSerialQueue();
  let connection: SqlConnection | null = null;

  function getConnection(): SqlConnection {
    if (!connection) {
      throw new Error('the database was accessed before open() resolved');
    }
    return connection;
  }

  return {
    open: () =>
      enqueue(async () => {
        connection ??= await connect();
        await connection.execute('PRAGMA foreign_keys = ON');
        await migrateDatabase(connection);
      }),
    read: task => enqueue(() => task(getConnection())),
    write: task => enqueue(() => getConnection().transaction(task)),
  };
}
