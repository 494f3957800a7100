import {memo, type ReactElement} from 'react';
import {Circle, G, Path, Rect} from 'react-native-svg';
import {COURT_LENGTH_M, COURT_WIDTH_M} from 'src/domain/court/court';
import type {CourtLayout} from 'src/domain/court/layout';
import {courtColors} from 'src/theme';

// Path data is in metres, for the end at y = 0.
const PENALTY_AREA = 'M2.42 0A6 6 0 0 0 8.42 6H11.58A6 6 0 0 0 17.58 0';
const CORNER_MARKS =
  'M0.25 0A0.25 0.25 0 0 1 0 0.25M19.75 0A0.25 0.25 0 0 0 20 0.25M5.25 -0.1V-0.5M14.75 -0.1V-0.5';
const GOAL_FRAME = 'M8.5 0V-1H11.5V0Z';
const GOAL_NET =
  'M8.875 0V-1M9.25 0V-1M9.625 0V-1M10 0V-1M10.375 0V-1M10.75 0V-1M11.125 0V-1M8.5 -0.33H11.5M8.5 -0.67H11.5';
/** Each short segment is drawn as a dot by its round caps. */
const PENALTY_MARKS = 'M10 6h0.001M10 10h0.001M10 20h0.001';
const DISTANCE_MARKS = 'M5 10h0.001M15 10h0.001';
const BOUNDARY_AND_HALFWAY = 'M0 0H20V40H0ZM0 20H20';
const SUBSTITUTION_TICKS =
  'M19.6 10H20.4M19.6 15H20.4M19.6 25H20.4M19.6 30H20.4';
const LANE_AND_ZONE_GRID = 'M5 0V40M15 0V40M0 10H20M0 30H20';
const END_TRANSFORMS = ['translate(0 0)', 'translate(0 40) scale(1 -1)'];
const LINE_WIDTH_M = 0.08;
const MIN_LINE_WIDTH_PT = 0.6;

interface Props {
  readonly layout: CourtLayout;
  readonly gridOn?: boolean;
}

/** Returns the SVG transform that is equivalent to toViewPoint. */
export function formatCourtTransform({
  origin,
  pointsPerMetre,
  isRotated,
}: CourtLayout): string {
  return `translate(${origin.x} ${origin.y}) rotate(${isRotated ? 90 : 0}) scale(${pointsPerMetre})`;
}

export const CourtMarkings = memo(function CourtMarkingsView({
  layout,
  gridOn = false,
}: Props): ReactElement {
  const lineWidth = Math.max(
    LINE_WIDTH_M,
    MIN_LINE_WIDTH_PT / layout.pointsPerMetre,
  );
  return (
    <>
      <Rect
        width={layout.width}
        height={layout.height}
        fill={courtColors.surround}
      />
      <G
        transform={formatCourtTransform(layout)}
        fill="none"
        stroke={courtColors.line}
        strokeWidth={lineWidth}>
        <Rect
          width={COURT_WIDTH_M}
          height={COURT_LENGTH_M}
          fill={courtColors.floor}
          stroke="none"
        />
        <Circle cx={10} cy={20} r={3} fill={courtColors.area} />
        {END_TRANSFORMS.map(transform => (
          <G key={transform} transform={transform}>
            <Path d={PENALTY_AREA} fill={courtColors.area} />
            <Path d={CORNER_MARKS + DISTANCE_MARKS} strokeLinecap="round" />
            <Path
              d={PENALTY_MARKS}
              strokeWidth={lineWidth * 3}
              strokeLinecap="round"
            />
            <Path
              d={GOAL_NET}
              strokeWidth={lineWidth / 2}
              strokeOpacity={0.45}
            />
            <Path
              d={GOAL_FRAME}
              stroke={courtColors.goal}
              strokeWidth={lineWidth * 1.7}
              strokeLinejoin="round"
            />
          </G>
        ))}
        <Path d={BOUNDARY_AND_HALFWAY + SUBSTITUTION_TICKS} />
        {gridOn && (
          <Path
            testID="court-grid"
            d={LANE_AND_ZONE_GRID}
            strokeOpacity={0.35}
            strokeDasharray="0.45 0.45"
          />
        )}
      </G>
    </>
  );
});
