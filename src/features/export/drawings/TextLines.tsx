import type {ReactElement} from 'react';
import {Text as SvgText} from 'react-native-svg';
import {getSvgFont} from 'src/components/Court/getSvgFont';
import type {Size} from 'src/domain/court/layout';
import {
  fitText,
  getTextHeight,
  type TextBlock,
} from 'src/domain/export/fitText';
import type {Point} from 'src/domain/geometry/point';
import {colors, fonts, type ColorName} from 'src/theme';

/** The distance from the middle of a line to its baseline. */
const BASELINE_OFFSET_EM = 0.35;

interface TextProps extends Point {
  readonly font?: keyof typeof fonts;
  readonly color?: ColorName;
  /** The part of each line that lies at `x`. */
  readonly anchor?: 'start' | 'middle' | 'end';
}

/** Wrapped text whose first line has its top at `y`. */
export function TextLines({
  block: {lines, fontSize, lineHeight},
  x,
  y,
  font = 'extraBold',
  color = 'text',
  anchor = 'start',
}: TextProps & {readonly block: TextBlock}): ReactElement {
  return (
    <>
      {lines.map((line, index) => (
        <SvgText
          key={index}
          x={x}
          y={y + (index + 0.5) * lineHeight + fontSize * BASELINE_OFFSET_EM}
          {...getSvgFont(font)}
          fontSize={fontSize}
          fill={colors[color]}
          textAnchor={anchor}>
          {line}
        </SvgText>
      ))}
    </>
  );
}

interface FittedTextProps extends TextProps, Size {
  readonly text: string;
  readonly maxFontSize: number;
}

/** Text that shrinks and wraps to fit a box, in which it is centred vertically. */
export function FittedText({
  text,
  maxFontSize,
  width,
  height,
  y,
  ...textProps
}: FittedTextProps): ReactElement {
  const block = fitText(text, {width, height}, maxFontSize);
  return (
    <TextLines
      {...textProps}
      block={block}
      y={y + (height - getTextHeight(block)) / 2}
    />
  );
}
