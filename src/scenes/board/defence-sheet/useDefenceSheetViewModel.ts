import {COURT_LENGTH_M, toPosition} from 'src/domain/court/court';
import {
  assignMark,
  hasDefenderTrack,
  updateDefenceSettings,
} from 'src/domain/editor/editDefence';
import {unpinPiece} from 'src/domain/editor/editPieces';
import type {FlowEdit} from 'src/domain/editor/rejection';
import {getActingPlayers} from 'src/domain/flow/pieces';
import type {
  DefenceMode,
  DefenceSettings,
  Flow,
  Piece,
} from 'src/domain/flow/types';
import {useBoard} from 'src/scenes/board/BoardContext';

export interface DefenderRow {
  readonly defender: Piece;
  readonly assignedAttackerId: string | null;
  readonly isRecorded: boolean;
}

export interface DefenceSheetViewModel {
  readonly flow: Flow;
  readonly attackers: readonly Piece[];
  readonly defenderRows: readonly DefenderRow[];
  setDefenceMode(mode: DefenceMode): void;
  changeSettings(changes: Partial<DefenceSettings>): void;
  setMark(defenderId: string, attackerId: string | null): void;
  unpinDefender(defenderId: string): void;
  startRecording(): void;
}

export function useDefenceSheetViewModel(): DefenceSheetViewModel {
  const {flow, playback, applyEdit, setMode} = useBoard();

  /** Replays the flow, so that the court above the sheet shows the effect. */
  function editAndReplay(edit: FlowEdit): void {
    applyEdit(edit);
    playback.setCue({type: 'playFromStart'});
  }

  return {
    flow,
    attackers: getActingPlayers(flow).filter(
      player =>
        player.type !== 'goalkeeper' ||
        toPosition(player).y < COURT_LENGTH_M / 2,
    ),
    defenderRows: flow.pieces
      .filter(piece => piece.type === 'defender')
      .map(defender => ({
        defender,
        assignedAttackerId:
          flow.defenceSettings.marks.find(
            mark => mark.defenderId === defender.id,
          )?.attackerId ?? null,
        isRecorded: hasDefenderTrack(flow, defender.id),
      })),
    setDefenceMode: defenceMode =>
      editAndReplay(current => ({...current, defenceMode})),
    changeSettings: changes =>
      editAndReplay(current => updateDefenceSettings(current, changes)),
    setMark: (defenderId, attackerId) =>
      editAndReplay(current => assignMark(current, defenderId, attackerId)),
    unpinDefender: defenderId =>
      editAndReplay(current => unpinPiece(current, defenderId)),
    startRecording: () => setMode('record'),
  };
}
