import {buildWinBall} from 'src/domain/editor/buildAction';
import {insertAction} from 'src/domain/editor/editActions';
import {createEntryContext} from 'src/domain/editor/entryContext';
import {moveAlong, winBall} from 'src/domain/editor/script';
import {createPiece} from 'src/domain/flow/factories';
import {isPlayer} from 'src/domain/flow/pieces';
import {buildBall, buildDrill, buildPlayer} from 'test/builders';
import {computeTimeline} from './computeTimeline';
import {getTeamAt} from './possession';
import {getTrackEnd} from './track';

const BALL = buildBall('ball', 5, 10);
const TWO_V_TWO = [
  buildPlayer('red-1', 5, 10),
  buildPlayer('red-2', 15, 10),
  buildPlayer('blue-3', 6, 10),
  buildPlayer('blue-4', 14, 14),
  BALL,
];
const FOUR_V_TWO = [
  ...TWO_V_TWO,
  buildPlayer('red-5', 5, 20),
  buildPlayer('red-6', 15, 22),
];

/** Returns "team x,y" of each player after blue-3 has won the ball. */
function describeOutcome(pieces, options) {
  const timeline = computeTimeline(
    buildDrill(pieces, [winBall('blue-3', options)]),
  );
  return Object.fromEntries(
    pieces.filter(isPlayer).map(player => {
      const {x, y} = getTrackEnd(timeline.tracks[player.id]);
      return [
        player.id,
        `${getTeamAt(timeline, player, Infinity)} ${Math.round(x)},${Math.round(y)}`,
      ];
    }),
  );
}

function enterWinBall(pieces, actorId) {
  const flow = buildDrill(pieces);
  return insertAction(
    flow,
    0,
    buildWinBall(createEntryContext(flow, 0), actorId),
  );
}

test('"colour" swaps the colours of equal teams', () => {
  expect(describeOutcome(TWO_V_TWO, {winMode: 'colour'})).toEqual({
    'red-1': 'blue 5,10',
    'red-2': 'blue 15,10',
    'blue-3': 'red 6,10',
    'blue-4': 'red 14,14',
  });
});

test('"colourAndPosition" also swaps their positions', () => {
  expect(describeOutcome(TWO_V_TWO, {winMode: 'colourAndPosition'})).toEqual({
    'red-1': 'blue 6,10',
    'red-2': 'blue 14,14',
    'blue-3': 'red 5,10',
    'blue-4': 'red 15,10',
  });
});

test('"position" keeps the colours', () => {
  expect(describeOutcome(TWO_V_TWO, {winMode: 'position'})).toMatchObject({
    'red-2': 'red 14,14',
    'blue-4': 'blue 15,10',
  });
});

test('swapScope "pair" leaves the other players unchanged', () => {
  expect(describeOutcome(TWO_V_TWO, {swapScope: 'pair'})).toEqual({
    'red-1': 'blue 5,10',
    'red-2': 'red 15,10',
    'blue-3': 'red 6,10',
    'blue-4': 'blue 14,14',
  });
});

test('in a 4v2 only the loser and the nearest other attacker turn blue', () => {
  const blueIds = Object.entries(describeOutcome(FOUR_V_TWO, {}))
    .filter(([, outcome]) => outcome.startsWith('blue'))
    .map(([id]) => id);
  expect(blueIds).toEqual(['red-1', 'red-2']);
});

test('the third colour is unchanged', () => {
  expect(
    describeOutcome([...TWO_V_TWO, buildPlayer('yellow-7', 14, 15)], {
      winMode: 'colourAndPosition',
    })['yellow-7'],
  ).toBe('yellow 14,15');
});

test('nobody swaps when a free player loses the ball', () => {
  const pieces = [createPiece('free', {x: 5, y: 10}), ...TWO_V_TWO.slice(1)];
  expect(describeOutcome(pieces, {winMode: 'colourAndPosition'})).toMatchObject(
    {'red-2': 'red 15,10', 'blue-3': 'blue 6,10'},
  );
});

test('the winner has the ball after 600 ms', () => {
  const timeline = computeTimeline(buildDrill(TWO_V_TWO, [winBall('blue-3')]));
  expect(timeline.ballPhases.ball.at(-1)).toEqual({
    type: 'held',
    holderId: 'blue-3',
    startMs: 600,
  });
});

test('a win from exactly 1.6 m is accepted', () => {
  expect(
    enterWinBall([TWO_V_TWO[0], buildPlayer('blue-3', 6.6, 10), BALL], 'blue-3')
      .actions,
  ).toHaveLength(1);
});

test('a win from 1.61 m is rejected', () => {
  expect(
    enterWinBall(
      [TWO_V_TWO[0], buildPlayer('blue-3', 6.61, 10), BALL],
      'blue-3',
    ),
  ).toEqual({reason: 'outOfRange', pieceId: 'blue-3'});
});

test('a win from a teammate is rejected', () => {
  expect(enterWinBall(TWO_V_TWO, 'red-2').reason).toBe('targetIsTeammate');
});

test('a win starts when a run that ends on the holder arrives', () => {
  const [run, win] = computeTimeline(
    buildDrill(TWO_V_TWO, [moveAlong('blue-4', [[5, 10]]), winBall('blue-4')]),
  ).actions;
  expect(win.computedStartMs).toBe(run.computedEndMs);
});
