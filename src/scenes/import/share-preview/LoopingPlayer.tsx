import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent, type ReactElement} from 'react';
import {View} from 'react-native';
import type {FlowContent} from 'src/domain/flow/types';
import {FlowPlayer, useFlowPlayer} from 'src/features/playback/FlowPlayer';
import {PlaybackBar} from 'src/features/playback/PlaybackBar';
import {styles} from './styles';

interface Props {
  readonly flow: FlowContent;
}

/** Plays `flow` in a loop while the scene is the top one. */
export function LoopingPlayer({flow}: Props): ReactElement {
  const isFocused = useIsFocused();
  const player = useFlowPlayer(flow, {isInitiallyLooping: true});
  const setIsPlaying = useEffectEvent((isPlaying: boolean) =>
    isPlaying ? player.playback.play() : player.playback.pause(),
  );
  useEffect(() => setIsPlaying(isFocused), [isFocused]);
  return (
    <View style={styles.stage}>
      <FlowPlayer player={player} />
      <PlaybackBar playback={player.playback} />
    </View>
  );
}
