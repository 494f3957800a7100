import {toPosition} from 'src/domain/court/court';
import type {FlowAction} from 'src/domain/flow/types';
import type {Path} from 'src/domain/geometry/path';
import type {Point} from 'src/domain/geometry/point';

/** Returns the action's path in metres, with its first point replaced by `start`. */
export function buildRoute(action: FlowAction, start: Point): Path {
  const waypoints = action.path.length > 1 ? action.path.slice(1) : action.path;
  return [start, ...waypoints.map(toPosition)];
}

export function getTargetId(action: FlowAction): string {
  if (action.targetId === null) {
    throw new Error(
      `action "${action.id}" of type "${action.type}" has no targetId`,
    );
  }
  return action.targetId;
}
