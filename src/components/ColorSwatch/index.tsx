import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Touchable} from 'src/components/Touchable';
import {styles} from './styles';

interface Props {
  readonly color: string;
  readonly label: string;
  readonly isSelected: boolean;
  readonly onPress: () => void;
}

export function ColorSwatch({
  color,
  label,
  isSelected,
  onPress,
}: Props): ReactElement {
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.touchTarget}>
      <View style={[styles.ring, isSelected && styles.selectedRing]}>
        <View style={[styles.swatch, {backgroundColor: color}]} />
      </View>
    </Touchable>
  );
}
