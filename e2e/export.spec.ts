import {readFileSync} from 'node:fs';
import type {Download, Page} from '@playwright/test';
import {toViewPoint} from 'src/domain/court/layout';
import {passTo} from 'src/domain/editor/script';
import {HEADER_HEIGHT, computeFrameLayout} from 'src/domain/export/frameLayout';
import {MAX_IMAGE_PIXEL_COUNT} from 'src/domain/export/pixelSize';
import type {Flow} from 'src/domain/flow/types';
import {getBounds} from 'src/domain/geometry/bounds';
import type {Point} from 'src/domain/geometry/point';
import type {MediaFormat} from 'src/features/export/types';
import {
  buildBall,
  buildDrill,
  buildEntry,
  buildNote,
  buildPlayer,
} from 'test/builders';
import {buildRandomFlow} from 'test/random';
import {
  getButton,
  getVisibleText,
  openApp,
  setSwitch,
  tapButton,
} from './support/app';
import {openBoard, playToEnd} from './support/board';
import {
  decodeFrame,
  listWhitePixels,
  probeMedia,
  type DecodedFrame,
} from './support/media';
import {
  exportMedia,
  openShareSheet,
  shareMedia,
  tapFormat,
} from './support/shareSheet';
import {expect, test} from './support/test';

/** One pass of 16 m along y = 14, which lasts 0.5 s. */
const PASS = buildDrill(
  [
    buildPlayer('red-4', 2, 14),
    {...buildPlayer('red-7', 18, 14), name: 'Ken'},
    buildBall('ball', 2, 14),
  ],
  [passTo('red-7')],
  {title: 'Square pass'},
);

async function openFlowSheet(page: Page, flow: Flow) {
  await openApp(page, {flows: [flow]});
  await openShareSheet(page, 'flow', flow.title);
}

async function downloadExport(page: Page, format: MediaFormat) {
  await exportMedia(page, format);
  return shareMedia(page);
}

/** The ball is the only large white shape on the court. `position` is in metres. */
function hasBallAt(frame: DecodedFrame, position: Point) {
  const {court, width} = computeFrameLayout('half');
  const scale = frame.width / width;
  const {x, y} = toViewPoint(court, position);
  const radius = 10 * scale;
  const bounds = getBounds(
    [{x: x * scale, y: (HEADER_HEIGHT + y) * scale}],
    radius,
  );
  return listWhitePixels(frame, bounds).length > 0.3 * (2 * radius) ** 2;
}

test('a video is H.264 at 30 fps, and 1.5 s longer than its play', async ({
  page,
}) => {
  await openFlowSheet(page, PASS);
  const download = await downloadExport(page, 'video');
  expect(probeMedia(await download.path())).toMatchObject({
    codec_name: 'h264',
    avg_frame_rate: '30/1',
    duration: '2.000000',
    width: 720,
    height: 912,
  });
});

test('the ball in a video travels at 32 m/s', async ({page}) => {
  await openFlowSheet(page, PASS);
  const path = await (await downloadExport(page, 'video')).path();
  // The pass starts at frame 15.
  const positions = [4, 11].map(frameCount => ({
    x: 2 + (32 * frameCount) / 30,
    y: 14,
  }));
  const findBall = (frame: DecodedFrame) =>
    positions.filter(position => hasBallAt(frame, position));
  expect(findBall(decodeFrame(path, 19))).toEqual([positions[0]]);
  expect(findBall(decodeFrame(path, 26))).toEqual([positions[1]]);
});

test('a failed video succeeds on retry', async ({page}) => {
  await openFlowSheet(page, PASS);
  await setSwitch(page, 'encoder', 'fails');
  await tapFormat(page, 'video');
  await getButton(page, 'Try again').waitFor();
  await setSwitch(page, 'encoder', 'works');
  await tapButton(page, 'Try again');
  await expect(getVisibleText(page, 'Your video is ready')).toBeVisible();
});

test('another export works after a video is cancelled', async ({page}) => {
  await openFlowSheet(page, buildRandomFlow(1, 50));
  await tapFormat(page, 'video');
  await getVisibleText(page, /^Making your video… [1-9]/).waitFor();
  await tapButton(page, 'Cancel');
  const download = await downloadExport(page, 'image');
  expect(download.suggestedFilename()).toBe('Random play 1.png');
});

test("an image shows the Board's current frame", async ({page}) => {
  await openBoard(page, PASS);
  await playToEnd(page);
  await tapButton(page, 'Share');
  const image = decodeFrame(await (await downloadExport(page, 'image')).path());
  // A held ball is drawn 0.7 m to the right of its holder and 0.7 m ahead.
  expect(hasBallAt(image, {x: 18.7, y: 13.3})).toBe(true);
  expect(hasBallAt(image, {x: 2.7, y: 13.3})).toBe(false);
});

for (const [title, expectedFileName] of [
  ['Ken\'s "100%" press #2', "Ken's 100 press 2.png"],
  ['<b>A</b> &amp; </svg> B', 'b A b &amp; svg B.png'],
  ['コーナー 🥅 守備 A', 'コーナー 🥅 守備 A.png'],
]) {
  test(`the title ${title} is drawn in full, in Nunito`, async ({page}) => {
    await openFlowSheet(page, {...PASS, title});
    const image = decodeFrame(
      await (await downloadExport(page, 'image')).path(),
    );
    const titlePixels = listWhitePixels(image, {
      left: 0,
      top: 0,
      right: 880,
      bottom: 100,
    });
    const {left, right} = getBounds(titlePixels, 0);
    const expectedWidth = await page.evaluate(text => {
      const context = document.createElement('canvas').getContext('2d')!;
      // 36 units at 1.6 pixels each.
      context.font = '57.6px Nunito-ExtraBold';
      const metrics = context.measureText(text);
      return metrics.actualBoundingBoxLeft + metrics.actualBoundingBoxRight;
    }, title);
    expect(Math.abs(right - left - expectedWidth)).toBeLessThan(8);
  });

  test(`the title ${title} gives a safe file name`, async ({page}) => {
    await openFlowSheet(page, {...PASS, title});
    const download = await downloadExport(page, 'image');
    expect(download.suggestedFilename()).toBe(expectedFileName);
  });
}

test('a step sheet of 50 actions stays within the bitmap limit', async ({
  page,
}) => {
  await openFlowSheet(page, buildRandomFlow(1, 50));
  const download = await downloadExport(page, 'stepSheet');
  const {width, height} = probeMedia(await download.path());
  expect(width * height).toBeLessThanOrEqual(MAX_IMAGE_PIXEL_COUNT);
});

test('a plan sheet is shared as numbered A4 pages', async ({page}) => {
  const entries = [1, 2, 3, 4].map(() => buildEntry({flowId: PASS.id}));
  await openApp(page, {
    flows: [PASS],
    notes: [buildNote({title: 'Tuesday', entries})],
  });
  await openShareSheet(page, 'note', 'Tuesday');
  const downloads: Download[] = [];
  page.on('download', download => downloads.push(download));
  await downloadExport(page, 'planSheet');
  await expect
    .poll(() => downloads.map(download => download.suggestedFilename()))
    .toEqual(['Tuesday 1.png', 'Tuesday 2.png']);
  expect(probeMedia(await downloads[1].path())).toMatchObject({
    width: 1680,
    height: 2376,
  });
});

test('"Numbers only" keeps numbers and leaves names out of a flow file', async ({
  page,
}) => {
  await openFlowSheet(page, PASS);
  await page.getByRole('switch', {name: 'Numbers only'}).tap();
  const download = page.waitForEvent('download');
  await tapFormat(page, 'flowFile');
  const text = readFileSync(await (await download).path(), 'utf8');
  expect(JSON.parse(text).flow.pieces[1].number).toBe(7);
  expect(text).not.toContain('Ken');
});

test('an image is saved to Photos', async ({page}) => {
  await openFlowSheet(page, PASS);
  await exportMedia(page, 'image');
  await tapButton(page, 'Save to Photos');
  await expect(getVisibleText(page, 'Saved to Photos')).toBeVisible();
});

test('without the photo permission, an image can only be shared', async ({
  page,
}) => {
  await openFlowSheet(page, PASS);
  await setSwitch(page, 'photos', 'denied');
  await downloadExport(page, 'image');
  await expect(getButton(page, 'Save to Photos')).toBeHidden();
});
