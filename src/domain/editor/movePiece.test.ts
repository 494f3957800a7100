import {toPosition} from 'src/domain/court/court';
import {getPiece} from 'src/domain/flow/pieces';
import {createTacticsFlow} from 'src/domain/presets/createTacticsFlow';
import {getSetPlayFormation} from 'src/domain/presets/setPlays';
import {buildFlow} from 'test/builders';
import {movePiece} from './movePiece';

function getPosition(flow, pieceId) {
  return toPosition(getPiece(flow, pieceId));
}

function buildKickIn() {
  return createTacticsFlow({
    title: 'Kick-in',
    formation: getSetPlayFormation('kickin', 'right'),
    defenceMode: 'auto',
    setPlay: 'kickin',
  });
}

test('the holder carries the ball', () => {
  expect(
    getPosition(movePiece(buildFlow(), 'red-0', {x: 5, y: 20}), 'ball'),
  ).toEqual({x: 5, y: 20});
});

test('a ball dropped near a player goes to that player', () => {
  expect(
    getPosition(movePiece(buildFlow(), 'ball', {x: 3.5, y: 15}), 'ball'),
  ).toEqual({x: 2.5, y: 15});
});

test.each([
  ['auto', true],
  ['manual', false],
])(
  'dragging a defender in %s mode sets pinned to %s',
  (defenceMode, expectedPinned) => {
    expect(
      getPiece(
        movePiece(buildFlow({defenceMode}), 'blue-0', {x: 5, y: 5}),
        'blue-0',
      ).pinned,
    ).toBe(expectedPinned);
  },
);

test('the taker of a kick-in slides along the touchline', () => {
  expect(
    getPosition(movePiece(buildKickIn(), 'red-0', {x: 17, y: 15}), 'ball'),
  ).toEqual({x: 20, y: 15});
});

test('giving the ball to another player makes that player the taker', () => {
  const flow = movePiece(buildKickIn(), 'ball', {x: 12, y: 7});
  expect([getPosition(flow, 'red-1'), getPosition(flow, 'red-0')]).toEqual([
    {x: 20, y: 10},
    {x: 12, y: 7},
  ]);
});
