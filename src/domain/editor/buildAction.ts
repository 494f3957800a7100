import {clampToCourt, toStoredPoint} from 'src/domain/court/court';
import {createAction} from 'src/domain/flow/factories';
import {getActingPlayers, getPiece} from 'src/domain/flow/pieces';
import type {FlowAction, Piece} from 'src/domain/flow/types';
import {
  getLastPoint,
  getPathLength,
  movePathStart,
  simplifyPath,
  smoothTrace,
  type Path,
} from 'src/domain/geometry/path';
import {
  findMinimum,
  getDistance,
  offsetToward,
  type Point,
} from 'src/domain/geometry/point';
import {MAX_PATH_LENGTH_M} from 'src/domain/limits';
import {RUN_SPEED_MPS, getTravelTimeMs} from 'src/domain/timeline/constants';
import {
  findHeldBallId,
  getTeamAt,
  type Possession,
} from 'src/domain/timeline/possession';
import {getTrackEndMs} from 'src/domain/timeline/track';
import {getRestPosition, type EntryContext} from './entryContext';
import {getDefaultShotTarget} from './hitTest';
import type {Rejection} from './rejection';

// Positions and traces in this file are in metres.
export const THROUGH_PASS_SNAP_M = 2;
/** Inside the win range, with a margin for rounding. */
const CHALLENGE_DISTANCE_M = 1.5;
const CHALLENGE_SNAP_M = 2.5;
const MIN_PATH_LENGTH_M = 0.5;
/** Leaves room for a later snap of the path's end. */
const MAX_TRACE_LENGTH_M = MAX_PATH_LENGTH_M - 50;
/** A traced kick that strays less than this from a straight line is straightened. */
const KICK_TOLERANCE_M = 0.8;

export type ActionResult = FlowAction | Rejection;

function isActingPlayer(context: EntryContext, pieceId: string): boolean {
  return getActingPlayers(context.flow).some(player => player.id === pieceId);
}

function checkPathLength(path: Path): Rejection | null {
  const lengthM = getPathLength(path);
  if (lengthM > MAX_TRACE_LENGTH_M) {
    return {reason: 'pathTooLong'};
  }
  return lengthM < MIN_PATH_LENGTH_M ? {reason: 'pathTooShort'} : null;
}

export function buildPass(
  context: EntryContext,
  targetId: string,
): ActionResult {
  const {selection} = context;
  if (!isActingPlayer(context, targetId)) {
    return {reason: 'notActingPlayer'};
  }
  return selection
    ? createAction('pass', selection.holderId, {
        targetId,
        ballId: selection.ballId,
      })
    : {reason: 'noHolder'};
}

/** Without a `target`, the shot goes inside the far post. */
export function buildShot(context: EntryContext, target?: Point): ActionResult {
  const {selection} = context;
  if (!selection) {
    return {reason: 'noHolder'};
  }
  const origin = getRestPosition(context, selection.holderId);
  const path = [origin, target ?? getDefaultShotTarget(origin)].map(
    toStoredPoint,
  );
  return createAction('shot', selection.holderId, {
    path,
    ballId: selection.ballId,
  });
}

/** Returns the balls that `actorId` may win. A player with no colour opposes everyone. */
function listOpposingPossessions(
  context: EntryContext,
  actorId: string,
): Possession[] {
  const getTeam = (pieceId: string): string | null =>
    getTeamAt(context.timeline, getPiece(context.flow, pieceId), Infinity);
  const actorTeam = getTeam(actorId);
  return context.possessions.filter(
    ({holderId}) =>
      holderId !== actorId &&
      (actorTeam === null || getTeam(holderId) !== actorTeam),
  );
}

/** In a drill, a run that ends on an opposing holder stops just inside the win range. */
function snapToChallenge(
  context: EntryContext,
  actorId: string,
  trace: Path,
): Path {
  const holderPositions = listOpposingPossessions(context, actorId).map(
    ({holderId}) => getRestPosition(context, holderId),
  );
  const holderPosition = findMinimum(
    holderPositions,
    position => getDistance(position, getLastPoint(trace)),
    CHALLENGE_SNAP_M,
  );
  if (context.flow.kind !== 'practice' || !holderPosition) {
    return trace;
  }
  const approach = trace.filter(
    (point, index) =>
      index === 0 || getDistance(point, holderPosition) > CHALLENGE_DISTANCE_M,
  );
  return [
    ...approach,
    offsetToward(holderPosition, getLastPoint(approach), CHALLENGE_DISTANCE_M),
  ];
}

/** Builds a dribble if the actor holds a ball, else a run. */
export function buildMovement(
  context: EntryContext,
  actorId: string,
  trace: Path,
): ActionResult {
  if (!isActingPlayer(context, actorId)) {
    return {reason: 'notActingPlayer'};
  }
  const ballId = findHeldBallId(
    context.timeline,
    actorId,
    context.selection?.ballId,
  );
  const isRestartPending =
    context.flow.setPlay !== 'none' &&
    context.timeline.actions.every(action => action.ballId === null);
  if (ballId !== null && isRestartPending) {
    return {reason: 'restartNeedsKick'};
  }
  const anchoredTrace = movePathStart(
    trace,
    getRestPosition(context, actorId),
  ).map(clampToCourt);
  const route = smoothTrace(
    ballId === null
      ? snapToChallenge(context, actorId, anchoredTrace)
      : anchoredTrace,
  );
  return (
    checkPathLength(route) ??
    createAction(ballId === null ? 'run' : 'dribble', actorId, {
      path: route.map(toStoredPoint),
      ballId,
    })
  );
}

/** Returns the player who can be at `destination` first. */
function findFirstArrival(
  context: EntryContext,
  players: readonly Piece[],
  destination: Point,
): Piece | undefined {
  const {actions, tracks} = context.timeline;
  const referenceMs =
    actions.filter(({ballId}) => ballId !== null).pop()?.computedEndMs ?? 0;
  return findMinimum(
    players,
    ({id}) =>
      Math.max(referenceMs, getTrackEndMs(tracks[id])) +
      getTravelTimeMs(
        getDistance(getRestPosition(context, id), destination),
        RUN_SPEED_MPS,
      ),
  );
}

export function buildThroughPass(
  context: EntryContext,
  trace: Path,
): ActionResult {
  const {selection} = context;
  if (!selection) {
    return {reason: 'noHolder'};
  }
  const anchoredTrace = movePathStart(
    trace,
    getRestPosition(context, selection.holderId),
  ).map(clampToCourt);
  const tracedRoute = smoothTrace(
    simplifyPath(anchoredTrace, KICK_TOLERANCE_M),
  );
  const tracedEnd = getLastPoint(tracedRoute);
  const teammates = getActingPlayers(context.flow).filter(
    ({id}) => id !== selection.holderId,
  );
  const runner = findMinimum(
    teammates,
    ({id}) => getDistance(getRestPosition(context, id), tracedEnd),
    THROUGH_PASS_SNAP_M,
  );
  const receiver = runner ?? findFirstArrival(context, teammates, tracedEnd);
  if (!receiver) {
    return {reason: 'noReceiver'};
  }
  const route = runner
    ? [...tracedRoute.slice(0, -1), getRestPosition(context, runner.id)]
    : tracedRoute;
  return (
    checkPathLength(route) ??
    createAction('throughPass', selection.holderId, {
      targetId: receiver.id,
      path: route.map(toStoredPoint),
      ballId: selection.ballId,
    })
  );
}

/** The actor challenges the nearest holder. */
export function buildWinBall(
  context: EntryContext,
  actorId: string,
): ActionResult {
  const actorPosition = getRestPosition(context, actorId);
  const possession = findMinimum(
    listOpposingPossessions(context, actorId),
    ({holderId}) =>
      getDistance(getRestPosition(context, holderId), actorPosition),
  );
  if (!possession) {
    return {
      reason: context.selection ? 'targetIsTeammate' : 'noHolder',
      pieceId: actorId,
    };
  }
  // A drill keeps one rule for turnovers, so a new one repeats the previous one's options.
  const previous = context.flow.actions
    .filter(({type}) => type === 'winBall')
    .pop();
  return createAction('winBall', actorId, {
    targetId: possession.holderId,
    ballId: possession.ballId,
    ...(previous && {winMode: previous.winMode, swapScope: previous.swapScope}),
  });
}
