import type {ReactElement} from 'react';
import {Path as SvgPath} from 'react-native-svg';
import {
  buildWave,
  formatArrowhead,
  formatCrossbar,
  formatPolyline,
} from 'src/domain/drawing/pathData';
import type {ActionType, PassStyle} from 'src/domain/flow/types';
import {
  getLastPoint,
  getPathLength,
  getPointAtLength,
  truncatePath,
  type Path,
} from 'src/domain/geometry/path';
import {pathColors} from 'src/theme';

interface Props {
  /** In view coordinates. */
  readonly points: Path;
  readonly type: ActionType;
  /** The size of one stroke width. */
  readonly unit: number;
  readonly isBlock?: boolean;
  readonly passStyle?: PassStyle;
}

function getDashLengths({type, passStyle}: Props): number[] | undefined {
  if (type === 'run') {
    return [2.6, 2.8];
  }
  return passStyle === 'lofted' ? [0.1, 2.4] : undefined;
}

/** Draws a path in the notation of its action type. */
export function PathArrow(props: Props): ReactElement {
  const {points, type, unit, isBlock = false} = props;
  const color = pathColors[type];
  const strokeWidth = type === 'shot' ? unit * 1.7 : unit;
  const headLength = strokeWidth * 2 + unit * 3.4;
  const length = getPathLength(points);
  const headBase = getPointAtLength(points, length - headLength);
  const shaft = isBlock
    ? points
    : truncatePath(points, length - headLength * 0.7);
  return (
    <>
      <SvgPath
        d={formatPolyline(
          type === 'dribble' ? buildWave(shaft, unit * 6.5, unit * 1.3) : shaft,
        )}
        fill="none"
        stroke={color}
        strokeWidth={props.passStyle === 'lofted' ? unit * 1.3 : strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
        strokeDasharray={getDashLengths(props)
          ?.map(dashLength => dashLength * unit)
          .join(' ')}
      />
      {isBlock ? (
        <SvgPath
          testID="block-end"
          d={formatCrossbar(headBase, getLastPoint(points), unit * 9)}
          stroke={color}
          strokeWidth={unit * 1.6}
          strokeLinecap="round"
        />
      ) : (
        <SvgPath
          d={formatArrowhead(headBase, getLastPoint(points), headLength)}
          fill={color}
        />
      )}
    </>
  );
}
