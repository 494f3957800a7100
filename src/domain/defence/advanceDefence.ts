import {ATTACKED_GOAL_CENTER} from 'src/domain/court/court';
import {getDistance, offsetToward} from 'src/domain/geometry/point';
import {sampleTrack} from 'src/domain/timeline/track';
import {assignMarks} from './assignMarks';
import {createHolds, isHeld, lockBlockerMarks} from './blocks';
import {computeTargets} from './computeTargets';
import {BASE_SPEED_MPS, TICK_MS} from './constants';
import {estimatePositions} from './estimatePositions';
import {moveDefenders} from './moveDefenders';
import {listObstacles, refreshObstacles} from './obstacles';
import {positionGoalkeeper} from './positionGoalkeeper';
import type {DefenceState, Defender} from './types';
import {ZERO_VECTOR, getGoalDistance} from './vectors';

const GOALKEEPER_CLEARANCE_M = 1.5;

function updateTargets(state: DefenceState, tMs: number): void {
  const {context, defenders} = state;
  const attack = estimatePositions(
    context,
    tMs - context.reactionMs,
    state.attack,
  );
  const previousMarkIndexes = defenders.map(({markIndex}) => markIndex);
  lockBlockerMarks(defenders, context.blocks, tMs);
  assignMarks(defenders, attack, tMs);
  // The targets depend on nothing but the estimate and the marks.
  if (
    attack !== state.attack ||
    defenders.some(
      ({markIndex}, index) => markIndex !== previousMarkIndexes[index],
    )
  ) {
    computeTargets(defenders, attack, context.settings);
  }
  state.attack = attack;
}

function moveOutfielders(state: DefenceState, tMs: number): void {
  const movingDefenders: Defender[] = [];
  for (const defender of state.defenders) {
    if (isHeld(defender, state.holds, tMs)) {
      defender.velocity = ZERO_VECTOR;
      defender.isAtRest = false;
    } else {
      movingDefenders.push(defender);
    }
  }
  moveDefenders(
    movingDefenders,
    listObstacles(state),
    state.context.settings.speed * BASE_SPEED_MPS,
  );
}

/** The goalkeeper does not advance into an outfield defender. */
function moveGoalkeeper(state: DefenceState, tMs: number): void {
  const {ballTrack, settings, shotMs} = state.context;
  const position = positionGoalkeeper(
    sampleTrack(ballTrack, Math.min(tMs, shotMs)),
    state.attackerObstacles.map(attacker => attacker.position),
    settings.gkDepth,
  );
  const previousDepth = getGoalDistance(state.goalkeeperPosition);
  const isObstructed =
    getGoalDistance(position) > previousDepth &&
    state.defenders.some(
      defender =>
        getDistance(defender.position, position) < GOALKEEPER_CLEARANCE_M,
    );
  state.goalkeeperPosition = isObstructed
    ? offsetToward(ATTACKED_GOAL_CENTER, position, previousDepth)
    : position;
}

/** Simulates the tick that ends at `tMs`. Targets and the goalkeeper freeze at a shot. */
export function advanceDefence(state: DefenceState, tMs: number): void {
  const {context} = state;
  state.holds.push(...createHolds(context, state.defenders, tMs));
  if (tMs - TICK_MS >= context.releaseMs) {
    if (tMs < context.shotMs) {
      updateTargets(state, tMs);
    }
    moveOutfielders(state, tMs);
  }
  refreshObstacles(state.attackerObstacles, tMs);
  refreshObstacles(state.scriptedDefenderObstacles, tMs);
  if (tMs - TICK_MS < context.shotMs) {
    moveGoalkeeper(state, tMs);
  }
}
