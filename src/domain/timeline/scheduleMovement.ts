import {toPosition} from 'src/domain/court/court';
import {
  BALL_POSSESSION_RANGE_M,
  findNearestPiece,
  isBall,
} from 'src/domain/flow/pieces';
import type {FlowAction} from 'src/domain/flow/types';
import {getLastPoint, getPathLength} from 'src/domain/geometry/path';
import {DRIBBLE_SPEED_MPS, RUN_SPEED_MPS, getTravelTimeMs} from './constants';
import {createTimedAction} from './createTimedAction';
import {buildRoute} from './routes';
import {giveBall, type TimelineState} from './state';
import {appendRoute, getTrackEnd, getTrackEndMs} from './track';
import type {TimedAction} from './types';

/**
 * Returns the earliest start of the player's next movement. Waiting for the last touch matters only
 * with concurrent balls, where an earlier start would move the end of a pass that is already scheduled.
 */
export function getPlayerReadyMs(
  state: TimelineState,
  playerId: string,
): number {
  return Math.max(
    getTrackEndMs(state.tracks[playerId]),
    state.lastTouchMs.get(playerId) ?? 0,
  );
}

/** Gives the actor an untouched ball that lies at the end of the movement. */
function collectLooseBall(
  state: TimelineState,
  action: FlowAction,
  endMs: number,
): void {
  const looseBalls = state.flow.pieces.filter(
    piece => isBall(piece) && state.ballPhases[piece.id].length === 0,
  );
  const ball = findNearestPiece(
    looseBalls,
    toPosition(getLastPoint(action.path)),
    BALL_POSSESSION_RANGE_M,
  );
  if (ball) {
    giveBall(state, ball.id, action.actorId, endMs);
  }
}

/** Schedules a run or a dribble. */
export function scheduleMovement(
  state: TimelineState,
  action: FlowAction,
  ballId: string | null,
  earliestStartMs: number,
): TimedAction {
  const track = state.tracks[action.actorId];
  const route = buildRoute(action, getTrackEnd(track));
  const speedMps =
    action.type === 'dribble' ? DRIBBLE_SPEED_MPS : RUN_SPEED_MPS;
  const startMs = Math.max(
    earliestStartMs,
    getPlayerReadyMs(state, action.actorId),
  );
  const endMs = startMs + getTravelTimeMs(getPathLength(route), speedMps);
  appendRoute(track, route, startMs, endMs);
  if (ballId === null) {
    collectLooseBall(state, action, endMs);
  }
  return createTimedAction({action, route, ballId}, startMs, endMs);
}
