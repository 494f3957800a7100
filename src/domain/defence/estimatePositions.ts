import {
  ATTACKED_GOAL_CENTER,
  COURT_LENGTH_M,
  clampToCourt,
} from 'src/domain/court/court';
import {offsetToward} from 'src/domain/geometry/point';
import {findFloorIndex} from 'src/domain/geometry/series';
import {sampleTrack} from 'src/domain/timeline/track';
import {TICK_MS, TICK_S} from './constants';
import {getStandstillEndMs} from './getStandstillEndMs';
import type {
  AttackEstimate,
  AttackerEstimate,
  DefenceContext,
  ScriptedPlayer,
} from './types';
import {addScaled, getGoalDistance, getVelocity} from './vectors';

const EXTRAPOLATION_S = 0.4;
/** Crossing runners are handed over before they cross. A higher value also swaps runners that stop short. */
const LATERAL_LOOKAHEAD_S = 1;
/** A free attacker that runs at the goal gets a marker before it is past the defence. */
const GOALWARD_LOOKAHEAD_S = 1.8;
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
  {isGoalkeeper, track}: ScriptedPlayer,
  index: number,
  isHolder: boolean,
  perceivedMs: number,
): AttackerEstimate {
  const current = sampleTrack(track, perceivedMs);
  const velocity = getVelocity(
    sampleTrack(track, perceivedMs - TICK_MS),
    current,
    TICK_S,
  );
  const position = clampToCourt(addScaled(current, velocity, EXTRAPOLATION_S));
  const anticipatedPosition =
    isHolder || velocity.x === 0
      ? position
      : clampToCourt({
          x: position.x + velocity.x * LATERAL_LOOKAHEAD_S,
          y: position.y,
        });
  const currentGoalDistance = getGoalDistance(current);
  const extrapolatedGoalDistance = getGoalDistance(position);
  const goalDistance = Math.min(currentGoalDistance, extrapolatedGoalDistance);
  const goalwardSpeedMps =
    (currentGoalDistance - extrapolatedGoalDistance) / EXTRAPOLATION_S;
  return {
    index,
    position,
    goalDistance,
    anticipatedGoalDistance:
      goalDistance - Math.max(0, goalwardSpeedMps) * GOALWARD_LOOKAHEAD_S,
    radialSpeedMps: Math.abs(goalwardSpeedMps),
    markingPoint: offsetToward(
      anticipatedPosition,
      ATTACKED_GOAL_CENTER,
      MARKING_POINT_OFFSET_M,
    ),
    needsMarker: !isGoalkeeper || isHolder || position.y < COURT_LENGTH_M / 2,
    validUntilMs: getStandstillEndMs(track, perceivedMs - TICK_MS),
  };
}

/** Extrapolates the attack from its state at `perceivedMs`. Returns `previous`, or parts of it, while valid. */
export function estimatePositions(
  context: DefenceContext,
  perceivedMs: number,
  previous?: AttackEstimate,
): AttackEstimate {
  const holderId = findHolderId(context, perceivedMs);
  const holderIndex = context.attackers.findIndex(({id}) => id === holderId);
  const reusable =
    previous?.holder?.index === holderIndex ? previous : undefined;
  if (reusable && perceivedMs <= reusable.validUntilMs) {
    return reusable;
  }
  const attackers = context.attackers.map((attacker, index) =>
    reusable && perceivedMs <= reusable.attackers[index].validUntilMs
      ? reusable.attackers[index]
      : estimateAttacker(attacker, index, index === holderIndex, perceivedMs),
  );
  const holder = holderIndex < 0 ? null : attackers[holderIndex];
  const extrapolatedMs =
    perceivedMs < 0 ? 0 : perceivedMs + EXTRAPOLATION_S * 1000;
  const teammates = context.scriptedDefenders.filter(
    ({isGoalkeeper}) => !isGoalkeeper,
  );
  return {
    attackers,
    holder,
    ballPosition:
      holder?.position ?? sampleTrack(context.ballTrack, perceivedMs),
    scriptedDefenderPositions: teammates.map(({track}) =>
      sampleTrack(track, extrapolatedMs),
    ),
    validUntilMs: teammates.some(({isRecorded}) => isRecorded)
      ? perceivedMs
      : Math.min(...attackers.map(({validUntilMs}) => validUntilMs)),
  };
}
