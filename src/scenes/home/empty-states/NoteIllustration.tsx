import type {ReactElement} from 'react';
import Svg, {Circle, G, Path, Rect} from 'react-native-svg';
import {colors, courtColors, pathColors, pieceColors} from 'src/theme';

// Lengths are in the units of the 100 × 100 view box.
const ENTRIES = [
  {
    color: colors.progress,
    barX: 9,
    barWidth: 25,
    titleWidth: 36,
    ballPath: 'M4.5 13.5L13 8',
  },
  {
    color: colors.gold,
    barX: 36,
    barWidth: 38,
    titleWidth: 28,
    ballPath: 'M4.5 13.5L9 4',
  },
  {
    color: colors.teal,
    barX: 76,
    barWidth: 15,
    titleWidth: 33,
    ballPath: 'M4.5 13.5H14',
  },
];

/** A practice plan: a bar of minutes above three entries. */
export function NoteIllustration({
  size,
}: {
  readonly size: number;
}): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      <Rect width={100} height={100} fill={colors.control} />
      <Rect x={9} y={9} width={44} height={5} rx={2.5} fill={colors.text} />
      {ENTRIES.map(({color, barX, barWidth, titleWidth, ballPath}, index) => (
        <G key={color}>
          <Rect
            x={barX}
            y={19}
            width={barWidth}
            height={3}
            rx={1.5}
            fill={color}
          />
          <G transform={`translate(9 ${29 + index * 22})`}>
            <Rect width={18} height={18} rx={3} fill={courtColors.floor} />
            <Path
              d="M3 0A6 5 0 0 0 15 0"
              fill={courtColors.area}
              stroke={courtColors.line}
              strokeWidth={0.4}
            />
            <Path
              d={ballPath}
              stroke={pathColors.pass}
              strokeWidth={0.7}
              strokeLinecap="round"
            />
            <Circle
              cx={4.5}
              cy={13.5}
              r={1.8}
              fill={pieceColors.red.fill}
              stroke={pieceColors.red.outline}
              strokeWidth={0.4}
            />
            <Rect
              x={23}
              y={4}
              width={titleWidth}
              height={3.5}
              rx={1.75}
              fill={colors.textSecondary}
            />
            <Rect
              x={23}
              y={11}
              width={22}
              height={3}
              rx={1.5}
              fill={colors.track}
            />
            <Rect x={72} y={7} width={10} height={4} rx={2} fill={color} />
          </G>
        </G>
      ))}
    </Svg>
  );
}
