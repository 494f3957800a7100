import {TICK_MS} from 'src/domain/defence/constants';
import {assignMark} from 'src/domain/editor/editDefence';
import {moveAlong, passTo} from 'src/domain/editor/script';
import {getDistance} from 'src/domain/geometry/point';
import {simulateFlow} from 'src/domain/simulation/simulateFlow';
import {buildFlow} from 'test/builders';
import {OUTFIELDER_IDS, getPosition, simulateWith} from './frames';
import {buildCirculation, buildCrossingRuns, buildFormationPlay} from './plays';

/** A negative `tickIndex` counts from the end. */
function listMarkIds({marks}, tickIndex) {
  return Object.values(marks).map(markIds => markIds.at(tickIndex));
}

describe('handovers', () => {
  test('ball circulation changes no mark', () => {
    const {marks} = simulateFlow(buildCirculation());
    expect(Object.values(marks).map(markIds => [...new Set(markIds)])).toEqual([
      ['red-0'],
      ['red-1'],
      ['red-2'],
      ['red-3'],
    ]);
  });

  test('the markers of two crossing runners swap marks', () => {
    expect(listMarkIds(simulateFlow(buildCrossingRuns()), -1)).toEqual([
      'red-0',
      'red-2',
      'red-1',
      'red-3',
    ]);
  });

  test('two runners that converge without crossing keep their markers', () => {
    const flow = buildFlow({}, [
      moveAlong('red-1', [[5, 15]]),
      moveAlong('red-2', [[15, 15]]),
    ]);
    expect(new Set(simulateFlow(flow).marks['blue-1'])).toEqual(
      new Set(['red-1']),
    );
  });
});

describe('user-assigned marks', () => {
  const flow = assignMark(buildCirculation(), 'blue-1', 'red-3');

  test('the defender keeps the assigned mark', () => {
    expect(new Set(simulateFlow(flow).marks['blue-1'])).toEqual(
      new Set(['red-3']),
    );
  });

  test('the defender starts goal-side of the assigned mark', () => {
    expect(
      getDistance(getPosition(simulateFlow(flow), 'blue-1', 0), {
        x: 10,
        y: 4.9,
      }),
    ).toBeCloseTo(0);
  });

  test('the other defenders mark the remaining attackers', () => {
    expect(listMarkIds(simulateFlow(flow), 0).sort()).toEqual([
      'red-0',
      'red-1',
      'red-2',
      'red-3',
    ]);
  });

  test('an assigned mark can be handed over later', () => {
    const {marks} = simulateFlow(
      assignMark(buildCrossingRuns(), 'blue-1', 'red-1'),
    );
    expect(marks['blue-1'].at(-1)).toBe('red-2');
  });

  test('of two assignments of one attacker, only the first applies', () => {
    const {marks} = simulateWith(buildFlow(), {
      marks: [
        {defenderId: 'blue-1', attackerId: 'red-3'},
        {defenderId: 'blue-2', attackerId: 'red-3'},
      ],
    });
    expect(OUTFIELDER_IDS.filter(id => marks[id][0] === 'red-3')).toEqual([
      'blue-1',
    ]);
  });
});

describe('the attacking goalkeeper', () => {
  test('is marked while it holds the ball in its own half', () => {
    expect(
      listMarkIds(simulateFlow(buildFormationPlay('goalClearance')), 0),
    ).toContain('red-goalkeeper');
  });

  test('is released after it passes from its own half', () => {
    const simulation = simulateFlow(
      buildFormationPlay('goalClearance', [passTo('red-1')]),
    );
    expect(listMarkIds(simulation, -1).sort()).toEqual([
      'red-0',
      'red-1',
      'red-2',
      'red-3',
    ]);
  });

  test('is marked after it runs into the attacking half', () => {
    const simulation = simulateFlow(
      buildFlow({}, [moveAlong('red-goalkeeper', [[14, 6]])]),
    );
    expect(listMarkIds(simulation, -1)).toContain('red-goalkeeper');
  });
});

describe('five against four', () => {
  test('the free attacker is a winger, the least dangerous one', () => {
    const simulation = simulateFlow(buildFormationPlay('powerPlay'));
    expect(listMarkIds(simulation, 0).sort()).toEqual([
      'red-0',
      'red-2',
      'red-3',
      'red-goalkeeper',
    ]);
  });

  test('a free receiver is marked on the first tick after the reaction delay', () => {
    const simulation = simulateFlow(
      buildFormationPlay('powerPlay', [passTo('red-1')]),
    );
    expect(listMarkIds(simulation, 250 / TICK_MS)).toContain('red-1');
  });

  test('the attackers near the goal stay marked when the free attacker receives', () => {
    const simulation = simulateFlow(
      buildFormationPlay('powerPlay', [passTo('red-1')]),
    );
    expect(listMarkIds(simulation, -1)).toEqual(
      expect.arrayContaining(['red-2', 'red-3']),
    );
  });

  test('a defender leaves its mark for a free attacker that runs at the goal', () => {
    const simulation = simulateFlow(
      buildFormationPlay('powerPlay', [moveAlong('red-1', [[11, 6]])]),
    );
    expect(listMarkIds(simulation, -1)).toContain('red-1');
  });
});
