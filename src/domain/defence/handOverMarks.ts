import {getDistance} from 'src/domain/geometry/point';
import {
  getMark,
  getMarkingCost,
  getRecoveryDistance,
  isMarkLocked,
  setMark,
} from './marks';
import type {AttackEstimate, AttackerEstimate, Defender} from './types';

/** 15% of the court's width. */
const MIN_ADVANTAGE_M = 3;
const MIN_TOTAL_GAIN_M = 1;
const HOLDER_WEIGHT = 2;

interface Assignment {
  readonly defender: Defender;
  readonly mark: AttackerEstimate;
  /** From the defender to the mark's markingPoint. */
  readonly distance: number;
  readonly weight: number;
}

/** True if `other` is more than MIN_ADVANTAGE_M closer to the mark than the assigned defender. */
function isMuchCloser(other: Defender, {mark, distance}: Assignment): boolean {
  const maxDistance = distance - MIN_ADVANTAGE_M;
  return (
    maxDistance > 0 &&
    getDistance(other.position, mark.markingPoint) < maxDistance
  );
}

function getCostGain(
  {defender, mark, weight}: Assignment,
  other: Defender,
): number {
  return (
    weight * (getMarkingCost(defender, mark) - getMarkingCost(other, mark))
  );
}

function getRecoveryGain(
  {defender, mark}: Assignment,
  other: Defender,
): number {
  return getRecoveryDistance(defender, mark) - getRecoveryDistance(other, mark);
}

function shouldSwap(first: Assignment, second: Assignment): boolean {
  return (
    (isMuchCloser(second.defender, first) ||
      isMuchCloser(first.defender, second)) &&
    getCostGain(first, second.defender) + getCostGain(second, first.defender) >
      MIN_TOTAL_GAIN_M &&
    getRecoveryGain(first, second.defender) +
      getRecoveryGain(second, first.defender) >=
      0
  );
}

/** Swaps the marks of the first pair of defenders that are better positioned for each other's mark. */
export function handOverMarks(
  defenders: readonly Defender[],
  attack: AttackEstimate,
  tMs: number,
): void {
  const assignments: Assignment[] = [];
  for (const defender of defenders) {
    const mark = getMark(defender, attack);
    if (!mark || isMarkLocked(defender, tMs)) {
      continue;
    }
    const assignment = {
      defender,
      mark,
      distance: getDistance(defender.position, mark.markingPoint),
      weight: mark === attack.holder ? HOLDER_WEIGHT : 1,
    };
    const partner = assignments.find(other => shouldSwap(assignment, other));
    if (partner) {
      setMark(defender, partner.mark, tMs);
      setMark(partner.defender, mark, tMs);
      return;
    }
    assignments.push(assignment);
  }
}
