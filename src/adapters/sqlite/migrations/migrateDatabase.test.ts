import {buildFlow} from 'test/builders';
import {interceptStatements} from 'test/jest/interceptStatements';
import {openNodeDatabase} from 'test/jest/openNodeDatabase';
import {
  dumpDatabase,
  injectFailure,
  openSqliteApp,
} from 'test/jest/sqliteDriver';
import {buildLibrary} from 'test/libraryBuilders';
import {migrateDatabase} from '.';
import {CREATE_TABLES} from './001-createTables';

const SECOND_MIGRATION = [
  'ALTER TABLE flows ADD COLUMN author TEXT',
  'UPDATE flows SET title = upper(title)',
  'DROP INDEX flowsByFolder',
];
const TWO_MIGRATIONS = [CREATE_TABLES, SECOND_MIGRATION];

async function expectRollbackAtEachStatement(database, migrations) {
  const expectedDump = dumpDatabase(database);
  const beforeStatement = jest.fn();
  const connection = interceptStatements(database, beforeStatement);
  // The three additional statements read user_version, update it and commit.
  const statementCount = migrations.at(-1).length + 3;
  for (let index = 0; index < statementCount; index++) {
    injectFailure(beforeStatement, index);
    await expect(migrateDatabase(connection, migrations)).rejects.toThrow(
      'disk I/O error',
    );
    expect(dumpDatabase(database)).toEqual(expectedDump);
  }
}

test('a failure at each statement of the first migration leaves the database empty', async () => {
  await expectRollbackAtEachStatement(openNodeDatabase(), [CREATE_TABLES]);
});

test('a failure at each statement of a later migration leaves the library unchanged', async () => {
  const {database} = await openSqliteApp(buildLibrary());
  await expectRollbackAtEachStatement(database, TWO_MIGRATIONS);
});

test('only the pending migration is applied to an existing library', async () => {
  const {database, readLibrary} = await openSqliteApp({
    flows: [buildFlow({title: 'Corner'})],
  });
  await migrateDatabase(database, TWO_MIGRATIONS);
  expect((await readLibrary()).flows).toMatchObject([{title: 'CORNER'}]);
});
