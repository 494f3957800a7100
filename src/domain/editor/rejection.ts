import type {Flow} from 'src/domain/flow/types';
import type {InvalidActionReason} from 'src/domain/timeline/types';

export type RejectionReason =
  | InvalidActionReason
  | 'actionLimit'
  | 'annotationLimit'
  | 'playerLimit'
  | 'ballLimit'
  | 'equipmentLimit'
  | 'noHolder'
  | 'noReceiver'
  | 'notActingPlayer'
  | 'restartNeedsKick'
  | 'pathTooShort'
  | 'pathTooLong'
  | 'earlierActionInvalid';

/** Why an edit changed nothing. `pieceId` names the player that the reason is about. */
export interface Rejection {
  readonly reason: RejectionReason;
  readonly pieceId?: string | null;
}

export type EditResult = Flow | Rejection;

export type FlowEdit = (flow: Flow) => EditResult;

export function isRejection(value: object): value is Rejection {
  return 'reason' in value;
}
