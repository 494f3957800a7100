import {ATTACKED_GOAL_CENTER, clampToCourt} from 'src/domain/court/court';
import {
  clampNumber,
  findMinimum,
  getDistance,
  interpolatePoint,
  offsetToward,
  type Point,
} from 'src/domain/geometry/point';
import {getCoverWeight} from './computeMarkingTarget';
import {getMark} from './marks';
import type {AttackEstimate, AttackerEstimate, Defender} from './types';
import {getGoalDistance, limitDistance} from './vectors';

// The `defenders` in this file are those that do not mark the holder.

const MIN_SPLIT_GOAL_DISTANCE_M = 10;
const COVER_RANGE_M = 7.3;
const COVER_DEPTH_M = 2.7;
/** Nearer the goal, the goalkeeper is the cover. */
const MIN_COVERED_GOAL_DISTANCE_M = 9;
const MAX_COVER_SHIFT_M = 4;
const COVER_TIE_TOLERANCE_M = 0.1;
const BALL_CLEARANCE_M = 4;
const MIN_GOAL_SIDE_M = 1.8;
const GOAL_LINE_CLEARANCE_M = 0.8;
/** A defender stays within this distance of the centre line at y = 0, plus HALF_WIDTH_SLOPE · y. */
const GOAL_LINE_HALF_WIDTH_M = 4;
const HALF_WIDTH_SLOPE = 0.7;

/** Moves one defender, whose mark is near `freeAttacker` and far from the goal, halfway to `freeTarget`. */
export function splitBetweenAttackers(
  defenders: readonly Defender[],
  attack: AttackEstimate,
  freeAttacker: AttackerEstimate,
  freeTarget: Point,
): void {
  const defender = findMinimum(defenders, candidate => {
    const mark = getMark(candidate, attack);
    return mark && mark.goalDistance > MIN_SPLIT_GOAL_DISTANCE_M
      ? getDistance(mark.position, freeAttacker.position) - mark.goalDistance
      : Infinity;
  });
  if (defender) {
    defender.target = interpolatePoint(defender.target, freeTarget, 0.5);
  }
}

interface CoverOption {
  readonly defender: Defender;
  /** The nearest position to the defender's target that covers the holder. */
  readonly position: Point;
  readonly weight: number;
  readonly cost: number;
}

function createCoverOption(
  defender: Defender,
  attack: AttackEstimate,
  ballGoalDistance: number,
): CoverOption {
  const mark = getMark(defender, attack);
  const weight = mark ? getCoverWeight(mark) : 1;
  const deepPosition = limitDistance(
    ATTACKED_GOAL_CENTER,
    defender.target,
    ballGoalDistance - COVER_DEPTH_M,
  );
  const position = limitDistance(
    attack.ballPosition,
    deepPosition,
    COVER_RANGE_M,
  );
  return {
    defender,
    position,
    weight,
    cost: getDistance(defender.target, position) / weight,
  };
}

/**
 * Moves the defender with the lowest cost toward a position behind the holder's marker. Tied
 * defenders both move, so that a symmetric attack meets a symmetric defence.
 */
export function coverHolder(
  defenders: readonly Defender[],
  attack: AttackEstimate,
  coverRatio: number,
): void {
  const ballGoalDistance = getGoalDistance(attack.ballPosition);
  if (ballGoalDistance < MIN_COVERED_GOAL_DISTANCE_M) {
    return;
  }
  const options = defenders.map(defender =>
    createCoverOption(defender, attack, ballGoalDistance),
  );
  const minCost = Math.min(...options.map(({cost}) => cost));
  for (const {defender, position, weight, cost} of options) {
    if (cost <= minCost + COVER_TIE_TOLERANCE_M) {
      defender.target = limitDistance(
        defender.target,
        position,
        MAX_COVER_SHIFT_M * coverRatio * weight,
      );
    }
  }
}

function keepClearOfBall(target: Point, ballPosition: Point): Point {
  return getDistance(target, ballPosition) < BALL_CLEARANCE_M
    ? offsetToward(ballPosition, target, BALL_CLEARANCE_M)
    : target;
}

/** An attacker in a corner has no shooting angle, so its marker stays near the goal. */
function keepOutOfCorners(target: Point): Point {
  const y = Math.max(target.y, GOAL_LINE_CLEARANCE_M);
  const halfWidth = GOAL_LINE_HALF_WIDTH_M + HALF_WIDTH_SLOPE * y;
  const centerX = ATTACKED_GOAL_CENTER.x;
  return {
    x: clampNumber(target.x, centerX - halfWidth, centerX + halfWidth),
    y,
  };
}

function keepGoalSide(target: Point, mark: AttackerEstimate): Point {
  return limitDistance(
    ATTACKED_GOAL_CENTER,
    target,
    Math.max(0, mark.goalDistance - MIN_GOAL_SIDE_M),
  );
}

/** Applies the limits that override every other rule. */
export function constrainTargets(
  defenders: readonly Defender[],
  attack: AttackEstimate,
): void {
  for (const defender of defenders) {
    const mark = getMark(defender, attack);
    const target = clampToCourt(
      keepOutOfCorners(keepClearOfBall(defender.target, attack.ballPosition)),
    );
    defender.target = mark ? keepGoalSide(target, mark) : target;
  }
}
