import type {SqlConnection} from 'src/adapters/sqlite/connection';
import {selectRows} from 'src/adapters/sqlite/statements';
import {CREATE_TABLES} from './001-createTables';

/** The statements at index N take the schema from user_version N to N + 1. Never edit a released one. */
const MIGRATIONS: readonly (readonly string[])[] = [CREATE_TABLES];

/** Applies each pending migration in its own transaction. */
export async function migrateDatabase(
  connection: SqlConnection,
  migrations: typeof MIGRATIONS = MIGRATIONS,
): Promise<void> {
  const [row] = await selectRows(
    connection,
    'SELECT user_version FROM pragma_user_version',
  );
  const currentVersion = Number(row.user_version);
  if (currentVersion > migrations.length) {
    throw new Error(
      `user_version ${currentVersion} is newer than the supported version ${migrations.length}`,
    );
  }
  for (let version = currentVersion; version < migrations.length; version++) {
    await connection.transaction(async executor => {
      for (const statement of migrations[version]) {
        await executor.execute(statement);
      }
      await executor.execute(`PRAGMA user_version = ${version + 1}`);
    });
  }
}
