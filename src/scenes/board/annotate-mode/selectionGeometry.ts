import type {CourtLayout} from 'src/domain/court/layout';
import {computeAnnotationGeometry} from 'src/domain/drawing/annotationGeometry';
import {HIT_RADIUS_PT} from 'src/domain/editor/hitTest';
import type {Annotation} from 'src/domain/flow/types';
import {
  getBounds,
  getBoundsCenter,
  getDistanceToBounds,
  type Bounds,
} from 'src/domain/geometry/bounds';
import type {Path} from 'src/domain/geometry/path';
import {getDistance, type Point} from 'src/domain/geometry/point';
import {translateByDrag} from 'src/scenes/board/touch-layer/drag';

const FRAME_PADDING_PT = 8;
const MIN_SCALE_FACTOR = 0.2;

export type AnnotationTransform = 'move' | 'resize';

export interface SelectionGeometry {
  readonly frame: Bounds;
  readonly center: Point;
  /** The resize handle, on the frame's corner that is nearest to the middle of the stage. */
  readonly handle: Point;
}

export function computeSelectionGeometry(
  annotation: Annotation,
  layout: CourtLayout,
): SelectionGeometry {
  const {left, top, right, bottom} = computeAnnotationGeometry(
    annotation,
    layout,
  ).bounds;
  const frame = getBounds(
    [
      {x: left, y: top},
      {x: right, y: bottom},
    ],
    FRAME_PADDING_PT,
  );
  const center = getBoundsCenter(frame);
  return {
    frame,
    center,
    handle: {
      x: center.x < layout.width / 2 ? frame.right : frame.left,
      y: center.y < layout.height / 2 ? frame.bottom : frame.top,
    },
  };
}

/** Returns the factor by which dragging the handle along `dragPoints` scales the selection. */
export function getResizeFactor(
  {center, handle}: SelectionGeometry,
  dragPoints: Path,
): number {
  'worklet';
  return Math.max(
    MIN_SCALE_FACTOR,
    getDistance(center, translateByDrag(handle, dragPoints)) /
      getDistance(center, handle),
  );
}

/** Returns what a drag that starts at `touch` does to the selection, or null if it starts outside it. */
export function findTransformAt(
  {frame, center, handle}: SelectionGeometry,
  touch: Point,
): AnnotationTransform | null {
  if (
    getDistance(handle, touch) <=
    Math.min(HIT_RADIUS_PT, getDistance(center, touch))
  ) {
    return 'resize';
  }
  return getDistanceToBounds(frame, touch) <= FRAME_PADDING_PT ? 'move' : null;
}
