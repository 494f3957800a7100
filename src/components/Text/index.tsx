import type {ReactElement} from 'react';
import {Text as NativeText, type TextProps} from 'react-native';
import {
  MAX_FONT_SCALE,
  colors,
  typography,
  type ColorName,
  type TypographyVariant,
} from 'src/theme';
import {styles} from './styles';

interface Props extends TextProps {
  readonly variant?: TypographyVariant;
  readonly color?: ColorName;
  readonly isCentered?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  isCentered = false,
  style,
  ...textProps
}: Props): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        typography[variant],
        {color: colors[color]},
        isCentered && styles.centered,
        style,
      ]}
      {...textProps}
    />
  );
}
