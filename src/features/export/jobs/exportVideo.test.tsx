import {screen} from '@testing-library/react-native';
import {advanceTime, pressControl} from 'test/jest/renderScene';
import {
  closeSheet,
  completeCaptures,
  exportFormat,
  renderFlowSheet,
} from 'test/jest/shareSheetDriver';

/** The preview, three sprites, and the two layers of the first action. */
const FIRST_SEGMENT_CAPTURE_COUNT = 6;

async function encodeFirstSegment() {
  await pressControl(/^Video/);
  await completeCaptures(FIRST_SEGMENT_CAPTURE_COUNT);
}

test('a finished video is shared as an MP4', async () => {
  const {shareFiles} = await renderFlowSheet();
  await exportFormat('Video');
  await pressControl('Share');
  expect(shareFiles).toHaveBeenCalledWith(['/cache/One-two.mp4'], 'video/mp4');
});

test('progress is the share of frames encoded', async () => {
  await renderFlowSheet();
  await encodeFirstSegment();
  // The first action ends 1.4 s into a video of 4.4 s.
  expect(screen.getByText('Making your video… 31%')).toBeOnTheScreen();
});

test("an action's layers are released before the next are captured", async () => {
  const {exporter} = await renderFlowSheet();
  const releaseImage = jest.spyOn(exporter, 'releaseImage');
  await encodeFirstSegment();
  expect(releaseImage.mock.calls).toEqual([[3], [4]]);
});

test('the screen stays awake only during the export', async () => {
  const {device} = await renderFlowSheet();
  const setKeepAwake = jest.spyOn(device, 'setKeepAwake');
  await exportFormat('Video');
  expect(setKeepAwake.mock.calls).toEqual([[true], [false]]);
});

test.each([
  ['cancelling', () => pressControl('Cancel')],
  ['closing the sheet', closeSheet],
])('%s discards the partial video', async (_name, stopExport) => {
  const {exporter, files} = await renderFlowSheet();
  const cancelVideo = jest.spyOn(exporter, 'cancelVideo');
  await encodeFirstSegment();
  await stopExport();
  await completeCaptures();
  expect(cancelVideo).toHaveBeenCalledTimes(1);
  expect(files.size).toBe(0);
});

test('cancelling shows no error', async () => {
  await renderFlowSheet();
  await encodeFirstSegment();
  await pressControl('Cancel');
  expect(screen.queryByText(/^Couldn't finish/)).toBeNull();
});

test('a new video waits for the last batch of a cancelled one', async () => {
  const {exporter} = await renderFlowSheet();
  jest
    .spyOn(exporter, 'appendFrames')
    .mockImplementationOnce(
      () => new Promise(resolve => setTimeout(resolve, 2000)),
    );
  await encodeFirstSegment();
  await pressControl('Cancel');
  await exportFormat('Video');
  await advanceTime(2000);
  await completeCaptures();
  expect(screen.getByText('Your video is ready')).toBeOnTheScreen();
});

test('a failed video can be retried', async () => {
  const {exporter} = await renderFlowSheet();
  jest
    .spyOn(exporter, 'appendFrames')
    .mockRejectedValueOnce(new Error('the encoder was interrupted'));
  await exportFormat('Video');
  await pressControl('Try again');
  await completeCaptures();
  expect(screen.getByText('Your video is ready')).toBeOnTheScreen();
});
