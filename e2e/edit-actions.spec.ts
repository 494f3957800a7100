import {
  dismissSheet,
  getButton,
  readStoredFlows,
  setSwitch,
  tapButton,
  tapRadio,
} from 'e2e/support/app';
import {
  getActionCards,
  getPiecePosition,
  getPieceView,
  openBoard,
  openFlow,
  recordPlayback,
  tapPiece,
  toPagePoint,
} from 'e2e/support/board';
import {dragFingers, dragSlider, getCenter} from 'e2e/support/touch';
import {passTo} from 'src/domain/editor/script';
import {getDistance} from 'src/domain/geometry/point';
import {buildFlow, buildParalela, buildPassSteps} from 'test/builders';
import {expect, test} from './support/test';

const FRAME_MS = 16;

/** Plays under the paused test clock, and returns when the second action becomes current. */
async function measureSecondStartMs(page) {
  await getActionCards(page).first().tap();
  await tapButton(page, 'Play');
  let elapsedMs = 0;
  while (
    (await getActionCards(page).nth(1).getAttribute('aria-selected')) !== 'true'
  ) {
    await page.clock.runFor(FRAME_MS);
    elapsedMs += FRAME_MS;
  }
  return elapsedMs;
}

test('acceptance 4: the 50th action is accepted and the 51st shows the limit', async ({
  page,
}) => {
  await openBoard(page, buildFlow({}, buildPassSteps(49)));
  const message = page.getByText('Action limit reached (50)');

  await tapPiece(page, 'red-0');
  await expect(getActionCards(page)).toHaveCount(50);
  await expect(message).toBeHidden();

  await tapPiece(page, 'red-1');
  await expect(message).toBeVisible();
  await expect(getActionCards(page)).toHaveCount(50);
});

test('acceptance 5: "hold" starts the next action 900 ms later than "immediate"', async ({
  page,
}) => {
  await page.clock.install();
  await openBoard(
    page,
    buildFlow({}, [passTo('red-2', {receive: 'immediate'}), passTo('red-3')]),
  );
  await page.clock.pauseAt(Date.now() + 60_000);
  const immediateStartMs = await measureSecondStartMs(page);

  await getActionCards(page).first().tap();
  await tapRadio(page, 'Hold');
  const holdStartMs = await measureSecondStartMs(page);

  expect(Math.abs(holdStartMs - immediateStartMs - 900)).toBeLessThanOrEqual(
    2 * FRAME_MS,
  );
});

test('action 3 of 20 gets a new receiver in two gestures, and a third repairs the next', async ({
  page,
}) => {
  await openBoard(page, buildFlow({}, buildPassSteps(20)));
  await getActionCards(page).nth(2).tap();
  await tapPiece(page, 'red-1');
  await tapButton(page, 'Use 10');

  await expect(getActionCards(page).nth(2)).toContainText('4 › 10');
  await expect(getActionCards(page).nth(3)).toContainText('10 › 4');
  await expect(getActionCards(page)).toHaveCount(20);
});

test('a chosen wait is stored as manual', async ({page}) => {
  await openBoard(page, buildFlow({}, [passTo('red-2')]));
  await tapButton(page, 'Wait: Auto');
  await dragSlider(
    page,
    page.getByRole('slider', {name: 'Wait before it starts'}),
    1,
  );
  await expect
    .poll(async () => (await readStoredFlows(page))[0].actions[0])
    .toMatchObject({waitMode: 'manual', waitMs: 3000});
});

test('undo and redo work until the Board is left, and the last edit is kept', async ({
  page,
}) => {
  await openBoard(page, buildFlow());
  await tapPiece(page, 'red-2');
  await tapButton(page, 'Undo');
  await expect(getActionCards(page)).toHaveCount(0);
  await tapButton(page, 'Redo');
  await tapButton(page, 'Back');

  await openFlow(page, 'Test play');
  await expect(getActionCards(page)).toHaveCount(1);
  await expect(getButton(page, 'Undo')).toBeDisabled();
});

test('a failed write keeps the work after leaving the Board, and a retry stores it', async ({
  page,
}) => {
  await openBoard(page, buildFlow());
  await setSwitch(page, 'database', 'write fails');
  await tapPiece(page, 'red-2');
  await getButton(page, 'Try again').waitFor();
  await tapButton(page, 'Back');
  await openFlow(page, 'Test play');
  await expect(getActionCards(page)).toHaveCount(1);

  await setSwitch(page, 'database', 'works');
  await tapButton(page, 'Try again');
  await expect(getButton(page, 'Try again')).toBeHidden();
  expect((await readStoredFlows(page))[0].actions).toHaveLength(1);
});

test('two fingers zoom the court, where a tap still finds its player', async ({
  page,
}) => {
  await openBoard(page, buildFlow());
  const {x, y} = await toPagePoint(page, [10, 10]);
  const getGap = async () =>
    getDistance(
      await getCenter(getPieceView(page, 'red-3')),
      await getCenter(getPieceView(page, 'red-0')),
    );
  const fittedGap = await getGap();

  await dragFingers(
    page,
    [
      {x: x - 30, y},
      {x: x - 100, y},
    ],
    [
      {x: x + 30, y},
      {x: x + 100, y},
    ],
  );
  await getButton(page, 'Reset zoom').waitFor();
  await expect.poll(getGap).toBeGreaterThan(fittedGap * 1.5);
  await getButton(page, 'Reset zoom').tap({trial: true});
  await tapPiece(page, 'red-3');
  await expect(getActionCards(page)).toHaveText([/4 › 9/]);
});

test('mirroring moves the play to the other wing', async ({page}) => {
  await openBoard(page, buildParalela());
  await tapButton(page, 'More');
  await tapButton(page, 'Mirror left to right');
  await expect.poll(() => getPiecePosition(page, 'red-0')).toEqual([3, 7]);
});

test('a lofted pass rises above its lane', async ({page}) => {
  await openBoard(page, buildFlow({}, [passTo('red-1'), passTo('red-2')]));
  await tapButton(page, 'Edit action');
  await tapRadio(page, 'Lofted');
  await dismissSheet(page);

  // The lane runs along y = 15, and a held ball is drawn at y = 14.3.
  const ballYs = (await recordPlayback(page)).map(
    ({positions}) => positions.ball.y,
  );
  expect(Math.min(...ballYs)).toBeLessThan(14);
});
