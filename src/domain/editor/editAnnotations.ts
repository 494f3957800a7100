import {normalizePosition, toPosition} from 'src/domain/court/court';
import type {CourtLayout} from 'src/domain/court/layout';
import {createId} from 'src/domain/createId';
import {computeAnnotationGeometry} from 'src/domain/drawing/annotationGeometry';
import type {Annotation, AnnotationTool, Flow} from 'src/domain/flow/types';
import {
  getBounds,
  getBoundsCenter,
  getDistanceToBounds,
  type Bounds,
} from 'src/domain/geometry/bounds';
import {
  getDistanceToPath,
  getLastPoint,
  simplifyPath,
  smoothTrace,
  type Path,
} from 'src/domain/geometry/path';
import {
  clampNumber,
  findMinimum,
  interpolatePoint,
  type Point,
} from 'src/domain/geometry/point';
import {
  ANNOTATION_COORDINATE_RANGE,
  ANNOTATION_SIZE_RANGE,
  MAX_ANNOTATION_COUNT,
} from 'src/domain/limits';
import type {EditResult} from './rejection';

const PEN_TOLERANCE_M = 0.05;
/** An arrow that strays less than this from a straight line is straightened. */
const ARROW_TOLERANCE_M = 0.6;
const ANNOTATION_HIT_DISTANCE_PT = 16;
/** Where annotations may be drawn, in metres. */
const AREA: Bounds = getBounds(
  [ANNOTATION_COORDINATE_RANGE.min, ANNOTATION_COORDINATE_RANGE.max].map(
    value => toPosition({x: value, y: value}),
  ),
);

export type AnnotationStyle = Omit<Annotation, 'id' | 'points'>;

/** True for the tools that are placed at one point and sized by `size` alone. */
export function isPointTool(tool: AnnotationTool): boolean {
  return tool === 'symbol' || tool === 'text';
}

function toAnnotationPoint(position: Point): Point {
  return normalizePosition({
    x: clampNumber(position.x, AREA.left, AREA.right),
    y: clampNumber(position.y, AREA.top, AREA.bottom),
  });
}

function reduceTrace(tool: AnnotationTool, trace: Path): Path {
  if (tool === 'pen') {
    return simplifyPath(trace, PEN_TOLERANCE_M);
  }
  if (tool === 'arrow') {
    return smoothTrace(simplifyPath(trace, ARROW_TOLERANCE_M));
  }
  return isPointTool(tool)
    ? [getLastPoint(trace)]
    : [trace[0], getLastPoint(trace)];
}

/** Appends an annotation drawn along `trace`, in metres. */
export function addAnnotation(
  flow: Flow,
  style: AnnotationStyle,
  trace: Path,
): EditResult {
  if (flow.annotations.length >= MAX_ANNOTATION_COUNT) {
    return {reason: 'annotationLimit'};
  }
  return {
    ...flow,
    annotations: [
      ...flow.annotations,
      {
        ...style,
        id: createId(),
        points: reduceTrace(style.tool, trace).map(toAnnotationPoint),
      },
    ],
  };
}

function mapAnnotation(
  flow: Flow,
  id: string,
  getFields: (annotation: Annotation) => Partial<Annotation>,
): Flow {
  return {
    ...flow,
    annotations: flow.annotations.map(annotation =>
      annotation.id === id
        ? {...annotation, ...getFields(annotation)}
        : annotation,
    ),
  };
}

export function updateAnnotation(
  flow: Flow,
  id: string,
  fields: Partial<Pick<Annotation, 'color' | 'size' | 'text'>>,
): Flow {
  return mapAnnotation(flow, id, () => fields);
}

export function deleteAnnotation(flow: Flow, id: string): Flow {
  return {
    ...flow,
    annotations: flow.annotations.filter(annotation => annotation.id !== id),
  };
}

/** Moves by `offset`, in metres, stopping at the edge of AREA so that the annotation keeps its shape. */
export function moveAnnotation(flow: Flow, id: string, offset: Point): Flow {
  return mapAnnotation(flow, id, annotation => {
    const positions = annotation.points.map(toPosition);
    const bounds = getBounds(positions);
    const offsetX = clampNumber(
      offset.x,
      AREA.left - bounds.left,
      AREA.right - bounds.right,
    );
    const offsetY = clampNumber(
      offset.y,
      AREA.top - bounds.top,
      AREA.bottom - bounds.bottom,
    );
    return {
      points: positions.map(({x, y}) =>
        toAnnotationPoint({x: x + offsetX, y: y + offsetY}),
      ),
    };
  });
}

/** Scales by `factor` about the annotation's centre. */
export function scaleAnnotation(flow: Flow, id: string, factor: number): Flow {
  return mapAnnotation(flow, id, annotation => {
    if (isPointTool(annotation.tool)) {
      return {
        size: clampNumber(
          annotation.size * factor,
          ANNOTATION_SIZE_RANGE.min,
          ANNOTATION_SIZE_RANGE.max,
        ),
      };
    }
    const positions = annotation.points.map(toPosition);
    const center = getBoundsCenter(getBounds(positions));
    return {
      points: positions.map(position =>
        toAnnotationPoint(interpolatePoint(center, position, factor)),
      ),
    };
  });
}

function getAnnotationDistance(
  annotation: Annotation,
  layout: CourtLayout,
  touch: Point,
): number {
  const {points, bounds} = computeAnnotationGeometry(annotation, layout);
  if (annotation.tool === 'shape') {
    // A shape ranks last, so that an annotation drawn inside it can still be picked.
    return Math.max(
      ANNOTATION_HIT_DISTANCE_PT,
      getDistanceToBounds(bounds, touch),
    );
  }
  return isPointTool(annotation.tool)
    ? getDistanceToBounds(bounds, touch)
    : getDistanceToPath(points, touch);
}

/** `touch` is in view coordinates. Among overlapping annotations, the one drawn last wins. */
export function findAnnotationAt(
  annotations: readonly Annotation[],
  layout: CourtLayout,
  touch: Point,
): Annotation | undefined {
  return findMinimum(
    [...annotations].reverse(),
    annotation => getAnnotationDistance(annotation, layout, touch),
    ANNOTATION_HIT_DISTANCE_PT,
  );
}

/** True if `touch` is inside a shape and clear of its edge. */
export function isInsideShape(
  annotation: Annotation,
  layout: CourtLayout,
  touch: Point,
): boolean {
  const {left, top, right, bottom} = computeAnnotationGeometry(
    annotation,
    layout,
  ).bounds;
  return (
    annotation.tool === 'shape' &&
    Math.min(touch.x - left, right - touch.x, touch.y - top, bottom - touch.y) >
      ANNOTATION_HIT_DISTANCE_PT
  );
}
