export type SqlValue = string | number | null;
export type Row = Record<string, unknown>;

export interface SqlExecutor {
  execute(sql: string, parameters?: SqlValue[]): Promise<{rows?: Row[]}>;
}

/** The part of an op-sqlite database that its phone, web and Node builds share. */
export interface SqlConnection extends SqlExecutor {
  transaction(task: (executor: SqlExecutor) => Promise<void>): Promise<void>;
}

export const DATABASE_NAME = 'paralela.sqlite';
