import {findMinimum, getDistance} from 'src/domain/geometry/point';
import {handOverMarks} from './handOverMarks';
import {
  getMark,
  getMarkingDistance,
  hasRecentlyMarked,
  isMarkLocked,
  setMark,
} from './marks';
import type {AttackEstimate, AttackerEstimate, Defender} from './types';

const BALL_DISTANCE_WEIGHT = 0.5;
const MARKING_DISTANCE_WEIGHT = 0.5;
const MARK_GOAL_DISTANCE_WEIGHT = 0.5;
const MIN_SWITCH_GAIN_M = 3;

/** The result is in metres, and a lower value is more dangerous. */
function getPriority(
  attacker: AttackerEstimate,
  attack: AttackEstimate,
): number {
  return attacker === attack.holder
    ? -Infinity
    : attacker.goalDistance +
        BALL_DISTANCE_WEIGHT *
          getDistance(attacker.position, attack.ballPosition);
}

/** Returns the attackers that lack a marker, most dangerous first. */
function listFreeAttackers(
  defenders: readonly Defender[],
  attack: AttackEstimate,
): AttackerEstimate[] {
  const markIndexes = defenders.map(({markIndex}) => markIndex);
  return attack.attackers
    .filter(
      ({index, needsMarker}) => needsMarker && !markIndexes.includes(index),
    )
    .sort(
      (first, second) =>
        getPriority(first, attack) - getPriority(second, attack),
    );
}

function findSpareDefender(
  defenders: readonly Defender[],
  attacker: AttackerEstimate,
): Defender | undefined {
  return findMinimum(
    defenders.filter(({markIndex}) => markIndex === null),
    defender => getMarkingDistance(defender, attacker),
  );
}

/** Prefers a defender that is near the holder and whose own mark is far from the goal. */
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
      getMarkingDistance(defender, holder) -
      MARK_GOAL_DISTANCE_WEIGHT *
        (getMark(defender, attack)?.goalDistance ?? 0),
  );
}

function getMarkingCost(
  defender: Defender,
  attacker: AttackerEstimate,
  attack: AttackEstimate,
): number {
  return (
    getPriority(attacker, attack) +
    MARKING_DISTANCE_WEIGHT * getMarkingDistance(defender, attacker)
  );
}

function getSwitchGain(
  defender: Defender,
  attacker: AttackerEstimate,
  attack: AttackEstimate,
): number {
  const mark = getMark(defender, attack);
  return mark
    ? getMarkingCost(defender, mark, attack) -
        getMarkingCost(defender, attacker, attack)
    : 0;
}

/** Finds the defender that gains most by leaving its mark for `attacker`, if any gains enough. */
function findDefenderToSwitch(
  defenders: readonly Defender[],
  attacker: AttackerEstimate,
  attack: AttackEstimate,
  tMs: number,
): Defender | undefined {
  const candidates = defenders.filter(
    defender =>
      !isMarkLocked(defender, tMs) &&
      getSwitchGain(defender, attacker, attack) > MIN_SWITCH_GAIN_M,
  );
  return findMinimum(
    candidates,
    defender => -getSwitchGain(defender, attacker, attack),
  );
}

/** Gives each free attacker, most dangerous first, the nearest defender that has no mark. */
export function assignSpareDefenders(
  defenders: readonly Defender[],
  attack: AttackEstimate,
  tMs: number,
): void {
  for (const attacker of listFreeAttackers(defenders, attack)) {
    const marker = findSpareDefender(defenders, attacker);
    if (marker) {
      setMark(marker, attacker, tMs);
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
  for (const attacker of listFreeAttackers(defenders, attack)) {
    const marker =
      findSpareDefender(defenders, attacker) ??
      (attacker === attack.holder
        ? findDefenderForHolder(defenders, attacker, attack, tMs)
        : findDefenderToSwitch(defenders, attacker, attack, tMs));
    if (marker) {
      setMark(marker, attacker, tMs);
    }
  }
  handOverMarks(defenders, attack, tMs);
}
