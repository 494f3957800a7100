import {useId, type ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {primaryGradient} from 'src/theme';
import {styles} from './styles';

/** Fills its parent, which must clip its overflow. */
export function PrimaryGradient(): ReactElement {
  const gradientId = useId();
  return (
    <View style={styles.fill}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0.42" x2="1" y2="0.58">
            {primaryGradient.map((color, index) => (
              <Stop
                key={color}
                offset={index / (primaryGradient.length - 1)}
                stopColor={color}
              />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
