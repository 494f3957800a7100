import {useCallback, useMemo} from 'react';
import {modeChanged, toolsChanged} from 'src/data/redux/board/boardToolsSlice';
import {useAppDispatch} from 'src/data/redux/hooks';
import type {PassVerdict} from 'src/domain/check-play/checkPlay';
import type {ActionType} from 'src/domain/flow/types';
import {useTranslation} from 'src/i18n';
import {useBoard} from 'src/scenes/board/BoardContext';
import {formatActionPlayers, formatActionType} from 'src/scenes/board/labels';

export interface ActionRow {
  readonly id: string;
  readonly actionIndex: number;
  readonly type: ActionType;
  readonly typeLabel: string;
  readonly playersLabel: string;
  readonly verdict: PassVerdict | undefined;
  /** "unreachable" rows follow an invalid one, so playback never gets to them. */
  readonly status: 'playable' | 'invalid' | 'unreachable';
}

interface ActionListViewModel {
  readonly rows: readonly ActionRow[];
  /** -1 when no action is highlighted. */
  readonly selectedIndex: number;
  selectAction(actionIndex: number): void;
}

export function useActionListViewModel(): ActionListViewModel {
  const t = useTranslation();
  const dispatch = useAppDispatch();
  const {
    flow,
    simulation,
    playback,
    passChecks,
    tools: {mode},
  } = useBoard();
  const {setCue} = playback;
  const playableCount = simulation.timeline.actions.length;

  const rows = useMemo(
    () =>
      flow.actions.map((action, actionIndex): ActionRow => {
        const unplayableStatus =
          actionIndex === playableCount ? 'invalid' : 'unreachable';
        return {
          id: action.id,
          actionIndex,
          type: action.type,
          verdict: passChecks.find(check => check.actionIndex === actionIndex)
            ?.verdict,
          typeLabel: formatActionType(t, action),
          playersLabel: formatActionPlayers(t, flow, action),
          status: actionIndex < playableCount ? 'playable' : unplayableStatus,
        };
      }),
    [flow, passChecks, playableCount, t],
  );

  const selectAction = useCallback(
    (actionIndex: number) => {
      dispatch(
        mode === 'setup'
          ? modeChanged('actions')
          : toolsChanged({entryTool: 'default', selectedAnnotationId: null}),
      );
      setCue({type: 'actionStart', actionIndex});
    },
    [dispatch, mode, setCue],
  );

  return {
    rows,
    selectedIndex:
      mode === 'setup' && !playback.isPlaying ? -1 : playback.actionIndex,
    selectAction,
  };
}
