import {
  ATTACKED_GOAL_CENTER,
  GOAL_DEPTH_M,
  GOAL_WIDTH_M,
  OWN_GOAL_CENTER,
  toPosition,
} from 'src/domain/court/court';
import {
  toCourtPosition,
  toViewPoint,
  type CourtLayout,
} from 'src/domain/court/layout';
import {buildSprites, getSpritePose} from 'src/domain/drawing/sprites';
import {
  getPiece,
  getPieceCategory,
  isBall,
  isDefendingPlayer,
  isPlayer,
} from 'src/domain/flow/pieces';
import type {FlowContent, Piece} from 'src/domain/flow/types';
import {getDistanceToPath} from 'src/domain/geometry/path';
import {
  clampNumber,
  findMinimum,
  getDistance,
  type Point,
} from 'src/domain/geometry/point';
import type {Simulation} from 'src/domain/simulation/simulateFlow';

// Touches in this file are in view coordinates.

export const HIT_RADIUS_PT = 24;
const GOAL_HIT_HALF_WIDTH_PT = 44;
/** A shot aimed at a post goes in this far inside it. */
const POST_CLEARANCE_M = 0.25;
const BALL_RADII = 0.55;
const LADDER_HALF_LENGTH_RADII = 2;

/** In piece radii from the piece's centre. */
export const PIN_BADGE_OFFSET: Point = {x: 0.85, y: -0.85};

export interface PieceTarget {
  readonly piece: Piece;
  readonly center: Point;
}

/** Returns where each visible piece is drawn at `tMs`. */
export function listPieceTargets(
  flow: FlowContent,
  simulation: Simulation,
  layout: CourtLayout,
  tMs: number,
): PieceTarget[] {
  return buildSprites(flow, simulation).map(({pieceId, motion}) => ({
    piece: getPiece(flow, pieceId),
    center: getSpritePose(motion, layout, tMs),
  }));
}

/** A ladder is measured to its long axis, and any other piece to its centre. */
function getTargetDistance(
  {piece, center}: PieceTarget,
  layout: CourtLayout,
  touch: Point,
): number {
  if (piece.type !== 'ladder') {
    return getDistance(center, touch);
  }
  const angleRadians =
    ((piece.rotationDegrees + (layout.isRotated ? 90 : 0)) * Math.PI) / 180;
  const axis = [-1, 1].map(sign => {
    const length = sign * LADDER_HALF_LENGTH_RADII * layout.pieceRadius;
    return {
      x: center.x - Math.sin(angleRadians) * length,
      y: center.y + Math.cos(angleRadians) * length,
    };
  });
  return getDistanceToPath(axis, touch);
}

function findNearestTarget(
  targets: readonly PieceTarget[],
  layout: CourtLayout,
  touch: Point,
): PieceTarget | undefined {
  return findMinimum(
    targets,
    target => getTargetDistance(target, layout, touch),
    Math.max(HIT_RADIUS_PT, layout.pieceRadius),
  );
}

/** Returns the player or ball whose drawn circle contains `touch`. */
function findDrawnTarget(
  targets: readonly PieceTarget[],
  layout: CourtLayout,
  touch: Point,
): PieceTarget | undefined {
  const containingTargets = targets.filter(
    ({piece, center}) =>
      getPieceCategory(piece.type) !== 'equipment' &&
      getDistance(center, touch) <=
        layout.pieceRadius * (isBall(piece) ? BALL_RADII : 1),
  );
  return findNearestTarget(containingTargets, layout, touch);
}

/** Picks any kind of piece, as Set up mode does. */
export function findPieceTarget(
  targets: readonly PieceTarget[],
  layout: CourtLayout,
  touch: Point,
): PieceTarget | undefined {
  return (
    findDrawnTarget(targets, layout, touch) ??
    findNearestTarget(targets, layout, touch)
  );
}

/** Returns the pinned piece whose badge is nearer to `touch` than any piece is. */
export function findPinBadge(
  targets: readonly PieceTarget[],
  layout: CourtLayout,
  touch: Point,
): Piece | undefined {
  const badges = targets
    .filter(({piece}) => piece.pinned)
    .map(({piece, center}) => ({
      piece,
      center: {
        x: center.x + PIN_BADGE_OFFSET.x * layout.pieceRadius,
        y: center.y + PIN_BADGE_OFFSET.y * layout.pieceRadius,
      },
    }));
  const nearest = findNearestTarget([...badges, ...targets], layout, touch);
  return nearest && badges.includes(nearest) ? nearest.piece : undefined;
}

function findGoalMouth(
  flow: FlowContent,
  layout: CourtLayout,
  touch: Point,
): Point | undefined {
  const position = toCourtPosition(layout, touch);
  const halfWidthM = Math.max(
    GOAL_WIDTH_M / 2,
    GOAL_HIT_HALF_WIDTH_PT / layout.pointsPerMetre,
  );
  const halfDepthM = Math.max(
    GOAL_DEPTH_M,
    HIT_RADIUS_PT / layout.pointsPerMetre,
  );
  const goalCenter = (
    flow.kind === 'tactics'
      ? [ATTACKED_GOAL_CENTER]
      : [ATTACKED_GOAL_CENTER, OWN_GOAL_CENTER]
  ).find(({x, y}) => {
    const netCenterY = y + (y === 0 ? -GOAL_DEPTH_M : GOAL_DEPTH_M) / 2;
    return (
      Math.abs(position.x - x) <= halfWidthM &&
      Math.abs(position.y - netCenterY) <= halfDepthM
    );
  });
  const maxOffsetM = GOAL_WIDTH_M / 2 - POST_CLEARANCE_M;
  return (
    goalCenter && {
      x: clampNumber(
        position.x,
        goalCenter.x - maxOffsetM,
        goalCenter.x + maxOffsetM,
      ),
      y: goalCenter.y,
    }
  );
}

/** Returns the position, in metres, that a shot at the goal or mini goal under `touch` goes to. */
export function findShotTarget(
  flow: FlowContent,
  layout: CourtLayout,
  touch: Point,
): Point | undefined {
  const miniGoals = flow.pieces
    .filter(piece => piece.type === 'miniGoal')
    .map(piece => ({piece, center: toViewPoint(layout, toPosition(piece))}));
  const miniGoal = findNearestTarget(miniGoals, layout, touch);
  return miniGoal
    ? toPosition(miniGoal.piece)
    : findGoalMouth(flow, layout, touch);
}

/** Returns the point inside the far post, for a shot that names no part of the goal. */
export function getDefaultShotTarget(shooterPosition: Point): Point {
  const farPostSign = shooterPosition.x < ATTACKED_GOAL_CENTER.x ? 1 : -1;
  return {
    x:
      ATTACKED_GOAL_CENTER.x +
      farPostSign * (GOAL_WIDTH_M / 2 - POST_CLEARANCE_M),
    y: 0,
  };
}

export type ActionTarget =
  | ({readonly type: 'player' | 'defender'} & PieceTarget)
  | {readonly type: 'goal'; readonly position: Point};

/** Picks as Actions mode does: a drawn player, else an acting player, then a goal, then a defender. */
export function findActionTarget(
  flow: FlowContent,
  targets: readonly PieceTarget[],
  layout: CourtLayout,
  touch: Point,
): ActionTarget | undefined {
  const players = targets.filter(({piece}) => isPlayer(piece));
  const preferredTarget =
    findDrawnTarget(players, layout, touch) ??
    findNearestTarget(
      players.filter(({piece}) => !isDefendingPlayer(flow, piece)),
      layout,
      touch,
    );
  const shotTarget = findShotTarget(flow, layout, touch);
  if (!preferredTarget && shotTarget) {
    return {type: 'goal', position: shotTarget};
  }
  const target = preferredTarget ?? findNearestTarget(players, layout, touch);
  return (
    target && {
      ...target,
      type: isDefendingPlayer(flow, target.piece) ? 'defender' : 'player',
    }
  );
}

export function findDefenderTarget(
  flow: FlowContent,
  targets: readonly PieceTarget[],
  layout: CourtLayout,
  touch: Point,
): PieceTarget | undefined {
  return findNearestTarget(
    targets.filter(({piece}) => isDefendingPlayer(flow, piece)),
    layout,
    touch,
  );
}
