import {getButton, openApp, readStoredFlows, tapButton} from 'e2e/support/app';
import {
  getActionCards,
  getPieceView,
  openFlow,
  recordPlayback,
  tapCourt,
  tapPiece,
  tracePath,
} from 'e2e/support/board';
import {getPathLength} from 'src/domain/geometry/path';
import {getDistance} from 'src/domain/geometry/point';
import {expect, test} from './support/test';

test('a six-action play takes seven gestures, replays, and survives a reload', async ({
  page,
}) => {
  await openApp(page);
  await getButton(page, 'New flow').first().tap();
  await tapButton(page, 'Open the board');
  await getPieceView(page, 'ball').waitFor();

  await tapPiece(page, 'red-2');
  await tracePath(page, [10, 19], [11, 15], [13, 12]);
  await tapCourt(page, [13, 12]);
  await tracePath(page, [2.5, 15], [3, 9], [5, 5]);
  await tapButton(page, 'Through pass');
  await tracePath(page, [13, 12], [5.5, 5.5]);
  await tapCourt(page, [11, -0.5]);

  await expect(getActionCards(page)).toHaveText([
    /Pass4 › 7/,
    /Run4/,
    /Pass7 › 4/,
    /Run10/,
    /Through pass4 › 10/,
    /Shot10/,
  ]);
  await expect
    .poll(async () => (await readStoredFlows(page))[0].actions.length)
    .toBe(6);
  await page.reload();
  await openFlow(page, '3-1 play');
  await expect(getActionCards(page)).toHaveCount(6);

  const frames = await recordPlayback(page);
  // A held ball is drawn about 1 m from its holder's centre.
  for (const [runnerId, runEnd] of [
    ['red-0', {x: 13, y: 12}],
    ['red-1', {x: 5, y: 5}],
  ] as const) {
    const meetingFrames = frames.filter(
      ({positions}) =>
        getDistance(positions[runnerId], runEnd) < 0.3 &&
        getDistance(positions.ball, runEnd) < 1.3,
    );
    expect(meetingFrames.length).toBeGreaterThan(0);
  }
  for (const defenderId of [
    'blue-0',
    'blue-1',
    'blue-2',
    'blue-3',
    'blue-goalkeeper',
  ]) {
    expect(
      getPathLength(frames.map(({positions}) => positions[defenderId])),
    ).toBeGreaterThan(1);
  }
});
