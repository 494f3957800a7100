import {toPosition} from 'src/domain/court/court';
import {getLastPoint} from 'src/domain/geometry/path';
import {
  buildAnnotation,
  buildFlow,
  buildParalela,
  buildPassSteps,
} from 'test/builders';
import {buildPass} from './buildAction';
import {
  changeReceiver,
  deleteAction,
  insertAction,
  moveAction,
  redrawAction,
} from './editActions';
import {createEntryContext} from './entryContext';
import {moveAlong} from './script';

const RUN_STEPS = [
  moveAlong('red-1', [[3, 8]]),
  moveAlong('red-2', [[17, 8]]),
  moveAlong('red-3', [[7, 4]]),
];

function buildAnnotatedFlow(actionIndex) {
  return {
    ...buildFlow({}, RUN_STEPS),
    annotations: [buildAnnotation({actionIndex})],
  };
}

function insertPass(flow, actionIndex, targetId) {
  return insertAction(
    flow,
    actionIndex,
    buildPass(createEntryContext(flow, actionIndex), targetId),
  );
}

describe('the action cap', () => {
  test('rejects a 51st action', () => {
    expect(insertPass(buildFlow({}, buildPassSteps(50)), 50, 'red-1')).toEqual({
      reason: 'actionLimit',
    });
  });

  test('still allows editing', () => {
    expect(
      changeReceiver(buildFlow({}, buildPassSteps(50)), 49, 'red-1').actions[49]
        .targetId,
    ).toBe('red-1');
  });
});

describe('annotations', () => {
  test('follow a moved action', () => {
    expect(
      moveAction(buildAnnotatedFlow(0), 0, 2).annotations[0].actionIndex,
    ).toBe(2);
  });

  test('follow their action past an insertion', () => {
    expect(
      insertPass(buildAnnotatedFlow(1), 0, 'red-3').annotations[0].actionIndex,
    ).toBe(2);
  });

  test.each([
    [2, 1],
    [0, 0],
  ])(
    'of the deleted action %i move to index %i',
    (actionIndex, expectedIndex) => {
      expect(
        deleteAction(buildAnnotatedFlow(actionIndex), actionIndex)
          .annotations[0].actionIndex,
      ).toBe(expectedIndex);
    },
  );
});

test('deleting an action keeps the later ones', () => {
  expect(
    deleteAction(buildParalela(), 0).actions.map(({type}) => type),
  ).toEqual(['run', 'throughPass', 'shot']);
});

test('redrawing a run moves the through pass that met it', () => {
  const flow = redrawAction(buildParalela(), 1, [
    {x: 10, y: 19},
    {x: 15, y: 4},
  ]);
  expect(toPosition(getLastPoint(flow.actions[2].path))).toEqual({x: 15, y: 4});
});

test('a pass cannot be changed to go to its own actor', () => {
  expect(changeReceiver(buildParalela(), 0, 'red-0').reason).toBe('passToSelf');
});

test('nothing can be added after an invalid action', () => {
  expect(
    insertPass(changeReceiver(buildParalela(), 0, 'red-1'), 4, 'red-3'),
  ).toEqual({reason: 'earlierActionInvalid'});
});
