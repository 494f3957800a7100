import {ATTACKED_GOAL_CENTER} from 'src/domain/court/court';
import type {Point} from 'src/domain/geometry/point';
import {getExcessSpeed, type SpeedLimit} from './speedLimits';
import {
  addScaled,
  getDotProduct,
  getGoalDistance,
  getVelocity,
} from './vectors';

/** Of two similar ways round an obstacle, this bias selects the one on the goal side. */
const DETOUR_BIAS_MPS = 2.5;
/** Within this distance of the goal the bias points up the court, so that nobody passes behind the goalkeeper. */
const GOALKEEPER_ZONE_M = 3;
/** Directions with a lower cosine are on opposite sides of a defender. */
const OPPOSITE_COSINE = -0.7;

function getTangent({direction}: SpeedLimit): Point {
  return {x: -direction.y, y: direction.x};
}

function getDetourBias(position: Point): Point {
  const goalDistance = getGoalDistance(position);
  return goalDistance < GOALKEEPER_ZONE_M
    ? {x: 0, y: DETOUR_BIAS_MPS}
    : getVelocity(
        position,
        ATTACKED_GOAL_CENTER,
        goalDistance / DETOUR_BIAS_MPS,
      );
}

/** Turns the excess closing speed sideways. */
function applyDetour(
  velocity: Point,
  limit: SpeedLimit,
  position: Point,
): Point {
  const excessSpeed = getExcessSpeed(velocity, limit);
  if (excessSpeed <= 0) {
    return velocity;
  }
  const tangent = getTangent(limit);
  const bias = getDetourBias(position);
  const turnSign =
    getDotProduct(velocity, tangent) + getDotProduct(bias, tangent) >= 0
      ? 1
      : -1;
  return addScaled(
    addScaled(velocity, limit.direction, -excessSpeed),
    tangent,
    turnSign * excessSpeed,
  );
}

/** Adds a sidestep if the retreat that `limit` requires is blocked by another of `limits`. */
function applySidestep(
  velocity: Point,
  limit: SpeedLimit,
  limits: readonly SpeedLimit[],
): Point {
  const opposite = limits.find(
    ({direction, maxSpeedMps}) =>
      maxSpeedMps < -limit.maxSpeedMps &&
      getDotProduct(direction, limit.direction) < OPPOSITE_COSINE,
  );
  if (!opposite) {
    return velocity;
  }
  const tangent = getTangent(limit);
  const turnSign = getDotProduct(opposite.direction, tangent) > 0 ? -1 : 1;
  return addScaled(
    velocity,
    tangent,
    turnSign * (-limit.maxSpeedMps - opposite.maxSpeedMps),
  );
}

export function steerAroundObstacles(
  position: Point,
  directVelocity: Point,
  limits: readonly SpeedLimit[],
): Point {
  const velocity = limits.reduce(
    (current, limit) =>
      limit.needsDetour ? applyDetour(current, limit, position) : current,
    directVelocity,
  );
  const retreatLimit = limits.find(
    ({isApproaching, maxSpeedMps}) => isApproaching && maxSpeedMps < 0,
  );
  return retreatLimit
    ? applySidestep(velocity, retreatLimit, limits)
    : velocity;
}
