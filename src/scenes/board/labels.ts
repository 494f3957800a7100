import type {Rejection} from 'src/domain/editor/rejection';
import {isPassType} from 'src/domain/flow/factories';
import {getPiece} from 'src/domain/flow/pieces';
import type {FlowAction, FlowContent} from 'src/domain/flow/types';
import {getTargetId} from 'src/domain/timeline/routes';
import {formatPieceName} from 'src/i18n/flowLabels';
import type {Translate} from 'src/i18n/types';

export function formatPlayer(
  t: Translate,
  flow: FlowContent,
  pieceId: string | null | undefined,
): string {
  return pieceId ? formatPieceName(t, getPiece(flow, pieceId)) : '';
}

export function formatRejection(
  t: Translate,
  flow: FlowContent,
  {reason, pieceId}: Rejection,
): string {
  return t(`board.rejections.${reason}`, {
    player: formatPlayer(t, flow, pieceId),
  });
}

export function formatActionType(t: Translate, action: FlowAction): string {
  return t(
    `flow.actionTypes.${action.type === 'run' && action.isBlock ? 'block' : action.type}`,
  );
}

/** Returns "4 › 7" for a pass, and the actor alone for other actions. */
export function formatActionPlayers(
  t: Translate,
  flow: FlowContent,
  action: FlowAction,
): string {
  const pieceIds = isPassType(action.type)
    ? [action.actorId, getTargetId(action)]
    : [action.actorId];
  return pieceIds
    .map(id => formatPieceName(t, {...getPiece(flow, id), name: null}))
    .join(' › ');
}
