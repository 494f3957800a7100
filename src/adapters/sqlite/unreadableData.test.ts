import {readFileSync, truncateSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {UNFILTERED_QUERY} from 'src/domain/library/query';
import {
  corruptFlow,
  createTemporaryDirectory,
  openSqliteApp,
} from 'test/jest/sqliteDriver';
import {buildLibrary} from 'test/libraryBuilders';
import {DATABASE_NAME} from './connection';

const library = buildLibrary();
const [play, drill] = library.flows;
const FIRST_PAGE = {offset: 0, limit: 20};

describe('an unreadable item', () => {
  test.each([
    ['malformed JSON', "UPDATE actions SET path = '[{' WHERE flowId = 'play'"],
    ['an unknown value', "UPDATE flows SET kind = 'other' WHERE id = 'play'"],
    ['a number out of range', "UPDATE pieces SET x = 7 WHERE flowId = 'play'"],
  ])('a flow with %s is reported beside the readable flows', async (_, sql) => {
    const {database, repositories} = await openSqliteApp(library);
    database.executeSync(sql);
    expect(await repositories.flows.list(UNFILTERED_QUERY, FIRST_PAGE)).toEqual(
      {
        items: [drill],
        unreadableItems: [{id: play.id, title: play.title}],
      },
    );
  });

  test('a note that uses an unreadable flow keeps every entry', async () => {
    const {database, readLibrary} = await openSqliteApp(library);
    corruptFlow(database, play.id);
    expect((await readLibrary()).notes).toEqual(library.notes);
  });
});

describe('a database that cannot be opened', () => {
  async function createDatabaseFile(sql = 'SELECT 1') {
    const directory = createTemporaryDirectory();
    const {database} = await openSqliteApp(library, directory);
    database.executeSync(sql);
    database.close();
    return path.join(directory, DATABASE_NAME);
  }

  async function expectOpenToFailWithoutWriting(filePath, expectedMessage) {
    const expectedBytes = readFileSync(filePath);
    await expect(openSqliteApp({}, path.dirname(filePath))).rejects.toThrow(
      expectedMessage,
    );
    expect(readFileSync(filePath).equals(expectedBytes)).toBe(true);
  }

  test('one from a newer version is left untouched', async () => {
    const filePath = await createDatabaseFile('PRAGMA user_version = 999');
    await expectOpenToFailWithoutWriting(filePath, 'user_version 999 is newer');
  });

  test('one with a corrupt header is left untouched', async () => {
    const filePath = await createDatabaseFile();
    writeFileSync(filePath, readFileSync(filePath).fill(0xff, 0, 100));
    await expectOpenToFailWithoutWriting(filePath, 'file is not a database');
  });

  test('a truncated one is left untouched', async () => {
    const filePath = await createDatabaseFile();
    truncateSync(filePath, 10_000);
    await expectOpenToFailWithoutWriting(filePath, 'malformed');
  });
});
