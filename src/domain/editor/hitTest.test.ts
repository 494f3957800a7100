import {createPiece} from 'src/domain/flow/factories';
import {simulateFlow} from 'src/domain/simulation/simulateFlow';
import {buildFlow, buildPlayer} from 'test/builders';
import {findActionTarget, findPinBadge, listPieceTargets} from './hitTest';

// 10 points a metre, with pieces of radius 12.
const LAYOUT = {
  width: 240,
  height: 300,
  isRotated: false,
  pointsPerMetre: 10,
  origin: {x: 0, y: 0},
  pieceRadius: 12,
};
const FLOW = buildFlow({
  defenceMode: 'manual',
  pieces: [
    buildPlayer('red-1', 5, 10),
    createPiece(
      'defender',
      {x: 8, y: 10},
      {id: 'blue-2', team: 'blue', pinned: true},
    ),
    createPiece('cone', {x: 15, y: 20}),
  ],
});
const TARGETS = listPieceTargets(FLOW, simulateFlow(FLOW), LAYOUT, 0);

function findTarget(x, y) {
  return findActionTarget(FLOW, TARGETS, LAYOUT, {x, y});
}

test('a touch within 24 pt picks a player', () => {
  expect([findTarget(26, 100)?.piece.id, findTarget(25, 100)]).toEqual([
    'red-1',
    undefined,
  ]);
});

test('an attacker is preferred to a nearer defender', () => {
  expect(findTarget(67, 100).piece.id).toBe('red-1');
});

test('a touch inside a drawn defender picks the defender', () => {
  expect(findTarget(70, 100).piece.id).toBe('blue-2');
});

test('equipment is ignored', () => {
  expect(findTarget(150, 200)).toBeUndefined();
});

test('a touch beside the goal aims inside the near post', () => {
  expect(findTarget(143, 10)).toEqual({
    type: 'goal',
    position: {x: 11.25, y: 0},
  });
});

test('the badge of a pinned defender is picked, and its centre is not', () => {
  expect([
    findPinBadge(TARGETS, LAYOUT, {x: 91, y: 89})?.id,
    findPinBadge(TARGETS, LAYOUT, {x: 80, y: 100}),
  ]).toEqual(['blue-2', undefined]);
});
