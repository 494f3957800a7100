import {useEffect, type ReactElement} from 'react';
import {View} from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {styles} from './styles';

interface Props {
  /** The time that the bar takes to fill. Null empties it. */
  readonly durationMs: number | null;
}

export function CountdownBar({durationMs}: Props): ReactElement {
  const progress = useSharedValue(0);
  const fillStyle = useAnimatedStyle(() => ({
    transform: [{scaleX: progress.get()}],
  }));

  useEffect(() => {
    progress.set(
      durationMs === null
        ? 0
        : withTiming(1, {
            duration: durationMs,
            easing: Easing.linear,
            reduceMotion: ReduceMotion.Never,
          }),
    );
  }, [durationMs, progress]);

  return (
    <View aria-hidden style={styles.track}>
      <Animated.View style={[styles.fill, fillStyle]} />
    </View>
  );
}
