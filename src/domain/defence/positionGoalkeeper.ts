import {ATTACKED_GOAL_CENTER} from 'src/domain/court/court';
import {offsetToward, type Point} from 'src/domain/geometry/point';
import {getGoalDistance} from './vectors';

const MIN_DEPTH_M = 0.5;
const DEPTH_PER_STEP_M = 0.04;
const NEAR_POST_DEPTH_M = 1.3;
const ATTACKER_CLEARANCE_M = 3.6;

/** Returns the goalkeeper's position on the line from the goal to the ball. */
export function positionGoalkeeper(
  ballPosition: Point,
  attackerPositions: readonly Point[],
  gkDepth: number,
): Point {
  const ballDistance = getGoalDistance(ballPosition);
  const angleSine = ballDistance === 0 ? 0 : ballPosition.y / ballDistance;
  const maxDepth = MIN_DEPTH_M + DEPTH_PER_STEP_M * gkDepth;
  const nearestAttackerDistance = Math.min(
    ...attackerPositions.map(getGoalDistance),
  );
  const depth = Math.min(
    maxDepth,
    NEAR_POST_DEPTH_M + (maxDepth - NEAR_POST_DEPTH_M) * angleSine ** 2,
    nearestAttackerDistance - ATTACKER_CLEARANCE_M,
    ballDistance,
  );
  return offsetToward(
    ATTACKED_GOAL_CENTER,
    ballPosition,
    Math.max(MIN_DEPTH_M, depth),
  );
}
