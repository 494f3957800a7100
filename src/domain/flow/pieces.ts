import {toPosition} from 'src/domain/court/court';
import {findMinimum, getDistance, type Point} from 'src/domain/geometry/point';
import type {Member} from 'src/domain/library/types';
import {
  MAX_BALL_COUNT,
  MAX_EQUIPMENT_COUNT,
  MAX_PLAYER_COUNT,
} from 'src/domain/limits';
import {
  PLAYER_TYPES,
  type FlowContent,
  type Piece,
  type PieceType,
} from './types';

/** Absorbs floating-point error in inclusive distance comparisons. */
export const DISTANCE_EPSILON_M = 1e-6;
export const BALL_POSSESSION_RANGE_M = 1;

export type PieceCategory = 'player' | 'ball' | 'equipment';

export const MAX_PIECE_COUNTS: Record<PieceCategory, number> = {
  player: MAX_PLAYER_COUNT,
  ball: MAX_BALL_COUNT,
  equipment: MAX_EQUIPMENT_COUNT,
};

export function getPieceCategory(type: PieceType): PieceCategory {
  if (PLAYER_TYPES.some(playerType => playerType === type)) {
    return 'player';
  }
  return type === 'ball' ? 'ball' : 'equipment';
}

export function countPieces(
  pieces: readonly Pick<Piece, 'type'>[],
  category: PieceCategory,
): number {
  return pieces.filter(piece => getPieceCategory(piece.type) === category)
    .length;
}

export function isPlayer(piece: Pick<Piece, 'type'>): boolean {
  return getPieceCategory(piece.type) === 'player';
}

export function isBall(piece: Pick<Piece, 'type'>): boolean {
  return piece.type === 'ball';
}

/** True for the players that the defence moves. A drill has none: all its players follow actions. */
export function isDefendingPlayer(
  flow: Pick<FlowContent, 'kind'>,
  piece: Pick<Piece, 'type' | 'team'>,
): boolean {
  return (
    flow.kind === 'tactics' &&
    (piece.type === 'defender' ||
      (piece.type === 'goalkeeper' && piece.team === 'blue'))
  );
}

/** Returns the players that can take part in actions. */
export function getActingPlayers(flow: FlowContent): Piece[] {
  return flow.pieces.filter(
    piece => isPlayer(piece) && !isDefendingPlayer(flow, piece),
  );
}

/** With defenceMode "none" the defenders stay in the flow, so that their pins and tracks are kept. */
export function getVisiblePieces(flow: FlowContent): Piece[] {
  return flow.pieces.filter(
    piece => flow.defenceMode !== 'none' || !isDefendingPlayer(flow, piece),
  );
}

export function getPiece(flow: FlowContent, pieceId: string): Piece {
  const piece = flow.pieces.find(candidate => candidate.id === pieceId);
  if (!piece) {
    throw new Error(`pieceId "${pieceId}" does not match any piece id`);
  }
  return piece;
}

/** Compares the stored (time zero) positions of `pieces` with `position`. */
export function findNearestPiece(
  pieces: readonly Piece[],
  position: Point,
  maxDistanceM?: number,
): Piece | undefined {
  return findMinimum(
    pieces,
    piece => getDistance(toPosition(piece), position),
    maxDistanceM,
  );
}

export function findInitialHolder(
  flow: FlowContent,
  ball: Piece,
): Piece | undefined {
  return findNearestPiece(
    getActingPlayers(flow),
    toPosition(ball),
    BALL_POSSESSION_RANGE_M + DISTANCE_EPSILON_M,
  );
}

/** Copies each member's name and number to its pieces, and unassigns pieces of deleted members. */
export function applyMembers(
  pieces: readonly Piece[],
  members: readonly Member[],
): Piece[] {
  return pieces.map(piece => {
    if (piece.memberId === null) {
      return piece;
    }
    const member = members.find(candidate => candidate.id === piece.memberId);
    return member
      ? {...piece, name: member.name, number: member.number}
      : {...piece, memberId: null, name: null};
  });
}
