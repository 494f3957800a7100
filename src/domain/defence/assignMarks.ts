import {ATTACKED_GOAL_CENTER} from 'src/domain/court/court';
import {
  findMinimum,
  getDistance,
  offsetToward,
} from 'src/domain/geometry/point';
import type {AttackEstimate, AttackerEstimate, Defender} from './types';

const HANDOVER_ADVANTAGE_M = 3;
const HANDOVER_MIN_GAIN_M = 1;
const HANDOVER_GOAL_SIDE_M = 3;
const HANDOVER_LOOKAHEAD_S = 1.8;
const HANDOVER_COOLDOWN_MS = 1000;
const SECONDARY_DISTANCE_WEIGHT = 0.5;

export function findMark(
  defender: Defender,
  attack: AttackEstimate,
): AttackerEstimate | undefined {
  return attack.attackers.find(attacker => attacker.id === defender.markId);
}

/** A lower value is more dangerous. */
function getPriority(
  {id, position}: AttackerEstimate,
  attack: AttackEstimate,
): number {
  return id === attack.holderId
    ? 0
    : getDistance(position, ATTACKED_GOAL_CENTER) +
        SECONDARY_DISTANCE_WEIGHT *
          getDistance(position, attack.holderPosition);
}

function getMarkingDistance(
  defender: Defender,
  {position, velocity}: AttackerEstimate,
): number {
  const predictedPosition = {
    x: position.x + HANDOVER_LOOKAHEAD_S * velocity.x,
    y: position.y,
  };
  return getDistance(
    defender.position,
    offsetToward(predictedPosition, ATTACKED_GOAL_CENTER, HANDOVER_GOAL_SIDE_M),
  );
}

function setMark(defender: Defender, markId: string, tMs: number): void {
  defender.markId = markId;
  defender.markChangedMs = tMs;
}

/** Any defender may leave its mark for a free holder; other attackers get only spare defenders. */
function markFreeAttackers(
  defenders: readonly Defender[],
  attack: AttackEstimate,
  tMs: number,
): void {
  const freeAttackers = attack.attackers
    .filter(
      attacker => !defenders.some(defender => defender.markId === attacker.id),
    )
    .sort(
      (first, second) =>
        getPriority(first, attack) - getPriority(second, attack),
    );
  for (const attacker of freeAttackers) {
    const spareDefenders = defenders.filter(
      defender => !findMark(defender, attack),
    );
    const candidates =
      spareDefenders.length === 0 && attacker.id === attack.holderId
        ? defenders
        : spareDefenders;
    const marker = findMinimum(candidates, defender => {
      const mark = findMark(defender, attack);
      const markToGoalDistance = mark
        ? getDistance(mark.position, ATTACKED_GOAL_CENTER)
        : 0;
      return (
        getMarkingDistance(defender, attacker) -
        SECONDARY_DISTANCE_WEIGHT * markToGoalDistance
      );
    });
    if (marker) {
      setMark(marker, attacker.id, tMs);
    }
  }
}

function tryHandover(
  first: Defender,
  second: Defender,
  attack: AttackEstimate,
  tMs: number,
): void {
  const firstMark = findMark(first, attack);
  const secondMark = findMark(second, attack);
  if (
    !firstMark ||
    !secondMark ||
    tMs - Math.max(first.markChangedMs, second.markChangedMs) <
      HANDOVER_COOLDOWN_MS
  ) {
    return;
  }
  const firstGain =
    getMarkingDistance(first, firstMark) -
    getMarkingDistance(second, firstMark);
  const secondGain =
    getMarkingDistance(second, secondMark) -
    getMarkingDistance(first, secondMark);
  const totalGain =
    firstGain * (firstMark.id === attack.holderId ? 2 : 1) +
    secondGain * (secondMark.id === attack.holderId ? 2 : 1);
  if (
    Math.max(firstGain, secondGain) > HANDOVER_ADVANTAGE_M &&
    totalGain > HANDOVER_MIN_GAIN_M
  ) {
    setMark(first, secondMark.id, tMs);
    setMark(second, firstMark.id, tMs);
  }
}

export function assignMarks(
  defenders: readonly Defender[],
  attack: AttackEstimate,
  tMs: number,
): void {
  markFreeAttackers(defenders, attack, tMs);
  defenders.forEach((first, index) => {
    defenders
      .slice(index + 1)
      .forEach(second => tryHandover(first, second, attack, tMs));
  });
}
