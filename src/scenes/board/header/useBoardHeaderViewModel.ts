import {selectCanRedo, selectCanUndo} from 'src/data/redux/board/boardSlice';
import {redoEdit, undoEdit} from 'src/data/redux/board/boardThunks';
import {useAppDispatch, useAppSelector} from 'src/data/redux/hooks';
import type {Flow} from 'src/domain/flow/types';
import {useAppNavigation} from 'src/navigation/routes';
import {useBoard} from 'src/scenes/board/BoardContext';

interface BoardHeaderViewModel {
  readonly title: string;
  readonly canUndo: boolean;
  readonly canRedo: boolean;
  undoChange(): void;
  redoChange(): void;
  goBack(): void;
}

export function useBoardHeaderViewModel(): BoardHeaderViewModel {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const {flow, tools, playback} = useBoard();
  const isRecording = tools.mode === 'record' && tools.selectedPieceId !== null;

  /** In Actions mode, the playhead moves to just after the action that was restored, or before the one that went. */
  function showRestoredFlow(restoredFlow: Flow | null): void {
    const actions = restoredFlow?.actions ?? flow.actions;
    if (tools.mode === 'actions' && actions.length !== flow.actions.length) {
      const sharedCount = actions.filter(
        (action, index) => action.id === flow.actions[index]?.id,
      ).length;
      playback.setCue({
        type: 'actionEnd',
        actionIndex:
          actions.length > flow.actions.length
            ? sharedCount
            : Math.max(0, sharedCount - 1),
      });
    }
  }

  return {
    title: flow.title,
    canUndo: useAppSelector(selectCanUndo) && !isRecording,
    canRedo: useAppSelector(selectCanRedo) && !isRecording,
    undoChange: () => showRestoredFlow(dispatch(undoEdit())),
    redoChange: () => showRestoredFlow(dispatch(redoEdit())),
    goBack: navigation.goBack,
  };
}
