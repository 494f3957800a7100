import type {Point} from 'src/domain/geometry/point';
import {assignMarks} from './assignMarks';
import {createScriptedObstacle, createStaticObstacle} from './avoidance';
import {createHolds, isHeld, lockBlockerMarks, type Block} from './blocks';
import {computeTargets} from './computeTargets';
import {BASE_SPEED_MPS, TICK_MS} from './constants';
import {estimatePositions} from './estimatePositions';
import {moveDefenders} from './moveDefenders';
import {positionGoalkeeper} from './positionGoalkeeper';
import type {DefenceContext, Defender, Hold, Obstacle} from './types';
import {ZERO_VECTOR} from './vectors';

/** The accumulator of simulateDefence, mutated by each tick. */
export interface DefenceState {
  readonly context: DefenceContext;
  readonly defenders: readonly Defender[];
  readonly blocks: readonly Block[];
  readonly holds: Hold[];
  goalkeeperPosition: Point;
}

/** Later obstacles take precedence in avoidance, so those that cannot yield come last. */
function listObstacles(
  {context, defenders, goalkeeperPosition}: DefenceState,
  tMs: number,
): Obstacle[] {
  const obstacles: Obstacle[] = [...defenders];
  if (context.goalkeeperId !== null) {
    obstacles.push(createStaticObstacle(goalkeeperPosition));
  }
  for (const player of [...context.scriptedDefenders, ...context.attackers]) {
    obstacles.push(createScriptedObstacle(player, tMs));
  }
  return obstacles;
}

/** Simulates the tick that ends at `tMs`. */
export function advanceDefence(state: DefenceState, tMs: number): void {
  const {context, defenders, blocks, holds} = state;
  state.goalkeeperPosition = positionGoalkeeper(context, tMs);
  holds.push(...createHolds(context, defenders, blocks, tMs));
  if (tMs - TICK_MS < context.releaseMs) {
    return;
  }
  if (tMs < context.shotMs) {
    const attack = estimatePositions(context, tMs - context.reactionMs);
    lockBlockerMarks(defenders, blocks, tMs);
    assignMarks(defenders, attack, tMs);
    computeTargets(defenders, attack, context.settings);
  }
  const movingDefenders: Defender[] = [];
  for (const defender of defenders) {
    if (isHeld(defender, holds, tMs)) {
      defender.velocity = ZERO_VECTOR;
      defender.isAtRest = false;
    } else {
      movingDefenders.push(defender);
    }
  }
  moveDefenders(
    movingDefenders,
    listObstacles(state, tMs - TICK_MS),
    context.settings.speed * BASE_SPEED_MPS,
  );
}
