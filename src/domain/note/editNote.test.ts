import fc from 'fast-check';
import {noteSchema} from 'src/domain/schema/noteSchema';
import {buildEntry, buildNote} from 'test/builders';
import {
  insertEntries,
  moveEntry,
  updateEntry,
  updateNoteDetails,
} from './editNote';

function buildNoteWithEntries(...ids) {
  return buildNote({entries: ids.map(id => buildEntry({id}))});
}

function listEntryIds(note) {
  return note.entries.map(entry => entry.id);
}

describe('updateNoteDetails', () => {
  test('a blank title leaves the title unchanged', () => {
    const note = updateNoteDetails(buildNote(), {title: ' ', description: ''});
    expect(note.title).toBe('Test note');
  });

  test('a title is truncated to 60 code points', () => {
    const note = updateNoteDetails(buildNote(), {
      title: '🥅'.repeat(61),
      description: '',
    });
    expect(note.title).toBe('🥅'.repeat(60));
  });
});

describe('insertEntries', () => {
  test('entries are appended in order', () => {
    const note = insertEntries(buildNoteWithEntries('a'), [
      buildEntry({id: 'b'}),
      buildEntry({id: 'c'}),
    ]);
    expect(listEntryIds(note)).toEqual(['a', 'b', 'c']);
  });

  test('entries past the 50th are left out', () => {
    const entries = Array.from({length: 49}, () => buildEntry());
    const note = insertEntries(buildNote({entries}), [
      buildEntry({id: 'a'}),
      buildEntry({id: 'b'}),
    ]);
    expect(listEntryIds(note).slice(49)).toEqual(['a']);
  });
});

describe('moveEntry', () => {
  test.each([
    ['a', 2, ['b', 'c', 'a']],
    ['c', 0, ['c', 'a', 'b']],
    ['a', -1, ['a', 'b', 'c']],
    ['c', 3, ['a', 'b', 'c']],
    ['unknown', 0, ['a', 'b', 'c']],
  ])('moving %s to index %i gives %j', (entryId, toIndex, expectedIds) => {
    const note = moveEntry(
      buildNoteWithEntries('a', 'b', 'c'),
      entryId,
      toIndex,
    );
    expect(listEntryIds(note)).toEqual(expectedIds);
  });

  test('a note at the entry limit keeps the moved entry', () => {
    const entries = Array.from({length: 50}, () => buildEntry());
    const note = moveEntry(buildNote({entries}), entries[0].id, 49);
    expect(note.entries).toEqual([...entries.slice(1), entries[0]]);
  });
});

test('updateEntry changes only the given entry', () => {
  const note = updateEntry(buildNoteWithEntries('a', 'b'), 'b', {
    title: '',
    minutes: 25,
    description: '',
  });
  expect(note.entries.map(entry => entry.minutes)).toEqual([10, 25]);
});

test('any typed values leave a note that noteSchema reads back unchanged', () => {
  const texts = fc.record({
    title: fc.string({unit: 'grapheme', maxLength: 80, size: 'max'}),
    description: fc.string({unit: 'grapheme', maxLength: 1500, size: 'max'}),
  });
  fc.assert(
    fc.property(texts, fc.integer({min: -50, max: 250}), (details, minutes) => {
      const note = updateEntry(
        updateNoteDetails(buildNoteWithEntries('a'), details),
        'a',
        {...details, minutes},
      );
      expect(noteSchema.parse(note)).toEqual(note);
    }),
    {seed: 1},
  );
});
