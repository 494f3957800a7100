import {
  getMark,
  getMarkingCost,
  getMarkingDistance,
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
  readonly weight: number;
}

type Metric = (defender: Defender, attacker: AttackerEstimate) => number;

/** Returns how much `metric` falls for the mark of `from` if the defender of `to` takes it. */
function getGain(metric: Metric, from: Assignment, to: Assignment): number {
  return metric(from.defender, from.mark) - metric(to.defender, from.mark);
}

function isOneMuchCloser(first: Assignment, second: Assignment): boolean {
  return (
    getGain(getMarkingDistance, first, second) > MIN_ADVANTAGE_M ||
    getGain(getMarkingDistance, second, first) > MIN_ADVANTAGE_M
  );
}

function lowersTotalCost(first: Assignment, second: Assignment): boolean {
  return (
    first.weight * getGain(getMarkingCost, first, second) +
      second.weight * getGain(getMarkingCost, second, first) >
    MIN_TOTAL_GAIN_M
  );
}

function keepsGoalSide(first: Assignment, second: Assignment): boolean {
  return (
    getGain(getRecoveryDistance, first, second) +
      getGain(getRecoveryDistance, second, first) >=
    0
  );
}

function listUnlockedAssignments(
  defenders: readonly Defender[],
  attack: AttackEstimate,
  tMs: number,
): Assignment[] {
  const assignments: Assignment[] = [];
  for (const defender of defenders) {
    const mark = getMark(defender, attack);
    if (mark && !isMarkLocked(defender, tMs)) {
      assignments.push({
        defender,
        mark,
        weight: mark === attack.holder ? HOLDER_WEIGHT : 1,
      });
    }
  }
  return assignments;
}

/** Swaps the marks of the first pair of defenders that are better positioned for each other's mark. */
export function handOverMarks(
  defenders: readonly Defender[],
  attack: AttackEstimate,
  tMs: number,
): void {
  const assignments = listUnlockedAssignments(defenders, attack, tMs);
  for (let index = 0; index < assignments.length - 1; index++) {
    const first = assignments[index];
    const second = assignments
      .slice(index + 1)
      .find(
        other =>
          isOneMuchCloser(first, other) &&
          lowersTotalCost(first, other) &&
          keepsGoalSide(first, other),
      );
    if (second) {
      setMark(first.defender, second.mark, tMs);
      setMark(second.defender, first.mark, tMs);
      return;
    }
  }
}
