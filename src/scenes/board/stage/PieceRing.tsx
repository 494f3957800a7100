import type {ReactElement} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {toViewPoint} from 'src/domain/court/layout';
import {sampleTrack} from 'src/domain/timeline/track';
import {useBoard} from 'src/scenes/board/BoardContext';
import {useStage} from './StageContext';
import {styles} from './styles';

interface Props {
  readonly pieceId: string;
  readonly radius: number;
  readonly style: StyleProp<ViewStyle>;
  readonly testID?: string;
}

/** A circle that follows a piece on the UI thread. */
export function PieceRing({
  pieceId,
  radius,
  style,
  testID,
}: Props): ReactElement {
  const {
    simulation,
    playback: {playheadMs},
  } = useBoard();
  const {layout} = useStage();
  const track = simulation.tracks[pieceId];
  const positionStyle = useAnimatedStyle(() => {
    const {x, y} = toViewPoint(layout, sampleTrack(track, playheadMs.get()));
    return {transform: [{translateX: x - radius}, {translateY: y - radius}]};
  });
  return (
    <Animated.View
      testID={testID}
      style={[
        styles.ring,
        {width: 2 * radius, height: 2 * radius},
        style,
        positionStyle,
      ]}
    />
  );
}
