import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {createSqliteRepositories} from 'src/adapters/sqlite/createSqliteRepositories';
import {createAppStore} from 'src/data/redux/createAppStore';
import {takeLibrarySnapshot} from 'src/data/redux/transfer/backupThunks';
import type {LibraryBatch} from 'src/repositories';
import {createFakeServices} from 'test/fakes/createFakeServices';
import {interceptStatements} from './interceptStatements';
import {openNodeDatabase} from './openNodeDatabase';

type NodeDatabase = ReturnType<typeof openNodeDatabase>;

const temporaryDirectories: string[] = [];

afterEach(() =>
  temporaryDirectories
    .splice(0)
    .forEach(directory => rmSync(directory, {recursive: true})),
);

/** The directory is deleted after the test. */
export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'paralela-'));
  temporaryDirectories.push(directory);
  return directory;
}

/** Opens a store on real SQLite that holds `library`. `beforeStatement` is a mock that can inject failures. */
export async function openSqliteApp(
  library: LibraryBatch = {},
  directory?: string,
) {
  const database = openNodeDatabase(directory);
  const beforeStatement = jest.fn();
  const repositories = createSqliteRepositories(async () =>
    interceptStatements(database, beforeStatement),
  );
  await repositories.open();
  await repositories.saveBatch(library);
  beforeStatement.mockClear();
  const services = {...createFakeServices(), repositories};
  const store = createAppStore(services);
  return {
    database,
    beforeStatement,
    repositories,
    services,
    store,
    readLibrary: async () =>
      (await store.dispatch(takeLibrarySnapshot())).library,
  };
}

/** Makes the call of `beforeStatement` at `statementIndex`, counted from now, throw. */
export function injectFailure(
  beforeStatement: jest.Mock,
  statementIndex: number,
): void {
  let callIndex = 0;
  beforeStatement.mockImplementation(() => {
    if (callIndex++ === statementIndex) {
      throw new Error('disk I/O error');
    }
  });
}

/** Returns the version, the schema and every row of `database`. */
export function dumpDatabase(database: NodeDatabase) {
  const selectAll = (source: string) =>
    database.executeSync(`SELECT * FROM ${source}`).rows;
  const schema = selectAll('sqlite_schema');
  return {
    version: selectAll('pragma_user_version'),
    schema,
    tables: schema
      .filter(({type}) => type === 'table')
      .map(({name}) => selectAll(name)),
  };
}

/** Makes a stored flow fail validation. */
export function corruptFlow(database: NodeDatabase, flowId: string): void {
  database.executeSync(
    "UPDATE defenceSettings SET marks = '[{' WHERE flowId = ?",
    [flowId],
  );
}
