import {useAnimatedReaction, useSharedValue} from 'react-native-reanimated';
import {toCourtPosition} from 'src/domain/court/layout';
import {TICK_MS} from 'src/domain/defence/constants';
import type {Keyframe} from 'src/domain/flow/types';
import {useBoard} from 'src/scenes/board/BoardContext';
import {useStage} from 'src/scenes/board/stage/StageContext';

/** Samples the dragged defender once a tick, on the UI thread. Returns a function that reads the samples. */
export function useTrackSampler(isEnabled: boolean): () => Keyframe[] {
  const {playheadMs} = useBoard().playback;
  const {layout, pieceDrag} = useStage();
  const samples = useSharedValue<Keyframe[]>([]);

  useAnimatedReaction(
    () => playheadMs.get(),
    tMs => {
      const drag = pieceDrag.get();
      const previousSamples = samples.get();
      const isDue =
        previousSamples.length === 0 ||
        tMs >= previousSamples[previousSamples.length - 1].tMs + TICK_MS;
      if (isEnabled && drag && isDue) {
        samples.set([
          ...previousSamples,
          {tMs, ...toCourtPosition(layout, drag.center)},
        ]);
      }
    },
  );

  return () => samples.get();
}
