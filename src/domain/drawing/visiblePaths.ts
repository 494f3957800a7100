import type {TimedAction, Timeline} from 'src/domain/timeline/types';

/** Older paths are hidden, because a long flow would otherwise bury the court. */
const MAX_VISIBLE_PATH_COUNT = 7;
/** A run that ended at most this long before the current action started still explains it. */
const RECENT_RUN_MS = 100;

export interface VisiblePath {
  readonly actionIndex: number;
  readonly timedAction: TimedAction;
  readonly isFaded: boolean;
}

/** Returns the unfaded paths of the actions from `startIndex` up to but excluding `endIndex`. */
export function listPaths(
  timeline: Timeline,
  startIndex: number,
  endIndex: number,
): VisiblePath[] {
  return timeline.actions
    .slice(startIndex, endIndex)
    .map((timedAction, offset) => ({
      actionIndex: startIndex + offset,
      timedAction,
      isFaded: false,
    }));
}

/** Returns the paths to draw while `actionIndex` is current. Those that have already ended are faded. */
export function listVisiblePaths(
  timeline: Timeline,
  actionIndex: number,
): VisiblePath[] {
  const endIndex = Math.min(actionIndex + 1, timeline.actions.length);
  return listPaths(
    timeline,
    Math.max(0, endIndex - MAX_VISIBLE_PATH_COUNT),
    endIndex,
  ).map(path => {
    const {computedEndMs, ballId} = path.timedAction;
    const fadeMs = computedEndMs + (ballId === null ? RECENT_RUN_MS : 0);
    return {
      ...path,
      isFaded:
        path.actionIndex < endIndex - 1 &&
        fadeMs <= timeline.actions[endIndex - 1].motionStartMs,
    };
  });
}
