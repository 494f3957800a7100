import {passTo} from 'src/domain/editor/script';
import {getDistance} from 'src/domain/geometry/point';
import {DEFENCE_SETTING_RANGES} from 'src/domain/limits';
import {buildFlow} from 'test/builders';
import {
  getPosition,
  listOutfielderPositions,
  listTickTimesMs,
  simulateWith,
} from './frames';
import {buildCirculation} from './plays';

test.each([
  ['cover', 'blue-1'],
  ['speed', 'blue-0'],
  ['reactionS', 'blue-1'],
  ['gkDepth', 'blue-goalkeeper'],
])('the two ends of %s put %s more than 2 m apart', (name, pieceId) => {
  const {min, max} = DEFENCE_SETTING_RANGES[name];
  const [low, high] = [min, max].map(value =>
    simulateWith(buildCirculation(), {[name]: value}),
  );
  const distances = listTickTimesMs(low).map(tMs =>
    getDistance(
      getPosition(low, pieceId, tMs),
      getPosition(high, pieceId, tMs),
    ),
  );
  expect(Math.max(...distances)).toBeGreaterThan(2);
});

test.each([
  [0, 50],
  [0.2, 250],
  [1, 1050],
])(
  'with reactionS %d the first step is on the tick that ends at %d ms',
  (reactionS, expectedMs) => {
    const simulation = simulateWith(buildCirculation(), {reactionS});
    const startPositions = listOutfielderPositions(simulation, 0);
    const firstStepMs = listTickTimesMs(simulation).find(tMs =>
      listOutfielderPositions(simulation, tMs).some(
        (position, index) => getDistance(position, startPositions[index]) > 0,
      ),
    );
    expect(firstStepMs).toBe(expectedMs);
  },
);

test('a later pass is also perceived after reactionS', () => {
  const flow = buildFlow({}, [
    passTo('red-2', {waitMode: 'manual', waitMs: 2000}),
  ]);
  const simulation = simulateWith(flow, {reactionS: 0.5});
  expect(listOutfielderPositions(simulation, 2450)).toEqual(
    listOutfielderPositions(simulation, 2000),
  );
  expect(listOutfielderPositions(simulation, 2550)).not.toEqual(
    listOutfielderPositions(simulation, 2000),
  );
});

test('a defender accelerates at 20 m/s²', () => {
  const simulation = simulateWith(buildCirculation(), {reactionS: 0});
  // Three ticks at 1, 2 and 3 m/s.
  expect(
    getDistance(
      getPosition(simulation, 'blue-1', 0),
      getPosition(simulation, 'blue-1', 150),
    ),
  ).toBeCloseTo(0.3);
});
