import {clampToCourt} from 'src/domain/court/court';
import {getDistance, offsetToward, type Point} from 'src/domain/geometry/point';
import {applySpeedLimits, listSpeedLimits, steerAround} from './avoidance';
import {TICK_S} from './constants';
import type {Defender, Motion} from './types';

const ARRIVAL_TIME_S = 0.2;
const ACCELERATION_MPS2 = 20;
const REST_SPEED_MPS = 0.05;
const MAX_AVOIDANCE_PASS_COUNT = 4;
export const ZERO_VELOCITY: Point = {x: 0, y: 0};

function limitChange(from: Point, to: Point, maxChange: number): Point {
  return getDistance(from, to) > maxChange
    ? offsetToward(from, to, maxChange)
    : to;
}

/** Caps the speed, then the acceleration. */
function limitVelocity(
  defender: Defender,
  velocity: Point,
  maxSpeedMps: number,
): Point {
  return limitChange(
    defender.velocity,
    limitChange(ZERO_VELOCITY, velocity, maxSpeedMps),
    ACCELERATION_MPS2 * TICK_S,
  );
}

function computeVelocity(
  defender: Defender,
  players: readonly Motion[],
  maxSpeedMps: number,
): Point {
  const {position, target} = defender;
  const directVelocity = limitChange(
    ZERO_VELOCITY,
    {
      x: (target.x - position.x) / ARRIVAL_TIME_S,
      y: (target.y - position.y) / ARRIVAL_TIME_S,
    },
    maxSpeedMps,
  );
  const limits = listSpeedLimits(defender, players, maxSpeedMps);
  let velocity = limitVelocity(
    defender,
    steerAround(directVelocity, limits),
    maxSpeedMps,
  );
  // Capping can violate a closing speed limit again, so the two are applied alternately.
  for (let passIndex = 0; passIndex < MAX_AVOIDANCE_PASS_COUNT; passIndex++) {
    const safeVelocity = applySpeedLimits(velocity, limits);
    if (safeVelocity === velocity) {
      break;
    }
    velocity = limitVelocity(defender, safeVelocity, maxSpeedMps);
  }
  return velocity;
}

/** Advances `defenders` by one tick. They keep clear of `players`, which may include themselves. */
export function moveDefenders(
  defenders: readonly Defender[],
  players: readonly Motion[],
  maxSpeedMps: number,
): void {
  for (const defender of defenders) {
    const {x, y} = defender.position;
    const velocity = computeVelocity(defender, players, maxSpeedMps);
    const position = clampToCourt({
      x: x + velocity.x * TICK_S,
      y: y + velocity.y * TICK_S,
    });
    defender.position = position;
    defender.velocity = {
      x: (position.x - x) / TICK_S,
      y: (position.y - y) / TICK_S,
    };
  }
}

export function isAtRest({velocity}: Defender): boolean {
  return getDistance(ZERO_VELOCITY, velocity) < REST_SPEED_MPS;
}
