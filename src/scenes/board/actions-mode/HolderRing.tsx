import type {ReactElement} from 'react';
import {WIN_BALL_RANGE_M} from 'src/domain/timeline/constants';
import {useBoard} from 'src/scenes/board/BoardContext';
import {PieceRing} from 'src/scenes/board/stage/PieceRing';
import {useStage} from 'src/scenes/board/stage/StageContext';
import {styles} from './styles';
import {useActionEntry} from './useActionEntry';

const HOLDER_RING_RADII = 1.45;

/** Marks the player whose ball the next gesture uses, and the win range while "Win ball" is chosen. */
export function HolderRing(): ReactElement | null {
  const {playback, tools} = useBoard();
  const {layout} = useStage();
  const {context, correctableAction} = useActionEntry();
  const pieceId = correctableAction?.actorId ?? context.selection?.holderId;
  if (tools.entryTool === 'winBall') {
    // A challenger is in range when its whole piece is inside the ring.
    const radius =
      WIN_BALL_RANGE_M * layout.pointsPerMetre + layout.pieceRadius;
    return (
      <>
        {context.possessions.map(({ballId, holderId}) => (
          <PieceRing
            key={ballId}
            testID="win-range"
            pieceId={holderId}
            radius={radius}
            style={styles.winRing}
          />
        ))}
      </>
    );
  }
  return pieceId && !playback.isPlaying ? (
    <PieceRing
      pieceId={pieceId}
      radius={layout.pieceRadius * HOLDER_RING_RADII}
      style={styles.holderRing}
    />
  ) : null;
}
