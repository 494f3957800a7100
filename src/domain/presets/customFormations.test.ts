import {toPosition} from 'src/domain/court/court';
import {
  buildBall,
  buildDrill,
  buildFlow,
  buildParalela,
  buildPlayer,
} from 'test/builders';
import {extractFormationPositions} from './customFormations';
import {getPresetFormation} from './formations';

function buildFlowWithBallAt(x: number, y: number) {
  const flow = buildFlow();
  return {
    ...flow,
    pieces: flow.pieces.map(piece =>
      piece.id === 'ball' ? buildBall('ball', x, y) : piece,
    ),
  };
}

test('extracts the attacking side at its starting positions', () => {
  expect(extractFormationPositions(buildParalela())).toEqual(
    getPresetFormation('3-1').positions,
  );
});

test('puts the ball holder at index 0', () => {
  const positions = extractFormationPositions(buildFlowWithBallAt(17.5, 15));
  expect(positions.map(toPosition)).toEqual([
    {x: 17.5, y: 15},
    {x: 10, y: 19},
    {x: 2.5, y: 15},
    {x: 10, y: 7},
    {x: 10, y: 38},
  ]);
});

test('keeps the role of a goalkeeper who holds the ball', () => {
  expect(extractFormationPositions(buildFlowWithBallAt(10, 38))[0].role).toBe(
    'goalkeeper',
  );
});

test('gives a loose ball to the nearest player', () => {
  const [holder] = extractFormationPositions(buildFlowWithBallAt(10, 3));
  expect(toPosition(holder)).toEqual({x: 10, y: 7});
});

test('extracts nothing from a drill', () => {
  expect(
    extractFormationPositions(buildDrill([buildPlayer('red-1', 5, 5)])),
  ).toEqual([]);
});
