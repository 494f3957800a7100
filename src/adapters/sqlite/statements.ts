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

/** json_object keeps only 15 digits of a REAL, whereas quote() is lossless. A BLOB would fail the statement. */
function formatJsonValue(column: string): string {
  return `CASE typeof(${column}) WHEN 'real' THEN json(quote(${column})) WHEN 'blob' THEN json_array() ELSE ${column} END`;
}

/** Returns a subquery that yields the children of the current `parentTable` row as one JSON array. */
export function formatChildrenQuery(
  table: ChildTable,
  parentTable: Table,
): string {
  const fields = table.columns.map(
    column => `'${column}', ${formatJsonValue(column)}`,
  );
  return `(SELECT json_group_array(json_object(${fields.join(', ')}) ORDER BY listIndex) FROM ${table.name} WHERE ${table.parentColumn} = ${parentTable.name}.id)`;
}

/** Decodes the value of a formatChildrenQuery column. */
export function decodeChildren(table: ChildTable, json: unknown): Row[] {
  return JSON.parse(String(json)).map((row: Row) => decodeRow(table, row));
}
