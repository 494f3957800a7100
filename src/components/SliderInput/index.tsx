import Slider from '@react-native-community/slider';
import {useRef, type ReactElement} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import type {NumberRange} from 'src/domain/limits';
import {colors} from 'src/theme';
import {styles} from './styles';

const ADJUSTMENT_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];
/** Native sliders report single-precision floats, such as 0.699999988 for 0.7. */
const ECHO_TOLERANCE = 1e-4;

interface Props {
  readonly label: string;
  readonly value: number;
  readonly valueText: string;
  readonly range: NumberRange;
  /** Omit it for a continuous slider. */
  readonly step?: number;
  readonly isDisabled?: boolean;
  /** Called during a drag. */
  readonly onPreview: (value: number) => void;
  readonly onRelease: (value: number) => void;
  /** Called when a screen reader adjusts the value. */
  readonly onAdjust: (direction: 1 | -1) => void;
  readonly style?: StyleProp<ViewStyle>;
}

/** The wrapper is the accessibility element, because VoiceOver cannot adjust the native slider. */
export function SliderInput({
  label,
  value,
  valueText,
  range,
  step,
  isDisabled = false,
  onPreview,
  onRelease,
  onAdjust,
  style,
}: Props): ReactElement {
  // The slider also reports changes of its `value` prop, which are not drags.
  const isDraggingRef = useRef(false);
  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={valueText}
      aria-disabled={isDisabled}
      accessibilityActions={ADJUSTMENT_ACTIONS}
      onAccessibilityAction={({nativeEvent}) =>
        onAdjust(nativeEvent.actionName === 'increment' ? 1 : -1)
      }
      style={style}>
      <View aria-hidden>
        <Slider
          value={value}
          minimumValue={range.min}
          maximumValue={range.max}
          step={step}
          disabled={isDisabled}
          tapToSeek
          minimumTrackTintColor={colors.progress}
          maximumTrackTintColor={colors.track}
          thumbTintColor={colors.text}
          onSlidingStart={() => {
            isDraggingRef.current = true;
          }}
          onValueChange={nextValue => {
            if (
              isDraggingRef.current ||
              Math.abs(nextValue - value) > ECHO_TOLERANCE
            ) {
              onPreview(nextValue);
            }
          }}
          onSlidingComplete={nextValue => {
            isDraggingRef.current = false;
            onRelease(nextValue);
          }}
          style={styles.slider}
        />
      </View>
    </View>
  );
}
