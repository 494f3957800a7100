import {
  listPaths,
  listVisiblePaths,
  type VisiblePath,
} from 'src/domain/drawing/visiblePaths';
import {listAnnotationsAt} from 'src/domain/flow/annotations';
import type {Annotation, FlowContent} from 'src/domain/flow/types';
import type {Moment} from 'src/domain/playback/schedule';
import type {Timeline} from 'src/domain/timeline/types';

const OVERVIEW_PATH_COUNT = 8;

/** The content of one still diagram. */
export interface Still {
  readonly tMs: number;
  readonly paths: readonly VisiblePath[];
  readonly annotations: readonly Annotation[];
}

/** Returns what the Board shows at `moment`. */
export function buildMomentStill(
  flow: FlowContent,
  timeline: Timeline,
  {tMs, actionIndex}: Moment,
  arePathsVisible: boolean = true,
): Still {
  return {
    tMs,
    paths: arePathsVisible ? listVisiblePaths(timeline, actionIndex) : [],
    annotations: listAnnotationsAt(flow, actionIndex),
  };
}

/** Returns the starting positions with the paths of the first actions. */
export function buildOverviewStill(
  flow: FlowContent,
  timeline: Timeline,
): Still {
  return {
    tMs: 0,
    paths: listPaths(timeline, 0, OVERVIEW_PATH_COUNT),
    annotations: listAnnotationsAt(flow, 0),
  };
}
