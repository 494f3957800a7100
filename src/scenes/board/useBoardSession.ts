import {useMemo} from 'react';
import {useToast} from 'src/components/Toast';
import {editFlow} from 'src/data/redux/board/boardThunks';
import {
  modeChanged,
  selectBoardTools,
  toolsChanged,
  type BoardMode,
} from 'src/data/redux/board/boardToolsSlice';
import {simulateBoardFlow} from 'src/data/redux/board/simulateBoardFlow';
import {useAppDispatch, useAppSelector} from 'src/data/redux/hooks';
import {applyApproach, checkPlay} from 'src/domain/check-play/checkPlay';
import {isRejection, type FlowEdit} from 'src/domain/editor/rejection';
import type {Flow} from 'src/domain/flow/types';
import {usePlayback} from 'src/features/playback/usePlayback';
import {useTranslation} from 'src/i18n';
import type {BoardSession} from './BoardContext';
import {formatRejection} from './labels';

export function useBoardSession(flow: Flow): BoardSession {
  const t = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const tools = useAppSelector(selectBoardTools);
  const {previewApproach, isCheckEnabled} = tools;
  const shownFlow = useMemo(
    () => (previewApproach ? applyApproach(flow, previewApproach) : flow),
    [flow, previewApproach],
  );
  const simulation = useMemo(() => simulateBoardFlow(shownFlow), [shownFlow]);
  const passChecks = useMemo(
    () => (isCheckEnabled ? checkPlay(shownFlow, simulation) : []),
    [isCheckEnabled, shownFlow, simulation],
  );
  const playback = usePlayback(flow, simulation, {initialCue: 'end'});

  function applyEdit(edit: FlowEdit): Flow | null {
    const result = dispatch(editFlow(edit));
    if (result && isRejection(result)) {
      showToast(formatRejection(t, flow, result));
      return null;
    }
    return result;
  }

  function setMode(mode: BoardMode): void {
    dispatch(modeChanged(mode));
    if (mode === 'setup' || mode === 'record') {
      playback.setCue({type: 'start'});
    } else if (mode === 'annotate') {
      // Playback holds an annotation at its action's start, so that is the frame to draw on.
      playback.setCue({type: 'actionStart', actionIndex: playback.actionIndex});
    } else if (mode === 'actions' && tools.mode !== 'actions') {
      playback.setCue({type: 'end'});
    }
  }

  return {
    flow: shownFlow,
    simulation,
    playback,
    tools,
    passChecks,
    applyEdit,
    setMode,
    setTools: changes => dispatch(toolsChanged(changes)),
  };
}
