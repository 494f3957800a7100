import type {SqlConnection} from 'src/adapters/sqlite/connection';

/** Calls `beforeStatement` before each statement of a transaction, including its COMMIT. */
export function interceptStatements(
  connection: SqlConnection,
  beforeStatement: () => void,
): SqlConnection {
  return {
    execute: (sql, parameters) => connection.execute(sql, parameters),
    transaction: task =>
      connection.transaction(async executor => {
        await task({
          execute: async (sql, parameters) => {
            beforeStatement();
            return executor.execute(sql, parameters);
          },
        });
        beforeStatement();
      }),
  };
}
