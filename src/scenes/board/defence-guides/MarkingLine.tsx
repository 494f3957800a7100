import type {ReactElement} from 'react';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {toViewPoint} from 'src/domain/court/layout';
import {TICK_MS} from 'src/domain/defence/constants';
import {getDistance} from 'src/domain/geometry/point';
import {sampleTrack} from 'src/domain/timeline/track';
import {useBoard} from 'src/scenes/board/BoardContext';
import {useStage} from 'src/scenes/board/stage/StageContext';
import {LINE_LENGTH, styles} from './styles';

/** The view is scaled along its length, so that a frame changes only its transform. */
export function MarkingLine({
  markIds,
  defenderId,
}: {
  readonly defenderId: string;
  readonly markIds: readonly (string | null)[];
}): ReactElement {
  const {
    simulation: {tracks},
    playback: {playheadMs},
  } = useBoard();
  const {layout} = useStage();
  const lineStyle = useAnimatedStyle(() => {
    const tMs = playheadMs.get();
    const markId =
      markIds[Math.min(markIds.length - 1, Math.floor(tMs / TICK_MS))];
    const from = toViewPoint(layout, sampleTrack(tracks[defenderId], tMs));
    const to = toViewPoint(
      layout,
      sampleTrack(tracks[markId ?? defenderId], tMs),
    );
    return {
      opacity: markId ? 0.8 : 0,
      transform: [
        {translateX: (from.x + to.x - LINE_LENGTH) / 2},
        {translateY: (from.y + to.y) / 2},
        {rotate: `${Math.atan2(to.y - from.y, to.x - from.x).toFixed(4)}rad`},
        {scaleX: Math.max(1, getDistance(from, to)) / LINE_LENGTH},
      ],
    };
  });
  return (
    <Animated.View testID="marking-line" style={[styles.line, lineStyle]} />
  );
}
