import {buildNote} from 'test/builders';
import {UNFILTERED_QUERY, mergeDrafts} from './query';

describe('mergeDrafts', () => {
  const note = buildNote({tags: ['cup']});

  test('a draft that no longer matches hides its stored item', () => {
    const query = {...UNFILTERED_QUERY, tags: ['cup']};
    expect(
      mergeDrafts([note], {[note.id]: {...note, tags: []}}, query),
    ).toEqual([]);
  });

  test('an item that two pages contain is listed once', () => {
    expect(mergeDrafts([note, note], {}, UNFILTERED_QUERY)).toEqual([note]);
  });
});
