import {computeTimeline} from 'src/domain/timeline/computeTimeline';
import {buildBall, buildDrill, buildFlow, buildPlayer} from 'test/builders';
import {changeReceiver} from './editActions';
import {findRepair} from './findRepair';
import {movePiece} from './movePiece';
import {moveAlong, passTo, winBall} from './script';

test('a pass by a player with no ball is given to the holder', () => {
  const flow = changeReceiver(
    buildFlow({}, [passTo('red-2'), passTo('red-3')]),
    0,
    'red-1',
  );
  expect(findRepair(flow, 1)).toMatchObject({
    type: 'useHolder',
    flow: {actions: [{}, {actorId: 'red-1', targetId: 'red-3'}]},
  });
});

test('a pass to the player who already has the ball is deleted', () => {
  const flow = changeReceiver(
    buildFlow({}, [passTo('red-2'), passTo('red-3')]),
    0,
    'red-3',
  );
  expect(findRepair(flow, 1)).toMatchObject({
    type: 'delete',
    flow: {actions: [{}]},
  });
});

test('a dribble without the ball becomes a run', () => {
  const flow = changeReceiver(
    buildFlow({}, [passTo('red-2'), moveAlong('red-2', [[17, 8]])]),
    0,
    'red-1',
  );
  expect(findRepair(flow, 1).flow.actions[1].type).toBe('run');
});

test('a win that is out of range gets a run to the holder', () => {
  const drill = buildDrill(
    [
      buildPlayer('red-1', 5, 10),
      buildPlayer('blue-2', 6, 10),
      buildBall('ball', 5, 10),
    ],
    [winBall('blue-2')],
  );
  const {flow} = findRepair(movePiece(drill, 'blue-2', {x: 12, y: 10}), 0);
  expect(computeTimeline(flow).actions.map(({action}) => action.type)).toEqual([
    'run',
    'winBall',
  ]);
});
