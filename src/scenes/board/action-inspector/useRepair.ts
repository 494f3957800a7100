import {explainInvalidAction} from 'src/domain/editor/editActions';
import {findRepair} from 'src/domain/editor/findRepair';
import {useTranslation} from 'src/i18n';
import {useBoard} from 'src/scenes/board/BoardContext';
import {formatPlayer, formatRejection} from 'src/scenes/board/labels';

interface RepairOffer {
  readonly message: string;
  readonly actionLabel: string;
  onAction(): void;
}

/** Returns the reason and the one-tap repair once the playhead has reached an invalid action. */
export function useRepair(): RepairOffer | null {
  const t = useTranslation();
  const {flow, simulation, playback, applyEdit} = useBoard();
  const {invalidAction} = simulation.timeline;
  const nextActionIndex =
    playback.actionIndex +
    (playback.isAtActionStart || playback.isPlaying ? 0 : 1);
  if (!invalidAction || nextActionIndex < invalidAction.actionIndex) {
    return null;
  }
  const repair = findRepair(flow, invalidAction.actionIndex);
  return {
    message: formatRejection(
      t,
      flow,
      explainInvalidAction(flow, invalidAction),
    ),
    actionLabel: t(`board.repairs.${repair.type}`, {
      player: formatPlayer(t, flow, repair.pieceId),
    }),
    onAction: () => {
      applyEdit(() => repair.flow);
      playback.setCue({type: 'end'});
    },
  };
}
