import type {PieceDrag} from 'src/components/Court/SpriteView';
import type {AnnotationVariant} from 'src/domain/flow/annotations';
import type {Path} from 'src/domain/geometry/path';
import type {Point} from 'src/domain/geometry/point';

/** How a drag in progress is drawn. "path" follows the finger, and the others span its two ends. */
export interface TraceStyle {
  readonly shape: 'path' | 'line' | AnnotationVariant;
  readonly color: string;
  readonly width: number;
}

/** What a one-finger drag on the court does. Points are in view coordinates. */
export interface CourtDrag {
  /** The pieces that follow the finger, with their centre when the drag starts. */
  readonly pieces?: PieceDrag;
  /** Leaves the pieces where the finger lifts. */
  readonly keepsPieces?: boolean;
  readonly trace?: TraceStyle;
  /** Not called if the system or a second finger cancels the drag. */
  onEnd?(points: Path): void;
  /** Called after every drag. */
  onFinalize?(): void;
}

export interface CourtTouchHandlers {
  onTap(touch: Point): void;
  /** Returns null to ignore the drag. */
  onDragStart(touch: Point): CourtDrag | null;
}

/** Moves `point` by the offset between the first and the last of `dragPoints`. */
export function translateByDrag(point: Point, dragPoints: Path): Point {
  'worklet';
  const first = dragPoints[0];
  const last = dragPoints[dragPoints.length - 1];
  return first
    ? {x: point.x + last.x - first.x, y: point.y + last.y - first.y}
    : point;
}
