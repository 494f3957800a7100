import {importShareFile} from 'src/data/redux/transfer/importShareFile';
import {restoreBackup} from 'src/data/redux/transfer/restoreThunks';
import {mirrorFlow} from 'src/domain/editor/mirrorFlow';
import {parseValidText, readFixture} from 'test/files';
import {
  dumpDatabase,
  injectFailure,
  openSqliteApp,
} from 'test/jest/sqliteDriver';
import {
  LIBRARY_TIMESTAMP,
  buildLibrary,
  buildOwnFlows,
} from 'test/libraryBuilders';

const library = buildLibrary();
const [play] = library.flows;
const [note] = library.notes;
const updatedAt = LIBRARY_TIMESTAMP + 1;
const editedPlay = {
  ...mirrorFlow(play),
  title: 'Left wing',
  tags: ['left'],
  updatedAt,
};
const editedNote = {...note, entries: note.entries.slice(1), updatedAt};
const editedTeam = {
  ...library.team,
  members: [{id: 'member-7', name: 'Kenji', number: 17}],
  updatedAt,
};
const backup = {
  flows: [editedPlay, ...buildOwnFlows(1)],
  notes: [editedNote],
  folders: [{id: 'corners', name: 'Corners', kind: 'flow'}],
  formations: [{...library.formations[0], id: 'narrow'}],
  team: editedTeam,
};
const noteFile = parseValidText(readFixture('practice-plan.ffn'));

test.each([
  ['a flow save', ({repositories}) => repositories.flows.save(editedPlay)],
  ['a note save', ({repositories}) => repositories.notes.save(editedNote)],
  ['a team save', ({repositories}) => repositories.team.save(editedTeam)],
  ['an import', ({store}) => store.dispatch(importShareFile(noteFile))],
  ['a restore', ({store}) => store.dispatch(restoreBackup(backup))],
])(
  'a failure at each statement of %s leaves the database unchanged',
  async (_, runWrite) => {
    const referenceApp = await openSqliteApp(library);
    await runWrite(referenceApp);
    const statementCount = referenceApp.beforeStatement.mock.calls.length;
    const app = await openSqliteApp(library);
    const expectedDump = dumpDatabase(app.database);
    expect(dumpDatabase(referenceApp.database)).not.toEqual(expectedDump);

    for (let index = 0; index < statementCount; index++) {
      injectFailure(app.beforeStatement, index);
      await expect(runWrite(app)).rejects.toThrow('disk I/O error');
      expect(dumpDatabase(app.database)).toEqual(expectedDump);
    }
  },
);
