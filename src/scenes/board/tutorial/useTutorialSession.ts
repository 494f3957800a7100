import {useState} from 'react';
import {useToast} from 'src/components/Toast';
import {isRejection, type FlowEdit} from 'src/domain/editor/rejection';
import type {Flow} from 'src/domain/flow/types';
import {
  completesTutorialStep,
  getTutorialStep,
  type TutorialStep,
} from 'src/domain/tutorial/tutorial';
import {useTranslation} from 'src/i18n';
import type {BoardSession} from 'src/scenes/board/BoardContext';
import {useBoardSession} from 'src/scenes/board/useBoardSession';

interface TutorialSession {
  readonly session: BoardSession;
  readonly step: TutorialStep | 'done';
}

/** Wraps the Board's session so that only the gesture of the current step changes the flow. */
export function useTutorialSession(flow: Flow): TutorialSession {
  const t = useTranslation();
  const showToast = useToast();
  const session = useBoardSession(flow);
  const [hasPlayed, setHasPlayed] = useState(false);
  const step = getTutorialStep(flow);

  if (step === 'play' && session.playback.isPlaying && !hasPlayed) {
    setHasPlayed(true);
  }

  function applyEdit(edit: FlowEdit): Flow | null {
    const result = edit(flow);
    if (!isRejection(result) && completesTutorialStep(flow, result)) {
      return session.applyEdit(() => result);
    }
    showToast(t(`tutorial.steps.${step}.correction`));
    session.playback.setCue({type: 'end'});
    return null;
  }

  return {session: {...session, applyEdit}, step: hasPlayed ? 'done' : step};
}
