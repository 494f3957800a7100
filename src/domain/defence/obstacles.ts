import type {Point} from 'src/domain/geometry/point';
import {sampleTrack, type Track} from 'src/domain/timeline/track';
import {BRAKING_TIME_S} from './constants';
import {getStandstillEndMs} from './getStandstillEndMs';
import type {DefenceState, Obstacle, ScriptedObstacle} from './types';
import {ZERO_VECTOR, getVelocity} from './vectors';

const LOOKAHEAD_MS = BRAKING_TIME_S * 1000;

/**
 * A scripted player cannot avoid a defender, so its velocity is averaged over the next LOOKAHEAD_MS,
 * which gives the defender time to yield.
 */
export function createScriptedObstacle(
  track: Track,
  tMs: number,
): ScriptedObstacle {
  const position = sampleTrack(track, tMs);
  const next = sampleTrack(track, tMs + LOOKAHEAD_MS);
  return {
    position,
    velocity: getVelocity(position, next, BRAKING_TIME_S),
    canYield: false,
    track,
    validUntilMs: getStandstillEndMs(track, tMs) - LOOKAHEAD_MS,
  };
}

export function createStaticObstacle(position: Point): Obstacle {
  return {position, velocity: ZERO_VECTOR, canYield: false};
}

/** Replaces the elements of `obstacles` that have expired at `tMs`. */
export function refreshObstacles(
  obstacles: ScriptedObstacle[],
  tMs: number,
): void {
  obstacles.forEach(({track, validUntilMs}, index) => {
    if (tMs > validUntilMs) {
      obstacles[index] = createScriptedObstacle(track, tMs);
    }
  });
}

/** Later obstacles take precedence in avoidance, so those that cannot yield come last. */
export function listObstacles(state: DefenceState): Obstacle[] {
  const obstacles: Obstacle[] = [...state.defenders];
  if (state.context.goalkeeperId !== null) {
    obstacles.push(createStaticObstacle(state.goalkeeperPosition));
  }
  obstacles.push(...state.scriptedDefenderObstacles);
  obstacles.push(...state.attackerObstacles);
  return obstacles;
}
