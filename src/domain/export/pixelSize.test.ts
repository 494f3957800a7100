import {computePixelSize} from './pixelSize';

test('a small drawing gets the preferred scale', () => {
  expect(computePixelSize({width: 800, height: 600}, 2)).toEqual({
    width: 1600,
    height: 1200,
  });
});

test('the longer side is limited to 4096 pixels', () => {
  expect(computePixelSize({width: 1024, height: 8192}, 2)).toEqual({
    width: 512,
    height: 4096,
  });
});

test('the area is limited to 8 million pixels', () => {
  expect(computePixelSize({width: 3000, height: 3000}, 2)).toEqual({
    width: 2828,
    height: 2828,
  });
});
