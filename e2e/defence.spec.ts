import {getButton, readStoredFlows, tapButton, tapRadio} from 'e2e/support/app';
import {
  getActionCards,
  getPiecePosition,
  openBoard,
  openFlow,
  recordPlayback,
  tapCourt,
  tapPiece,
  tapTab,
  tracePath,
} from 'e2e/support/board';
import {dragSlider} from 'e2e/support/touch';
import {movePiece} from 'src/domain/editor/movePiece';
import {applyScript, moveAlong, passTo} from 'src/domain/editor/script';
import {getPathLength} from 'src/domain/geometry/path';
import {getDistance} from 'src/domain/geometry/point';
import {createTacticsFlow} from 'src/domain/presets/createTacticsFlow';
import {getPresetFormation} from 'src/domain/presets/formations';
import {buildFlow, buildParalela} from 'test/builders';
import {expect, test} from './support/test';

function getTravelM(frames, pieceId) {
  return getPathLength(frames.map(({positions}) => positions[pieceId]));
}

test('acceptance 6: a pinned defender stays still while the others move', async ({
  page,
}) => {
  await openBoard(page, buildParalela());
  await tracePath(page, await getPiecePosition(page, 'blue-1'), [4, 8]);
  await expect(
    page.getByTestId('court').getByTestId('pin-badge'),
  ).toBeVisible();
  await expect
    .poll(() => getPiecePosition(page, 'blue-1'))
    .toEqual([expect.closeTo(4, 0), expect.closeTo(8, 0)]);

  const frames = await recordPlayback(page);
  expect(getTravelM(frames, 'blue-1')).toBeLessThan(0.01);
  for (const defenderId of ['blue-0', 'blue-2', 'blue-3']) {
    expect(getTravelM(frames, defenderId)).toBeGreaterThan(0.5);
  }
});

test('the badge unpins a defender', async ({page}) => {
  await openBoard(page, movePiece(buildFlow(), 'blue-1', {x: 4, y: 8}));
  await tapCourt(page, [4.8, 7.2]);
  await expect(page.getByTestId('court').getByTestId('pin-badge')).toHaveCount(
    0,
  );
});

test('the Defence sheet shows each change on the court', async ({page}) => {
  await openBoard(page, buildFlow());
  await tapTab(page, 'Defence');
  await expect(page.getByTestId('marking-line')).toHaveCount(4);

  await tapRadio(page, 'Own half');
  await expect
    .poll(async () => (await getPiecePosition(page, 'blue-0'))[1])
    .toBeLessThanOrEqual(13.1);
  await dragSlider(
    page,
    page.getByRole('slider', {name: 'Goalkeeper depth'}),
    0,
  );
  await expect
    .poll(() => getPiecePosition(page, 'blue-goalkeeper'))
    .toEqual([10, 0.5]);
});

test('a recorded defender follows its track after a reload, until the track is cleared', async ({
  page,
}) => {
  await openBoard(page, buildParalela({defenceMode: 'manual'}));
  const start = await getPiecePosition(page, 'blue-0');
  await tapTab(page, 'Defence');
  await tapButton(page, 'Record defence');
  await page.getByTestId('sheet').waitFor({state: 'detached'});
  await tapPiece(page, 'blue-0');
  await page.getByText('Drag Blue 2 as the play runs').waitFor();
  await tracePath(page, start, [14, 11]);
  await page.getByText('Blue 2 recorded').waitFor();
  await expect
    .poll(async () => (await readStoredFlows(page))[0].defenderTracks.length)
    .toBe(1);

  await page.reload();
  await openFlow(page, 'Paralela, right wing');
  const frames = await recordPlayback(page);
  expect(
    getDistance(frames.at(-1).positions['blue-0'], {x: 14, y: 11}),
  ).toBeLessThan(0.3);
  expect(getTravelM(frames, 'blue-1')).toBeLessThan(0.01);

  await tapTab(page, 'Defence');
  await tapButton(page, 'Clear the recording of Blue 2');
  await expect.poll(() => getPiecePosition(page, 'blue-0')).toEqual(start);
});

test('a block is drawn with a T and changes where a defender goes', async ({
  page,
}) => {
  await openBoard(
    page,
    buildFlow({}, [
      passTo('red-2'),
      moveAlong('red-3', [[15, 12.5]]),
      moveAlong('red-2', [[10, 14]], {waitMode: 'manual', waitMs: 1500}),
    ]),
  );
  const listDefenderPositions = () =>
    Promise.all(['blue-2', 'blue-3'].map(id => getPiecePosition(page, id)));
  const scrubToBlock = () =>
    dragSlider(page, page.getByRole('slider', {name: 'Timeline'}), 0.6);
  await scrubToBlock();
  const unblockedPositions = await listDefenderPositions();

  await getActionCards(page).nth(1).tap();
  await tapButton(page, 'Block');
  await expect(page.getByTestId('court').getByTestId('block-end')).toHaveCount(
    1,
  );
  await scrubToBlock();
  expect(await listDefenderPositions()).not.toEqual(unblockedPositions);
});

test('"Check play" compares the approaches, replays one and marks the passes', async ({
  page,
}) => {
  const formation = getPresetFormation('goalClearance');
  await openBoard(
    page,
    applyScript(
      createTacticsFlow({title: 'Clearance', formation, defenceMode: 'auto'}),
      [passTo('red-2')],
    ),
  );
  await tapButton(page, 'More');
  await tapButton(page, /^Check play/);
  await expect(
    getButton(page, 'Replay against: Own half. Action 1: Open'),
  ).toBeVisible();

  await tapButton(page, 'Replay against: Full court. Action 1: Blocked');
  await expect(page.getByTestId('verdict-blocked')).toBeVisible();
  await expect(getActionCards(page)).toHaveAccessibleName(/Blocked$/);

  await tapButton(page, 'Cancel');
  await expect(page.getByTestId('verdict-open')).toBeVisible();
});
