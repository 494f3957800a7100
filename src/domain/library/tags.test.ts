import {addTypedTags, suggestTags, validateTags} from './tags';

describe('addTypedTags', () => {
  test.each([
    ['attack, set play', ['attack', 'set play']],
    ['  set   play ,, ', ['set play']],
    ['攻撃、守備，練習', ['攻撃', '守備', '練習']],
    ['#attack #cup,#final', ['attack', 'cup', 'final']],
    ['pivot #9', ['pivot #9']],
    ['cup, CUP, ｃｕｐ', ['cup']],
    ['pe, pé, pe\u0301', ['pe', 'pé']],
  ])('"%s" gives %j', (text, expectedTags) => {
    expect(addTypedTags([], text, [])).toEqual(expectedTags);
  });

  test('a tag that the item has is not repeated', () => {
    expect(addTypedTags(['Cup'], 'cup', [])).toEqual(['Cup']);
  });

  test('a known tag keeps its spelling', () => {
    expect(addTypedTags([], 'u12', ['U12'])).toEqual(['U12']);
  });
});

describe('validateTags', () => {
  test('a tag of 30 emoji is valid', () => {
    expect(validateTags(['🥅'.repeat(30)])).toBeNull();
  });

  test('ten tags are valid', () => {
    expect(validateTags([...'abcdefghij'])).toBeNull();
  });
});

describe('suggestTags', () => {
  test('selected tags are left out', () => {
    expect(suggestTags(['cup'], '', ['cup', 'attack'])).toEqual(['attack']);
  });

  test('the text narrows the suggestions', () => {
    expect(suggestTags([], 'PIVO ', ['cup', 'pivô'])).toEqual(['pivô']);
  });
});
