import {useState} from 'react';
import {
  canRecolorPiece,
  listActionsUsingPiece,
  recolorPiece,
  removePiece,
  rotatePiece,
} from 'src/domain/editor/editPieces';
import type {Piece, TeamColor} from 'src/domain/flow/types';
import {useBoard} from 'src/scenes/board/BoardContext';

interface PieceBarViewModel {
  readonly canRecolor: boolean;
  /** The number of actions that removing the piece would remove, while the user is asked. Else 0. */
  readonly pendingRemovalCount: number;
  setTeam(team: TeamColor): void;
  rotateByStep(): void;
  requestRemoval(): void;
  confirmRemoval(): void;
  cancelRemoval(): void;
}

export function usePieceBarViewModel(piece: Piece): PieceBarViewModel {
  const {flow, applyEdit} = useBoard();
  const [pendingRemovalCount, setPendingRemovalCount] = useState(0);

  function confirmRemoval(): void {
    applyEdit(current => removePiece(current, piece.id));
  }

  function requestRemoval(): void {
    const actionCount = listActionsUsingPiece(flow, piece.id).length;
    setPendingRemovalCount(actionCount);
    if (actionCount === 0) {
      confirmRemoval();
    }
  }

  return {
    canRecolor: canRecolorPiece(flow, piece),
    pendingRemovalCount,
    setTeam: team =>
      applyEdit(current => recolorPiece(current, piece.id, team)),
    rotateByStep: () => applyEdit(current => rotatePiece(current, piece.id)),
    requestRemoval,
    confirmRemoval,
    cancelRemoval: () => setPendingRemovalCount(0),
  };
}
