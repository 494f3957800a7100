import {getPiece} from 'src/domain/flow/pieces';
import type {
  ActionType,
  FlowAction,
  FlowContent,
  Piece,
} from 'src/domain/flow/types';
import type {Note} from 'src/domain/library/types';
import {getTotalMinutes} from 'src/domain/note/timing';
import type {Timeline} from 'src/domain/timeline/types';
import {formatFlowSummary, formatPieceName} from 'src/i18n/flowLabels';
import type {Translate} from 'src/i18n/types';

export function getNotation({type, isBlock}: FlowAction): ActionType | 'block' {
  return type === 'run' && isBlock ? 'block' : type;
}

/** Marks the shirt number, as in "#7 Ken", so that it is not read as a step number. */
function formatPlayer(t: Translate, piece: Piece): string {
  if (piece.number === null) {
    return formatPieceName(t, piece);
  }
  const shirtNumber = t('sharing.captions.shirtNumber', {number: piece.number});
  return piece.name ? `${shirtNumber} ${piece.name}` : shirtNumber;
}

/** Returns a sentence such as "#4 passes to #7 Ken". */
export function formatActionCaption(
  t: Translate,
  flow: FlowContent,
  actionIndex: number,
): string {
  const action = flow.actions[actionIndex];
  return t(`sharing.captions.${getNotation(action)}`, {
    actor: formatPlayer(t, getPiece(flow, action.actorId)),
    target: action.targetId
      ? formatPlayer(t, getPiece(flow, action.targetId))
      : '',
  });
}

/** Returns "Step 1 of 4 · #4 passes to #7 Ken", or the flow's summary if `actionIndex` is not playable. */
export function formatStepCaption(
  t: Translate,
  flow: FlowContent,
  timeline: Timeline,
  actionIndex: number,
): string {
  const total = timeline.actions.length;
  if (actionIndex >= total) {
    return formatFlowSummary(t, flow);
  }
  const stepNumber = t('sharing.captions.stepNumber', {
    number: actionIndex + 1,
    total,
  });
  return `${stepNumber} · ${formatActionCaption(t, flow, actionIndex)}`;
}

/** Returns a summary such as "3 entries · 30 min". */
export function formatNoteSummary(t: Translate, note: Note): string {
  const entryCount = t('notes.entryCount', {count: note.entries.length});
  return `${entryCount} · ${t('notes.minutes', {minutes: getTotalMinutes(note)})}`;
}
