import {useMemo} from 'react';
import {
  checkAllApproaches,
  type ApproachCheck,
} from 'src/domain/check-play/checkPlay';
import type {Approach} from 'src/domain/flow/types';
import {useTranslation} from 'src/i18n';
import {useBoard} from 'src/scenes/board/BoardContext';
import {formatActionPlayers} from 'src/scenes/board/labels';

interface CheckPlayViewModel {
  /** One row for each playable pass, in the order of every column's `passes`. */
  readonly rows: readonly {
    readonly actionIndex: number;
    readonly playersLabel: string;
  }[];
  readonly columns: readonly ApproachCheck[];
  readonly shownApproach: Approach | null;
  readonly areMarksShown: boolean;
  toggleMarks(): void;
  replayApproach(approach: Approach): void;
}

export function useCheckPlayViewModel(onClose: () => void): CheckPlayViewModel {
  const t = useTranslation();
  const {flow, tools, playback, setMode, setTools} = useBoard();
  const columns = useMemo(() => checkAllApproaches(flow), [flow]);
  const ownApproach =
    flow.defenceMode === 'auto' ? flow.defenceSettings.approach : null;
  return {
    rows: columns[0].passes.map(({actionIndex}) => ({
      actionIndex,
      playersLabel: formatActionPlayers(t, flow, flow.actions[actionIndex]),
    })),
    columns,
    shownApproach: tools.previewApproach ?? ownApproach,
    areMarksShown: tools.isCheckEnabled,
    toggleMarks: () => setTools({isCheckEnabled: !tools.isCheckEnabled}),
    replayApproach: approach => {
      setMode('actions');
      setTools({previewApproach: approach === ownApproach ? null : approach});
      playback.setCue({type: 'playFromStart'});
      onClose();
    },
  };
}
