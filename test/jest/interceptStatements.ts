import type {SqlConnection, SqlExecutor} from 'src/adapters/sqlite/connection';

/** Calls `beforeStatement` before each statement, including the COMMIT of a transaction. */
export function interceptStatements(
  connection: SqlConnection,
  beforeStatement: () => void,
): SqlConnection {
  const wrapExecutor = (executor: SqlExecutor): SqlExecutor => ({
    execute: async (sql, parameters) => {
      beforeStatement();
      return executor.execute(sql, parameters);
    },
  });
  return {
    ...wrapExecutor(connection),
    transaction: task =>
      connection.transaction(async executor => {
        await task(wrapExecutor(executor));
        beforeStatement();
      }),
  };
}
