import {copyFileSync} from 'node:fs';
import path from 'node:path';
import {DATABASE_NAME} from 'src/adapters/sqlite/connection';
import {importShareFile} from 'src/data/redux/transfer/importShareFile';
import {restoreBackup} from 'src/data/redux/transfer/restoreThunks';
import {createTemporaryDirectory, openSqliteApp} from 'test/jest/sqliteDriver';
import {getFixturePath, parseValidText, readFixture} from './files';

// Users hold files like these, so every later version must open them whole. Never regenerate a fixture.
// The comparisons are partial because a later version may add fields.

function readFixtureJson(name) {
  return JSON.parse(readFixture(name));
}

async function importFixture(name) {
  const {store, readLibrary} = await openSqliteApp();
  await store.dispatch(importShareFile(parseValidText(readFixture(name))));
  return readLibrary();
}

test.each(['paralela.ffl', 'version-1/flow.ffl'])(
  '%s imports with every field',
  async name => {
    const {flow} = readFixtureJson(name);
    expect((await importFixture(name)).flows).toMatchObject([
      {...flow, id: expect.any(String)},
    ]);
  },
);

test.each(['practice-plan.ffn', 'version-1/note.ffn'])(
  '%s imports with every field',
  async name => {
    const {note, flows} = readFixtureJson(name);
    const library = await importFixture(name);
    const findImportedFlow = fileId =>
      library.flows.find(
        ({title}) => title === flows.find(({id}) => id === fileId).title,
      );
    const expectedEntries = note.entries.map(entry => ({
      ...entry,
      flowId: entry.flowId && findImportedFlow(entry.flowId).id,
    }));

    expect(library.notes).toMatchObject([{...note, entries: expectedEntries}]);
    for (const {id, ...content} of flows) {
      expect(findImportedFlow(id)).toMatchObject(content);
    }
  },
);

describe('the version 1 library', () => {
  const {flows, notes, folders, formations, team} = readFixtureJson(
    'version-1/backup.ffb',
  );
  const expectedLibrary = {flows, notes, folders, formations, team};

  test('restores from its backup with every field', async () => {
    const {store, readLibrary} = await openSqliteApp();
    await store.dispatch(
      restoreBackup(parseValidText(readFixture('version-1/backup.ffb'))),
    );
    expect(await readLibrary()).toMatchObject(expectedLibrary);
  });

  test('opens from its database with every field', async () => {
    const directory = createTemporaryDirectory();
    copyFileSync(
      getFixturePath('version-1/library.sqlite'),
      path.join(directory, DATABASE_NAME),
    );
    const {readLibrary} = await openSqliteApp({}, directory);
    expect(await readLibrary()).toMatchObject(expectedLibrary);
  });
});
