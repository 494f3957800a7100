import {createExporter} from './createExporter';

test('starts a video at 2 Mbit/s', async () => {
  const encoder = {startVideo: jest.fn()};
  await createExporter(encoder).startVideo({
    outputPath: '/cache/play.mp4',
    width: 1280,
    height: 720,
    frameRate: 30,
  });
  expect(encoder.startVideo).toHaveBeenCalledWith(
    '/cache/play.mp4',
    1280,
    720,
    30,
    2_000_000,
  );
});

test('flattens each frame to five unrounded numbers per placement', async () => {
  const encoder = {appendFrames: jest.fn()};
  const background = {imageIndex: 0, x: 0, y: 0, width: 1280, height: 720};
  const sprite = {imageIndex: 3, x: 10.25, y: -4.5, width: 48, height: 64};
  await createExporter(encoder).appendFrames([
    [background, sprite],
    [background],
  ]);
  expect(encoder.appendFrames).toHaveBeenCalledWith([
    [0, 0, 0, 1280, 720, 3, 10.25, -4.5, 48, 64],
    [0, 0, 0, 1280, 720],
  ]);
});

test.each([
  ['addImage', [3, 'cG5n']],
  ['releaseImage', [3]],
  ['finishVideo', []],
  ['cancelVideo', []],
])('forwards %s to the encoder', async (methodName, values) => {
  const encoder = {[methodName]: jest.fn()};
  await createExporter(encoder)[methodName](...values);
  expect(encoder[methodName]).toHaveBeenCalledWith(...values);
});

test('rejects when the encoder fails', async () => {
  const encoder = {finishVideo: () => Promise.reject(new Error('disk full'))};
  await expect(createExporter(encoder).finishVideo()).rejects.toThrow(
    'disk full',
  );
});
