import type {EntryContext} from 'src/domain/editor/entryContext';
import {findActionTarget, type ActionTarget} from 'src/domain/editor/hitTest';
import {isDefendingPlayer} from 'src/domain/flow/pieces';
import type {Point} from 'src/domain/geometry/point';
import {useBoard} from 'src/scenes/board/BoardContext';
import {useStage} from 'src/scenes/board/stage/StageContext';
import {usePieceTargets} from 'src/scenes/board/stage/usePieceTargets';

/** Returns the hit test of Actions mode. */
export function useActionTarget({
  timeline,
}: EntryContext): (touch: Point) => ActionTarget | undefined {
  const {flow, playback} = useBoard();
  const {layout} = useStage();
  const {listTargets} = usePieceTargets();
  return touch => {
    // While a new run is still playing, its player can also be touched where the run will end.
    const restingTargets = playback.isPreviewing
      ? listTargets(timeline.durationMs).filter(
          ({piece}) => !isDefendingPlayer(flow, piece),
        )
      : [];
    const restingTarget = findActionTarget(flow, restingTargets, layout, touch);
    const drawnTarget = findActionTarget(flow, listTargets(), layout, touch);
    return restingTarget?.type === 'player' && drawnTarget?.type !== 'player'
      ? restingTarget
      : drawnTarget;
  };
}
