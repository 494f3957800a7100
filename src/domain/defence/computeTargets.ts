import {ATTACKED_GOAL_CENTER, clampToCourt} from 'src/domain/court/court';
import type {DefenceSettings} from 'src/domain/flow/types';
import {
  clampNumber,
  findMinimum,
  getDistance,
  interpolatePoint,
  offsetToward,
  type Point,
} from 'src/domain/geometry/point';
import {PRESS_LINE_Y_M} from './constants';
import {getMark} from './marks';
import type {AttackEstimate, AttackerEstimate, Defender} from './types';

const PRESSURE_DISTANCE_M = 2;
const MARKING_DISTANCE_RATIO = 0.3;
const MIN_MARKING_DISTANCE_M = 2;
const MAX_MARKING_DISTANCE_M = 4;
const MAX_COVER_BLEND_RATIO = 0.5;
const MIN_COVER_WEIGHT = 0.2;
const TIGHT_MARKING_RADIUS_M = 4;
const COVER_RAMP_M = 6;
const SUPPORT_LINE_OFFSET_M = 3;
const LAST_LINE_OFFSET_M = 7;
const COVER_DEPTH_M = 5;
const MIN_COVER_LINE_Y_M = 9;
const COVER_DROP_FACTOR = 1.5;
const BALL_CLEARANCE_M = 4;

function offsetGoalSide(attacker: AttackerEstimate, distance: number): Point {
  return offsetToward(
    attacker.position,
    ATTACKED_GOAL_CENTER,
    Math.min(distance, attacker.goalDistance),
  );
}

function limitY({x, y}: Point, maxY: number): Point {
  return {x, y: Math.min(y, maxY)};
}

/** Returns the goal-side point of `mark`, blended toward the ball but never up the court. */
function computeMarkingPosition(
  mark: AttackerEstimate,
  ballPosition: Point,
  coverRatio: number,
): Point {
  const markingDistance = clampNumber(
    MARKING_DISTANCE_RATIO *
      Math.min(getDistance(mark.position, ballPosition), mark.goalDistance),
    MIN_MARKING_DISTANCE_M,
    MAX_MARKING_DISTANCE_M,
  );
  const goalSidePosition = offsetGoalSide(mark, markingDistance);
  const coverWeight = clampNumber(
    (mark.goalDistance - TIGHT_MARKING_RADIUS_M) / COVER_RAMP_M,
    MIN_COVER_WEIGHT,
    1,
  );
  const blendRatio = MAX_COVER_BLEND_RATIO * coverRatio * coverWeight;
  return limitY(
    interpolatePoint(goalSidePosition, ballPosition, blendRatio),
    goalSidePosition.y,
  );
}

function dropBehindBall(
  {x, y}: Point,
  ballPosition: Point,
  coverRatio: number,
): Point {
  const coverLineY = Math.max(
    MIN_COVER_LINE_Y_M,
    ballPosition.y - COVER_DEPTH_M,
  );
  const excess = Math.max(0, y - coverLineY);
  return {x, y: y - excess * Math.min(1, COVER_DROP_FACTOR * coverRatio)};
}

function keepClearOfBall(target: Point, ballPosition: Point): Point {
  return getDistance(target, ballPosition) < BALL_CLEARANCE_M
    ? offsetToward(ballPosition, target, BALL_CLEARANCE_M)
    : target;
}

/** A defender without a mark covers the midpoint between the ball and the goal. */
function computeCoverTarget(
  mark: AttackerEstimate | null,
  ballPosition: Point,
  maxY: number,
  coverRatio: number,
): Point {
  let target = mark
    ? computeMarkingPosition(mark, ballPosition, coverRatio)
    : interpolatePoint(ballPosition, ATTACKED_GOAL_CENTER, 0.5);
  target = limitY(target, maxY);
  target = dropBehindBall(target, ballPosition, coverRatio);
  target = keepClearOfBall(target, ballPosition);
  return clampToCourt(target);
}

export function computeTargets(
  defenders: readonly Defender[],
  attack: AttackEstimate,
  settings: DefenceSettings,
): void {
  const pressLineY = PRESS_LINE_Y_M[settings.approach];
  const coverRatio = settings.cover / 100;
  const lastDefender = findMinimum(
    defenders,
    defender => getMark(defender, attack)?.position.y ?? Infinity,
  );
  for (const defender of defenders) {
    const mark = getMark(defender, attack);
    const lineOffset =
      defender === lastDefender ? LAST_LINE_OFFSET_M : SUPPORT_LINE_OFFSET_M;
    defender.target =
      mark && mark === attack.holder
        ? limitY(offsetGoalSide(mark, PRESSURE_DISTANCE_M), pressLineY)
        : computeCoverTarget(
            mark,
            attack.ballPosition,
            pressLineY - lineOffset,
            coverRatio,
          );
  }
}
