import {createId} from 'src/domain/createId';
import {buildAnnotation, buildEntry, buildNote} from 'test/builders';
import {parseValidText} from 'test/files';
import {EMPTY_LIBRARY, buildLibrary} from 'test/libraryBuilders';
import {buildRandomFlow} from 'test/random';
import {serializeBackupFile} from './serializeBackupFile';

const library = buildLibrary();

test('a backup holds the library and its date, and nothing else', () => {
  expect(JSON.parse(serializeBackupFile(library, 1234))).toEqual({
    format: 'paralela.backup',
    version: 1,
    createdAt: 1234,
    ...library,
  });
});

test('5,000 flows of 15 actions and 3 annotations fit', () => {
  const annotations = [0, 5, 10].map(actionIndex =>
    buildAnnotation({actionIndex}),
  );
  const templates = [1, 2, 3, 4, 5].map(seed => ({
    ...buildRandomFlow(seed, 15),
    annotations,
  }));
  const flows = Array.from({length: 5000}, (_, index) => ({
    ...templates[index % templates.length],
    id: createId(),
  }));
  expect(serializeBackupFile({...EMPTY_LIBRARY, flows}, 0)).not.toBeNull();
});

test('a library over the size limit gives null', () => {
  const entries = Array.from({length: 50}, () =>
    buildEntry({description: 'あ'.repeat(1000)}),
  );
  const notes = Array.from({length: 350}, () => buildNote({entries}));
  expect(serializeBackupFile({...EMPTY_LIBRARY, notes}, 0)).toBeNull();
});

test('a library that the parser would reject throws', () => {
  const folders = [{id: 'folder', name: 'x'.repeat(31), kind: 'flow'}];
  expect(() => serializeBackupFile({...EMPTY_LIBRARY, folders}, 0)).toThrow(
    'folders[0].name',
  );
});

test('an entry whose flow is not in the library keeps its text and minutes', () => {
  const {notes} = parseValidText(
    serializeBackupFile({...library, flows: []}, 0),
  );
  expect(notes[0].entries[0]).toEqual({
    ...library.notes[0].entries[0],
    flowId: null,
  });
});
