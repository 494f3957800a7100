import type {FlowAction} from 'src/domain/flow/types';
import {getLastPoint, getPathLength, type Path} from 'src/domain/geometry/path';
import {getDistance, type Point} from 'src/domain/geometry/point';
import {
  KICK_SPEED_MPS,
  PASS_SPEEDS_MPS,
  RUN_SPEED_MPS,
  getTravelTimeMs,
} from './constants';
import {createTimedAction} from './createTimedAction';
import {buildRoute, getTargetId} from './routes';
import {getPlayerReadyMs} from './scheduleMovement';
import {giveBall, recordTouch, type TimelineState} from './state';
import {
  appendRoute,
  getTrackEnd,
  getTrackEndMs,
  sampleTrack,
  type Track,
} from './track';
import type {TimedAction} from './types';

const INTERCEPT_TOLERANCE_MS = 0.01;

export function getFlightTimeMs(action: FlowAction, route: Path): number {
  const speedMps =
    action.type === 'shot' ? KICK_SPEED_MPS : PASS_SPEEDS_MPS[action.passStyle];
  return getTravelTimeMs(getPathLength(route), speedMps);
}

/** Finds by bisection where a ball that leaves `origin` at `startMs` meets the receiver. */
function findIntercept(
  receiverTrack: Track,
  origin: Point,
  startMs: number,
  speedMps: number,
): Point {
  let earlyMs = startMs;
  let lateMs = Math.max(startMs, getTrackEndMs(receiverTrack));
  while (lateMs - earlyMs > INTERCEPT_TOLERANCE_MS) {
    const middleMs = (earlyMs + lateMs) / 2;
    const ballDistanceM = ((middleMs - startMs) / 1000) * speedMps;
    if (
      ballDistanceM < getDistance(origin, sampleTrack(receiverTrack, middleMs))
    ) {
      earlyMs = middleMs;
    } else {
      lateMs = middleMs;
    }
  }
  return sampleTrack(receiverTrack, lateMs);
}

function scheduleFlight(
  state: TimelineState,
  action: FlowAction,
  ballId: string,
  startMs: number,
): TimedAction {
  const origin = sampleTrack(state.tracks[action.actorId], startMs);
  const route =
    action.type === 'pass'
      ? [
          origin,
          findIntercept(
            state.tracks[getTargetId(action)],
            origin,
            startMs,
            PASS_SPEEDS_MPS[action.passStyle],
          ),
        ]
      : buildRoute(action, origin);
  const endMs = startMs + getFlightTimeMs(action, route);
  recordTouch(state, action.actorId, startMs);
  state.ballPhases[ballId].push({
    type: 'flight',
    startMs,
    endMs,
    route,
    action,
  });
  return createTimedAction({action, route, ballId}, startMs, endMs);
}

export interface ReceiverRun {
  readonly route: Path;
  readonly startMs: number;
  readonly endMs: number;
}

/** Plans a straight run to `destination` that follows the receiver's earlier movements. */
export function planReceiverRun(
  state: TimelineState,
  receiverId: string,
  destination: Point,
  earliestStartMs: number,
): ReceiverRun {
  const route = [getTrackEnd(state.tracks[receiverId]), destination];
  const startMs = Math.max(
    earliestStartMs,
    getPlayerReadyMs(state, receiverId),
  );
  return {
    route,
    startMs,
    endMs: startMs + getTravelTimeMs(getPathLength(route), RUN_SPEED_MPS),
  };
}

/** Extends a through pass's `flight` with the receiver's run to the ball. */
function addReceiverRun(
  state: TimelineState,
  flight: TimedAction,
): TimedAction {
  const {action, computedStartMs} = flight;
  const receiverId = getTargetId(action);
  // An automatic wait delays only the ball, so that it meets the receiver. A manual wait delays both.
  const earliestStartMs =
    action.waitMode === 'auto'
      ? computedStartMs - action.waitMs
      : computedStartMs;
  const run = planReceiverRun(
    state,
    receiverId,
    getLastPoint(flight.route),
    earliestStartMs,
  );
  const computedEndMs = Math.max(flight.computedEndMs, run.endMs);
  if (run.endMs === run.startMs) {
    return {...flight, computedEndMs};
  }
  appendRoute(state.tracks[receiverId], run.route, run.startMs, run.endMs);
  return {
    ...flight,
    computedEndMs,
    motionStartMs: Math.min(computedStartMs, run.startMs),
    receiverRoute: run.route,
  };
}

/** Schedules a pass, a through pass or a shot. */
export function scheduleKick(
  state: TimelineState,
  action: FlowAction,
  ballId: string,
  startMs: number,
): TimedAction {
  const flight = scheduleFlight(state, action, ballId, startMs);
  if (action.type === 'shot') {
    return flight;
  }
  const pass =
    action.type === 'throughPass' ? addReceiverRun(state, flight) : flight;
  giveBall(state, ballId, getTargetId(action), pass.computedEndMs);
  return pass;
}
