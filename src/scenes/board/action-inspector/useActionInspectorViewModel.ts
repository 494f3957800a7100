import {
  changeReceiver,
  deleteAction,
  moveAction,
  replaceAction,
  type ActionOptions,
} from 'src/domain/editor/editActions';
import type {FlowEdit} from 'src/domain/editor/rejection';
import {getActingPlayers} from 'src/domain/flow/pieces';
import type {FlowAction, Piece} from 'src/domain/flow/types';
import {useBoard} from 'src/scenes/board/BoardContext';

export interface ActionInspectorViewModel {
  readonly action: FlowAction;
  readonly actionIndex: number;
  readonly isLast: boolean;
  readonly receivers: readonly Piece[];
  setOptions(options: ActionOptions): void;
  setReceiver(pieceId: string): void;
  startRedraw(): void;
  startInsert(): void;
  moveBy(offset: -1 | 1): void;
  removeAction(): void;
}

/** Returns null in a flow with no actions. */
export function useActionInspectorViewModel(): ActionInspectorViewModel | null {
  const {flow, playback, applyEdit, setMode, setTools} = useBoard();
  const {actionIndex, setCue} = playback;
  const action = flow.actions[actionIndex];
  if (!action) {
    return null;
  }

  function editAndPreview(edit: FlowEdit): void {
    if (applyEdit(edit)) {
      setCue({type: 'previewAction', actionIndex});
    }
  }

  return {
    action,
    actionIndex,
    isLast: actionIndex === flow.actions.length - 1,
    receivers: getActingPlayers(flow).filter(
      player => player.id !== action.actorId,
    ),
    setOptions: options =>
      editAndPreview(current => replaceAction(current, actionIndex, options)),
    setReceiver: pieceId =>
      editAndPreview(current => changeReceiver(current, actionIndex, pieceId)),
    startRedraw: () => {
      setMode('actions');
      setTools({entryTool: 'redraw'});
      setCue({type: 'actionStart', actionIndex});
    },
    startInsert: () => {
      setMode('actions');
      setCue({type: 'actionEnd', actionIndex});
    },
    moveBy: offset => {
      applyEdit(current =>
        moveAction(current, actionIndex, actionIndex + offset),
      );
      setCue({type: 'actionStart', actionIndex: actionIndex + offset});
    },
    removeAction: () => {
      applyEdit(current => deleteAction(current, actionIndex));
      setCue({type: 'actionEnd', actionIndex: Math.max(0, actionIndex - 1)});
    },
  };
}
