import {buildFlow} from 'test/builders';
import {getFixturePath, readFixture} from 'test/files';
import {buildOwnFlows} from 'test/libraryBuilders';
import {
  getButton,
  getVisibleText,
  openApp,
  readStoredFlows,
  setSwitch,
  tapButton,
} from './support/app';
import {getPieceView, openBoard, tapPiece} from './support/board';
import {pickFile, receiveFiles} from './support/incomingFiles';
import {expect, test} from './support/test';

const FLOW_TEXT = readFixture('paralela.ffl');
const NOTE_TEXT = readFixture('practice-plan.ffn');
const FLOW_TITLE = 'Paralela, right wing';

test('acceptance 3: a free user with 10 flows imports a flow and the counter stays at 10/10', async ({
  page,
}) => {
  await openApp(page, {flows: buildOwnFlows(10)});
  await expect(getVisibleText(page, '10/10 flows')).toBeVisible();

  await receiveFiles(page, FLOW_TEXT);
  await tapButton(page, 'Import');

  await expect(getVisibleText(page, 'Received')).toBeVisible();
  await expect(getVisibleText(page, FLOW_TITLE)).toBeVisible();
  await expect(getVisibleText(page, '10/10 flows')).toBeVisible();
  expect(await readStoredFlows(page)).toHaveLength(11);
});

test('the preview moves the ball without a tap', async ({page}) => {
  await openApp(page);
  await receiveFiles(page, FLOW_TEXT);
  const ball = getPieceView(page, 'ball');
  const initialBox = await ball.boundingBox();
  await expect.poll(() => ball.boundingBox()).not.toEqual(initialBox);
});

test('a note picked in Settings opens Home on the Notes tab', async ({
  page,
}) => {
  await openApp(page);
  await tapButton(page, 'Settings');
  await pickFile(
    getButton(page, /^Open a flow or note file/),
    getFixturePath('practice-plan.ffn'),
  );
  await tapButton(page, 'Import');
  await expect(getVisibleText(page, 'Thursday practice')).toBeVisible();
});

test('a file that arrives during the tutorial returns to the tutorial', async ({
  page,
}) => {
  await openApp(page, {preferences: {tutorialDone: false}});
  await receiveFiles(page, FLOW_TEXT);
  await tapButton(page, 'Import');
  await expect(getVisibleText(page, 'Your first play')).toBeVisible();
  expect(await readStoredFlows(page)).toMatchObject([{title: FLOW_TITLE}]);
});

test('a file that arrives over the Board keeps the last edit', async ({
  page,
}) => {
  await openBoard(page, buildFlow());
  await tapPiece(page, 'red-2');
  await receiveFiles(page, FLOW_TEXT);
  await tapButton(page, 'Import');
  await expect(getVisibleText(page, '1/10 flows')).toBeVisible();
  await expect
    .poll(() => readStoredFlows(page))
    .toMatchObject([
      {title: FLOW_TITLE},
      {title: 'Test play', actions: [{type: 'pass'}]},
    ]);
});

test('two files that arrive together are imported one after the other', async ({
  page,
}) => {
  await openApp(page);
  await receiveFiles(page, FLOW_TEXT, NOTE_TEXT);
  const players = page.getByTestId('flow-player');
  await expect(players).toHaveCount(2);
  await tapButton(page, 'Import');
  await expect(players).toHaveCount(1);
  await tapButton(page, 'Import');
  await getVisibleText(page, 'Flows').tap();
  await expect(getVisibleText(page, 'Received')).toHaveCount(2);
});

test('a damaged file shows its cause and imports nothing', async ({page}) => {
  await openApp(page);
  await receiveFiles(page, FLOW_TEXT.slice(0, 900));
  await expect(getVisibleText(page, "Can't open this file")).toBeVisible();
  await expect(
    getVisibleText(page, "It's damaged or incomplete."),
  ).toBeVisible();
  expect(await readStoredFlows(page)).toEqual([]);
});

test('a failed write imports once on retry', async ({page}) => {
  await openApp(page);
  await receiveFiles(page, FLOW_TEXT);
  await setSwitch(page, 'database', 'write fails');
  await tapButton(page, 'Import');
  await expect(getVisibleText(page, /nothing was imported/)).toBeVisible();
  await setSwitch(page, 'database', 'works');
  await tapButton(page, 'Try again');
  await expect(getVisibleText(page, 'Received')).toHaveCount(1);
});
