import {clampToCourt} from 'src/domain/court/court';
import type {Point} from 'src/domain/geometry/point';
import {TICK_S} from './constants';
import {applySpeedLimit, listSpeedLimits, type SpeedLimit} from './speedLimits';
import {steerAroundObstacles} from './steerAroundObstacles';
import type {Defender, Obstacle} from './types';
import {
  ZERO_VECTOR,
  addScaled,
  getDotProduct,
  getSquaredLength,
  getVelocity,
  limitDistance,
} from './vectors';

const ARRIVAL_TIME_S = 0.2;
const ACCELERATION_MPS2 = 20;
const REST_SPEED_MPS = 0.15;
const MAX_AVOIDANCE_PASS_COUNT = 4;
/** After this many reversals the target counts as unreachable, and the defender stops oscillating. */
const MAX_REVERSAL_COUNT = 3;

/** Caps the speed, then the acceleration. */
function limitVelocity(
  defender: Defender,
  velocity: Point,
  topSpeedMps: number,
): Point {
  return limitDistance(
    defender.velocity,
    limitDistance(ZERO_VECTOR, velocity, topSpeedMps),
    ACCELERATION_MPS2 * TICK_S,
  );
}

function computeVelocity(
  defender: Defender,
  arrivalVelocity: Point,
  limits: readonly SpeedLimit[],
  topSpeedMps: number,
): Point {
  const directVelocity = limitDistance(
    ZERO_VECTOR,
    arrivalVelocity,
    topSpeedMps,
  );
  let velocity = limitVelocity(
    defender,
    steerAroundObstacles(defender.position, directVelocity, limits),
    topSpeedMps,
  );
  // Capping can violate a closing speed limit again, so the two are applied alternately.
  for (let passIndex = 0; passIndex < MAX_AVOIDANCE_PASS_COUNT; passIndex++) {
    const safeVelocity = limits.reduce(applySpeedLimit, velocity);
    if (safeVelocity === velocity) {
      break;
    }
    velocity = limitVelocity(defender, safeVelocity, topSpeedMps);
  }
  return velocity;
}

function isNegligible(velocity: Point): boolean {
  return getSquaredLength(velocity) < REST_SPEED_MPS * REST_SPEED_MPS;
}

function moveDefender(
  defender: Defender,
  obstacles: readonly Obstacle[],
  topSpeedMps: number,
): void {
  const limits = listSpeedLimits(defender, obstacles, topSpeedMps);
  const arrivalVelocity =
    defender.reversalCount >= MAX_REVERSAL_COUNT
      ? ZERO_VECTOR
      : getVelocity(defender.position, defender.target, ARRIVAL_TIME_S);
  const staysAtRest =
    defender.isAtRest &&
    isNegligible(arrivalVelocity) &&
    limits.every(({maxSpeedMps}) => maxSpeedMps >= 0);
  if (staysAtRest) {
    defender.velocity = ZERO_VECTOR;
    return;
  }
  const nextVelocity = computeVelocity(
    defender,
    arrivalVelocity,
    limits,
    topSpeedMps,
  );
  if (getDotProduct(nextVelocity, defender.velocity) < 0) {
    // A defender stops for one tick before it turns back.
    defender.velocity = ZERO_VECTOR;
    defender.isAtRest = false;
    defender.reversalCount++;
    return;
  }
  const position = clampToCourt(
    addScaled(defender.position, nextVelocity, TICK_S),
  );
  const velocity = getVelocity(defender.position, position, TICK_S);
  defender.isAtRest = isNegligible(velocity) && isNegligible(defender.velocity);
  defender.position = position;
  defender.velocity = velocity;
}

/** Advances `defenders` by one tick. They keep clear of `obstacles`, which may include themselves. */
export function moveDefenders(
  defenders: readonly Defender[],
  obstacles: readonly Obstacle[],
  topSpeedMps: number,
): void {
  defenders.forEach(defender => moveDefender(defender, obstacles, topSpeedMps));
}
