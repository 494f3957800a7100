import {clampToCourt} from 'src/domain/court/court';
import {getDistance, offsetToward, type Point} from 'src/domain/geometry/point';
import {TICK_S} from './constants';
import type {Defender} from './types';

const ARRIVAL_TIME_S = 0.2;
const CLEARANCE_M = 1.8;
const BRAKING_TIME_S = 0.25;
const ACCELERATION_MPS2 = 20;
const ZERO_VECTOR: Point = {x: 0, y: 0};

function limitChange(from: Point, to: Point, maxChange: number): Point {
  return getDistance(from, to) > maxChange
    ? offsetToward(from, to, maxChange)
    : to;
}

/** Limits the closing speed toward `obstacle`, and turns the excess sideways if the target lies beyond it. */
function avoidObstacle(
  defender: Defender,
  velocity: Point,
  obstacle: Point,
): Point {
  const distance = getDistance(defender.position, obstacle);
  if (distance === 0) {
    return velocity;
  }
  const normalX = (obstacle.x - defender.position.x) / distance;
  const normalY = (obstacle.y - defender.position.y) / distance;
  const excessSpeed =
    velocity.x * normalX +
    velocity.y * normalY -
    (distance - CLEARANCE_M) / BRAKING_TIME_S;
  if (excessSpeed <= 0) {
    return velocity;
  }
  const isTargetBeyond =
    getDistance(defender.position, defender.target) > distance;
  const turnSign = velocity.y * normalX - velocity.x * normalY >= 0 ? 1 : -1;
  const lateralSpeed = isTargetBeyond ? excessSpeed * turnSign : 0;
  return {
    x: velocity.x - excessSpeed * normalX - lateralSpeed * normalY,
    y: velocity.y - excessSpeed * normalY + lateralSpeed * normalX,
  };
}

/** Advances each defender by one tick. `obstacles` are the positions of all other players. */
export function moveDefenders(
  defenders: readonly Defender[],
  obstacles: readonly Point[],
  maxSpeedMps: number,
): void {
  for (const defender of defenders) {
    const {position, target} = defender;
    let velocity = limitChange(
      ZERO_VECTOR,
      {
        x: (target.x - position.x) / ARRIVAL_TIME_S,
        y: (target.y - position.y) / ARRIVAL_TIME_S,
      },
      maxSpeedMps,
    );
    for (const obstacle of [
      ...obstacles,
      ...defenders.map(other => other.position),
    ]) {
      velocity = avoidObstacle(defender, velocity, obstacle);
    }
    defender.velocity = limitChange(
      defender.velocity,
      limitChange(ZERO_VECTOR, velocity, maxSpeedMps),
      ACCELERATION_MPS2 * TICK_S,
    );
    defender.position = clampToCourt({
      x: position.x + defender.velocity.x * TICK_S,
      y: position.y + defender.velocity.y * TICK_S,
    });
  }
}
