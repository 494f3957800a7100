import type {FlowContent} from 'src/domain/flow/types';
import {findMinimum, getDistance, type Point} from 'src/domain/geometry/point';
import {
  DEFAULT_SET_PIECE_SHAPE,
  getShapePositions,
  keepRestartDistance,
} from 'src/domain/presets/setPlays';
import {assignSpareDefenders} from './assignMarks';
import {computeTargets} from './computeTargets';
import {BASE_SPEED_MPS, TICK_MS} from './constants';
import {handOverMarks} from './handOverMarks';
import {getMark} from './marks';
import {moveDefenders} from './moveDefenders';
import {createStaticObstacle, listObstacles} from './obstacles';
import type {
  AttackEstimate,
  DefenceContext,
  DefenceState,
  Defender,
} from './types';
import {ZERO_VECTOR} from './vectors';

const MAX_SETTLE_TICK_COUNT = 40;
const SETTLE_START_MS = -MAX_SETTLE_TICK_COUNT * TICK_MS;
const USER_MARK_LOCK_MS = 500;
/** Wider than in play, or a holder that dribbles at once would overlap its marker before that reacts. */
const START_PRESSURE_DISTANCE_M = 2.4;

/** If an imported file assigns one attacker to several defenders, the first assignment applies. */
function applyUserMarks(
  context: DefenceContext,
  defenders: readonly Defender[],
): void {
  for (const {defenderId, attackerId} of context.settings.marks) {
    const defender = defenders.find(({id}) => id === defenderId);
    const attackerIndex = context.attackers.findIndex(
      ({id}) => id === attackerId,
    );
    const isFree = defenders.every(
      ({markIndex}) => markIndex !== attackerIndex,
    );
    if (defender && attackerIndex >= 0 && isFree) {
      defender.markIndex = attackerIndex;
      defender.markLockedUntilMs = context.releaseMs + USER_MARK_LOCK_MS;
    }
  }
}

function assignRemainingMarks(
  defenders: readonly Defender[],
  attack: AttackEstimate,
): void {
  assignSpareDefenders(defenders, attack);
  handOverMarks(defenders, attack, SETTLE_START_MS);
}

/**
 * Positions are assigned in the order of all outfield defenders, so that pinning one moves no other.
 * Defenders after the fourth keep their stored positions.
 */
function assignShapeTargets(
  flow: FlowContent,
  defenders: readonly Defender[],
  shapePositions: readonly Point[],
): void {
  const outfielderIds = flow.pieces
    .filter(({type}) => type === 'defender')
    .map(({id}) => id);
  for (const defender of defenders) {
    defender.target =
      shapePositions[outfielderIds.indexOf(defender.id)] ?? defender.position;
  }
}

/** Each defender with a mark exchanges its target for the remaining one that is nearest to that mark. */
function exchangeTargetsForMarks(
  defenders: readonly Defender[],
  attack: AttackEstimate,
): void {
  let remainingDefenders = defenders;
  for (const defender of defenders) {
    const mark = getMark(defender, attack);
    const nearest =
      mark &&
      findMinimum(remainingDefenders, ({target}) =>
        getDistance(target, mark.markingPoint),
      );
    if (nearest) {
      [defender.target, nearest.target] = [nearest.target, defender.target];
      remainingDefenders = remainingDefenders.filter(
        other => other !== defender,
      );
    }
  }
}

/** Puts each defender on its target, then moves it until it is clear of the other players. */
function settleDefenders(
  state: DefenceState,
  constrainPosition: (position: Point) => Point = position => position,
): void {
  const {defenders} = state;
  const obstacles = listObstacles(state).map(obstacle =>
    obstacle.canYield ? obstacle : createStaticObstacle(obstacle.position),
  );
  for (const defender of defenders) {
    defender.target = constrainPosition(defender.target);
    defender.position = defender.target;
  }
  for (let tickIndex = 0; tickIndex < MAX_SETTLE_TICK_COUNT; tickIndex++) {
    moveDefenders(defenders, obstacles, BASE_SPEED_MPS);
    for (const defender of defenders) {
      defender.position = constrainPosition(defender.position);
    }
    if (defenders.every(({isAtRest}) => isAtRest)) {
      break;
    }
  }
  for (const defender of defenders) {
    defender.velocity = ZERO_VECTOR;
  }
}

/** Sets the marks and positions of the automatic outfield defenders at time zero. */
export function placeDefenders(flow: FlowContent, state: DefenceState): void {
  const {context, defenders, attack} = state;
  const {settings} = context;
  applyUserMarks(context, defenders);
  if (flow.setPlay === 'none') {
    assignRemainingMarks(defenders, attack);
    computeTargets(defenders, attack, settings, START_PRESSURE_DISTANCE_M);
    settleDefenders(state);
  } else {
    const {attackers, ballPosition} = attack;
    const deepestAttackerY = Math.min(
      ...attackers.map(({position}) => position.y),
    );
    const shape = settings.setPieceShape ?? DEFAULT_SET_PIECE_SHAPE;
    assignShapeTargets(
      flow,
      defenders,
      getShapePositions(flow.setPlay, shape, ballPosition, deepestAttackerY),
    );
    exchangeTargetsForMarks(defenders, attack);
    settleDefenders(state, position =>
      keepRestartDistance(position, ballPosition),
    );
    assignRemainingMarks(defenders, attack);
  }
}
