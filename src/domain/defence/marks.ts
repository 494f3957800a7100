import {getDistance} from 'src/domain/geometry/point';
import type {AttackEstimate, AttackerEstimate, Defender} from './types';
import {getGoalDistance} from './vectors';

/** After a mark changes, its defender takes part in no handover for this long. */
const MARK_COOLDOWN_MS = 1000;
const GOAL_SIDE_MARGIN_M = 1;
const RECOVERY_WEIGHT = 2;
const GUARDED_RANGE_M = 4;

export function getMark(
  {markIndex}: Defender,
  attack: AttackEstimate,
): AttackerEstimate | null {
  return markIndex === null ? null : attack.attackers[markIndex];
}

export function setMark(
  defender: Defender,
  mark: AttackerEstimate | null,
  tMs: number,
): void {
  if (defender.markIndex !== null) {
    defender.markEndTimesMs.set(defender.markIndex, tMs);
  }
  defender.markIndex = mark?.index ?? null;
  defender.markLockedUntilMs = tMs + MARK_COOLDOWN_MS;
}

export function isMarkLocked(defender: Defender, tMs: number): boolean {
  return tMs <= defender.markLockedUntilMs;
}

export function hasRecentlyMarked(
  defender: Defender,
  attacker: AttackerEstimate,
  tMs: number,
): boolean {
  const endMs = defender.markEndTimesMs.get(attacker.index) ?? -Infinity;
  return tMs - endMs <= MARK_COOLDOWN_MS;
}

export function listFreeAttackers(
  defenders: readonly Defender[],
  attack: AttackEstimate,
): AttackerEstimate[] {
  const markIndexes = defenders.map(({markIndex}) => markIndex);
  return attack.attackers.filter(
    ({index, needsMarker}) => needsMarker && !markIndexes.includes(index),
  );
}

/** True if a pinned or recorded defender, which holds no mark, is close and goal-side. */
export function isGuarded(
  attacker: AttackerEstimate,
  attack: AttackEstimate,
): boolean {
  return attack.scriptedDefenderPositions.some(
    position =>
      getDistance(position, attacker.position) <= GUARDED_RANGE_M &&
      getGoalDistance(position) < attacker.goalDistance,
  );
}

/** Returns how far `defender` must move toward the goal to be goal-side of `attacker`. */
export function getRecoveryDistance(
  defender: Defender,
  attacker: AttackerEstimate,
): number {
  return Math.max(
    0,
    getGoalDistance(defender.position) +
      GOAL_SIDE_MARGIN_M -
      attacker.goalDistance,
  );
}

/** Returns the distance to the markingPoint plus a penalty for not being goal-side. */
export function getMarkingCost(
  defender: Defender,
  attacker: AttackerEstimate,
): number {
  return (
    getDistance(defender.position, attacker.markingPoint) +
    RECOVERY_WEIGHT * getRecoveryDistance(defender, attacker)
  );
}
