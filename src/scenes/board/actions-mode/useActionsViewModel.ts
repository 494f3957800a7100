import type {IconName} from 'src/components/Icon';
import {useToast} from 'src/components/Toast';
import type {EntryTool} from 'src/data/redux/board/boardToolsSlice';
import {ATTACKED_GOAL_CENTER} from 'src/domain/court/court';
import {isPositionVisible} from 'src/domain/court/layout';
import {buildShot} from 'src/domain/editor/buildAction';
import {isPassType} from 'src/domain/flow/factories';
import {MAX_ACTION_COUNT} from 'src/domain/limits';
import {useTranslation} from 'src/i18n';
import {useBoard} from 'src/scenes/board/BoardContext';
import {formatPlayer} from 'src/scenes/board/labels';
import {useStage} from 'src/scenes/board/stage/StageContext';
import type {CourtTouchHandlers} from 'src/scenes/board/touch-layer/drag';
import {useActionEntry} from './useActionEntry';
import {useActionTaps} from './useActionTaps';
import {useActionTraces} from './useActionTraces';
import {useEntryTool} from './useEntryTool';

export interface EntryButton {
  readonly icon: IconName;
  readonly label: string;
  onPress(): void;
}

interface ActionsViewModel {
  readonly touchHandlers: CourtTouchHandlers;
  readonly buttons: readonly EntryButton[];
  /** What the next gesture does, when that is not simply adding to the end. */
  readonly hint: (EntryButton & {readonly text: string}) | null;
}

export function useActionsViewModel(): ActionsViewModel {
  const t = useTranslation();
  const showToast = useToast();
  const {flow, playback, tools, setTools} = useBoard();
  const {layout} = useStage();
  const tool = useEntryTool();
  const entry = useActionEntry();
  const onTap = useActionTaps(entry);
  const onDragStart = useActionTraces(entry, onTap);
  const {context, correctableAction} = entry;

  function chooseTool(entryTool: EntryTool): void {
    if (flow.actions.length >= MAX_ACTION_COUNT) {
      showToast(t('board.rejections.actionLimit'));
      return;
    }
    playback.setCue(
      entry.isInserting
        ? {type: 'actionEnd', actionIndex: playback.actionIndex}
        : {type: 'end'},
    );
    setTools({entryTool});
  }

  function listButtons(): EntryButton[] {
    const hasSeveralHolders =
      new Set(context.possessions.map(({holderId}) => holderId)).size > 1;
    const buttons: (EntryButton | false)[] = [
      !isPositionVisible(layout, ATTACKED_GOAL_CENTER) && {
        icon: 'soccer',
        label: t('board.tools.shoot'),
        onPress: () => entry.enterActions(buildShot),
      },
      hasSeveralHolders && {
        icon: 'arrow-right',
        label: t('board.tools.passToHolder'),
        onPress: () => chooseTool('passToHolder'),
      },
      flow.kind === 'practice' && {
        icon: 'swap-horizontal',
        label: t('flow.actionTypes.winBall'),
        onPress: () => chooseTool('winBall'),
      },
      {
        icon: 'ray-start-arrow',
        label: t('flow.actionTypes.throughPass'),
        onPress: () => chooseTool('throughPass'),
      },
    ];
    return buttons.filter(button => button !== false);
  }

  function formatInsertHint(): string {
    if (!correctableAction || correctableAction.type === 'winBall') {
      return t('board.hints.insert', {number: playback.actionIndex + 1});
    }
    if (isPassType(correctableAction.type)) {
      return t('board.hints.changeReceiver');
    }
    return t(
      correctableAction.type === 'shot'
        ? 'board.hints.redrawShot'
        : 'board.hints.retrace',
      {player: formatPlayer(t, flow, correctableAction.actorId)},
    );
  }

  function getHint(): ActionsViewModel['hint'] {
    if (tool !== 'default') {
      const isShotRedraw =
        tool === 'redraw' && flow.actions[playback.actionIndex].type === 'shot';
      return {
        text: t(
          isShotRedraw ? 'board.hints.redrawShot' : `board.hints.${tool}`,
        ),
        icon: 'close',
        label: t('common.cancel'),
        onPress: () => setTools({entryTool: 'default'}),
      };
    }
    if (tools.previewApproach) {
      return {
        text: t('defence.check.replaying', {
          approach: t(`defence.approaches.${tools.previewApproach}`),
        }),
        icon: 'close',
        label: t('common.cancel'),
        onPress: () => setTools({previewApproach: null}),
      };
    }
    const isShown =
      (entry.isInserting || correctableAction !== null) &&
      context.timeline.invalidAction === null;
    return isShown
      ? {
          text: formatInsertHint(),
          icon: 'page-last',
          label: t('board.tools.goToEnd'),
          onPress: () => playback.setCue({type: 'end'}),
        }
      : null;
  }

  const hasButtons =
    tool === 'default' &&
    context.selection !== null &&
    !correctableAction &&
    !playback.isPlaying;
  return {
    touchHandlers: {onTap, onDragStart},
    buttons: hasButtons ? listButtons() : [],
    hint: getHint(),
  };
}
