import Slider from '@react-native-community/slider';
import {useEffect, useMemo, useRef, useState, type ReactElement} from 'react';
import {View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';
import {useMeasuredSize} from 'src/components/useMeasuredSize';
import {evaluateSeries, invertSeries} from 'src/domain/geometry/series';
import type {Playback} from 'src/features/playback/types';
import {useTranslation} from 'src/i18n';
import {THUMB_SIZE, styles} from './styles';

const ECHO_TOLERANCE = 1e-4;

interface Props {
  readonly playback: Playback;
  readonly isDisabled: boolean;
}

/**
 * The slider takes the touches and the screen reader's adjustments. Moving its own thumb needs a React
 * render, so it is invisible, and the visible track follows the cursor on the UI thread.
 */
export function Scrubber({playback, isDisabled}: Props): ReactElement {
  const t = useTranslation();
  const {cursor, schedule, scrubTo} = playback;
  const [size, handleLayout] = useMeasuredSize();
  const [restingValue, setRestingValue] = useState(0);
  const isSlidingRef = useRef(false);
  const trackWidth = Math.max(0, (size?.width ?? 0) - THUMB_SIZE);
  const cursorToValue = useMemo(
    () => invertSeries(schedule.scrubberToCursor),
    [schedule],
  );
  const offset = useDerivedValue(() =>
    isDisabled ? 0 : evaluateSeries(cursorToValue, cursor.get()) * trackWidth,
  );
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{translateX: offset.get()}],
  }));
  const fillStyle = useAnimatedStyle(() => ({
    transform: [{translateX: offset.get() - trackWidth}],
  }));

  useEffect(() => {
    if (!isSlidingRef.current) {
      setRestingValue(evaluateSeries(cursorToValue, playback.cursor.get()));
    }
  }, [playback, cursorToValue]);

  return (
    <View
      onLayout={handleLayout}
      style={[styles.container, isDisabled && styles.disabled]}>
      <View style={styles.track}>
        <Animated.View style={[styles.fill, {width: trackWidth}, fillStyle]} />
      </View>
      <Animated.View style={[styles.thumb, thumbStyle]} />
      <Slider
        testID="scrubber"
        accessibilityLabel={t('flow.playback.scrubber')}
        disabled={isDisabled}
        tapToSeek
        value={restingValue}
        onSlidingStart={() => {
          isSlidingRef.current = true;
        }}
        onValueChange={value => {
          // A slider may echo a change of its `value` prop, which must not pause playback.
          if (
            isSlidingRef.current ||
            Math.abs(value - restingValue) > ECHO_TOLERANCE
          ) {
            scrubTo(value);
          }
        }}
        onSlidingComplete={value => {
          isSlidingRef.current = false;
          setRestingValue(value);
          scrubTo(value);
        }}
        style={styles.slider}
      />
    </View>
  );
}
