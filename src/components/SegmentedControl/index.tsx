import type {ReactElement} from 'react';
import {
  View,
  useWindowDimensions,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {Text} from 'src/components/Text';
import {Touchable} from 'src/components/Touchable';
import {useMeasuredSize} from 'src/components/useMeasuredSize';
import {estimateTextWidth} from 'src/domain/drawing/textMetrics';
import {MAX_FONT_SCALE, typography} from 'src/theme';
import {styles} from './styles';

interface Props<Value extends string> {
  readonly label: string;
  readonly values: readonly Value[];
  readonly selectedValue: Value | null;
  readonly getLabel: (value: Value) => string;
  readonly onChange: (value: Value) => void;
  readonly style?: StyleProp<ViewStyle>;
}

const SEGMENT_PADDING = 14;
const MIN_FONT_SIZE = 11;

/** Shrinks the labels until they fit on one line in `width`. Below MIN_FONT_SIZE they wrap instead. */
function fitFontSize(
  labels: readonly string[],
  width: number,
  fontScale: number,
): number {
  const fittedSize = Math.floor(
    (width - labels.length * SEGMENT_PADDING) /
      estimateTextWidth(labels.join(''), 1),
  );
  return Math.min(
    typography.label.fontSize,
    Math.max(MIN_FONT_SIZE, fittedSize) / Math.min(fontScale, MAX_FONT_SCALE),
  );
}

export function SegmentedControl<Value extends string>({
  label,
  values,
  selectedValue,
  getLabel,
  onChange,
  style,
}: Props<Value>): ReactElement {
  const [size, handleLayout] = useMeasuredSize();
  const fontSize = fitFontSize(
    values.map(getLabel),
    size?.width ?? Infinity,
    useWindowDimensions().fontScale,
  );
  return (
    <View
      role="radiogroup"
      onLayout={handleLayout}
      aria-label={label}
      style={[styles.group, style]}>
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
                isCentered
                style={{fontSize}}>
                {getLabel(value)}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
