import {buildEntry} from 'test/builders';
import {parseValidText} from 'test/files';
import {buildLibrary, buildOwnFlows} from 'test/libraryBuilders';
import {serializeFlowFile, serializeNoteFile} from './serializeShareFile';

const {
  flows,
  notes: [note],
} = buildLibrary();
const [play, drill] = flows;

test.each([
  'folderId',
  'pinned',
  'received',
  'createdAt',
  'updatedAt',
  'formationId',
  'pieces.2.memberId',
])('a flow file omits %s', field => {
  expect(JSON.parse(serializeFlowFile(play)).flow).not.toHaveProperty(field);
});

test('a note file has only the shared fields of the note', () => {
  const entries = [buildEntry({flowId: play.id})];
  expect(JSON.parse(serializeNoteFile({...note, entries}, flows)).note).toEqual(
    {
      title: note.title,
      description: note.description,
      tags: note.tags,
      entries: [{flowId: play.id, title: '', minutes: 10, description: ''}],
    },
  );
});

test('a note file has one copy of each flow that it uses, and no other flow', () => {
  const entries = [
    buildEntry({flowId: play.id}),
    buildEntry({flowId: play.id}),
  ];
  const file = parseValidText(
    serializeNoteFile({...note, entries}, [play, drill, play]),
  );
  expect(file.flows).toMatchObject([{id: play.id}]);
});

test('an entry whose flow is missing is shared without a flow', () => {
  const file = parseValidText(serializeNoteFile(note, [play]));
  expect(file.note.entries[0]).toMatchObject({
    flowId: null,
    minutes: 10,
    description: 'Two touches',
  });
});

test('a note over the size limit gives null', () => {
  const keyframes = Array.from({length: 4000}, (_, tMs) => ({
    tMs,
    x: 0.12345,
    y: 0.12345,
  }));
  const defenderTracks = ['blue-0', 'blue-1'].map(pieceId => ({
    pieceId,
    keyframes,
  }));
  const largeFlows = buildOwnFlows(50).map(flow => ({...flow, defenderTracks}));
  const entries = largeFlows.map(({id}) => buildEntry({flowId: id}));
  expect(serializeNoteFile({...note, entries}, largeFlows)).toBeNull();
});
