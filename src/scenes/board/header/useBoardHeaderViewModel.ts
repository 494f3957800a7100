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

  /** In Actions mode, a changed list returns the playhead to the end, ready for the next gesture. */
  function showRestoredFlow(restoredFlow: Flow | null): void {
    if (
      tools.mode === 'actions' &&
      restoredFlow?.actions.length !== flow.actions.length
    ) {
      playback.setCue({type: 'end'});
    }
  }

  return {
    title: flow.title,
    canUndo: useAppSelector(selectCanUndo),
    canRedo: useAppSelector(selectCanRedo),
    undoChange: () => showRestoredFlow(dispatch(undoEdit())),
    redoChange: () => showRestoredFlow(dispatch(redoEdit())),
    goBack: navigation.goBack,
  };
}
