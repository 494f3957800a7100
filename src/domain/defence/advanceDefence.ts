import type {Point} from 'src/domain/geometry/point';
import {assignMarks} from './assignMarks';
import {sampleMotion} from './avoidance';
import {createHolds, isHeld, lockBlockerMarks, type Block} from './blocks';
import {computeTargets} from './computeTargets';
import {BASE_SPEED_MPS, TICK_MS} from './constants';
import {estimatePositions} from './estimatePositions';
import {ZERO_VELOCITY, moveDefenders} from './moveDefenders';
import {positionGoalkeeper} from './positionGoalkeeper';
import type {DefenceContext, Defender, Hold, Motion} from './types';

/** The accumulator of simulateDefence, mutated by each tick. */
export interface DefenceState {
  readonly context: DefenceContext;
  readonly defenders: readonly Defender[];
  readonly blocks: readonly Block[];
  readonly holds: Hold[];
  goalkeeperPosition: Point;
}

/** Later players take precedence in avoidance, so those who cannot yield come last. */
function listPlayers(
  {context, defenders, goalkeeperPosition}: DefenceState,
  tMs: number,
): Motion[] {
  const players: Motion[] = [...defenders];
  if (context.goalkeeperId !== null) {
    players.push({position: goalkeeperPosition, velocity: ZERO_VELOCITY});
  }
  for (const player of [...context.scriptedDefenders, ...context.attackers]) {
    players.push(sampleMotion(player, tMs));
  }
  return players;
}

/** Simulates the tick that ends at `tMs`. */
export function advanceDefence(state: DefenceState, tMs: number): void {
  const {context, defenders, blocks, holds} = state;
  state.goalkeeperPosition = positionGoalkeeper(context, tMs);
  holds.push(...createHolds(context, defenders, blocks, tMs));
  if (tMs - TICK_MS < context.releaseMs) {
    return;
  }
  if (tMs <= context.shotMs) {
    const attack = estimatePositions(context, tMs - context.reactionMs);
    lockBlockerMarks(defenders, blocks, tMs);
    assignMarks(defenders, attack, tMs);
    computeTargets(defenders, attack, context.settings);
  }
  const movingDefenders: Defender[] = [];
  for (const defender of defenders) {
    if (isHeld(defender, holds, tMs)) {
      defender.velocity = ZERO_VELOCITY;
    } else {
      movingDefenders.push(defender);
    }
  }
  moveDefenders(
    movingDefenders,
    listPlayers(state, tMs - TICK_MS),
    context.settings.speed * BASE_SPEED_MPS,
  );
}
