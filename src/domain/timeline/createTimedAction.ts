import type {TimedAction} from './types';

/** Times an action in which nothing moves before `startMs`. */
export function createTimedAction(
  {action, route, ballId}: Pick<TimedAction, 'action' | 'route' | 'ballId'>,
  startMs: number,
  endMs: number,
): TimedAction {
  return {
    action,
    route,
    ballId,
    computedStartMs: startMs,
    computedEndMs: endMs,
    motionStartMs: startMs,
    receiverRoute: null,
  };
}
