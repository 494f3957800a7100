import {isPlayer} from 'src/domain/flow/pieces';
import {getLastPoint} from 'src/domain/geometry/path';
import {getDistance} from 'src/domain/geometry/point';
import {getTeamAt} from 'src/domain/timeline/possession';
import {simulateSample} from 'test/simulateSample';

function listFinalTeamIds({flow, simulation}, team) {
  return flow.pieces
    .filter(piece => getTeamAt(simulation.timeline, piece, Infinity) === team)
    .map(({id}) => id);
}

test('in the square, each of the first four passers runs to where the pass went', () => {
  const {listActions} = simulateSample('square');
  const runs = listActions('run');
  for (const pass of listActions('pass').slice(0, 4)) {
    const run = runs.find(({action}) => action.actorId === pass.action.actorId);
    expect(getLastPoint(run.route)).toEqual(getLastPoint(pass.route));
  }
});

test('the 4v2 is still a 4v2 after the turnover, with two new defenders', () => {
  const sample = simulateSample('keepAway');
  expect(listFinalTeamIds(sample, 'red')).toEqual([
    'red-2',
    'red-3',
    'blue-5',
    'blue-6',
  ]);
  expect(listFinalTeamIds(sample, 'blue')).toEqual(['red-1', 'red-4']);
});

describe('in the three-colour rondo', () => {
  const {flow, simulation, getPosition} = simulateSample('threeColorRondo');

  /** The cones enclose x 3–17 and y 15–28. */
  function listTeamsInsideCones(tMs) {
    return flow.pieces
      .filter(isPlayer)
      .filter(({id}) => {
        const {x, y} = getPosition(id, tMs);
        return x > 4 && x < 16 && y > 16 && y < 27;
      })
      .map(({team}) => team);
  }

  test('the colour that loses the ball moves inside', () => {
    expect(listTeamsInsideCones(0)).toEqual(['blue', 'blue', 'blue']);
    expect(listTeamsInsideCones(simulation.durationMs)).toEqual([
      'red',
      'red',
      'red',
    ]);
  });

  test('nobody changes colour', () => {
    expect(simulation.timeline.teamChanges).toEqual([]);
  });
});

test('in the two-ball square, both balls are always passed together', () => {
  const passes = simulateSample('twoBallSquare').listActions('pass');
  const listStartsMs = id =>
    passes
      .filter(({ballId}) => ballId === id)
      .map(pass => pass.computedStartMs);
  // Each pass covers 10 m at 12 m/s and is stopped for 400 ms.
  const expectedStartsMs = [0, 1233, 2466, 3699];
  expect(listStartsMs('ball-1')).toEqual(expectedStartsMs);
  expect(listStartsMs('ball-2')).toEqual(expectedStartsMs);
});

test('in the wall pass drill, each shooter gets the ball back from the wall player', () => {
  const kicks = simulateSample('wallPass').listActions(
    'pass',
    'throughPass',
    'shot',
  );
  expect(kicks.map(({action}) => action)).toMatchObject(
    ['red-1', 'red-2'].flatMap(shooterId => [
      {actorId: shooterId, targetId: 'yellow-5'},
      {actorId: 'yellow-5', targetId: shooterId},
      {actorId: shooterId, type: 'shot'},
    ]),
  );
});

test('in the ladder drill, each receiver arrives through the ladder', () => {
  const {listActions, getPosition} = simulateSample('ladder');
  // The ladder's centre is 4 m, or 800 ms, before the point of reception.
  const ladderDistancesM = listActions('pass').map(({action, computedEndMs}) =>
    getDistance(
      getPosition(action.targetId, computedEndMs - 800),
      getPosition('ladder', 0),
    ),
  );
  expect(ladderDistancesM).toEqual(Array(3).fill(expect.closeTo(0, 0)));
});

test('in the counter-attack, all three attackers play the ball against two defenders', () => {
  const sample = simulateSample('counterAttack');
  const kickerIds = sample
    .listActions('pass', 'shot')
    .map(({action}) => action.actorId);
  expect(kickerIds).toEqual(['red-1', 'red-3', 'red-2']);
  expect(listFinalTeamIds(sample, 'blue')).toHaveLength(2);
});

test('the four-goal game goes right first and scores in the left goal', () => {
  const {listActions, getPosition} = simulateSample('fourGoalGame');
  const [firstPass] = listActions('pass');
  const [shot] = listActions('shot');
  expect(getLastPoint(firstPass.route).x).toBeGreaterThan(15);
  expect(getLastPoint(shot.route)).toEqual(getPosition('blue-left-goal', 0));
});
