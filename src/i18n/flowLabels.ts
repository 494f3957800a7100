import type {PieceAppearance} from 'src/domain/drawing/sprites';
import type {FlowContent, Piece} from 'src/domain/flow/types';
import type {Translate} from './types';

type LabelledPiece = Pick<Piece, 'type' | 'team' | 'name' | 'number'>;

/** Returns the text drawn inside a player: the shirt number, else the role's initials. */
export function formatPieceInitials(
  t: Translate,
  {type, number}: Pick<PieceAppearance, 'type' | 'number'>,
): string {
  if (number !== null) {
    return String(number);
  }
  return type === 'goalkeeper' || type === 'free'
    ? t(`flow.initials.${type}`)
    : '';
}

/** Returns "7 Ken", "7" or "GK", and the piece's type if it has no number or name. */
export function formatPieceName(t: Translate, piece: LabelledPiece): string {
  return (
    `${formatPieceInitials(t, piece)} ${piece.name ?? ''}`.trim() ||
    t(`flow.pieceTypes.${piece.type}`)
  );
}

/** Returns the screen reader label, such as "Red 7 Ken" or "Blue Goalkeeper". */
export function formatPieceLabel(
  t: Translate,
  {type, team, number, name}: LabelledPiece,
): string {
  return [
    team && t(`flow.teams.${team}`),
    number ?? t(`flow.pieceTypes.${type}`),
    name,
  ]
    .filter(part => part !== null)
    .join(' ');
}

/** Returns a summary such as "Corner · 4 actions". */
export function formatFlowSummary(t: Translate, flow: FlowContent): string {
  const category =
    flow.setPlay === 'none'
      ? t(`flow.kinds.${flow.kind}`)
      : t(`flow.setPlays.${flow.setPlay}`);
  return `${category} · ${t('flow.actionCount', {count: flow.actions.length})}`;
}
