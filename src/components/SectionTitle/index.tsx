import {useId, type ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {Text} from 'src/components/Text';
import {colors} from 'src/theme';
import {styles} from './styles';

interface Props {
  readonly title: string;
}

export function SectionTitle({title}: Props): ReactElement {
  const gradientId = useId();
  return (
    <View style={styles.row}>
      <Text variant="label" role="heading" style={styles.title}>
        {title}
      </Text>
      <View style={styles.rule}>
        <Svg
          width="100%"
          height={1}
          viewBox="0 0 100 1"
          preserveAspectRatio="none">
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="0">
              <Stop offset={0} stopColor={colors.progress} />
              <Stop offset={1} stopColor={colors.progress} stopOpacity={0} />
            </LinearGradient>
          </Defs>
          <Rect width={100} height={1} fill={`url(#${gradientId})`} />
        </Svg>
      </View>
    </View>
  );
}
