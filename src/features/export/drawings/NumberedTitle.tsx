import type {ReactElement} from 'react';
import {G, Rect} from 'react-native-svg';
import {CenteredText} from 'src/components/Court/CenteredText';
import type {Size} from 'src/domain/court/layout';
import {colors, radii} from 'src/theme';
import {FittedText} from './TextLines';

const BADGE_WIDTH = 44;
const BADGE_HEIGHT = 36;
const BADGE_CENTER_X = 26;
export const TITLE_X = 64;

interface Props extends Size {
  readonly number: number;
  readonly title: string;
  readonly maxFontSize: number;
}

/** A title after its number. The badge is skewed so that it is not mistaken for a red player. */
export function NumberedTitle({
  number,
  title,
  maxFontSize,
  width,
  height,
}: Props): ReactElement {
  return (
    <>
      <G transform={`translate(${BADGE_CENTER_X} ${height / 2}) skewX(-16)`}>
        <Rect
          x={-BADGE_WIDTH / 2}
          y={-BADGE_HEIGHT / 2}
          width={BADGE_WIDTH}
          height={BADGE_HEIGHT}
          rx={radii.sm}
          fill={colors.accent}
        />
      </G>
      <CenteredText
        x={BADGE_CENTER_X}
        y={height / 2}
        text={String(number)}
        fontSize={22}
        color={colors.text}
      />
      <FittedText
        text={title}
        x={TITLE_X}
        y={0}
        width={width - TITLE_X}
        height={height}
        maxFontSize={maxFontSize}
      />
    </>
  );
}
