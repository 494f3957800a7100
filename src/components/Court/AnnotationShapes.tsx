import type {ComponentType, ReactElement} from 'react';
import {G, Path, Rect} from 'react-native-svg';
import {toPosition} from 'src/domain/court/court';
import type {CourtLayout} from 'src/domain/court/layout';
import {
  computeAnnotationGeometry,
  formatShape,
  type AnnotationGeometry,
} from 'src/domain/drawing/annotationGeometry';
import {
  formatArrowhead,
  formatCrossbar,
  formatPolyline,
} from 'src/domain/drawing/pathData';
import {
  resolveVariant,
  type AnnotationVariant,
} from 'src/domain/flow/annotations';
import type {Annotation, AnnotationTool} from 'src/domain/flow/types';
import {getBoundsCenter} from 'src/domain/geometry/bounds';
import {
  getLastPoint,
  getPathLength,
  truncatePath,
} from 'src/domain/geometry/path';
import {getDistance, interpolatePoint} from 'src/domain/geometry/point';
import {useLocalization} from 'src/i18n';
import {formatDecimal} from 'src/i18n/formatters';
import {colors} from 'src/theme';
import {CenteredText, TextPill} from './CenteredText';

/** Outlines inside a circle of radius 1. */
const SYMBOL_PATHS: Partial<Record<AnnotationVariant, string>> = {
  star: 'M0 -0.9L0.26 -0.3L0.88 -0.24L0.42 0.18L0.55 0.8L0 0.48L-0.55 0.8L-0.42 0.18L-0.88 -0.24L-0.26 -0.3Z',
  cross: 'M-0.65 -0.65L0.65 0.65M0.65 -0.65L-0.65 0.65',
  check: 'M-0.75 0.05L-0.25 0.6M-0.25 0.6L0.8 -0.6',
  warning: 'M0 -0.85L0.9 0.75H-0.9ZM0 -0.2V0.15M0 0.46V0.47',
};
const FILL_OPACITY = 0.14;

interface ShapeProps {
  readonly annotation: Annotation;
  readonly geometry: AnnotationGeometry;
}

function PenAnnotation({geometry}: ShapeProps): ReactElement {
  return <Path d={formatPolyline(geometry.points)} />;
}

function ArrowAnnotation({
  annotation,
  geometry: {points, strokeWidth},
}: ShapeProps): ReactElement {
  const headLength = strokeWidth * 5.5;
  const shaft = truncatePath(points, getPathLength(points) - headLength * 0.7);
  return (
    <>
      <Path d={formatPolyline(shaft)} />
      <Path
        d={formatArrowhead(
          getLastPoint(shaft),
          getLastPoint(points),
          headLength,
        )}
        fill={annotation.color}
        stroke="none"
      />
    </>
  );
}

function ShapeAnnotation({annotation, geometry}: ShapeProps): ReactElement {
  return (
    <Path
      d={formatShape(resolveVariant('shape', annotation.text), geometry.bounds)}
      fill={annotation.color}
      fillOpacity={FILL_OPACITY}
    />
  );
}

function SymbolAnnotation({
  annotation,
  geometry: {bounds},
}: ShapeProps): ReactElement {
  const {x, y} = getBoundsCenter(bounds);
  const variant = resolveVariant('symbol', annotation.text) ?? 'star';
  return (
    <Path
      d={SYMBOL_PATHS[variant]}
      transform={`translate(${x} ${y}) scale(${x - bounds.left})`}
      strokeWidth={0.22}
      fill={annotation.color}
      fillOpacity={variant === 'star' ? 1 : FILL_OPACITY}
    />
  );
}

function DistanceAnnotation({
  annotation,
  geometry: {points, strokeWidth, fontSize},
}: ShapeProps): ReactElement {
  const localization = useLocalization();
  const start = points[0];
  const end = getLastPoint(points);
  const distanceM = getDistance(
    toPosition(annotation.points[0]),
    toPosition(getLastPoint(annotation.points)),
  );
  const text = localization.translate('common.metres', {
    value: formatDecimal(localization, distanceM),
  });
  return (
    <>
      <Path
        d={
          formatPolyline([start, end]) +
          formatCrossbar(start, end, strokeWidth * 5) +
          formatCrossbar(end, start, strokeWidth * 5)
        }
        strokeWidth={strokeWidth * 0.7}
      />
      <TextPill
        {...interpolatePoint(start, end, 0.5)}
        text={text}
        fontSize={fontSize * 0.85}
        color={annotation.color}
      />
    </>
  );
}

function TextAnnotation({
  annotation,
  geometry: {bounds, lines, fontSize},
}: ShapeProps): ReactElement {
  return (
    <>
      <Rect
        x={bounds.left}
        y={bounds.top}
        width={bounds.right - bounds.left}
        height={bounds.bottom - bounds.top}
        rx={fontSize * 0.6}
        fill={colors.overlay}
        fillOpacity={0.85}
        stroke="none"
      />
      {lines.map((line, index) => (
        <CenteredText
          key={index}
          {...line}
          fontSize={fontSize}
          color={annotation.color}
        />
      ))}
    </>
  );
}

const SHAPE_COMPONENTS: Record<AnnotationTool, ComponentType<ShapeProps>> = {
  pen: PenAnnotation,
  arrow: ArrowAnnotation,
  shape: ShapeAnnotation,
  symbol: SymbolAnnotation,
  distance: DistanceAnnotation,
  text: TextAnnotation,
};

interface Props {
  readonly layout: CourtLayout;
  readonly annotations: readonly Annotation[];
}

export function AnnotationShapes({layout, annotations}: Props): ReactElement {
  return (
    <>
      {annotations.map(annotation => {
        const Shape = SHAPE_COMPONENTS[annotation.tool];
        const geometry = computeAnnotationGeometry(annotation, layout);
        return (
          <G
            key={annotation.id}
            testID={`annotation-${annotation.tool}`}
            fill="none"
            stroke={annotation.color}
            strokeWidth={geometry.strokeWidth}
            strokeLinecap="round"
            strokeLinejoin="round">
            <Shape annotation={annotation} geometry={geometry} />
          </G>
        );
      })}
    </>
  );
}
