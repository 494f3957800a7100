import {
  ATTACKED_GOAL_CENTER,
  COURT_LENGTH_M,
  clampToCourt,
} from 'src/domain/court/court';
import {getDistance, offsetToward} from 'src/domain/geometry/point';
import {findFloorIndex} from 'src/domain/geometry/series';
import {sampleTrack} from 'src/domain/timeline/track';
import {TICK_MS, TICK_S} from './constants';
import type {
  AttackEstimate,
  AttackerEstimate,
  DefenceContext,
  ScriptedPlayer,
} from './types';

const EXTRAPOLATION_S = 0.4;
/** A run across the court is anticipated further, so that crossing runners are handed over early. */
const LATERAL_LOOKAHEAD_S = 1.8;
const MARKING_POINT_OFFSET_M = 3;

function findHolderId(
  {ballPhases, ballPhaseStartsMs}: DefenceContext,
  perceivedMs: number,
): string | null {
  const phase = ballPhases[findFloorIndex(ballPhaseStartsMs, perceivedMs)];
  if (!phase || phase.startMs > Math.max(0, perceivedMs)) {
    return null;
  }
  return phase.type === 'held' ? phase.holderId : phase.action.targetId;
}

function estimateAttacker(
  {id, isGoalkeeper, track}: ScriptedPlayer,
  index: number,
  holderId: string | null,
  perceivedMs: number,
): AttackerEstimate {
  const current = sampleTrack(track, perceivedMs);
  const previous = sampleTrack(track, perceivedMs - TICK_MS);
  const velocityX = (current.x - previous.x) / TICK_S;
  const velocityY = (current.y - previous.y) / TICK_S;
  const position = clampToCourt({
    x: current.x + velocityX * EXTRAPOLATION_S,
    y: current.y + velocityY * EXTRAPOLATION_S,
  });
  const anticipatedPosition = clampToCourt({
    x: position.x + velocityX * LATERAL_LOOKAHEAD_S,
    y: position.y,
  });
  return {
    index,
    position,
    goalDistance: getDistance(position, ATTACKED_GOAL_CENTER),
    markingPoint: offsetToward(
      anticipatedPosition,
      ATTACKED_GOAL_CENTER,
      MARKING_POINT_OFFSET_M,
    ),
    needsMarker:
      !isGoalkeeper || id === holderId || position.y < COURT_LENGTH_M / 2,
  };
}

/** Extrapolates the attack from its state at `perceivedMs`. A negative time gives the starting state. */
export function estimatePositions(
  context: DefenceContext,
  perceivedMs: number,
): AttackEstimate {
  const holderId = findHolderId(context, perceivedMs);
  const attackers = context.attackers.map((attacker, index) =>
    estimateAttacker(attacker, index, holderId, perceivedMs),
  );
  const holderIndex = context.attackers.findIndex(({id}) => id === holderId);
  const holder = holderIndex < 0 ? null : attackers[holderIndex];
  return {
    attackers,
    holder,
    ballPosition:
      holder?.position ?? sampleTrack(context.ballTrack, perceivedMs),
  };
}
