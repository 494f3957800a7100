import {toPosition} from 'src/domain/court/court';
import {getLastPoint} from 'src/domain/geometry/path';
import {createTacticsFlow} from 'src/domain/presets/createTacticsFlow';
import {getSetPlayFormation} from 'src/domain/presets/setPlays';
import {buildBall, buildDrill, buildFlow, buildPlayer} from 'test/builders';
import {buildMovement, buildShot, buildWinBall} from './buildAction';
import {createEntryContext} from './entryContext';
import {moveAlong, passThrough, passTo, shootAt} from './script';

function getDestination(action) {
  return toPosition(getLastPoint(action.path));
}

test('a through pass snaps to a run that ends within 2 m', () => {
  const pass = buildFlow({}, [
    moveAlong('red-1', [[4, 6]]),
    passThrough([5.5, 6]),
  ]).actions[1];
  expect([pass.targetId, getDestination(pass)]).toEqual([
    'red-1',
    {x: 4, y: 6},
  ]);
});

test('a through pass into space goes to the player who arrives first', () => {
  expect(buildFlow({}, [passThrough([17, 10])]).actions[0].targetId).toBe(
    'red-2',
  );
});

test('a long, jittery trace is reduced to at most 64 points with the same destination', () => {
  const trace = Array.from({length: 401}, (_, index) => ({
    x: 2.5 + index / 40,
    y: 15 + Math.sin((index * Math.PI) / 10),
  }));
  const run = buildMovement(createEntryContext(buildFlow(), 0), 'red-1', trace);
  expect([run.path.length <= 64, getDestination(run)]).toEqual([
    true,
    {x: 12.5, y: 15},
  ]);
});

test('a trace that leaves the court is clamped to it', () => {
  expect(
    getDestination(buildFlow({}, [moveAlong('red-1', [[-3, 10]])]).actions[0]),
  ).toEqual({x: 0, y: 10});
});

test.each([
  [
    'pathTooShort',
    [
      {x: 2.5, y: 15},
      {x: 2.7, y: 15},
    ],
  ],
  [
    'pathTooLong',
    Array.from({length: 8}, (_, index) => ({
      x: 2.5 + 2 * index,
      y: index % 2 === 0 ? 1 : 39,
    })),
  ],
])('a run is rejected with "%s"', (reason, trace) => {
  expect(
    buildMovement(createEntryContext(buildFlow(), 0), 'red-1', trace),
  ).toEqual({reason});
});

test('a shot with no target goes inside the far post', () => {
  const flow = buildFlow({}, [passTo('red-2')]);
  expect(getDestination(buildShot(createEntryContext(flow, 1)))).toEqual({
    x: 8.75,
    y: 0,
  });
});

test("after a shot, the next holder's ball is selected", () => {
  const flow = buildDrill(
    [
      buildPlayer('red-1', 5, 10),
      buildPlayer('red-2', 5, 13),
      buildBall('ball-1', 5, 10),
      buildBall('ball-2', 5, 13),
    ],
    [shootAt([10, 0])],
  );
  expect(createEntryContext(flow, 1).selection).toEqual({
    ballId: 'ball-2',
    holderId: 'red-2',
  });
});

test('the taker of a corner cannot dribble from the restart', () => {
  const flow = createTacticsFlow({
    title: 'Corner',
    formation: getSetPlayFormation('corner', 'right'),
    defenceMode: 'auto',
    setPlay: 'corner',
  });
  expect(
    buildMovement(createEntryContext(flow, 0), 'red-0', [{x: 15, y: 5}]),
  ).toEqual({reason: 'restartNeedsKick'});
});

test('a win ignores a nearer teammate who also has a ball', () => {
  const flow = buildDrill([
    buildPlayer('red-1', 5, 10),
    buildPlayer('blue-2', 6.5, 10),
    buildPlayer('blue-3', 7.8, 10),
    buildBall('ball-1', 5, 10),
    buildBall('ball-2', 7.8, 10),
  ]);
  expect(buildWinBall(createEntryContext(flow, 0), 'blue-2').targetId).toBe(
    'red-1',
  );
});
