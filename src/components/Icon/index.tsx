import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type {ReactElement} from 'react';
import {colors, type ColorName} from 'src/theme';

export type IconName = MaterialDesignIconsIconName;

interface Props {
  readonly name: IconName;
  readonly size?: number;
  readonly color?: ColorName;
}

/** Decorative: the control that contains it carries the label. */
export function Icon({name, size = 22, color = 'text'}: Props): ReactElement {
  return (
    <MaterialDesignIcons
      name={name}
      size={size}
      color={colors[color]}
      aria-hidden
    />
  );
}
