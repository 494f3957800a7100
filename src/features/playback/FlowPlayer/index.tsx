import {useMemo, type ReactElement} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {Court} from 'src/components/Court';
import {useMeasuredSize} from 'src/components/useMeasuredSize';
import {computeCourtLayout} from 'src/domain/court/layout';
import type {FlowContent} from 'src/domain/flow/types';
import {
  simulateFlow,
  type Simulation,
} from 'src/domain/simulation/simulateFlow';
import type {Playback, PlaybackOptions} from 'src/features/playback/types';
import {usePlayback} from 'src/features/playback/usePlayback';
import {useWindowLayout} from 'src/theme/useWindowLayout';
import {styles} from './styles';

export interface FlowPlayerModel {
  readonly flow: FlowContent;
  readonly simulation: Simulation;
  readonly playback: Playback;
}

/** Simulates `flow` for watching. Pass the result to FlowPlayer, and its `playback` to PlaybackBar. */
export function useFlowPlayer(
  flow: FlowContent,
  options?: PlaybackOptions,
): FlowPlayerModel {
  const simulation = useMemo(() => simulateFlow(flow), [flow]);
  return {flow, simulation, playback: usePlayback(flow, simulation, options)};
}

interface Props {
  readonly player: FlowPlayerModel;
  /** The court fills its parent unless this gives it a size. */
  readonly style?: StyleProp<ViewStyle>;
}

/** Pieces that nobody touches may be smaller than on the Board. */
const MIN_PIECE_RADIUS_PT = 9;

/** A court that only plays. */
export function FlowPlayer({
  player: {flow, simulation, playback},
  style,
}: Props): ReactElement {
  const {isLandscape} = useWindowLayout();
  const [size, handleLayout] = useMeasuredSize();
  const layout = useMemo(
    () =>
      size &&
      computeCourtLayout({
        ...size,
        viewRange: flow.viewRange,
        isRotated: isLandscape,
        minPieceRadius: MIN_PIECE_RADIUS_PT,
      }),
    [size, flow.viewRange, isLandscape],
  );
  return (
    <View
      testID="flow-player"
      onLayout={handleLayout}
      style={[styles.frame, style ?? styles.fill]}>
      {layout && (
        <Court
          flow={flow}
          simulation={simulation}
          layout={layout}
          playheadMs={playback.playheadMs}
          actionIndex={playback.actionIndex}
        />
      )}
    </View>
  );
}
