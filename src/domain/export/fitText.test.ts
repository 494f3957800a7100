import {fitText, getTextHeight} from './fitText';

const BOX = {width: 580, height: 54};

test('short text keeps the largest font size', () => {
  expect(fitText('Corner', BOX, 36)).toMatchObject({
    lines: ['Corner'],
    fontSize: 36,
  });
});

test.each(['W', '守', '🥅'])('a title of 60 × %s fits in full', character => {
  const title = character.repeat(60);
  const block = fitText(title, BOX, 36);
  expect(block.lines.join('')).toBe(title);
  expect(getTextHeight(block)).toBeLessThanOrEqual(BOX.height);
});
