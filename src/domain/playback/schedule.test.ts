import {moveAlong, passTo} from 'src/domain/editor/script';
import {evaluateSeries} from 'src/domain/geometry/series';
import {simulateFlow} from 'src/domain/simulation/simulateFlow';
import {
  buildAnnotation,
  buildBall,
  buildDrill,
  buildPlayer,
} from 'test/builders';
import {buildPlaybackSchedule, getActionIndexAt, getMomentAt} from './schedule';

// The pass lasts 500 ms. Both runs start at 900 ms and end at 1900 ms.
const FLOW = buildDrill(
  [
    buildPlayer('red-1', 2, 20),
    buildPlayer('red-2', 18, 20),
    buildPlayer('red-3', 2, 4),
    buildBall('ball', 2, 20),
  ],
  [
    passTo('red-2'),
    moveAlong('red-1', [[7, 20]]),
    moveAlong('red-3', [[7, 4]]),
  ],
);

function buildSchedule(...annotatedIndexes) {
  return buildPlaybackSchedule(
    simulateFlow(FLOW),
    annotatedIndexes.map(actionIndex => buildAnnotation({actionIndex})),
  );
}

test('without annotations, elapsed time equals computed time', () => {
  expect(getMomentAt(buildSchedule(), 1400)).toEqual({
    tMs: 1400,
    actionIndex: 2,
  });
});

test.each([
  [900, {tMs: 900, actionIndex: 1}],
  [2399, {tMs: 900, actionIndex: 1}],
  [2900, {tMs: 1400, actionIndex: 2}],
])(
  'with action 1 annotated, %i ms of playback shows %j',
  (elapsedMs, expectedMoment) => {
    expect(getMomentAt(buildSchedule(1), elapsedMs)).toEqual(expectedMoment);
  },
);

test('an action is held once however many annotations it has', () => {
  expect(buildSchedule(0, 0, 2).durationMs).toBe(1900 + 2 * 1500);
});

test('the scrubber reaches actions that share a start time', () => {
  const schedule = buildSchedule();
  const actionIndexes = Array.from({length: 11}, (_, step) =>
    getActionIndexAt(
      schedule,
      evaluateSeries(schedule.scrubberToCursor, step / 10),
    ),
  );
  expect([...new Set(actionIndexes)]).toEqual([0, 1, 2]);
});
