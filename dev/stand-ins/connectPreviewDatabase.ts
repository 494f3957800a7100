import {openAsync} from '@op-engineering/op-sqlite';
import {
  DATABASE_NAME,
  type SqlConnection,
} from 'src/adapters/sqlite/connection';
import {readSwitch} from './switches';

/** Opens op-sqlite's WebAssembly build, which stores the file in the browser's private file system. */
export async function connectPreviewDatabase(): Promise<SqlConnection> {
  if (readSwitch('database') === 'open fails') {
    throw new Error('the database switch is "open fails"');
  }
  const connection = await openAsync({name: DATABASE_NAME});
  return {
    execute: (sql, parameters) => connection.execute(sql, parameters),
    transaction: task =>
      readSwitch('database') === 'write fails'
        ? Promise.reject(new Error('the database switch is "write fails"'))
        : connection.transaction(task),
  };
}
