import {COURT_WIDTH_M, mirrorPosition} from 'src/domain/court/court';
import type {Formation, SetPieceShape, SetPlay} from 'src/domain/flow/types';
import {
  clampNumber,
  getDistance,
  interpolatePoint,
  type Point,
} from 'src/domain/geometry/point';
import {placeAttackers, placeGoalkeeper, type Coordinates} from './formations';

export type Restart = Exclude<SetPlay, 'none'>;

export const COURT_SIDES = ['left', 'right'] as const;
export type CourtSide = (typeof COURT_SIDES)[number];

export const DEFAULT_SET_PIECE_SHAPE: SetPieceShape = 'Y';

/** The 5 m of the Laws, plus a margin for the rounding of stored coordinates. */
const RESTART_DISTANCE_M = 5.05;
const DEFAULT_KICK_IN_Y_M = 10;
/** Keeps the shape on the court when the kick-in is near the far goal line. */
const MAX_SHAPE_SHIFT_M = 26.5;
const REAR_DEFENDER_DEPTH_M = 2;

/** For a restart on the right side. The kicker comes first. */
const ATTACK_COORDINATES: Record<Restart, readonly Coordinates[]> = {
  kickin: [
    [20, DEFAULT_KICK_IN_Y_M],
    [12, 7],
    [8, 14],
    [16, 17],
  ],
  corner: [
    [19.85, 0.15],
    [18, 8],
    [7, 3.5],
    [6, 12],
  ],
};

/** The defenders for the restarts of ATTACK_COORDINATES. An index is the same role in both restarts. */
// prettier-ignore
const SHAPE_COORDINATES: Record<Restart, Record<SetPieceShape, readonly Coordinates[]>> = {
  kickin: {
    Y: [[15.6, 7], [14.8, 11], [12, 9], [9, 6.5]],
    box: [[15.6, 7], [14.8, 11], [10.5, 5.5], [10, 10]],
    diamond: [[15, 8], [12, 12], [12, 4.5], [8.5, 8]],
  },
  corner: {
    Y: [[14.6, 0.9], [15.6, 3.6], [12.3, 3.4], [9, 5]],
    box: [[14.6, 0.9], [14.8, 5], [10, 2.5], [10, 6.5]],
    diamond: [[14.6, 1.2], [13.5, 5], [9.5, 2.5], [9.5, 7.5]],
  },
};

export function getSetPlayFormation(
  restart: Restart,
  side: CourtSide,
): Formation {
  const coordinates = ATTACK_COORDINATES[restart].map(([x, y]): Coordinates => [
    side === 'right' ? x : COURT_WIDTH_M - x,
    y,
  ]);
  return {
    id: restart,
    name: restart,
    builtIn: true,
    positions: [...placeAttackers(...coordinates), placeGoalkeeper()],
  };
}

function isOnRightSide({x}: Point): boolean {
  return x >= COURT_WIDTH_M / 2;
}

function getPresetShape(restart: Restart, shape: SetPieceShape): Point[] {
  return SHAPE_COORDINATES[restart][shape].map(([x, y]) => ({x, y}));
}

/**
 * Up the court the shape is translated, except that its rearmost defender stays behind the deepest
 * attacker. Toward the goal line it is interpolated to the corner's shape.
 */
function getKickInShape(
  shape: SetPieceShape,
  ballY: number,
  deepestAttackerY: number,
): Point[] {
  const positions = getPresetShape('kickin', shape);
  const shift = Math.min(ballY - DEFAULT_KICK_IN_Y_M, MAX_SHAPE_SHIFT_M);
  if (shift >= 0) {
    const rearY = Math.min(...positions.map(({y}) => y));
    const rearShift = clampNumber(
      deepestAttackerY - REAR_DEFENDER_DEPTH_M - rearY,
      0,
      shift,
    );
    return positions.map(({x, y}) => ({
      x,
      y: y + (y === rearY ? rearShift : shift),
    }));
  }
  return getPresetShape('corner', shape).map((cornerPosition, index) =>
    interpolatePoint(
      cornerPosition,
      positions[index],
      ballY / DEFAULT_KICK_IN_Y_M,
    ),
  );
}

/** Returns the four positions of `shape` for a restart at `ballPosition`, before keepRestartDistance. */
export function getShapePositions(
  restart: Restart,
  shape: SetPieceShape,
  ballPosition: Point,
  deepestAttackerY: number,
): Point[] {
  const positions =
    restart === 'kickin'
      ? getKickInShape(shape, ballPosition.y, deepestAttackerY)
      : getPresetShape(restart, shape);
  return isOnRightSide(ballPosition)
    ? positions
    : positions.map(mirrorPosition);
}

/** Moves a position that is too near the ball toward the far touchline, which keeps it on the court. */
export function keepRestartDistance(
  position: Point,
  ballPosition: Point,
): Point {
  if (getDistance(position, ballPosition) >= RESTART_DISTANCE_M) {
    return position;
  }
  const offsetX = Math.sqrt(
    RESTART_DISTANCE_M ** 2 - (position.y - ballPosition.y) ** 2,
  );
  return {
    x: ballPosition.x + (isOnRightSide(ballPosition) ? -offsetX : offsetX),
    y: position.y,
  };
}
