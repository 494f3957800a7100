import {toPosition} from 'src/domain/court/court';
import type {Piece, SetPlay} from 'src/domain/flow/types';
import {findMinimum, getDistance, type Point} from 'src/domain/geometry/point';
import {
  DEFAULT_SET_PIECE_SHAPE,
  getShapePositions,
  keepRestartDistance,
} from 'src/domain/presets/setPlays';
import {sampleTrack} from 'src/domain/timeline/track';
import {assignSpareDefenders} from './assignMarks';
import {computeTargets} from './computeTargets';
import {BASE_SPEED_MPS, MARK_COOLDOWN_MS, TICK_MS} from './constants';
import {estimatePositions} from './estimatePositions';
import {handOverMarks} from './handOverMarks';
import {getMark} from './marks';
import {ZERO_VELOCITY, isAtRest, moveDefenders} from './moveDefenders';
import {positionGoalkeeper} from './positionGoalkeeper';
import type {AttackEstimate, DefenceContext, Defender, Motion} from './types';

const SETTLE_TICK_COUNT = 40;
const SETTLE_START_MS = -SETTLE_TICK_COUNT * TICK_MS;

function createDefender(piece: Piece): Defender {
  const position = toPosition(piece);
  return {
    id: piece.id,
    position,
    velocity: ZERO_VELOCITY,
    target: position,
    markIndex: null,
    markLockedUntilMs: -Infinity,
    markEndTimesMs: new Map(),
  };
}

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
      defender.markLockedUntilMs = context.releaseMs + MARK_COOLDOWN_MS;
    }
  }
}

/** Defenders with a user-assigned mark take the position nearest to it, and the rest fill up in order. */
function assignShapeTargets(
  defenders: readonly Defender[],
  attack: AttackEstimate,
  shapePositions: readonly Point[],
): void {
  let freePositions = [...shapePositions];
  for (const defender of defenders) {
    const mark = getMark(defender, attack);
    const nearest =
      mark &&
      findMinimum(freePositions, position =>
        getDistance(position, mark.markingPoint),
      );
    if (nearest) {
      defender.target = nearest;
      freePositions = freePositions.filter(position => position !== nearest);
    }
  }
  for (const defender of defenders.filter(
    ({markIndex}) => markIndex === null,
  )) {
    defender.target = freePositions.shift() ?? defender.target;
  }
}

function listFrozenPlayers(context: DefenceContext): Motion[] {
  const positions = [...context.attackers, ...context.scriptedDefenders].map(
    ({track}) => sampleTrack(track, 0),
  );
  if (context.goalkeeperId !== null) {
    positions.push(positionGoalkeeper(context, 0));
  }
  return positions.map(position => ({position, velocity: ZERO_VELOCITY}));
}

/** Puts each defender on its target, then moves it until it is clear of the other players. */
function settleDefenders(
  context: DefenceContext,
  defenders: readonly Defender[],
  constrainPosition: (position: Point) => Point = position => position,
): void {
  const players = [...defenders, ...listFrozenPlayers(context)];
  for (const defender of defenders) {
    defender.position = defender.target;
  }
  for (let tickIndex = 0; tickIndex < SETTLE_TICK_COUNT; tickIndex++) {
    moveDefenders(defenders, players, BASE_SPEED_MPS);
    for (const defender of defenders) {
      defender.position = constrainPosition(defender.position);
    }
    if (defenders.every(isAtRest)) {
      break;
    }
  }
  for (const defender of defenders) {
    defender.velocity = ZERO_VELOCITY;
  }
}

function assignStartingMarks(
  defenders: readonly Defender[],
  attack: AttackEstimate,
): void {
  assignSpareDefenders(defenders, attack, -Infinity);
  handOverMarks(defenders, attack, SETTLE_START_MS);
}

/** Creates the automatic outfield defenders with their marks and positions at time zero. */
export function placeDefenders(
  context: DefenceContext,
  pieces: readonly Piece[],
  setPlay: SetPlay,
): Defender[] {
  const {settings} = context;
  const defenders = pieces.map(createDefender);
  const attack = estimatePositions(context, SETTLE_START_MS);
  applyUserMarks(context, defenders);
  if (setPlay === 'none') {
    assignStartingMarks(defenders, attack);
    computeTargets(defenders, attack, settings);
    settleDefenders(context, defenders);
  } else {
    const {ballPosition} = attack;
    const shape = settings.setPieceShape ?? DEFAULT_SET_PIECE_SHAPE;
    assignShapeTargets(
      defenders,
      attack,
      getShapePositions(setPlay, shape, ballPosition),
    );
    settleDefenders(context, defenders, position =>
      keepRestartDistance(position, ballPosition),
    );
    assignStartingMarks(defenders, attack);
  }
  return defenders;
}
