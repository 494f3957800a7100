import type {ReactElement} from 'react';
import {Rect, Text as SvgText} from 'react-native-svg';
import type {Size} from 'src/domain/court/layout';
import {estimateTextWidth} from 'src/domain/drawing/textMetrics';
import type {Point} from 'src/domain/geometry/point';
import {colors} from 'src/theme';
import {getSvgFont} from './getSvgFont';

/** Half the height of Nunito's digits, in ems. Baseline alignment differs between platforms. */
const BASELINE_OFFSET_EM = 0.355;

interface Props extends Point {
  readonly text: string;
  readonly fontSize: number;
  readonly color: string;
}

export function CenteredText({
  x,
  y,
  text,
  fontSize,
  color,
}: Props): ReactElement {
  return (
    <SvgText
      x={x}
      y={y + fontSize * BASELINE_OFFSET_EM}
      {...getSvgFont('extraBold')}
      fontSize={fontSize}
      fill={color}
      stroke="none"
      textAnchor="middle">
      {text}
    </SvgText>
  );
}

export function getTextPillSize(text: string, fontSize: number): Size {
  return {
    width: estimateTextWidth(text, fontSize) + fontSize * 1.1,
    height: fontSize * 1.5,
  };
}

/** Centred text on a dark pill. */
export function TextPill(props: Props): ReactElement {
  const {width, height} = getTextPillSize(props.text, props.fontSize);
  return (
    <>
      <Rect
        x={props.x - width / 2}
        y={props.y - height / 2}
        width={width}
        height={height}
        rx={height / 2}
        fill={colors.overlay}
        stroke="none"
      />
      <CenteredText {...props} />
    </>
  );
}
