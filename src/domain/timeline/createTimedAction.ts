import type {TimedAction} from './types';

/** Times an action in which nothing moves before `startMs`. */
export function createTimedAction(
  fields: Pick<TimedAction, 'action' | 'route' | 'ballId'>,
  startMs: number,
  endMs: number,
): TimedAction {
  return {
    ...fields,
    computedStartMs: startMs,
    computedEndMs: endMs,
    motionStartMs: startMs,
    receiverRoute: null,
  };
}
