import {
  COURT_LENGTH_M,
  COURT_WIDTH_M,
  toPosition,
} from 'src/domain/court/court';
import {
  isPositionVisible,
  toCourtPosition,
  toViewPoint,
  type CourtLayout,
} from 'src/domain/court/layout';
import type {AnnotationVariant} from 'src/domain/flow/annotations';
import type {Annotation} from 'src/domain/flow/types';
import {
  getBounds,
  getBoundsCenter,
  type Bounds,
} from 'src/domain/geometry/bounds';
import type {Path} from 'src/domain/geometry/path';
import {clampNumber, type Point} from 'src/domain/geometry/point';
import {estimateTextWidth, wrapText} from './textMetrics';

// Sizes are in piece radii at size 1, so annotations keep their proportions in every view.
const STROKE_WIDTH_RADII = 0.18;
const FONT_SIZE_RADII = 1.05;
const SYMBOL_RADIUS_RADII = 1;
const MAX_TEXT_WIDTH_EM = 13;
const LINE_HEIGHT_EM = 1.3;
const TEXT_PADDING_EM = 0.5;

/** An annotation in view coordinates. */
export interface AnnotationGeometry {
  readonly points: Path;
  readonly bounds: Bounds;
  readonly strokeWidth: number;
  readonly fontSize: number;
  /** The centred lines of a text annotation. */
  readonly lines: readonly (Point & {readonly text: string})[];
}

/** Keeps a span of `size` around `center` between `min` and `max` if it fits there. */
function fitCenter(
  center: number,
  size: number,
  min: number,
  max: number,
): number {
  return size > max - min
    ? (min + max) / 2
    : clampNumber(center, min + size / 2, max - size / 2);
}

/** Returns the court with a 1 m margin, cut to the view if `anchor` is in view. */
function getTextArea(anchor: Point, layout: CourtLayout): Bounds {
  const corners = [
    {x: 0, y: 0},
    {x: COURT_WIDTH_M, y: COURT_LENGTH_M},
  ].map(corner => toViewPoint(layout, corner));
  const court = getBounds(corners, layout.pointsPerMetre);
  return isPositionVisible(layout, toCourtPosition(layout, anchor))
    ? {
        left: Math.max(court.left, 0),
        top: Math.max(court.top, 0),
        right: Math.min(court.right, layout.width),
        bottom: Math.min(court.bottom, layout.height),
      }
    : court;
}

/** Wraps the text and keeps its box on the visible court. */
function layOutText(
  text: string,
  anchor: Point,
  fontSize: number,
  layout: CourtLayout,
): Pick<AnnotationGeometry, 'bounds' | 'lines'> {
  const padding = fontSize * TEXT_PADDING_EM;
  const lineHeight = fontSize * LINE_HEIGHT_EM;
  const texts = wrapText(
    text,
    fontSize,
    Math.min(
      fontSize * MAX_TEXT_WIDTH_EM,
      COURT_WIDTH_M * layout.pointsPerMetre,
    ),
  );
  const width =
    Math.max(...texts.map(line => estimateTextWidth(line, fontSize))) +
    2 * padding;
  const height = texts.length * lineHeight + padding;
  const area = getTextArea(anchor, layout);
  const x = fitCenter(anchor.x, width, area.left, area.right);
  const y = fitCenter(anchor.y, height, area.top, area.bottom);
  return {
    bounds: {
      left: x - width / 2,
      right: x + width / 2,
      top: y - height / 2,
      bottom: y + height / 2,
    },
    lines: texts.map((line, index) => ({
      text: line,
      x,
      y: y + (index - (texts.length - 1) / 2) * lineHeight,
    })),
  };
}

export function getAnnotationStrokeWidth(
  layout: CourtLayout,
  size: number,
): number {
  return layout.pieceRadius * size * STROKE_WIDTH_RADII;
}

export function computeAnnotationGeometry(
  annotation: Annotation,
  layout: CourtLayout,
): AnnotationGeometry {
  const unit = layout.pieceRadius * annotation.size;
  const points = annotation.points.map(point =>
    toViewPoint(layout, toPosition(point)),
  );
  const geometry = {
    points,
    bounds: getBounds(
      points,
      annotation.tool === 'symbol' ? unit * SYMBOL_RADIUS_RADII : 0,
    ),
    strokeWidth: getAnnotationStrokeWidth(layout, annotation.size),
    fontSize: unit * FONT_SIZE_RADII,
    lines: [],
  };
  return annotation.tool === 'text'
    ? {
        ...geometry,
        ...layOutText(
          annotation.text ?? '',
          points[0],
          geometry.fontSize,
          layout,
        ),
      }
    : geometry;
}

/** Returns the SVG path data of the shape that fills `bounds`. */
export function formatShape(
  variant: AnnotationVariant | null,
  bounds: Bounds,
): string {
  'worklet';
  const {left, top, right, bottom} = bounds;
  const {x, y} = getBoundsCenter(bounds);
  if (variant === 'rectangle') {
    return `M${left} ${top}H${right}V${bottom}H${left}Z`;
  }
  if (variant === 'triangle') {
    return `M${x} ${top}L${right} ${bottom}H${left}Z`;
  }
  // The native path parsers replace a zero radius with the other one.
  const arc = `A${x - left} ${Math.max(0.5, y - top)} 0 0 1`;
  return `M${left} ${y}${arc} ${right} ${y}${arc} ${left} ${y}Z`;
}
