import {COURT_LENGTH_M} from 'src/domain/court/court';
import {findMinimum, getDistance} from 'src/domain/geometry/point';
import {handOverMarks} from './handOverMarks';
import {
  getMark,
  getMarkingCost,
  hasRecentlyMarked,
  isGuarded,
  isMarkLocked,
  listFreeAttackers,
  setMark,
} from './marks';
import type {AttackEstimate, AttackerEstimate, Defender} from './types';
import {getGoalDistance} from './vectors';

const BALL_DISTANCE_WEIGHT = 0.5;
const MARKING_COST_WEIGHT = 0.5;
const MARK_GOAL_DISTANCE_WEIGHT = 0.5;
const MIN_SWITCH_GAIN_M = 3;
const GUARDED_PRIORITY_OFFSET_M = 20;

/** The result is in metres, and a lower value is more dangerous. */
function getPriority(
  attacker: AttackerEstimate,
  attack: AttackEstimate,
): number {
  if (attacker === attack.holder) {
    return -Infinity;
  }
  return (
    attacker.anticipatedGoalDistance +
    BALL_DISTANCE_WEIGHT * getDistance(attacker.position, attack.ballPosition) +
    (isGuarded(attacker, attack) ? GUARDED_PRIORITY_OFFSET_M : 0)
  );
}

function listFreeAttackersByPriority(
  defenders: readonly Defender[],
  attack: AttackEstimate,
): AttackerEstimate[] {
  return listFreeAttackers(defenders, attack).sort(
    (first, second) => getPriority(first, attack) - getPriority(second, attack),
  );
}

function findSpareDefender(
  defenders: readonly Defender[],
  attacker: AttackerEstimate,
): Defender | undefined {
  return findMinimum(
    defenders.filter(({markIndex}) => markIndex === null),
    defender => getMarkingCost(defender, attacker),
  );
}

/** Prefers a defender that is near the holder and has no mark, or a mark far from the goal. */
function findDefenderForHolder(
  defenders: readonly Defender[],
  holder: AttackerEstimate,
  attack: AttackEstimate,
  tMs: number,
): Defender | undefined {
  const candidates = defenders.filter(
    defender => !hasRecentlyMarked(defender, holder, tMs),
  );
  return findMinimum(
    candidates.length > 0 ? candidates : defenders,
    defender =>
      getMarkingCost(defender, holder) -
      MARK_GOAL_DISTANCE_WEIGHT *
        (getMark(defender, attack)?.goalDistance ?? COURT_LENGTH_M),
  );
}

/** Returns how much priority plus weighted cost changes if `defender` leaves its mark for `attacker`. */
function getSwitchCost(
  defender: Defender,
  attacker: AttackerEstimate,
  attack: AttackEstimate,
): number {
  const mark = getMark(defender, attack);
  if (!mark) {
    return -Infinity;
  }
  return (
    getPriority(attacker, attack) -
    getPriority(mark, attack) +
    MARKING_COST_WEIGHT *
      (getMarkingCost(defender, attacker) - getMarkingCost(defender, mark))
  );
}

function findDefenderToSwitch(
  defenders: readonly Defender[],
  attacker: AttackerEstimate,
  attack: AttackEstimate,
  tMs: number,
): Defender | undefined {
  const candidates = defenders.filter(
    defender =>
      !isMarkLocked(defender, tMs) &&
      getGoalDistance(defender.position) < attacker.goalDistance,
  );
  return findMinimum(
    candidates,
    defender => getSwitchCost(defender, attacker, attack),
    -MIN_SWITCH_GAIN_M,
  );
}

/** Gives each free attacker, most dangerous first, the nearest defender that has no mark. */
export function assignSpareDefenders(
  defenders: readonly Defender[],
  attack: AttackEstimate,
): void {
  for (const attacker of listFreeAttackersByPriority(defenders, attack)) {
    const marker = findSpareDefender(defenders, attacker);
    if (marker) {
      marker.markIndex = attacker.index;
    }
  }
}

export function assignMarks(
  defenders: readonly Defender[],
  attack: AttackEstimate,
  tMs: number,
): void {
  for (const defender of defenders) {
    if (getMark(defender, attack)?.needsMarker === false) {
      setMark(defender, null, tMs);
    }
  }
  for (const attacker of listFreeAttackersByPriority(defenders, attack)) {
    const marker =
      attacker === attack.holder
        ? findDefenderForHolder(defenders, attacker, attack, tMs)
        : (findSpareDefender(defenders, attacker) ??
          findDefenderToSwitch(defenders, attacker, attack, tMs));
    if (marker) {
      setMark(marker, attacker, tMs);
    }
  }
  handOverMarks(defenders, attack, tMs);
}
