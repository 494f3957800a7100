import type {Row, SqlExecutor, SqlValue} from './connection';

// Table and column names always come from constants in this directory. Values are always bound.

export interface Table {
  readonly name: string;
  /** Column names equal the model's field names. */
  readonly columns: readonly string[];
  readonly booleanColumns?: readonly string[];
  readonly jsonColumns?: readonly string[];
}

/** Matches a column against a list that is bound as one JSON parameter, so the list has no size limit. */
export const IN_JSON_LIST = 'IN (SELECT value FROM json_each(?))';

export async function selectRows(
  executor: SqlExecutor,
  sql: string,
  parameters: SqlValue[] = [],
): Promise<Row[]> {
  const {rows = []} = await executor.execute(sql, parameters);
  return rows;
}

export async function selectIds(
  executor: SqlExecutor,
  table: Table,
  ids: readonly (string | null)[],
): Promise<Set<unknown>> {
  const rows = await selectRows(
    executor,
    `SELECT id FROM ${table.name} WHERE id ${IN_JSON_LIST}`,
    [JSON.stringify(ids)],
  );
  return new Set(rows.map(row => row.id));
}

function encodeRecord(table: Table, record: object): SqlValue[] {
  return table.columns.map(column => {
    const value = (record as Row)[column];
    if (table.jsonColumns?.includes(column)) {
      return JSON.stringify(value);
    }
    return typeof value === 'boolean' ? Number(value) : (value as SqlValue);
  });
}

/** Throws if a JSON column is malformed. */
export function decodeRow(table: Table, row: Row): Row {
  const record = {...row};
  for (const column of table.booleanColumns ?? []) {
    record[column] = row[column] === 1;
  }
  for (const column of table.jsonColumns ?? []) {
    record[column] = JSON.parse(String(row[column]));
  }
  return record;
}

async function insertRecords(
  executor: SqlExecutor,
  table: Table,
  records: readonly object[],
  conflictClause: string = '',
): Promise<void> {
  if (records.length === 0) {
    return;
  }
  const placeholders = `(${table.columns.map(() => '?').join(', ')})`;
  await executor.execute(
    `INSERT INTO ${table.name} (${table.columns.join(', ')}) VALUES ${records.map(() => placeholders).join(', ')} ${conflictClause}`,
    records.flatMap(record => encodeRecord(table, record)),
  );
}

/** INSERT OR REPLACE is avoided because it fires the delete cascades. */
export function upsertRecord(
  executor: SqlExecutor,
  table: Table,
  record: object,
): Promise<void> {
  const assignments = table.columns
    .filter(column => column !== 'id')
    .map(column => `${column} = excluded.${column}`);
  return insertRecords(
    executor,
    table,
    [record],
    `ON CONFLICT (id) DO UPDATE SET ${assignments.join(', ')}`,
  );
}

export async function deleteRecord(
  executor: SqlExecutor,
  table: Table,
  id: string,
): Promise<void> {
  await executor.execute(`DELETE FROM ${table.name} WHERE id = ?`, [id]);
}

/** A table whose rows are an ordered list inside a parent record. */
export interface ChildTable extends Table {
  readonly parentColumn: string;
}

export async function replaceChildren(
  executor: SqlExecutor,
  table: ChildTable,
  parentId: string,
  records: readonly object[],
): Promise<void> {
  await executor.execute(
    `DELETE FROM ${table.name} WHERE ${table.parentColumn} = ?`,
    [parentId],
  );
  await insertRecords(
    executor,
    {...table, columns: [table.parentColumn, 'listIndex', ...table.columns]},
    records.map((record, listIndex) => ({
      ...record,
      [table.parentColumn]: parentId,
      listIndex,
    })),
  );
}

/** Decodes and returns the children of one parent. */
export type ChildReader = (parentId: unknown) => Row[];

/** Loads the children of all `parentRows` in one statement. */
export async function loadChildren(
  executor: SqlExecutor,
  table: ChildTable,
  parentRows: readonly Row[],
): Promise<ChildReader> {
  const rowsByParentId = new Map<unknown, Row[]>(
    parentRows.map(row => [row.id, []]),
  );
  const rows = await selectRows(
    executor,
    `SELECT * FROM ${table.name} WHERE ${table.parentColumn} ${IN_JSON_LIST} ORDER BY ${table.parentColumn}, listIndex`,
    [JSON.stringify([...rowsByParentId.keys()])],
  );
  for (const row of rows) {
    rowsByParentId.get(row[table.parentColumn])?.push(row);
  }
  return parentId =>
    (rowsByParentId.get(parentId) ?? []).map(row => decodeRow(table, row));
}
