import {useToast} from 'src/components/Toast';
import {toCourtPosition} from 'src/domain/court/layout';
import {
  buildPass,
  buildShot,
  buildThroughPass,
  buildWinBall,
} from 'src/domain/editor/buildAction';
import {changeReceiver, redrawAction} from 'src/domain/editor/editActions';
import {findAnnotationAt} from 'src/domain/editor/editAnnotations';
import {findShotTarget, type ActionTarget} from 'src/domain/editor/hitTest';
import {listAnnotationsAt} from 'src/domain/flow/annotations';
import {isPassType} from 'src/domain/flow/factories';
import {getDistance, type Point} from 'src/domain/geometry/point';
import {findHeldBallId} from 'src/domain/timeline/possession';
import {useTranslation} from 'src/i18n';
import {useBoard} from 'src/scenes/board/BoardContext';
import {useStage} from 'src/scenes/board/stage/StageContext';
import {usePieceTargets} from 'src/scenes/board/stage/usePieceTargets';
import type {CourtTouchHandlers} from 'src/scenes/board/touch-layer/drag';
import type {ActionEntry} from './useActionEntry';
import {useActionTarget} from './useActionTarget';
import {useEntryTool} from './useEntryTool';

/** Returns the handler for a tap on the court in Actions mode. */
export function useActionTaps(entry: ActionEntry): CourtTouchHandlers['onTap'] {
  const t = useTranslation();
  const showToast = useToast();
  const {flow, playback, setMode, setTools} = useBoard();
  const {layout} = useStage();
  const {unpinAt} = usePieceTargets();
  const tool = useEntryTool();
  const {context, correctableAction, enterActions, editCurrentAction} = entry;
  const findTarget = useActionTarget(context);

  function tapPlayer(playerId: string): void {
    const heldBallId = findHeldBallId(
      context.timeline,
      playerId,
      context.selection?.ballId,
    );
    if (tool === 'winBall') {
      enterActions(current => buildWinBall(current, playerId));
    } else if (correctableAction && isPassType(correctableAction.type)) {
      editCurrentAction((current, index) =>
        changeReceiver(current, index, playerId),
      );
    } else if (heldBallId !== null && tool !== 'passToHolder') {
      setTools({selectedBallId: heldBallId});
    } else {
      enterActions(current => buildPass(current, playerId));
    }
  }

  /** Selects the annotation under `touch`, unless the touch is on a goal or inside a drawn piece. */
  function selectAnnotationAt(
    touch: Point,
    target: ActionTarget | undefined,
  ): boolean {
    const annotation = findAnnotationAt(
      listAnnotationsAt(flow, playback.actionIndex),
      layout,
      touch,
    );
    const isOnTarget =
      target &&
      (target.type === 'goal' ||
        getDistance(target.center, touch) <= layout.pieceRadius);
    if (!annotation || isOnTarget) {
      return false;
    }
    setMode('annotate');
    setTools({selectedAnnotationId: annotation.id});
    return true;
  }

  function tapTarget(target: ActionTarget | undefined): void {
    if (!target || (tool !== 'default' && target.type !== 'player')) {
      showToast(
        t(tool === 'default' ? 'board.hints.start' : `board.hints.${tool}`),
      );
    } else if (target.type === 'goal') {
      enterActions(current => buildShot(current, target.position));
    } else if (target.type === 'player') {
      tapPlayer(target.piece.id);
    } else if (target.piece.type === 'goalkeeper') {
      enterActions(buildShot);
    } else {
      showToast(t('board.hints.dragDefender'));
    }
  }

  /** A tap stands for a straight path to the tapped point. */
  function redrawTo(touch: Point): void {
    const isShot = flow.actions[playback.actionIndex].type === 'shot';
    const destination = isShot
      ? findShotTarget(flow, layout, touch)
      : toCourtPosition(layout, touch);
    if (destination) {
      editCurrentAction((current, index) =>
        redrawAction(current, index, [destination]),
      );
    } else {
      showToast(t('board.hints.redrawShot'));
    }
  }

  return touch => {
    const target = findTarget(touch);
    if (tool === 'throughPass') {
      enterActions(current =>
        buildThroughPass(current, [toCourtPosition(layout, touch)]),
      );
    } else if (
      tool === 'redraw' ||
      (correctableAction?.type === 'shot' && target?.type === 'goal')
    ) {
      redrawTo(touch);
    } else if (!unpinAt(touch) && !selectAnnotationAt(touch, target)) {
      tapTarget(target);
    }
  };
}
