import {clampNumber, getDistance, type Point} from 'src/domain/geometry/point';
import {BRAKING_TIME_S} from './constants';
import type {Defender, Obstacle} from './types';
import {addScaled, getDotProduct} from './vectors';

const CLEARANCE_M = 1.8;
/** A defender far from its target accepts less clearance, so that it can pass between two players. */
const PASSING_CLEARANCE_M = 1.45;
const PASSING_TARGET_DISTANCE_M = 1.5;
const PASSING_RAMP_M = 1;
const OBSTACLE_RANGE_M = 4;
/** Automatic defenders avoid each other, so each allows for only this share of the other's velocity. */
const MUTUAL_AVOIDANCE_RATIO = 0.5;
const MIN_APPROACH_SPEED_MPS = 1;
const SPEED_TOLERANCE_MPS = 0.01;
/** Coincident players have no direction between them, so they separate along this one. */
const COINCIDENT_DIRECTION: Point = {x: 0.6, y: 0.8};

/** The highest speed at which a defender may move toward an obstacle. */
export interface SpeedLimit {
  /** The unit vector toward the obstacle. */
  readonly direction: Point;
  /** Negative if the defender must move away. */
  readonly maxSpeedMps: number;
  /** True for a scripted player that runs toward the defender. */
  readonly isApproaching: boolean;
  /** True if the obstacle is on the way to the target, or too fast to retreat from. */
  readonly needsDetour: boolean;
}

function getClearance({position, target}: Defender): number {
  const passingRatio = clampNumber(
    (getDistance(position, target) - PASSING_TARGET_DISTANCE_M) /
      PASSING_RAMP_M,
    0,
    1,
  );
  return CLEARANCE_M + (PASSING_CLEARANCE_M - CLEARANCE_M) * passingRatio;
}

export function listSpeedLimits(
  defender: Defender,
  obstacles: readonly Obstacle[],
  topSpeedMps: number,
): SpeedLimit[] {
  const {x, y} = defender.position;
  const targetOffset = {x: defender.target.x - x, y: defender.target.y - y};
  const clearance = getClearance(defender);
  const limits: SpeedLimit[] = [];
  // This is the innermost loop of the simulation, so it uses an index and rejects without a square root.
  for (let index = 0; index < obstacles.length; index++) {
    const obstacle = obstacles[index];
    const offsetX = obstacle.position.x - x;
    const offsetY = obstacle.position.y - y;
    const squaredDistance = offsetX * offsetX + offsetY * offsetY;
    if (
      squaredDistance > OBSTACLE_RANGE_M * OBSTACLE_RANGE_M ||
      obstacle === defender
    ) {
      continue;
    }
    const distance = Math.sqrt(squaredDistance);
    const direction =
      distance === 0
        ? COINCIDENT_DIRECTION
        : {x: offsetX / distance, y: offsetY / distance};
    const approachSpeedMps =
      -getDotProduct(obstacle.velocity, direction) *
      (obstacle.canYield ? MUTUAL_AVOIDANCE_RATIO : 1);
    const isApproaching =
      !obstacle.canYield && approachSpeedMps > MIN_APPROACH_SPEED_MPS;
    const isBeforeTarget =
      getDotProduct(targetOffset, direction) > (isApproaching ? 0 : distance);
    limits.push({
      direction,
      maxSpeedMps: (distance - clearance) / BRAKING_TIME_S - approachSpeedMps,
      isApproaching,
      needsDetour: isBeforeTarget || approachSpeedMps > topSpeedMps,
    });
  }
  return limits;
}

export function getExcessSpeed(
  velocity: Point,
  {direction, maxSpeedMps}: SpeedLimit,
): number {
  return getDotProduct(velocity, direction) - maxSpeedMps;
}

/** Removes the excess closing speed. Returns `velocity` itself if there is none. */
export function applySpeedLimit(velocity: Point, limit: SpeedLimit): Point {
  const excessSpeed = getExcessSpeed(velocity, limit);
  return excessSpeed > SPEED_TOLERANCE_MPS
    ? addScaled(velocity, limit.direction, -excessSpeed)
    : velocity;
}
