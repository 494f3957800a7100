import {importShareFile} from 'src/data/redux/transfer/importShareFile';
import {restoreBackup} from 'src/data/redux/transfer/restoreThunks';
import {serializeBackupFile} from 'src/domain/backup/serializeBackupFile';
import {UNFILTERED_QUERY} from 'src/domain/library/query';
import {serializeNoteFile} from 'src/domain/share-file/serializeShareFile';
import {buildAnnotation, buildEntry, buildFlow, buildNote} from 'test/builders';
import {parseValidText} from 'test/files';
import {openSqliteApp} from 'test/jest/sqliteDriver';
import {buildLibrary} from 'test/libraryBuilders';

/** Puts `text` in every text field of a library. */
function buildLibraryWithText(text) {
  const {
    flows: [flow],
    notes: [note],
    folders,
    formations,
    team,
  } = buildLibrary();
  const setName = record => ({...record, name: text});
  const itemTexts = {title: text, tags: [text]};
  return {
    flows: [
      {
        ...flow,
        ...itemTexts,
        pieces: flow.pieces.map(setName),
        annotations: [buildAnnotation({text})],
      },
    ],
    notes: [
      {
        ...note,
        ...itemTexts,
        description: text,
        entries: [
          buildEntry({flowId: flow.id, title: text, description: text}),
        ],
      },
    ],
    folders: folders.map(setName),
    formations: formations.map(setName),
    team: {...setName(team), members: team.members.map(setName)},
  };
}

describe.each([
  `O'Neil's "press"`,
  "');DROP TABLE flows",
  '%',
  '_',
  '\\n %{count} $1 ?',
  '<b>&amp;</b>]]>',
  '⚽🔥👨‍👩‍👧🇧🇷',
  '🥅'.repeat(20),
  'パラレラ　右サイド',
  'ｺｰﾅｰ１ João',
])('the text %s', text => {
  const library = buildLibraryWithText(text);

  test('survives storage', async () => {
    const {readLibrary} = await openSqliteApp(library);
    expect(await readLibrary()).toEqual(library);
  });

  test.each([
    ['search', {searchText: text}],
    ['a tag filter', {tags: [text]}],
  ])('matches only its own items in %s', async (_, filter) => {
    const {repositories} = await openSqliteApp(library);
    await repositories.saveBatch({flows: [buildFlow()], notes: [buildNote()]});
    const query = {...UNFILTERED_QUERY, ...filter};
    const range = {offset: 0, limit: 20};
    expect((await repositories.flows.list(query, range)).items).toEqual(
      library.flows,
    );
    expect((await repositories.notes.list(query, range)).items).toEqual(
      library.notes,
    );
  });

  test('survives export and import', async () => {
    const {store, readLibrary} = await openSqliteApp();
    const file = parseValidText(
      serializeNoteFile(library.notes[0], library.flows),
    );
    await store.dispatch(importShareFile(file));
    const itemTexts = {title: text, tags: [text]};
    expect(await readLibrary()).toMatchObject({
      flows: [
        {
          ...itemTexts,
          pieces: library.flows[0].pieces.map(() => ({name: text})),
          annotations: [{text}],
        },
      ],
      notes: [
        {
          ...itemTexts,
          description: text,
          entries: [{title: text, description: text}],
        },
      ],
    });
  });

  test('survives backup and restore', async () => {
    const {store, readLibrary} = await openSqliteApp();
    await store.dispatch(
      restoreBackup(parseValidText(serializeBackupFile(library, 0))),
    );
    expect(await readLibrary()).toEqual(library);
  });
});
