import type {ReactElement} from 'react';
import {View} from 'react-native';
import {findDefenderTarget} from 'src/domain/editor/hitTest';
import type {Point} from 'src/domain/geometry/point';
import {PlayButton} from 'src/features/playback/PlaybackBar';
import {useBoard} from 'src/scenes/board/BoardContext';
import {useStage} from 'src/scenes/board/stage/StageContext';
import {usePieceTargets} from 'src/scenes/board/stage/usePieceTargets';
import {TouchLayer} from 'src/scenes/board/touch-layer';
import type {CourtDrag} from 'src/scenes/board/touch-layer/drag';
import {styles} from './styles';

/** While the Defence sheet is open, the court pins and unpins defenders and replays the flow. */
export function DefenceOverlay(): ReactElement {
  const {flow, playback} = useBoard();
  const {layout} = useStage();
  const {listTargets, startPieceDrag, unpinAt} = usePieceTargets();

  function startDrag(touch: Point): CourtDrag | null {
    const target = findDefenderTarget(flow, listTargets(), layout, touch);
    return target ? startPieceDrag(target) : null;
  }

  return (
    <>
      <TouchLayer onTap={unpinAt} onDragStart={startDrag} />
      <View style={styles.playButton}>
        <PlayButton playback={playback} />
      </View>
    </>
  );
}
