import {parseInteger} from './parseInteger';

test.each([
  ['7', 7],
  ['0', 0],
  ['07', 7],
  [' 15 ', 15],
  ['１０', 10],
  ['\u3000９\u3000', 9],
])('parses %j as %i', (text, expected) => {
  expect(parseInteger(text)).toBe(expected);
});

test.each([
  '',
  ' ',
  '-1',
  '+1',
  '1.5',
  '1,5',
  '1e2',
  '0x10',
  '1 0',
  '7a',
  '²',
  '9007199254740993',
])('rejects %j', text => {
  expect(parseInteger(text)).toBeNull();
});
