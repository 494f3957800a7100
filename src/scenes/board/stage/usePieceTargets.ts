import {toCourtPosition, toViewPoint} from 'src/domain/court/layout';
import {unpinPiece} from 'src/domain/editor/editPieces';
import {
  findPinBadge,
  listPieceTargets,
  type PieceTarget,
} from 'src/domain/editor/hitTest';
import {movePiece} from 'src/domain/editor/movePiece';
import {findInitialHolder, isBall} from 'src/domain/flow/pieces';
import {getLastPoint} from 'src/domain/geometry/path';
import type {Point} from 'src/domain/geometry/point';
import {sampleTrack} from 'src/domain/timeline/track';
import {useBoard} from 'src/scenes/board/BoardContext';
import {
  translateByDrag,
  type CourtDrag,
} from 'src/scenes/board/touch-layer/drag';
import {useStage} from './StageContext';

interface PieceTargets {
  /** Returns where the pieces are drawn at `tMs`, which defaults to the playhead. */
  listTargets(tMs?: number): PieceTarget[];
  /** Returns the drag that sets the target's starting position. */
  startPieceDrag(target: PieceTarget): CourtDrag;
  /** Unpins the defender whose badge is under `touch`. Returns false if there is none. */
  unpinAt(touch: Point): boolean;
}

export function usePieceTargets(): PieceTargets {
  const {flow, simulation, playback, applyEdit} = useBoard();
  const {layout} = useStage();

  function listTargets(tMs: number = playback.playheadMs.get()): PieceTarget[] {
    return listPieceTargets(flow, simulation, layout, tMs);
  }

  function startPieceDrag({piece}: PieceTarget): CourtDrag {
    const center = toViewPoint(
      layout,
      sampleTrack(simulation.tracks[piece.id], playback.playheadMs.get()),
    );
    const heldBalls = flow.pieces.filter(
      other => isBall(other) && findInitialHolder(flow, other) === piece,
    );
    return {
      pieces: {pieceIds: [piece, ...heldBalls].map(({id}) => id), center},
      onEnd: points => {
        // A ball is dropped where the finger is, because it is drawn beside its true position.
        const destination = isBall(piece)
          ? getLastPoint(points)
          : translateByDrag(center, points);
        applyEdit(current =>
          movePiece(current, piece.id, toCourtPosition(layout, destination)),
        );
      },
    };
  }

  function unpinAt(touch: Point): boolean {
    const piece = findPinBadge(listTargets(), layout, touch);
    return (
      piece !== undefined &&
      applyEdit(current => unpinPiece(current, piece.id)) !== null
    );
  }

  return {listTargets, startPieceDrag, unpinAt};
}
