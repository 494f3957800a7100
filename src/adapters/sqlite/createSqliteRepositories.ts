import type {
  LibraryBatch,
  RecordRepository,
  Repositories,
} from 'src/repositories';
import type {SqlConnection, SqlExecutor} from './connection';
import {createDatabase, type Database} from './createDatabase';
import {flowStore} from './flowStore';
import {createItemRepository, readItems, writeItem} from './itemStore';
import {noteStore} from './noteStore';
import {
  IN_JSON_LIST,
  decodeRow,
  deleteRecord,
  selectRows,
  upsertRecord,
  type Table,
} from './statements';
import {FOLDERS, FORMATIONS} from './tables';
import {readTeam, writeTeam} from './teamStore';

function createRecordRepository<Value extends object>(
  database: Database,
  table: Table,
): RecordRepository<Value> {
  return {
    list: () =>
      database.read(async executor => {
        const rows = await selectRows(
          executor,
          `SELECT * FROM ${table.name} ORDER BY rowid`,
        );
        return rows.map(row => decodeRow(table, row) as Value);
      }),
    save: value =>
      database.write(executor => upsertRecord(executor, table, value)),
    delete: id => database.write(executor => deleteRecord(executor, table, id)),
  };
}

async function countOwnFlows(
  executor: SqlExecutor,
  excludedIds: readonly string[],
): Promise<number> {
  const [row] = await selectRows(
    executor,
    `SELECT count(*) AS flowCount FROM flows WHERE received = 0 AND id NOT ${IN_JSON_LIST}`,
    [JSON.stringify(excludedIds)],
  );
  return Number(row.flowCount);
}

/** Writes referenced records before the records that refer to them. */
async function writeBatch(
  executor: SqlExecutor,
  {folders = [], formations = [], team, flows = [], notes = []}: LibraryBatch,
): Promise<void> {
  for (const folder of folders) {
    await upsertRecord(executor, FOLDERS, folder);
  }
  for (const formation of formations) {
    await upsertRecord(executor, FORMATIONS, formation);
  }
  if (team) {
    await writeTeam(executor, team);
  }
  for (const flow of flows) {
    await writeItem(executor, flowStore, flow);
  }
  for (const note of notes) {
    await writeItem(executor, noteStore, note);
  }
}

export function createSqliteRepositories(
  connect: () => Promise<SqlConnection>,
): Repositories {
  const database = createDatabase(connect);
  return {
    open: database.open,
    flows: {
      ...createItemRepository(database, flowStore),
      countOwn: excludedIds =>
        database.read(executor => countOwnFlows(executor, excludedIds)),
    },
    notes: {
      ...createItemRepository(database, noteStore),
      listByFlow: flowId =>
        database.read(executor =>
          readItems(executor, noteStore, [
            {
              sql: 'id IN (SELECT noteId FROM noteEntries WHERE flowId = ?)',
              parameter: flowId,
            },
          ]),
        ),
    },
    folders: createRecordRepository(database, FOLDERS),
    formations: createRecordRepository(database, FORMATIONS),
    team: {
      find: () => database.read(readTeam),
      save: team => database.write(executor => writeTeam(executor, team)),
    },
    saveBatch: batch => database.write(executor => writeBatch(executor, batch)),
  };
}
