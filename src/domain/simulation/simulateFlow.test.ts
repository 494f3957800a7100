import {simulateDefence} from 'src/domain/defence/simulateDefence';
import {updatePieces} from 'src/domain/editor/editPieces';
import {moveAlong, passTo, shootAt} from 'src/domain/editor/script';
import {getDistance} from 'src/domain/geometry/point';
import {buildFlow, buildParalela} from 'test/builders';
import {
  getPosition,
  listOutfielderPositions,
  simulateWith,
} from 'test/defence/frames';
import {simulateFlow, simulateStart} from './simulateFlow';

test('the same flow gives the same simulation', () => {
  const flow = buildParalela();
  expect(simulateFlow(flow)).toEqual(simulateFlow(flow));
});

test('there is one mark for each tick', () => {
  const {marks, durationMs} = simulateFlow(buildParalela());
  expect(marks['blue-0']).toHaveLength(durationMs / 50 + 1);
});

describe('the start', () => {
  const expectedPositions = listOutfielderPositions(
    simulateFlow(buildFlow()),
    0,
  );

  test('does not depend on the actions', () => {
    const flow = buildFlow({}, [
      moveAlong('red-3', [[10, 3]]),
      passTo('red-2'),
    ]);
    expect(listOutfielderPositions(simulateFlow(flow), 0)).toEqual(
      expectedPositions,
    );
  });

  test("does not depend on an unpinned defender's stored position", () => {
    const flow = updatePieces(buildFlow(), ['blue-3'], {x: 0.4, y: 0.05});
    expect(listOutfielderPositions(simulateFlow(flow), 0)).toEqual(
      expectedPositions,
    );
  });

  test('is where simulateStart leaves the defenders', () => {
    expect(listOutfielderPositions(simulateStart(buildParalela()))).toEqual(
      expectedPositions,
    );
  });
});

describe('the duration', () => {
  // The pass ends at 266 ms.
  const pass = buildFlow({}, [passTo('red-2')]);

  test('is 0 without actions', () => {
    expect(simulateFlow(buildFlow()).durationMs).toBe(0);
  });

  test('ends as soon as the defence is at rest', () => {
    const simulation = simulateFlow(pass);
    const lastStepM = getDistance(
      getPosition(simulation, 'blue-0', simulation.durationMs - 50),
      getPosition(simulation, 'blue-0'),
    );
    expect(simulation.durationMs).toBeLessThan(2250);
    expect(lastStepM).toBeLessThan(0.01);
  });

  test('ends on the last tick within 2 s of the last action if the defence is still moving', () => {
    expect(simulateWith(pass, {speed: 0.5, reactionS: 1}).durationMs).toBe(
      2250,
    );
  });

  test.each(['manual', 'none'])(
    'equals that of the actions in defenceMode %s',
    defenceMode => {
      expect(simulateFlow({...pass, defenceMode}).durationMs).toBe(266);
    },
  );
});

test('maxTimeMs gives a prefix of the full simulation', () => {
  const flow = buildParalela();
  const {timeline, tracks} = simulateFlow(flow);
  expect(simulateDefence(flow, timeline, 1000).tracks['blue-0'].xs).toEqual(
    tracks['blue-0'].xs.slice(0, 21),
  );
});

test.each(['blue-1', 'blue-goalkeeper'])(
  'after a shot, %s follows neither the ball nor a run',
  id => {
    const simulation = simulateFlow(
      buildFlow({}, [
        shootAt([9, 0], {waitMode: 'manual', waitMs: 1000}),
        moveAlong('red-1', [[1, 22]]),
      ]),
    );
    expect(getPosition(simulation, id)).toEqual(
      getPosition(simulation, id, 1000),
    );
  },
);

test('the defenders of a drill do not move by themselves', () => {
  const {tracks, timeline} = simulateFlow({
    ...buildParalela(),
    kind: 'practice',
  });
  expect(tracks).toEqual(timeline.tracks);
});
