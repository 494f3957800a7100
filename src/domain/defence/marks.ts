import {getDistance} from 'src/domain/geometry/point';
import {MARK_COOLDOWN_MS} from './constants';
import type {AttackEstimate, AttackerEstimate, Defender} from './types';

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

export function getMarkingDistance(
  defender: Defender,
  attacker: AttackerEstimate,
): number {
  return getDistance(defender.position, attacker.markingPoint);
}
