import type {ReactElement, ReactNode} from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {styles} from './styles';

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'children'
> {
  readonly style?: StyleProp<ViewStyle>;
  readonly children?: ReactNode;
}

/** A Pressable with the app's pressed and disabled states. */
export function Touchable({
  style,
  disabled,
  ...pressableProps
}: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({pressed}) => [
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}
