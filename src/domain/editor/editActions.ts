import {toPosition} from 'src/domain/court/court';
import type {Flow, FlowAction} from 'src/domain/flow/types';
import {getLastPoint, type Path} from 'src/domain/geometry/path';
import {getDistance} from 'src/domain/geometry/point';
import {MAX_ACTION_COUNT} from 'src/domain/limits';
import {computeAutoWaits} from 'src/domain/timeline/computeAutoWaits';
import {computeTimelineBefore} from 'src/domain/timeline/computeTimeline';
import type {InvalidAction} from 'src/domain/timeline/types';
import {
  THROUGH_PASS_SNAP_M,
  buildMovement,
  buildShot,
  buildThroughPass,
  type ActionResult,
} from './buildAction';
import {createEntryContext, type EntryContext} from './entryContext';
import {isRejection, type EditResult, type Rejection} from './rejection';

export type ActionOptions = Partial<
  Pick<
    FlowAction,
    | 'receive'
    | 'passStyle'
    | 'waitMs'
    | 'waitMode'
    | 'winMode'
    | 'swapScope'
    | 'isBlock'
  >
>;

export function refitWaits(flow: Flow): Flow {
  return {...flow, actions: computeAutoWaits(flow)};
}

/** Replaces the actions. Annotations follow their action, or its nearest earlier survivor. */
export function setActions(flow: Flow, actions: readonly FlowAction[]): Flow {
  const annotations = flow.annotations.map(annotation => {
    const survivorIndexes = flow.actions
      .slice(0, annotation.actionIndex + 1)
      .map(({id}) => actions.findIndex(action => action.id === id))
      .filter(index => index >= 0);
    return {...annotation, actionIndex: survivorIndexes.pop() ?? 0};
  });
  return refitWaits({...flow, actions, annotations});
}

export function replaceAction(
  flow: Flow,
  actionIndex: number,
  fields: Partial<FlowAction>,
): Flow {
  return setActions(
    flow,
    flow.actions.map((action, index) =>
      index === actionIndex ? {...action, ...fields} : action,
    ),
  );
}

export function explainInvalidAction(
  flow: Flow,
  {actionIndex, reason}: InvalidAction,
): Rejection {
  const {actorId, targetId} = flow.actions[actionIndex];
  return {reason, pieceId: reason === 'targetHasNoBall' ? targetId : actorId};
}

/** Returns `flow` if it plays up to and including `actionIndex`. */
function requirePlayable(flow: Flow, actionIndex: number): EditResult {
  const {invalidAction} = computeTimelineBefore(flow, actionIndex + 1);
  if (!invalidAction) {
    return flow;
  }
  return invalidAction.actionIndex === actionIndex
    ? explainInvalidAction(flow, invalidAction)
    : {reason: 'earlierActionInvalid'};
}

function insertElement<Element>(
  elements: readonly Element[],
  index: number,
  element: Element,
): Element[] {
  return [...elements.slice(0, index), element, ...elements.slice(index)];
}

export function insertAction(
  flow: Flow,
  actionIndex: number,
  action: ActionResult,
): EditResult {
  if (flow.actions.length >= MAX_ACTION_COUNT) {
    return {reason: 'actionLimit'};
  }
  return isRejection(action)
    ? action
    : requirePlayable(
        setActions(flow, insertElement(flow.actions, actionIndex, action)),
        actionIndex,
      );
}

export function deleteAction(flow: Flow, actionIndex: number): Flow {
  return setActions(
    flow,
    flow.actions.filter((_, index) => index !== actionIndex),
  );
}

export function moveAction(
  flow: Flow,
  fromIndex: number,
  toIndex: number,
): Flow {
  const otherActions = flow.actions.filter((_, index) => index !== fromIndex);
  return setActions(
    flow,
    insertElement(otherActions, toIndex, flow.actions[fromIndex]),
  );
}

export function changeReceiver(
  flow: Flow,
  actionIndex: number,
  targetId: string,
): EditResult {
  return flow.actions[actionIndex].actorId === targetId
    ? {reason: 'passToSelf', pieceId: targetId}
    : replaceAction(flow, actionIndex, {targetId});
}

function rebuildAction(
  context: EntryContext,
  action: FlowAction,
  trace: Path,
): ActionResult {
  if (action.type === 'throughPass') {
    return buildThroughPass(context, trace);
  }
  return action.type === 'shot'
    ? buildShot(context, getLastPoint(trace))
    : buildMovement(context, action.actorId, trace);
}

/** Moves the end of the through pass that met the run at `runIndex` to the run's new end. */
function retargetThroughPass(
  flow: Flow,
  runIndex: number,
  previousPath: Path,
): Flow {
  const {actorId, path} = flow.actions[runIndex];
  const nextIndex = flow.actions.findIndex(
    (action, index) =>
      index > runIndex && [action.actorId, action.targetId].includes(actorId),
  );
  const next = flow.actions[nextIndex];
  const metRun =
    next?.type === 'throughPass' &&
    next.targetId === actorId &&
    getDistance(
      toPosition(getLastPoint(next.path)),
      toPosition(getLastPoint(previousPath)),
    ) <= THROUGH_PASS_SNAP_M;
  return metRun
    ? replaceAction(flow, nextIndex, {path: [next.path[0], getLastPoint(path)]})
    : flow;
}

/** Replaces the path of a run, dribble, through pass or shot, keeping its options. `trace` is in metres. */
export function redrawAction(
  flow: Flow,
  actionIndex: number,
  trace: Path,
): EditResult {
  const action = flow.actions[actionIndex];
  const rebuilt = rebuildAction(
    createEntryContext(flow, actionIndex, action.ballId),
    action,
    trace,
  );
  if (isRejection(rebuilt)) {
    return rebuilt;
  }
  const {type, actorId, targetId, ballId, path} = rebuilt;
  const redrawnFlow = replaceAction(flow, actionIndex, {
    type,
    actorId,
    targetId,
    ballId,
    path,
    isBlock: action.isBlock && type === 'run',
  });
  return requirePlayable(
    type === 'run'
      ? retargetThroughPass(redrawnFlow, actionIndex, action.path)
      : redrawnFlow,
    actionIndex,
  );
}
