import type {ViewRange} from 'src/domain/court/court';
import {refitWaits} from 'src/domain/editor/editActions';
import {mirrorFlow} from 'src/domain/editor/mirrorFlow';
import {countPieces} from 'src/domain/flow/pieces';
import type {BallTimingMode, Flow} from 'src/domain/flow/types';
import {useBoard} from 'src/scenes/board/BoardContext';

interface BoardMenuViewModel {
  readonly flow: Flow;
  readonly arePathsVisible: boolean;
  readonly hasSeveralBalls: boolean;
  renameFlow(title: string): void;

  mirrorBoard(): void;
  togglePaths(): void;
  toggleGrid(): void;
  enableCheck(): void;
  setBallTimingMode(mode: BallTimingMode): void;
  setViewRange(viewRange: ViewRange): void;
}

export function useBoardMenuViewModel(): BoardMenuViewModel {
  const {flow, tools, playback, applyEdit, setTools} = useBoard();
  return {
    flow,
    arePathsVisible: tools.arePathsVisible,
    hasSeveralBalls: countPieces(flow.pieces, 'ball') > 1,
    renameFlow: title => applyEdit(current => ({...current, title})),
    mirrorBoard: () => applyEdit(mirrorFlow),
    enableCheck: () => setTools({isCheckEnabled: true}),
    toggleGrid: () =>
      applyEdit(current => ({...current, gridOn: !current.gridOn})),
    togglePaths: () => setTools({arePathsVisible: !tools.arePathsVisible}),
    setBallTimingMode: ballTimingMode => {
      applyEdit(current => refitWaits({...current, ballTimingMode}));
      playback.setCue({type: 'playFromStart'});
    },
    setViewRange: viewRange => {
      applyEdit(current => ({...current, viewRange}));
      setTools({zoom: null});
    },
  };
}
