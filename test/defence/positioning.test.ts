import {mirrorPosition} from 'src/domain/court/court';
import {moveAlong, passTo} from 'src/domain/editor/script';
import {getDistance} from 'src/domain/geometry/point';
import {simulateFlow} from 'src/domain/simulation/simulateFlow';
import {buildFlow} from 'test/builders';
import {getGoalDistance} from './frameChecks';
import {
  getMinDistance,
  getPosition,
  listOutfielderPositions,
  simulateWith,
} from './frames';
import {buildFormationPlay, buildSetPlay} from './plays';

describe('in a 3-1', () => {
  test("the holder's marker stands 2 m goal-side of the holder", () => {
    const {x, y} = getPosition(
      simulateFlow(buildFlow({}, [passTo('red-2')])),
      'blue-2',
    );
    // From (17.5, 15), the goal lies along (-1, -2) ÷ √5.
    expect(x).toBeCloseTo(17.5 - 2 / Math.sqrt(5), 1);
    expect(y).toBeCloseTo(15 - 4 / Math.sqrt(5), 1);
  });

  test("the pivot's marker stands goal-side by 30% of the pivot's 7 m to the goal", () => {
    const {x, y} = getPosition(simulateFlow(buildFlow()), 'blue-3');
    expect(x).toBeCloseTo(10);
    expect(y).toBeCloseTo(4.9);
  });

  test('the far-side defender moves to within 4 m of the centre', () => {
    const simulation = simulateFlow(buildFlow({}, [passTo('red-2')]));
    expect(getPosition(simulation, 'blue-1').x).toBeGreaterThan(6);
  });

  test("the passer's marker drops behind the ball", () => {
    const simulation = simulateFlow(buildFlow({}, [passTo('red-2')]));
    expect(getPosition(simulation, 'blue-0').y).toBeLessThan(13);
  });

  test('a covering defender stays 4 m from the holder', () => {
    const simulation = simulateWith(buildFlow({}, [passTo('red-3')]), {
      cover: 100,
    });
    expect(
      getDistance(getPosition(simulation, 'blue-0'), {x: 10, y: 7}),
    ).toBeCloseTo(4, 1);
  });

  test('the start is symmetric', () => {
    const [, left, right] = listOutfielderPositions(simulateFlow(buildFlow()));
    expect(getDistance(mirrorPosition(left), right)).toBeCloseTo(0);
  });

  test('a defender sidesteps a dribble that would trap it against the pivot', () => {
    const simulation = simulateFlow(
      buildFlow({}, [moveAlong('red-0', [[10, 9]])]),
    );
    expect(getMinDistance(simulation, 'blue-0', 'red-0')).toBeGreaterThan(1.2);
    expect(getMinDistance(simulation, 'blue-0', 'red-3')).toBeGreaterThan(1.2);
  });

  test('a beaten defender recovers to the goal side of its mark', () => {
    const flow = buildFlow({}, [
      moveAlong('red-1', [[5, 5]]),
      passTo('red-2', {waitMode: 'manual', waitMs: 3000}),
    ]);
    const simulation = simulateWith(flow, {speed: 0.5, reactionS: 1});
    const getLead = tMs =>
      getGoalDistance(getPosition(simulation, 'red-1', tMs)) -
      getGoalDistance(getPosition(simulation, 'blue-1', tMs));
    expect(getLead(1500)).toBeLessThan(0);
    expect(getLead(Infinity)).toBeGreaterThan(1);
  });
});

describe('against a goal clearance', () => {
  const clearance = buildFormationPlay('goalClearance');
  const passToWing = buildFormationPlay('goalClearance', [passTo('red-0')]);

  test.each([
    ['front', 30],
    ['half', 20],
    ['own', 13],
  ])(
    'with approach %s the first defender waits at y = %d',
    (approach, expectedY) => {
      const ys = listOutfielderPositions(
        simulateWith(passToWing, {approach}),
      ).map(({y}) => y);
      expect(Math.max(...ys)).toBeCloseTo(expectedY, 1);
    },
  );

  test('with approach full a defender presses the goalkeeper', () => {
    const ys = listOutfielderPositions(
      simulateWith(clearance, {approach: 'full'}),
    ).map(({y}) => y);
    expect(Math.max(...ys)).toBeGreaterThan(35);
  });

  test('the others wait 3 m behind the line, and the last defender 7 m', () => {
    const ys = listOutfielderPositions(
      simulateWith(clearance, {approach: 'own'}),
    ).map(({y}) => Math.round(y));
    expect(ys.sort((first, second) => first - second)).toEqual([6, 10, 10, 13]);
  });

  test('an attacker on the line does not push a defender across it', () => {
    const ys = listOutfielderPositions(
      simulateWith(clearance, {approach: 'front'}),
    ).map(({y}) => y);
    expect(Math.max(...ys)).toBeLessThanOrEqual(30);
  });

  test('defenders behind the line shift toward the side of the ball', () => {
    const getMeanX = receiverId => {
      const simulation = simulateWith(
        buildFormationPlay('goalClearance', [passTo(receiverId)]),
        {approach: 'own'},
      );
      return (
        listOutfielderPositions(simulation).reduce((sum, {x}) => sum + x, 0) / 4
      );
    };
    expect(getMeanX('red-0')).toBeLessThan(9);
    expect(getMeanX('red-1')).toBeGreaterThan(11);
  });
});

test('against a power play one defender stands between the two wingers', () => {
  const {x} = getPosition(
    simulateFlow(buildFormationPlay('powerPlay')),
    'blue-0',
  );
  expect(x).toBeCloseTo(10);
});

test("after a corner the kicker's marker stays near the goal", () => {
  const simulation = simulateFlow(
    buildSetPlay({restart: 'corner'}, [passTo('red-1')]),
  );
  expect(getGoalDistance(getPosition(simulation, 'blue-0'))).toBeLessThan(6.5);
});
