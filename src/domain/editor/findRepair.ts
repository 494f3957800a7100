import type {Flow} from 'src/domain/flow/types';
import {computeTimeline} from 'src/domain/timeline/computeTimeline';
import {buildMovement} from './buildAction';
import {deleteAction, insertAction, replaceAction} from './editActions';
import {createEntryContext, getRestPosition} from './entryContext';
import {isRejection} from './rejection';

export interface Repair {
  readonly type: 'useHolder' | 'convertToRun' | 'fitWait' | 'addRun' | 'delete';
  /** The holder for "useHolder". */
  readonly pieceId?: string;
  readonly flow: Flow;
}

function listRepairs(flow: Flow, actionIndex: number): Repair[] {
  const action = flow.actions[actionIndex];
  if (action.type === 'dribble') {
    return [
      {
        type: 'convertToRun',
        flow: replaceAction(flow, actionIndex, {type: 'run', ballId: null}),
      },
    ];
  }
  const context = createEntryContext(flow, actionIndex, action.ballId);
  if (!context.selection) {
    return [];
  }
  const {holderId, ballId} = context.selection;
  if (action.type !== 'winBall') {
    return [
      {
        type: 'useHolder',
        pieceId: holderId,
        flow: replaceAction(flow, actionIndex, {actorId: holderId, ballId}),
      },
    ];
  }
  const fittedFlow = replaceAction(flow, actionIndex, {
    targetId: holderId,
    ballId,
    waitMode: 'auto',
  });
  const approach = [action.actorId, holderId].map(id =>
    getRestPosition(context, id),
  );
  const flowWithRun = insertAction(
    fittedFlow,
    actionIndex,
    buildMovement(context, action.actorId, approach),
  );
  return [
    {
      type: holderId === action.targetId ? 'fitWait' : 'useHolder',
      pieceId: holderId,
      flow: fittedFlow,
    },
    ...(isRejection(flowWithRun)
      ? []
      : [{type: 'addRun' as const, flow: flowWithRun}]),
  ];
}

/** Returns the smallest change that makes the invalid action at `actionIndex` play, else its deletion. */
export function findRepair(flow: Flow, actionIndex: number): Repair {
  const {id} = flow.actions[actionIndex];
  const repair = listRepairs(flow, actionIndex).find(candidate =>
    computeTimeline(candidate.flow).actions.some(
      ({action}) => action.id === id,
    ),
  );
  return repair ?? {type: 'delete', flow: deleteAction(flow, actionIndex)};
}
