import {parseMinutes} from './parseMinutes';

test.each([
  ['0', 0],
  ['180', 180],
  [' 15 ', 15],
  ['１５', 15],
  ['', 0],
])('"%s" reads as %i', (text, expectedMinutes) => {
  expect(parseMinutes(text)).toBe(expectedMinutes);
});

test.each(['181', '-1', '7.5', 'ten'])('"%s" is rejected', text => {
  expect(parseMinutes(text)).toBeNull();
});
