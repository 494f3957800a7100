import {checkPlay} from 'src/domain/check-play/checkPlay';
import {getLastPoint} from 'src/domain/geometry/path';
import {getDistance} from 'src/domain/geometry/point';
import {listSampleIds} from 'src/domain/samples/catalog';
import {simulateSample} from 'test/simulateSample';
import {FIXO, LEFT_ALA, PIVOT, RIGHT_ALA} from './roles';

describe.each(listSampleIds('tactics'))('%s', id => {
  const {flow, simulation} = simulateSample(id);

  test('has no blocked pass against its own approach', () => {
    expect(
      checkPlay(flow, simulation).filter(({verdict}) => verdict === 'blocked'),
    ).toEqual([]);
  });

  test('ends with a shot', () => {
    expect(flow.actions.at(-1).type).toBe('shot');
  });
});

test('in the one-two, the passer gets the ball back at least 5 m further forward', () => {
  const [pass, returnPass] = simulateSample('oneTwo')
    .listActions('pass', 'throughPass')
    .slice(-2);
  expect(returnPass.action.targetId).toBe(pass.action.actorId);
  expect(
    pass.route[0].y - getLastPoint(returnPass.route).y,
  ).toBeGreaterThanOrEqual(5);
});

test('in the paralela, the through pass stays within 2 m of the touchline', () => {
  const [pass] = simulateSample('paralela').listActions('throughPass');
  expect(Math.min(...pass.route.map(({x}) => x))).toBeGreaterThanOrEqual(18);
});

test('in the diagonal, the through pass goes forward to the far side', () => {
  const [{route}] = simulateSample('diagonal').listActions('throughPass');
  expect(route[0].x - getLastPoint(route).x).toBeGreaterThan(7);
  expect(route[0].y - getLastPoint(route).y).toBeGreaterThan(7);
});

describe('in the pivot lay-off', () => {
  const [layOff, cross] = simulateSample('pivotLayOff')
    .listActions('pass')
    .slice(-2);

  test('the pivot plays the ball backwards', () => {
    expect(layOff.action.actorId).toBe(PIVOT);
    expect(getLastPoint(layOff.route).y).toBeGreaterThan(layOff.route[0].y);
  });

  test('the last pass goes from the right to the left post', () => {
    expect(cross.route[0].x).toBeGreaterThan(10);
    expect(getDistance(getLastPoint(cross.route), {x: 8.5, y: 0})).toBeLessThan(
      3.5,
    );
  });
});

test('in the eight, the three back players rotate one position each loop', () => {
  const runs = simulateSample('eight').listActions('run').slice(0, 4);
  const getLane = ({x}) =>
    ['left', 'center', 'center', 'right'][Math.floor(x / 5)];
  expect(
    runs.map(({action, route}) => [
      action.actorId,
      getLane(route[0]),
      getLane(getLastPoint(route)),
    ]),
  ).toEqual([
    [FIXO, 'center', 'left'],
    [LEFT_ALA, 'left', 'center'],
    [LEFT_ALA, 'center', 'right'],
    [RIGHT_ALA, 'right', 'center'],
  ]);
});

describe.each([
  ['kickInBlock', 'kickin'],
  ['cornerVolley', 'corner'],
])('%s', (id, setPlay) => {
  const {flow, simulation, listActions} = simulateSample(id);
  const [pass, shot] = listActions('pass', 'shot');

  test(`starts from a ${setPlay}`, () => {
    expect(flow.setPlay).toBe(setPlay);
  });

  test('holds a defender while the pass travels', () => {
    const [hold] = simulation.holds;
    expect(hold.startMs).toBeLessThan(pass.computedEndMs);
    expect(hold.endMs).toBeGreaterThan(pass.computedStartMs);
  });

  test('ends with a first-time shot', () => {
    expect(shot.computedStartMs).toBe(pass.computedEndMs);
  });
});

test('the corner is lofted to the volley', () => {
  const [pass] = simulateSample('cornerVolley').listActions('pass');
  expect(pass.action.passStyle).toBe('lofted');
});

describe('the goal clearance', () => {
  const {flow, listActions, getPosition} = simulateSample('goalClearance');
  const [clearance] = listActions('pass');
  const defenderYs = flow.pieces
    .filter(({type}) => type === 'defender')
    .map(({id}) => getPosition(id, clearance.computedStartMs).y);

  test('is played against a full press', () => {
    expect(flow.defenceSettings.approach).toBe('full');
  });

  test('is thrown over at least three defenders', () => {
    const landingY = getLastPoint(clearance.route).y;
    expect(clearance.action).toMatchObject({
      actorId: 'red-goalkeeper',
      passStyle: 'lofted',
    });
    expect(defenderYs.filter(y => y > landingY).length).toBeGreaterThanOrEqual(
      3,
    );
  });

  test('is taken with every defender outside the penalty area', () => {
    expect(Math.max(...defenderYs)).toBeLessThan(34);
  });
});
