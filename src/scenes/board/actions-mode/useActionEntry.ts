import {useMemo} from 'react';
import {useToast} from 'src/components/Toast';
import type {ActionResult} from 'src/domain/editor/buildAction';
import {insertAction} from 'src/domain/editor/editActions';
import {
  createEntryContext,
  type EntryContext,
} from 'src/domain/editor/entryContext';
import {isRejection, type EditResult} from 'src/domain/editor/rejection';
import type {Flow, FlowAction} from 'src/domain/flow/types';
import {MAX_ACTION_COUNT} from 'src/domain/limits';
import {useTranslation} from 'src/i18n';
import {useBoard} from 'src/scenes/board/BoardContext';

type ActionBuilder = (context: EntryContext) => ActionResult;

export interface ActionEntry {
  /** The state of play where the next action goes. */
  readonly context: EntryContext;
  /** True when the next action goes before existing ones. */
  readonly isInserting: boolean;
  /** The action that was just selected in the list. A matching gesture corrects it. */
  readonly correctableAction: FlowAction | null;
  /** Inserts the built actions as one undo step and plays the last of them. */
  enterActions(...builders: ActionBuilder[]): void;
  /** Applies `edit` and plays the current action. */
  editCurrentAction(
    edit: (flow: Flow, actionIndex: number) => EditResult,
  ): void;
}

/** A new action goes after the current one, or at the end during playback. */
export function useActionEntry(): ActionEntry {
  const t = useTranslation();
  const showToast = useToast();
  const {
    flow,
    playback,
    tools: {selectedBallId},
    applyEdit,
    setTools,
  } = useBoard();
  const {actionIndex} = playback;
  const entryIndex = playback.isPlaying
    ? flow.actions.length
    : Math.min(actionIndex + 1, flow.actions.length);
  const isInserting = entryIndex < flow.actions.length;
  const context = useMemo(
    () => createEntryContext(flow, entryIndex, selectedBallId),
    [flow, entryIndex, selectedBallId],
  );

  function enterActions(...builders: ActionBuilder[]): void {
    const editedFlow = applyEdit(current =>
      builders.reduce<EditResult>(
        (result, build, offset) =>
          isRejection(result)
            ? result
            : insertAction(
                result,
                entryIndex + offset,
                build(
                  createEntryContext(
                    result,
                    entryIndex + offset,
                    selectedBallId,
                  ),
                ),
              ),
        current,
      ),
    );
    if (!editedFlow) {
      return;
    }
    playback.setCue({
      type: 'previewAction',
      actionIndex: entryIndex + builders.length - 1,
    });
    if (editedFlow.actions[entryIndex].ballId !== null) {
      setTools({selectedBallId: null});
    }
    if (editedFlow.actions.length === MAX_ACTION_COUNT) {
      showToast(t('board.rejections.actionLimit'));
    }
  }

  function editCurrentAction(
    edit: (current: Flow, index: number) => EditResult,
  ): void {
    if (applyEdit(current => edit(current, actionIndex))) {
      playback.setCue({type: 'previewAction', actionIndex});
    }
  }

  return {
    context,
    isInserting,
    correctableAction: playback.isAtActionStart
      ? (flow.actions[actionIndex] ?? null)
      : null,
    enterActions,
    editCurrentAction,
  };
}
