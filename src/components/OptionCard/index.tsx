import type {ReactElement, ReactNode} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import {Card} from 'src/components/Card';
import {Text} from 'src/components/Text';
import {styles} from './styles';

interface Props {
  readonly label: string;
  readonly isSelected: boolean;
  readonly onPress: () => void;
  /** The picture above the label. */
  readonly children: ReactNode;
  readonly style?: StyleProp<ViewStyle>;
}

export function OptionCard({
  label,
  isSelected,
  onPress,
  children,
  style,
}: Props): ReactElement {
  return (
    <Card
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      isSelected={isSelected}
      onPress={onPress}
      style={[styles.card, style]}>
      {children}
      <Text
        variant="labelSmall"
        isCentered
        numberOfLines={2}
        style={styles.label}>
        {label}
      </Text>
    </Card>
  );
}
