import {toPosition} from 'src/domain/court/court';
import {toCourtPosition} from 'src/domain/court/layout';
import {addPiece, canAddPiece} from 'src/domain/editor/editPieces';
import {findPieceTarget} from 'src/domain/editor/hitTest';
import {isPlayer} from 'src/domain/flow/pieces';
import type {Piece} from 'src/domain/flow/types';
import {getDistance, type Point} from 'src/domain/geometry/point';
import {useBoard} from 'src/scenes/board/BoardContext';
import {PALETTE_TEMPLATES} from 'src/scenes/board/palette/usePaletteViewModel';
import {useStage} from 'src/scenes/board/stage/StageContext';
import {usePieceTargets} from 'src/scenes/board/stage/usePieceTargets';
import type {
  CourtDrag,
  CourtTouchHandlers,
} from 'src/scenes/board/touch-layer/drag';

interface SetupViewModel {
  readonly touchHandlers: CourtTouchHandlers;
  readonly selectedPiece: Piece | undefined;
  /** True while a tap on the empty court adds a piece. */
  readonly isAdding: boolean;
  clearSelection(): void;
}

export function useSetupViewModel(): SetupViewModel {
  const {flow, tools, playback, applyEdit, setTools} = useBoard();
  const {layout} = useStage();
  const {listTargets, startPieceDrag, unpinAt} = usePieceTargets();
  const template =
    tools.paletteIndex === null
      ? undefined
      : PALETTE_TEMPLATES[tools.paletteIndex];

  /** While adding, only a touch inside a drawn piece selects it, so that pieces can be placed close together. */
  function handleTap(touch: Point): void {
    const target = findPieceTarget(listTargets(), layout, touch);
    const isInsidePiece =
      target !== undefined &&
      getDistance(target.center, touch) <= layout.pieceRadius;
    playback.setCue({type: 'start'});
    if (template?.type === 'ball' && isInsidePiece && isPlayer(target.piece)) {
      applyEdit(current =>
        addPiece(current, template, toPosition(target.piece)),
      );
    } else if (template && !isInsidePiece) {
      applyEdit(current =>
        addPiece(current, template, toCourtPosition(layout, touch)),
      );
    } else if (!unpinAt(touch)) {
      setTools({selectedPieceId: target?.piece.id ?? null, paletteIndex: null});
    }
  }

  function startDrag(touch: Point): CourtDrag | null {
    const target = findPieceTarget(listTargets(), layout, touch);
    // Later positions are not starting positions, so a drag there only returns to the start.
    const isAtStart = playback.playheadMs.get() === 0;
    playback.setCue({type: 'start'});
    return target && isAtStart ? startPieceDrag(target) : null;
  }

  return {
    touchHandlers: {onTap: handleTap, onDragStart: startDrag},
    selectedPiece: flow.pieces.find(
      piece => piece.id === tools.selectedPieceId,
    ),
    isAdding: template !== undefined && canAddPiece(flow, template.type),
    clearSelection: () => setTools({selectedPieceId: null, paletteIndex: null}),
  };
}
