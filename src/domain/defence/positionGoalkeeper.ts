import {ATTACKED_GOAL_CENTER} from 'src/domain/court/court';
import {offsetToward, type Point} from 'src/domain/geometry/point';
import {sampleTrack} from 'src/domain/timeline/track';
import type {DefenceContext} from './types';
import {getGoalDistance} from './vectors';

const MIN_DEPTH_M = 0.5;
const DEPTH_PER_STEP_M = 0.04;
const NEAR_POST_DEPTH_M = 1.3;
const ATTACKER_CLEARANCE_M = 3.6;

/** Returns the goalkeeper's position on the line from the goal to the ball. It is constant after a shot. */
export function positionGoalkeeper(
  {attackers, ballTrack, settings, shotMs}: DefenceContext,
  tMs: number,
): Point {
  const sampleMs = Math.min(tMs, shotMs);
  const ballPosition = sampleTrack(ballTrack, sampleMs);
  const ballDistance = getGoalDistance(ballPosition);
  const angleSine = ballDistance === 0 ? 0 : ballPosition.y / ballDistance;
  const maxDepth = MIN_DEPTH_M + DEPTH_PER_STEP_M * settings.gkDepth;
  let depth = Math.min(
    maxDepth,
    NEAR_POST_DEPTH_M + (maxDepth - NEAR_POST_DEPTH_M) * angleSine ** 2,
    ballDistance,
  );
  for (const {track} of attackers) {
    const goalDistance = getGoalDistance(sampleTrack(track, sampleMs));
    depth = Math.min(depth, goalDistance - ATTACKER_CLEARANCE_M);
  }
  return offsetToward(
    ATTACKED_GOAL_CENTER,
    ballPosition,
    Math.max(MIN_DEPTH_M, depth),
  );
}
