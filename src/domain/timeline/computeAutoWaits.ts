import type {FlowAction, FlowContent} from 'src/domain/flow/types';
import {getLastPoint} from 'src/domain/geometry/path';
import {clampNumber} from 'src/domain/geometry/point';
import {MAX_WAIT_MS} from 'src/domain/limits';
import {buildRoute, getTargetId} from './routes';
import {getReferenceMs, scheduleAction, validateAction} from './scheduleAction';
import {getFlightTimeMs, planReceiverRun} from './scheduleKick';
import {createTimelineState, type TimelineState} from './state';
import {getTrackEnd, getTrackEndMs} from './track';

/** Returns the start time at which the action coincides with the end of its target's movement. */
function getTargetFitMs(
  state: TimelineState,
  action: FlowAction,
  referenceMs: number,
): number {
  const targetId = getTargetId(action);
  const targetTrack = state.tracks[targetId];
  const origin = getTrackEnd(state.tracks[action.actorId]);
  if (action.type === 'pass') {
    return (
      getTrackEndMs(targetTrack) -
      getFlightTimeMs(action, [origin, getTrackEnd(targetTrack)])
    );
  }
  if (action.type === 'throughPass') {
    const route = buildRoute(action, origin);
    return (
      planReceiverRun(state, targetId, getLastPoint(route), referenceMs).endMs -
      getFlightTimeMs(action, route)
    );
  }
  return getTrackEndMs(targetTrack);
}

function fitWaitMs(state: TimelineState, action: FlowAction): number {
  if (action.type === 'run' || action.type === 'dribble') {
    return 0;
  }
  const referenceMs = getReferenceMs(state, action);
  const actorArrivalMs = getTrackEndMs(state.tracks[action.actorId]);
  const targetFitMs =
    action.type === 'shot' ? 0 : getTargetFitMs(state, action, referenceMs);
  return clampNumber(
    Math.round(Math.max(actorArrivalMs, targetFitMs) - referenceMs),
    0,
    MAX_WAIT_MS,
  );
}

/**
 * Returns the actions with waitMs refitted wherever waitMode is "auto". Every receive style is
 * treated as "immediate", so that a fitted wait never absorbs a receive delay.
 */
export function computeAutoWaits(flow: FlowContent): FlowAction[] {
  const state = createTimelineState(flow);
  const fittedActions: FlowAction[] = [];
  for (const action of flow.actions) {
    const reason = validateAction(state, action);
    // The range of a winBall depends on the receive delays, so only computeTimeline can judge it.
    if (reason !== null && reason !== 'outOfRange') {
      break;
    }
    const waitMs =
      action.waitMode === 'auto' ? fitWaitMs(state, action) : action.waitMs;
    fittedActions.push(waitMs === action.waitMs ? action : {...action, waitMs});
    scheduleAction(state, {...action, waitMs, receive: 'immediate'});
  }
  return [...fittedActions, ...flow.actions.slice(fittedActions.length)];
}
