import type {ReactElement} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import {Icon, type IconName} from 'src/components/Icon';
import {Touchable} from 'src/components/Touchable';
import {styles} from './styles';

interface Props {
  readonly icon: IconName;
  readonly label: string;
  readonly onPress: () => void;
  /** "overlay" sits on the court, and "accent" is the play button. */
  readonly variant?: 'plain' | 'control' | 'overlay' | 'accent';
  readonly isSelected?: boolean;
  readonly isDisabled?: boolean;
  readonly style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  isSelected,
  isDisabled,
  style,
}: Props): ReactElement {
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.plain,
        styles[variant],
        isSelected && variant === 'control' && styles.selected,
        style,
      ]}>
      <Icon
        name={icon}
        size={variant === 'accent' ? 28 : 22}
        color={isSelected ? 'gold' : 'text'}
      />
    </Touchable>
  );
}
