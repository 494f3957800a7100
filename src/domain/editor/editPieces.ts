import {createPiece} from 'src/domain/flow/factories';
import {
  MAX_PIECE_COUNTS,
  countPieces,
  getPiece,
  getPieceCategory,
} from 'src/domain/flow/pieces';
import type {
  Flow,
  FlowAction,
  Piece,
  PieceType,
  TeamColor,
} from 'src/domain/flow/types';
import type {Point} from 'src/domain/geometry/point';
import type {Member} from 'src/domain/library/types';
import {refitWaits, setActions} from './editActions';
import type {EditResult} from './rejection';

/** What a palette item adds. */
export type PieceTemplate = Pick<Piece, 'type' | 'team'>;

const ROTATION_STEP_DEGREES = 45;

export function updatePieces(
  flow: Flow,
  pieceIds: readonly string[],
  fields: Partial<Piece>,
): Flow {
  return refitWaits({
    ...flow,
    pieces: flow.pieces.map(piece =>
      pieceIds.includes(piece.id) ? {...piece, ...fields} : piece,
    ),
  });
}

export function canAddPiece(flow: Flow, type: PieceType): boolean {
  const category = getPieceCategory(type);
  return countPieces(flow.pieces, category) < MAX_PIECE_COUNTS[category];
}

/** Numbers are unique across colours, because a turnover changes a player's colour. */
function findUnusedNumber(flow: Flow): number {
  const usedNumbers = new Set(flow.pieces.map(piece => piece.number));
  let number = 1;
  while (usedNumbers.has(number)) {
    number++;
  }
  return number;
}

/** Appends a piece at `position`, in metres. */
export function addPiece(
  flow: Flow,
  {type, team}: PieceTemplate,
  position: Point,
): EditResult {
  if (!canAddPiece(flow, type)) {
    return {reason: `${getPieceCategory(type)}Limit`};
  }
  const piece = createPiece(type, position, {
    team,
    number: type === 'attacker' ? findUnusedNumber(flow) : null,
  });
  return refitWaits({...flow, pieces: [...flow.pieces, piece]});
}

export function listActionsUsingPiece(
  flow: Flow,
  pieceId: string,
): FlowAction[] {
  return flow.actions.filter(({actorId, targetId, ballId}) =>
    [actorId, targetId, ballId].includes(pieceId),
  );
}

/** Also removes the piece's actions, marks and track. */
export function removePiece(flow: Flow, pieceId: string): Flow {
  const removedActions = listActionsUsingPiece(flow, pieceId);
  const marks = flow.defenceSettings.marks.filter(
    mark => mark.defenderId !== pieceId && mark.attackerId !== pieceId,
  );
  return setActions(
    {
      ...flow,
      pieces: flow.pieces.filter(piece => piece.id !== pieceId),
      defenceSettings: {...flow.defenceSettings, marks},
      defenderTracks: flow.defenderTracks.filter(
        track => track.pieceId !== pieceId,
      ),
    },
    flow.actions.filter(action => !removedActions.includes(action)),
  );
}

export function canRotatePiece({type}: Pick<Piece, 'type'>): boolean {
  return type === 'miniGoal' || type === 'ladder';
}

export function rotatePiece(flow: Flow, pieceId: string): Flow {
  return updatePieces(flow, [pieceId], {
    rotationDegrees:
      (getPiece(flow, pieceId).rotationDegrees + ROTATION_STEP_DEGREES) % 360,
  });
}

export function canRecolorPiece(flow: Flow, {type}: Piece): boolean {
  return (
    flow.kind === 'practice' &&
    ['attacker', 'defender', 'marker', 'cone'].includes(type)
  );
}

export function recolorPiece(
  flow: Flow,
  pieceId: string,
  team: TeamColor,
): Flow {
  return updatePieces(flow, [pieceId], {team});
}

export function unpinPiece(flow: Flow, pieceId: string): Flow {
  return updatePieces(flow, [pieceId], {pinned: false});
}

export function unassignMember(flow: Flow, pieceId: string): Flow {
  return updatePieces(flow, [pieceId], {memberId: null, name: null});
}

/** A piece that had the member, or an unnamed teammate with the same number, takes this piece's number. */
export function assignMember(
  flow: Flow,
  pieceId: string,
  member: Member,
): Flow {
  const {team, number} = getPiece(flow, pieceId);
  const displacedIds = flow.pieces
    .filter(
      piece =>
        piece.memberId === member.id ||
        (piece.name === null &&
          piece.team === team &&
          piece.number === member.number),
    )
    .map(piece => piece.id);
  return updatePieces(
    updatePieces(flow, displacedIds, {memberId: null, name: null, number}),
    [pieceId],
    {
      memberId: member.id,
      name: member.name,
      number: member.number,
    },
  );
}
