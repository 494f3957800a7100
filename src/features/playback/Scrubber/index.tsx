import {useEffect, useMemo, useRef, useState, type ReactElement} from 'react';
import {View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';
import {SliderInput} from 'src/components/SliderInput';
import {useMeasuredSize} from 'src/components/useMeasuredSize';
import {evaluateSeries, invertSeries} from 'src/domain/geometry/series';
import type {NumberRange} from 'src/domain/limits';
import {getActionCursor, getActionIndexAt} from 'src/domain/playback/schedule';
import type {Playback} from 'src/features/playback/types';
import {useTranslation} from 'src/i18n';
import {THUMB_SIZE, styles} from './styles';

const VALUE_RANGE: NumberRange = {min: 0, max: 1};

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

  function stepAction(direction: 1 | -1): void {
    const stepCursor =
      getActionCursor(schedule, playback.actionIndex) + direction;
    playback.setCue({
      type: 'actionStart',
      actionIndex: getActionIndexAt(schedule, stepCursor),
    });
  }

  return (
    <View
      testID="scrubber"
      onLayout={handleLayout}
      style={[styles.container, isDisabled && styles.disabled]}>
      <View style={styles.track}>
        <Animated.View style={[styles.fill, {width: trackWidth}, fillStyle]} />
      </View>
      <Animated.View style={[styles.thumb, thumbStyle]} />
      <SliderInput
        label={t('flow.playback.scrubber')}
        value={restingValue}
        valueText={`${playback.actionIndex + 1}/${schedule.actionIndexes.length}`}
        range={VALUE_RANGE}
        isDisabled={isDisabled}
        onPreview={value => {
          isSlidingRef.current = true;
          scrubTo(value);
        }}
        onRelease={value => {
          isSlidingRef.current = false;
          setRestingValue(value);
          scrubTo(value);
        }}
        onAdjust={stepAction}
        style={styles.slider}
      />
    </View>
  );
}
