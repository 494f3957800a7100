import {isPassType} from 'src/domain/flow/factories';
import {DISTANCE_EPSILON_M, getPiece} from 'src/domain/flow/pieces';
import type {FlowAction} from 'src/domain/flow/types';
import {getDistance} from 'src/domain/geometry/point';
import {RECEIVE_DELAYS_MS, WIN_BALL_RANGE_M} from './constants';
import {findHeldBallId} from './possession';
import {getTargetId} from './routes';
import {scheduleKick} from './scheduleKick';
import {scheduleMovement} from './scheduleMovement';
import {getSwappableTeam, scheduleWinBall} from './scheduleWinBall';
import type {TimelineState} from './state';
import {sampleTrack} from './track';
import type {InvalidActionReason, TimedAction} from './types';

function findActionBallId(
  state: TimelineState,
  action: FlowAction,
): string | null {
  return findHeldBallId(
    state,
    action.type === 'winBall' ? action.targetId : action.actorId,
    action.ballId,
  );
}

/** Returns the time from which the action's waitMs is counted. */
export function getReferenceMs(
  state: TimelineState,
  action: FlowAction,
): number {
  const ballId = findActionBallId(state, action);
  if (ballId === null) {
    return state.referenceMs;
  }
  const ballReadyMs = state.ballReadyMs.get(ballId) ?? 0;
  return state.flow.ballTimingMode === 'concurrent'
    ? ballReadyMs
    : Math.max(ballReadyMs, state.referenceMs);
}

function validateWinBall(
  state: TimelineState,
  action: FlowAction,
): InvalidActionReason | null {
  const winner = getPiece(state.flow, action.actorId);
  const loser = getPiece(state.flow, getTargetId(action));
  const winnerTeam = getSwappableTeam(state, winner);
  if (
    winner === loser ||
    (winnerTeam !== null && winnerTeam === getSwappableTeam(state, loser))
  ) {
    return 'targetIsTeammate';
  }
  const startMs = getReferenceMs(state, action) + action.waitMs;
  const distanceM = getDistance(
    sampleTrack(state.tracks[winner.id], startMs),
    sampleTrack(state.tracks[loser.id], startMs),
  );
  return distanceM > WIN_BALL_RANGE_M + DISTANCE_EPSILON_M
    ? 'outOfRange'
    : null;
}

/** Returns why `action` cannot follow the actions already in `state`, or null if it can. */
export function validateAction(
  state: TimelineState,
  action: FlowAction,
): InvalidActionReason | null {
  if (action.type === 'run') {
    return null;
  }
  const hasBall = findActionBallId(state, action) !== null;
  if (action.type === 'winBall') {
    return hasBall ? validateWinBall(state, action) : 'targetHasNoBall';
  }
  if (!hasBall) {
    return 'actorHasNoBall';
  }
  return isPassType(action.type) && action.targetId === action.actorId
    ? 'passToSelf'
    : null;
}

const BALL_ACTION_SCHEDULERS = {
  run: scheduleMovement,
  dribble: scheduleMovement,
  pass: scheduleKick,
  throughPass: scheduleKick,
  shot: scheduleKick,
  winBall: scheduleWinBall,
};

/** Adds an action that validateAction accepted to `state`. */
export function scheduleAction(
  state: TimelineState,
  action: FlowAction,
): TimedAction {
  const ballId = findActionBallId(state, action);
  const startMs = getReferenceMs(state, action) + action.waitMs;
  if (ballId === null) {
    // A run without the ball is parallel: it is never the reference for a later action.
    return scheduleMovement(state, action, null, startMs);
  }
  const timedAction = BALL_ACTION_SCHEDULERS[action.type](
    state,
    action,
    ballId,
    startMs,
  );
  const receiveDelayMs =
    isPassType(action.type) && action.receive
      ? RECEIVE_DELAYS_MS[action.receive]
      : 0;
  state.referenceMs = timedAction.computedEndMs + receiveDelayMs;
  state.ballReadyMs.set(ballId, state.referenceMs);
  return timedAction;
}
