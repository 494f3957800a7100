import type {ReactElement} from 'react';
import Svg, {Circle, G, Line} from 'react-native-svg';
import {colors} from 'src/theme';

/** The side of the square that BrandMarkShapes draws in. */
export const BRAND_MARK_UNITS = 32;

/** The mark as SVG elements, for use inside another Svg. */
export function BrandMarkShapes(): ReactElement {
  return (
    <G strokeWidth={5} strokeLinecap="round">
      <Line x1={13} y1={5} x2={7} y2={27} stroke={colors.progress} />
      <Line x1={20} y1={15} x2={16.7} y2={27} stroke={colors.text} />
      <Circle cx={22.4} cy={6.2} r={3.7} fill={colors.gold} />
    </G>
  );
}

export function BrandMark({
  size = BRAND_MARK_UNITS,
}: {
  readonly size?: number;
}): ReactElement {
  return (
    <Svg
      width={size}
      height={size}
      viewBox={`0 0 ${BRAND_MARK_UNITS} ${BRAND_MARK_UNITS}`}>
      <BrandMarkShapes />
    </Svg>
  );
}
