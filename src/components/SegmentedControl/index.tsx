import type {ReactElement} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {Text} from 'src/components/Text';
import {Touchable} from 'src/components/Touchable';
import {styles} from './styles';

interface Props<Value extends string> {
  readonly label: string;
  readonly values: readonly Value[];
  readonly selectedValue: Value | null;
  readonly getLabel: (value: Value) => string;
  readonly onChange: (value: Value) => void;
  readonly style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string>({
  label,
  values,
  selectedValue,
  getLabel,
  onChange,
  style,
}: Props<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, style]}>
      {values.map(value => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(value)}
            style={styles.touchTarget}>
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="label"
                color={isSelected ? 'text' : 'textSecondary'}
                isCentered>
                {getLabel(value)}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
