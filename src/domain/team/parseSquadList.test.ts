import {parseSquadList} from './parseSquadList';

test.each([
  '7 Ken',
  '7. Ken',
  '7) Ken',
  '#7 Ken',
  '7 - Ken',
  '• 7 Ken',
  '7,Ken,',
  '"7";"Ken"',
  '7\tKen',
  '７\u3000Ken',
  '7番 Ken',
  '\ufeff7 Ken',
  'Ken 7',
  'Ken, 7',
  'Ken (7)',
  'Ken #7',
])('parses %j as 7 Ken', line => {
  expect(parseSquadList(line, [])).toEqual({
    isValid: true,
    members: [{name: 'Ken', number: 7}],
  });
});

test.each(['10 Jean-Luc Jr.', 'Jean-Luc Jr. 10'])(
  'keeps the punctuation of the name in %j',
  line => {
    expect(parseSquadList(line, [])).toMatchObject({
      members: [{name: 'Jean-Luc Jr.', number: 10}],
    });
  },
);

test.each(['\n', '\r\n', '\r', '\n \n'])('splits lines at %j', separator => {
  expect(
    parseSquadList(`7 Ken${separator}9 Leo${separator}`, []),
  ).toMatchObject({members: [{name: 'Ken'}, {name: 'Leo'}]});
});

test('counts blank lines in the line number of an error', () => {
  expect(parseSquadList('7 Ken\n\nLeo', [])).toMatchObject({
    lineNumber: 3,
    error: {code: 'numberInvalid'},
  });
});

test.each(['100 Ken', 'Ken 100'])(
  'rejects the three-digit number in %j',
  line => {
    expect(parseSquadList(line, [])).toMatchObject({
      error: {code: 'numberInvalid'},
    });
  },
);

test('rejects two members on one line', () => {
  expect(parseSquadList('7 Ken, 9 Leo', [])).toMatchObject({
    error: {code: 'multipleNumbers'},
  });
});

test('rejects a number that an earlier line has', () => {
  expect(parseSquadList('7 Ken\n7 Leo', [])).toMatchObject({
    lineNumber: 2,
    error: {code: 'numberDuplicate'},
  });
});

test('rejects a number that an existing member has', () => {
  expect(parseSquadList('7 Leo', [{name: 'Ken', number: 7}])).toMatchObject({
    error: {code: 'numberDuplicate'},
  });
});

test('rejects a line of a million characters', () => {
  expect(parseSquadList('-'.repeat(1_000_000), [])).toMatchObject({
    error: {code: 'nameTooLong'},
  });
});
