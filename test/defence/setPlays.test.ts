import {assignMark, updateDefenceSettings} from 'src/domain/editor/editDefence';
import {movePiece} from 'src/domain/editor/movePiece';
import {moveAlong, passTo} from 'src/domain/editor/script';
import {SET_PIECE_SHAPES} from 'src/domain/flow/types';
import {getDistance} from 'src/domain/geometry/point';
import {COURT_SIDES} from 'src/domain/presets/setPlays';
import {simulateFlow, simulateStart} from 'src/domain/simulation/simulateFlow';
import {hasAttackerOverlap, hasDefenderOverlap} from './frameChecks';
import {getPosition, listFrames, listOutfielderPositions} from './frames';
import {buildSetPlay} from './plays';

// prettier-ignore
const SHAPES = [
  ['kickin', 'Y', [[15.6, 7], [14.8, 11], [12, 9], [9, 6.5]]],
  ['kickin', 'box', [[15.6, 7], [14.8, 11], [10.5, 5.5], [10, 10]]],
  ['kickin', 'diamond', [[15, 8], [12, 12], [12, 4.5], [8.5, 8]]],
  ['corner', 'Y', [[14.6, 0.9], [15.6, 3.6], [12.3, 3.4], [9, 5]]],
  ['corner', 'box', [[14.6, 0.9], [14.8, 5], [10, 2.5], [10, 6.5]]],
  ['corner', 'diamond', [[14.6, 1.2], [13.5, 5], [9.5, 2.5], [9.5, 7.5]]],
];

function listStartPositions(flow) {
  return listOutfielderPositions(simulateStart(flow), 0);
}

function matchPosition(x, y) {
  return {x: expect.closeTo(x), y: expect.closeTo(y)};
}

describe.each(SHAPES)('a %s against a %s', (restart, shape, coordinates) => {
  test('starts in the shape on the right', () => {
    expect(listStartPositions(buildSetPlay({restart, shape}))).toEqual(
      coordinates.map(([x, y]) => matchPosition(x, y)),
    );
  });

  test('starts in the mirrored shape on the left', () => {
    expect(
      listStartPositions(buildSetPlay({restart, shape, side: 'left'})),
    ).toEqual(coordinates.map(([x, y]) => matchPosition(20 - x, y)));
  });
});

test('a null shape is the Y', () => {
  const flow = updateDefenceSettings(
    buildSetPlay({restart: 'corner', shape: 'box'}),
    {setPieceShape: null},
  );
  expect(listStartPositions(flow)).toEqual(
    listStartPositions(buildSetPlay({restart: 'corner', shape: 'Y'})),
  );
});

describe('with a run before a kick at 2 s', () => {
  const simulation = simulateFlow(
    buildSetPlay({restart: 'kickin'}, [
      moveAlong('red-2', [[5, 6]]),
      passTo('red-3', {waitMode: 'manual', waitMs: 2000}),
    ]),
  );

  test('the shape is held until the kick', () => {
    expect(listOutfielderPositions(simulation, 2000)).toEqual(
      listOutfielderPositions(simulation, 0),
    );
  });

  test('the receiver is pressed after the kick', () => {
    expect(
      getDistance(getPosition(simulation, 'blue-1'), {x: 16, y: 17}),
    ).toBeCloseTo(2, 1);
  });
});

describe('with a kick-in 10 m further up the touchline', () => {
  const flow = buildSetPlay({restart: 'kickin', kickInY: 20});

  test('the shape moves by 10 m', () => {
    const allAttackersUp = [
      ['red-1', 4],
      ['red-2', 8],
      ['red-3', 12],
    ].reduce((current, [id, x]) => movePiece(current, id, {x, y: 26}), flow);
    expect(listStartPositions(allAttackersUp)).toEqual([
      matchPosition(15.6, 17),
      matchPosition(14.8, 21),
      matchPosition(12, 19),
      matchPosition(9, 16.5),
    ]);
  });

  test('the rearmost defender stays 2 m behind the deepest attacker', () => {
    expect(
      listStartPositions(movePiece(flow, 'red-1', {x: 12, y: 11}))[3],
    ).toEqual(matchPosition(9, 9));
  });
});

describe.each(SET_PIECE_SHAPES)(
  'at every metre of both touchlines, the %s',
  shape => {
    const frames = COURT_SIDES.flatMap(side =>
      Array.from(
        {length: 39},
        (_, index) =>
          listFrames(
            buildSetPlay({restart: 'kickin', shape, side, kickInY: index + 1}),
          )[0],
      ),
    );

    test('has its nearest defender 5 to 7 m from the ball', () => {
      const distances = frames.map(({defenders, ballPosition}) =>
        Math.min(
          ...defenders.map(({position}) => getDistance(position, ballPosition)),
        ),
      );
      expect(Math.min(...distances)).toBeGreaterThanOrEqual(5);
      expect(Math.max(...distances)).toBeLessThan(7);
    });

    test('overlaps no player', () => {
      expect(
        frames.filter(
          frame => hasDefenderOverlap(frame) || hasAttackerOverlap(frame),
        ),
      ).toEqual([]);
    });
  },
);

test('a defender takes the position nearest to its assigned mark', () => {
  const flow = assignMark(
    buildSetPlay({restart: 'corner', shape: 'box'}),
    'blue-0',
    'red-2',
  );
  expect(listStartPositions(flow)[0]).toEqual(matchPosition(10, 2.5));
});

test('pinning one defender leaves the others in their positions', () => {
  const flow = buildSetPlay({restart: 'corner'});
  expect(
    listStartPositions(movePiece(flow, 'blue-0', {x: 3, y: 9})).slice(1),
  ).toEqual(listStartPositions(flow).slice(1));
});
