import {createDefender} from './createDefenceState';
import {moveDefenders} from './moveDefenders';
import {createStaticObstacle} from './obstacles';

/** Returns the defender's position after each of 100 ticks. */
function listPositions(start, target, obstaclePositions) {
  const defender = {...createDefender('blue-0', start), target};
  const obstacles = obstaclePositions.map(createStaticObstacle);
  return Array.from({length: 100}, () => {
    moveDefenders([defender], obstacles, 6);
    return defender.position;
  });
}

test('reaches a target beyond a standing player', () => {
  const positions = listPositions({x: 10, y: 15}, {x: 10, y: 5}, [
    {x: 10, y: 10},
  ]);
  expect(positions.at(-1)).toEqual({
    x: expect.closeTo(10, 1),
    y: expect.closeTo(5, 1),
  });
});

test.each([
  [5, 15],
  [15, 5],
])(
  'passes a player on the goal side from x = %d to x = %d',
  (startX, targetX) => {
    const positions = listPositions({x: startX, y: 10}, {x: targetX, y: 10}, [
      {x: 10, y: 10},
    ]);
    expect(Math.min(...positions.map(({y}) => y))).toBeLessThan(8.8);
  },
);

test('passes in front of the goalkeeper', () => {
  const positions = listPositions({x: 8, y: 2}, {x: 14, y: 2}, [{x: 10, y: 2}]);
  expect(Math.max(...positions.map(({y}) => y))).toBeGreaterThan(3.2);
});

test('stops oscillating before an unreachable target', () => {
  const positions = listPositions({x: 10, y: 10}, {x: 10, y: 4}, [
    {x: 9, y: 5},
    {x: 11, y: 5},
  ]);
  expect(positions.slice(-20)).toEqual(Array(20).fill(positions.at(-1)));
});
