import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {Court} from 'src/components/Court';
import {useBoard} from 'src/scenes/board/BoardContext';
import {VerdictMarks} from 'src/scenes/board/check-play/VerdictMarks';
import {StageContext} from './StageContext';
import {styles} from './styles';
import {useStageViewModel} from './useStageViewModel';

interface Props {
  /** Drawn between the paths and the pieces. */
  readonly underlay: ReactNode;
  /** The touch layer and the controls over the court. */
  readonly children: ReactNode;
}

export function Stage({underlay, children}: Props): ReactElement {
  const {flow, simulation, playback, tools, passChecks} = useBoard();
  const {stage, pinch, handleLayout} = useStageViewModel();
  const pinchStyle = useAnimatedStyle(() => {
    const {scale, translation} = pinch.get();
    return {
      transform: [
        {translateX: translation.x},
        {translateY: translation.y},
        {scale},
      ],
    };
  });
  return (
    <View testID="court" onLayout={handleLayout} style={styles.stage}>
      {stage && (
        <StageContext value={stage}>
          <Animated.View style={[StyleSheet.absoluteFill, pinchStyle]}>
            <Court
              flow={flow}
              simulation={simulation}
              layout={stage.layout}
              playheadMs={playback.playheadMs}
              actionIndex={playback.actionIndex}
              arePathsVisible={tools.arePathsVisible}
              hiddenAnnotationId={tools.selectedAnnotationId}
              drag={stage.pieceDrag}
              underlay={underlay}
            />
            {passChecks.length > 0 && <VerdictMarks />}
          </Animated.View>
          {children}
        </StageContext>
      )}
    </View>
  );
}
