import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {SliderInput} from 'src/components/SliderInput';
import {Text} from 'src/components/Text';
import {clampNumber} from 'src/domain/geometry/point';
import type {NumberRange} from 'src/domain/limits';
import {styles} from './styles';

interface Props {
  readonly label: string;
  readonly value: number;
  readonly range: NumberRange;
  readonly step: number;
  readonly formatValue: (value: number) => string;
  /** Called with a new value when a drag ends, and for each screen reader adjustment. */
  readonly onCommit: (value: number) => void;
}

export function SliderField({
  label,
  value,
  range,
  step,
  formatValue,
  onCommit,
}: Props): ReactElement {
  const [draggedValue, setDraggedValue] = useState<number | null>(null);
  const valueText = formatValue(draggedValue ?? value);

  function commitValue(rawValue: number): void {
    const nextValue = clampNumber(
      Number((Math.round(rawValue / step) * step).toFixed(2)),
      range.min,
      range.max,
    );
    setDraggedValue(null);
    if (nextValue !== value) {
      onCommit(nextValue);
    }
  }

  return (
    <View>
      <View aria-hidden style={styles.labels}>
        <Text variant="label" style={styles.label}>
          {label}
        </Text>
        <Text variant="label" color="gold">
          {valueText}
        </Text>
      </View>
      <SliderInput
        label={label}
        value={value}
        valueText={valueText}
        range={range}
        step={step}
        onPreview={setDraggedValue}
        onRelease={commitValue}
        onAdjust={direction => commitValue(value + direction * step)}
      />
    </View>
  );
}
