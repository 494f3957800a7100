import {wrapText} from './textMetrics';

test('text wraps at spaces', () => {
  expect(wrapText('attack the far post', 10, 50)).toEqual([
    'attack the',
    'far post',
  ]);
});

test('text with no spaces wraps between characters', () => {
  expect(wrapText('ファーポスト', 10, 40)).toEqual(['ファーポ', 'スト']);
});

test('line breaks are kept', () => {
  expect(wrapText('one\r\n\ntwo', 10, 500)).toEqual(['one', '', 'two']);
});

test('a line does not start with a Japanese full stop', () => {
  expect(wrapText('あいうえ。', 10, 40)).toEqual(['あいう', 'え。']);
});

test('a flag is not split across lines', () => {
  expect(wrapText('あい🇧🇷', 10, 35)).toEqual(['あい', '🇧🇷']);
});
