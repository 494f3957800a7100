import {useToast} from 'src/components/Toast';
import {toCourtPosition, toViewPoint} from 'src/domain/court/layout';
import {
  buildMovement,
  buildThroughPass,
  buildWinBall,
} from 'src/domain/editor/buildAction';
import {redrawAction} from 'src/domain/editor/editActions';
import {
  findPlayerToMove,
  type EntryContext,
} from 'src/domain/editor/entryContext';
import type {ActionType} from 'src/domain/flow/types';
import {getLastPoint, type Path} from 'src/domain/geometry/path';
import {getDistance, type Point} from 'src/domain/geometry/point';
import {useTranslation} from 'src/i18n';
import {useBoard} from 'src/scenes/board/BoardContext';
import {useStage} from 'src/scenes/board/stage/StageContext';
import {usePieceTargets} from 'src/scenes/board/stage/usePieceTargets';
import type {
  CourtDrag,
  CourtTouchHandlers,
} from 'src/scenes/board/touch-layer/drag';
import {pathColors} from 'src/theme';
import type {ActionEntry} from './useActionEntry';
import {useActionTarget} from './useActionTarget';
import {canRedraw, useEntryTool} from './useEntryTool';

const TRACE_WIDTH_PT = 3;
/** A drag that stays this close to its start is a tap whose finger slipped. */
const SLIPPED_TAP_PT = 16;

/** Returns the handler for the start of a drag on the court in Actions mode. */
export function useActionTraces(
  entry: ActionEntry,
  onTap: CourtTouchHandlers['onTap'],
): CourtTouchHandlers['onDragStart'] {
  const t = useTranslation();
  const showToast = useToast();
  const {flow, playback} = useBoard();
  const {layout} = useStage();
  const {startPieceDrag} = usePieceTargets();
  const tool = useEntryTool();
  const {correctableAction, enterActions, editCurrentAction} = entry;
  const findTarget = useActionTarget(entry.context);

  /** `onTrace` receives the trace in metres. */
  function startTrace(
    type: ActionType,
    onTrace: (trace: Path) => void,
  ): CourtDrag {
    return {
      trace: {shape: 'path', color: pathColors[type], width: TRACE_WIDTH_PT},
      onEnd: points =>
        onTrace(points.map(point => toCourtPosition(layout, point))),
    };
  }

  function startRedraw(): CourtDrag {
    const {type} = flow.actions[playback.actionIndex];
    return startTrace(type, trace =>
      type === 'shot'
        ? onTap(toViewPoint(layout, getLastPoint(trace)))
        : editCurrentAction((current, index) =>
            redrawAction(current, index, trace),
          ),
    );
  }

  function startMovement(playerId: string): CourtDrag {
    const challenge =
      tool === 'winBall'
        ? [(context: EntryContext) => buildWinBall(context, playerId)]
        : [];
    return startTrace('run', trace =>
      enterActions(
        context => buildMovement(context, playerId, trace),
        ...challenge,
      ),
    );
  }

  function startDrag(touch: Point): CourtDrag {
    if (tool === 'throughPass') {
      return startTrace('throughPass', trace =>
        enterActions(context => buildThroughPass(context, trace)),
      );
    }
    if (tool === 'redraw') {
      return startRedraw();
    }
    const target = findTarget(touch);
    if (!target || target.type === 'goal') {
      return {onEnd: () => showToast(t('board.hints.startOnPlayer'))};
    }
    if (target.type === 'defender') {
      return startPieceDrag(target);
    }
    const isCorrection =
      tool === 'default' &&
      correctableAction?.actorId === target.piece.id &&
      canRedraw(correctableAction);
    return isCorrection
      ? startRedraw()
      : startMovement(findPlayerToMove(entry.context, target.piece.id));
  }

  return touch => {
    const drag = startDrag(touch);
    return {
      ...drag,
      onEnd: points =>
        points.every(point => getDistance(touch, point) < SLIPPED_TAP_PT)
          ? onTap(touch)
          : drag.onEnd?.(points),
    };
  };
}
