import {
  getButton,
  getVisibleText,
  openApp,
  setSwitch,
  tapButton,
  tapRadio,
} from 'e2e/support/app';
import {
  getActionCards,
  getPieceView,
  tapCourt,
  tapPiece,
  tapTab,
  tracePath,
} from 'e2e/support/board';
import {assignMember} from 'src/domain/editor/editPieces';
import {movePiece} from 'src/domain/editor/movePiece';
import {createPiece} from 'src/domain/flow/factories';
import {
  buildBall,
  buildDrill,
  buildFlow,
  buildParalela,
  buildPlayer,
} from 'test/builders';
import {test} from './test';

const KEN = {id: 'member-1', name: 'Ken', number: 7};
const TEAM = {
  id: 'team-1',
  name: 'Reds',
  updatedAt: 1,
  members: [KEN, {id: 'member-2', name: 'Leo', number: 9}],
};

async function openLocalizedBoard(page, flow) {
  await openApp(page, {team: TEAM, flows: [flow]});
  await getVisibleText(page, flow.title).tap();
  await page.getByRole('tablist').waitFor();
}

test('Tutorial', async ({page, t, captureScreen}) => {
  await page.goto('/?app');
  await getPieceView(page, 'ball').waitFor();
  await captureScreen('tutorial-pass');
  await tapPiece(page, 'red-2');
  await captureScreen('tutorial-run');
  await tracePath(page, [10, 19], [8.5, 12], [5, 7]);
  await captureScreen('tutorial-shot');
  await tapCourt(page, [9, -0.5]);
  await tapButton(page, t('flow.playback.play'));
  await captureScreen('tutorial-done');
});

test('Board actions', async ({page, t, captureScreen}) => {
  await openLocalizedBoard(page, assignMember(buildParalela(), 'red-2', KEN));
  await getActionCards(page).nth(2).tap();
  await captureScreen('board-actions');
  const openers = {
    wait: t('board.action.waitLabel', {wait: t('board.action.autoWait')}),
    action: t('board.action.edit'),

    rename: 'Paralela, right wing',
    menu: t('common.more'),
  };
  for (const [name, label] of Object.entries(openers)) {
    await tapButton(page, label);
    await captureScreen(`board-sheet-${name}`);
    await getButton(page, t('common.close')).tap({position: {x: 8, y: 8}});
  }
  await tapButton(page, t('common.more'));
  await tapButton(page, t('board.view.title'));
  await captureScreen('board-sheet-view');
  await tapRadio(page, t('board.view.ranges.half'));
  await getActionCards(page).first().tap();
  await tapPiece(page, 'red-1');
  await getActionCards(page).nth(2).tap();
  await captureScreen('board-invalid-action');
  await tapTab(page, t('board.modes.setup'));
  await captureScreen('board-setup');
  await tapPiece(page, 'red-2');
  await captureScreen('board-sheet-member');
  await setSwitch(page, 'database', 'write fails');
  await tapRadio(page, /Leo/);
  await captureScreen('board-save-error');
});

test('Board defence', async ({page, t, captureScreen}) => {
  await openLocalizedBoard(
    page,
    movePiece(buildParalela(), 'blue-3', {x: 9, y: 4.5}),
  );
  await tapButton(page, t('common.more'));
  await getVisibleText(page, t('defence.check.title')).tap();
  await captureScreen('board-check-play');
  await page.getByTestId('sheet').getByRole('button').first().tap();
  await getActionCards(page).nth(2).tap();
  await captureScreen('board-check-marks');
  await tapTab(page, t('board.modes.defence'));
  await captureScreen('board-defence');
  await getButton(page, t('defence.record.start')).scrollIntoViewIfNeeded();
  await captureScreen('board-defence-marks');
  await tapButton(page, t('defence.record.start'));
  await captureScreen('board-record-choose');
  await tapPiece(page, 'blue-0');
  await captureScreen('board-record-countdown');
});

test('Board annotations', async ({page, t, captureScreen}) => {
  await openLocalizedBoard(page, buildFlow());
  await captureScreen('board-empty');
  await tapTab(page, t('board.modes.annotate'));
  const traces = {
    pen: [
      [14, 5],
      [16, 3],
      [17, 6],
      [19, 4],
    ],
    arrow: [
      [2.5, 13.5],
      [2, 9],
      [4, 6],
    ],
    distance: [
      [11, 8],
      [17, 10],
    ],
    shape: [
      [1, 1],
      [7, 5],
    ],
  };
  for (const [tool, waypoints] of Object.entries(traces)) {
    await tapButton(page, t(`annotate.tools.${tool}`));
    await tracePath(page, ...waypoints);
  }
  await tapCourt(page, [4, 2]);
  await captureScreen('board-annotate');
});

test('Board drill', async ({page, t, captureScreen}) => {
  const equipment = (
    ['goalkeeper', 'free', 'cone', 'marker', 'miniGoal', 'ladder'] as const
  ).map((type, index) =>
    createPiece(type, {
      x: 3 + (index % 3) * 7,
      y: 5 + Math.floor(index / 3) * 7,
    }),
  );
  const players = [
    buildPlayer('red-1', 5, 24),
    buildPlayer('blue-2', 10, 27),
    buildPlayer('yellow-3', 15, 24),
    buildBall('ball-1', 5, 24),
    buildBall('ball-2', 15, 24),
  ];
  await openLocalizedBoard(
    page,
    buildDrill([...equipment, ...players], [], {
      viewRange: 'full',
      gridOn: true,
    }),
  );
  await captureScreen('board-drill-setup');
  await tapPiece(page, 'blue-2');
  await captureScreen('board-drill-piece');
  await tapTab(page, t('board.modes.actions'));
  await captureScreen('board-drill-actions');
  await tapButton(page, t('flow.actionTypes.winBall'));
  await tapPiece(page, 'blue-2');
  await captureScreen('board-drill-win-rejected');
});
