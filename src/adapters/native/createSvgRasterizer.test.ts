import {createSvgRasterizer} from './createSvgRasterizer';

const PIXEL_SIZE = {width: 1280, height: 720};
const PNG_BASE64 = 'cG5n';

function createFakeSvg() {
  return {
    toDataURL: jest.fn(callback => callback(PNG_BASE64)),
    root: {},
  };
}

function ignoreRequest() {}

/** Resolves to the PNG data or the error, once every timer has run. */
async function runCapture(svg, platform = 'ios') {
  const outcome = createSvgRasterizer(platform, 3)
    .capturePng(svg, PIXEL_SIZE)
    .catch(error => error);
  await jest.runAllTimersAsync();
  return outcome;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('rounds the layout size up to whole points', () => {
  expect(createSvgRasterizer('ios', 3).getLayoutSize(PIXEL_SIZE)).toEqual({
    width: 427,
    height: 240,
  });
});

test.each([
  ['ios', 'points', {width: 427, height: 240}],
  ['android', 'pixels', PIXEL_SIZE],
])('sends %s one request, in %s', async (platform, _unit, expectedSize) => {
  const svg = createFakeSvg();
  await runCapture(svg, platform);
  expect(svg.toDataURL.mock.calls).toEqual([
    [expect.any(Function), expectedSize],
  ]);
});

test('repeats a request that gets no callback', async () => {
  const svg = createFakeSvg();
  svg.toDataURL.mockImplementationOnce(ignoreRequest);
  expect(await runCapture(svg)).toBe(PNG_BASE64);
});

test('does not repeat a request for an unmounted Svg', async () => {
  const svg = createFakeSvg();
  svg.toDataURL.mockImplementation(() => {
    svg.root = null;
  });
  await runCapture(svg);
  expect(svg.toDataURL).toHaveBeenCalledTimes(1);
});

test('times out when the view is never drawn', async () => {
  const svg = createFakeSvg();
  svg.toDataURL.mockImplementation(ignoreRequest);
  expect(await runCapture(svg)).toEqual(
    new Error('toDataURL timed out after 10000 ms'),
  );
});

test('rejects a callback without data', async () => {
  const svg = createFakeSvg();
  svg.toDataURL.mockImplementation(callback => callback(undefined));
  expect(await runCapture(svg)).toEqual(
    new Error('toDataURL called back without PNG data'),
  );
});
