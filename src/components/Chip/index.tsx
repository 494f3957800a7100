import type {ReactElement} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {Icon, type IconName} from 'src/components/Icon';
import {Text} from 'src/components/Text';
import {Touchable} from 'src/components/Touchable';
import type {ColorName} from 'src/theme';
import {styles} from './styles';

interface Props {
  readonly label: string;
  readonly onPress: () => void;
  readonly accessibilityLabel?: string;
  /** "control" lines up with segmented controls, and "overlay" sits on the court. */
  readonly variant?: 'pill' | 'control' | 'overlay';
  readonly icon?: IconName;
  readonly iconColor?: ColorName;
  readonly trailingIcon?: IconName;
  readonly isSelected?: boolean;
  readonly isDisabled?: boolean;
  readonly style?: StyleProp<ViewStyle>;
}

export function Chip({
  label,
  onPress,
  accessibilityLabel = label,
  variant = 'pill',
  icon,
  iconColor,
  trailingIcon,
  isSelected,
  isDisabled,
  style,
}: Props): ReactElement {
  const color = isSelected ? 'gold' : 'text';
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.touchTarget, style]}>
      <View
        style={[styles.pill, styles[variant], isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={18} color={iconColor ?? color} />}
        <Text
          variant="labelSmall"
          color={color}
          numberOfLines={1}
          style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
      </View>
    </Touchable>
  );
}
