import {assignMark, recordDefenderTrack} from 'src/domain/editor/editDefence';
import {movePiece} from 'src/domain/editor/movePiece';
import {passTo} from 'src/domain/editor/script';
import {getDistance} from 'src/domain/geometry/point';
import {simulateFlow} from 'src/domain/simulation/simulateFlow';
import {buildFlow} from 'test/builders';
import {
  OUTFIELDER_IDS,
  getMinDistance,
  getPosition,
  listTickTimesMs,
} from './frames';
import {buildCirculation} from './plays';

const RECORDING = [
  {tMs: 0, x: 2, y: 12},
  {tMs: 4000, x: 18, y: 12},
];

function listDistinctPositions(simulation, pieceId) {
  const positions = listTickTimesMs(simulation).map(tMs =>
    getPosition(simulation, pieceId, tMs),
  );
  return positions.filter(
    (position, index) =>
      index === 0 || getDistance(position, positions[index - 1]) > 0,
  );
}

function getMinTeammateDistance(simulation, pieceId) {
  return Math.min(
    ...OUTFIELDER_IDS.filter(id => id !== pieceId).map(id =>
      getMinDistance(simulation, pieceId, id),
    ),
  );
}

describe('a pinned defender', () => {
  const pinPosition = {x: 12, y: 12};
  const flow = movePiece(buildCirculation(), 'blue-0', pinPosition);

  test('never moves', () => {
    expect(listDistinctPositions(simulateFlow(flow), 'blue-0')).toEqual([
      pinPosition,
    ]);
  });

  test.each(['blue-1', 'blue-2', 'blue-3', 'blue-goalkeeper'])(
    'does not stop %s from moving',
    id => {
      expect(
        listDistinctPositions(simulateFlow(flow), id).length,
      ).toBeGreaterThan(10);
    },
  );

  test('holds no mark, even an assigned one', () => {
    expect(
      simulateFlow(assignMark(flow, 'blue-0', 'red-0')).marks,
    ).not.toHaveProperty('blue-0');
  });

  test('leaves the holder to another defender', () => {
    const startMarkIds = Object.values(simulateFlow(flow).marks).map(
      ([markId]) => markId,
    );
    expect(startMarkIds).toContain('red-0');
  });

  test('is avoided by the automatic defenders', () => {
    expect(
      getMinTeammateDistance(simulateFlow(flow), 'blue-0'),
    ).toBeGreaterThan(1.2);
  });

  test('that is goal-side of the pivot lets the others keep their marks', () => {
    const {marks} = simulateFlow(
      movePiece(buildFlow(), 'blue-3', {x: 10, y: 5}),
    );
    expect(marks).toEqual({
      'blue-0': ['red-0'],
      'blue-1': ['red-1'],
      'blue-2': ['red-2'],
    });
  });

  test('ignores its recorded track', () => {
    const recordedFlow = recordDefenderTrack(
      buildCirculation(),
      'blue-0',
      RECORDING,
    );
    const simulation = simulateFlow(
      movePiece(recordedFlow, 'blue-0', pinPosition),
    );
    expect(listDistinctPositions(simulation, 'blue-0')).toEqual([pinPosition]);
  });

  test('can be the goalkeeper', () => {
    const simulation = simulateFlow(
      movePiece(flow, 'blue-goalkeeper', {x: 9, y: 1}),
    );
    expect(listDistinctPositions(simulation, 'blue-goalkeeper')).toEqual([
      {x: 9, y: 1},
    ]);
  });
});

describe('a recorded defender', () => {
  const flow = recordDefenderTrack(buildCirculation(), 'blue-1', RECORDING);

  test.each(['auto', 'manual'])('follows its track in %s mode', defenceMode => {
    expect(
      getPosition(simulateFlow({...flow, defenceMode}), 'blue-1', 1000),
    ).toEqual({x: 6, y: 12});
  });

  test('can be the goalkeeper', () => {
    const simulation = simulateFlow(
      recordDefenderTrack(buildCirculation(), 'blue-goalkeeper', RECORDING),
    );
    expect(getPosition(simulation, 'blue-goalkeeper', 1000)).toEqual({
      x: 6,
      y: 12,
    });
  });

  test('holds no mark', () => {
    expect(simulateFlow(flow).marks).not.toHaveProperty('blue-1');
  });

  test('is avoided by the automatic defenders', () => {
    expect(
      getMinTeammateDistance(simulateFlow(flow), 'blue-1'),
    ).toBeGreaterThan(1.2);
  });

  test.each([
    [1500, 1500],
    [60000, 2250],
  ])(
    'whose track ends at %d ms extends a 266 ms pass to %d ms',
    (tMs, expectedDurationMs) => {
      const pass = buildFlow({defenceMode: 'manual'}, [passTo('red-2')]);
      const simulation = simulateFlow(
        recordDefenderTrack(pass, 'blue-1', [RECORDING[0], {tMs, x: 5, y: 5}]),
      );
      expect(simulation.durationMs).toBe(expectedDurationMs);
    },
  );
});

test('a track without keyframes has no effect', () => {
  const flow = buildCirculation();
  const defenderTracks = [{pieceId: 'blue-1', keyframes: []}];
  expect(simulateFlow({...flow, defenderTracks}).tracks).toEqual(
    simulateFlow(flow).tracks,
  );
});

test.each(['blue-1', 'blue-goalkeeper'])(
  'in manual mode %s stands at its stored position',
  id => {
    const flow = movePiece({...buildCirculation(), defenceMode: 'manual'}, id, {
      x: 4,
      y: 4,
    });
    expect(listDistinctPositions(simulateFlow(flow), id)).toEqual([
      {x: 4, y: 4},
    ]);
  },
);
