import {recordDefenderTrack} from 'src/domain/editor/editDefence';
import {movePiece} from 'src/domain/editor/movePiece';
import {moveAlong, passTo} from 'src/domain/editor/script';
import {getDistance} from 'src/domain/geometry/point';
import {simulateFlow} from 'src/domain/simulation/simulateFlow';
import {buildFlow} from 'test/builders';
import {getPosition} from './frames';
import {buildSetPlay} from './plays';

/**
 * A kick-in against a box, taken at `kickMs`. red-3 runs from (16, 17) and is marked by blue-1 at
 * (14.8, 11). blue-0 is at (15.6, 7), blue-2 at (10.5, 5.5) and blue-3 at (10, 10).
 */
function buildBlock(destination, {kickMs = 3000, isBlock = true} = {}) {
  return buildSetPlay({restart: 'kickin', shape: 'box'}, [
    moveAlong('red-3', [destination], {isBlock}),
    passTo('red-2', {waitMode: 'manual', waitMs: kickMs}),
  ]);
}

function listHeldIds(flow) {
  return simulateFlow(flow).holds.map(({defenderId}) => defenderId);
}

test('a block holds a defender for 0.8 s from the end of the run', () => {
  // The run is 7.5 m at 5 m/s.
  expect(simulateFlow(buildBlock([11.5, 11])).holds).toEqual([
    {defenderId: 'blue-3', startMs: 1500, endMs: 2300},
  ]);
});

test('a run without isBlock holds nobody', () => {
  expect(listHeldIds(buildBlock([11.5, 11], {isBlock: false}))).toEqual([]);
});

test('a defender at exactly 2.5 m is held', () => {
  expect(listHeldIds(buildBlock([10, 12.5]))).toEqual(['blue-3']);
});

test('a defender at 2.6 m is not held', () => {
  expect(listHeldIds(buildBlock([10, 12.6]))).toEqual([]);
});

test('of two defenders in range, only the nearer is held', () => {
  expect(listHeldIds(buildBlock([10.2, 7.6]))).toEqual(['blue-2']);
});

test("the blocker's own marker is skipped even when it is nearer", () => {
  expect(listHeldIds(buildBlock([15.2, 9.3]))).toEqual(['blue-0']);
});

test('the goalkeeper is not held', () => {
  expect(listHeldIds(buildBlock([12.5, 2.8]))).toEqual([]);
});

test('a pinned defender is held', () => {
  expect(
    listHeldIds(movePiece(buildBlock([16, 22]), 'blue-3', {x: 16, y: 24})),
  ).toEqual(['blue-3']);
});

test('a recorded defender is not held', () => {
  expect(
    listHeldIds(
      recordDefenderTrack(buildBlock([16, 22]), 'blue-3', [
        {tMs: 0, x: 16, y: 24},
      ]),
    ),
  ).toEqual([]);
});

describe("when the pivot blocks the holder's marker and the holder dribbles away", () => {
  const simulation = simulateFlow(
    buildFlow({}, [
      moveAlong('red-3', [[11.5, 15.5]], {isBlock: true}),
      moveAlong('red-0', [[14, 18]], {waitMode: 'manual', waitMs: 1700}),
    ]),
  );
  const [{defenderId, startMs, endMs}] = simulation.holds;

  test("the holder's marker is the one held", () => {
    expect(defenderId).toBe('blue-0');
  });

  test('it stands still during the hold', () => {
    expect(getPosition(simulation, defenderId, endMs)).toEqual(
      getPosition(simulation, defenderId, startMs),
    );
  });

  test('it moves again after the hold', () => {
    expect(
      getDistance(
        getPosition(simulation, defenderId, endMs),
        getPosition(simulation, defenderId, endMs + 500),
      ),
    ).toBeGreaterThan(1);
  });
});
