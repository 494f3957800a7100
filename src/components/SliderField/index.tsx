import Slider from '@react-native-community/slider';
import {useRef, useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {Text} from 'src/components/Text';
import type {NumberRange} from 'src/domain/limits';
import {colors} from 'src/theme';
import {styles} from './styles';

interface Props {
  readonly label: string;
  readonly value: number;
  readonly range: NumberRange;
  readonly step: number;
  readonly formatValue: (value: number) => string;
  /** Called once for a drag, when it ends, and for each screen reader adjustment. */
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
  const isSlidingRef = useRef(false);

  /** Native sliders report single-precision floats, such as 0.699999988 for 0.7. */
  const roundToStep = (rawValue: number): number =>
    Number((Math.round(rawValue / step) * step).toFixed(2));

  function handleChange(rawValue: number): void {
    if (isSlidingRef.current) {
      setDraggedValue(roundToStep(rawValue));
    } else if (roundToStep(rawValue) !== roundToStep(value)) {
      onCommit(roundToStep(rawValue));
    }
  }

  function handleComplete(rawValue: number): void {
    isSlidingRef.current = false;
    setDraggedValue(null);
    onCommit(roundToStep(rawValue));
  }

  return (
    <View>
      <View style={styles.labels}>
        <Text variant="label" style={styles.label}>
          {label}
        </Text>
        <Text variant="label" color="gold">
          {formatValue(draggedValue ?? value)}
        </Text>
      </View>
      <Slider
        accessibilityLabel={label}
        value={value}
        minimumValue={range.min}
        maximumValue={range.max}
        step={step}
        tapToSeek
        minimumTrackTintColor={colors.progress}
        maximumTrackTintColor={colors.track}
        thumbTintColor={colors.text}
        onSlidingStart={() => {
          isSlidingRef.current = true;
        }}
        onValueChange={handleChange}
        onSlidingComplete={handleComplete}
        style={styles.slider}
      />
    </View>
  );
}
