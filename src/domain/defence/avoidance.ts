import {getDistance, type Point} from 'src/domain/geometry/point';
import {sampleTrack} from 'src/domain/timeline/track';
import type {Defender, Motion, ScriptedPlayer} from './types';

const CLEARANCE_M = 1.8;
const BRAKING_TIME_S = 0.25;
/** Coincident players have no direction between them, so they separate along this one. */
const COINCIDENT_DIRECTION: Point = {x: -0.6, y: -0.8};

/** The highest speed at which a defender may move toward another player. */
interface SpeedLimit {
  /** The unit vector toward the player. */
  readonly direction: Point;
  /** Negative if the defender must move away. */
  readonly maxSpeedMps: number;
  readonly isTargetBeyond: boolean;
}

/**
 * A scripted player cannot avoid a defender, so its velocity is averaged over the next
 * BRAKING_TIME_S, which gives the defender time to yield.
 */
export function sampleMotion({track}: ScriptedPlayer, tMs: number): Motion {
  const position = sampleTrack(track, tMs);
  const next = sampleTrack(track, tMs + BRAKING_TIME_S * 1000);
  return {
    position,
    velocity: {
      x: (next.x - position.x) / BRAKING_TIME_S,
      y: (next.y - position.y) / BRAKING_TIME_S,
    },
  };
}

function getDotProduct(first: Point, second: Point): number {
  return first.x * second.x + first.y * second.y;
}

/** Returns the limits that a defender with a top speed of `topSpeedMps` could exceed. */
export function listSpeedLimits(
  defender: Defender,
  players: readonly Motion[],
  topSpeedMps: number,
): SpeedLimit[] {
  const {position, target} = defender;
  const targetOffset = {x: target.x - position.x, y: target.y - position.y};
  const limits: SpeedLimit[] = [];
  for (const player of players) {
    const distance = getDistance(position, player.position);
    if (player === defender || distance > 4.5) {
      continue;
    }
    const direction =
      distance === 0
        ? COINCIDENT_DIRECTION
        : {
            x: (player.position.x - position.x) / distance,
            y: (player.position.y - position.y) / distance,
          };
    const maxSpeedMps =
      (distance - CLEARANCE_M) / BRAKING_TIME_S +
      getDotProduct(player.velocity, direction);
    if (maxSpeedMps < topSpeedMps) {
      const isTargetBeyond = getDotProduct(targetOffset, direction) > distance;
      limits.push({direction, maxSpeedMps, isTargetBeyond});
    }
  }
  return limits;
}

function getExcessSpeed(
  velocity: Point,
  {direction, maxSpeedMps}: SpeedLimit,
): number {
  return getDotProduct(velocity, direction) - maxSpeedMps;
}

/** Turns the excess closing speed sideways for each player that stands before the target. */
export function steerAround(
  velocity: Point,
  limits: readonly SpeedLimit[],
): Point {
  let result = velocity;
  for (const limit of limits) {
    const excessSpeed = getExcessSpeed(result, limit);
    if (limit.isTargetBeyond && excessSpeed > 0) {
      const {x, y} = limit.direction;
      const turnSign = result.y * x - result.x * y >= 0 ? 1 : -1;
      result = {
        x: result.x - excessSpeed * (x + turnSign * y),
        y: result.y - excessSpeed * (y - turnSign * x),
      };
    }
  }
  return result;
}

/** Removes the excess closing speeds. Returns `velocity` itself if there are none. */
export function applySpeedLimits(
  velocity: Point,
  limits: readonly SpeedLimit[],
): Point {
  let result = velocity;
  for (const limit of limits) {
    const excessSpeed = getExcessSpeed(result, limit);
    if (excessSpeed > 0.001) {
      result = {
        x: result.x - excessSpeed * limit.direction.x,
        y: result.y - excessSpeed * limit.direction.y,
      };
    }
  }
  return result;
}
