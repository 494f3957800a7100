import {
  dismissSheet,
  getButton,
  openApp,
  tapButton,
  tapRadio,
} from 'e2e/support/app';
import {
  getActionCards,
  getPiecePosition,
  openBoard,
  tapCourt,
  tapPiece,
  tapTab,
  tracePath,
} from 'e2e/support/board';
import {buildBall, buildDrill, buildPlayer} from 'test/builders';
import {expect, test} from './support/test';

const TWO_V_TWO = [
  buildPlayer('red-1', 5, 10),
  buildPlayer('red-2', 15, 10),
  buildPlayer('blue-3', 5, 11.6),
  buildPlayer('blue-4', 13, 14),
  buildBall('ball', 5, 10),
];

/** Returns the labels of the players as they are drawn, such as "Red 3". */
function listDrawnPlayers(page) {
  return page
    .getByTestId('court')
    .getByRole('img', {name: /^(Red|Blue)/})
    .evaluateAll(views =>
      views
        .filter(view => view.style.opacity !== '0')
        .map(view => view.ariaLabel)
        .sort(),
    );
}

test('acceptance 7: with 20 players, the palette cannot add another', async ({
  page,
}) => {
  await openBoard(
    page,
    buildDrill(
      Array.from({length: 19}, (_, index) =>
        buildPlayer(
          `red-${index + 1}`,
          1 + (index % 10) * 2,
          3 + Math.floor(index / 10) * 3,
        ),
      ),
    ),
  );
  await tapButton(page, 'Add: Blue player');
  await tapCourt(page, [5, 18]);

  await expect(page.getByText('20/20 players')).toBeVisible();
  for (const name of [
    'Red player',
    'Blue player',
    'Yellow player',
    'Free player',
    'Goalkeeper',
  ]) {
    await expect(getButton(page, `Add: ${name}`)).toBeDisabled();
  }
  await expect(page.getByTestId(/^piece-/)).toHaveCount(20);
});

test('acceptance 8: a win in "colour and position" mode swaps both', async ({
  page,
}) => {
  await openBoard(page, buildDrill(TWO_V_TWO));
  await tapTab(page, 'Actions');
  await tapButton(page, 'Win ball');
  await tapPiece(page, 'blue-3');
  await tapButton(page, 'Colour');
  await tapRadio(page, 'Colour and position');
  await dismissSheet(page);

  await getActionCards(page).first().tap();
  await expect
    .poll(() => listDrawnPlayers(page))
    .toEqual(['Blue 3', 'Blue 4', 'Red 1', 'Red 2']);
  await tapButton(page, 'Play');
  await expect
    .poll(() => listDrawnPlayers(page))
    .toEqual(['Blue 1', 'Blue 2', 'Red 3', 'Red 4']);
  await expect
    .poll(() =>
      Promise.all(
        ['red-1', 'red-2', 'blue-3', 'blue-4'].map(id =>
          getPiecePosition(page, id),
        ),
      ),
    )
    .toEqual([
      [5, 11.6],
      [13, 14],
      [5, 10],
      [15, 10],
    ]);
});

test('in a 4v2, a win from too far is rejected, and a run in turns it over', async ({
  page,
}) => {
  await openBoard(
    page,
    buildDrill([
      ...TWO_V_TWO,
      buildPlayer('red-5', 5, 19),
      buildPlayer('red-6', 15, 20),
    ]),
  );
  await tapTab(page, 'Actions');
  await tapButton(page, 'Win ball');
  await expect(page.getByTestId('win-range')).toBeVisible();
  await tapPiece(page, 'blue-4');
  await expect(
    page.getByText('4 is too far away to win the ball'),
  ).toBeVisible();

  await tracePath(page, [13, 14], [5, 10]);
  await expect(getActionCards(page)).toHaveText([/Run/, /Win ball/]);
  await expect
    .poll(() => listDrawnPlayers(page))
    .toEqual(['Blue 1', 'Blue 5', 'Red 2', 'Red 3', 'Red 4', 'Red 6']);
});

test('a shooting line with six balls, a goalkeeper and two mini goals is built by touch', async ({
  page,
}) => {
  await openApp(page);
  await tapButton(page, 'New flow');
  await tapRadio(page, /^Practice/);
  await tapButton(page, 'Open the board');

  await tapButton(page, 'Add: Red player');
  for (const y of [14.5, 16.5, 18.5, 20.5, 22.5]) {
    await tapCourt(page, [10, y]);
  }
  for (let ballCount = 0; ballCount < 6; ballCount++) {
    await tapButton(page, 'Add: Ball');
  }
  await tapButton(page, 'Add: Goalkeeper');
  await tapButton(page, 'Add: Mini goal');
  await tracePath(page, [10, 10], [3, 4]);
  await tapCourt(page, [17, 4]);

  await tapTab(page, 'Actions');
  for (const target of [
    [9, -0.8],
    [3, 4],
    [17, 4],
    [11, -0.8],
    [3, 4],
    [17, 4],
  ]) {
    await tapCourt(page, target);
  }
  await expect(getActionCards(page)).toHaveText(
    [1, 2, 3, 4, 5, 6].map(number => new RegExp(`Shot${number}`)),
  );
});
