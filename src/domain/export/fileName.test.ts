import {createFileName, formatPageSuffix} from './fileName';

test.each([
  "Ken's play, v2.1 (left)",
  'コーナーキック①',
  'Saída de pressão',
  'Rondo ⚽👨‍👩‍👧',
  'Pass & move',
])('the title %j is kept', title => {
  expect(createFileName(title, '.ffl')).toBe(`${title}.ffl`);
});

test.each([
  ['../../library', 'library'],
  ['3-1\\4-0: which?', '3-1 4-0 which'],
  ['100% press #2', '100 press 2'],
  ['<b>"Box"</b>', 'b Box b'],
  ['two\nlines\u0000', 'two lines'],
  ['play\u202Egnp', 'play gnp'],
  ['half an emoji \ud83d', 'half an emoji'],
  ['.hidden. ', 'hidden'],
])('the title %j becomes %j', (title, expectedStem) => {
  expect(createFileName(title, '.png')).toBe(`${expectedStem}.png`);
});

test('a title with no safe character gives the name of the app', () => {
  expect(createFileName('?/..', '.mp4')).toBe('Paralela.mp4');
});

test('a long title is cut at a code point, within 255 bytes', () => {
  expect(createFileName('🥅'.repeat(60), '.png')).toBe(
    `${'🥅'.repeat(50)}.png`,
  );
});

test('page numbers are padded to sort by name', () => {
  expect([0, 11].map(index => formatPageSuffix(index, 12))).toEqual([
    ' 01',
    ' 12',
  ]);
});

test('a single page has no number', () => {
  expect(formatPageSuffix(0, 1)).toBe('');
});
