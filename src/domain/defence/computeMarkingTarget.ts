import {ATTACKED_GOAL_CENTER} from 'src/domain/court/court';
import {
  clampNumber,
  getDistance,
  interpolatePoint,
  type Point,
} from 'src/domain/geometry/point';
import type {AttackerEstimate} from './types';
import {limitDistance} from './vectors';

const MARKING_DISTANCE_RATIO = 0.3;
const MIN_MARKING_DISTANCE_M = 2;
const MAX_MARKING_DISTANCE_M = 4;
const MAX_COVER_BLEND_RATIO = 0.5;
const MIN_COVER_WEIGHT = 0.2;
const TIGHT_MARKING_RADIUS_M = 4;
const COVER_WEIGHT_RAMP_M = 6;
const COVER_LINE_DEPTH_M = 5;
const MIN_COVER_LINE_Y_M = 9;
const COVER_LINE_FACTOR = 1.5;
/** The width of the band, from the ball toward the far touchline, into which defenders shift. */
const COMPACT_WIDTH_M = 8;
const COMPACT_WIDTH_FACTOR = 1.8;
const MAX_COMPACT_SHIFT_M = 5;

/** Returns how far, from 0 to 1, a defender may leave `mark` to cover. It is lowest near the goal. */
export function getCoverWeight(mark: AttackerEstimate): number {
  return clampNumber(
    (mark.goalDistance - TIGHT_MARKING_RADIUS_M) / COVER_WEIGHT_RAMP_M,
    MIN_COVER_WEIGHT,
    1,
  );
}

function getGoalSidePosition(
  mark: AttackerEstimate,
  ballPosition: Point,
): Point {
  const markingDistance = clampNumber(
    MARKING_DISTANCE_RATIO *
      Math.min(getDistance(mark.position, ballPosition), mark.goalDistance),
    MIN_MARKING_DISTANCE_M,
    MAX_MARKING_DISTANCE_M,
  );
  return limitDistance(mark.position, ATTACKED_GOAL_CENTER, markingDistance);
}

function shiftToBallSide(x: number, ballX: number, coverRatio: number): number {
  const bandCenterX = clampNumber(
    ballX,
    ATTACKED_GOAL_CENTER.x - MAX_COMPACT_SHIFT_M,
    ATTACKED_GOAL_CENTER.x + MAX_COMPACT_SHIFT_M,
  );
  const excess =
    x -
    clampNumber(
      x,
      bandCenterX - COMPACT_WIDTH_M,
      bandCenterX + COMPACT_WIDTH_M,
    );
  return x - excess * Math.min(1, COMPACT_WIDTH_FACTOR * coverRatio);
}

function dropBehindBall(y: number, ballY: number, coverRatio: number): number {
  const coverLineY = Math.max(MIN_COVER_LINE_Y_M, ballY - COVER_LINE_DEPTH_M);
  const excess = Math.max(0, y - coverLineY);
  return y - excess * Math.min(1, COVER_LINE_FACTOR * coverRatio);
}

/** Returns the target, at y ≤ `maxY`, of a defender whose `mark` does not have the ball. */
export function computeMarkingTarget(
  mark: AttackerEstimate,
  ballPosition: Point,
  maxY: number,
  coverRatio: number,
): Point {
  const goalSidePosition = getGoalSidePosition(mark, ballPosition);
  const {x, y} = interpolatePoint(
    goalSidePosition,
    ballPosition,
    MAX_COVER_BLEND_RATIO * coverRatio * getCoverWeight(mark),
  );
  return {
    x: shiftToBallSide(x, ballPosition.x, coverRatio),
    y: dropBehindBall(
      Math.min(y, goalSidePosition.y, maxY),
      ballPosition.y,
      coverRatio,
    ),
  };
}
