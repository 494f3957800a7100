import {countOwnFlows} from 'src/data/redux/library/itemThunks';
import {getPiece} from 'src/domain/flow/pieces';
import {
  serializeFlowFile,
  serializeNoteFile,
} from 'src/domain/share-file/serializeShareFile';
import {parseValidText} from 'test/files';
import {openSqliteApp} from 'test/jest/sqliteDriver';
import {buildLibrary, buildOwnFlows} from 'test/libraryBuilders';
import {importShareFile} from './importShareFile';

const library = buildLibrary();
const [play] = library.flows;
const flowFile = parseValidText(serializeFlowFile(play));
const noteFile = parseValidText(
  serializeNoteFile(library.notes[0], library.flows),
);

test('a note and its flows are marked received', async () => {
  const {store, readLibrary} = await openSqliteApp();
  await store.dispatch(importShareFile(noteFile));
  expect(await readLibrary()).toMatchObject({
    flows: [{received: true}, {received: true}],
    notes: [{received: true}],
  });
});

test('an import takes no slot', async () => {
  const {store} = await openSqliteApp({flows: buildOwnFlows(10)});
  await store.dispatch(importShareFile(noteFile));
  expect(await store.dispatch(countOwnFlows())).toBe(10);
});

test('a file with the id of a stored flow adds a copy beside that flow', async () => {
  const {store, readLibrary} = await openSqliteApp({...library, flows: [play]});
  await store.dispatch(importShareFile(flowFile));
  expect((await readLibrary()).flows).toMatchObject([
    play,
    {title: play.title, received: true},
  ]);
});

test('a memberId in a file does not link a piece to the local team', async () => {
  const team = {
    ...library.team,
    members: [{id: 'member-7', name: 'Bruno', number: 10}],
  };
  const {store, readLibrary} = await openSqliteApp({team});
  const text = JSON.stringify({
    format: 'paralela.flow',
    version: 1,
    flow: play,
  });
  await store.dispatch(importShareFile(parseValidText(text)));
  const [flow] = (await readLibrary()).flows;
  expect(getPiece(flow, 'red-2')).toMatchObject({
    memberId: null,
    name: 'Ken',
    number: 7,
  });
});
