import type {ReactElement} from 'react';
import {ActivityIndicator, type StyleProp, type ViewStyle} from 'react-native';
import {Icon, type IconName} from 'src/components/Icon';
import {PrimaryGradient} from 'src/components/PrimaryGradient';
import {Text} from 'src/components/Text';
import {Touchable} from 'src/components/Touchable';
import {colors, type ColorName} from 'src/theme';
import {styles} from './styles';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'plain';

interface Props {
  readonly label: string;
  readonly onPress: () => void;
  /** A screen has at most one primary button. */
  readonly variant?: ButtonVariant;
  readonly icon?: IconName;
  readonly isDisabled?: boolean;
  readonly isLoading?: boolean;
  readonly style?: StyleProp<ViewStyle>;
}

const LABEL_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'primaryLabel',
  secondary: 'text',
  danger: 'text',
  plain: 'textSecondary',
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isLoading = false,
  style,
}: Props): ReactElement {
  const labelColor = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], style]}>
      {variant === 'primary' && <PrimaryGradient />}
      {isLoading ? (
        <ActivityIndicator color={colors[labelColor]} />
      ) : (
        icon && <Icon name={icon} color={labelColor} />
      )}
      <Text
        variant={variant === 'plain' ? 'label' : 'subheading'}
        color={labelColor}
        isCentered
        style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}
